from datetime import timedelta

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory, Trait

from gatepost.core.codes import generate_qr_token
from gatepost.models.entries import Entry, EntryMethod
from gatepost.models.invites import Invite, InviteType, VisitorKind
from tests.factories.users import GuardFactory, HouseholdRecordFactory
from tests.support.clock import NOW


class InviteFactory(HouseholdRecordFactory):
    class Meta:
        model = Invite

    class Params:
        upcoming = Trait(valid_from=NOW + timedelta(hours=1))
        expired = Trait(valid_from=NOW - timedelta(hours=5))
        used = Trait(uses_count=1, last_used_at=NOW)
        cancelled = Trait(cancelled_at=NOW)

    host_id = SelfAttribute("resident.id")
    guest_name = "Chidi Eze"
    visitor_kind = VisitorKind.GUEST
    type = InviteType.SINGLE
    valid_from = NOW
    valid_to = LazyAttribute(lambda invite: invite.valid_from + timedelta(hours=4))
    code = Sequence(lambda index: f"{100_000 + index}")
    qr_token = LazyFunction(generate_qr_token)


class EntryFactory(HouseholdRecordFactory):
    class Meta:
        model = Entry

    class Params:
        guard = SubFactory(GuardFactory, estate=SelfAttribute("..estate"))

    guard_id = SelfAttribute("guard.id")
    visitor_name = "Chidi Eze"
    visitor_kind = VisitorKind.GUEST
    method = EntryMethod.CODE
    in_at = NOW
