from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.orm import Session, joinedload

from gatepost.models.auth import AuthSession
from gatepost.models.users import SignInIdentifier, User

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


def revoke_sessions(db: Session, *conditions: ColumnElement[bool]) -> None:
    db.execute(delete(AuthSession).where(*conditions))


def revoke_session(db: Session, session_id: UUID) -> None:
    revoke_sessions(db, AuthSession.id == session_id)


def revoke_expired_sessions(db: Session, now: datetime) -> None:
    revoke_sessions(db, AuthSession.expires_at <= now)
