from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, any_, bindparam, delete, literal, select, update
from sqlalchemy.orm import Session, joinedload

from gatepost.models.auth import AuthSession
from gatepost.models.users import SignInIdentifier, User, UserStatus
from gatepost.services.records import acquire_advisory_lock, lock_record

SESSION_LIFETIME = timedelta(days=30)

# Every request runs this statement, so it is built once.
LIVE_SESSION = (
    select(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
    .options(joinedload(AuthSession.user).joinedload(User.estate))
)


def create_session(db: Session, identifier: str, device_id: str, now: datetime) -> AuthSession:
    """Sign in the holder of the proved `identifier`, who may not have registered yet."""
    user = db.scalar(
        select(User)
        .join(SignInIdentifier)
        .where(SignInIdentifier.value == identifier)
        .options(joinedload(User.estate))
    )
    auth_session = AuthSession(
        user=user,
        identifier=identifier,
        device_id=device_id,
        created_at=now,
        expires_at=now + SESSION_LIFETIME,
    )
    db.add(auth_session)
    return auth_session


def find_live_session(db: Session, session_id: UUID, now: datetime) -> AuthSession | None:
    return db.scalar(LIVE_SESSION, {"session_id": session_id, "now": now})


def renew_session(auth_session: AuthSession, now: datetime) -> None:
    auth_session.expires_at = now + SESSION_LIFETIME


def assign_push_token(db: Session, session_id: UUID, token: str) -> None:
    """Move `token` to this session, so that a phone gets only its current user's pushes."""
    acquire_advisory_lock(db, token)
    db.execute(update(AuthSession).filter_by(push_token=token).values(push_token=None))
    db.execute(update(AuthSession).filter_by(id=session_id).values(push_token=token))


def attach_socket(db: Session, session_id: UUID, socket_id: str) -> str | None:
    """Make `socket_id` the session's only socket, and return the id that it replaces."""
    auth_session = lock_record(db, AuthSession, session_id)
    replaced_socket_id, auth_session.socket_id = auth_session.socket_id, socket_id
    return replaced_socket_id


def list_socket_ids(db: Session, user_ids: Sequence[UUID]) -> list[str]:
    socket_ids = db.scalars(select(AuthSession.socket_id).where(AuthSession.user_id.in_(user_ids)))
    return [socket_id for socket_id in socket_ids if socket_id]


def find_revoked_socket_ids(db: Session, socket_ids: Sequence[str], now: datetime) -> set[str]:
    """Return those of `socket_ids` that belong to no live session of a verified user."""
    authorized_ids = db.scalars(
        select(AuthSession.socket_id)
        .join(AuthSession.user)
        .where(
            # One array parameter, because a process can hold thousands of sockets.
            AuthSession.socket_id == any_(literal(socket_ids, ARRAY(Text))),
            AuthSession.expires_at > now,
            User.status == UserStatus.VERIFIED,
        )
    )
    return set(socket_ids).difference(authorized_ids)


def revoke_sessions(db: Session, *conditions: ColumnElement[bool]) -> list[str]:
    """Delete the matching sessions, and return the socket ids to disconnect after the commit."""
    socket_ids = db.scalars(delete(AuthSession).where(*conditions).returning(AuthSession.socket_id))
    return [socket_id for socket_id in socket_ids if socket_id]


def revoke_session(db: Session, session_id: UUID) -> list[str]:
    return revoke_sessions(db, AuthSession.id == session_id)


def revoke_expired_sessions(db: Session, now: datetime) -> list[str]:
    return revoke_sessions(db, AuthSession.expires_at <= now)
