from datetime import datetime
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.users import Role, Trade, UserStatus
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.estates import EstateResponse
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import IdentifierText, Name, PhoneText, Reason, SearchText
from gatepost.schemas.units import UnitResponse


class UserErrorCode(ErrorCode):
    IDENTIFIER_TAKEN = "identifierTaken"
    UNIT_REQUIRED = "unitRequired"
    TRADE_REQUIRED = "tradeRequired"
    USER_STATUS_CONFLICT = "userStatusConflict"
    USER_ROLE_CONFLICT = "userRoleConflict"
    LAST_MANAGER = "lastManager"
    LAST_MANAGER_IDENTIFIER = "lastManagerIdentifier"


class UsersChangedEvent(RealtimeEvent):
    event_name = "users.changed"


class UserQuery(PageQuery):
    status: UserStatus | None = None
    role: Role | None = None
    is_staff: bool | None = None
    search: SearchText = ""


class UnitAssignment(RequestModel):
    unit_id: UUID | None = None
    # Whether the first resident of a vacant unit inherits the charges issued during the vacancy.
    inherits_vacancy_charges: bool = False


class CreateUserRequest(UnitAssignment):
    id: UUID
    role: Role
    name: Name
    phone: PhoneText
    email: IdentifierText | None = None
    trade: Trade | None = None


class UpdateUserRequest(RequestModel):
    name: Name | None = None
    phone: PhoneText | None = None
    # An explicit null removes the address.
    email: IdentifierText | None = None
    trade: Trade | None = None


class DetachIdentifierRequest(RequestModel):
    identifier: IdentifierText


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


class UserDetailResponse(UserResponse):
    session_count: int


class UserPage(PageResponse[UserResponse]):
    pass


class ApplicantResponse(UserResponse):
    matching_unit: UnitResponse | None


class ApplicantPage(PageResponse[ApplicantResponse]):
    total_count: int
