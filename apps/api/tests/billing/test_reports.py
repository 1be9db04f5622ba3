import csv
from codecs import BOM_UTF8
from datetime import date
from io import StringIO

import pytest

from gatepost.core.money import format_money
from gatepost.services.billing.reports import list_monthly_collections
from tests.factories.billing import ChargeFactory
from tests.factories.users import HouseholdMemberFactory
from tests.support.billing import record_cash_payment, report_transfer
from tests.support.clock import NOW
from tests.support.responses import get_item_values


def read_csv_rows(response):
    return list(csv.DictReader(StringIO(response.data.decode("utf-8-sig"))))


def test_balance_totals_the_households_charges(resident_client, resident, checkout):
    ChargeFactory(resident=resident, amount_minor=1_000_000, due_date=date(2027, 1, 8))
    ChargeFactory(resident=resident, amount_minor=700, paid=True)
    ChargeFactory(resident=resident, void=True)
    ChargeFactory()

    assert resident_client.get("/billing/balance").json == {
        "outstandingCount": 2,
        "outstandingAmountMinor": 3_500_000,
        "overdueCount": 1,
        "overdueAmountMinor": 1_000_000,
        "pendingCount": 1,
        "paidAmountMinor": 700,
    }


@pytest.mark.parametrize(("due_date", "expected"), [(date(2027, 1, 9), 0), (date(2027, 1, 8), 1)])
def test_balance_counts_a_charge_as_overdue_after_its_due_date(
    resident_client, resident, due_date, expected
):
    ChargeFactory(resident=resident, due_date=due_date)

    assert resident_client.get("/billing/balance").json["overdueCount"] == expected


def test_debtors_are_paged_by_descending_amount(manager_client, resident):
    ChargeFactory.create_batch(2, resident=resident, amount_minor=300)
    ChargeFactory(amount_minor=500)
    ChargeFactory(amount_minor=100)
    ChargeFactory(paid=True)

    first_page = manager_client.get("/billing/debtors?limit=2")
    second_page = manager_client.get(f"/billing/debtors?cursor={first_page.json['nextCursor']}")

    assert get_item_values(first_page, "outstandingAmountMinor") == [600, 500]
    assert get_item_values(second_page, "outstandingAmountMinor") == [100]


@pytest.mark.parametrize("search", ["", "okafor"])
def test_former_household_stays_among_the_debtors_with_its_names(manager_client, charge, search):
    manager_client.post(f"/units/{charge.unit_id}/move-out")

    [debtor] = manager_client.get(f"/billing/debtors?search={search}").json["items"]

    assert (debtor["isFormer"], debtor["memberNames"]) == (True, ["Ada Okafor"])


def test_deleted_accounts_debt_stays_without_the_name(manager_client, resident_client, charge):
    resident_client.delete("/me")

    statement = manager_client.get(f"/billing/statements/{charge.household_id}").json

    assert statement["memberNames"] == ["Deleted account"]
    assert statement["balance"]["outstandingAmountMinor"] == 2_500_000


def test_current_household_is_not_listed_under_a_removed_member(manager_client, resident, charge):
    manager_client.post(f"/users/{HouseholdMemberFactory(resident=resident).id}/remove")

    response = manager_client.get("/billing/debtors")

    assert get_item_values(response, "memberNames") == [["Ada Okafor"]]


@pytest.mark.parametrize("search", ["b-12", "okafor"])
def test_debtors_are_found_by_unit_or_member(manager_client, charge, search):
    ChargeFactory()

    response = manager_client.get(f"/billing/debtors?search={search}")

    assert get_item_values(response, "memberNames") == [["Ada Okafor"]]


def test_statement_names_the_household_and_its_balance(manager_client, charge):
    statement = manager_client.get(f"/billing/statements/{charge.household_id}").json

    assert (statement["unitLabel"], statement["memberNames"]) == ("B12", ["Ada Okafor"])
    assert statement["balance"]["outstandingAmountMinor"] == 2_500_000


def test_monthly_collections_group_by_due_date_without_void_charges(db, estate):
    ChargeFactory(amount_minor=100, due_date=date(2026, 11, 30))
    ChargeFactory(amount_minor=200, due_date=date(2027, 1, 1), paid=True)
    ChargeFactory(amount_minor=400, due_date=date(2027, 1, 31))
    ChargeFactory(void=True)
    ChargeFactory(due_date=date(2027, 2, 1))

    collections = list_monthly_collections(db, estate, 3, NOW)

    assert [month.billed_amount_minor for month in collections] == [100, 0, 600]
    assert [month.collected_amount_minor for month in collections] == [0, 0, 200]


def test_summary_counts_the_payments_that_need_a_manager(manager_client, resident_client, charge):
    report_transfer(resident_client, charge)
    record_cash_payment(manager_client, ChargeFactory())

    assert manager_client.get("/billing/summary").json["needsManagerCount"] == 1


@pytest.mark.parametrize("path", ["/charges/export", "/payments/export"])
@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_exported_formula_stays_text(manager_client, path, title):
    record_cash_payment(manager_client, ChargeFactory(title=title))

    [row] = read_csv_rows(manager_client.get(path))

    assert row["Charge"] == f"'{title}"


def test_export_marks_its_accents_as_utf8_for_excel(manager_client):
    ChargeFactory(title="Condomínio São João")

    response = manager_client.get("/charges/export")

    assert response.data.startswith(BOM_UTF8)
    assert "Condomínio São João".encode() in response.data


@pytest.mark.parametrize("path", ["/charges/export", "/payments/export"])
def test_export_has_major_units_and_estate_time(manager_client, path):
    record_cash_payment(manager_client, ChargeFactory(amount_minor=820))

    [row] = read_csv_rows(manager_client.get(path))

    assert (row["Amount"], row["Paid at"]) == ("8.20", "2027-01-09 14:05")


def test_export_can_be_limited_to_one_household(manager_client, charge):
    ChargeFactory()

    response = manager_client.get(f"/charges/export?householdId={charge.household_id}")

    assert [row["Unit"] for row in read_csv_rows(response)] == ["B12"]


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        ((2_500_000_000, "NGN", 2, "NG"), "₦25,000,000.00"),
        ((25_000, "JPY", 0, "JP"), "¥25,000"),
        ((5, "BRL", 2, "BR"), "R$0.05"),
        ((1_250, "KWD", 3, "KW"), "KWD\N{NO-BREAK SPACE}1.250"),
    ],
)
def test_money_is_formatted_with_the_stored_exponent(arguments, expected):
    assert format_money(*arguments) == expected


def test_summary_omits_an_earlier_months_charges(manager_client):
    ChargeFactory(due_date=date(2026, 12, 31))

    assert manager_client.get("/billing/summary").json["currentMonth"]["billedCount"] == 0
