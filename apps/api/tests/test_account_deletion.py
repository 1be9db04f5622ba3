from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.api.prepare import seed_empty_database
from dev.api.seed.estate import TEST_LOGINS
from gatepost.models.direct_messages import Conversation
from gatepost.models.notifications import MutedCategory
from gatepost.models.units import Household
from gatepost.models.users import User, UserStatus
from gatepost.services.photos import attach_photos
from tests.factories.billing import ChargeFactory
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.forum import TopicFactory
from tests.factories.invites import EntryFactory, InviteFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.outbox import OutboxMessageFactory
from tests.factories.parcels import ParcelFactory
from tests.factories.users import ApplicantFactory, ManagerFactory, SignInIdentifierFactory
from tests.support.billing import report_transfer
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.invites import build_invite_body
from tests.support.photos import encode_image, post_photo, upload_photo
from tests.support.registration import build_registration_body
from tests.support.responses import get_error, get_item_values
from tests.support.sign_in import create_session, request_code
from tests.support.table_scan import find_tables_matching

PERSONAL_DATA = r"okafor|\mada\M|8035550142"
AUTHORED_TEXT = "Written by Ada"


def create_record(client, path, **fields):
    response = client.post(path, json={"id": uuid4()} | fields)
    assert response.status_code == 201, response.json


@pytest.fixture
def applicant_client(app, message_log, manager, estate):
    client = app.test_client()
    create_session(client, message_log, "ada@example.com")
    client.post("/auth/register", json=build_registration_body(estate))
    return client


@pytest.fixture
def author_client(resident_client, resident, worker, manager, client, message_log):
    """A resident who has written in each feature through the API, notifications included."""
    SignInIdentifierFactory(value="+2348035550142", user_id=resident.id)
    request_code(client, message_log, "+2348035550142")
    request = MaintenanceRequestFactory(resident=resident, worker=worker)
    post = partial(create_record, resident_client)
    post("/invites", **build_invite_body(guestPhone="0803 555 0111"))
    post("/invites", **build_invite_body(guestPhone="0803 555 0142"))
    charge_id = ChargeFactory(resident=resident).id
    post("/payments/transfers", chargeId=charge_id, externalReference="ADA OKAFOR B12")
    post("/topics", title=AUTHORED_TEXT, body=AUTHORED_TEXT)
    post(f"/topics/{TopicFactory().id}/replies", body=AUTHORED_TEXT)
    post("/reports", targetType="topic", targetId=TopicFactory().id, reason=AUTHORED_TEXT)
    post("/maintenance-requests", category="other", description=AUTHORED_TEXT, photoIds=[])
    post(f"/maintenance-requests/{request.id}/messages", body=AUTHORED_TEXT)
    post(f"/conversations/with/{manager.id}/messages", body=AUTHORED_TEXT)
    post("/emergency-alerts", kind="fire")
    post("/vehicles", kind="car", plate="ADA 1", description=AUTHORED_TEXT)
    post_photo(resident_client, encode_image(), "ada-okafor.jpg")
    return resident_client


def test_deletion_erases_a_residents_identity_and_text(author_client, db):
    author_client.delete("/me")

    assert find_tables_matching(db, PERSONAL_DATA) == set()


def test_deletion_erases_a_pending_user(applicant_client, db):
    applicant_client.delete("/me")

    assert find_tables_matching(db, PERSONAL_DATA) == set()


@pytest.mark.usefixtures("applicant_client")
def test_scan_finds_personal_data_before_deletion(db):
    assert find_tables_matching(db, PERSONAL_DATA) >= {"users", "auth_sessions", "notifications"}


def test_deletion_erases_the_account_in_a_former_estate(applicant_client, manager_client, db):
    user_id = applicant_client.get("/me").json["id"]
    manager_client.post(f"/users/{user_id}/reject", json={"reason": "Unknown"})
    applicant_client.post("/auth/register", json=build_registration_body(OtherEstateFactory()))

    applicant_client.delete("/me")

    assert find_tables_matching(db, PERSONAL_DATA) == set()


