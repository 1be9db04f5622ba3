from gatepost.models.emergency_alerts import EmergencyAlert
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.rooms import get_household_room, get_role_room
from gatepost.schemas.emergency_alerts import EmergencyAlertChangedEvent
from gatepost.services.emergency_alert_notifications import RESPONDER_ROLES


def publish_alert(alert: EmergencyAlert) -> None:
    """Tell the household and the responders about `alert`. Call it after the commit."""
    rooms = [get_role_room(alert.estate_id, role) for role in RESPONDER_ROLES]
    rooms.append(get_household_room(alert.household_id))
    emit_event(EmergencyAlertChangedEvent(alert_id=alert.id, status=alert.status), *rooms)
    publish_notifications(*rooms)
