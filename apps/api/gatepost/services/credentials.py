"""Revocation of sessions, codes and identifiers. Callers disconnect the returned socket ids."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError, NotFoundError
from gatepost.models.audit_events import AuditAction
from gatepost.models.auth import AuthSession, SignInCode
from gatepost.models.outbox import OutboxMessage
from gatepost.models.rate_limits import RateLimitEvent
from gatepost.models.staff_codes import MANAGED_ROLES, StaffCode
from gatepost.models.users import Role, SignInIdentifier, User, UserStatus
from gatepost.schemas.users import UserErrorCode
from gatepost.services import auth_sessions, users
from gatepost.services.audit_events import record_audit_event
from gatepost.services.records import acquire_advisory_lock


def count_live_sessions(db: Session, user: User, now: datetime) -> int:
    is_live = (AuthSession.user_id == user.id) & (AuthSession.expires_at > now)
    return db.scalars(select(func.count()).where(is_live)).one()


def sign_out_user(db: Session, manager: User, user_id: UUID, now: datetime) -> list[str]:
    user = users.lock_user(db, manager, user_id, *UserStatus)
    record_audit_event(db, manager, AuditAction.SESSIONS_REVOKED, now, subject_user_id=user.id)
    return revoke_user_sessions(db, user)


def revoke_user_sessions(db: Session, user: User) -> list[str]:
    delete_staff_code(db, user)
    return auth_sessions.revoke_sessions(db, AuthSession.user_id == user.id)


def delete_staff_code(db: Session, user: User) -> None:
    if user.role in MANAGED_ROLES:
        db.execute(delete(StaffCode).filter_by(user_id=user.id))


def detach_identifier(
    db: Session, manager: User, user_id: UUID, identifier: str, now: datetime
) -> list[str]:
    user = users.lock_user(db, manager, user_id, *UserStatus)
    # The statement that waited for the lock read the identifiers from before the wait.
    db.refresh(user, ["sign_in_identifiers"])
    if identifier not in user.sign_in_identifiers:
        raise NotFoundError(f"identifier does not belong to user_id={user_id}")
    is_active_manager = user.role is Role.MANAGER and user.status is UserStatus.VERIFIED
    if is_active_manager and len(user.sign_in_identifiers) == 1:
        raise ConflictError(
            UserErrorCode.LAST_MANAGER_IDENTIFIER,
            f"identifier is the only one of the verified manager user_id={user_id}",
        )
    record_audit_event(db, manager, AuditAction.IDENTIFIER_DETACHED, now, subject_user_id=user.id)
    return erase_identifier(db, user, identifier)


def erase_identifier(db: Session, user: User, identifier: str) -> list[str]:
    """Delete every row that holds `identifier`, so that its next holder starts as a new user."""
    # A concurrent sign-in either commits its session before this, or finds no account.
    acquire_advisory_lock(db, identifier)
    delete_staff_code(db, user)
    db.execute(delete(SignInIdentifier).filter_by(value=identifier))
    db.execute(delete(SignInCode).filter_by(identifier=identifier))
    db.execute(delete(RateLimitEvent).filter_by(subject=identifier))
    db.execute(delete(OutboxMessage).filter_by(recipient=identifier))
    if user.phone == identifier:
        user.phone = None
    return auth_sessions.revoke_sessions(db, AuthSession.identifier == identifier)
