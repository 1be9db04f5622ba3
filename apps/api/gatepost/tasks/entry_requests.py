from datetime import UTC, datetime, timedelta

from gatepost.runtime.context import get_db
from gatepost.runtime.entry_request_events import emit_request_changed
from gatepost.runtime.realtime import publish_notifications
from gatepost.runtime.rooms import get_household_room
from gatepost.runtime.task_queue import register_task
from gatepost.services import entry_request_transitions


@register_task(timedelta(seconds=3))
def send_entry_request_reminders() -> None:
    db = get_db()
    reminded_requests = entry_request_transitions.remind_households(db, datetime.now(UTC))
    db.commit()
    for entry_request in reminded_requests:
        emit_request_changed(entry_request)
        publish_notifications(get_household_room(entry_request.household_id))


@register_task(timedelta(seconds=15))
def expire_entry_requests() -> None:
    db = get_db()
    expired_requests = entry_request_transitions.store_timeouts(db, datetime.now(UTC))
    db.commit()
    for entry_request in expired_requests:
        emit_request_changed(entry_request)
