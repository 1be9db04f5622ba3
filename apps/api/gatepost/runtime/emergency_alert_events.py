from gatepost.models.emergency_alerts import EmergencyAlert
from gatepost.runtime.gate_events import list_gate_rooms
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.schemas.emergency_alerts import EmergencyAlertChangedEvent


def publish_alert(alert: EmergencyAlert) -> None:
    """Emit `alert` to its household and its responders. Call it after the commit."""
    rooms = list_gate_rooms(alert)
    emit_event(EmergencyAlertChangedEvent(alert_id=alert.id, status=alert.status), *rooms)
    publish_notifications(*rooms)
