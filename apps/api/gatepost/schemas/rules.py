from datetime import datetime
from uuid import UUID

from gatepost.schemas.base import ResponseModel


class RuleSectionResponse(ResponseModel):
    id: UUID
    title: str
    body: str


class RulesResponse(ResponseModel):
    sections: list[RuleSectionResponse]
    updated_at: datetime | None
