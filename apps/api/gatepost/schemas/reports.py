from datetime import datetime
from typing import ClassVar, Self
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.reports import Report, ReportTarget, ReportTargetType
from gatepost.models.topics import Post, Reply, Topic
from gatepost.schemas.base import PageResponse, RequestModel, ResponseModel
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.fields import Reason


class ReportErrorCode(ErrorCode):
    OWN_POST_REPORTED = "ownPostReported"
    REPORTS_ALREADY_RESOLVED = "reportsAlreadyResolved"


class ReportTargetRequest(RequestModel):
    target_type: ReportTargetType
    target_id: UUID


class CreateReportRequest(ReportTargetRequest):
    id: UUID
    reason: Reason


class ReportResponse(ResponseModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reporter_id: UUID
    reason: str
    resolved: bool


class ModerationItemResponse(ResponseModel):
    """A post or direct message with its unresolved reports. It names no reporter."""

    # The id of the earliest report.
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    topic_id: UUID | None
    title: str | None
    body: str
    author_id: UUID
    author_name: str
    hidden: bool
    posted_at: datetime
    reasons: list[str]

    @classmethod
    def from_reports(cls, reports: list[Report], target: ReportTarget) -> Self:
        return cls.from_record(
            reports[0],
            topic_id=target.topic_id if isinstance(target, Reply) else reports[0].topic_id,
            title=target.title if isinstance(target, Topic) else None,
            body=target.body,
            author_id=target.author_id,
            author_name=target.author_name,
            hidden=isinstance(target, Post) and target.hidden,
            posted_at=target.created_at,
            reasons=[report.reason for report in reports],
        )


class ModerationPage(PageResponse[ModerationItemResponse]):
    pass


class ModerationChangedEvent(RealtimeEvent):
    event_name: ClassVar = "moderation.changed"
