from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Instant, constrain_text

MAX_SECTION_COUNT = 40
MAX_SECTION_TITLE_LENGTH = 120
MAX_SECTION_BODY_LENGTH = 5000


class RulesErrorCode(ErrorCode):
    RULES_EDIT_CONFLICT = "rulesEditConflict"


class RuleSectionDraft(RequestModel):
    id: UUID
    title: Annotated[str, constrain_text(1, MAX_SECTION_TITLE_LENGTH)]
    body: Annotated[str, constrain_text(1, MAX_SECTION_BODY_LENGTH)]


class ReplaceRulesRequest(RequestModel):
    sections: list[RuleSectionDraft] = Field(max_length=MAX_SECTION_COUNT)
    # The `updatedAt` of the version that the editor started from.
    base_updated_at: Instant | None

    @field_validator("sections")
    @classmethod
    def require_distinct_ids(cls, sections: list[RuleSectionDraft]) -> list[RuleSectionDraft]:
        if len({section.id for section in sections}) < len(sections):
            raise ValueError("sections contains a repeated id")
        return sections


class RuleSectionResponse(ResponseModel):
    id: UUID
    title: str
    body: str


class RulesResponse(ResponseModel):
    sections: list[RuleSectionResponse]
    updated_at: datetime | None


class RulesChangedEvent(RealtimeEvent):
    event_name = "rules.changed"
