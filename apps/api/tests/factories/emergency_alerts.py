from factory import SelfAttribute, Trait

from gatepost.models.emergency_alerts import AlertStatus, EmergencyAlert, EmergencyKind
from tests.factories.users import HouseholdRecordFactory
from tests.support.clock import NOW


class EmergencyAlertFactory(HouseholdRecordFactory):
    class Meta:
        model = EmergencyAlert

    class Params:
        acknowledged = Trait(status=AlertStatus.ACKNOWLEDGED, acknowledged_at=NOW)
        resolved = Trait(status=AlertStatus.RESOLVED, closed_at=NOW, resolution_note="Put out.")
        cancelled = Trait(status=AlertStatus.CANCELLED, closed_at=NOW)

    sender_id = SelfAttribute("resident.id")
    kind = EmergencyKind.FIRE
