from collections.abc import Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError, InvalidInputError
from gatepost.core.pagination import Page, fetch_page
from gatepost.core.search_keys import build_unit_key
from gatepost.models.audit_events import AuditAction
from gatepost.models.units import Household, Unit
from gatepost.models.users import User, UserStatus
from gatepost.schemas.units import CreateUnitRequest, UnitErrorCode, UnitQuery, UnitResponse
from gatepost.services.audit_events import record_audit_event
from gatepost.services.records import (
    acquire_advisory_lock,
    find_repeated_create,
    get_record,
    lock_record,
)

# Words that applicants put around a label, as in "Block B flat 12".
ADDRESS_WORDS = frozenset(
    {"apartment", "apt", "block", "flat", "house", "no", "number", "plot", "unit"}
)
OCCUPIED_HOUSEHOLD_ID = (
    select(User.household_id)
    .filter_by(unit_id=bindparam("unit_id"), status=UserStatus.VERIFIED)
    .limit(1)
)


def create_unit(db: Session, manager: User, request: CreateUnitRequest, now: datetime) -> Unit:
    if unit := find_repeated_create(db, Unit, request.id, Unit.estate_id == manager.estate_id):
        return unit
    require_available_label(db, manager.estate_id, request.label)
    unit = Unit(id=request.id, estate_id=manager.estate_id, label=request.label, created_at=now)
    db.add(unit)
    db.flush()
    db.add(Household(estate_id=unit.estate_id, unit_id=unit.id, created_at=now))
    return unit


def get_unit(db: Session, user: User, unit_id: UUID) -> Unit:
    return get_record(db, Unit, unit_id, Unit.estate_id == user.estate_id)


def lock_unit(db: Session, estate_id: UUID, unit_id: UUID) -> Unit:
    return lock_record(db, Unit, unit_id, Unit.estate_id == estate_id)


def rename_unit(db: Session, manager: User, unit_id: UUID, label: str, now: datetime) -> Unit:
    unit = lock_unit(db, manager.estate_id, unit_id)
    if build_unit_key(label) != unit.label_key:
        require_available_label(db, manager.estate_id, label)
    if label != unit.label:
        detail = f"{unit.label} → {label}"
        record_audit_event(db, manager, AuditAction.UNIT_RENAMED, now, detail=detail)
        unit.label = label
    return unit


def require_available_label(db: Session, estate_id: UUID, label: str) -> None:
    label_key = build_unit_key(label)
    if not label_key:
        raise InvalidInputError(
            UnitErrorCode.UNIT_LABEL_INVALID, "label has no letter or digit", field="label"
        )
    acquire_advisory_lock(db, f"unit_labels:{estate_id}")
    if db.scalar(select(Unit.id).filter_by(estate_id=estate_id, label_key=label_key)):
        raise ConflictError(
            UnitErrorCode.UNIT_LABEL_TAKEN, f"label={label} names an existing unit", field="label"
        )


def list_units(db: Session, user: User, query: UnitQuery) -> Page[UnitResponse]:
    statement = select(Unit).where(Unit.estate_id == user.estate_id)
    if query.search:
        statement = statement.where(Unit.label_key.contains(build_unit_key(query.search)))
    page = fetch_page(db, statement, [Unit.sort_key, Unit.id], query)
    return Page(describe_units(db, page.items), page.next_cursor)


def describe_units(db: Session, units: Iterable[Unit]) -> list[UnitResponse]:
    """Return `units` with their current members, in one statement."""
    responses = {
        unit.id: UnitResponse.from_record(unit, member_ids=[], member_names=[]) for unit in units
    }
    members = select(Unit.id, User.id, User.name).join(User, User.unit_id == Unit.id)
    for unit_id, user_id, name in db.execute(
        members.where(Unit.id.in_(responses)).order_by(User.name_key)
    ):
        responses[unit_id].member_ids.append(user_id)
        responses[unit_id].member_names.append(name)
    return list(responses.values())


def match_units(db: Session, estate_id: UUID, typed_labels: Sequence[str]) -> dict[str, Unit]:
    """Map each of `typed_labels` that names a unit, with or without address words, to it."""
    candidate_keys = {label: build_candidate_keys(label) for label in typed_labels}
    all_keys = [key for keys in candidate_keys.values() for key in keys]
    units = db.scalars(
        select(Unit).where(Unit.estate_id == estate_id, Unit.label_key.in_(all_keys))
    )
    units_by_key = {unit.label_key: unit for unit in units}
    matches = {}
    for label, (exact_key, short_key) in candidate_keys.items():
        if unit := units_by_key.get(exact_key) or units_by_key.get(short_key):
            matches[label] = unit
    return matches


def build_candidate_keys(typed_label: str) -> tuple[str, str]:
    exact_key = build_unit_key(typed_label)
    return exact_key, " ".join(word for word in exact_key.split() if word not in ADDRESS_WORDS)


def lock_current_household(db: Session, estate_id: UUID, unit_id: UUID) -> Household:
    # The lock is on the unit, because a move-out replaces the household row.
    lock_unit(db, estate_id, unit_id)
    return get_current_household(db, unit_id)


def get_current_household(db: Session, unit_id: UUID) -> Household:
    return db.scalars(select(Household).filter_by(unit_id=unit_id, ended_at=None)).one()


def find_occupied_household_id(db: Session, unit: Unit) -> UUID | None:
    """Return the id of the locked unit's household, or None if it has no verified member."""
    return db.scalar(OCCUPIED_HOUSEHOLD_ID, {"unit_id": unit.id})


def is_vacant(db: Session, household: Household) -> bool:
    return db.scalar(select(User.id).filter_by(household_id=household.id).limit(1)) is None


def replace_household(db: Session, household: Household, now: datetime) -> None:
    """End `household`, and start an empty one in its unit. The caller holds the unit's lock."""
    household.ended_at = now
    db.add(Household(estate_id=household.estate_id, unit_id=household.unit_id, created_at=now))
