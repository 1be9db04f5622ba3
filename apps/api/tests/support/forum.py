from uuid import uuid4

from gatepost.models.reports import TARGET_MODELS
from tests.factories.users import ResidentFactory

TARGET_TYPES = {model: target_type for target_type, model in TARGET_MODELS.items()}


def post_topic(client, **fields):
    body = {"id": str(uuid4()), "title": "Lost keys", "body": "On a blue ring."}
    return client.post("/topics", json=body | fields)


def post_reply(client, topic, **fields):
    body = {"id": str(uuid4()), "body": "Count me in."}
    return client.post(f"/topics/{topic.id}/replies", json=body | fields)


def build_target_body(target):
    return {"targetType": TARGET_TYPES[type(target)], "targetId": str(target.id)}


def post_report(client, target, **fields):
    body = {"id": str(uuid4()), "reason": "Spam"} | build_target_body(target)
    return client.post("/reports", json=body | fields)


def report_as_new_residents(create_client, target, resident_count):
    """Report `target` once for each of `resident_count` residents, and return their clients."""
    clients = [create_client(ResidentFactory()) for _ in range(resident_count)]
    for client in clients:
        post_report(client, target)
    return clients


def put_vote(client, poll, *option_indexes):
    option_ids = [str(poll.options[index].id) for index in option_indexes]
    return client.put(f"/polls/{poll.topic_id}/vote", json={"optionIds": option_ids})


def get_vote_counts(client, poll):
    options = client.get(f"/polls/{poll.topic_id}").json["options"]
    return [option["voteCount"] for option in options]
