from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.audit_events import AuditEvent
from gatepost.services.billing.checkouts import CHECKOUT_TIMEOUT
from tests.factories.billing import ChargeFactory
from tests.factories.users import ManagerFactory, ResidentFactory
from tests.support.billing import (
    REASON,
    build_payment_body,
    get_charge_status,
    record_cash_payment,
    report_transfer,
)
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_item_values, sort_status_codes


@pytest.fixture
def transfer_path(resident_client, charge):
    return f"/payments/{report_transfer(resident_client, charge).json['id']}"


def test_transfer_is_reported_without_a_gateway(resident_client, charge, replace_integrations):
    replace_integrations(payment_gateway=None)

    response = report_transfer(resident_client, charge)

    assert (response.json["amountMinor"], response.json["needsManager"]) == (2_500_000, True)
    assert get_charge_status(resident_client, charge) == "pending"


def test_repeated_report_notifies_the_managers_once(db, resident_client, charge, manager):
    payment_id = report_transfer(resident_client, charge).json["id"]

    response = report_transfer(resident_client, charge, id=payment_id)

    assert response.status_code == 201
    assert list_notification_titles(db, manager) == ["Bank transfer to confirm"]


def test_id_of_another_households_transfer_conflicts(resident_client, charge, create_client):
    payment_id = report_transfer(resident_client, charge).json["id"]

    response = report_transfer(create_client(ResidentFactory()), charge, id=payment_id)

    assert get_error(response) == (409, "idConflict")


def test_reported_transfer_blocks_checkout(transfer_path, resident_client, charge):
    response = resident_client.post("/payments", json=build_payment_body(charge))

    assert get_error(response) == (409, "chargePending")


def test_reported_transfer_blocks_a_recorded_payment(transfer_path, manager_client, charge):
    assert get_error(record_cash_payment(manager_client, charge)) == (409, "chargePending")


@pytest.mark.parametrize("action", ["verify", "abandon"])
def test_checkout_routes_cannot_release_a_reported_transfer(transfer_path, resident_client, action):
    assert resident_client.post(f"{transfer_path}/{action}").status_code == 404


def test_return_url_of_a_reported_transfer_is_not_found(resident_client, charge, client):
    payment_id = report_transfer(resident_client, charge).json["id"]

    assert client.get(f"/payment-gateway/return/{payment_id}").status_code == 404


def test_webhook_cannot_release_a_reported_transfer(
    resident_client, charge, gateway, client, clock
):
    body, headers = gateway.build_webhook(
        report_transfer(resident_client, charge).json["reference"]
    )
    clock.shift(CHECKOUT_TIMEOUT)

    client.post("/payment-gateway/webhook", data=body, headers=headers)

    assert get_charge_status(resident_client, charge) == "pending"


def test_confirming_a_transfer_pays_the_charge(transfer_path, manager_client, charge):
    response = manager_client.post(f"{transfer_path}/confirm")

    assert (response.json["receiptNumber"], response.json["needsManager"]) == (1, False)
    assert get_charge_status(manager_client, charge) == "paid"


def test_rejecting_a_transfer_releases_the_charge(transfer_path, manager_client, charge):
    response = manager_client.post(f"{transfer_path}/reject", json={"reason": "Not received"})

    assert (response.json["status"], response.json["managerNote"]) == ("failed", "Not received")
    assert get_charge_status(manager_client, charge) == "unpaid"


def test_first_answer_to_a_transfer_wins(transfer_path, create_client, manager):
    responses = run_concurrently(
        [
            partial(create_client(manager).post, f"{transfer_path}/{action}", json=REASON)
            for action in ("confirm", "reject")
        ]
    )

    assert sort_status_codes(responses) == [200, 409]


def test_manager_cannot_confirm_a_checkout(checkout, manager_client):
    response = manager_client.post(f"{checkout.path}/confirm")

    assert get_error(response) == (409, "paymentStatusConflict")


@pytest.mark.parametrize(
    ("create_viewer", "expected"), [(ManagerFactory, 200), (ResidentFactory, 404)]
)
def test_transfer_photo_has_the_readers_of_its_payment(
    resident_client, charge, create_client, create_viewer, expected
):
    photo_id = upload_photo(resident_client)
    report_transfer(resident_client, charge, photoId=photo_id)

    response = create_client(create_viewer()).get(f"/photos/{photo_id}")

    assert response.status_code == expected


def test_recorded_payment_pays_the_charge(manager_client, charge):
    response = record_cash_payment(manager_client, charge)

    assert (response.json["status"], response.json["amountMinor"]) == ("success", 2_500_000)
    assert get_charge_status(manager_client, charge) == "paid"


def test_repeated_recorded_payment_is_audited_once(db, manager_client, charge):
    payment_id = record_cash_payment(manager_client, charge).json["id"]

    response = record_cash_payment(manager_client, charge, id=payment_id)

    assert response.status_code == 201
    assert db.scalars(select(AuditEvent.detail)).all() == ["₦25,000.00 for January dues · B12"]


def test_second_recorded_payment_is_rejected(manager_client, charge):
    record_cash_payment(manager_client, charge)

    assert get_error(record_cash_payment(manager_client, charge)) == (409, "chargeAlreadyPaid")


def test_checkout_that_succeeds_after_a_cash_payment_goes_to_review(
    checkout, manager_client, charge
):
    record_cash_payment(manager_client, charge)

    checkout.deliver_outcome("success")

    assert checkout.get_payment()["reviewReason"] == "chargeAlreadyPaid"


@pytest.mark.parametrize(
    ("parameter", "field"), [("chargeId", "id"), ("householdId", "household_id")]
)
def test_payments_can_be_limited_to_a_charge_or_household(manager_client, charge, parameter, field):
    record_cash_payment(manager_client, charge)
    record_cash_payment(manager_client, ChargeFactory())

    response = manager_client.get("/payments", query_string={parameter: getattr(charge, field)})

    assert get_item_values(response, "chargeId") == [str(charge.id)]


@pytest.mark.usefixtures("checkout")
def test_reversal_ignores_the_open_attempt_of_another_charge(manager_client):
    paid_charge = ChargeFactory()
    payment_id = record_cash_payment(manager_client, paid_charge).json["id"]

    manager_client.post(f"/payments/{payment_id}/reverse", json=REASON)

    assert get_charge_status(manager_client, paid_charge) == "unpaid"


def test_checkout_with_the_id_of_a_transfer_conflicts(resident_client, charge):
    payment_id = report_transfer(resident_client, charge).json["id"]

    response = resident_client.post("/payments", json=build_payment_body(charge, id=payment_id))

    assert get_error(response) == (409, "idConflict")
