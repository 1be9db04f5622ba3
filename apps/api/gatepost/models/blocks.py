from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.base import Record
from gatepost.models.users import map_user_name


class Block(Record):
    """`blocker_id` receives no direct message from `blocked_id` and sees none of their posts."""

    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="users_differ"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    blocked_name: Mapped[str] = map_user_name(blocked_id)
