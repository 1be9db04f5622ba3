from functools import partial

import pytest

from tests.factories.billing import ChargeFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import ManagerFactory
from tests.support.billing import REASON, record_cash_payment, start_checkout
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def old_checkout(checkout):
    checkout.close_checkout()
    return checkout


@pytest.fixture
def new_checkout(old_checkout, resident_client, charge):
    return start_checkout(resident_client, charge)


def list_review_reasons(manager_client):
    return get_item_values(manager_client.get("/payments?needsManager=true"), "reviewReason")


def test_second_success_goes_to_review_and_keeps_the_first(
    old_checkout, new_checkout, manager_client
):
    new_checkout.deliver_outcome("success")

    old_checkout.deliver_outcome("success")

    assert list_review_reasons(manager_client) == ["chargeAlreadyPaid"]
    assert old_checkout.get_charge()["paymentRef"] == new_checkout.reference


def test_success_on_a_void_charge_goes_to_review(checkout, manager_client):
    manager_client.post(f"{checkout.charge_path}/void", json=REASON)

    checkout.deliver_outcome("success")

    assert list_review_reasons(manager_client) == ["chargeVoid"]
    assert checkout.get_statuses() == ("success", "void")


@pytest.mark.parametrize(
    ("received", "expected"),
    [
        ({"amount_minor": 2_499_999}, "wrongAmount"),
        ({"amount_minor": 2_500_001}, "wrongAmount"),
        ({"currency": "USD"}, "wrongCurrency"),
    ],
)
def test_mismatched_success_goes_to_review(checkout, manager_client, received, expected):
    checkout.deliver_outcome("success", **received)

    assert list_review_reasons(manager_client) == [expected]
    assert checkout.get_statuses() == ("success", "unpaid")


def test_currency_in_lower_case_settles_the_charge(checkout):
    checkout.deliver_outcome("success", currency="ngn")

    assert checkout.get_statuses() == ("success", "paid")


def test_mismatched_success_stores_what_was_received(checkout):
    checkout.deliver_outcome("success", amount_minor=900, currency="XOF")

    payment = checkout.get_payment()
    assert payment["amountMinor"] == 900
    assert (payment["currency"], payment["currencyExponent"]) == ("XOF", 0)


def test_managers_are_notified_of_a_review(db, checkout, manager):
    checkout.deliver_outcome("success", amount_minor=1)

    assert list_notification_titles(db, manager) == ["A payment needs your review"]


def test_closing_a_review_removes_it_from_the_queue(checkout, manager_client):
    checkout.deliver_outcome("success", amount_minor=1)

    response = manager_client.post(f"{checkout.path}/close-review", json={"reason": "Credited"})

    assert response.json["managerNote"] == "Credited"
    assert list_review_reasons(manager_client) == []


@pytest.mark.parametrize("gateway_status", ["failed", "notCompleted", "reversed"])
def test_late_answer_for_an_old_attempt_keeps_the_new_one_open(
    old_checkout, new_checkout, gateway_status
):
    old_checkout.deliver_outcome(gateway_status)

    assert new_checkout.get_statuses() == ("initiated", "pending")


def test_late_failure_of_an_old_attempt_keeps_the_charge_paid(old_checkout, new_checkout):
    new_checkout.deliver_outcome("success")

    old_checkout.deliver_outcome("failed")

    assert old_checkout.get_statuses() == ("abandoned", "paid")


def test_failure_after_a_success_changes_nothing(checkout):
    checkout.deliver_outcome("success")

    checkout.deliver_outcome("failed")

    assert checkout.get_statuses() == ("success", "paid")


def test_gateway_reversal_makes_the_charge_unpaid(checkout):
    checkout.deliver_outcome("success")

    checkout.deliver_outcome("reversed")

    assert checkout.get_statuses() == ("reversed", "unpaid")


def test_manager_reversal_makes_the_charge_unpaid(checkout, manager_client):
    checkout.deliver_outcome("success")

    manager_client.post(f"{checkout.path}/reverse", json=REASON)

    assert checkout.get_statuses() == ("reversed", "unpaid")


def test_repeated_webhook_does_not_undo_a_manager_reversal(checkout, manager_client):
    checkout.deliver_outcome("success")
    manager_client.post(f"{checkout.path}/reverse", json=REASON)

    checkout.send_webhook()

    assert checkout.get_statuses() == ("reversed", "unpaid")


def test_reversing_a_duplicate_keeps_the_charge_paid(old_checkout, new_checkout):
    new_checkout.deliver_outcome("success")
    old_checkout.deliver_outcome("success")

    old_checkout.deliver_outcome("reversed")

    assert new_checkout.get_statuses() == ("success", "paid")


def test_reversal_makes_the_charge_pending_while_another_attempt_is_open(
    old_checkout, new_checkout
):
    old_checkout.deliver_outcome("success")

    old_checkout.deliver_outcome("reversed")

    assert new_checkout.get_statuses() == ("initiated", "pending")


def test_manager_cannot_reverse_an_unfinished_payment(checkout, manager_client):
    response = manager_client.post(f"{checkout.path}/reverse", json=REASON)

    assert get_error(response) == (409, "paymentStatusConflict")


def test_concurrent_payments_get_consecutive_receipt_numbers(create_client, manager):
    requests = [
        partial(record_cash_payment, create_client(manager), charge)
        for charge in ChargeFactory.create_batch(4)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.json["receiptNumber"] for response in responses) == [1, 2, 3, 4]


def test_each_estate_numbers_its_own_receipts(create_client, manager_client, charge):
    record_cash_payment(manager_client, charge)
    other_estate = OtherEstateFactory()
    other_client = create_client(ManagerFactory(estate=other_estate))

    response = record_cash_payment(other_client, ChargeFactory(estate=other_estate))

    assert response.json["receiptNumber"] == 1
