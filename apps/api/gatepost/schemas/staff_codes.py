from datetime import datetime

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import ResponseModel


class StaffCodeErrorCode(ErrorCode):
    STAFF_CODE_INVALID = "staffCodeInvalid"


class StaffCodeResponse(ResponseModel):
    code: str
    expires_at: datetime
