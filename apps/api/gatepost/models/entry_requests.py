from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.invites import VisitorKind
from gatepost.models.photos import PhotoOwner
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import map_user_name

# Each duration counts from the request's creation.
REMINDER_DELAY = timedelta(seconds=45)
ENTRY_REQUEST_TIMEOUT = timedelta(minutes=5)
CALL_TIMEOUT = timedelta(minutes=15)


class EntryRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    TIMED_OUT = "timedOut"
    CANCELLED = "cancelled"


class EntryRequest(PhotoOwner, HouseholdRecord):
    record_type = "entryRequest"

    __tablename__ = "entry_requests"
    __table_args__ = (
        Index(None, "estate_id", "created_at", "id"),
        Index(None, "household_id", "created_at", "id"),
        Index(
            "ix_entry_requests_unresolved",
            "created_at",
            postgresql_where=text("resolved_at IS NULL"),
        ),
        CheckConstraint("(outcome IS NULL) = (resolved_at IS NULL)", name="outcome_has_time"),
        CheckConstraint(
            "(outcome IN ('approved', 'declined')) = (answered_by IS NOT NULL)",
            name="answer_has_author",
        ),
    )

    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    visitor_name: Mapped[str]
    visitor_kind: Mapped[VisitorKind]
    plate: Mapped[str | None]
    note: Mapped[str | None]
    reminded_at: Mapped[datetime | None]
    # Null while the request is pending, and until a task stores its timeout. Read `get_status`.
    outcome: Mapped[EntryRequestStatus | None]
    resolved_at: Mapped[datetime | None]
    answered_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The household declined entry and asked the guard to keep the delivery.
    leave_at_gate: Mapped[bool] = mapped_column(default=False)

    guard_name: Mapped[str] = map_user_name(guard_id, expire_on_flush=False)
    answered_by_name: Mapped[str | None] = map_user_name(answered_by)

    @property
    def expires_at(self) -> datetime:
        return self.created_at + ENTRY_REQUEST_TIMEOUT

    @property
    def callable_from(self) -> datetime:
        return self.created_at + REMINDER_DELAY

    @property
    def callable_until(self) -> datetime:
        return self.created_at + CALL_TIMEOUT

    def get_status(self, now: datetime) -> EntryRequestStatus:
        if self.outcome:
            return self.outcome
        return EntryRequestStatus.PENDING if now < self.expires_at else EntryRequestStatus.TIMED_OUT
