from datetime import datetime
from enum import IntEnum, StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.base import Record


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    PUSH = "push"


class Priority(IntEnum):
    """Delivery order; the lowest value goes first."""

    URGENT = 0
    NORMAL = 1
    BULK = 2


class OutboxMessage(Record):
    """A message that awaits delivery. The row is deleted once it is sent or abandoned."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "priority", "next_attempt_at"),)

    notification_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    # A phone number, an e-mail address or a user id, by channel.
    recipient: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    body: Mapped[str]
    priority: Mapped[int] = mapped_column(default=Priority.NORMAL)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
