from datetime import UTC, datetime, timedelta

from gatepost.runtime.context import get_db
from gatepost.runtime.task_queue import register_task
from gatepost.services import job_health


@register_task(timedelta(seconds=30))
def record_heartbeat() -> None:
    db = get_db()
    job_health.record_heartbeat(db, datetime.now(UTC))
    db.commit()
