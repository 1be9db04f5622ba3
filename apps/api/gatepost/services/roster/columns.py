"""Recognition of a roster's header row."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from gatepost.core.errors import InvalidInputError
from gatepost.core.search_keys import build_unit_key
from gatepost.schemas.roster import RosterColumn, RosterErrorCode, RosterField

# When a file has several columns for one field, the earlier synonym takes precedence.
HEADER_SYNONYMS = {
    RosterField.BLOCK: ["block", "blockname", "building", "buildingname", "tower", "wing"],
    RosterField.UNIT: [
        "unit",
        "unitname",
        "unitlabel",
        "unitapartment",
        "apartmentunit",
        "unitapt",
        "aptunit",
        "houseflat",
        "flathouse",
        "apartment",
        "apt",
        "flat",
        "house",
        "villa",
        "plot",
        "lot",
    ],
    RosterField.NAME: ["fullname", "name", "names", "resident", "occupant", "tenant", "owner"],
    RosterField.FIRST_NAME: ["firstname", "givenname", "forename", "othernames"],
    RosterField.LAST_NAME: ["lastname", "surname", "familyname"],
    RosterField.PHONE: [
        "mobile",
        "mobilephone",
        "cell",
        "cellphone",
        "gsm",
        "phone",
        "phones",
        "telephone",
        "tel",
        "whatsapp",
        "contact",
    ],
    RosterField.EMAIL: ["email", "emailaddress", "emails", "mail"],
}
FIELDS_BY_SYNONYM = {
    synonym: (field, rank)
    for field, synonyms in HEADER_SYNONYMS.items()
    for rank, synonym in enumerate(synonyms)
}
FILLER_WORDS = frozenset({"id", "no", "num", "number", "numbers", "of", "optional", "primary", "s"})
PERSON_WORDS = frozenset({"contact", "occupant", "owner", "resident", "tenant"})
NAME_FIELDS = (RosterField.NAME, RosterField.FIRST_NAME, RosterField.LAST_NAME)

# The column index of each field.
ColumnIndexes = dict[RosterField, int]


@dataclass(frozen=True, order=True)
class HeaderMatch:
    rank: int
    # The 2 of "Owner Name 2". A header without a number belongs to person 1.
    person_number: str
    field: RosterField


@dataclass(frozen=True)
class ColumnLayout:
    headers: Sequence[str]
    # One entry for each person in a row. The first also has the block and unit columns.
    people: list[ColumnIndexes]

    def describe_columns(self) -> list[RosterColumn]:
        fields = {index: field for person in self.people for field, index in person.items()}
        return [
            RosterColumn(header=header, field=fields.get(index))
            for index, header in enumerate(self.headers)
            if header
        ]


def match_header(header: str) -> HeaderMatch | None:
    tokens = build_unit_key(header).split()
    words = [token for token in tokens if token.isalpha() and token not in FILLER_WORDS]
    synonym = "".join([word for word in words if word not in PERSON_WORDS] or words)
    if synonym not in FIELDS_BY_SYNONYM:
        return None
    field, rank = FIELDS_BY_SYNONYM[synonym]
    return HeaderMatch(rank, next(filter(str.isdigit, tokens), "1"), field)


def is_header_row(cells: Sequence[str]) -> bool:
    """Return whether `cells` name a unit column and at least one other known column."""
    fields = {
        match.field for match in map(match_header, cells) if match and match.person_number == "1"
    }
    return RosterField.UNIT in fields and len(fields) > 1


def build_layout(headers: Sequence[str]) -> ColumnLayout:
    indexes: dict[HeaderMatch, int] = {}
    for index, header in enumerate(headers):
        if (match := match_header(header)) and indexes.setdefault(match, index) != index:
            raise InvalidInputError(
                RosterErrorCode.ROSTER_COLUMNS_AMBIGUOUS,
                f"columns {headers[indexes[match]]!r} and {header!r} both give field={match.field}",
                field="file",
            )
    people: dict[str, ColumnIndexes] = defaultdict(dict)
    for match, index in sorted(indexes.items()):
        people[match.person_number].setdefault(match.field, index)
    first_person = people.pop("1")
    # "Phone 2" without "Name 2" is a secondary number, not another person.
    other_people = [person for person in people.values() if person.keys() & NAME_FIELDS]
    return ColumnLayout(headers, [first_person, *other_people])
