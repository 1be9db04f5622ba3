"""Limits on how fast one user can create content that notifies other users."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from gatepost.models.users import Role, User
from gatepost.services.rate_limits import RateLimit

TOPIC_LIMIT = RateLimit("topics_per_user", 10, timedelta(hours=1))
MAINTENANCE_REQUEST_LIMIT = RateLimit("maintenance_requests_per_user", 10, timedelta(hours=1))
# Shared by forum replies, direct messages and maintenance messages.
MESSAGE_LIMIT = RateLimit("messages_per_user", 60, timedelta(minutes=5))


def enforce_write_limit(db: Session, limit: RateLimit, author: User, now: datetime) -> None:
    """Count one write of `author`, or raise RateLimitError. Managers are exempt."""
    if author.role is Role.MANAGER:
        return
    # No lock is taken, because it is harmless when concurrent writes exceed `limit` slightly.
    limit.raise_if_reached(db, str(author.id), now)
    limit.record_event(db, str(author.id), now)
