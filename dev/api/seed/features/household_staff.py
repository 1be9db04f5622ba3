from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.household_staff import Occupation
from gatepost.models.notifications import NotificationCategory
from gatepost.schemas.household_staff import RegisterHouseholdStaffRequest
from gatepost.services import household_staff
from gatepost.services.notifications import withdraw_notifications

# Host, name, occupation, weekdays, start time, end time, and whether a manager has approved.
REGISTRATIONS = [
    ("ada", "Blessing Udo", Occupation.NANNY, [1, 2, 3, 4, 5], "07:00", "18:00", True),
    ("ada", "Sunday Okon", Occupation.DRIVER, [1, 2, 3, 4, 5, 6], "06:30", "20:00", True),
    ("ada", "Mercy James", Occupation.CLEANER, [3, 6], "09:00", "14:00", False),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for host_key, name, occupation, weekdays, start_time, end_time, is_approved in REGISTRATIONS:
        request = RegisterHouseholdStaffRequest(
            id=uuid4(),
            name=name,
            occupation=occupation,
            weekdays=weekdays,
            start_time=start_time,
            end_time=end_time,
            end_date=seed.now.date() + timedelta(days=180),
        )
        registered_at = seed.now - timedelta(hours=5)
        staff = household_staff.register_staff(db, seed.users[host_key], request, registered_at)
        if is_approved:
            staff.is_approved = True
            withdraw_notifications(db, NotificationCategory.ACCOUNT, [staff.id])
