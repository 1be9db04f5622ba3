from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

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


class Invite(HouseholdRecord):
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
        CheckConstraint("valid_from < valid_to", name="window_is_ordered"),
        CheckConstraint("type <> 'single' OR uses_count <= 1", name="single_entry_is_used_once"),
    )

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
    # When the invite stops admitting. In descending order, live invites precede past ones.
    ends_at: Mapped[datetime] = mapped_column(
        Computed(
            "LEAST(valid_to, cancelled_at, CASE WHEN type = 'single' THEN last_used_at END)",
            persisted=True,
        )
    )

    host_name: Mapped[str] = map_user_name(host_id)

    def get_status(self, now: datetime) -> InviteStatus:
        if self.cancelled_at is not None:
            return InviteStatus.CANCELLED
        if self.type is InviteType.SINGLE and self.uses_count > 0:
            return InviteStatus.USED
        if now >= self.valid_to:
            return InviteStatus.EXPIRED
        return InviteStatus.UPCOMING if now < self.valid_from else InviteStatus.ACTIVE
