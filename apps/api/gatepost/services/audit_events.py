from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.models.audit_events import AuditAction, AuditEvent
from gatepost.models.users import User


def record_audit_event(
    db: Session,
    manager: User,
    action: AuditAction,
    now: datetime,
    *,
    subject_user_id: UUID | None = None,
    detail: str = "",
) -> None:
    """Log `action`. `detail` is shown as written, and must hold no name or identifier."""
    db.add(
        AuditEvent(
            estate_id=manager.estate_id,
            actor_id=manager.id,
            action=action,
            subject_user_id=subject_user_id,
            detail=detail,
            created_at=now,
        )
    )
