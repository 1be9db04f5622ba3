import re
from functools import partial

import pytest

from gatepost.runtime.rooms import get_household_room
from tests.factories.billing import ChargeFactory
from tests.factories.estates import HouseholdFactory
from tests.factories.users import HouseholdMemberFactory
from tests.support.billing import build_payment_body, get_charge_status, raise_connection_error
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


@pytest.fixture
def member_client(create_client, resident):
    return create_client(HouseholdMemberFactory(resident=resident))


def test_starting_a_checkout_makes_the_charge_pending(checkout):
    assert checkout.get_statuses() == ("initiated", "pending")


def test_reference_has_only_letters_digits_and_hyphens(checkout):
    assert re.fullmatch(r"[A-Z0-9-]+", checkout.reference)


def test_repeated_start_returns_the_same_checkout(resident_client, charge):
    body = build_payment_body(charge)
    first_response = resident_client.post("/payments", json=body)

    response = resident_client.post("/payments", json=body)

    assert (response.status_code, response.json) == (201, first_response.json)


@pytest.mark.parametrize(
    ("trait", "expected"), [("paid", "chargeAlreadyPaid"), ("void", "chargeVoid")]
)
def test_checkout_is_rejected_for_a_charge_that_is_not_outstanding(
    resident_client, resident, trait, expected
):
    charge = ChargeFactory(resident=resident, **{trait: True})

    response = resident_client.post("/payments", json=build_payment_body(charge))

    assert get_error(response) == (409, expected)


def test_checkout_is_rejected_for_another_households_charge(resident_client):
    response = resident_client.post("/payments", json=build_payment_body(ChargeFactory()))

    assert response.status_code == 404


def test_checkout_is_rejected_without_a_gateway(resident_client, charge, replace_integrations):
    replace_integrations(payment_gateway=None)

    response = resident_client.post("/payments", json=build_payment_body(charge))

    assert get_error(response) == (409, "gatewayNotConfigured")


def test_capabilities_report_a_missing_gateway(client, replace_integrations):
    replace_integrations(payment_gateway=None)

    assert client.get("/capabilities").json["paymentGateway"] is False


def test_failed_start_releases_the_charge(resident_client, charge, gateway, monkeypatch):
    monkeypatch.setattr(gateway, "start_checkout", raise_connection_error)

    response = resident_client.post("/payments", json=build_payment_body(charge))

    assert get_error(response) == (503, "gatewayUnavailable")
    assert get_charge_status(resident_client, charge) == "unpaid"


def test_failed_start_can_be_retried_with_its_id(resident_client, charge, gateway, monkeypatch):
    body = build_payment_body(charge)
    monkeypatch.setattr(gateway, "start_checkout", raise_connection_error)
    resident_client.post("/payments", json=body)
    monkeypatch.undo()

    response = resident_client.post("/payments", json=body)

    assert response.json["checkoutUrl"].endswith(response.json["reference"])


def test_two_members_paying_at_once_get_one_checkout(resident_client, member_client, charge):
    responses = run_concurrently(
        [
            partial(client.post, "/payments", json=build_payment_body(charge))
            for client in (resident_client, member_client)
        ]
    )

    assert sort_status_codes(responses) == [201, 409]
    assert get_item_values(resident_client.get("/payments"), "status") == ["initiated"]


def test_other_member_sees_who_is_paying(checkout, member_client):
    response = member_client.get(checkout.charge_path)

    assert response.json["pendingPayment"]["payerName"] == "Ada Okafor"


def test_other_member_gets_no_checkout_url(checkout, member_client):
    assert member_client.get(checkout.path).json["checkoutUrl"] is None


def test_id_of_another_members_checkout_conflicts(checkout, member_client, charge):
    body = build_payment_body(charge, id=checkout.get_payment()["id"])

    assert get_error(member_client.post("/payments", json=body)) == (409, "idConflict")


def test_other_member_cannot_close_the_checkout(checkout, member_client):
    assert member_client.post(f"{checkout.path}/abandon").status_code == 404


@pytest.mark.parametrize(
    ("gateway_status", "expected"),
    [
        ("success", ("success", "paid")),
        ("notCompleted", ("abandoned", "unpaid")),
        ("failed", ("failed", "unpaid")),
        ("processing", ("initiated", "pending")),
        ("reversed", ("reversed", "unpaid")),
    ],
)
def test_closing_the_checkout_verifies_first(checkout, gateway_status, expected):
    checkout.set_outcome(gateway_status)

    checkout.close_checkout()

    assert checkout.get_statuses() == expected


def test_closing_with_an_unreachable_gateway_keeps_confirming(checkout, gateway, monkeypatch):
    monkeypatch.setattr(gateway, "verify_payment", raise_connection_error)

    response = checkout.close_checkout()

    assert response.json["isConfirming"] is True
    assert checkout.get_statuses() == ("initiated", "pending")


def test_verifying_an_unfinished_checkout_leaves_it_open(checkout, resident_client):
    response = resident_client.post(f"{checkout.path}/verify")

    assert response.json["checkoutUrl"] is not None
    assert checkout.get_statuses() == ("initiated", "pending")


def test_return_url_without_paying_changes_nothing(checkout):
    previous_payment = checkout.get_payment()

    checkout.open_return_url()

    assert checkout.get_payment() == previous_payment


def test_return_url_after_paying_settles_the_charge(checkout):
    checkout.set_outcome("success")

    response = checkout.open_return_url()

    assert "Payment received" in response.text
    assert checkout.get_charge()["paymentRef"] == checkout.reference


def test_webhook_with_a_bad_signature_is_rejected(checkout, client, gateway):
    checkout.set_outcome("success")
    body, _ = gateway.build_webhook(checkout.reference)
    _, other_headers = gateway.build_webhook("GP-OTHER")

    response = client.post("/payment-gateway/webhook", data=body, headers=other_headers)

    assert get_error(response) == (401, "webhookInvalid")
    assert checkout.get_statuses() == ("initiated", "pending")


def test_webhook_with_an_unknown_reference_is_acknowledged(client, gateway):
    body, headers = gateway.build_webhook("GP-OTHER")

    response = client.post("/payment-gateway/webhook", data=body, headers=headers)

    assert response.status_code == 200


def test_unverifiable_webhook_asks_for_redelivery(checkout, gateway, monkeypatch):
    monkeypatch.setattr(gateway, "verify_payment", raise_connection_error)

    assert checkout.send_webhook().status_code == 503


def test_five_webhooks_and_a_return_give_one_receipt(db, checkout, resident):
    checkout.set_outcome("success")

    responses = run_concurrently([checkout.send_webhook] * 5 + [checkout.open_return_url])

    assert sort_status_codes(responses) == [200] * 6
    assert list_notification_titles(db, resident) == ["Payment received: receipt 000001"]


def test_settlement_is_emitted_to_the_household(checkout, resident, emitted_events):
    checkout.deliver_outcome("success")

    assert emitted_events["billing.changed", get_household_room(resident.household_id)] == [{}]


def test_history_can_omit_abandoned_checkouts(checkout, resident_client):
    checkout.close_checkout()

    assert resident_client.get("/payments?includesAbandoned=false").json["items"] == []


def test_payer_who_moved_cannot_close_the_former_households_checkout(
    checkout, resident, manager_client
):
    manager_client.post(f"/users/{resident.id}/move", json={"unitId": HouseholdFactory().unit_id})

    assert checkout.close_checkout().status_code == 404
