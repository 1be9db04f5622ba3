from datetime import UTC, datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column


def get_current_time() -> datetime:
    return datetime.now(UTC)


class ChangeTracked:
    """A row that guards' phones cache. They download only the rows that changed."""

    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time, server_default=func.now()
    )
