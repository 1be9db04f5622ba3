from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from gatepost.models.photos import PhotoOwner
from gatepost.models.units import Household, HouseholdRecord
from gatepost.models.users import map_user_name


class ParcelStatus(StrEnum):
    HELD = "held"
    COLLECTED = "collected"
    # A manager took it off the gate's list without the collection code.
    CLOSED = "closed"


class Parcel(PhotoOwner, HouseholdRecord):
    record_type = "parcel"

    __tablename__ = "parcels"
    __table_args__ = (
        Index(None, "estate_id", "is_held", "created_at", "id"),
        Index(None, "household_id", "is_held", "created_at", "id"),
        CheckConstraint("(released_at IS NULL) = (status = 'held')", name="held_until_released"),
    )

    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    description: Mapped[str | None]
    code: Mapped[str]
    status: Mapped[ParcelStatus] = mapped_column(default=ParcelStatus.HELD)
    releaser_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    released_at: Mapped[datetime | None]
    closing_reason: Mapped[str | None]
    # In descending order, held parcels precede released ones.
    is_held: Mapped[bool] = mapped_column(Computed("released_at IS NULL", persisted=True))

    guard_name: Mapped[str] = map_user_name(guard_id)
    releaser_name: Mapped[str | None] = map_user_name(releaser_id)

    @declared_attr
    @classmethod
    def has_moved_out(cls) -> Mapped[bool]:
        has_ended = select(Household.ended_at.is_not(None)).where(Household.id == cls.household_id)
        return column_property(has_ended.correlate_except(Household).scalar_subquery())
