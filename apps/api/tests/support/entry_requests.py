from uuid import uuid4


def build_request_body(unit_id, **fields):
    return {"id": str(uuid4()), "unitId": str(unit_id), "visitorName": "Sani Bello"} | fields


def post_entry_request(client, unit_id, **fields):
    return client.post("/entry-requests", json=build_request_body(unit_id, **fields))


def post_answer(client, request_id, status, **fields):
    return client.post(f"/entry-requests/{request_id}/answer", json={"status": status} | fields)
