from factory import SelfAttribute, Sequence

from gatepost.models.vehicles import Vehicle, VehicleKind
from tests.factories.users import HouseholdRecordFactory


class VehicleFactory(HouseholdRecordFactory):
    class Meta:
        model = Vehicle

    creator_id = SelfAttribute("resident.id")
    kind = VehicleKind.CAR
    plate = Sequence(lambda index: f"KJA {index} XY")
