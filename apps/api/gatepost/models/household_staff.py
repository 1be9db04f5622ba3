from datetime import date, datetime, time
from enum import StrEnum

from sqlalchemy import ARRAY, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from gatepost.core.weekly_schedule import TimeWindow, WeeklySchedule
from gatepost.models.estates import Estate
from gatepost.models.invites import Invite

# Three windows span at least 47 hours, which is longer than the lifetime of a phone's cache.
LISTED_WINDOW_COUNT = 3


class Occupation(StrEnum):
    NANNY = "nanny"
    DRIVER = "driver"
    CLEANER = "cleaner"
    COOK = "cook"
    GARDENER = "gardener"
    OTHER = "other"


class HouseholdStaffStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REVOKED = "revoked"
    EXPIRED = "expired"


class HouseholdStaff(Invite):
    """A recurring invite. It shares the table, so the gate and move-out treat it as any invite."""

    __mapper_args__ = {  # noqa: RUF012  # SQLAlchemy types it as an instance attribute
        "polymorphic_identity": True,
        "polymorphic_load": "inline",
    }

    occupation: Mapped[Occupation] = mapped_column(nullable=True)
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), nullable=True)
    # HH:MM in the estate's zone.
    start_time: Mapped[str] = mapped_column(nullable=True)
    end_time: Mapped[str] = mapped_column(nullable=True)
    # The last day on which a window starts.
    end_date: Mapped[date] = mapped_column(nullable=True)
    rejection_reason: Mapped[str | None]

    name: Mapped[str] = synonym("guest_name")
    # Each request has already loaded its estate, so reading it takes no statement.
    estate: Mapped[Estate] = relationship(lazy="raise_on_sql")

    @property
    def schedule(self) -> WeeklySchedule:
        start_time, end_time = map(time.fromisoformat, (self.start_time, self.end_time))
        return WeeklySchedule(self.weekdays, start_time, end_time, self.estate.zone)

    def list_daily_windows(self, instant: datetime) -> list[TimeWindow]:
        windows = self.schedule.list_next_windows(instant, LISTED_WINDOW_COUNT)
        return [window for window in windows if window.start < self.valid_to]

    def get_registration_status(self, now: datetime) -> HouseholdStaffStatus:
        if self.rejection_reason is not None:
            return HouseholdStaffStatus.REJECTED
        if self.cancelled_at is not None:
            return HouseholdStaffStatus.REVOKED
        if now >= self.valid_to:
            return HouseholdStaffStatus.EXPIRED
        return HouseholdStaffStatus.APPROVED if self.is_approved else HouseholdStaffStatus.PENDING
