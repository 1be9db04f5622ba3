"""A user's stored notifications. A push is not sent once its notification is read."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.notifications import Notification, NotificationCategory
from gatepost.models.outbox import OutboxMessage
from gatepost.models.topics import Reply
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.services.records import get_record


def list_notifications(db: Session, user: User, query: PageQuery) -> Page[Notification]:
    statement = select(Notification).filter_by(user_id=user.id)
    sort_columns = [Notification.created_at, Notification.id]
    return fetch_page(db, statement, sort_columns, query, descending=True)


def count_unread_notifications(db: Session, user: User) -> int:
    count = select(func.count()).select_from(Notification).filter_by(user_id=user.id, read_at=None)
    return db.scalars(count).one()


def mark_notification_read(db: Session, user: User, notification_id: UUID, now: datetime) -> None:
    get_record(db, Notification, notification_id, Notification.user_id == user.id)
    set_read_time(db, now, Notification.id == notification_id)


def mark_inbox_read(db: Session, user: User, source_id: UUID | None, now: datetime) -> None:
    """Mark all of the user's notifications, or only those about the record `source_id`."""
    source_filters = [build_source_filter(source_id)] if source_id else []
    set_read_time(db, now, Notification.user_id == user.id, *source_filters)


def build_source_filter(source_id: UUID) -> ColumnElement[bool]:
    """Match the notifications about a record, and for a topic also those about its replies."""
    reply_ids = select(Reply.id).filter_by(topic_id=source_id)
    return (Notification.source_id == source_id) | Notification.source_id.in_(reply_ids)


def mark_source_read(
    db: Session, category: NotificationCategory, source_id: UUID, now: datetime
) -> None:
    """Mark every recipient's notifications of `category` about the record `source_id`."""
    set_read_time(db, now, Notification.category == category, Notification.source_id == source_id)


def supersede_notifications(db: Session, alert_id: UUID, now: datetime) -> None:
    """Clear every recipient's notifications about an alert, before a reminder replaces them."""
    is_emergency = Notification.category == NotificationCategory.EMERGENCY
    is_about_alert = is_emergency & (Notification.source_id == alert_id)
    # Deleting an undelivered one would wait for a slow PushSender, so it is only marked as read.
    is_undelivered = exists().where(OutboxMessage.notification_id == Notification.id)
    db.execute(delete(Notification).where(is_about_alert, ~is_undelivered))
    set_read_time(db, now, is_about_alert)


def set_read_time(db: Session, now: datetime, *filters: ColumnElement[bool]) -> None:
    unread = update(Notification).where(Notification.read_at.is_(None), *filters)
    db.execute(unread.values(read_at=now))
