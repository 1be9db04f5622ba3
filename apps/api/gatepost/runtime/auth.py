"""Bearer-token authentication.

`token_auth` admits verified users, and its `roles` are `Role` members. `session_auth` admits any
signed-in device, and its optional `roles` are `UserStatus` members.
"""

from datetime import UTC, datetime
from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from gatepost.core.errors import CommonErrorCode, ForbiddenError
from gatepost.models.auth import AuthSession
from gatepost.models.users import Role, User, UserStatus
from gatepost.runtime.context import get_db
from gatepost.schemas.auth import AuthErrorCode, SessionResponse
from gatepost.services import auth_sessions

ALL_ROLES = list(Role)

token_auth = HTTPTokenAuth(security_scheme_name="VerifiedUser")
session_auth = HTTPTokenAuth(security_scheme_name="AnySession")


def create_session_token(auth_session: AuthSession) -> str:
    # The AuthSession row holds the expiry, so that it can be renewed or revoked.
    return str(create_access_token(identity=str(auth_session.id), expires_delta=False))


def build_session_response(auth_session: AuthSession) -> SessionResponse:
    return SessionResponse.from_record(auth_session, token=create_session_token(auth_session))


def authenticate_session(token: str) -> AuthSession | None:
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException):
        return None
    return auth_sessions.find_live_session(get_db(), session_id, datetime.now(UTC))


def authenticate_verified_user(token: str) -> AuthSession | None:
    auth_session = authenticate_session(token)
    if auth_session is None:
        return None
    if (status := get_session_user(auth_session).status) is not UserStatus.VERIFIED:
        raise ForbiddenError(
            CommonErrorCode.ACCOUNT_NOT_VERIFIED, f"user has status={status}; expected verified"
        )
    return auth_session


def get_session_role(auth_session: AuthSession) -> Role:
    return get_session_user(auth_session).role


def get_session_status(auth_session: AuthSession) -> UserStatus:
    return get_session_user(auth_session).status


def get_session_user(auth_session: AuthSession) -> User:
    if auth_session.user is None:
        raise ForbiddenError(AuthErrorCode.REGISTRATION_REQUIRED, "the session has no user")
    return auth_session.user


def get_current_session() -> AuthSession:
    return cast(AuthSession, session_auth.current_user)


def get_current_user() -> User:
    return get_session_user(get_current_session())


session_auth.verify_token(authenticate_session)
session_auth.get_user_roles(get_session_status)
token_auth.verify_token(authenticate_verified_user)
token_auth.get_user_roles(get_session_role)
