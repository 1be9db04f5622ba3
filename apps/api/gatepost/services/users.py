from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, ConflictError, ForbiddenError, InvalidInputError
from gatepost.core.identifiers import normalize_email, normalize_phone
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.users import Role, SignInIdentifier, Trade, User, UserStatus
from gatepost.schemas.users import (
    CreateUserRequest,
    UnitAssignment,
    UserErrorCode,
    UserQuery,
)
from gatepost.services import units, vacancies
from gatepost.services.audit_events import record_audit_event
from gatepost.services.records import (
    acquire_advisory_lock,
    find_repeated_create,
    get_record,
    lock_record,
)
from gatepost.services.user_search import build_user_search_filter

STAFF_ROLES = [Role.GUARD, Role.MANAGER, Role.WORKER]
IS_NOT_DELETED = User.status != UserStatus.DELETED
MEMBERSHIP_LOCK = (
    select(User.id)
    .filter_by(id=bindparam("user_id"), status=UserStatus.VERIFIED)
    .where(User.household_id.is_not_distinct_from(bindparam("household_id")))
    .with_for_update(read=True)
)


def create_user(db: Session, manager: User, request: CreateUserRequest, now: datetime) -> User:
    """Create a verified user with the phone number and e-mail address as sign-in identifiers."""
    if user := find_repeated_create(db, User, request.id, User.estate_id == manager.estate_id):
        return user
    phone = normalize_phone(request.phone, [manager.estate.country], field="phone")
    user = User(
        id=request.id,
        estate_id=manager.estate_id,
        role=request.role,
        status=UserStatus.VERIFIED,
        name=request.name,
        phone=phone,
        trade=resolve_trade(request.role, request.trade),
        created_at=now,
    )
    if request.role is Role.RESIDENT:
        assign_unit(db, user, request, now)
    db.add(user)
    attach_identifier(db, user, phone, field="phone")
    if request.email:
        attach_identifier(db, user, normalize_email(request.email, field="email"), field="email")
    record_audit_event(db, manager, AuditAction.USER_ADDED, now, subject_user_id=user.id)
    return user


def resolve_trade(role: Role, trade: Trade | None) -> Trade | None:
    if role is not Role.WORKER:
        return None
    if trade is None:
        raise InvalidInputError(
            UserErrorCode.TRADE_REQUIRED, "role=worker requires trade", field="trade"
        )
    return trade


def assign_unit(db: Session, resident: User, assignment: UnitAssignment, now: datetime) -> None:
    if assignment.unit_id is None:
        raise InvalidInputError(
            UserErrorCode.UNIT_REQUIRED, "role=resident requires unitId", field="unitId"
        )
    unit = units.lock_unit(db, resident.estate_id, assignment.unit_id)
    if not assignment.inherits_vacancy_charges:
        vacancies.separate_vacancy_charges(db, [unit.id], now)
    resident.household_id = units.get_current_household(db, unit.id).id
    resident.unit_id = unit.id


def attach_identifier(db: Session, user: User, identifier: str, *, field: str) -> None:
    db.flush()
    acquire_advisory_lock(db, identifier)
    if db.get(SignInIdentifier, identifier) is not None:
        raise ConflictError(
            UserErrorCode.IDENTIFIER_TAKEN, f"{field} is already a sign-in identifier", field=field
        )
    db.add(SignInIdentifier(value=identifier, user_id=user.id))


def list_users(db: Session, manager: User, query: UserQuery) -> Page[User]:
    has_status = User.status == query.status if query.status else User.status != UserStatus.REMOVED
    statement = select(User).where(User.estate_id == manager.estate_id, has_status, IS_NOT_DELETED)
    if query.role:
        statement = statement.where(User.role == query.role)
    if query.is_staff is not None:
        statement = statement.where(
            User.role.in_(STAFF_ROLES if query.is_staff else [Role.RESIDENT])
        )
    statement = statement.where(build_user_search_filter(manager.estate_id, query.search))
    return fetch_page(db, statement, [User.name_key, User.id], query)


def get_user(db: Session, manager: User, user_id: UUID) -> User:
    return get_record(db, User, user_id, User.estate_id == manager.estate_id, IS_NOT_DELETED)


def lock_user(db: Session, manager: User, user_id: UUID, *expected_statuses: UserStatus) -> User:
    user = lock_record(db, User, user_id, User.estate_id == manager.estate_id, IS_NOT_DELETED)
    if user.status not in expected_statuses:
        expected = " or ".join(expected_statuses)
        raise ConflictError(
            UserErrorCode.USER_STATUS_CONFLICT,
            f"user_id={user_id} has status={user.status}; expected {expected}",
        )
    return user


def validate_user_role(user: User, *expected_roles: Role) -> None:
    if user.role not in expected_roles:
        raise ConflictError(
            UserErrorCode.USER_ROLE_CONFLICT,
            f"user_id={user.id} has role={user.role}; expected {' or '.join(expected_roles)}",
        )


def lock_membership(db: Session, user: User) -> None:
    """Block a concurrent suspension or move of `user` until the transaction ends."""
    if db.scalar(MEMBERSHIP_LOCK, {"user_id": user.id, "household_id": user.household_id}) is None:
        raise ForbiddenError(
            CommonErrorCode.ACCOUNT_NOT_VERIFIED,
            f"user_id={user.id} changed status or household during the request",
        )
