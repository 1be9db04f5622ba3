"""Move-out, removal from the estate, and moves between units."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.models.audit_events import AuditAction
from gatepost.models.notifications import NotificationCategory
from gatepost.models.units import Unit
from gatepost.models.users import MEMBER_STATUSES, Role, User, UserStatus
from gatepost.schemas.users import UnitAssignment
from gatepost.services import credentials, forum_cleanup, units, users
from gatepost.services.access_changes import (
    AccessChange,
    begin_access_change,
    end_household,
    release_membership,
)
from gatepost.services.audit_events import record_audit_event
from gatepost.services.notifications import Audience, NotificationDraft, notify_users


def move_out_household(
    db: Session, manager: User, unit_id: UUID, now: datetime
) -> tuple[Unit, AccessChange]:
    """Remove every member of the unit. A vacant unit is left as it is, so a retry is harmless."""
    change = begin_access_change(db, manager.estate_id)
    unit = units.lock_unit(db, manager.estate_id, unit_id)
    household = units.get_current_household(db, unit.id)
    household_members = select(User).filter_by(household_id=household.id)
    if members := db.scalars(household_members.with_for_update(of=User, key_share=True)).all():
        for member in members:
            end_membership(db, change, member, now)
        end_household(db, change, household, now)
        record_audit_event(db, manager, AuditAction.HOUSEHOLD_MOVED_OUT, now, detail=unit.label)
    return unit, change


def remove_user(
    db: Session, manager: User, user_id: UUID, now: datetime
) -> tuple[User, AccessChange]:
    change = begin_access_change(db, manager.estate_id)
    users.lock_membership(db, manager)
    user = users.lock_user(db, manager, user_id, *MEMBER_STATUSES)
    unit_id, detail = user.unit_id, user.unit_label or ""
    end_membership(db, change, user, now)
    end_household_if_vacant(db, change, unit_id, now)
    record_audit_event(
        db, manager, AuditAction.USER_REMOVED, now, subject_user_id=user.id, detail=detail
    )
    return user, change


def move_resident(
    db: Session, manager: User, user_id: UUID, assignment: UnitAssignment, now: datetime
) -> tuple[User, AccessChange]:
    change = begin_access_change(db, manager.estate_id)
    resident = users.lock_user(db, manager, user_id, *MEMBER_STATUSES)
    users.validate_user_role(resident, Role.RESIDENT)
    previous_unit_id, previous_label = resident.unit_id, resident.unit_label
    if assignment.unit_id == previous_unit_id:
        return resident, change
    release_membership(db, change, resident, now)
    users.assign_unit(db, resident, assignment, now)
    end_household_if_vacant(db, change, previous_unit_id, now)
    detail = f"{previous_label} → {resident.unit_label}"
    record_audit_event(
        db, manager, AuditAction.USER_MOVED, now, subject_user_id=resident.id, detail=detail
    )
    draft = NotificationDraft(
        NotificationCategory.ACCOUNT,
        title=f"Your unit is now {resident.unit_label}",
        body=f"The estate office moved you. Your passes for {previous_label} were cancelled.",
        link="/",
    )
    notify_users(db, Audience(user_ids=[resident.id]), draft, now)
    return resident, change


def end_membership(db: Session, change: AccessChange, user: User, now: datetime) -> None:
    release_membership(db, change, user, now)
    forum_cleanup.anonymize_votes(db, user.id)
    if user.role is not Role.RESIDENT:
        # A session from a staff code proves no identifier, so it must never register.
        change.socket_ids += credentials.revoke_user_sessions(db, user)
    user.status = UserStatus.REMOVED
    user.household_id = user.unit_id = None
    user.directory_visible = False


def end_household_if_vacant(
    db: Session, change: AccessChange, unit_id: UUID | None, now: datetime
) -> None:
    if unit_id is None:
        return
    household = units.lock_current_household(db, change.estate_id, unit_id)
    if units.is_vacant(db, household):
        end_household(db, change, household, now)
