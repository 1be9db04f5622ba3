"""Each feature's cleanup when a user loses access or a household ends."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.models.entry_requests import EntryRequest
from gatepost.models.former_members import FormerMember
from gatepost.models.notifications import Notification
from gatepost.models.units import Household
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.users import UserErrorCode
from gatepost.services import (
    auth_sessions,
    bookings,
    credentials,
    forum_cleanup,
    invites,
    shifts,
    units,
    vehicles,
)
from gatepost.services.entry_request_transitions import cancel_household_requests
from gatepost.services.maintenance.cleanup import close_household_requests, unassign_worker_requests
from gatepost.services.maintenance.status_change import StatusChange
from gatepost.services.records import acquire_advisory_lock


@dataclass
class AccessChange:
    """Collects what `publish_access_change` sends after the commit."""

    estate_id: UUID
    includes_guard: bool = False
    socket_ids: list[str] = field(default_factory=list)
    household_ids: set[UUID] = field(default_factory=set)
    amenity_ids: set[UUID] = field(default_factory=set)
    cancelled_entry_requests: list[EntryRequest] = field(default_factory=list)
    maintenance_changes: list[StatusChange] = field(default_factory=list)


def begin_access_change(db: Session, estate_id: UUID) -> AccessChange:
    # Without the lock, two managers or two members who leave at once each see the other remain.
    acquire_advisory_lock(db, f"access_changes:{estate_id}")
    return AccessChange(estate_id)


def deactivate_user(db: Session, change: AccessChange, user: User, now: datetime) -> None:
    """Stop what `user` has in progress, before a suspension, move, removal or deletion."""
    if user.role is Role.MANAGER:
        require_other_manager(db, user)
    if user.role is Role.GUARD:
        shifts.end_guard_shift(db, user.id, now)
        change.includes_guard = True
    if user.role is Role.WORKER:
        change.maintenance_changes += unassign_worker_requests(db, user.id, now)
    if user.household_id:
        invites.cancel_host_invites(db, user.id, now)
        change.amenity_ids |= bookings.cancel_resident_bookings(db, user.id, now)
        change.household_ids.add(user.household_id)
    credentials.delete_staff_code(db, user)
    change.socket_ids += auth_sessions.list_socket_ids(db, [user.id])


def release_membership(db: Session, change: AccessChange, user: User, now: datetime) -> None:
    """Deactivate `user`, and drop what a suspension would keep for their reinstatement."""
    deactivate_user(db, change, user, now)
    db.execute(delete(Notification).filter_by(user_id=user.id))
    if user.household_id:
        # A resident can leave a household, return to it and leave again.
        former_member = insert(FormerMember).values(household_id=user.household_id, user_id=user.id)
        db.execute(former_member.on_conflict_do_nothing())


def end_household(db: Session, change: AccessChange, household: Household, now: datetime) -> None:
    """Stop what `household` has in progress. Its history and its debt stay with it."""
    change.cancelled_entry_requests += cancel_household_requests(db, household.id, now)
    change.maintenance_changes += close_household_requests(db, household.id, now)
    forum_cleanup.clear_household_forum_data(db, household.id)
    vehicles.delete_household_vehicles(db, household.id)
    units.replace_household(db, household, now)


def require_other_manager(db: Session, manager: User) -> None:
    active_managers = select(User.id).filter_by(
        estate_id=manager.estate_id, role=Role.MANAGER, status=UserStatus.VERIFIED
    )
    if db.scalar(active_managers.where(User.id != manager.id).limit(1)) is None:
        raise ConflictError(
            UserErrorCode.LAST_MANAGER, f"user_id={manager.id} is the only verified manager"
        )
