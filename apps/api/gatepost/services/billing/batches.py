from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select, text, update
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError, InvalidInputError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.charges import (
    OUTSTANDING_STATUSES,
    Charge,
    ChargeBatch,
    ChargeRecurrence,
    ChargeSchedule,
    ChargeStatus,
)
from gatepost.models.units import Unit
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.schemas.billing import BillingErrorCode
from gatepost.schemas.charges import CreateChargeBatchRequest
from gatepost.services.audit_events import record_audit_event
from gatepost.services.billing.notifications import notify_new_charge
from gatepost.services.records import find_repeated_create, get_record, lock_record

INSERT_CHARGES = text("""
    WITH inserted AS (
        INSERT INTO charges (
            id, created_at, estate_id, household_id, unit_id, batch_id,
            kind, title, amount_minor, due_date, status
        )
        SELECT gen_random_uuid(), batch.created_at, estate_id, households.id, households.unit_id,
            batch.id, kind, title, amount_minor, due_date, 'unpaid'
        FROM charge_batches AS batch JOIN households USING (estate_id)
        WHERE batch.id = :batch_id AND households.ended_at IS NULL
            AND (batch.unit_id IS NULL OR batch.unit_id = households.unit_id)
        RETURNING 1
    )
    SELECT count(*) FROM inserted
""")


def create_batch(
    db: Session, manager: User, request: CreateChargeBatchRequest, now: datetime
) -> ChargeBatch:
    in_estate = ChargeBatch.estate_id == manager.estate_id
    if batch := find_repeated_create(db, ChargeBatch, request.id, in_estate):
        return batch
    if request.unit_id:
        get_record(db, Unit, request.unit_id, Unit.estate_id == manager.estate_id)
    fields = request.model_dump(exclude={"scope", "recurrence"})
    batch = ChargeBatch(estate_id=manager.estate_id, created_at=now, **fields)
    if request.recurrence:
        today = manager.estate.get_local_date(now)
        batch.schedule_id = create_schedule(db, batch, request.recurrence, today).id
    issue_batch(db, batch, now)
    return batch


def create_schedule(
    db: Session, first_batch: ChargeBatch, recurrence: ChargeRecurrence, today: date
) -> ChargeSchedule:
    # A start in the past would issue every period since then, without a confirmation.
    if first_batch.due_date < today:
        message = f"dueDate={first_batch.due_date} of a recurring charge is in the past"
        raise InvalidInputError(BillingErrorCode.SCHEDULE_STARTS_IN_PAST, message, field="dueDate")
    schedule = ChargeSchedule(
        **first_batch.get_template_fields(),
        recurrence=recurrence,
        due_day=first_batch.due_date.day,
        next_due_date=first_batch.due_date,
        created_at=first_batch.created_at,
    )
    schedule.advance_due_date()
    db.add(schedule)
    db.flush()
    return schedule


def issue_batch(db: Session, batch: ChargeBatch, now: datetime) -> None:
    """Store `batch` with one charge for the current household of each of its units."""
    db.add(batch)
    db.flush()
    batch.charge_count = db.scalars(INSERT_CHARGES, {"batch_id": batch.id}).one()
    if batch.charge_count == 0:
        raise ConflictError(
            BillingErrorCode.NO_UNITS_TO_CHARGE, f"estate_id={batch.estate_id} has no units"
        )
    notify_new_charge(db, batch, now)


def list_batches(db: Session, manager: User, query: PageQuery) -> Page[ChargeBatch]:
    statement = select(ChargeBatch).where(ChargeBatch.estate_id == manager.estate_id)
    return fetch_page(db, statement, [ChargeBatch.due_date, ChargeBatch.id], query, descending=True)


def get_batch(db: Session, manager: User, batch_id: UUID) -> ChargeBatch:
    return get_record(db, ChargeBatch, batch_id, ChargeBatch.estate_id == manager.estate_id)


def void_batch(
    db: Session, manager: User, batch_id: UUID, reason: str, now: datetime
) -> ChargeBatch:
    """Void the batch's outstanding charges. Paid ones stay paid."""
    batch = lock_record(db, ChargeBatch, batch_id, ChargeBatch.estate_id == manager.estate_id)
    voided_ids = db.scalars(
        update(Charge)
        .where(Charge.batch_id == batch_id, Charge.status.in_(OUTSTANDING_STATUSES))
        .values(status=ChargeStatus.VOID, void_reason=reason)
        .returning(Charge.id)
    ).all()
    db.expire(batch, ["outstanding_count", "void_count"])
    # A second void is a retry, unless a reversal has made a charge outstanding again.
    if batch.void_reason is not None and not voided_ids:
        return batch
    batch.void_reason = reason
    record_audit_event(db, manager, AuditAction.CHARGE_BATCH_VOIDED, now, detail=batch.title)
    return batch
