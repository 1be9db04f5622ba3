from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from gatepost.models.estates import EstateRecord
from gatepost.models.users import User, map_user_name


def build_pair_key(first_user_id: UUID, second_user_id: UUID) -> str:
    """Return a key that is the same for both orders of the two ids."""
    return ":".join(sorted([first_user_id.hex, second_user_id.hex]))


class DirectMessage(EstateRecord):
    __tablename__ = "direct_messages"
    __table_args__ = (
        Index(None, "pair_key", "created_at", "id"),
        Index(
            "ix_direct_messages_unread",
            "recipient_id",
            "author_id",
            postgresql_where=text("read_at IS NULL"),
        ),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # From build_pair_key, so that one index orders the messages of both directions.
    pair_key: Mapped[str]
    body: Mapped[str]
    read_at: Mapped[datetime | None]
    # Once set, neither participant receives `body`.
    removed_at: Mapped[datetime | None]

    author_name: Mapped[str] = map_user_name(author_id)


class Conversation(EstateRecord):
    """A row of `owner_id`'s conversation list. Each of the two participants has their own."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("owner_id", "peer_id"),
        Index(None, "owner_id", "last_message_at", "id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    peer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_message_id: Mapped[UUID] = mapped_column(ForeignKey("direct_messages.id"))
    last_message_at: Mapped[datetime]

    peer: Mapped[User] = relationship(foreign_keys=[peer_id], lazy="raise")
    last_message: Mapped[DirectMessage] = relationship(lazy="raise")
    unread_count: Mapped[int] = column_property(
        select(func.count())
        .where(
            DirectMessage.recipient_id == owner_id,
            DirectMessage.author_id == peer_id,
            DirectMessage.read_at.is_(None),
        )
        .correlate_except(DirectMessage)
        .scalar_subquery()
    )
