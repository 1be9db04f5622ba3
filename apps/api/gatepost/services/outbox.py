"""Delivery of stored messages: at least once, with backoff, an attempt cap and an expiry."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.integrations.container import Integrations
from gatepost.integrations.senders import PushSender
from gatepost.models.auth import AuthSession
from gatepost.models.notifications import Notification
from gatepost.models.outbox import Channel, OutboxMessage
from gatepost.models.users import User, UserStatus

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 12
INITIAL_BACKOFF = timedelta(seconds=5)


def deliver_next_message(db: Session, integrations: Integrations, now: datetime) -> bool:
    """Attempt the most urgent message that is due. Return False when there is none."""
    message = db.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.priority, OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return False
    try:
        if now < message.expires_at:
            send_message(db, integrations, message, now)
    # An operator's sender can raise any exception type.
    except Exception as error:
        logger.warning("delivery failed: message_id=%s error=%s", message.id, type(error).__name__)
        schedule_retry(db, message, now)
    else:
        db.delete(message)
    return True


def send_message(
    db: Session, integrations: Integrations, message: OutboxMessage, now: datetime
) -> None:
    notification = (
        db.get(Notification, message.notification_id) if message.notification_id else None
    )
    # The user can have lost access since the message was queued.
    if notification and db.get_one(User, notification.user_id).status is not UserStatus.VERIFIED:
        return
    if message.channel is Channel.PUSH and notification and integrations.push_sender:
        send_push(db, integrations.push_sender, notification, now)
    elif message.channel is Channel.EMAIL:
        integrations.email_sender.send(message.recipient, message.title, message.body)
    elif message.channel is Channel.SMS and integrations.sms_sender:
        integrations.sms_sender.send(message.recipient, message.body)


def send_push(db: Session, sender: PushSender, notification: Notification, now: datetime) -> None:
    if notification.read_at:
        return
    is_live_session = (AuthSession.user_id == notification.user_id) & (AuthSession.expires_at > now)
    session_tokens = db.scalars(select(AuthSession.push_token).where(is_live_session)).all()
    if session_tokens:
        sender.send(
            str(notification.user_id),
            notification.title,
            notification.body,
            {
                "notificationId": str(notification.id),
                "category": notification.category,
                "link": notification.link,
                "userId": str(notification.user_id),
                "sourceId": str(notification.source_id or ""),
            },
            device_tokens=[token for token in session_tokens if token],
        )


def schedule_retry(db: Session, message: OutboxMessage, now: datetime) -> None:
    message.next_attempt_at = now + INITIAL_BACKOFF * 2**message.attempt_count
    message.attempt_count += 1
    if message.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("delivery abandoned: message_id=%s channel=%s", message.id, message.channel)
        db.delete(message)
