import pytest

from tests.factories.billing import ChargeFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import ManagerFactory
from tests.support.billing import REASON, build_batch_body, record_cash_payment, report_transfer
from tests.support.responses import get_error


@pytest.fixture
def other_client(create_client):
    """A manager of another estate than that of `charge` and `checkout`."""
    return create_client(ManagerFactory(estate=OtherEstateFactory()))


@pytest.fixture
def schedule_id(manager_client, resident):
    body = build_batch_body(recurrence="monthly")
    return manager_client.post("/charge-batches", json=body).json["scheduleId"]


@pytest.mark.parametrize(
    "route",
    [
        "GET /charges/{charge.id}",
        "POST /charges/{charge.id}/void",
        "GET /charge-batches/{charge.batch_id}",
        "POST /charge-batches/{charge.batch_id}/void",
        "GET /billing/statements/{charge.household_id}",
        "GET {checkout.path}",
        "POST {checkout.path}/verify",
        "POST {checkout.path}/reverse",
    ],
)
def test_record_of_another_estate_is_not_found(checkout, charge, other_client, route):
    method, path = route.format(charge=charge, checkout=checkout).split()

    assert other_client.open(path, method=method, json=REASON).status_code == 404


def test_schedule_of_another_estate_cannot_be_cancelled(schedule_id, other_client):
    assert other_client.post(f"/charge-schedules/{schedule_id}/cancel").status_code == 404


@pytest.mark.usefixtures("checkout", "schedule_id")
@pytest.mark.parametrize(
    "path", ["/charges", "/payments", "/charge-batches", "/charge-schedules", "/billing/debtors"]
)
def test_list_omits_another_estates_records(other_client, path):
    assert other_client.get(path).json["items"] == []


@pytest.mark.usefixtures("checkout")
@pytest.mark.parametrize("path", ["/charges/export", "/payments/export"])
def test_export_omits_another_estates_records(other_client, path):
    assert other_client.get(path).text.splitlines()[1:] == []


def test_summary_omits_another_estates_records(resident_client, charge, other_client):
    report_transfer(resident_client, charge)

    summary = other_client.get("/billing/summary").json

    assert summary["currentMonth"]["billedCount"] == 0
    assert (summary["needsManagerCount"], summary["unitCount"]) == (0, 0)


def test_id_of_another_estates_batch_conflicts(charge, other_client):
    response = other_client.post("/charge-batches", json=build_batch_body(id=charge.batch_id))

    assert get_error(response) == (409, "idConflict")


def test_id_of_another_estates_payment_conflicts(manager_client, charge, other_client):
    payment_id = record_cash_payment(manager_client, charge).json["id"]
    other_charge = ChargeFactory(estate=OtherEstateFactory())

    response = record_cash_payment(other_client, other_charge, id=payment_id)

    assert get_error(response) == (409, "idConflict")