@pytest.mark.parametrize("person", TEST_LOGINS, ids=lambda person: person.role)
def test_deletion_erases_each_role_from_the_seeded_estate(
    run_task, client, message_log, db, person
):
    run_task(seed_empty_database)
    ManagerFactory()
    create_session(client, message_log, person.email)

    client.delete("/me")

    assert find_tables_matching(db, f"{person.name}|{person.phone[1:]}|{person.email}") == set()


def test_entries_stay_without_the_guards_name(guard_client, manager_client, guard):
    EntryFactory(guard=guard)

    guard_client.delete("/me")

    assert get_item_values(manager_client.get("/entries"), "guardName") == ["Deleted account"]


def test_payments_stay_without_the_payers_name(resident_client, manager_client, resident):
    report_transfer(resident_client, ChargeFactory(resident=resident))

    resident_client.delete("/me")

    assert get_item_values(manager_client.get("/payments"), "payerName") == ["Deleted account"]


def test_deletion_revokes_the_users_other_sessions(resident_client, create_client, resident):
    other_client = create_client(resident)

    resident_client.delete("/me")

    assert other_client.get("/me").status_code == 401


def test_deletion_keeps_the_identifier_of_a_typed_numbers_owner(
    create_client, resident_client, resident
):
    SignInIdentifierFactory(value="+2348035550142", user_id=resident.id)

    create_client(ApplicantFactory(phone="+2348035550142")).delete("/me")

    assert resident_client.get("/me").json["signInIdentifiers"] == ["+2348035550142"]


def test_deleting_the_last_member_ends_the_household(resident_client, resident, db):
    resident_client.delete("/me")

    assert db.scalar(select(Household.ended_at).filter_by(id=resident.household_id)) == NOW


@pytest.mark.parametrize("path", ["/users", "/users?status=deleted"])
def test_deleted_user_is_not_listed(resident_client, manager_client, path):
    resident_client.delete("/me")

    assert "Deleted account" not in get_item_values(manager_client.get(path), "name")


def test_last_manager_cannot_delete_their_account(manager_client):
    ManagerFactory(status=UserStatus.SUSPENDED)

    assert get_error(manager_client.delete("/me")) == (409, "lastManager")


def test_managers_who_delete_at_once_leave_one_active(create_client, db):
    managers = ManagerFactory.create_batch(2)

    run_concurrently([partial(create_client(manager).delete, "/me") for manager in managers])

    assert sorted(db.scalars(select(User.status))) == ["deleted", "verified"]


def test_deletion_removes_the_muted_categories(resident_client, db):
    resident_client.patch(
        "/me/notification-settings", json={"category": "forum", "isEnabled": False}
    )

    resident_client.delete("/me")

    assert db.scalars(select(MutedCategory)).all() == []


def test_deletion_removes_only_the_users_side_of_a_conversation(
    resident_client, resident, manager, db
):
    DirectMessageFactory(author=resident, recipient=manager)

    resident_client.delete("/me")

    assert db.scalars(select(Conversation.owner_id)).all() == [manager.id]


def test_deletion_keeps_another_hosts_sms_to_the_same_guest(resident_client, resident, db):
    invite = InviteFactory(resident=resident, guest_phone="+2348035550111")
    OutboxMessageFactory(recipient=invite.guest_phone, body="Another host's invite")

    resident_client.delete("/me")

    assert find_tables_matching(db, "Another host") == {"outbox_messages"}


def test_parcels_photo_stays_after_the_guards_deletion(guard_client, guard, manager_client, db):
    photo_id = upload_photo(guard_client)
    attach_photos(db, guard, [photo_id], "parcel", ParcelFactory().id)
    db.commit()

    guard_client.delete("/me")

    assert manager_client.get(f"/photos/{photo_id}").status_code == 200
