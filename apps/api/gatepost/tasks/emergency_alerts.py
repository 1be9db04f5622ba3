from datetime import UTC, datetime, timedelta

from gatepost.runtime.context import get_db
from gatepost.runtime.emergency_alert_events import publish_alert
from gatepost.runtime.task_queue import register_task
from gatepost.services import emergency_alerts


@register_task(timedelta(seconds=10))
def repeat_emergency_alerts() -> None:
    db = get_db()
    repeated_alerts = emergency_alerts.repeat_due_alerts(db, datetime.now(UTC))
    db.commit()
    for alert in repeated_alerts:
        publish_alert(alert)
