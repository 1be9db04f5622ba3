from datetime import date, datetime
from functools import partial
from uuid import uuid4

import pytest

from gatepost.services.billing import batches
from gatepost.tasks.broadcasts import expand_broadcasts
from tests.factories.billing import ChargeBatchFactory, ChargeFactory
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.users import ResidentFactory
from tests.support.billing import (
    REASON,
    build_batch_body,
    get_charge_status,
    raise_connection_error,
)
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


def post_batch(client, **fields):
    return client.post("/charge-batches", json=build_batch_body(**fields))


def test_batch_charges_each_current_household_of_the_estate(manager_client):
    HouseholdFactory(unit__label="A10")
    HouseholdFactory(unit__label="A2")
    HouseholdFactory(ended_at=NOW)
    HouseholdFactory(estate=OtherEstateFactory())

    batch_id = post_batch(manager_client).json["id"]

    response = manager_client.get(f"/charges?batchId={batch_id}")
    assert get_item_values(response, "unitLabel") == ["A2", "A10"]


def test_batch_for_all_units_notifies_residents(db, manager_client, resident, run_task):
    post_batch(manager_client)

    run_task(expand_broadcasts)

    assert list_notification_titles(db, resident) == ["New charge: Estate dues"]


def test_batch_for_one_unit_reaches_only_that_household(db, manager_client, resident):
    neighbor = ResidentFactory()

    response = post_batch(manager_client, scope="unit", unitId=resident.unit_id)

    assert (response.json["chargeCount"], response.json["unitLabel"]) == (1, "B12")
    assert list_notification_titles(db, resident) == ["New charge: Estate dues"]
    assert list_notification_titles(db, neighbor) == []


def test_batch_for_another_estates_unit_is_rejected(manager_client):
    household = HouseholdFactory(estate=OtherEstateFactory())

    assert post_batch(manager_client, scope="unit", unitId=household.unit_id).status_code == 404


def test_batch_without_units_is_rejected(manager_client):
    assert get_error(post_batch(manager_client)) == (409, "noUnitsToCharge")


def test_batch_sent_twice_creates_its_charges_once(create_client, manager, resident_client):
    batch_id = uuid4()
    requests = [partial(post_batch, create_client(manager), id=batch_id) for _ in range(2)]

    responses = run_concurrently(requests)

    assert sort_status_codes(responses) == [201, 201]
    assert get_item_values(resident_client.get("/charges"), "title") == ["Estate dues"]


def test_failure_midway_creates_no_charges(manager_client, resident, monkeypatch):
    monkeypatch.setattr(batches, "notify_new_charge", raise_connection_error)

    response = post_batch(manager_client, recurrence="monthly")

    assert response.status_code == 500
    assert manager_client.get("/charges").json["items"] == []
    assert manager_client.get("/charge-schedules").json["items"] == []


@pytest.mark.parametrize("amount_minor", [1, 2_500_000_000, 999_999_999_999])
def test_amount_is_stored_exactly(manager_client, resident_client, amount_minor):
    post_batch(manager_client, amountMinor=amount_minor)

    assert get_item_values(resident_client.get("/charges"), "amountMinor") == [amount_minor]


@pytest.mark.parametrize(
    "fields",
    [
        {"amountMinor": 0},
        {"amountMinor": -1},
        {"amountMinor": 100.5},
        {"amountMinor": True},
        {"amountMinor": 1_000_000_000_000},
        {"title": " "},
        {"scope": "unit"},
        {"scope": "allUnits", "unitId": "00000000-0000-4000-8000-000000000000"},
    ],
)
def test_invalid_batch_is_rejected(manager_client, resident, fields):
    assert post_batch(manager_client, **fields).status_code == 422


def test_voiding_a_charge_stores_the_reason(manager_client, charge):
    response = manager_client.post(f"/charges/{charge.id}/void", json={"reason": "Waived"})

    assert (response.json["status"], response.json["voidReason"]) == ("void", "Waived")


