from datetime import datetime, timedelta

import pytest

from tests.factories.estates import OtherEstateFactory, UnitFactory
from tests.factories.invites import EntryFactory
from tests.support.clock import NOW
from tests.support.responses import get_error, get_item_values
from tests.support.statements import record_statements


def test_resident_sees_only_the_households_entries(resident_client, resident):
    EntryFactory(resident=resident, visitor_name="Own")
    EntryFactory(visitor_name="Other")

    assert get_item_values(resident_client.get("/entries"), "visitorName") == ["Own"]


@pytest.mark.parametrize("path", ["/entries", "/entries/on-premises"])
def test_manager_sees_only_the_estates_entries(manager_client, path):
    EntryFactory(visitor_name="Own")
    EntryFactory(visitor_name="Other", estate=OtherEstateFactory())

    assert get_item_values(manager_client.get(path), "visitorName") == ["Own"]


@pytest.mark.parametrize("plate", ["lnd 123-ab", "LND1"])
def test_plate_filter_ignores_case_and_separators(manager_client, plate):
    EntryFactory(plate="LND123AB")
    EntryFactory(plate="KJA 482 XY")

    response = manager_client.get("/entries", query_string={"plate": plate})

    assert get_item_values(response, "plate") == ["LND123AB"]


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-01-07", 0), ("2027-01-08", 1), ("2027-01-09", 0)]
)
def test_date_filter_uses_the_estates_midnight(manager_client, day, expected):
    EntryFactory(in_at=datetime.fromisoformat("2027-01-08T00:30+01:00"))

    response = manager_client.get("/entries", query_string={"fromDate": day, "toDate": day})

    assert len(response.json["items"]) == expected


def test_paging_neither_repeats_nor_skips_while_guests_arrive(manager_client):
    expected_ids = sorted((str(entry.id) for entry in EntryFactory.create_batch(4)), reverse=True)
    first_page = manager_client.get("/entries?limit=2")
    EntryFactory(in_at=NOW + timedelta(minutes=1))

    second_page = manager_client.get(
        "/entries", query_string={"limit": 2, "cursor": first_page.json["nextCursor"]}
    )

    assert get_item_values(first_page, "id") + get_item_values(second_page, "id") == expected_ids
    assert second_page.json["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "W10=", "WyJhIiwiYiJd", "é"])
def test_malformed_cursor_is_rejected(manager_client, cursor):
    response = manager_client.get("/entries", query_string={"cursor": cursor})

    assert get_error(response) == (422, "invalidInput")


def test_page_of_entries_takes_two_statements(manager_client, runtime):
    EntryFactory.create_batch(5)

    with record_statements(runtime.engine) as statements:
        manager_client.get("/entries")

    assert len(statements) == 2


def test_on_premises_omits_visitors_who_left(guard_client):
    EntryFactory(visitor_name="Inside")
    EntryFactory(visitor_name="Left", out_at=NOW)

    assert get_item_values(guard_client.get("/entries/on-premises"), "visitorName") == ["Inside"]


@pytest.mark.parametrize("search", ["bisi", "b12", "220-kt"])
def test_on_premises_search_matches_name_unit_or_plate(guard_client, resident, search):
    EntryFactory(resident=resident, visitor_name="Bísí Alade", plate="ABJ 220 KT")
    EntryFactory(plate="LND 123 AB")

    response = guard_client.get("/entries/on-premises", query_string={"search": search})

    assert get_item_values(response, "visitorName") == ["Bísí Alade"]


def test_on_premises_search_matches_a_label_that_another_estate_shares(guard_client, resident):
    UnitFactory(label="B12", estate=OtherEstateFactory())
    EntryFactory(resident=resident)

    response = guard_client.get("/entries/on-premises?search=b12")

    assert get_item_values(response, "unitLabel") == ["B12"]
