from uuid import uuid4


def build_invite_body(**fields):
    return {
        "id": str(uuid4()),
        "guestName": "Chidi Eze",
        "type": "single",
        "validFrom": "2027-01-09T14:05:00+01:00",
        "validTo": "2027-01-09T18:05:00+01:00",
    } | fields


def build_entry_body(invite, **fields):
    return {"id": str(uuid4()), "inviteId": str(invite.id), "method": "code"} | fields
