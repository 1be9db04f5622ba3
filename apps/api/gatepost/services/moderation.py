from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, func, select, tuple_, update
from sqlalchemy.orm import Session, aliased

from gatepost.core.errors import ConflictError
from gatepost.core.pagination import fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.direct_messages import DirectMessage
from gatepost.models.notifications import NotificationCategory
from gatepost.models.reports import Report, ReportTarget, ReportTargetType
from gatepost.models.topics import Post, Reply, Topic
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.schemas.reports import (
    ModerationItemResponse,
    ModerationPage,
    ReportErrorCode,
    ReportTargetRequest,
)
from gatepost.services import posts
from gatepost.services.audit_events import record_audit_event
from gatepost.services.notifications import withdraw_notifications
from gatepost.services.reports import build_target_condition, lock_target, notify_author

AUDIT_DETAILS = {
    ReportTargetType.TOPIC: "Forum topic",
    ReportTargetType.REPLY: "Forum reply",
    ReportTargetType.DIRECT_MESSAGE: "Direct message",
}

EarlierReport = aliased(Report)
# The earliest unresolved report of each target represents that target in the queue.
EARLIEST_REPORTS = select(Report).where(
    ~Report.resolved,
    ~exists().where(
        EarlierReport.target_id == Report.target_id,
        EarlierReport.target_type == Report.target_type,
        ~EarlierReport.resolved,
        tuple_(EarlierReport.created_at, EarlierReport.id) < tuple_(Report.created_at, Report.id),
    ),
)
REPORTS_WITH_TARGETS = (
    select(Report, Topic, Reply, DirectMessage)
    .outerjoin(Topic, Topic.id == Report.topic_id)
    .outerjoin(Reply, Reply.id == Report.reply_id)
    .outerjoin(DirectMessage, DirectMessage.id == Report.direct_message_id)
    .where(~Report.resolved)
    .order_by(Report.created_at, Report.id)
)


def select_queue(manager: User) -> Select[Report]:
    return EARLIEST_REPORTS.where(Report.estate_id == manager.estate_id)


def count_moderation_items(db: Session, manager: User) -> int:
    return db.scalars(select_queue(manager).with_only_columns(func.count())).one()


def list_moderation_items(db: Session, manager: User, query: PageQuery) -> ModerationPage:
    """Return the reported posts and direct messages, in the order of their first report."""
    page = fetch_page(db, select_queue(manager), [Report.created_at, Report.id], query)
    keys = [(report.target_id, report.target_type) for report in page.items]
    is_on_page = tuple_(Report.target_id, Report.target_type).in_(keys)
    reports_by_target: dict[ReportTarget, list[Report]] = defaultdict(list)
    for report, topic, reply, message in db.execute(REPORTS_WITH_TARGETS.where(is_on_page)):
        reports_by_target[topic or reply or message].append(report)
    items = [
        ModerationItemResponse.from_reports(reports, target)
        for target, reports in reports_by_target.items()
    ]
    return ModerationPage(items=items, next_cursor=page.next_cursor)


def restore_content(
    db: Session, manager: User, request: ReportTargetRequest, now: datetime
) -> ReportTarget:
    """Resolve the target's reports, and show it again if they hid it."""
    target = begin_review(db, manager, request, AuditAction.CONTENT_RESTORED, now)
    if not resolve_reports(db, request):
        message = f"targetId={target.id} has no unresolved report"
        raise ConflictError(ReportErrorCode.REPORTS_ALREADY_RESOLVED, message)
    if isinstance(target, Post) and target.hidden:
        target.hidden = False
        explanation = "An estate manager reviewed it and found nothing against the rules."
        notify_author(db, target, "Your post is back in the forum", explanation, now)
    return target


def remove_content(
    db: Session, manager: User, request: ReportTargetRequest, now: datetime
) -> ReportTarget:
    """Delete any post of the estate, or remove a reported direct message."""
    target = begin_review(db, manager, request, AuditAction.CONTENT_REMOVED, now)
    if isinstance(target, DirectMessage):
        resolve_reports(db, request)
        target.removed_at = now
        withdraw_notifications(db, NotificationCategory.MESSAGES, [target.id])
    else:
        posts.delete_posts(db, type(target), type(target).id == target.id)
        explanation = "An estate manager took it out of the forum. See the estate's rules."
        notify_author(db, target, "Your post was removed", explanation, now)
    return target


def begin_review(
    db: Session, manager: User, request: ReportTargetRequest, action: AuditAction, now: datetime
) -> ReportTarget:
    """Lock the target and log `action`. A direct message is in scope only while it is reported."""
    is_reported = exists().where(build_target_condition(request), ~Report.resolved)
    target = lock_target(db, manager, request, is_reported)
    detail = AUDIT_DETAILS[request.target_type]
    record_audit_event(db, manager, action, now, subject_user_id=target.author_id, detail=detail)
    return target


def resolve_reports(db: Session, request: ReportTargetRequest) -> list[UUID]:
    """Resolve the target's unresolved reports, and return their ids."""
    unresolved = update(Report).where(build_target_condition(request), ~Report.resolved)
    return list(db.scalars(unresolved.values(resolved=True).returning(Report.id)))