def test_voiding_a_paid_charge_is_rejected(manager_client):
    charge = ChargeFactory(paid=True)

    response = manager_client.post(f"/charges/{charge.id}/void", json=REASON)

    assert get_error(response) == (409, "chargeAlreadyPaid")


def test_batch_void_skips_paid_charges(manager_client):
    batch = ChargeBatchFactory(charge_count=3)
    ChargeFactory.create_batch(2, batch=batch)
    ChargeFactory(batch=batch, paid=True)

    response = manager_client.post(f"/charge-batches/{batch.id}/void", json=REASON)

    assert (response.json["voidCount"], response.json["paidCount"]) == (2, 1)


def test_batch_void_skips_the_charges_of_another_batch(manager_client, charge):
    manager_client.post(f"/charge-batches/{ChargeFactory().batch_id}/void", json=REASON)

    assert get_charge_status(manager_client, charge) == "unpaid"


def test_retried_batch_void_is_audited_once(manager_client, charge):
    manager_client.post(f"/charge-batches/{charge.batch_id}/void", json=REASON)

    response = manager_client.post(f"/charge-batches/{charge.batch_id}/void", json=REASON)

    assert response.status_code == 200
    assert get_item_values(manager_client.get("/audit-events"), "action") == ["chargeBatchVoided"]


def test_second_batch_void_is_audited_when_it_voids_a_charge(manager_client):
    batch = ChargeBatchFactory(void_reason="Issued in error")
    ChargeFactory(batch=batch)

    manager_client.post(f"/charge-batches/{batch.id}/void", json=REASON)

    assert get_item_values(manager_client.get("/audit-events"), "action") == ["chargeBatchVoided"]


def test_outstanding_charges_are_listed_oldest_first(resident_client, resident):
    ChargeFactory(resident=resident, title="January")
    ChargeFactory(resident=resident, title="December", due_date=date(2026, 12, 31))
    ChargeFactory(resident=resident, paid=True)
    ChargeFactory(resident=resident, void=True)

    response = resident_client.get("/charges?isOutstanding=true")

    assert get_item_values(response, "title") == ["December", "January"]


@pytest.mark.parametrize("path", ["/charges", "/payments"])
def test_resident_cannot_list_another_household(checkout, resident, create_client, path):
    neighbor_client = create_client(ResidentFactory())

    response = neighbor_client.get(f"{path}?householdId={resident.household_id}")

    assert response.json["items"] == []


@pytest.mark.parametrize(
    ("instant", "expected"),
    [("2027-03-31T23:59:59-03:00", False), ("2027-04-01T00:00-03:00", True)],
)
def test_charge_turns_overdue_at_the_estates_midnight(create_client, clock, instant, expected):
    resident = ResidentFactory(estate=OtherEstateFactory(timezone="America/Sao_Paulo"))
    charge = ChargeFactory(resident=resident, due_date=date(2027, 3, 31))
    clock.move_to(datetime.fromisoformat(instant))

    response = create_client(resident).get(f"/charges/{charge.id}")

    assert (response.json["dueDate"], response.json["isOverdue"]) == ("2027-03-31", expected)


@pytest.mark.parametrize(
    ("parameter", "field"), [("batchId", "batch_id"), ("householdId", "household_id")]
)
def test_charges_can_be_limited_to_a_batch_or_household(manager_client, charge, parameter, field):
    ChargeFactory()

    response = manager_client.get("/charges", query_string={parameter: getattr(charge, field)})

    assert get_item_values(response, "id") == [str(charge.id)]


@pytest.mark.usefixtures("charge")
def test_charges_can_be_limited_to_a_status(manager_client):
    ChargeFactory(paid=True)

    assert get_item_values(manager_client.get("/charges?status=paid"), "status") == ["paid"]


@pytest.mark.usefixtures("charge")
def test_unknown_charge_is_not_found(resident_client):
    assert resident_client.get(f"/charges/{uuid4()}").status_code == 404


def test_second_batch_for_one_unit_is_created(manager_client, charge):
    body = build_batch_body(scope="unit", unitId=charge.unit_id)

    assert manager_client.post("/charge-batches", json=body).status_code == 201
