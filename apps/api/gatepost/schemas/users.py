from datetime import datetime
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.users import Role, Trade, UserStatus
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.estates import EstateResponse
from gatepost.schemas.fields import IdentifierText, Name, PhoneText, Reason, SearchText
from gatepost.schemas.units import UnitResponse


class UserErrorCode(ErrorCode):
    IDENTIFIER_TAKEN = "identifierTaken"
    UNIT_REQUIRED = "unitRequired"
    TRADE_REQUIRED = "tradeRequired"
    USER_STATUS_CONFLICT = "userStatusConflict"
    LAST_MANAGER = "lastManager"


class UserQuery(PageQuery):
    status: UserStatus | None = None
    role: Role | None = None
    is_staff: bool | None = None
    search: SearchText = ""


class CreateUserRequest(RequestModel):
    id: UUID
    role: Role
    name: Name
    phone: PhoneText
    email: IdentifierText | None = None
    unit_id: UUID | None = None
    trade: Trade | None = None


class UpdateProfileRequest(RequestModel):
    name: Name | None = None
    directory_visible: bool | None = None


class VerifyUserRequest(RequestModel):
    unit_id: UUID | None = None


class RejectUserRequest(RequestModel):
    reason: Reason


class UserResponse(ResponseModel):
    id: UUID
    estate_id: UUID
    role: Role
    status: UserStatus
    name: str
    phone: str | None
    email: str | None
    sign_in_identifiers: list[str]
    unit_id: UUID | None
    unit_label: str | None
    requested_unit_label: str | None
    trade: Trade | None
    directory_visible: bool
    rejection_reason: str | None
    created_at: datetime


class CurrentUserResponse(UserResponse):
    estate: EstateResponse


class UserPage(PageResponse[UserResponse]):
    pass


class ApplicantResponse(UserResponse):
    matching_unit: UnitResponse | None


class ApplicantPage(PageResponse[ApplicantResponse]):
    total_count: int
