from uuid import uuid4

from tests.support.invites import build_entry_body

IN_AT = "2027-01-09T13:05:00Z"


def build_queued_entry(invite, guard, **fields):
    return build_entry_body(invite, guardId=str(guard.id), inAt=IN_AT) | fields


def build_manual_entry(resident, guard, **fields):
    return {
        "id": str(uuid4()),
        "method": "manual",
        "guardId": str(guard.id),
        "inAt": IN_AT,
        "unitId": str(resident.unit_id),
        "visitorName": "Sani Bello",
        "reason": "Confirmed by phone",
    } | fields


def sync_items(guard_client, *entries, exits=()):
    response = guard_client.post("/gate/sync", json={"entries": entries, "exits": exits})
    return response.json["results"]
