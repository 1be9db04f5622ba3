from functools import partial

import pytest
from sqlalchemy import func, select

from gatepost.models.units import Household
from gatepost.models.users import UserStatus
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.invites import InviteFactory
from tests.factories.notifications import NotificationFactory
from tests.factories.users import HouseholdMemberFactory, SignInIdentifierFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.notifications import list_notification_titles
from tests.support.registration import build_registration_body
from tests.support.responses import get_error, get_item_values


def get_household_end(db, resident):
    return db.scalar(select(Household.ended_at).filter_by(id=resident.household_id))


def move_resident(client, resident, unit_id):
    return client.post(f"/users/{resident.id}/move", json={"unitId": str(unit_id)})


def test_move_out_removes_suspended_members_too(manager_client, resident):
    HouseholdMemberFactory(resident=resident, status=UserStatus.SUSPENDED)

    response = manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert response.json["memberIds"] == []


def test_move_out_revokes_access(manager_client, resident_client, resident):
    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert get_error(resident_client.get("/invites")) == (403, "accountNotVerified")


def test_move_out_cancels_live_invites(manager_client, guard_client, resident):
    invite = InviteFactory(resident=resident)

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    check = guard_client.post("/gate/checks", json={"code": invite.code})
    assert check.json["result"] == "cancelled"


def test_repeated_move_out_starts_one_household(manager_client, resident, db):
    for _ in range(2):
        manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert db.scalar(select(func.count(Household.id))) == 2


def test_move_out_rejects_another_estates_unit(manager_client):
    household = HouseholdFactory(estate=OtherEstateFactory())

    assert manager_client.post(f"/units/{household.unit_id}/move-out").status_code == 404


def test_removal_cancels_only_that_members_invites(manager_client, resident_client, resident):
    member = HouseholdMemberFactory(resident=resident)
    InviteFactory(resident=member)
    InviteFactory(resident=resident)

    manager_client.post(f"/users/{member.id}/remove")

    assert get_item_values(resident_client.get("/invites"), "status") == ["active", "cancelled"]


@pytest.mark.parametrize(("other_member_count", "expected"), [(0, NOW), (1, None)])
def test_removing_the_last_member_ends_the_household(
    manager_client, resident, db, other_member_count, expected
):
    HouseholdMemberFactory.create_batch(other_member_count, resident=resident)

    manager_client.post(f"/users/{resident.id}/remove")

    assert get_household_end(db, resident) == expected


def test_concurrent_removal_of_both_members_ends_the_household(
    create_client, manager, resident, db
):
    members = [resident, HouseholdMemberFactory(resident=resident)]

    run_concurrently(
        [partial(create_client(manager).post, f"/users/{user.id}/remove") for user in members]
    )

    assert get_household_end(db, resident) == NOW


def test_removed_user_is_not_listed(manager_client, guard):
    manager_client.post(f"/users/{guard.id}/remove")

    assert get_item_values(manager_client.get("/users"), "name") == ["Ngozi Eze"]


def test_last_manager_cannot_be_removed(manager_client, manager):
    assert get_error(manager_client.post(f"/users/{manager.id}/remove")) == (409, "lastManager")


def test_moved_resident_sees_only_the_new_households_invites(
    manager_client, resident_client, resident
):
    InviteFactory(resident=resident, guest_name="Old unit's guest")
    invite = InviteFactory(guest_name="New unit's guest")

    move_resident(manager_client, resident, invite.unit_id)

    assert get_item_values(resident_client.get("/invites"), "guestName") == ["New unit's guest"]


def test_move_deletes_the_previous_households_notifications(db, manager_client, resident):
    NotificationFactory(user=resident)

    move_resident(manager_client, resident, HouseholdFactory(unit__label="C4").unit_id)

    assert list_notification_titles(db, resident) == ["Your unit is now C4"]


def test_moving_the_last_member_ends_the_household(manager_client, resident, db):
    move_resident(manager_client, resident, HouseholdFactory().unit_id)

    assert get_household_end(db, resident) == NOW


def test_move_to_the_current_unit_keeps_live_invites(manager_client, resident_client, resident):
    InviteFactory(resident=resident)

    move_resident(manager_client, resident, resident.unit_id)

    assert get_item_values(resident_client.get("/invites"), "status") == ["active"]


def test_resident_can_leave_the_same_household_twice(manager_client, resident):
    HouseholdMemberFactory(resident=resident)
    move_resident(manager_client, resident, HouseholdFactory().unit_id)
    move_resident(manager_client, resident, resident.unit_id)

    assert manager_client.post(f"/users/{resident.id}/remove").status_code == 200


def test_guard_cannot_be_moved_into_a_unit(manager_client, guard, resident):
    response = move_resident(manager_client, guard, resident.unit_id)

    assert get_error(response) == (409, "userRoleConflict")


@pytest.fixture
def former_client(manager_client, create_client, resident):
    for identifier in ["ada@example.com", "+2348035550100"]:
        SignInIdentifierFactory(value=identifier, user_id=resident.id)
    manager_client.post(f"/units/{resident.unit_id}/move-out")
    return create_client(resident, identifier="ada@example.com")


def test_former_member_registers_again_with_the_same_account(former_client, resident, estate):
    user = former_client.post("/auth/register", json=build_registration_body(estate)).json

    assert (user["id"], user["status"]) == (str(resident.id), "pending")


def test_former_resident_gets_a_new_account_as_a_worker(former_client, resident, estate):
    body = build_registration_body(estate, role="worker", trade="other")

    former_client.post("/auth/register", json=body)

    assert former_client.get("/me").json["id"] != str(resident.id)


def test_account_in_another_estate_has_only_the_proved_identifier(former_client):
    body = build_registration_body(OtherEstateFactory())

    user = former_client.post("/auth/register", json=body).json

    assert user["signInIdentifiers"] == ["ada@example.com"]


@pytest.mark.usefixtures("former_client")
def test_replaced_identifier_cannot_register_a_new_account(create_client, resident):
    stale_client = create_client(resident, identifier="+2348035550199")

    response = stale_client.post(
        "/auth/register", json=build_registration_body(OtherEstateFactory())
    )

    assert get_error(response) == (401, "unauthenticated")
