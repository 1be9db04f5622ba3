from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from gatepost.models.users import User, UserStatus
from tests.factories.estates import OtherEstateFactory, UnitFactory
from tests.factories.invites import InviteFactory
from tests.factories.users import (
    GuardFactory,
    HouseholdMemberFactory,
    ManagerFactory,
    ResidentFactory,
    SignInIdentifierFactory,
)
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_item_values
from tests.support.sign_in import create_session


def build_guard_body():
    return {"id": str(uuid4()), "role": "guard", "name": "Peter Audu", "phone": "0803 555 0102"}


def test_added_guard_signs_in_verified(manager_client, client, message_log):
    manager_client.post("/users", json=build_guard_body())

    user = create_session(client, message_log, "+2348035550102").json["user"]

    assert (user["role"], user["status"]) == ("guard", "verified")


def test_repeated_create_returns_the_same_user(manager_client):
    body = build_guard_body()
    first_response = manager_client.post("/users", json=body)

    response = manager_client.post("/users", json=body)

    assert (response.status_code, response.json) == (201, first_response.json)


def test_id_of_another_estates_user_conflicts(manager_client):
    body = build_guard_body() | {"id": ResidentFactory(estate=OtherEstateFactory()).id}

    assert get_error(manager_client.post("/users", json=body)) == (409, "idConflict")


def test_create_rejects_a_phone_number_that_is_a_sign_in_identifier(manager_client, resident):
    SignInIdentifierFactory(value="+2348035550102", user_id=resident.id)

    response = manager_client.post("/users", json=build_guard_body())

    assert get_error(response) == (409, "identifierTaken")


@pytest.mark.usefixtures("resident")
@pytest.mark.parametrize(
    ("search", "expected"), [("okaf", ["Ada Okafor"]), ("b 12", ["Ada Okafor"]), ("%", [])]
)
def test_search_matches_name_or_unit(manager_client, search, expected):
    response = manager_client.get("/users", query_string={"search": search})

    assert get_item_values(response, "name") == expected


def test_list_omits_another_estates_users(manager_client):
    ResidentFactory(estate=OtherEstateFactory())

    assert get_item_values(manager_client.get("/users"), "name") == ["Ngozi Eze"]


def test_user_of_another_estate_is_not_found(manager_client):
    user = ResidentFactory(estate=OtherEstateFactory())

    assert manager_client.get(f"/users/{user.id}").status_code == 404


def test_suspension_applies_to_the_next_request(manager_client, resident_client, resident):
    manager_client.post(f"/users/{resident.id}/suspend")

    assert get_error(resident_client.get("/invites")) == (403, "accountNotVerified")


def test_suspension_cancels_only_the_users_live_invites(manager_client, create_client, resident):
    member = HouseholdMemberFactory(resident=resident)
    InviteFactory(resident=resident, guest_name="Active")
    InviteFactory(resident=resident, guest_name="Upcoming", upcoming=True)
    InviteFactory(resident=resident, guest_name="Used", used=True)
    InviteFactory(resident=member, guest_name="Member's")

    manager_client.post(f"/users/{resident.id}/suspend")

    invites = create_client(member).get("/invites").json["items"]
    assert {invite["guestName"]: invite["status"] for invite in invites} == {
        "Active": "cancelled",
        "Upcoming": "cancelled",
        "Used": "used",
        "Member's": "active",
    }


def test_reinstatement_restores_access(manager_client, create_client):
    user = ResidentFactory(status=UserStatus.SUSPENDED)

    manager_client.post(f"/users/{user.id}/reinstate")

    assert create_client(user).get("/invites").status_code == 200


def test_last_manager_cannot_be_suspended(manager_client, manager):
    ManagerFactory(estate=OtherEstateFactory())

    assert get_error(manager_client.post(f"/users/{manager.id}/suspend")) == (409, "lastManager")


@pytest.mark.parametrize("manager_count", [2, 3])
def test_managers_who_suspend_each_other_leave_one_active(create_client, db, manager_count):
    first_manager, second_manager, *_ = ManagerFactory.create_batch(manager_count)

    run_concurrently(
        [
            partial(create_client(first_manager).post, f"/users/{second_manager.id}/suspend"),
            partial(create_client(second_manager).post, f"/users/{first_manager.id}/suspend"),
        ]
    )

    statuses = db.scalars(
        select(User.status).where(User.id.in_([first_manager.id, second_manager.id]))
    )
    assert sorted(statuses) == ["suspended", "verified"]


@pytest.mark.usefixtures("guard")
def test_guard_does_not_count_as_another_manager(manager_client, manager):
    assert get_error(manager_client.post(f"/users/{manager.id}/suspend")) == (409, "lastManager")


@pytest.mark.usefixtures("guard", "resident")
@pytest.mark.parametrize(
    ("query", "expected"), [("role=guard", ["Musa Ibrahim"]), ("isStaff=false", ["Ada Okafor"])]
)
def test_list_filters_by_role(manager_client, query, expected):
    assert get_item_values(manager_client.get(f"/users?{query}"), "name") == expected


@pytest.mark.usefixtures("resident")
def test_search_ignores_another_estates_unit_with_the_same_label(manager_client):
    UnitFactory(estate=OtherEstateFactory(), label="B12")

    assert get_item_values(manager_client.get("/users?search=B12"), "name") == ["Ada Okafor"]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/suspend")])
def test_deleted_user_is_not_found(manager_client, method, suffix):
    user = GuardFactory(status=UserStatus.DELETED)

    assert manager_client.open(f"/users/{user.id}{suffix}", method=method).status_code == 404
