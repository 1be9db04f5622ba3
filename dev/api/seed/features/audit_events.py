from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.audit_events import AuditAction
from gatepost.services.audit_events import record_audit_event

# Each action with its subject's key, its detail and its local (day offset, hour, minute).
EVENTS = [
    (AuditAction.STAFF_CODE_ISSUED, "peter", "", (-1, 17, 50)),
    (AuditAction.USER_VERIFIED, "zainab", "", (-1, 10, 12)),
    (AuditAction.HOUSEHOLD_MOVED_OUT, None, "C1", (-1, 9, 30)),
    (AuditAction.USER_REINSTATED, "segun", "", (-4, 15, 5)),
    (AuditAction.USER_MOVED, "efe", "B1 → D2", (-4, 11, 40)),
    (AuditAction.USER_SUSPENDED, "segun", "", (-12, 16, 20)),
    (AuditAction.ROSTER_IMPORTED, None, "Units: 11, residents: 7", (-399, 9, 0)),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for action, subject_key, detail, local_time in EVENTS:
        record_audit_event(
            db,
            seed.users["ngozi"],
            action,
            seed.get_local_time(*local_time),
            subject_user_id=seed.users[subject_key].id if subject_key else None,
            detail=detail,
        )
