"""Balances and collection totals."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, union
from sqlalchemy.orm import Session

from gatepost.core.months import add_months
from gatepost.core.pagination import Page, fetch_page
from gatepost.core.search_keys import build_search_key, build_unit_key
from gatepost.models.charges import OUTSTANDING_STATUSES, Charge, ChargeBatch, ChargeStatus
from gatepost.models.debtors import Debtor
from gatepost.models.estates import Estate
from gatepost.models.former_members import BILLED_MEMBERS, select_billed_names
from gatepost.models.payments import Payment
from gatepost.models.units import Household, Unit
from gatepost.models.users import User
from gatepost.schemas.billing import (
    BalanceResponse,
    BillingSummaryResponse,
    DebtorQuery,
    MonthlyCollection,
    StatementResponse,
)
from gatepost.services.records import get_record


def sum_amounts(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Charge.amount_minor).filter(condition), 0)


IS_OUTSTANDING = Charge.status.in_(OUTSTANDING_STATUSES)
IS_OVERDUE = IS_OUTSTANDING & (Charge.due_date < bindparam("today"))
HOUSEHOLD_BALANCE = select(
    func.count().filter(IS_OUTSTANDING).label("outstanding_count"),
    sum_amounts(IS_OUTSTANDING).label("outstanding_amount_minor"),
    func.count().filter(IS_OVERDUE).label("overdue_count"),
    sum_amounts(IS_OVERDUE).label("overdue_amount_minor"),
    func.count().filter(Charge.status == ChargeStatus.PENDING).label("pending_count"),
    sum_amounts(Charge.status == ChargeStatus.PAID).label("paid_amount_minor"),
).where(Charge.household_id == bindparam("household_id"))


def get_household_balance(db: Session, household_id: UUID | None, today: date) -> BalanceResponse:
    row = db.execute(HOUSEHOLD_BALANCE, {"household_id": household_id, "today": today}).one()
    return BalanceResponse.model_validate(row)


def get_resident_balance(db: Session, resident: User, now: datetime) -> BalanceResponse:
    return get_household_balance(db, resident.household_id, resident.estate.get_local_date(now))


def get_statement(
    db: Session, manager: User, household_id: UUID, now: datetime
) -> StatementResponse:
    household = get_record(db, Household, household_id, Household.estate_id == manager.estate_id)
    return StatementResponse.from_record(
        household,
        unit_label=db.get_one(Unit, household.unit_id).label,
        member_names=db.scalars(select_billed_names(household_id)).all(),
        is_former=household.ended_at is not None,
        balance=get_household_balance(db, household_id, manager.estate.get_local_date(now)),
    )


def list_debtors(db: Session, manager: User, query: DebtorQuery) -> Page[Debtor]:
    statement = select(Debtor).where(Debtor.estate_id == manager.estate_id)
    if query.search:
        unit_matches = (
            select(Household.id)
            .join(Unit)
            .where(
                Unit.estate_id == manager.estate_id, Unit.label_key == build_unit_key(query.search)
            )
        )
        name_matches = select(BILLED_MEMBERS.c.household_id).where(
            BILLED_MEMBERS.c.estate_id == manager.estate_id,
            BILLED_MEMBERS.c.name_key.contains(build_search_key(query.search), autoescape=True),
        )
        statement = statement.where(Debtor.id.in_(union(unit_matches, name_matches)))
    sort_columns = (Debtor.outstanding_amount_minor, Debtor.id)
    return fetch_page(db, statement, sort_columns, query, descending=True)


def list_monthly_collections(
    db: Session, estate: Estate, month_count: int, now: datetime
) -> list[MonthlyCollection]:
    """Return the last `month_count` months, oldest first and ending with the current one."""
    today = estate.get_local_date(now)
    months = [add_months(today, offset, day=1) for offset in range(1 - month_count, 1)]
    collections = {month: MonthlyCollection(month=month) for month in months}
    batches = select(ChargeBatch).where(
        ChargeBatch.estate_id == estate.id,
        ChargeBatch.due_date >= months[0],
        ChargeBatch.due_date < add_months(today, 1, day=1),
    )
    for batch in db.scalars(batches):
        collection = collections[batch.due_date.replace(day=1)]
        billed_count = batch.charge_count - batch.void_count
        collection.billed_count += billed_count
        collection.billed_amount_minor += billed_count * batch.amount_minor
        collection.collected_count += batch.paid_count
        collection.collected_amount_minor += batch.paid_count * batch.amount_minor
    return list(collections.values())


def count_payments_needing_manager(db: Session, estate_id: UUID) -> int:
    """Count the reported transfers and the payments under review."""
    count = select(func.count()).where(Payment.estate_id == estate_id, Payment.needs_manager)
    return db.scalars(count).one()


def get_billing_summary(db: Session, manager: User, now: datetime) -> BillingSummaryResponse:
    [current_month] = list_monthly_collections(db, manager.estate, 1, now)
    unit_count = select(func.count()).where(Unit.estate_id == manager.estate_id)
    return BillingSummaryResponse(
        current_month=current_month,
        needs_manager_count=count_payments_needing_manager(db, manager.estate_id),
        unit_count=db.scalars(unit_count).one(),
    )
