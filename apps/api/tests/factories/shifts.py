from factory import SelfAttribute, SubFactory

from gatepost.models.shifts import Shift
from tests.factories.base import RecordFactory
from tests.factories.users import GuardFactory


class ShiftFactory(RecordFactory):
    class Meta:
        model = Shift

    class Params:
        guard = SubFactory(GuardFactory)

    estate_id = SelfAttribute("guard.estate_id")
    guard_id = SelfAttribute("guard.id")
