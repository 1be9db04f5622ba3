from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.audit_events import AuditEvent
from gatepost.tasks.retention import enforce_retention
from tests.factories.estates import OtherEstateFactory
from tests.factories.household_staff import HouseholdStaffFactory
from tests.factories.invites import InviteFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_during_transaction
from tests.support.household_staff import register_staff
from tests.support.invites import build_entry_body
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values
from tests.support.table_scan import find_tables_matching


def check_passcode(guard_client, staff):
    return guard_client.post("/gate/checks", json={"code": staff.code}).json["result"]


def test_registration_is_pending_and_has_no_credentials(resident_client):
    staff = register_staff(resident_client).json

    assert (staff["status"], staff["code"], staff["qrToken"]) == ("pending", None, None)


def test_repeated_registration_notifies_the_manager_once(db, resident_client, manager):
    staff_id = register_staff(resident_client).json["id"]

    response = register_staff(resident_client, id=staff_id)

    assert response.status_code == 201
    assert list_notification_titles(db, manager) == ["Household staff to approve"]


def test_registration_does_not_notify_residents(db, resident_client, resident):
    register_staff(resident_client)

    assert list_notification_titles(db, resident) == []


def test_registration_cannot_reuse_the_id_of_a_guest_invite(resident_client, resident):
    response = register_staff(resident_client, id=InviteFactory(resident=resident).id)

    assert get_error(response) == (409, "idConflict")


def test_registration_cannot_reuse_the_id_of_another_households_staff(resident_client):
    response = register_staff(resident_client, id=HouseholdStaffFactory().id)

    assert get_error(response) == (409, "idConflict")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"endDate": "2027-01-08"}, (422, "staffEndDateInvalid")),
        ({"endDate": "2027-01-10"}, (422, "staffEndDateInvalid")),
        ({"endDate": "2027-01-11"}, (201, None)),
        ({"endDate": "2028-01-10"}, (201, None)),
        ({"endDate": "2028-01-11"}, (422, "staffEndDateInvalid")),
        ({"weekdays": []}, (422, "invalidInput")),
        ({"weekdays": [0]}, (422, "invalidInput")),
        ({"endTime": "24:00"}, (422, "invalidInput")),
    ],
)
def test_registration_validates_the_schedule(resident_client, fields, expected):
    assert get_error(register_staff(resident_client, **fields)) == expected


def test_unapproved_passcode_is_unknown_at_the_gate(guard_client):
    assert check_passcode(guard_client, HouseholdStaffFactory(is_approved=False)) == "notFound"


def test_unapproved_staff_cannot_be_recorded_as_an_entry(guard_client):
    body = build_entry_body(HouseholdStaffFactory(is_approved=False))

    assert guard_client.post("/entries", json=body).status_code == 404


def test_approval_makes_the_passcode_valid(manager_client, guard_client):
    staff = HouseholdStaffFactory(is_approved=False)

    manager_client.post(f"/household-staff/{staff.id}/approve")

    assert check_passcode(guard_client, staff) == "valid"


def test_approval_shows_the_passcode_only_to_the_household(
    manager_client, resident_client, resident
):
    staff = HouseholdStaffFactory(resident=resident, is_approved=False, code="004217")

    approval = manager_client.post(f"/household-staff/{staff.id}/approve")

    assert "code" not in approval.json
    assert resident_client.get(f"/household-staff/{staff.id}").json["code"] == "004217"


@pytest.mark.parametrize(
    ("action", "expected"),
    [("approve", "Blessing Udo is approved"), ("reject", "Blessing Udo wasn't approved")],
)
def test_review_notifies_the_household(db, manager_client, resident, action, expected):
    staff = HouseholdStaffFactory(resident=resident, is_approved=False)

    manager_client.post(f"/household-staff/{staff.id}/{action}", json={"reason": "No ID"})

    assert list_notification_titles(db, resident) == [expected]


def test_review_does_not_notify_another_household(db, manager_client, resident):
    manager_client.post(f"/household-staff/{HouseholdStaffFactory(is_approved=False).id}/approve")

    assert list_notification_titles(db, resident) == []


@pytest.mark.parametrize(
    ("action", "expected"),
    [("approve", "householdStaffApproved"), ("reject", "householdStaffRejected")],
)
def test_review_is_audited(db, manager_client, action, expected):
    staff = HouseholdStaffFactory(is_approved=False)

    manager_client.post(f"/household-staff/{staff.id}/{action}", json={"reason": "No ID"})

    assert db.scalars(select(AuditEvent.action)).all() == [expected]


def test_household_sees_the_reason_for_a_rejection(manager_client, resident_client, resident):
    staff = HouseholdStaffFactory(resident=resident, is_approved=False)

    manager_client.post(f"/household-staff/{staff.id}/reject", json={"reason": "No ID"})

    [item] = resident_client.get("/household-staff").json["items"]
    assert (item["status"], item["rejectionReason"]) == ("rejected", "No ID")


def test_revoked_registration_cannot_be_approved(manager_client):
    staff = HouseholdStaffFactory(is_approved=False, cancelled=True)

    response = manager_client.post(f"/household-staff/{staff.id}/approve")

    assert get_error(response) == (409, "staffNotPending")


