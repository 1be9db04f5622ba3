from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.core.errors import (
    CommonErrorCode,
    ConflictError,
    InvalidInputError,
    UnauthenticatedError,
)
from gatepost.core.identifiers import normalize_phone
from gatepost.models.auth import AuthSession
from gatepost.models.estates import Estate
from gatepost.models.users import Role, SignInIdentifier, User, UserStatus
from gatepost.schemas.auth import AuthErrorCode, RegisterRequest
from gatepost.schemas.users import UserErrorCode
from gatepost.services import users
from gatepost.services.records import acquire_advisory_lock, get_record, lock_record


def register_user(db: Session, session_id: UUID, request: RegisterRequest, now: datetime) -> User:
    """Make the session's holder a pending user. A rejected user can apply again."""
    estate = get_record(db, Estate, request.estate_id)
    phone = normalize_phone(request.phone, [estate.country], field="phone")
    trade = users.resolve_trade(request.role, request.trade)
    if request.role is Role.RESIDENT and request.unit_label is None:
        raise InvalidInputError(
            UserErrorCode.UNIT_REQUIRED, "role=resident requires unitLabel", field="unitLabel"
        )

    auth_session = lock_record(db, AuthSession, session_id)
    if auth_session.user_id is None:
        require_unclaimed_identifier(db, auth_session.identifier)
        user = User()
    else:
        user = lock_record(db, User, auth_session.user_id)
        # A repeated request changes nothing, so a manager verifies what the queue showed.
        if user.status is UserStatus.PENDING:
            db.refresh(user, ["estate"])
            return user
        if user.status is not UserStatus.REJECTED:
            raise ConflictError(
                AuthErrorCode.ALREADY_REGISTERED, f"user_id={user.id} has status={user.status}"
            )

    user.estate = estate
    user.created_at = now
    user.status = UserStatus.PENDING
    user.role = request.role
    user.name = request.name
    user.phone = phone
    user.trade = trade
    user.requested_unit_label = request.unit_label if request.role is Role.RESIDENT else None
    user.directory_visible = request.directory_visible
    user.rejection_reason = None
    db.add(user)
    db.flush()
    if auth_session.user_id is None:
        auth_session.user = user
        db.add(SignInIdentifier(value=auth_session.identifier, user_id=user.id))
    return user


def require_unclaimed_identifier(db: Session, identifier: str) -> None:
    acquire_advisory_lock(db, identifier)
    if db.get(SignInIdentifier, identifier) is not None:
        raise UnauthenticatedError(
            CommonErrorCode.UNAUTHENTICATED,
            "the session's identifier gained an account after sign-in; a new code is required",
        )
