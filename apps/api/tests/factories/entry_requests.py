from factory import SelfAttribute, SubFactory, Trait

from gatepost.models.entry_requests import EntryRequest, EntryRequestStatus
from gatepost.models.invites import VisitorKind
from tests.factories.users import GuardFactory, HouseholdRecordFactory


class EntryRequestFactory(HouseholdRecordFactory):
    class Meta:
        model = EntryRequest

    class Params:
        guard = SubFactory(GuardFactory, estate=SelfAttribute("..estate"))
        declined = Trait(
            outcome=EntryRequestStatus.DECLINED,
            resolved_at=SelfAttribute("created_at"),
            answered_by=SelfAttribute("resident.id"),
        )

    guard_id = SelfAttribute("guard.id")
    visitor_name = "Sani Bello"
    visitor_kind = VisitorKind.DELIVERY
