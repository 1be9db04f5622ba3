"""What the server expects of an integration.

The fakes are tested by default. docs/integrations.md names the CONTRACT_* variables that select
a real integration instead.
"""

import os
from uuid import uuid4

import pytest

from gatepost.integrations.container import call_factory
from gatepost.integrations.payment_gateway import (
    CheckoutRequest,
    GatewayStatus,
    InvalidWebhookError,
)

PHONE = os.environ.get("CONTRACT_PHONE", "+12025550100")
DEVICE_TOKEN = os.environ.get("CONTRACT_DEVICE_TOKEN", "android:token")
PUSH_DATA = {"notificationId": str(uuid4()), "category": "visitors", "link": "/visitors"}


@pytest.fixture
def sms_sender(runtime):
    return call_factory(os.environ.get("CONTRACT_SMS_SENDER")) or runtime.integrations.sms_sender


@pytest.fixture
def push_sender(runtime):
    return call_factory(os.environ.get("CONTRACT_PUSH_SENDER")) or runtime.integrations.push_sender


@pytest.fixture
def payment_gateway(runtime):
    return (
        call_factory(os.environ.get("CONTRACT_PAYMENT_GATEWAY"))
        or runtime.integrations.payment_gateway
    )


@pytest.fixture
def checkout():
    return CheckoutRequest(
        estate_id=str(uuid4()),
        reference=f"TEST-{uuid4().hex}",
        amount_minor=2_500_000,
        currency=os.environ.get("CONTRACT_CURRENCY", "NGN"),
        description="January dues · B12",
        payer_email=None,
        return_url="https://gate.example.com/return",
    )


def test_sms_sender_accepts_a_full_segment(sms_sender):
    assert sms_sender.send(PHONE, "Gatepost contract test".ljust(160, ".")) is None


@pytest.mark.parametrize("device_tokens", [[], [DEVICE_TOKEN], ["android:stale", DEVICE_TOKEN]])
def test_push_sender_accepts_any_set_of_device_tokens(push_sender, device_tokens):
    result = push_sender.send(
        str(uuid4()), "Tèmi is here", "Contract test", PUSH_DATA, device_tokens=device_tokens
    )

    assert result is None


def test_checkout_without_a_payer_email_has_a_web_address(payment_gateway, checkout):
    assert payment_gateway.start_checkout(checkout).startswith("https://")


def test_repeated_reference_gives_the_same_checkout(payment_gateway, checkout):
    first_url = payment_gateway.start_checkout(checkout)

    assert payment_gateway.start_checkout(checkout) == first_url


def test_unpaid_checkout_is_not_completed(payment_gateway, checkout):
    payment_gateway.start_checkout(checkout)

    assert payment_gateway.verify_payment(checkout.reference).status is GatewayStatus.NOT_COMPLETED


def test_unknown_reference_is_not_completed(payment_gateway, checkout):
    assert payment_gateway.verify_payment(checkout.reference).status is GatewayStatus.NOT_COMPLETED


def test_unsigned_webhook_is_rejected(payment_gateway):
    with pytest.raises(InvalidWebhookError):
        payment_gateway.parse_webhook(b'{"reference": "TEST-1"}', {})
