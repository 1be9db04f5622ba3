from datetime import timedelta

import pytest
from sqlalchemy import func, select

from gatepost.models.emergency_alerts import EmergencyAlert
from gatepost.models.entries import Entry
from gatepost.models.entry_requests import EntryRequest
from gatepost.models.invites import Invite
from gatepost.models.notifications import Notification, NotificationCategory
from gatepost.models.parcels import Parcel
from gatepost.models.photos import Photo
from gatepost.models.shifts import Shift
from gatepost.services.photos import attach_photos
from gatepost.tasks.photos import purge_unattached_photos
from gatepost.tasks.retention import enforce_retention
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.entry_requests import EntryRequestFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.parcels import ParcelFactory
from tests.factories.shifts import ShiftFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.maintenance import post_request
from tests.support.photos import upload_photo
from tests.support.table_scan import find_tables_matching


@pytest.fixture
def enforce_retention_after(clock, run_task):
    def run_tasks_after(day_count):
        clock.shift(timedelta(days=day_count))
        run_task(enforce_retention)
        run_task(purge_unattached_photos)

    return run_tasks_after


def set_entry_limit(client, day_count):
    return client.put("/retention-policy", json={"entryRetentionDays": day_count})


def count_rows(db, model):
    return db.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(("day_count", "expected"), [(89, "+2348035550111"), (90, None)])
def test_guests_phone_is_erased_after_90_days(enforce_retention_after, db, day_count, expected):
    InviteFactory(guest_phone="+2348035550111", used=True)

    enforce_retention_after(day_count)

    assert db.scalars(select(Invite.guest_phone)).all() == [expected]


@pytest.mark.parametrize(("day_count", "expected"), [(89, 2), (90, 0)])
def test_gate_photos_are_erased_after_90_days(
    enforce_retention_after, guard_client, guard, db, day_count, expected
):
    owners = {"entryRequest": EntryRequestFactory(), "parcel": ParcelFactory(collected=True)}
    for owner_type, owner in owners.items():
        attach_photos(db, guard, [upload_photo(guard_client)], owner_type, owner.id)
    db.commit()

    enforce_retention_after(day_count)

    assert count_rows(db, Photo) == expected


@pytest.mark.parametrize(
    ("limit", "day_count", "expected"), [(365, 364, 1), (365, 365, 0), (None, 3000, 1)]
)
def test_entries_are_deleted_at_the_limit(
    enforce_retention_after, manager_client, db, limit, day_count, expected
):
    set_entry_limit(manager_client, limit)
    EntryFactory()

    enforce_retention_after(day_count)

    assert count_rows(db, Entry) == expected


def test_limit_does_not_apply_to_another_estate(enforce_retention_after, manager_client, db):
    set_entry_limit(manager_client, 90)
    resident = ResidentFactory(estate=OtherEstateFactory())
    EntryFactory(resident=resident)
    InviteFactory(resident=resident)
    EntryRequestFactory(resident=resident)
    NotificationFactory(user=resident, category=NotificationCategory.VISITORS)

    enforce_retention_after(100)

    row_counts = [count_rows(db, model) for model in (Entry, Invite, EntryRequest, Notification)]
    assert row_counts == [1, 1, 1, 1]


def test_limit_erases_the_visitors_name_from_every_table(
    enforce_retention_after, manager_client, resident, db
):
    set_entry_limit(manager_client, 90)
    EntryFactory(invite_id=InviteFactory(guest_name="Chidi Eze").id)
    EntryFactory(request_id=EntryRequestFactory(visitor_name="Chidi Eze").id)
    NotificationFactory(
        user_id=resident.id, category=NotificationCategory.VISITORS, title="Chidi Eze"
    )

    enforce_retention_after(91)

    assert find_tables_matching(db, "Chidi") == set()


def test_limit_deletes_finished_parcels_alerts_and_shifts(
    enforce_retention_after, manager_client, db
):
    set_entry_limit(manager_client, 90)
    ParcelFactory(collected=True)
    EmergencyAlertFactory(resolved=True)
    ShiftFactory()

    enforce_retention_after(90)

    assert [count_rows(db, model) for model in (Parcel, EmergencyAlert, Shift)] == [0, 0, 0]


@pytest.mark.parametrize(
    ("day_count", "expected"), [(89, 422), (90, 200), (3650, 200), (3651, 422)]
)
def test_limit_is_90_to_3650_days(manager_client, day_count, expected):
    assert set_entry_limit(manager_client, day_count).status_code == expected


def test_resident_reads_the_estates_policy(manager_client, resident_client):
    set_entry_limit(manager_client, 365)

    policy = resident_client.get("/retention-policy").json

    assert policy == {"entryRetentionDays": 365, "visitorDataRetentionDays": 90}


def test_limit_keeps_newer_records(enforce_retention_after, manager_client, db):
    set_entry_limit(manager_client, 365)
    InviteFactory()
    EntryRequestFactory()
    NotificationFactory(category=NotificationCategory.VISITORS)

    enforce_retention_after(364)

    assert [count_rows(db, model) for model in (Invite, EntryRequest, Notification)] == [1, 1, 1]


def test_limit_keeps_notifications_that_are_not_about_visits(
    enforce_retention_after, manager_client, db
):
    set_entry_limit(manager_client, 90)
    NotificationFactory(category=NotificationCategory.PAYMENTS)

    enforce_retention_after(91)

    assert count_rows(db, Notification) == 1


def test_limit_keeps_only_the_invite_and_request_of_a_newer_entry(
    enforce_retention_after, manager_client, db
):
    set_entry_limit(manager_client, 90)
    invites, entry_requests = InviteFactory.create_batch(2), EntryRequestFactory.create_batch(2)
    EntryFactory(invite_id=invites[0].id, in_at=NOW + timedelta(days=2))
    EntryFactory(request_id=entry_requests[0].id, in_at=NOW + timedelta(days=2))

    enforce_retention_after(91)

    assert [count_rows(db, model) for model in (Invite, EntryRequest)] == [1, 1]


def test_policy_of_another_estate_is_not_returned(manager_client, create_client):
    set_entry_limit(manager_client, 365)
    other_client = create_client(ResidentFactory(estate=OtherEstateFactory()))

    assert other_client.get("/retention-policy").json["entryRetentionDays"] is None


def test_photo_of_a_maintenance_request_outlives_the_gates_photos(
    enforce_retention_after, resident_client, db
):
    post_request(resident_client, photoIds=[upload_photo(resident_client)])

    enforce_retention_after(90)

    assert count_rows(db, Photo) == 1
