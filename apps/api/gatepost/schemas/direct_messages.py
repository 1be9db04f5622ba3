from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.direct_messages import Conversation, DirectMessage
from gatepost.models.users import User
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.directory import PublicProfileResponse
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import constrain_text

MAX_DIRECT_MESSAGE_LENGTH = 2000


class DirectMessageErrorCode(ErrorCode):
    RECIPIENT_UNAVAILABLE = "recipientUnavailable"


class SendRestriction(StrEnum):
    BLOCKED_BY_CALLER = "blockedByCaller"
    GUARD_OFF_DUTY = "guardOffDuty"
    # Covers both an inactive account and a block by the peer, so that a block is not disclosed.
    PEER_UNAVAILABLE = "peerUnavailable"


class SendDirectMessageRequest(RequestModel):
    id: UUID
    body: Annotated[str, constrain_text(1, MAX_DIRECT_MESSAGE_LENGTH)]


class DirectMessageResponse(ResponseModel):
    id: UUID
    author_id: UUID
    body: str
    is_removed: bool
    is_unread: bool
    created_at: datetime

    @classmethod
    def from_message(cls, message: DirectMessage, viewer: User) -> Self:
        return cls.from_record(
            message,
            body="" if message.removed_at else message.body,
            is_removed=message.removed_at is not None,
            is_unread=message.recipient_id == viewer.id and message.read_at is None,
        )


class DirectMessagePage(PageResponse[DirectMessageResponse]):
    pass


class ConversationResponse(ResponseModel):
    peer: PublicProfileResponse
    is_started: bool
    send_restriction: SendRestriction | None


class ConversationSummary(ResponseModel):
    id: UUID
    peer: PublicProfileResponse
    last_message: DirectMessageResponse
    unread_count: int

    @classmethod
    def from_conversation(cls, conversation: Conversation, owner: User) -> Self:
        return cls.from_record(
            conversation,
            peer=PublicProfileResponse.from_user(conversation.peer, owner),
            last_message=DirectMessageResponse.from_message(conversation.last_message, owner),
        )


class ConversationPage(PageResponse[ConversationSummary]):
    pass


class UnreadMessageCountResponse(ResponseModel):
    unread_count: int


class ConversationChangedEvent(RealtimeEvent):
    event_name = "conversation.changed"
