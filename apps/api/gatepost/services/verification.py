"""The manager's queue of pending users."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatepost.core.pagination import fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.base import PageQuery
from gatepost.schemas.users import ApplicantPage, ApplicantResponse, UnitAssignment
from gatepost.services import units, users
from gatepost.services.audit_events import record_audit_event
from gatepost.services.notifications import Audience, NotificationDraft, notify_users


def list_applicants(db: Session, manager: User, query: PageQuery) -> ApplicantPage:
    is_applicant = (User.estate_id == manager.estate_id) & (User.status == UserStatus.PENDING)
    page = fetch_page(db, select(User).where(is_applicant), [User.created_at, User.id], query)
    typed_labels = [user.requested_unit_label for user in page.items if user.requested_unit_label]
    matches = units.match_units(db, manager.estate_id, typed_labels)
    units_by_id = {unit.id: unit for unit in units.describe_units(db, matches.values())}
    units_by_label = {label: units_by_id[unit.id] for label, unit in matches.items()}
    return ApplicantPage(
        items=[
            ApplicantResponse.from_record(
                user, matching_unit=units_by_label.get(user.requested_unit_label or "")
            )
            for user in page.items
        ],
        next_cursor=page.next_cursor,
        total_count=db.scalars(select(func.count()).where(is_applicant)).one(),
    )


def verify_user(
    db: Session, manager: User, user_id: UUID, assignment: UnitAssignment, now: datetime
) -> User:
    """Verify a pending user. A resident joins the assigned unit, or else the one they typed."""
    user = users.lock_user(db, manager, user_id, UserStatus.PENDING)
    if user.role is Role.RESIDENT:
        unit_id = assignment.unit_id or find_requested_unit_id(db, user)
        users.assign_unit(db, user, assignment.model_copy(update={"unit_id": unit_id}), now)
    user.status = UserStatus.VERIFIED
    user.requested_unit_label = None
    record_audit_event(db, manager, AuditAction.USER_VERIFIED, now, subject_user_id=user.id)
    draft = NotificationDraft(
        NotificationCategory.ACCOUNT,
        title=f"Welcome to {manager.estate.name}",
        body="The estate office has verified you. Open Gatepost to get started.",
        link="/",
        sends_email=True,
    )
    # notify_users selects its recipients by their stored status.
    db.flush()
    notify_users(db, Audience(user_ids=[user.id]), draft, now)
    return user


def find_requested_unit_id(db: Session, user: User) -> UUID | None:
    typed_label = user.requested_unit_label or ""
    unit = units.match_units(db, user.estate_id, [typed_label]).get(typed_label)
    return unit.id if unit else None


def reject_user(db: Session, manager: User, user_id: UUID, reason: str, now: datetime) -> User:
    user = users.lock_user(db, manager, user_id, UserStatus.PENDING)
    user.status = UserStatus.REJECTED
    user.rejection_reason = reason
    record_audit_event(db, manager, AuditAction.USER_REJECTED, now, subject_user_id=user.id)
    return user
