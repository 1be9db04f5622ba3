"""Steps that the billing routes and tasks share."""

from datetime import UTC, datetime

from gatepost.models.charges import ChargeBatch
from gatepost.models.payments import Payment
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import Role
from gatepost.runtime.context import get_db, get_integrations
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.rooms import get_household_room, get_role_room
from gatepost.runtime.task_queue import enqueue_task
from gatepost.schemas.billing import BillingChangedEvent
from gatepost.services.billing import checkouts
from gatepost.services.billing.charges import get_single_charge

BILLING_ROLES = [Role.RESIDENT, Role.MANAGER]


def publish_billing_change(record: HouseholdRecord) -> None:
    rooms = get_household_room(record.household_id), get_role_room(record.estate_id, Role.MANAGER)
    emit_event(BillingChangedEvent(), *rooms)
    publish_notifications(*rooms)


def publish_batch_change(batch: ChargeBatch) -> None:
    if batch.unit_id:
        publish_billing_change(get_single_charge(get_db(), batch))
    else:
        rooms = [get_role_room(batch.estate_id, role) for role in BILLING_ROLES]
        emit_event(BillingChangedEvent(), *rooms)
        enqueue_task("expand_broadcasts")


def verify_checkout(payment: Payment) -> bool:
    """Verify `payment` and commit the outcome. Return whether the gateway responded."""
    db = get_db()
    previous_status = payment.status
    # Ending the transaction frees its locks and its connection during the gateway call.
    db.commit()
    verification = checkouts.fetch_verification(get_integrations().payment_gateway, payment)
    checkouts.settle_checkout(db, payment, verification, datetime.now(UTC))
    db.commit()
    if payment.status is not previous_status or payment.is_confirming:
        publish_billing_change(payment)
    return verification is not None
