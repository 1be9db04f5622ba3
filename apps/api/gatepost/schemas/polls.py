from datetime import datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field

from gatepost.core.errors import ErrorCode
from gatepost.models.polls import ChoiceType, VoterType
from gatepost.schemas.base import RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Instant, constrain_text
from gatepost.schemas.topics import MAX_BODY_LENGTH, TopicTitle

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 10

OptionLabel = Annotated[str, constrain_text(1, 80)]


class PollErrorCode(ErrorCode):
    POLL_CLOSED = "pollClosed"
    POLL_CLOSING_TIME_PASSED = "pollClosingTimePassed"
    POLL_OPTION_REPEATED = "pollOptionRepeated"
    POLL_IS_SINGLE_CHOICE = "pollIsSingleChoice"


class CreatePollRequest(RequestModel):
    id: UUID
    title: TopicTitle
    body: Annotated[str, constrain_text(0, MAX_BODY_LENGTH)] = ""
    options: list[OptionLabel] = Field(min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT)
    choice_type: ChoiceType
    voter_type: VoterType
    closes_at: Instant


class VoteRequest(RequestModel):
    option_ids: set[UUID] = Field(min_length=1, max_length=MAX_OPTION_COUNT)


class PollOptionResponse(ResponseModel):
    id: UUID
    label: str
    # Whether the viewer's own vote, or their household's, includes the option.
    is_selected: bool
    # Null until the viewer may see the results.
    vote_count: int | None


class TurnoutResponse(ResponseModel):
    voter_count: int
    eligible_count: int


class PollResponse(ResponseModel):
    topic_id: UUID
    choice_type: ChoiceType
    voter_type: VoterType
    closes_at: datetime
    is_closed: bool
    options: list[PollOptionResponse]
    # Null until the viewer may see the results.
    turnout: TurnoutResponse | None


class PollChangedEvent(RealtimeEvent):
    event_name: ClassVar = "poll.changed"

    topic_id: UUID
