from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.notifications import NotificationCategory
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import IdentifierText, Name, NumericCode, PhoneText


class ProfileErrorCode(ErrorCode):
    IDENTIFIER_UNCHANGED = "identifierUnchanged"


class UpdateProfileRequest(RequestModel):
    name: Name | None = None
    phone: PhoneText | None = None
    directory_visible: bool | None = None


class IdentifierCodesRequest(RequestModel):
    current_identifier: IdentifierText
    new_identifier: IdentifierText


class ChangeIdentifierRequest(IdentifierCodesRequest):
    current_code: NumericCode
    new_code: NumericCode


class UpdateNotificationSettingRequest(RequestModel):
    category: NotificationCategory
    is_enabled: bool


class NotificationSetting(ResponseModel):
    category: NotificationCategory
    is_enabled: bool


class NotificationSettingsResponse(ResponseModel):
    categories: list[NotificationSetting]


class HouseholdContact(ResponseModel):
    id: UUID
    name: str
    phone: str | None


class HouseholdContactPage(PageResponse[HouseholdContact]):
    pass
