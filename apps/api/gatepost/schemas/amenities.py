from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from gatepost.models.amenities import AmenityIllustration
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.bookings import BookingResponse
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import CalendarDate, Name, constrain_text

MINUTES_PER_DAY = 24 * 60
MIN_SLOT_MINUTES = 15
MAX_SLOT_CAPACITY = 200
MAX_ADVANCE_DAYS = 90
MAX_UPCOMING_BOOKINGS = 20
MAX_CLOSED_DATE_COUNT = 366
MAX_DESCRIPTION_LENGTH = 500


class OpeningHours(RequestModel):
    weekday: int = Field(ge=1, le=7, description="ISO 8601: Monday is 1")
    opening_minute: int = Field(ge=0, description="Wall-clock minutes after midnight")
    closing_minute: int = Field(le=MINUTES_PER_DAY)


class AmenityFields(RequestModel):
    name: Name
    description: Annotated[str, constrain_text(0, MAX_DESCRIPTION_LENGTH)] = ""
    illustration: AmenityIllustration
    is_bookable: bool = True
    slot_minutes: int = Field(ge=MIN_SLOT_MINUTES, le=MINUTES_PER_DAY)
    slot_capacity: int = Field(ge=1, le=MAX_SLOT_CAPACITY)
    max_advance_days: int = Field(ge=1, le=MAX_ADVANCE_DAYS)
    max_upcoming_bookings: int = Field(ge=1, le=MAX_UPCOMING_BOOKINGS)
    opening_hours: list[OpeningHours] = Field(min_length=1)
    closed_dates: list[CalendarDate] = Field(default=[], max_length=MAX_CLOSED_DATE_COUNT)

    @field_validator("opening_hours")
    @classmethod
    def validate_opening_hours(
        cls, opening_hours: list[OpeningHours], info: ValidationInfo
    ) -> list[OpeningHours]:
        if len({hours.weekday for hours in opening_hours}) < len(opening_hours):
            raise ValueError("openingHours repeats a weekday")
        slot_minutes = info.data.get("slot_minutes", MIN_SLOT_MINUTES)
        for hours in opening_hours:
            if hours.closing_minute - hours.opening_minute < slot_minutes:
                raise ValueError(f"weekday={hours.weekday} is open for less than slotMinutes")
        return opening_hours


class CreateAmenityRequest(AmenityFields):
    id: UUID


class UpdateAmenityRequest(AmenityFields):
    confirmed_booking_ids: list[UUID] = Field(
        default=[], description="The affected bookings that the manager agreed to cancel"
    )


class AmenityUpdateResponse(ResponseModel):
    is_saved: bool = Field(description="False while an affected booking is not confirmed")
    affected_bookings: list[BookingResponse]


class OpeningHoursResponse(ResponseModel):
    weekday: int
    opening_minute: int
    closing_minute: int


class AmenityResponse(ResponseModel):
    id: UUID
    name: str
    description: str
    illustration: AmenityIllustration
    is_bookable: bool
    opening_hours: list[OpeningHoursResponse]
    closed_dates: list[date]
    slot_minutes: int
    slot_capacity: int
    max_advance_days: int
    max_upcoming_bookings: int


class AmenityPage(PageResponse[AmenityResponse]):
    pass


class SlotQuery(RequestModel):
    date: CalendarDate


class SlotStatus(StrEnum):
    AVAILABLE = "available"
    FULL = "full"
    # The caller's household already has a booking in the slot.
    BOOKED = "booked"


class SlotResponse(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    status: SlotStatus
    remaining_capacity: int


class SlotList(ResponseModel):
    items: list[SlotResponse]
    is_household_limit_reached: bool


class AmenityChangedEvent(RealtimeEvent):
    event_name = "amenity.changed"

    amenity_id: UUID
