from factory import LazyAttribute, SelfAttribute

from gatepost.models.maintenance import MaintenanceRequest, MaintenanceStatus
from gatepost.models.users import Trade
from tests.factories.users import HouseholdRecordFactory
from tests.support.clock import NOW


class MaintenanceRequestFactory(HouseholdRecordFactory):
    """Open without a `worker`, and assigned with one unless `status` says otherwise."""

    class Meta:
        model = MaintenanceRequest

    class Params:
        worker = None

    reporter_id = SelfAttribute("resident.id")
    category = Trade.PLUMBING
    description = "Kitchen sink leak"
    worker_id = SelfAttribute("worker.id", default=None)
    status = LazyAttribute(
        lambda request: MaintenanceStatus.ASSIGNED if request.worker else MaintenanceStatus.OPEN
    )
    updated_at = NOW
