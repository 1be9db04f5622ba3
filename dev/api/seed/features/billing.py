"""Six months of dues, an overdue levy, a reported transfer and a duplicate payment."""

from datetime import date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.core.estate_time import get_day_start
from gatepost.core.months import add_months
from gatepost.models.charges import Charge, ChargeKind, ChargeRecurrence, ChargeScope
from gatepost.models.notifications import Notification, NotificationCategory, PendingBroadcast
from gatepost.models.payments import PaymentMethod
from gatepost.schemas.charges import CreateChargeBatchRequest
from gatepost.schemas.payments import ReportTransferRequest
from gatepost.services.billing import batches, manual_payments, payments, settlement

MONTH_COUNT = 6
AMOUNTS_MINOR = {ChargeKind.DUES: 2_500_000, ChargeKind.LEVY: 1_000_000}
UNPAID_MONTH_COUNTS = {"D7": 3, "A3": 2, "B12": 1, "C4": 1, "C9": 1}
LEVY_DEBTORS = {"B12", "A1"}


def seed_feature(db: Session, seed: SeedEstate) -> None:
    seed.estate.bank_name = "Lagoon Trust Bank"
    seed.estate.bank_account_name = "Palm Grove Residents"
    seed.estate.bank_account_number = "0123456789"
    for month_age in reversed(range(1, MONTH_COUNT)):
        seed_dues(db, seed, month_age)
    seed_levy(db, seed)
    charges = seed_dues(db, seed, 0, ChargeRecurrence.MONTHLY)
    # The history would otherwise fill every inbox.
    for model in (Notification, PendingBroadcast):
        db.execute(delete(model).filter_by(category=NotificationCategory.PAYMENTS))
    transfer = ReportTransferRequest(
        id=uuid4(), charge_id=charges["C4"].id, external_reference="FT27009K4L2M"
    )
    manual_payments.report_transfer(
        db, seed.users["kunle"], transfer, seed.now - timedelta(hours=3)
    )
    pay_charge(db, seed, charges["A9"], seed.now - timedelta(hours=5))


def seed_dues(
    db: Session, seed: SeedEstate, month_age: int, recurrence: ChargeRecurrence | None = None
) -> dict[str, Charge]:
    due_date = add_months(seed.estate.get_local_date(seed.now), -month_age, day=31)
    title = "Estate dues" if recurrence else f"{due_date:%B} estate dues"
    charges = issue_charges(db, seed, build_request(ChargeKind.DUES, title, due_date, recurrence))
    for label, charge in charges.items():
        if month_age >= UNPAID_MONTH_COUNTS.get(label, 0):
            pay_charge(db, seed, charge, min(charge.created_at + timedelta(hours=58), seed.now))
    return charges


def seed_levy(db: Session, seed: SeedEstate) -> None:
    due_date = seed.estate.get_local_date(seed.now) - timedelta(days=9)
    request = build_request(ChargeKind.LEVY, "Security levy", due_date, None)
    for label, charge in issue_charges(db, seed, request).items():
        if label not in LEVY_DEBTORS:
            pay_charge(db, seed, charge, seed.get_local_time(-9, 11, 20))


def build_request(
    kind: ChargeKind, title: str, due_date: date, recurrence: ChargeRecurrence | None
) -> CreateChargeBatchRequest:
    return CreateChargeBatchRequest(
        id=uuid4(),
        scope=ChargeScope.ALL_UNITS,
        kind=kind,
        title=title,
        amount_minor=AMOUNTS_MINOR[kind],
        due_date=due_date,
        recurrence=recurrence,
    )


def issue_charges(
    db: Session, seed: SeedEstate, request: CreateChargeBatchRequest
) -> dict[str, Charge]:
    """Issue the batch on the first day of its month, and return its charges by unit label."""
    issued_at = get_day_start(request.due_date.replace(day=1), seed.estate.zone)
    batch = batches.create_batch(db, seed.users["ngozi"], request, issued_at)
    charges = db.scalars(select(Charge).filter_by(batch_id=batch.id))
    return {charge.unit_label: charge for charge in charges}


def pay_charge(db: Session, seed: SeedEstate, charge: Charge, paid_at: datetime) -> None:
    """Pay online as a member of the household, or in cash for a vacant unit."""
    member_ids = (user.id for user in seed.users.values() if user.unit_id == charge.unit_id)
    payer_id = next(member_ids, None)
    method = PaymentMethod.CHECKOUT if payer_id else PaymentMethod.CASH
    payment = payments.build_payment(uuid4(), charge, seed.estate, method, paid_at)
    payment.payer_id = payer_id
    settlement.apply_success(db, charge, payment, paid_at)
