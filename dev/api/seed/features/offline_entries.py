"""Entries that a phone synced after an outage, which the manager finds flagged."""

from uuid import uuid4

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from dev.api.seed.features.invites import VISITORS, seed_invite, seed_visit
from gatepost.schemas.gate_sync import GateSyncRequest
from gatepost.services import gate_sync


def seed_feature(db: Session, seed: SeedEstate) -> None:
    guard = seed.users["peter"]
    first_use = seed_visit(db, seed, seed.users["kunle"], VISITORS[5], seed.get_local_time(-1, 15))
    first_use.out_at = seed.get_local_time(-1, 15, 50)
    cancelled = seed_invite(db, seed.users["halima"], VISITORS[3], seed.get_local_time(-1, 16))
    cancelled.cancelled_at = seed.get_local_time(-1, 17, 5)
    entry_fields: list[dict[str, object]] = [
        {"method": "qr", "inviteId": first_use.invite_id},
        {"method": "code", "inviteId": cancelled.id},
        {
            "method": "manual",
            "unitId": seed.users["fatima"].unit_id,
            "visitorName": "Dr Amina Garba",
            "reason": "Confirmed by phone",
        },
    ]
    entries = [
        {"id": uuid4(), "guardId": guard.id, "inAt": seed.get_local_time(-1, 17, minute), **fields}
        for minute, fields in zip((48, 31, 12), entry_fields, strict=True)
    ]
    synced_at = seed.get_local_time(-1, 19)
    exits = [{"entryId": entry["id"], "outAt": synced_at} for entry in entries]
    request = GateSyncRequest.model_validate({"entries": entries, "exits": exits})
    gate_sync.sync_queue(db, guard, request, synced_at)
