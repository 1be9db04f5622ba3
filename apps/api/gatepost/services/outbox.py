"""Delivery of stored messages: at least once, with backoff, an attempt cap and an expiry."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.integrations.container import Integrations
from gatepost.models.outbox import Channel, OutboxMessage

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
            send_message(integrations, message)
    # An operator's sender can raise any exception type.
    except Exception as error:
        logger.warning("delivery failed: message_id=%s error=%s", message.id, type(error).__name__)
        schedule_retry(db, message, now)
    else:
        db.delete(message)
    return True


def send_message(integrations: Integrations, message: OutboxMessage) -> None:
    if message.channel is Channel.EMAIL:
        integrations.email_sender.send(message.recipient, message.title, message.body)
    elif message.channel is Channel.SMS and integrations.sms_sender:
        integrations.sms_sender.send(message.recipient, message.body)


def schedule_retry(db: Session, message: OutboxMessage, now: datetime) -> None:
    message.next_attempt_at = now + INITIAL_BACKOFF * 2**message.attempt_count
    message.attempt_count += 1
    if message.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("delivery abandoned: message_id=%s channel=%s", message.id, message.channel)
        db.delete(message)
