from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.models.audit_events import AuditAction
from gatepost.models.units import Household, Unit
from gatepost.models.users import Role, SignInIdentifier, User, UserStatus
from gatepost.schemas.roster import RosterErrorCode, RosterImportQuery
from gatepost.services.audit_events import record_audit_event
from gatepost.services.records import acquire_advisory_lock
from gatepost.services.roster.parsing import Roster
from gatepost.services.roster.planning import ImportPlan, build_plan
from gatepost.services.vacancies import separate_vacancy_charges


def import_roster(
    db: Session, manager: User, roster: Roster, query: RosterImportQuery, now: datetime
) -> ImportPlan:
    """Create the roster's new units and residents. No existing account is changed."""
    estate_id = manager.estate_id
    # The locks exclude another import, a new unit and a move-out until this import commits.
    acquire_advisory_lock(db, f"unit_labels:{estate_id}")
    estate_units = select(Unit.id, Unit.label_key).filter_by(estate_id=estate_id).order_by(Unit.id)
    units = db.execute(estate_units.with_for_update(key_share=True)).all()

    plan = build_plan(db, estate_id, roster)
    if not query.inherits_vacancy_charges:
        unit_keys = {item.unit_key for item, _person in plan.new_residents}
        unit_ids = [unit.id for unit in units if unit.label_key in unit_keys]
        separate_vacancy_charges(db, unit_ids, now)
    create_units(db, estate_id, plan, now)
    create_residents(db, estate_id, plan, now)
    if plan.new_unit_labels or plan.new_residents:
        detail = f"Units: {len(plan.new_unit_labels)}, residents: {len(plan.new_residents)}"
        record_audit_event(db, manager, AuditAction.ROSTER_IMPORTED, now, detail=detail)
    return plan


def create_units(db: Session, estate_id: UUID, plan: ImportPlan, now: datetime) -> None:
    units = [
        Unit(estate_id=estate_id, label=label, created_at=now)
        for label in plan.new_unit_labels.values()
    ]
    db.add_all(units)
    db.flush()
    db.add_all(Household(estate_id=estate_id, unit_id=unit.id, created_at=now) for unit in units)


def create_residents(db: Session, estate_id: UUID, plan: ImportPlan, now: datetime) -> None:
    current_households = (
        select(Unit.label_key, Household.id, Household.unit_id)
        .join(Household, Household.unit_id == Unit.id)
        .where(Unit.estate_id == estate_id, Household.ended_at.is_(None))
    )
    households = {row.label_key: row for row in db.execute(current_households)}
    identifiers: list[SignInIdentifier] = []
    for item, person in plan.new_residents:
        household = households[item.unit_key]
        user = User(
            id=uuid4(),
            estate_id=estate_id,
            household_id=household.id,
            unit_id=household.unit_id,
            role=Role.RESIDENT,
            status=UserStatus.VERIFIED,
            name=person.name,
            phone=person.phone,
            created_at=now,
        )
        db.add(user)
        identifiers += [
            SignInIdentifier(value=value, user_id=user.id) for value in person.identifiers
        ]
    db.flush()
    db.add_all(identifiers)
    try:
        db.flush()
    except IntegrityError as error:
        message = "an identifier in file gained an account during the import"
        raise ConflictError(RosterErrorCode.ROSTER_CONFLICT, message) from error
