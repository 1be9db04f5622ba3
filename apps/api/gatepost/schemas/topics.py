from datetime import datetime
from typing import Annotated, ClassVar, Self
from uuid import UUID

from gatepost.models.topics import Topic
from gatepost.models.users import Role, User
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import SearchText, constrain_text

MAX_BODY_LENGTH = 5000

TopicTitle = Annotated[str, constrain_text(3, 120)]
PostBody = Annotated[str, constrain_text(1, MAX_BODY_LENGTH)]


class TopicQuery(PageQuery):
    search: SearchText = ""


class CreateTopicRequest(RequestModel):
    id: UUID
    title: TopicTitle
    body: PostBody
    is_announcement: bool = False
    # Defaults to `is_announcement`.
    pinned: bool | None = None


class UpdateAnnouncementRequest(RequestModel):
    title: TopicTitle | None = None
    body: PostBody | None = None
    pinned: bool | None = None


class LikeRequest(RequestModel):
    is_liked: bool


class CreateReplyRequest(RequestModel):
    id: UUID
    body: PostBody


class PostResponse(ResponseModel):
    id: UUID
    author_id: UUID
    author_name: str
    author_role: Role
    author_unit_label: str | None
    body: str
    hidden: bool
    created_at: datetime


class TopicResponse(PostResponse):
    estate_id: UUID
    title: str
    is_announcement: bool
    pinned: bool
    edited_at: datetime | None
    reply_count: int
    like_count: int
    is_liked: bool
    # Null unless the topic is a poll.
    poll_closes_at: datetime | None
    has_voted: bool
    # Null unless the topic is an announcement and the viewer is a manager.
    read_household_count: int | None

    @classmethod
    def from_topic(cls, topic: Topic, viewer: User) -> Self:
        shows_reads = topic.is_announcement and viewer.role is Role.MANAGER
        read_count = topic.read_household_count if shows_reads else None
        return cls.from_record(topic, read_household_count=read_count)


class TopicPage(PageResponse[TopicResponse]):
    pass


class AnnouncementSummary(ResponseModel):
    id: UUID
    title: str
    body: str
    created_at: datetime


class ReadCountResponse(ResponseModel):
    read_household_count: int
    household_count: int


class ReplyResponse(PostResponse):
    topic_id: UUID


class ReplyPage(PageResponse[ReplyResponse]):
    pass


class TopicChangedEvent(RealtimeEvent):
    event_name: ClassVar = "topic.changed"

    topic_id: UUID


class ReplyCreatedEvent(RealtimeEvent):
    event_name: ClassVar = "reply.created"

    topic_id: UUID
    reply_id: UUID
