from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.models.audit_events import AuditAction
from gatepost.models.users import User, UserStatus
from gatepost.services import users
from gatepost.services.access_changes import AccessChange, begin_access_change, deactivate_user
from gatepost.services.audit_events import record_audit_event


def suspend_user(
    db: Session, manager: User, user_id: UUID, now: datetime
) -> tuple[User, AccessChange]:
    change = begin_access_change(db, manager.estate_id)
    users.lock_membership(db, manager)
    user = users.lock_user(db, manager, user_id, UserStatus.VERIFIED)
    deactivate_user(db, change, user, now)
    user.status = UserStatus.SUSPENDED
    record_audit_event(db, manager, AuditAction.USER_SUSPENDED, now, subject_user_id=user.id)
    return user, change


def reinstate_user(db: Session, manager: User, user_id: UUID, now: datetime) -> User:
    user = users.lock_user(db, manager, user_id, UserStatus.SUSPENDED)
    user.status = UserStatus.VERIFIED
    record_audit_event(db, manager, AuditAction.USER_REINSTATED, now, subject_user_id=user.id)
    return user
