"""A request that overlaps an uncommitted void waits for it, and then reads the new status."""

from functools import partial

from gatepost.services.billing.batches import void_batch
from gatepost.services.billing.charges import void_charge
from tests.support.billing import REASON, build_payment_body, record_cash_payment
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.responses import get_error, get_item_values


def test_checkout_during_a_void_is_rejected(db, manager, resident_client, charge):
    void_charge(db, manager, charge.id, "Waived", NOW)

    response = run_during_transaction(
        db, partial(resident_client.post, "/payments", json=build_payment_body(charge))
    )

    assert get_error(response) == (409, "chargeVoid")


def test_cash_payment_during_a_void_is_rejected(db, manager, manager_client, charge):
    void_charge(db, manager, charge.id, "Waived", NOW)

    response = run_during_transaction(db, partial(record_cash_payment, manager_client, charge))

    assert get_error(response) == (409, "chargeVoid")


def test_success_during_a_void_goes_to_review(db, manager, checkout, charge):
    void_charge(db, manager, charge.id, "Waived", NOW)

    run_during_transaction(db, partial(checkout.deliver_outcome, "success"))

    assert checkout.get_payment()["reviewReason"] == "chargeVoid"


def test_batch_void_during_another_is_audited_once(db, manager, manager_client, charge):
    void_batch(db, manager, charge.batch_id, "Waived", NOW)
    path = f"/charge-batches/{charge.batch_id}/void"

    response = run_during_transaction(db, partial(manager_client.post, path, json=REASON))

    assert response.json["voidCount"] == 1
    assert get_item_values(manager_client.get("/audit-events"), "action") == ["chargeBatchVoided"]
