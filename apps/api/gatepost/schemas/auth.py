from typing import Annotated, Literal
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.users import Role, Trade
from gatepost.schemas.base import RequestModel, ResponseModel
from gatepost.schemas.fields import (
    IdentifierText,
    Name,
    NumericCode,
    PhoneText,
    UnitLabel,
    constrain_text,
)
from gatepost.schemas.users import CurrentUserResponse


class AuthErrorCode(ErrorCode):
    SIGN_IN_CODE_WRONG = "signInCodeWrong"
    SIGN_IN_CODE_EXPIRED = "signInCodeExpired"
    SIGN_IN_CODE_NOT_SENT = "signInCodeNotSent"
    SIGN_IN_LOCKED = "signInLocked"
    SMS_UNAVAILABLE = "smsUnavailable"
    REGISTRATION_REQUIRED = "registrationRequired"
    ALREADY_REGISTERED = "alreadyRegistered"


class SignInCodeRequest(RequestModel):
    identifier: IdentifierText


class VerifyCodeRequest(SignInCodeRequest):
    code: NumericCode
    device_id: Annotated[str, constrain_text(1, 100)]


class RegisterRequest(RequestModel):
    estate_id: UUID
    name: Name
    phone: PhoneText
    role: Literal[Role.RESIDENT, Role.WORKER]
    unit_label: UnitLabel | None = None
    trade: Trade | None = None
    directory_visible: bool = False


class SessionResponse(ResponseModel):
    token: str
    user: CurrentUserResponse | None
