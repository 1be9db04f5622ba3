from datetime import datetime

from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.csv_export import encode_csv
from gatepost.core.money import convert_to_major_units
from gatepost.models.charges import Charge
from gatepost.models.estates import Estate
from gatepost.models.payments import Payment
from gatepost.models.units import Household
from gatepost.schemas.billing import BillingExportQuery

FETCH_ROW_COUNT = 1000
CHARGE_HEADERS = (
    "Unit",
    "Household",
    "Charge",
    "Kind",
    "Amount",
    "Currency",
    "Due date",
    "Status",
    "Paid at",
    "Payment reference",
    "Void reason",
)
PAYMENT_HEADERS = (
    "Unit",
    "Charge",
    "Due date",
    "Payer",
    "Method",
    "Amount",
    "Currency",
    "Status",
    "Started at",
    "Paid at",
    "Receipt",
    "Reference",
    "Bank or cash reference",
    "Review reason",
    "Note",
)


def export_charges(db: Session, estate: Estate, query: BillingExportQuery) -> bytes:
    statement = (
        select(Charge)
        .filter_by(estate_id=estate.id, **query.model_dump(exclude_none=True))
        .join(Household)
        .add_columns(Household.ended_at)
        .order_by(Charge.due_date, Charge.batch_id, Charge.unit_sort_key)
    )
    rows = (
        (
            charge.unit_label,
            "Former" if ended_at else "Current",
            charge.title,
            format_enum_value(charge.kind),
            str(convert_to_major_units(charge.amount_minor, estate.currency_exponent)),
            estate.currency,
            charge.due_date.isoformat(),
            format_enum_value(charge.status),
            format_instant(charge.paid_at, estate),
            charge.payment_ref or "",
            charge.void_reason or "",
        )
        for charge, ended_at in db.execute(statement).yield_per(FETCH_ROW_COUNT)
    )
    return encode_csv([CHARGE_HEADERS, *rows])


def export_payments(db: Session, estate: Estate, query: BillingExportQuery) -> bytes:
    statement = (
        select(Payment)
        .filter_by(estate_id=estate.id, **query.model_dump(exclude_none=True))
        .order_by(Payment.created_at, Payment.id)
    )
    rows = (
        (
            payment.unit_label,
            payment.charge_title,
            payment.charge_due_date.isoformat(),
            payment.payer_name or "",
            format_enum_value(payment.method),
            str(convert_to_major_units(payment.amount_minor, payment.currency_exponent)),
            payment.currency,
            format_enum_value(payment.status),
            format_instant(payment.created_at, estate),
            format_instant(payment.paid_at, estate),
            str(payment.receipt_number or ""),
            payment.reference,
            payment.external_reference or "",
            format_enum_value(payment.review_reason or ""),
            payment.manager_note or "",
        )
        for payment in db.scalars(statement).yield_per(FETCH_ROW_COUNT)
    )
    return encode_csv([PAYMENT_HEADERS, *rows])


def format_enum_value(value: str) -> str:
    return to_snake(value).replace("_", " ").capitalize()


def format_instant(instant: datetime | None, estate: Estate) -> str:
    return f"{instant.astimezone(estate.zone):%Y-%m-%d %H:%M}" if instant else ""
