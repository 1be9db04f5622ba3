from uuid import uuid4

import pytest
from sqlalchemy import select

from gatepost.models.users import Role
from gatepost.models.vehicles import Vehicle
from gatepost.runtime.rooms import get_role_room
from tests.factories.amenities import BookingFactory
from tests.factories.entry_requests import EntryRequestFactory
from tests.factories.household_staff import HouseholdStaffFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.shifts import ShiftFactory
from tests.factories.users import ApplicantFactory
from tests.factories.vehicles import VehicleFactory
from tests.support.clock import NOW
from tests.support.notifications import list_notification_titles
from tests.support.registration import build_registration_body

parametrize_deactivation = pytest.mark.parametrize("operation", ["suspend", "remove"])


def move_out_household(manager_client, resident):
    manager_client.post(f"/units/{resident.unit_id}/move-out")


@parametrize_deactivation
def test_deactivation_reopens_a_workers_request(manager_client, worker, operation):
    request = MaintenanceRequestFactory(worker=worker)

    manager_client.post(f"/users/{worker.id}/{operation}")

    assert manager_client.get(f"/maintenance-requests/{request.id}").json["status"] == "open"


@parametrize_deactivation
def test_deactivation_ends_a_guards_shift(manager_client, guard, db, operation):
    shift = ShiftFactory(guard=guard)

    manager_client.post(f"/users/{guard.id}/{operation}")

    db.refresh(shift)
    assert shift.ended_at is not None


@parametrize_deactivation
def test_deactivation_refreshes_the_guards_invites(
    manager_client, resident, emitted_events, operation
):
    manager_client.post(f"/users/{resident.id}/{operation}")

    assert emitted_events["invite.changed", f"estate:{resident.estate_id}:guard"] == [{}]


@parametrize_deactivation
@pytest.mark.parametrize("create_record", [BookingFactory, HouseholdStaffFactory])
def test_deactivation_cancels_bookings_and_staff_invites(
    manager_client, resident, db, create_record, operation
):
    record = create_record(resident=resident)

    manager_client.post(f"/users/{resident.id}/{operation}")

    db.refresh(record)
    assert record.cancelled_at == NOW


@parametrize_deactivation
def test_deactivation_of_a_guard_is_emitted_to_residents(
    manager_client, guard, emitted_events, operation
):
    ShiftFactory(guard=guard)

    manager_client.post(f"/users/{guard.id}/{operation}")

    assert emitted_events["shift.changed", f"estate:{guard.estate_id}:resident"] == [{}]


def test_registration_refreshes_the_managers_queue(create_client, estate, emitted_events):
    create_client(None).post("/auth/register", json=build_registration_body(estate))

    assert emitted_events["users.changed", f"estate:{estate.id}:manager"] == [{}]


def test_move_out_cancels_a_pending_entry_request(manager_client, resident):
    request = EntryRequestFactory(resident=resident)

    move_out_household(manager_client, resident)

    assert manager_client.get(f"/entry-requests/{request.id}").json["status"] == "cancelled"


def test_cancelled_entry_request_is_emitted_to_the_guards(manager_client, resident, emitted_events):
    request = EntryRequestFactory(resident=resident)

    move_out_household(manager_client, resident)

    guard_room = get_role_room(resident.estate_id, Role.GUARD)
    assert emitted_events["entryRequest.changed", guard_room] == [{"requestId": str(request.id)}]


def test_move_out_closes_an_open_maintenance_request(manager_client, resident):
    request = MaintenanceRequestFactory(resident=resident)

    move_out_household(manager_client, resident)

    assert manager_client.get(f"/maintenance-requests/{request.id}").json["status"] == "closed"


def test_move_out_deletes_the_households_vehicles(manager_client, resident, db):
    VehicleFactory(resident=resident)

    move_out_household(manager_client, resident)

    assert db.scalars(select(Vehicle.id)).all() == []


def test_only_the_next_tenant_gets_the_units_entry_requests(
    manager_client, guard_client, resident, db
):
    next_tenant = ApplicantFactory()
    move_out_household(manager_client, resident)
    manager_client.post(f"/users/{next_tenant.id}/verify", json={})

    body = {"id": uuid4(), "unitId": resident.unit_id, "visitorName": "Sani Bello"}
    guard_client.post("/entry-requests", json=body)

    assert "Sani Bello" in str(list_notification_titles(db, next_tenant))
    assert list_notification_titles(db, resident) == []
