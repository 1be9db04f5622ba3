from datetime import timedelta

import pytest

from gatepost.integrations.payment_gateway import GatewayStatus
from gatepost.tasks.billing import reconcile_payments
from tests.support.billing import build_payment_body, get_charge_status, raise_connection_error
from tests.support.clock import NOW


@pytest.fixture
def reconcile_payments_after(clock, run_task):
    def run_reconciliation(**duration):
        clock.move_to(NOW + timedelta(**duration))
        run_task(reconcile_payments)

    return run_reconciliation


@pytest.mark.parametrize(
    ("minute_count", "expected"), [(29, ("initiated", "pending")), (30, ("abandoned", "unpaid"))]
)
def test_unclosed_checkout_is_released_after_30_minutes(
    checkout, reconcile_payments_after, minute_count, expected
):
    reconcile_payments_after(minutes=minute_count)

    assert checkout.get_statuses() == expected


def test_unclosed_checkout_is_released_while_the_gateway_is_unreachable(
    checkout, gateway, monkeypatch, reconcile_payments_after
):
    monkeypatch.setattr(gateway, "verify_payment", raise_connection_error)

    reconcile_payments_after(minutes=30)

    assert checkout.get_statuses() == ("abandoned", "unpaid")


def test_closed_checkout_stays_pending_while_the_gateway_is_unreachable(
    checkout, gateway, monkeypatch, reconcile_payments_after
):
    monkeypatch.setattr(gateway, "verify_payment", raise_connection_error)
    checkout.close_checkout()

    reconcile_payments_after(hours=71)

    assert checkout.get_statuses() == ("initiated", "pending")


def test_backoff_does_not_delay_the_release(checkout, reconcile_payments_after):
    reconcile_payments_after(minutes=29)

    reconcile_payments_after(minutes=30)

    assert checkout.get_statuses() == ("abandoned", "unpaid")


@pytest.mark.parametrize(
    ("hour_count", "expected"), [(71, ("initiated", "pending")), (72, ("abandoned", "unpaid"))]
)
def test_processing_payment_holds_its_charge_for_72_hours(
    checkout, reconcile_payments_after, hour_count, expected
):
    checkout.set_outcome("processing")

    reconcile_payments_after(hours=hour_count)

    assert checkout.get_statuses() == expected


@pytest.mark.parametrize("first_status", ["notCompleted", "failed"])
def test_late_success_without_a_webhook_pays_the_charge(
    checkout, reconcile_payments_after, first_status
):
    checkout.set_outcome(first_status)
    checkout.close_checkout()
    reconcile_payments_after(hours=71)
    checkout.set_outcome("success")

    reconcile_payments_after(hours=72)

    assert checkout.get_statuses() == ("success", "paid")


def test_reference_is_not_rechecked_after_72_hours(checkout, reconcile_payments_after):
    reconcile_payments_after(hours=72)
    checkout.set_outcome("success")

    reconcile_payments_after(days=30)

    assert checkout.get_statuses() == ("abandoned", "unpaid")


def test_webhook_after_72_hours_pays_the_charge(checkout, reconcile_payments_after):
    reconcile_payments_after(hours=73)

    checkout.deliver_outcome("success")

    assert checkout.get_statuses() == ("success", "paid")


def test_closed_checkout_is_released_once_the_gateway_answers(
    checkout, gateway, monkeypatch, reconcile_payments_after
):
    monkeypatch.setattr(gateway, "verify_payment", raise_connection_error)
    checkout.close_checkout()
    monkeypatch.undo()

    reconcile_payments_after(minutes=1)

    assert checkout.get_statuses() == ("abandoned", "unpaid")


@pytest.mark.parametrize(
    ("gateway_status", "expected"),
    [(GatewayStatus.SUCCESS, "paid"), (GatewayStatus.NOT_COMPLETED, "unpaid")],
)
def test_checkout_is_settled_when_the_server_exits_after_starting_it(
    resident_client,
    charge,
    gateway,
    monkeypatch,
    reconcile_payments_after,
    gateway_status,
    expected,
):
    start_checkout = gateway.start_checkout

    def start_checkout_and_exit(request):
        start_checkout(request)
        gateway.set_outcome(request.reference, gateway_status)
        raise SystemExit

    monkeypatch.setattr(gateway, "start_checkout", start_checkout_and_exit)
    with pytest.raises(SystemExit):
        resident_client.post("/payments", json=build_payment_body(charge))

    reconcile_payments_after(minutes=30)

    assert get_charge_status(resident_client, charge) == expected
