from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.base import Base, Record
from gatepost.models.estates import EstateRecord


class NotificationCategory(StrEnum):
    ENTRY_REQUESTS = "entryRequests"
    VISITORS = "visitors"
    PARCELS = "parcels"
    PAYMENTS = "payments"
    MAINTENANCE = "maintenance"
    ANNOUNCEMENTS = "announcements"
    FORUM = "forum"
    MESSAGES = "messages"
    BOOKINGS = "bookings"
    ACCOUNT = "account"
    EMERGENCY = "emergency"


class NotificationContent:
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    # The app route that the notification opens.
    link: Mapped[str]


class Notification(NotificationContent, Record):
    """An item of one user's inbox."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The user whom the text names or quotes, so that account deletion can find it.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The record that the text is about. Clients choose ids, so records of two types can share
    # one: a statement that changes other users' rows must also match `category`.
    source_id: Mapped[UUID | None] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class PendingBroadcast(NotificationContent, EstateRecord):
    """A notification that a task has yet to copy to every resident."""

    __tablename__ = "pending_broadcasts"

    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    source_id: Mapped[UUID | None]


class MutedCategory(Base):
    """The user gets no push or e-mail in this category. The inbox is unaffected."""

    __tablename__ = "muted_categories"
    __table_args__ = (CheckConstraint("category <> 'emergency'", name="emergency_is_never_muted"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
