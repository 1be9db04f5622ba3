from uuid import uuid4

from gatepost.integrations.payment_gateway import GatewayStatus

REASON = {"reason": "Entered by mistake"}


def build_batch_body(**fields):
    return {
        "id": str(uuid4()),
        "scope": "allUnits",
        "kind": "dues",
        "title": "Estate dues",
        "amountMinor": 2_500_000,
        "dueDate": "2027-01-31",
    } | fields


def build_payment_body(charge, **fields):
    return {"id": str(uuid4()), "chargeId": str(charge.id)} | fields


def report_transfer(client, charge, **fields):
    body = build_payment_body(charge, externalReference="FT123") | fields
    return client.post("/payments/transfers", json=body)


def record_cash_payment(manager_client, charge, **fields):
    body = build_payment_body(charge, method="cash") | fields
    return manager_client.post("/payments/manual", json=body)


def get_charge_status(client, charge):
    return client.get(f"/charges/{charge.id}").json["status"]


def get_gateway(app):
    return app.extensions["gatepost"].integrations.payment_gateway


def raise_connection_error(*_arguments):
    raise ConnectionError


class Checkout:
    """A started checkout, as its payer's app and the gateway act on it."""

    def __init__(self, client, payment):
        self.client = client
        self.gateway = get_gateway(client.application)
        self.path = f"/payments/{payment['id']}"
        self.charge_path = f"/charges/{payment['chargeId']}"
        self.reference = payment["reference"]
        self.return_url = payment["returnUrl"]

    def set_outcome(self, status, **received):
        self.gateway.set_outcome(self.reference, GatewayStatus(status), **received)

    def send_webhook(self):
        body, headers = self.gateway.build_webhook(self.reference)
        gateway_client = self.client.application.test_client()
        return gateway_client.post("/payment-gateway/webhook", data=body, headers=headers)

    def deliver_outcome(self, status, **received):
        self.set_outcome(status, **received)
        return self.send_webhook()

    def open_return_url(self):
        return self.client.application.test_client().get(self.return_url)

    def close_checkout(self):
        return self.client.post(f"{self.path}/abandon")

    def get_payment(self):
        return self.client.get(self.path).json

    def get_charge(self):
        return self.client.get(self.charge_path).json

    def get_statuses(self):
        """Return the payment's status and the charge's."""
        return self.get_payment()["status"], self.get_charge()["status"]


def start_checkout(client, charge):
    return Checkout(client, client.post("/payments", json=build_payment_body(charge)).json)
