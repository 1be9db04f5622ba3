from uuid import uuid4


def get_conversation_path(peer):
    return f"/conversations/with/{peer.id}"


def send_message(client, recipient, **fields):
    body = {"id": str(uuid4()), "body": "Good evening"} | fields
    return client.post(f"{get_conversation_path(recipient)}/messages", json=body)


def list_messages(client, peer, **query):
    return client.get(f"{get_conversation_path(peer)}/messages", query_string=query)


def get_send_restriction(client, peer):
    return client.get(get_conversation_path(peer)).json["sendRestriction"]
