"""Validation of a whole roster file, without the database."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass, field

from gatepost.core.search_keys import build_unit_key
from gatepost.schemas.roster import RosterField, RosterRowError, RosterRowErrorCode
from gatepost.services.roster.columns import ColumnLayout, build_layout
from gatepost.services.roster.rows import (
    RosterPerson,
    RowError,
    read_cell,
    read_person,
    read_unit_label,
)
from gatepost.services.roster.spreadsheet import Row, read_rows


@dataclass(frozen=True)
class RosterItem:
    row_number: int
    unit_label: str
    # None for a unit that is listed without a resident.
    person: RosterPerson | None

    @property
    def unit_key(self) -> str:
        return build_unit_key(self.unit_label)


@dataclass
class Roster:
    layout: ColumnLayout
    items: list[RosterItem] = field(default_factory=list)
    errors: list[RosterRowError] = field(default_factory=list)
    row_numbers_by_identifier: dict[str, int] = field(default_factory=dict)

    @contextmanager
    def collect_error(self, row_number: int) -> Iterator[None]:
        try:
            yield
        except RowError as error:
            self.errors.append(RosterRowError(row_number=row_number, **asdict(error)))

    def add_person(self, row_number: int, unit_label: str, person: RosterPerson) -> None:
        for identifier in person.identifiers:
            if first_row_number := self.row_numbers_by_identifier.get(identifier):
                raise RowError(RosterRowErrorCode.IDENTIFIER_REPEATED, identifier, first_row_number)
        self.row_numbers_by_identifier |= dict.fromkeys(person.identifiers, row_number)
        self.items.append(RosterItem(row_number, unit_label, person))


def parse_roster(content: bytes, country: str) -> Roster:
    header, *rows = read_rows(content)
    roster = Roster(build_layout(header.cells))
    blocks = [read_cell(row, roster.layout.people[0], RosterField.BLOCK) for row in rows]
    uses_blocks = any(blocks)
    for row, block in zip(rows, blocks, strict=True):
        with roster.collect_error(row.number):
            unit_label = read_unit_label(row, roster.layout)
            # Under a merged block cell, unit 102 of every block would become one household.
            if uses_blocks and not block:
                raise RowError(RosterRowErrorCode.BLOCK_MISSING, unit_label)
            add_row_people(roster, row, unit_label, country)
    return roster


def add_row_people(roster: Roster, row: Row, unit_label: str, country: str) -> None:
    empty_count = 0
    for indexes in roster.layout.people:
        with roster.collect_error(row.number):
            if person := read_person(row, indexes, country):
                roster.add_person(row.number, unit_label, person)
            else:
                empty_count += 1
    if empty_count == len(roster.layout.people):
        roster.items.append(RosterItem(row.number, unit_label, None))
