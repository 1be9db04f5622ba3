from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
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
from gatepost.models.notifications import NotificationCategory
from gatepost.models.users import Role, SignInIdentifier, User, UserStatus
from gatepost.schemas.auth import AuthErrorCode, RegisterRequest
from gatepost.schemas.users import UserErrorCode
from gatepost.services import auth_sessions, users
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.records import acquire_advisory_lock, get_record, lock_record

REAPPLICANT_STATUSES = (UserStatus.REJECTED, UserStatus.REMOVED)


def register_user(db: Session, session_id: UUID, request: RegisterRequest, now: datetime) -> User:
    """Make the session's holder a pending user. A rejected or removed user can apply again."""
    estate = get_record(db, Estate, request.estate_id)
    phone = normalize_phone(request.phone, [estate.country], field="phone")
    trade = users.resolve_trade(request.role, request.trade)
    if request.role is Role.RESIDENT and request.unit_label is None:
        raise InvalidInputError(
            UserErrorCode.UNIT_REQUIRED, "role=resident requires unitLabel", field="unitLabel"
        )

    auth_session = lock_record(db, AuthSession, session_id)
    previous_user = lock_record(db, User, auth_session.user_id) if auth_session.user_id else None
    user = User()
    if previous_user is None:
        require_unclaimed_identifier(db, auth_session.identifier)
    elif previous_user.status is UserStatus.PENDING:
        # A repeated request changes nothing, so a manager verifies what the queue showed.
        db.refresh(previous_user, ["estate"])
        return previous_user
    elif previous_user.status not in REAPPLICANT_STATUSES:
        raise ConflictError(
            AuthErrorCode.ALREADY_REGISTERED,
            f"user_id={previous_user.id} has status={previous_user.status}",
        )
    elif (previous_user.estate_id, previous_user.role) == (estate.id, request.role):
        # A row never changes its estate or role, so its history cannot be read from another.
        user = previous_user
    else:
        require_current_identifier(previous_user, auth_session.identifier)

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
    if user is not previous_user:
        auth_session.user = user
        if previous_user:
            supersede_user(db, previous_user.id, user.id)
        db.add(SignInIdentifier(value=auth_session.identifier, user_id=user.id))
    notify_managers(db, user, now)
    return user


def supersede_user(db: Session, previous_user_id: UUID, successor_id: UUID) -> None:
    # A former manager can have entered the other identifiers, so none of them carries over.
    db.execute(delete(SignInIdentifier).filter_by(user_id=previous_user_id))
    auth_sessions.revoke_sessions(db, AuthSession.user_id == previous_user_id)
    db.execute(
        update(User)
        .where((User.id == previous_user_id) | (User.successor_id == previous_user_id))
        .values(successor_id=successor_id, status=UserStatus.REMOVED)
    )


def notify_managers(db: Session, applicant: User, now: datetime) -> None:
    draft = NotificationDraft(
        NotificationCategory.ACCOUNT,
        title=f"{applicant.name} asked to join",
        body=(
            f"Says they live in {applicant.requested_unit_label}."
            if applicant.role is Role.RESIDENT
            else "Wants to take repair jobs in the estate."
        ),
        link="/people?section=applicants",
        actor_id=applicant.id,
    )
    notify_users(db, Audience(estate_id=applicant.estate_id, roles=[Role.MANAGER]), draft, now)


def require_current_identifier(user: User, identifier: str) -> None:
    if identifier not in user.sign_in_identifiers:
        raise UnauthenticatedError(
            CommonErrorCode.UNAUTHENTICATED,
            f"the session's identifier was detached from user_id={user.id}; a new code is required",
        )


def require_unclaimed_identifier(db: Session, identifier: str) -> None:
    acquire_advisory_lock(db, identifier)
    if db.get(SignInIdentifier, identifier) is not None:
        raise UnauthenticatedError(
            CommonErrorCode.UNAUTHENTICATED,
            "the session's identifier was registered after sign-in; a new code is required",
        )
