from factory import SelfAttribute, SubFactory, Trait

from gatepost.models.parcels import Parcel, ParcelStatus
from tests.factories.users import GuardFactory, HouseholdRecordFactory
from tests.support.clock import NOW


class ParcelFactory(HouseholdRecordFactory):
    class Meta:
        model = Parcel

    class Params:
        guard = SubFactory(GuardFactory, estate=SelfAttribute("..estate"))
        collected = Trait(status=ParcelStatus.COLLECTED, released_at=NOW)

    guard_id = SelfAttribute("guard.id")
    code = "004217"
