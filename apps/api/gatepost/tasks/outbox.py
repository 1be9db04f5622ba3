from datetime import UTC, datetime, timedelta

from gatepost.runtime.context import get_db, get_integrations
from gatepost.runtime.task_queue import enqueue_outbox_delivery, register_task
from gatepost.services import outbox

# A long backlog is split across runs, so that other tasks get the worker in between.
MAX_MESSAGES_PER_RUN = 200


@register_task(timedelta(seconds=5))
def deliver_outbox() -> None:
    db = get_db()
    for _ in range(MAX_MESSAGES_PER_RUN):
        if not outbox.deliver_next_message(db, get_integrations(), datetime.now(UTC)):
            return
        # One commit per message, so that a crash repeats at most one.
        db.commit()
    enqueue_outbox_delivery()
