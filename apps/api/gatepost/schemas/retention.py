from pydantic import Field

from gatepost.schemas.base import RequestModel, ResponseModel

VISITOR_DATA_RETENTION_DAYS = 90
MIN_ENTRY_RETENTION_DAYS = 90
MAX_ENTRY_RETENTION_DAYS = 3650


class UpdateRetentionPolicyRequest(RequestModel):
    entry_retention_days: int | None = Field(
        ge=MIN_ENTRY_RETENTION_DAYS, le=MAX_ENTRY_RETENTION_DAYS
    )


class RetentionPolicyResponse(ResponseModel):
    entry_retention_days: int | None
    visitor_data_retention_days: int = VISITOR_DATA_RETENTION_DAYS
