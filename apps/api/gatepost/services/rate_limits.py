"""Sliding-window limits, counted in PostgreSQL so that all processes share them.

A caller locks the subject with `acquire_advisory_lock` before it reads and then records.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, ErrorCode, RateLimitError
from gatepost.models.rate_limits import RateLimitEvent

NTH_LATEST_EXPIRY = (
    select(RateLimitEvent.expires_at)
    .where(
        RateLimitEvent.name == bindparam("name"),
        RateLimitEvent.subject == bindparam("subject"),
        RateLimitEvent.expires_at > bindparam("now"),
    )
    .order_by(RateLimitEvent.expires_at.desc())
    .offset(bindparam("offset"))
    .limit(1)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_code: ErrorCode = CommonErrorCode.RATE_LIMITED

    def get_retry_delay(self, db: Session, subject: str, now: datetime) -> timedelta | None:
        """Return the time until `subject` is below the limit, or None if it already is."""
        parameters = {"name": self.name, "subject": subject, "now": now}
        expires_at = db.scalar(NTH_LATEST_EXPIRY, parameters | {"offset": self.max_count - 1})
        return expires_at - now if expires_at else None

    def raise_if_reached(self, db: Session, subject: str, now: datetime) -> None:
        if retry_delay := self.get_retry_delay(db, subject, now):
            raise RateLimitError(self.error_code, f"limit={self.name} is reached", retry_delay)

    def record_event(self, db: Session, subject: str, now: datetime) -> None:
        expires_at = now + self.window
        db.add(
            RateLimitEvent(name=self.name, subject=subject, created_at=now, expires_at=expires_at)
        )

    def clear_events(self, db: Session, subject: str) -> None:
        db.execute(delete(RateLimitEvent).filter_by(name=self.name, subject=subject))


@dataclass(frozen=True)
class Lockout:
    """Once a subject reaches `failures`, it is locked for `duration` and its count restarts."""

    failures: RateLimit
    duration: timedelta

    @property
    def lock(self) -> RateLimit:
        return RateLimit(f"{self.failures.name}:lock", 1, self.duration, self.failures.error_code)

    def raise_if_locked(self, db: Session, subject: str, now: datetime) -> None:
        self.lock.raise_if_reached(db, subject, now)

    def record_failure(self, db: Session, subject: str, now: datetime) -> bool:
        """Count one failure, and return whether it locked `subject`."""
        self.failures.record_event(db, subject, now)
        if self.failures.get_retry_delay(db, subject, now) is None:
            return False
        self.failures.clear_events(db, subject)
        self.lock.record_event(db, subject, now)
        return True


def delete_expired_events(db: Session, now: datetime) -> None:
    db.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at <= now))
