from datetime import UTC, datetime, timedelta

from gatepost.models.users import Role
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import publish_notifications
from gatepost.runtime.rooms import get_role_room
from gatepost.runtime.task_queue import register_task
from gatepost.services import broadcasts


@register_task(timedelta(seconds=30))
def expand_broadcasts() -> None:
    db = get_db()
    while estate_id := broadcasts.expand_next_broadcast(db, datetime.now(UTC)):
        db.commit()
        publish_notifications(get_role_room(estate_id, Role.RESIDENT))
