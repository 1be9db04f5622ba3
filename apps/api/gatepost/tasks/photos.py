from datetime import UTC, datetime

from celery.schedules import crontab

from gatepost.runtime.context import get_db, get_integrations
from gatepost.runtime.task_queue import register_task
from gatepost.services import photos


@register_task(crontab(minute=20))
def purge_unattached_photos() -> None:
    db = get_db()
    photos.purge_unattached_photos(db, get_integrations().file_storage, datetime.now(UTC))
    db.commit()
