from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Session, joinedload

from gatepost.core.errors import ConflictError, NotFoundError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.charges import OUTSTANDING_STATUSES, Charge, ChargeBatch, ChargeStatus
from gatepost.models.payments import Payment
from gatepost.models.users import Role, User
from gatepost.schemas.billing import BillingErrorCode
from gatepost.schemas.charges import ChargeQuery
from gatepost.services.audit_events import record_audit_event
from gatepost.services.records import lock_record

STATUS_ERROR_CODES = {
    ChargeStatus.PENDING: BillingErrorCode.CHARGE_PENDING,
    ChargeStatus.PAID: BillingErrorCode.CHARGE_ALREADY_PAID,
    ChargeStatus.VOID: BillingErrorCode.CHARGE_VOID,
}


def select_charges(user: User) -> Select[Charge]:
    in_scope = build_billing_scope(Charge, user)
    return select(Charge).options(joinedload(Charge.pending_payment)).where(in_scope)


def build_billing_scope(model: type[Charge | Payment], user: User) -> ColumnElement[bool]:
    """Match the estate's records for a manager, and the household's for a resident."""
    if user.role is Role.MANAGER:
        return model.estate_id == user.estate_id
    return model.household_id == user.household_id


def list_charges(db: Session, user: User, query: ChargeQuery) -> Page[Charge]:
    """Sort a batch by unit, outstanding charges oldest first, and other lists newest first."""
    statement = select_charges(user)
    if query.status:
        statement = statement.where(Charge.status == query.status)
    if query.is_outstanding:
        statement = statement.where(Charge.status.in_(OUTSTANDING_STATUSES))
    if query.household_id:
        statement = statement.where(Charge.household_id == query.household_id)
    if query.batch_id:
        statement = statement.where(Charge.batch_id == query.batch_id)
        return fetch_page(db, statement, [Charge.unit_sort_key, Charge.id], query)
    sort_columns = (Charge.due_date, Charge.id)
    return fetch_page(db, statement, sort_columns, query, descending=not query.is_outstanding)


def get_charge(db: Session, user: User, charge_id: UUID) -> Charge:
    charge = db.scalar(select_charges(user).where(Charge.id == charge_id))
    if charge is None:
        raise NotFoundError(f"Charge id={charge_id} was not found")
    return charge


def get_single_charge(db: Session, unit_batch: ChargeBatch) -> Charge:
    return db.scalars(select(Charge).filter_by(batch_id=unit_batch.id)).one()


def lock_charge(db: Session, user: User, charge_id: UUID, *statuses: ChargeStatus) -> Charge:
    """Lock the charge, and raise ConflictError unless it has one of `statuses`."""
    charge = lock_record(db, Charge, charge_id, build_billing_scope(Charge, user))
    if charge.status not in statuses:
        raise ConflictError(
            STATUS_ERROR_CODES[charge.status],
            f"charge_id={charge_id} has status={charge.status}; expected {' or '.join(statuses)}",
        )
    return charge


def void_charge(db: Session, manager: User, charge_id: UUID, reason: str, now: datetime) -> Charge:
    charge = lock_charge(db, manager, charge_id, *OUTSTANDING_STATUSES)
    charge.status, charge.void_reason = ChargeStatus.VOID, reason
    detail = f"{charge.title} · {charge.unit_label}"
    record_audit_event(db, manager, AuditAction.CHARGE_VOIDED, now, detail=detail)
    return get_charge(db, manager, charge_id)
