"""Gateway callbacks. Each only triggers a verification, and its content sets no status."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, render_template, request

from gatepost.core.errors import NotFoundError, UnauthenticatedError, UnavailableError
from gatepost.integrations.payment_gateway import InvalidWebhookError
from gatepost.models.payments import Payment
from gatepost.runtime.billing import verify_checkout
from gatepost.runtime.context import get_db, get_integrations
from gatepost.schemas.billing import BillingErrorCode
from gatepost.services.billing import checkouts
from gatepost.services.records import get_record

blueprint = APIBlueprint("payment_gateway", __name__, enable_openapi=False)


@blueprint.get("/payment-gateway/return/<uuid:payment_id>")
def get_return_page(payment_id: UUID) -> str:
    payment = get_record(get_db(), Payment, payment_id, checkouts.IS_CHECKOUT)
    verify_checkout(payment)
    return render_template("payment_return.html", is_paid=payment.settles_charge)


@blueprint.post("/payment-gateway/webhook")
def receive_webhook() -> Response:
    gateway = get_integrations().payment_gateway
    if gateway is None:
        raise NotFoundError("PAYMENT_GATEWAY is not set")
    headers = {name.lower(): value for name, value in request.headers}
    try:
        reference = gateway.parse_webhook(request.get_data(), headers)
    except InvalidWebhookError as error:
        raise UnauthenticatedError(
            BillingErrorCode.WEBHOOK_INVALID, "the signature does not match the body"
        ) from error
    payment = checkouts.find_checkout(get_db(), reference) if reference else None
    # An error status makes the gateway deliver the webhook again.
    if payment and not verify_checkout(payment):
        raise UnavailableError(BillingErrorCode.GATEWAY_UNAVAILABLE, "verify_payment failed")
    return Response(status=200)
