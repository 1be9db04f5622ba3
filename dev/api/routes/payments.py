"""The fake gateway's checkout page and its control route."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, current_app, jsonify, render_template
from pydantic import Field

from dev.api.fakes.payment_gateway import FakePaymentGateway
from gatepost.core.money import MAX_AMOUNT_MINOR
from gatepost.integrations.payment_gateway import GatewayStatus
from gatepost.models.estates import Estate
from gatepost.runtime.context import get_db, get_runtime
from gatepost.schemas.base import RequestModel

blueprint = APIBlueprint(
    "dev_payments", __name__, enable_openapi=False, template_folder="../templates"
)


class OutcomeRequest(RequestModel):
    status: GatewayStatus
    amount_minor: int | None = Field(default=None, ge=0, le=MAX_AMOUNT_MINOR)
    currency: str | None = Field(default=None, pattern="^[A-Za-z]{3}$")


@blueprint.get("/dev/checkout/<reference>")
def get_checkout_page(reference: str) -> str:
    checkout = FakePaymentGateway(get_runtime().settings).read_checkout(reference).request
    estate = get_db().get_one(Estate, UUID(checkout.estate_id))
    return render_template("checkout.html", checkout=checkout, estate=estate)


@blueprint.post("/dev/payments/<reference>")
@blueprint.input(OutcomeRequest, arg_name="outcome")
def set_payment_outcome(reference: str, outcome: OutcomeRequest) -> Response:
    gateway = FakePaymentGateway(get_runtime().settings)
    gateway.set_outcome(reference, outcome.status, outcome.amount_minor, outcome.currency)
    body, headers = gateway.build_webhook(reference)
    client = current_app.test_client()
    response = client.post("/payment-gateway/webhook", data=body, headers=headers)
    return jsonify(webhookStatusCode=response.status_code)
