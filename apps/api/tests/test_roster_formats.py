from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.responses import get_error
from tests.support.roster import (
    HEADER,
    encode_workbook,
    export_rows,
    list_row_codes,
    post_roster,
    post_rows,
)

CLEAN_FILE = (
    "Unit,Name,Phone,Email\n"
    "D3,Tèmi Afolabi,+2348025550161,temi@example.com\n"
    "D3,Dayo Afolabi,+2348025550162,\n"
    "E8,,,\n"
)
EXPECTED_ROWS = [
    "D3,Dayo Afolabi,'+2348025550162,",
    "D3,Tèmi Afolabi,'+2348025550161,temi@example.com",
    "E8,,,",
]
EQUIVALENT_FILES = {
    "clean": CLEAN_FILE,
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "byte_order_mark": f"\ufeff{CLEAN_FILE}",
    "crlf": CLEAN_FILE.replace("\n", "\r\n"),
    "cr": CLEAN_FILE.replace("\n", "\r"),
    "title": f"Residents, by unit\n\n{CLEAN_FILE}",
    "empty_rows": CLEAN_FILE.replace("\n", "\n,,,\n\n"),
    "repeated_header": CLEAN_FILE.replace("E8", f"{HEADER}E8"),
    "synonyms_and_placeholders": (
        "E-MAIL ADDRESS;House No.;Notes;Resident's name;Mobile Number\n"
        " Temi@Example.com;D3 ;Chair;Tèmi  Afolabi;0802 555 0161\n"
        "N/A;d-3;;Dayo Afolabi;8025550162\n"
        "-;E8;;VACANT;\n"
    ),
    "one_row_per_household": (
        "Unit Id,Street,Owner Name 1,Owner Phone 1,Owner Email 1,Owner Name 2,Owner Phone 2\n"
        'D3,"3, Palm Way",Tèmi Afolabi,08025550161,temi@example.com,Dayo Afolabi,08025550162\n'
        'E8,"8, Palm Way"\n'
    ),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_saved_variant_imports_like_the_clean_file(manager_client, variant):
    response = post_roster(manager_client, EQUIVALENT_FILES[variant].encode())

    assert list_row_codes(response) == []
    assert export_rows(manager_client) == EXPECTED_ROWS


def test_workbook_with_numeric_cells_and_split_names_imports(manager_client):
    rows = [
        ["Residents"],
        [],
        ["First Name", "Surname", "Unit / Apartment Number", "Phones"],
        ["Dayo", "Afolabi", 2.0, 2348025550162],
    ]

    post_roster(manager_client, encode_workbook([["Read me first"]], rows))

    assert export_rows(manager_client) == ["2,Dayo Afolabi,'+2348025550162,"]


def test_block_column_separates_units_with_one_number(manager_client):
    post_roster(manager_client, b"Block,Unit\nA,101\nB,101\nC,C101\n")

    assert export_rows(manager_client) == ["A 101,,,", "B 101,,,", "C101,,,"]


def test_numbered_block_precedes_a_unit_that_starts_with_its_number(manager_client):
    post_roster(manager_client, b"Block,Unit\n1,1A\n1,A\n")

    assert export_rows(manager_client) == ["1 1A,,,", "1 A,,,"]


def test_empty_block_is_reported_when_other_rows_have_one(manager_client):
    response = post_roster(manager_client, b"Block,Unit\nA,101\n,102\n")

    assert list_row_codes(response) == [(3, "blockMissing")]


def test_preview_lists_recognized_and_ignored_columns(manager_client):
    response = post_roster(manager_client, b"Flat,Name,Phone,Mobile,Phone 2\n", dryRun=True)

    assert [column["field"] for column in response.json["columns"]] == [
        "unit",
        "name",
        None,
        "phone",
        None,
    ]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("A2,Sani Bello,2.34803E+12,", "phoneExponent"),
        ("A2,Sani Bello,0802,", "phoneInvalid"),
        ("A2,Sani Bello,,sani@", "emailInvalid"),
        ("A2,Sani Bello,0802 555 0161,", "identifierRepeated"),
        ("A2,Sani Bello,,", "identifierMissing"),
        ("A2,,08025550170,", "nameMissing"),
        (f"A2,{'a' * 81},08025550170,", "nameTooLong"),
        (",Sani Bello,08025550170,", "unitMissing"),
        ("03-Apr,Sani Bello,08025550170,", "unitConverted"),
        (f"{'A' * 41},,,", "unitTooLong"),
        ("A2,Bello, Sani,08025550170,sani@example.com", "extraCells"),
        ("Total: 1,,,", "summaryRow"),
    ],
)
def test_invalid_row_is_reported_by_number_and_creates_nothing(manager_client, row, expected):
    response = post_rows(manager_client, f"A1,Temi Afolabi,08025550161,\n\n{row}\n")

    assert list_row_codes(response) == [(4, expected)]
    assert (response.json["unitCount"], response.json["residentCount"]) == (1, 1)


def test_unit_that_a_workbook_holds_as_a_date_is_reported(manager_client):
    content = encode_workbook([["Unit", "Name"], [date(2027, 4, 3)]])

    assert list_row_codes(post_roster(manager_client, content)) == [(2, "unitConverted")]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(CLEAN_FILE.encode("cp1252"), "rosterNotUtf8", id="cp1252"),
        pytest.param(CLEAN_FILE.encode("utf-16"), "rosterNotUtf8", id="utf16"),
        pytest.param(b"D3,Dayo,08025550162\n", "rosterHeaderMissing", id="no_header"),
        pytest.param(b'Unit,Name\nD3,"Dayo\nE8,Sani\n', "rosterUnbalancedQuotes", id="quote"),
        pytest.param(b"Unit,Owner name,Tenant name\n", "rosterColumnsAmbiguous", id="columns"),
        pytest.param(
            encode_workbook([["Unit", "Name"]], [["Unit", "Name"]]),
            "rosterSheetsAmbiguous",
            id="sheets",
        ),
        pytest.param(encode_workbook([["Unit", "Name"]])[:300], "rosterUnreadable", id="truncated"),
    ],
)
def test_unusable_file_is_rejected_with_its_cause(manager_client, content, expected):
    assert get_error(post_roster(manager_client, content)) == (422, expected)


@pytest.mark.parametrize(
    ("row_count", "expected"), [(20_000, (200, None)), (20_001, (413, "rosterTooLarge"))]
)
def test_file_may_have_twenty_thousand_rows(manager_client, row_count, expected):
    assert get_error(post_rows(manager_client, "A1\n" * row_count, dryRun=True)) == expected


def test_file_over_five_megabytes_is_rejected(manager_client):
    response = post_roster(manager_client, HEADER.encode().ljust(5 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "rosterTooLarge")


def test_workbook_over_fifty_megabytes_unpacked_is_rejected(manager_client):
    output = BytesIO(encode_workbook([["Unit", "Name"]]))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("padding", bytes(50 * 1024 * 1024))

    assert get_error(post_roster(manager_client, output.getvalue())) == (413, "rosterTooLarge")
