from datetime import UTC, datetime

from celery.schedules import crontab

from gatepost.runtime.context import get_db
from gatepost.runtime.task_queue import register_task
from gatepost.services import invites


@register_task(crontab(hour=2, minute=0))
def release_passcodes() -> None:
    db = get_db()
    invites.release_passcodes(db, datetime.now(UTC))
    db.commit()
