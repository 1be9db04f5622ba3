from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field

from gatepost.core.errors import ErrorCode
from gatepost.core.pagination import Page
from gatepost.models.amenities import AmenityIllustration, Booking, BookingStatus
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import CalendarDate, Instant


class BookingErrorCode(ErrorCode):
    SLOT_NOT_OFFERED = "slotNotOffered"
    SLOT_STARTED = "slotStarted"
    SLOT_FULL = "slotFull"
    SLOT_ALREADY_BOOKED = "slotAlreadyBooked"
    BOOKING_LIMIT_REACHED = "bookingLimitReached"
    BOOKING_NOT_CANCELLABLE = "bookingNotCancellable"


class CreateBookingRequest(RequestModel):
    id: UUID
    amenity_id: UUID
    starts_at: Instant


class HouseholdBookingQuery(PageQuery):
    is_past: bool = Field(default=False, description="Ended or cancelled")


class BookingScheduleQuery(PageQuery):
    date: CalendarDate
    amenity_id: UUID | None = None


class BookingResponse(ResponseModel):
    id: UUID
    amenity_id: UUID
    amenity_name: str
    amenity_illustration: AmenityIllustration
    unit_id: UUID
    unit_label: str
    resident_name: str
    starts_at: datetime
    ends_at: datetime
    status: BookingStatus
    is_cancelled_by_manager: bool

    @classmethod
    def from_booking(cls, booking: Booking, now: datetime) -> Self:
        return cls.from_record(booking, status=booking.get_status(now))


class BookingPage(PageResponse[BookingResponse]):
    @classmethod
    def from_page(cls, page: Page[Booking], now: datetime) -> Self:
        items = [BookingResponse.from_booking(booking, now) for booking in page.items]
        return cls(items=items, next_cursor=page.next_cursor)


class BookingChangedEvent(RealtimeEvent):
    event_name = "booking.changed"

    amenity_id: UUID
