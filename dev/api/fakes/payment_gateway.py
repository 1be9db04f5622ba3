import hmac
import json
from collections.abc import Mapping
from pathlib import Path
from uuid import uuid4

from pydantic import BaseModel

from dev.api.settings import get_state_directory
from gatepost.core.errors import NotFoundError
from gatepost.core.settings import Settings
from gatepost.integrations.payment_gateway import (
    CheckoutRequest,
    GatewayStatus,
    InvalidWebhookError,
    Verification,
)

WEBHOOK_SECRET = b"development-webhook-secret"
SIGNATURE_HEADER = "x-gateway-signature"


class FakeCheckout(BaseModel):
    request: CheckoutRequest
    verification: Verification = Verification(GatewayStatus.NOT_COMPLETED)


def sign_body(body: bytes) -> str:
    return hmac.new(WEBHOOK_SECRET, body, "sha256").hexdigest()


class FakePaymentGateway:
    """Keeps one file per checkout, because the API and the worker both read it."""

    def __init__(self, settings: Settings) -> None:
        self.public_url = settings.public_url
        self.state_directory = get_state_directory(settings.database_url)

    def start_checkout(self, request: CheckoutRequest) -> str:
        if not self.get_path(request.reference).exists():
            self.write_checkout(FakeCheckout(request=request))
        return f"{self.public_url}/dev/checkout/{request.reference}"

    def verify_payment(self, reference: str) -> Verification:
        if not self.get_path(reference).exists():
            return Verification(GatewayStatus.NOT_COMPLETED)
        return self.read_checkout(reference).verification

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), sign_body(body).encode()):
            raise InvalidWebhookError
        return str(json.loads(body)["reference"])

    def build_webhook(self, reference: str) -> tuple[bytes, dict[str, str]]:
        """Return the body and the headers of a signed webhook."""
        body = json.dumps({"reference": reference}).encode()
        return body, {SIGNATURE_HEADER: sign_body(body)}

    def set_outcome(
        self,
        reference: str,
        status: GatewayStatus,
        amount_minor: int | None = None,
        currency: str | None = None,
    ) -> None:
        """Set the answer of `verify_payment`. The amount and currency default to the request's."""
        request = self.read_checkout(reference).request
        verification = Verification(
            status,
            request.amount_minor if amount_minor is None else amount_minor,
            currency or request.currency,
        )
        self.write_checkout(FakeCheckout(request=request, verification=verification))

    def read_checkout(self, reference: str) -> FakeCheckout:
        try:
            return FakeCheckout.model_validate_json(self.get_path(reference).read_bytes())
        except FileNotFoundError as error:
            raise NotFoundError(f"reference={reference} has no checkout") from error

    def write_checkout(self, checkout: FakeCheckout) -> None:
        # The rename keeps another process from reading a partly written file.
        temporary_path = self.state_directory / f"{uuid4()}.tmp"
        temporary_path.write_bytes(checkout.model_dump_json().encode())
        temporary_path.replace(self.get_path(checkout.request.reference))

    def get_path(self, reference: str) -> Path:
        return self.state_directory / f"checkout-{reference}.json"
