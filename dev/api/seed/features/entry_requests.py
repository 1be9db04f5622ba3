from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.entry_requests import EntryRequestStatus
from gatepost.models.invites import VisitorKind
from gatepost.schemas.entry_requests import CreateEntryRequestBody, EntryRequestAnswer
from gatepost.services import entry_request_transitions, entry_requests

APPROVAL = EntryRequestAnswer(status=EntryRequestStatus.APPROVED)
DECLINE = EntryRequestAnswer(status=EntryRequestStatus.DECLINED)

# The visitor, their kind, the resident, the minutes since the request, and any answer.
REQUESTS = [
    ("Emeka Nwosu", VisitorKind.DELIVERY, "ada", 1200, APPROVAL),
    ("Sani Bello", VisitorKind.DELIVERY, "ada", 310, None),
    ("Tobi Afolabi", VisitorKind.SERVICE, "zainab", 170, None),
    ("John Etim", VisitorKind.GUEST, "efe", 77, DECLINE),
    ("Yusuf Lawal", VisitorKind.TAXI, "fatima", 45, APPROVAL),
    ("Bisi Alade", VisitorKind.GUEST, "kunle", 25, APPROVAL),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for visitor_name, visitor_kind, resident_key, age_minutes, answer in REQUESTS:
        resident = seed.users[resident_key]
        created_at = seed.now - timedelta(minutes=age_minutes)
        body = CreateEntryRequestBody(
            id=uuid4(),
            unit_id=resident.unit_id,
            visitor_name=visitor_name,
            visitor_kind=visitor_kind,
        )
        entry_requests.create_entry_request(db, seed.users["musa"], body, created_at)
        if answer:
            _, entry = entry_request_transitions.answer_request(
                db, resident, body.id, answer, created_at + timedelta(seconds=20)
            )
            if entry:
                entry.out_at = entry.in_at + timedelta(minutes=12)
