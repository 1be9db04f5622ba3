import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from gatepost.integrations.payment_gateway import GatewayStatus
from gatepost.tasks.billing import reconcile_payments
from tests.factories.billing import ChargeFactory
from tests.support.billing import REASON, Checkout, build_payment_body

SEED = 20270109
MACHINE_SETTINGS = settings(
    max_examples=40,
    stateful_step_count=25,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
OUTCOMES = st.sampled_from(
    [{"status": status} for status in GatewayStatus] + [{"status": "success", "amount_minor": 1}]
)


class ChargeMachine(RuleBasedStateMachine):
    checkouts = Bundle("checkouts")

    def __init__(self, charge, resident_client, manager_client, reconcile_payments_after):
        super().__init__()
        self.charge = charge
        self.resident_client = resident_client
        self.manager_client = manager_client
        self.reconcile_payments_after = reconcile_payments_after

    @initialize(target=checkouts)
    def start_first_checkout(self):
        return self.start_checkout()

    @rule(target=checkouts)
    def start_checkout(self):
        response = self.resident_client.post("/payments", json=build_payment_body(self.charge))
        is_rejected = response.status_code == 409
        return multiple() if is_rejected else Checkout(self.resident_client, response.json)

    @rule(checkout=checkouts)
    def close_checkout(self, checkout):
        assert checkout.close_checkout().status_code == 200

    @rule(checkout=checkouts, outcome=OUTCOMES)
    def set_outcome_without_webhook(self, checkout, outcome):
        checkout.set_outcome(**outcome)

    @rule(checkout=checkouts, outcome=OUTCOMES)
    def deliver_webhook(self, checkout, outcome):
        assert checkout.deliver_outcome(**outcome).status_code == 200

    @rule(checkout=checkouts)
    def deliver_success(self, checkout):
        checkout.deliver_outcome("success")
        assert checkout.get_payment()["status"] in ("success", "reversed")

    @rule()
    def void_charge(self):
        response = self.manager_client.post(f"/charges/{self.charge.id}/void", json=REASON)
        assert response.status_code in (200, 409)

    @rule(checkout=checkouts)
    def reverse_payment(self, checkout):
        response = self.manager_client.post(f"{checkout.path}/reverse", json=REASON)
        assert response.status_code in (200, 409)

    @rule(minute_count=st.sampled_from([2, 31, 73 * 60]))
    def reconcile_payments(self, minute_count):
        self.reconcile_payments_after(minute_count)

    @invariant()
    def check_charge_matches_payments(self):
        charge = self.manager_client.get(f"/charges/{self.charge.id}").json
        payments = self.manager_client.get(f"/payments?chargeId={self.charge.id}").json["items"]
        references_outside_review = [
            payment["reference"]
            for payment in payments
            if payment["status"] == "success" and not payment["needsManager"]
        ]
        has_open_attempt = any(payment["status"] == "initiated" for payment in payments)

        expected_references = [charge["paymentRef"]] if charge["status"] == "paid" else []
        assert references_outside_review == expected_references
        assert (charge["status"], has_open_attempt) not in {("pending", False), ("unpaid", True)}


@pytest.fixture
def create_machine(resident, resident_client, manager_client, clock, run_task):
    def reconcile_payments_after(minute_count):
        clock.shift(minute_count * 60)
        run_task(reconcile_payments)

    @seed(SEED)
    def create_charge_machine():
        charge = ChargeFactory(resident=resident)
        return ChargeMachine(charge, resident_client, manager_client, reconcile_payments_after)

    return create_charge_machine


def test_charge_is_paid_exactly_when_one_payment_settles_it(create_machine):
    run_state_machine_as_test(create_machine, settings=MACHINE_SETTINGS)
