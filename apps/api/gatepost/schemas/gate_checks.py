from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self

from pydantic import model_validator

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import RequestModel, ResponseModel
from gatepost.schemas.fields import NumericCode, constrain_text
from gatepost.schemas.invites import InviteSummary


class GateErrorCode(ErrorCode):
    KEYPAD_LOCKED = "keypadLocked"


class GateCheckResult(StrEnum):
    VALID = "valid"
    NOT_FOUND = "notFound"
    NOT_YET_VALID = "notYetValid"
    EXPIRED = "expired"
    ALREADY_USED = "alreadyUsed"
    CANCELLED = "cancelled"


class GateCheckRequest(RequestModel):
    code: NumericCode | None = None
    qr_token: Annotated[str, constrain_text(1, 500)] | None = None

    @model_validator(mode="after")
    def require_one_credential(self) -> Self:
        if (self.code is None) == (self.qr_token is None):
            raise ValueError("expected exactly one of code and qrToken")
        return self


class GateCheckResponse(ResponseModel):
    result: GateCheckResult
    invite: InviteSummary | None = None
    # The time of the invite's last entry, when that entry has no exit.
    inside_since: datetime | None = None
    # Set when this check locked the keypad.
    lock_seconds: int | None = None
