from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Identity, Index, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from gatepost.models.base import Record
from gatepost.models.photos import PhotoOwner
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import Trade, User, UserStatus, map_user_name

MAINTENANCE_RECORD_TYPE = "maintenanceRequest"


class MaintenanceStatus(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    IN_PROGRESS = "inProgress"
    RESOLVED = "resolved"
    CLOSED = "closed"


class MaintenanceAction(StrEnum):
    ASSIGN = "assign"
    UNASSIGN = "unassign"
    START = "start"
    RESOLVE = "resolve"
    CLOSE = "close"
    REOPEN = "reopen"


# The statuses in which a request waits for its worker.
WORK_STATUSES = (MaintenanceStatus.ASSIGNED, MaintenanceStatus.IN_PROGRESS)
UNFINISHED_STATUSES = (MaintenanceStatus.OPEN, *WORK_STATUSES)
FINISHED_STATUSES = (MaintenanceStatus.RESOLVED, MaintenanceStatus.CLOSED)


class MaintenanceRequest(PhotoOwner, HouseholdRecord):
    record_type = MAINTENANCE_RECORD_TYPE

    __tablename__ = "maintenance_requests"
    __table_args__ = (
        Index(None, "estate_id", "is_active", "created_at", "id"),
        Index(None, "household_id", "is_active", "created_at", "id"),
        Index(None, "worker_id", "is_active", "created_at", "id"),
        CheckConstraint(
            "status = 'closed' OR (status = 'open') = (worker_id IS NULL)",
            name="worker_matches_status",
        ),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    category: Mapped[Trade]
    # Empty once the reporter has deleted their account.
    description: Mapped[str]
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[MaintenanceStatus]
    updated_at: Mapped[datetime]
    # Separates the few current requests from years of history in each index.
    is_active: Mapped[bool] = mapped_column(Computed("status <> 'closed'", persisted=True))

    reporter_name: Mapped[str] = map_user_name(reporter_id, expire_on_flush=False)
    worker_name: Mapped[str | None] = map_user_name(worker_id)
    worker_trade: Mapped[Trade | None] = column_property(
        select(User.trade).where(User.id == worker_id).correlate_except(User).scalar_subquery()
    )
    worker_phone: Mapped[str | None] = column_property(
        select(User.phone)
        .where(User.id == worker_id, User.status == UserStatus.VERIFIED)
        .correlate_except(User)
        .scalar_subquery()
    )

    @declared_attr
    @classmethod
    def reporter_phone(cls) -> Mapped[str | None]:
        """Null once the request is closed or the reporter has left the household."""
        phone = select(User.phone).where(
            User.id == cls.reporter_id, User.household_id == cls.household_id, cls.is_active
        )
        # `apply_transition` expires it when `is_active` changes.
        return column_property(
            phone.correlate_except(User).scalar_subquery(), expire_on_flush=False
        )


class MaintenanceMessage(Record):
    """An item of a request's thread: a user's text, or a status change with its reason."""

    __tablename__ = "maintenance_messages"
    __table_args__ = (Index(None, "request_id", "sequence_number"),)

    # Orders the thread even when two processes disagree about the time.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    request_id: Mapped[UUID] = mapped_column(ForeignKey("maintenance_requests.id"))
    # Null for a status change that followed from a suspension, deletion or move-out.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]
    action: Mapped[MaintenanceAction | None]
    # The request's worker after `action`.
    worker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    author_name: Mapped[str | None] = map_user_name(author_id)
    worker_name: Mapped[str | None] = map_user_name(worker_id)
