"""The interface of a payment provider. A method raises when the provider cannot be reached."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class GatewayStatus(StrEnum):
    SUCCESS = "success"
    PROCESSING = "processing"
    NOT_COMPLETED = "notCompleted"
    FAILED = "failed"
    REVERSED = "reversed"


@dataclass(frozen=True)
class CheckoutRequest:
    estate_id: str
    # Letters, digits and hyphens.
    reference: str
    amount_minor: int
    currency: str
    description: str
    payer_email: str | None
    return_url: str


@dataclass(frozen=True)
class Verification:
    status: GatewayStatus
    # What the provider collected. Both are read only after a success.
    amount_minor: int = 0
    currency: str = ""


class InvalidWebhookError(Exception):
    """The webhook's signature does not match its body."""


class PaymentGateway(Protocol):
    def start_checkout(self, request: CheckoutRequest) -> str:
        """Return the URL of the payment page. A repeated reference must give the same checkout."""

    def verify_payment(self, reference: str) -> Verification:
        """Return the current state of `reference`. An unknown one is `NOT_COMPLETED`."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        """Return the reference that a webhook is about, or None if it is about no payment.

        The names in `headers` are in lower case. Raise InvalidWebhookError for a bad signature.
        """
