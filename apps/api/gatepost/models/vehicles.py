from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from gatepost.core.search_keys import build_plate_key
from gatepost.models.units import HouseholdRecord


class VehicleKind(StrEnum):
    CAR = "car"
    MOTORCYCLE = "motorcycle"
    OTHER = "other"


class Vehicle(HouseholdRecord):
    __tablename__ = "vehicles"
    __table_args__ = (
        # Uniqueness across the estate would reveal the plates of other households.
        UniqueConstraint("household_id", "plate_key"),
        Index(None, "estate_id", "plate_key"),
    )

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[VehicleKind]
    plate: Mapped[str]
    plate_key: Mapped[str]
    description: Mapped[str | None]

    @validates("plate")
    def set_plate_key(self, _key: str, plate: str) -> str:
        self.plate_key = build_plate_key(plate)
        return plate
