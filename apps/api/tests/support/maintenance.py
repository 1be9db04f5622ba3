from uuid import uuid4


def post_request(client, **fields):
    body = {"id": str(uuid4()), "category": "plumbing", "description": "Kitchen sink leak"}
    return client.post("/maintenance-requests", json=body | fields)


def post_action(client, request_id, action, **body):
    return client.post(f"/maintenance-requests/{request_id}/{action}", json=body)


def assign_worker(client, request_id, worker):
    return post_action(client, request_id, "assign", workerId=str(worker.id))


def post_message(client, request_id, **fields):
    body = {"id": str(uuid4()), "body": "At the gate now."} | fields
    return client.post(f"/maintenance-requests/{request_id}/messages", json=body)


def get_request(client, request_id):
    return client.get(f"/maintenance-requests/{request_id}")


def get_thread(client, request_id, **query):
    return client.get(f"/maintenance-requests/{request_id}/messages", query_string=query)
