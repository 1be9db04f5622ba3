"""Scoped reads, locks and idempotent creation, shared by all features."""

from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select, text
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, ConflictError, NotFoundError
from gatepost.models.base import Record

RecordT = TypeVar("RecordT", bound=Record)

ADVISORY_LOCK = text("SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))")


def acquire_advisory_lock(db: Session, key: str) -> None:
    """Serialize transactions on `key`, for state that has no row to lock yet."""
    db.execute(ADVISORY_LOCK, {"key": key})


def get_record(
    db: Session, model: type[RecordT], record_id: UUID, *scope: ColumnElement[bool]
) -> RecordT:
    """Return the record, or raise NotFoundError when it is absent or outside `scope`."""
    statement: Select[RecordT] = _select_record(model)
    return _fetch_record(db, statement.where(*scope), model, record_id)


def lock_record(
    db: Session, model: type[RecordT], record_id: UUID, *scope: ColumnElement[bool]
) -> RecordT:
    """Like `get_record`, and hold the row's lock until the transaction ends."""
    statement: Select[RecordT] = _select_locked_record(model)
    return _fetch_record(db, statement.where(*scope), model, record_id)


def find_repeated_create(
    db: Session, model: type[RecordT], record_id: UUID, *scope: ColumnElement[bool]
) -> RecordT | None:
    """Return the record that an earlier request stored under the client's `record_id`."""
    # A retry can arrive while the first request is still in its transaction.
    acquire_advisory_lock(db, str(record_id))
    if db.scalar(_select_record_id(model), {"record_id": record_id}) is None:
        return None
    record = db.scalar(select(model).where(model.id == record_id, *scope))
    if record is None:
        raise ConflictError(
            CommonErrorCode.ID_CONFLICT, f"id={record_id} belongs to another caller's record"
        )
    return record


# Most requests run one of these statements, so each is built once per model.
@cache
def _select_record(model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(model.id == bindparam("record_id"))


@cache
def _select_locked_record(model: type[RecordT]) -> Select[RecordT]:
    return (
        _select_record(model)
        # FOR NO KEY UPDATE does not block inserts that reference the row.
        .with_for_update(of=model, key_share=True)
        # A row that is already loaded would otherwise keep its values from before the lock.
        .execution_options(populate_existing=True)
    )


@cache
def _select_record_id(model: type[Record]) -> Select[UUID]:
    return select(model.id).where(model.id == bindparam("record_id"))


def _fetch_record(
    db: Session, statement: Select[RecordT], model: type[RecordT], record_id: UUID
) -> RecordT:
    record = db.scalar(statement, {"record_id": record_id})
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} was not found")
    return record
