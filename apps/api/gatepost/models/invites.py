from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, false, text, true
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.core.weekly_schedule import TimeWindow
from gatepost.models.change_tracking import ChangeTracked
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import map_user_name


class VisitorKind(StrEnum):
    GUEST = "guest"
    DELIVERY = "delivery"
    TAXI = "taxi"
    SERVICE = "service"


class InviteType(StrEnum):
    SINGLE = "single"
    MULTI = "multi"


class InviteStatus(StrEnum):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    USED = "used"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class SmsStatus(StrEnum):
    NOT_REQUESTED = "notRequested"
    QUEUED = "queued"
    LIMIT_REACHED = "limitReached"
    UNAVAILABLE = "unavailable"


LIVE_STATUSES = frozenset({InviteStatus.UPCOMING, InviteStatus.ACTIVE})


class Invite(ChangeTracked, HouseholdRecord):
    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "uq_invites_unreleased_code",
            "estate_id",
            "code",
            unique=True,
            postgresql_where=text("code_released_at IS NULL"),
        ),
        Index(None, "household_id", "ends_at", "id"),
        Index(None, "host_id", "ends_at"),
        Index(None, "estate_id", "ends_at"),
        Index(None, "estate_id", "updated_at"),
        Index(
            "ix_invites_unapproved",
            "estate_id",
            "created_at",
            "id",
            postgresql_where=text("NOT is_approved"),
        ),
        CheckConstraint("valid_from < valid_to", name="window_is_ordered"),
        CheckConstraint("type <> 'single' OR uses_count <= 1", name="single_entry_is_used_once"),
    )
    __mapper_args__ = {  # noqa: RUF012  # SQLAlchemy types it as an instance attribute
        "polymorphic_on": "is_recurring",
        "polymorphic_identity": False,
    }

    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    guest_name: Mapped[str]
    guest_phone: Mapped[str | None]
    plate: Mapped[str | None]
    visitor_kind: Mapped[VisitorKind]
    type: Mapped[InviteType]
    valid_from: Mapped[datetime]
    valid_to: Mapped[datetime]
    code: Mapped[str]
    code_released_at: Mapped[datetime | None]
    qr_token: Mapped[str] = mapped_column(unique=True)
    sms_status: Mapped[SmsStatus] = mapped_column(default=SmsStatus.NOT_REQUESTED)
    uses_count: Mapped[int] = mapped_column(default=0)
    last_used_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    # True for the rows of the HouseholdStaff subclass.
    is_recurring: Mapped[bool] = mapped_column(server_default=false())
    # False while a recurring invite awaits a manager. The gate treats it as absent until then.
    is_approved: Mapped[bool] = mapped_column(default=True, server_default=true())
    # When the invite stops admitting. In descending order, live invites precede past ones.
    ends_at: Mapped[datetime] = mapped_column(
        Computed(
            "LEAST(valid_to, cancelled_at, CASE WHEN type = 'single' THEN last_used_at END)",
            persisted=True,
        )
    )

    host_name: Mapped[str] = map_user_name(host_id)

    @property
    def is_used_up(self) -> bool:
        return self.type is InviteType.SINGLE and self.uses_count > 0

    def list_daily_windows(self, instant: datetime) -> list[TimeWindow] | None:
        """Return the next windows that end after `instant`, or None if the invite has only one."""
        return None

    def get_status(self, now: datetime) -> InviteStatus:
        if self.cancelled_at is not None:
            return InviteStatus.CANCELLED
        return InviteStatus.USED if self.is_used_up else self.get_window_status(now)

    def get_window_status(self, instant: datetime) -> InviteStatus:
        """Return the status by time alone, whether or not the invite was used or cancelled."""
        daily_windows = self.list_daily_windows(instant)
        if instant >= self.valid_to or daily_windows == []:
            return InviteStatus.EXPIRED
        start = daily_windows[0].start if daily_windows else self.valid_from
        return InviteStatus.UPCOMING if instant < start else InviteStatus.ACTIVE
