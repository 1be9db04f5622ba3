"""Adding or replacing a sign-in identifier. It takes a code for it and one for a current one."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, InvalidInputError
from gatepost.core.identifiers import is_email, normalize_email, normalize_phone
from gatepost.integrations.container import Integrations
from gatepost.models.auth import AuthSession
from gatepost.models.users import User
from gatepost.schemas.profiles import (
    ChangeIdentifierRequest,
    IdentifierCodesRequest,
    ProfileErrorCode,
)
from gatepost.services import auth_sessions, credentials, profiles, sign_in_codes, users
from gatepost.services.records import acquire_advisory_lock

CODE_DESCRIPTION = "the code to change how you sign in to Gatepost"


@dataclass(frozen=True)
class Requester:
    user: User
    auth_session: AuthSession
    ip_address: str


def issue_codes(
    db: Session,
    secret_key: str,
    integrations: Integrations,
    requester: Requester,
    request: IdentifierCodesRequest,
    now: datetime,
) -> dict[str, str]:
    """Return the code to send to each of the two identifiers."""
    new_identifier = normalize_new_identifier(requester.user, request)
    lock_identifiers(db, requester.user, new_identifier)
    require_current_identifier(requester.user, request)
    # Another account's identifier is refused only after its code, so none can be probed here.
    if new_identifier in requester.user.sign_in_identifiers:
        raise InvalidInputError(
            ProfileErrorCode.IDENTIFIER_UNCHANGED,
            "newIdentifier is already one of the caller's signInIdentifiers",
            field="newIdentifier",
        )
    sign_in_codes.require_channel(integrations, new_identifier, field="newIdentifier")
    sign_in_codes.require_channel(
        integrations, request.current_identifier, field="currentIdentifier"
    )
    return {
        identifier: sign_in_codes.issue_code(db, secret_key, identifier, requester.ip_address, now)
        for identifier in (request.current_identifier, new_identifier)
    }


def change_identifier(
    db: Session,
    secret_key: str,
    requester: Requester,
    request: ChangeIdentifierRequest,
    now: datetime,
) -> list[str]:
    """Store the new identifier, revoke the other sessions, and return their socket ids."""
    user = requester.user
    new_identifier = normalize_new_identifier(user, request)
    lock_identifiers(db, user, new_identifier)
    # A repeated request has no second effect.
    if new_identifier in user.sign_in_identifiers:
        return []
    require_current_identifier(user, request)

    # Both are checked before either is deleted, so that a typo in one keeps the other usable.
    for identifier, code, field in [
        (new_identifier, request.new_code, "newCode"),
        (request.current_identifier, request.current_code, "currentCode"),
    ]:
        sign_in_codes.check_code(
            db, secret_key, identifier, code, requester.ip_address, now, field=field
        )
    sign_in_codes.delete_code(db, new_identifier)
    sign_in_codes.delete_code(db, request.current_identifier)

    # erase_identifier revokes the sessions that hold a replaced identifier.
    requester.auth_session.identifier = new_identifier
    socket_ids = replace_identifier(db, user, new_identifier)
    return socket_ids + auth_sessions.revoke_sessions(
        db, AuthSession.user_id == user.id, AuthSession.id != requester.auth_session.id
    )


def normalize_new_identifier(user: User, request: IdentifierCodesRequest) -> str:
    if is_email(request.new_identifier):
        return normalize_email(request.new_identifier, field="newIdentifier")
    return normalize_phone(request.new_identifier, [user.estate.country], field="newIdentifier")


def lock_identifiers(db: Session, user: User, new_identifier: str) -> None:
    """Serialize with sign-ins and other changes. The sorted order prevents a deadlock."""
    profiles.lock_profile(db, user)
    for identifier in sorted([*user.sign_in_identifiers, new_identifier]):
        acquire_advisory_lock(db, identifier)


def require_current_identifier(user: User, request: IdentifierCodesRequest) -> None:
    if request.current_identifier not in user.sign_in_identifiers:
        raise InvalidInputError(
            CommonErrorCode.INVALID_INPUT,
            "currentIdentifier is not one of the caller's signInIdentifiers",
            field="currentIdentifier",
        )


def replace_identifier(db: Session, user: User, new_identifier: str) -> list[str]:
    """Make `new_identifier` the only one of its kind, and return the socket ids to close."""
    replaced_identifiers = [
        value for value in user.sign_in_identifiers if is_email(value) == is_email(new_identifier)
    ]
    users.attach_identifier(db, user, new_identifier, field="newIdentifier")
    if user.phone in replaced_identifiers:
        user.phone = new_identifier
    socket_ids = []
    for identifier in replaced_identifiers:
        socket_ids += credentials.erase_identifier(db, user, identifier)
    db.expire(user, ["sign_in_identifiers"])
    return socket_ids
