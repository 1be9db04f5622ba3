"""Validation of one roster row, without the database."""

import re
from dataclasses import dataclass

from gatepost.core.errors import InvalidInputError
from gatepost.core.identifiers import normalize_email, normalize_phone
from gatepost.core.search_keys import build_unit_key
from gatepost.schemas.fields import MAX_NAME_LENGTH, MAX_UNIT_LABEL_LENGTH
from gatepost.schemas.roster import RosterField, RosterRowErrorCode
from gatepost.services.roster.columns import ColumnIndexes, ColumnLayout
from gatepost.services.roster.spreadsheet import Row

PLACEHOLDER = re.compile(r"[\W_]*|#?n/?a|nil|none|null|tb[acd]|unknown|vacant|empty", re.IGNORECASE)
SUMMARY_LABEL = re.compile(r"(grand |sub-?)?totals?\b", re.IGNORECASE)
EXPONENT = r"\d([.,]\d+)?E\+\d+"
MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
# What a spreadsheet makes of labels such as 1-2, 3/4, 1 A and 1E2.
CONVERTED_LABEL = re.compile(
    rf"\d\d?[-. ]+{MONTH}([-. ]+\d+)?|{MONTH}[-. ]+\d+|\d\d?[./-]\d\d?[./-](19|20)\d\d"
    rf"|\d{{4}}-\d\d-\d\d.*|\d\d?:\d\d.*|{EXPONENT}",
    re.IGNORECASE,
)


@dataclass
class RowError(Exception):
    code: RosterRowErrorCode
    value: str = ""
    first_row_number: int | None = None


@dataclass(frozen=True)
class RosterPerson:
    name: str
    phone: str | None
    email: str | None

    @property
    def identifiers(self) -> list[str]:
        return [identifier for identifier in (self.phone, self.email) if identifier]


def read_cell(row: Row, indexes: ColumnIndexes, field: RosterField) -> str:
    index = indexes.get(field)
    text = row.cells[index] if index is not None and index < len(row.cells) else ""
    # "Na" and "Nil" are also real first and last names.
    if field in (RosterField.FIRST_NAME, RosterField.LAST_NAME) and text in ("Na", "Nil"):
        return text
    return "" if PLACEHOLDER.fullmatch(text) else text


def read_unit_label(row: Row, layout: ColumnLayout) -> str:
    if any(row.cells[len(layout.headers) :]):
        raise RowError(RosterRowErrorCode.EXTRA_CELLS)
    block = read_cell(row, layout.people[0], RosterField.BLOCK)
    unit = read_cell(row, layout.people[0], RosterField.UNIT)
    if not build_unit_key(unit):
        raise RowError(RosterRowErrorCode.UNIT_MISSING)
    if SUMMARY_LABEL.match(unit):
        raise RowError(RosterRowErrorCode.SUMMARY_ROW, unit)
    if CONVERTED_LABEL.fullmatch(unit):
        raise RowError(RosterRowErrorCode.UNIT_CONVERTED, unit)
    label = unit if not block or includes_block(unit, block) else f"{block} {unit}"
    if len(label) > MAX_UNIT_LABEL_LENGTH:
        raise RowError(RosterRowErrorCode.UNIT_TOO_LONG)
    return label


def includes_block(unit: str, block: str) -> bool:
    # In a numbered block, the 1 of unit 1A is its floor.
    return not block.isdigit() and build_unit_key(unit).startswith(f"{build_unit_key(block)} ")


def read_person(row: Row, indexes: ColumnIndexes, country: str) -> RosterPerson | None:
    """Return the person in the columns at `indexes`, or None when those cells are empty."""
    name = read_name(row, indexes)
    phone = read_cell(row, indexes, RosterField.PHONE)
    email = read_cell(row, indexes, RosterField.EMAIL)
    if not (name or phone or email):
        return None
    if not name:
        raise RowError(RosterRowErrorCode.NAME_MISSING)
    if len(name) > MAX_NAME_LENGTH:
        raise RowError(RosterRowErrorCode.NAME_TOO_LONG)
    if not (phone or email):
        raise RowError(RosterRowErrorCode.IDENTIFIER_MISSING, name)
    return RosterPerson(
        name, parse_phone(phone, country) if phone else None, parse_email(email) if email else None
    )


def read_name(row: Row, indexes: ColumnIndexes) -> str:
    name = read_cell(row, indexes, RosterField.NAME) or read_cell(
        row, indexes, RosterField.FIRST_NAME
    )
    last_name = read_cell(row, indexes, RosterField.LAST_NAME)
    # Beside a "Surname" column, "Name" can hold either the full name or the first name.
    return name if f" {last_name} " in f" {name} " else f"{name} {last_name}".strip()


def parse_phone(text: str, country: str) -> str:
    if re.fullmatch(EXPONENT, text, re.IGNORECASE):
        raise RowError(RosterRowErrorCode.PHONE_EXPONENT, text)
    try:
        return normalize_phone(text, [country], field="phone")
    except InvalidInputError as error:
        raise RowError(RosterRowErrorCode.PHONE_INVALID, text) from error


def parse_email(text: str) -> str:
    try:
        return normalize_email(text, field="email")
    except InvalidInputError as error:
        raise RowError(RosterRowErrorCode.EMAIL_INVALID, text) from error
