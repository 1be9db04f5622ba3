from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.audit_events import AuditAction, AuditEvent
from gatepost.models.users import User
from gatepost.schemas.audit_events import CATEGORY_ACTIONS, AuditEventQuery


def list_audit_events(db: Session, manager: User, query: AuditEventQuery) -> Page[AuditEvent]:
    statement = select(AuditEvent).where(AuditEvent.estate_id == manager.estate_id)
    if query.category:
        statement = statement.where(AuditEvent.action.in_(CATEGORY_ACTIONS[query.category]))
    return fetch_page(db, statement, [AuditEvent.created_at, AuditEvent.id], query, descending=True)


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
