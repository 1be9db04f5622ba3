"""Comparison of a roster with the estate. The preview and the import use the same plan."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, func, literal, select
from sqlalchemy.orm import Session

from gatepost.core.search_keys import build_search_key
from gatepost.models.former_members import FormerMember
from gatepost.models.units import Household, Unit
from gatepost.models.users import SignInIdentifier, User
from gatepost.schemas.roster import (
    RosterImportResponse,
    RosterRowErrorCode,
    RosterRowWarning,
    RosterWarningCode,
)
from gatepost.schemas.system import CapabilitiesResponse
from gatepost.services.roster.parsing import Roster, RosterItem
from gatepost.services.roster.rows import RosterPerson, RowError
from gatepost.services.vacancies import sum_vacancy_charges


@dataclass
class ImportPlan:
    roster: Roster
    # The name keys of each existing unit's members, by unit key.
    member_names: dict[str, set[str]]
    # The same for everyone who has left a unit.
    former_member_names: dict[str, set[str]]
    vacancy_amounts_minor: dict[str, int]
    # For each of the file's identifiers that has an account: its unit key in this estate, if any.
    account_unit_keys: dict[str, str | None]
    new_unit_labels: dict[str, str] = field(default_factory=dict)
    new_residents: list[tuple[RosterItem, RosterPerson]] = field(default_factory=list)
    existing_resident_count: int = 0


def build_plan(db: Session, estate_id: UUID, roster: Roster) -> ImportPlan:
    plan = ImportPlan(
        roster,
        member_names=load_member_names(db, estate_id),
        former_member_names=load_former_member_names(db, estate_id),
        vacancy_amounts_minor=sum_vacancy_charges(db, estate_id),
        account_unit_keys=load_account_unit_keys(db, estate_id, roster),
    )
    for item in roster.items:
        with roster.collect_error(item.row_number):
            if item.person:
                plan_resident(plan, item, item.person)
            if item.unit_key not in plan.member_names:
                plan.new_unit_labels.setdefault(item.unit_key, item.unit_label)
    return plan


def plan_resident(plan: ImportPlan, item: RosterItem, person: RosterPerson) -> None:
    known_identifiers = [value for value in person.identifiers if value in plan.account_unit_keys]
    for identifier in known_identifiers:
        if plan.account_unit_keys[identifier] != item.unit_key:
            raise RowError(RosterRowErrorCode.ACCOUNT_EXISTS, identifier)
    name_key = build_search_key(person.name)
    if known_identifiers:
        plan.existing_resident_count += 1
    # An old file can hold a detached number, which must not get a new account in the same unit.
    elif name_key in plan.member_names.get(item.unit_key, ()):
        raise RowError(RosterRowErrorCode.NAME_EXISTS, person.name)
    elif name_key in plan.former_member_names.get(item.unit_key, ()):
        raise RowError(RosterRowErrorCode.FORMER_MEMBER, person.name)
    else:
        plan.new_residents.append((item, person))


def load_member_names(db: Session, estate_id: UUID) -> dict[str, set[str]]:
    statement = (
        select(Unit.label_key, func.array_remove(func.array_agg(User.name_key), None))
        .outerjoin(User, User.unit_id == Unit.id)
        .where(Unit.estate_id == estate_id)
        .group_by(Unit.label_key)
    )
    return {unit_key: set(name_keys) for unit_key, name_keys in db.execute(statement)}


def load_former_member_names(db: Session, estate_id: UUID) -> dict[str, set[str]]:
    statement = (
        select(Unit.label_key, func.array_agg(User.name_key))
        .join_from(Unit, Household)
        .join(FormerMember, FormerMember.household_id == Household.id)
        .join(User, User.id == FormerMember.user_id)
        .where(Unit.estate_id == estate_id)
        .group_by(Unit.label_key)
    )
    return {unit_key: set(name_keys) for unit_key, name_keys in db.execute(statement)}


def load_account_unit_keys(db: Session, estate_id: UUID, roster: Roster) -> dict[str, str | None]:
    identifiers = literal(list(roster.row_numbers_by_identifier), ARRAY(Text))
    statement = (
        select(SignInIdentifier.value, Unit.label_key)
        .join(User, User.id == SignInIdentifier.user_id)
        .outerjoin(Unit, (Unit.id == User.unit_id) & (Unit.estate_id == estate_id))
        .where(SignInIdentifier.value == any_(identifiers))
    )
    return {row.value: row.label_key for row in db.execute(statement)}


def list_warning_codes(
    plan: ImportPlan, unit_key: str, person: RosterPerson, capabilities: CapabilitiesResponse
) -> Iterator[RosterWarningCode]:
    if plan.member_names.get(unit_key):
        yield RosterWarningCode.UNIT_OCCUPIED
    # A deleted account leaves no name or identifier to match, so the manager must check the row.
    elif unit_key in plan.former_member_names:
        yield RosterWarningCode.UNIT_VACATED
    if unit_key in plan.vacancy_amounts_minor:
        yield RosterWarningCode.VACANCY_CHARGES
    if not capabilities.sms and not person.email:
        yield RosterWarningCode.EMAIL_MISSING


def describe_plan(plan: ImportPlan, capabilities: CapabilitiesResponse) -> RosterImportResponse:
    warnings = [
        RosterRowWarning(
            row_number=item.row_number,
            code=code,
            name=person.name,
            unit_label=item.unit_label,
            vacancy_amount_minor=plan.vacancy_amounts_minor.get(item.unit_key, 0),
        )
        for item, person in plan.new_residents
        for code in list_warning_codes(plan, item.unit_key, person, capabilities)
    ]
    return RosterImportResponse(
        unit_count=len(plan.new_unit_labels),
        resident_count=len(plan.new_residents),
        existing_resident_count=plan.existing_resident_count,
        columns=plan.roster.layout.describe_columns(),
        row_errors=sorted(plan.roster.errors, key=attrgetter("row_number")),
        row_warnings=warnings,
    )
