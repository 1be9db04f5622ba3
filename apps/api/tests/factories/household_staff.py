from datetime import UTC, date, datetime

from gatepost.models.household_staff import HouseholdStaff, Occupation
from gatepost.models.invites import InviteType, VisitorKind
from tests.factories.invites import InviteFactory


class HouseholdStaffFactory(InviteFactory):
    """An approved nanny who is inside her working hours at NOW."""

    class Meta:
        model = HouseholdStaff

    guest_name = "Blessing Udo"
    visitor_kind = VisitorKind.SERVICE
    type = InviteType.MULTI
    occupation = Occupation.NANNY
    weekdays = (1, 2, 3, 4, 5, 6)
    start_time = "08:00"
    end_time = "17:00"
    end_date = date(2027, 6, 30)
    valid_to = datetime(2027, 6, 30, 16, tzinfo=UTC)
