"""A manager's edits to another user's details."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.core.identifiers import normalize_email, normalize_phone
from gatepost.models.audit_events import AuditAction
from gatepost.models.staff_codes import MANAGED_ROLES
from gatepost.models.users import MEMBER_STATUSES, User
from gatepost.schemas.users import UpdateUserRequest
from gatepost.services import credentials, users
from gatepost.services.audit_events import record_audit_event


def update_user(
    db: Session, manager: User, user_id: UUID, request: UpdateUserRequest, now: datetime
) -> tuple[User, list[str]]:
    """Return the updated user, and the socket ids of the sessions that the update revoked.

    Only a guard's or worker's identifiers change. A manager who could add one to another role's
    account could sign in as that user.
    """
    countries = [manager.estate.country]
    phone = request.phone and normalize_phone(request.phone, countries, field="phone")
    user = users.lock_user(db, manager, user_id, *MEMBER_STATUSES)
    db.refresh(user, ["sign_in_identifiers"])
    user.name = request.name or user.name
    user.trade = users.resolve_trade(user.role, request.trade or user.trade)
    socket_ids = []
    if phone:
        if user.role in MANAGED_ROLES:
            socket_ids += replace_identifier(db, user, user.phone, phone, field="phone")
        user.phone = phone
    if "email" in request.model_fields_set:
        users.validate_user_role(user, *MANAGED_ROLES)
        email = request.email and normalize_email(request.email, field="email")
        socket_ids += replace_identifier(db, user, user.email, email, field="email")
    record_audit_event(db, manager, AuditAction.USER_UPDATED, now, subject_user_id=user.id)
    db.refresh(user, ["sign_in_identifiers"])
    return user, socket_ids


def replace_identifier(
    db: Session, user: User, old_value: str | None, new_value: str | None, *, field: str
) -> list[str]:
    if new_value == old_value:
        return []
    if new_value and new_value not in user.sign_in_identifiers:
        users.attach_identifier(db, user, new_value, field=field)
    # A contact number that was only typed can be another account's identifier.
    if old_value and old_value in user.sign_in_identifiers:
        return credentials.erase_identifier(db, user, old_value)
    return []
