from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.parcels import Parcel, ParcelStatus
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import NumericCode, Reason, SearchText, constrain_text


class ParcelErrorCode(ErrorCode):
    PARCEL_UNIT_VACANT = "parcelUnitVacant"
    PARCEL_NOT_HELD = "parcelNotHeld"
    COLLECTION_CODE_WRONG = "collectionCodeWrong"
    COLLECTION_CODE_LOCKED = "collectionCodeLocked"


class ParcelQuery(PageQuery):
    search: SearchText = ""


class CreateParcelRequest(RequestModel):
    id: UUID
    unit_id: UUID
    description: Annotated[str, constrain_text(0, 80)] | None = None
    photo_id: UUID | None = None


class ReleaseParcelRequest(RequestModel):
    code: NumericCode


class CloseParcelRequest(RequestModel):
    reason: Reason


class ParcelResponse(ResponseModel):
    """`code` is null unless the parcel is held and the caller belongs to its household."""

    id: UUID
    unit_id: UUID
    unit_label: str
    has_moved_out: bool
    description: str | None
    photo_ids: list[UUID]
    status: ParcelStatus
    code: str | None
    guard_name: str
    created_at: datetime
    releaser_name: str | None
    released_at: datetime | None
    closing_reason: str | None

    @classmethod
    def from_parcel(cls, parcel: Parcel, viewer: User) -> Self:
        is_code_visible = parcel.is_held and viewer.household_id == parcel.household_id
        return cls.from_record(parcel, code=parcel.code if is_code_visible else None)


class ParcelPage(PageResponse[ParcelResponse]):
    pass


class ParcelChangedEvent(RealtimeEvent):
    event_name = "parcel.changed"

    parcel_id: UUID
    status: ParcelStatus
