from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.users import UserErrorCode
from gatepost.services import invites, users
from gatepost.services.records import acquire_advisory_lock


def suspend_user(db: Session, manager: User, user_id: UUID, now: datetime) -> User:
    user = users.lock_user(db, manager, user_id, UserStatus.VERIFIED)
    if user.role is Role.MANAGER:
        require_other_manager(db, user)
    user.status = UserStatus.SUSPENDED
    invites.cancel_host_invites(db, user.id, now)
    return user


def reinstate_user(db: Session, manager: User, user_id: UUID) -> User:
    user = users.lock_user(db, manager, user_id, UserStatus.SUSPENDED)
    user.status = UserStatus.VERIFIED
    return user


def require_other_manager(db: Session, manager: User) -> None:
    # Without the lock, two managers who suspend each other would each see the other as active.
    acquire_advisory_lock(db, f"managers:{manager.estate_id}")
    active_managers = select(User.id).filter_by(
        estate_id=manager.estate_id, role=Role.MANAGER, status=UserStatus.VERIFIED
    )
    if db.scalar(active_managers.where(User.id != manager.id).limit(1)) is None:
        raise ConflictError(
            UserErrorCode.LAST_MANAGER, f"user_id={manager.id} is the only verified manager"
        )
