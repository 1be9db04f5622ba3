from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from gatepost.core.errors import CommonErrorCode, UnavailableError
from gatepost.models.heartbeats import Heartbeat
from gatepost.models.outbox import OutboxMessage
from gatepost.schemas.job_health import JobHealthResponse

MAX_DELAY_SECONDS = 120


def record_heartbeat(db: Session, now: datetime) -> None:
    db.execute(delete(Heartbeat))
    db.add(Heartbeat(created_at=now))


def check_job_health(db: Session, now: datetime) -> JobHealthResponse:
    """Return the state of background work, or raise UnavailableError when it is delayed."""
    heartbeat_at = db.scalar(select(func.max(Heartbeat.created_at)))
    if heartbeat_at is None:
        raise UnavailableError(CommonErrorCode.SERVICE_UNAVAILABLE, "no beat task has run yet")
    outbox_count, retrying_count, oldest_due_at = db.execute(
        select(
            func.count(),
            func.count().filter(OutboxMessage.attempt_count > 0),
            func.least(func.min(OutboxMessage.next_attempt_at), now),
        )
    ).one()
    health = JobHealthResponse(
        heartbeat_age_seconds=int((now - heartbeat_at).total_seconds()),
        outbox_delay_seconds=int((now - oldest_due_at).total_seconds()),
        outbox_count=outbox_count,
        retrying_count=retrying_count,
    )
    if max(health.heartbeat_age_seconds, health.outbox_delay_seconds) > MAX_DELAY_SECONDS:
        message = f"a delay exceeds {MAX_DELAY_SECONDS} seconds: {health}"
        raise UnavailableError(CommonErrorCode.SERVICE_UNAVAILABLE, message)
    return health
