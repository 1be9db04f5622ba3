from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.estates import EstateRecord
from gatepost.models.users import map_user_name

MAX_SHIFT_DURATION = timedelta(hours=16)


class Shift(EstateRecord):
    """A guard's time on duty, from `created_at` until `ended_at` or `expires_at`."""

    __tablename__ = "shifts"
    __table_args__ = (
        Index("uq_shifts_open", "guard_id", unique=True, postgresql_where=text("ended_at IS NULL")),
        Index(None, "estate_id", "created_at"),
    )

    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ended_at: Mapped[datetime | None]

    guard_name: Mapped[str] = map_user_name(guard_id)

    @property
    def expires_at(self) -> datetime:
        return self.created_at + MAX_SHIFT_DURATION
