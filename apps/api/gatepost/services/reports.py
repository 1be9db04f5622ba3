from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, ConflictError, ForbiddenError
from gatepost.models.direct_messages import DirectMessage
from gatepost.models.notifications import NotificationCategory
from gatepost.models.reports import TARGET_MODELS, Report, ReportTarget
from gatepost.models.topics import Post
from gatepost.models.users import Role, User
from gatepost.schemas.reports import CreateReportRequest, ReportErrorCode, ReportTargetRequest
from gatepost.services import posts, users
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.records import find_repeated_create, lock_record

HIDING_REPORT_COUNT = 3

FIRST_REPORT_DRAFT = NotificationDraft(
    NotificationCategory.FORUM,
    "New report to review",
    "Someone has reported a post or a message.",
    "/moderation",
)
POST_HIDDEN_DRAFT = NotificationDraft(
    NotificationCategory.FORUM,
    "A post is hidden until you review it",
    f"{HIDING_REPORT_COUNT} people have reported it.",
    "/moderation",
)


@dataclass(frozen=True)
class CreatedReport:
    report: Report
    # Set when this report was the one that hid the post.
    hidden_post: Post | None = None


def create_report(
    db: Session, reporter: User, request: CreateReportRequest, now: datetime
) -> CreatedReport:
    """Store a report, or return the one that `reporter` already made on the same target."""
    if report := find_repeated_create(db, Report, request.id, Report.reporter_id == reporter.id):
        return CreatedReport(report)
    users.lock_membership(db, reporter)
    # The lock serializes concurrent reports, so that `report_count` includes each of them.
    target = lock_target(db, reporter, request, DirectMessage.recipient_id == reporter.id)
    if target.author_id == reporter.id:
        message = f"targetId={target.id} is the reporter's own post"
        raise ConflictError(ReportErrorCode.OWN_POST_REPORTED, message)
    earlier_reports = db.scalars(select(Report).where(build_target_condition(request))).all()
    if report := next((row for row in earlier_reports if row.reporter_id == reporter.id), None):
        return CreatedReport(report)
    report = Report(
        **request.model_dump(),
        estate_id=reporter.estate_id,
        reporter_id=reporter.id,
        created_at=now,
    )
    db.add(report)
    report_count = 1 + sum(not row.resolved for row in earlier_reports)
    return CreatedReport(report, apply_report_count(db, target, report_count, now))


def apply_report_count(
    db: Session, target: ReportTarget, report_count: int, now: datetime
) -> Post | None:
    """Notify the managers of a first report. Hide and return a post at `HIDING_REPORT_COUNT`."""
    managers = Audience(estate_id=target.estate_id, roles=[Role.MANAGER])
    if report_count == 1:
        notify_users(db, managers, FIRST_REPORT_DRAFT, now)
    if not isinstance(target, Post) or target.hidden or report_count < HIDING_REPORT_COUNT:
        return None
    if posts.is_official_post(db, target):
        return None
    target.hidden = True
    posts.withdraw_post_notifications(db, type(target), type(target).id == target.id)
    notify_users(db, managers, POST_HIDDEN_DRAFT, now)
    explanation = "Several people reported it. An estate manager will review it."
    notify_author(db, target, "Your post is hidden for now", explanation, now)
    return target


def notify_author(db: Session, post: Post, title: str, body: str, now: datetime) -> None:
    draft = NotificationDraft(NotificationCategory.FORUM, title, body, "/rules")
    notify_users(db, Audience(user_ids=[post.author_id]), draft, now)


def build_target_condition(request: ReportTargetRequest) -> ColumnElement[bool]:
    return and_(Report.target_type == request.target_type, Report.target_id == request.target_id)


def lock_target(
    db: Session, user: User, request: ReportTargetRequest, message_scope: ColumnElement[bool]
) -> ReportTarget:
    """Lock a post of `user`'s estate, or a direct message that also matches `message_scope`."""
    model = TARGET_MODELS[request.target_type]
    scope = [model.estate_id == user.estate_id]
    if model is DirectMessage:
        scope += [DirectMessage.removed_at.is_(None), message_scope]
    elif user.role not in posts.FORUM_ROLES:
        message = f"role={user.role} has no access to targetType={request.target_type}"
        raise ForbiddenError(CommonErrorCode.FORBIDDEN, message)
    return lock_record(db, model, request.target_id, *scope)
