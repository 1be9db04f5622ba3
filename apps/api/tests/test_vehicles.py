from functools import partial
from uuid import uuid4

import pytest

from tests.factories.estates import OtherEstateFactory
from tests.factories.users import HouseholdMemberFactory
from tests.factories.vehicles import VehicleFactory
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.responses import get_error, get_item_values, sort_status_codes


def add_vehicle(client, **fields):
    return client.post("/vehicles", json={"id": str(uuid4()), "plate": "lnd 123 ab"} | fields)


def look_up_units(client, plate):
    response = client.get("/vehicles/lookup", query_string={"plate": plate})
    return get_item_values(response, "unitLabel")


def test_household_lists_only_its_own_vehicles(create_client, resident_client, resident):
    VehicleFactory()

    add_vehicle(create_client(HouseholdMemberFactory(resident=resident)))

    assert get_item_values(resident_client.get("/vehicles"), "plate") == ["LND 123 AB"]


def test_repeated_id_returns_the_stored_vehicle(resident_client):
    vehicle = add_vehicle(resident_client).json

    assert add_vehicle(resident_client, id=vehicle["id"]).json == vehicle


def test_id_of_another_households_vehicle_is_rejected(resident_client):
    assert get_error(add_vehicle(resident_client, id=VehicleFactory().id)) == (409, "idConflict")


def test_plate_requires_a_letter_or_digit(resident_client):
    assert get_error(add_vehicle(resident_client, plate="- -")) == (422, "vehiclePlateInvalid")


def test_household_cannot_list_a_plate_twice(resident_client, resident):
    VehicleFactory(resident=resident, plate="LND-123AB")

    assert get_error(add_vehicle(resident_client)) == (409, "vehicleAlreadyListed")


def test_concurrent_requests_list_a_plate_once(create_client, resident):
    responses = run_concurrently([partial(add_vehicle, create_client(resident)) for _ in range(2)])

    assert sort_status_codes(responses) == [201, 409]


def test_plate_of_another_household_can_be_listed(resident_client):
    VehicleFactory(plate="LND 123 AB")

    assert add_vehicle(resident_client).status_code == 201


@pytest.mark.parametrize(
    ("vehicle_count", "expected"), [(9, (201, None)), (10, (409, "vehicleLimitReached"))]
)
def test_household_lists_at_most_ten_vehicles(resident_client, resident, vehicle_count, expected):
    VehicleFactory.create_batch(vehicle_count, resident=resident)

    assert get_error(add_vehicle(resident_client)) == expected


@pytest.mark.parametrize(
    ("plate", "expected"),
    [("lnd123ab", ["B12"]), ("LND-123 a b", ["B12"]), ("LND 123", []), ("%", []), ("", [])],
)
def test_lookup_matches_a_whole_plate_in_any_spacing(guard_client, resident, plate, expected):
    VehicleFactory(resident=resident, plate="LND 123 AB")

    assert look_up_units(guard_client, plate) == expected


def test_lookup_omits_other_estates(guard_client):
    vehicle = VehicleFactory(estate=OtherEstateFactory())

    assert look_up_units(guard_client, vehicle.plate) == []


def test_deleted_vehicle_is_not_found_at_the_gate(resident_client, guard_client, resident):
    vehicle = VehicleFactory(resident=resident)

    resident_client.delete(f"/vehicles/{vehicle.id}")

    assert look_up_units(guard_client, vehicle.plate) == []


def test_vehicle_is_not_found_during_its_deletion(db, resident_client, resident):
    vehicle = VehicleFactory(resident=resident)
    db.delete(vehicle)

    response = run_during_transaction(
        db, partial(resident_client.delete, f"/vehicles/{vehicle.id}")
    )

    assert response.status_code == 404


def test_vehicle_of_another_household_cannot_be_deleted(resident_client):
    assert resident_client.delete(f"/vehicles/{VehicleFactory().id}").status_code == 404


def test_move_out_keeps_the_vehicles_of_other_households(manager_client, resident_client, resident):
    VehicleFactory(resident=resident, plate="LND 123 AB")

    manager_client.post(f"/units/{VehicleFactory().unit_id}/move-out")

    assert get_item_values(resident_client.get("/vehicles"), "plate") == ["LND 123 AB"]


def test_account_deletion_keeps_the_vehicles_of_other_members(
    create_client, resident_client, resident
):
    member = HouseholdMemberFactory(resident=resident)
    VehicleFactory(resident=member, plate="KJA 482 XY")
    VehicleFactory(resident=resident, plate="LND 123 AB")

    create_client(member).delete("/me")

    assert get_item_values(resident_client.get("/vehicles"), "plate") == ["LND 123 AB"]
