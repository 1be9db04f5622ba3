"""A request that overlaps an uncommitted void waits for it, and then reads the new status."""

from functools import partial

from gatepost.services.billing.charges import void_charge
from tests.support.billing import build_payment_body, record_cash_payment
from tests.support.clock import NOW
from tests.support.locks import commit_during_request
from tests.support.responses import get_error


def test_checkout_during_a_void_is_rejected(db, manager, resident_client, charge):
    void_charge(db, manager, charge.id, "Waived", NOW)

    response = commit_during_request(
        db, partial(resident_client.post, "/payments", json=build_payment_body(charge))
    )

    assert get_error(response) == (409, "chargeVoid")


def test_cash_payment_during_a_void_is_rejected(db, manager, manager_client, charge):
    void_charge(db, manager, charge.id, "Waived", NOW)

    response = commit_during_request(db, partial(record_cash_payment, manager_client, charge))

    assert get_error(response) == (409, "chargeVoid")


def test_success_during_a_void_goes_to_review(db, manager, checkout, charge):
    void_charge(db, manager, charge.id, "Waived", NOW)

    commit_during_request(db, partial(checkout.deliver_outcome, "success"))

    assert checkout.get_payment()["reviewReason"] == "chargeVoid"