def test_registration_cannot_be_approved_during_its_revocation(db, manager_client):
    staff = HouseholdStaffFactory(is_approved=False)
    staff.cancelled_at = NOW

    response = run_during_transaction(
        db, partial(manager_client.post, f"/household-staff/{staff.id}/approve")
    )

    assert get_error(response) == (409, "staffNotPending")


def test_registration_of_another_estate_cannot_be_approved(manager_client):
    staff = HouseholdStaffFactory(is_approved=False, estate=OtherEstateFactory())

    assert manager_client.post(f"/household-staff/{staff.id}/approve").status_code == 404


def test_queue_lists_only_the_pending_registrations_of_the_estate(manager_client):
    HouseholdStaffFactory(is_approved=False, guest_name="Pending")
    HouseholdStaffFactory()
    HouseholdStaffFactory(is_approved=False, cancelled=True)
    HouseholdStaffFactory(is_approved=False, estate=OtherEstateFactory())

    assert get_item_values(manager_client.get("/household-staff/pending"), "name") == ["Pending"]


def test_entry_outside_working_hours_is_rejected(guard_client, clock):
    staff = HouseholdStaffFactory()
    clock.shift(timedelta(hours=4))

    response = guard_client.post("/entries", json=build_entry_body(staff))

    assert get_error(response) == (409, "inviteNotYetValid")


def test_revocation_cancels_the_passcode(resident_client, guard_client, resident):
    staff = HouseholdStaffFactory(resident=resident)

    resident_client.post(f"/household-staff/{staff.id}/revoke")

    assert check_passcode(guard_client, staff) == "cancelled"


def test_repeated_revocation_keeps_the_first_time(db, resident_client, resident, clock):
    staff = HouseholdStaffFactory(resident=resident, cancelled_at=NOW)
    clock.shift(timedelta(hours=1))

    resident_client.post(f"/household-staff/{staff.id}/revoke")

    db.refresh(staff)
    assert staff.cancelled_at == NOW


def test_revocation_during_a_rejection_reports_the_rejection(db, resident_client, resident):
    staff = HouseholdStaffFactory(resident=resident, is_approved=False)
    staff.cancelled_at, staff.rejection_reason = NOW, "No ID"

    response = run_during_transaction(
        db, partial(resident_client.post, f"/household-staff/{staff.id}/revoke")
    )

    assert response.json["status"] == "rejected"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/revoke")])
def test_staff_of_another_household_is_not_found(resident_client, method, suffix):
    path = f"/household-staff/{HouseholdStaffFactory().id}{suffix}"

    assert resident_client.open(path, method=method).status_code == 404


def test_list_omits_the_staff_of_another_household(resident_client):
    HouseholdStaffFactory()

    assert resident_client.get("/household-staff").json["items"] == []


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(-1, "approved"), (0, "expired")])
def test_registration_expires_with_its_last_window(
    resident_client, resident, clock, elapsed_seconds, expected
):
    staff = HouseholdStaffFactory(resident=resident)
    clock.move_to(staff.valid_to + timedelta(seconds=elapsed_seconds))

    assert resident_client.get(f"/household-staff/{staff.id}").json["status"] == expected


def test_staff_and_guests_are_listed_separately(resident_client, resident):
    HouseholdStaffFactory(resident=resident)
    InviteFactory(resident=resident)

    assert get_item_values(resident_client.get("/invites"), "guestName") == ["Chidi Eze"]
    assert get_item_values(resident_client.get("/household-staff"), "name") == ["Blessing Udo"]


def test_invite_route_does_not_reveal_an_unapproved_passcode(resident_client, resident):
    staff = HouseholdStaffFactory(resident=resident, is_approved=False)

    assert resident_client.get(f"/invites/{staff.id}").status_code == 404


def test_unapproved_staff_has_no_visitor_page(client):
    assert client.get(f"/p/{HouseholdStaffFactory(is_approved=False).qr_token}").status_code == 404


def test_visitor_page_shows_the_next_working_hours(client, clock):
    staff = HouseholdStaffFactory()
    clock.shift(timedelta(hours=4))

    assert "11 Jan, 08:00 to 17:00" in client.get(f"/p/{staff.qr_token}").text


def test_move_out_cancels_the_passcode(manager_client, guard_client):
    staff = HouseholdStaffFactory()

    manager_client.post(f"/units/{staff.unit_id}/move-out")

    assert check_passcode(guard_client, staff) == "cancelled"


def test_account_deletion_cancels_the_passcode(resident_client, guard_client, resident):
    staff = HouseholdStaffFactory(resident=resident)

    resident_client.delete("/me")

    assert check_passcode(guard_client, staff) == "cancelled"


def test_retention_erases_the_name_of_revoked_staff(
    db, manager_client, resident_client, clock, run_task
):
    manager_client.put("/retention-policy", json={"entryRetentionDays": 90})
    staff_id = register_staff(resident_client).json["id"]
    manager_client.post(f"/household-staff/{staff_id}/approve")
    resident_client.post(f"/household-staff/{staff_id}/revoke")
    clock.shift(timedelta(days=90))

    run_task(enforce_retention)

    assert find_tables_matching(db, "Blessing Udo") == set()


def test_retention_keeps_a_current_registration(db, manager_client, clock, run_task):
    manager_client.put("/retention-policy", json={"entryRetentionDays": 90})
    HouseholdStaffFactory()
    clock.shift(timedelta(days=91))

    run_task(enforce_retention)

    assert find_tables_matching(db, "Blessing Udo") == {"invites"}
