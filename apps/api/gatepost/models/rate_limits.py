from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from gatepost.models.base import Record


class RateLimitEvent(Record):
    """One action of `subject` that counts against the limit `name` until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "subject", "name", "expires_at"),)

    name: Mapped[str]
    subject: Mapped[str]
    expires_at: Mapped[datetime]
