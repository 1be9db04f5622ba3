from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.emergency_alerts import AlertStatus, EmergencyAlert
from gatepost.models.notifications import MutedCategory, NotificationCategory
from gatepost.services.emergency_alerts import delete_closed_alerts
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.emergency_alerts import EmergencyAlertFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.users import AuthSessionFactory, GuardFactory, HouseholdMemberFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.emergency_alerts import post_alert_action, send_alert
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values


@pytest.mark.parametrize(
    ("role", "expected"), [("guard", ["Fire at B12"]), ("manager", ["Fire at B12"]), ("worker", [])]
)
def test_alert_notifies_guards_and_managers(request, resident_client, db, role, expected):
    user = request.getfixturevalue(role)

    send_alert(resident_client)

    assert list_notification_titles(db, user) == expected


def test_alert_is_emitted_to_the_guards(resident_client, estate, emitted_events):
    alert = send_alert(resident_client).json

    events = emitted_events["emergencyAlert.changed", f"estate:{estate.id}:guard"]
    assert events == [{"alertId": alert["id"], "status": "sent"}]


def test_alert_is_pushed_when_every_toggle_is_off(
    resident_client, guard, db, run_task, message_log
):
    AuthSessionFactory(user=guard)
    categories = set(NotificationCategory) - {NotificationCategory.EMERGENCY}
    db.add_all(MutedCategory(user_id=guard.id, category=category) for category in categories)
    db.commit()
    send_alert(resident_client)

    run_task(deliver_outbox)

    assert [message.title for message in message_log.list_messages()] == ["Fire at B12"]


def test_guard_sees_the_unit_and_phone_of_an_unacknowledged_alert(guard_client, resident):
    EmergencyAlertFactory(resident=resident)
    EmergencyAlertFactory(acknowledged=True)

    [alert] = guard_client.get("/emergency-alerts?status=sent").json["items"]

    assert (alert["unitLabel"], alert["senderPhone"]) == ("B12", resident.phone)


def test_repeated_id_notifies_once(resident_client, guard, db):
    alert_id = send_alert(resident_client).json["id"]

    send_alert(resident_client, id=alert_id)

    assert list_notification_titles(db, guard) == ["Fire at B12"]


def test_id_of_another_households_alert_is_rejected(resident_client):
    response = send_alert(resident_client, id=EmergencyAlertFactory().id)

    assert get_error(response) == (409, "idConflict")


def test_alert_of_another_kind_is_not_merged(resident_client, resident):
    EmergencyAlertFactory(resident=resident)

    assert send_alert(resident_client, kind="medical").json["kind"] == "medical"


def test_alert_of_another_household_member_is_not_merged(resident_client, resident):
    EmergencyAlertFactory(resident=HouseholdMemberFactory(resident=resident))

    assert send_alert(resident_client).json["senderName"] == "Ada Okafor"


def test_alert_from_the_senders_previous_unit_is_not_merged(resident_client, resident):
    EmergencyAlertFactory(sender_id=resident.id)

    assert send_alert(resident_client).json["unitLabel"] == "B12"


def test_alert_that_is_being_cancelled_is_not_merged(db, resident_client, resident):
    alert = EmergencyAlertFactory(resident=resident)
    alert.status, alert.closed_at = AlertStatus.CANCELLED, NOW

    response = run_during_transaction(db, partial(send_alert, resident_client))

    assert response.json["id"] != str(alert.id)


def test_concurrent_alerts_of_one_kind_become_one(create_client, resident):
    responses = run_concurrently([partial(send_alert, create_client(resident)) for _ in range(3)])

    assert len({response.json["id"] for response in responses}) == 1


def test_new_alert_is_sent_while_an_earlier_one_is_acknowledged(resident_client, resident):
    EmergencyAlertFactory(resident=resident, acknowledged=True)

    response = send_alert(resident_client)

    assert response.json["status"] == "sent"


def test_resident_sees_who_acknowledged(guard_client, resident_client, resident):
    alert = EmergencyAlertFactory(resident=resident)

    post_alert_action(guard_client, alert, "acknowledge")

    body = resident_client.get(f"/emergency-alerts/{alert.id}").json
    assert (body["status"], body["responderName"]) == ("acknowledged", "Musa Ibrahim")


def test_first_of_concurrent_acknowledgements_wins(create_client):
    alert = EmergencyAlertFactory()
    clients = [create_client(guard) for guard in GuardFactory.create_batch(3)]

    responses = run_concurrently(
        [partial(post_alert_action, client, alert, "acknowledge") for client in clients]
    )

    assert len({response.json["responderName"] for response in responses}) == 1


def test_acknowledgement_does_not_reopen_a_cancelled_alert(guard_client):
    response = post_alert_action(guard_client, EmergencyAlertFactory(cancelled=True), "acknowledge")

    assert response.json["status"] == "cancelled"


@pytest.mark.parametrize(
    ("action", "expected"),
    [("acknowledge", "Your alert has been seen"), ("resolve", "Your alert is resolved")],
)
def test_response_notifies_the_sender(guard_client, resident, db, action, expected):
    post_alert_action(guard_client, EmergencyAlertFactory(resident=resident), action)

    assert list_notification_titles(db, resident) == [expected]


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
def test_response_does_not_notify_another_household(guard_client, resident, db, action):
    post_alert_action(guard_client, EmergencyAlertFactory(), action)

    assert list_notification_titles(db, resident) == []


def test_sender_cancels_the_alert(resident_client, resident):
    response = post_alert_action(
        resident_client, EmergencyAlertFactory(resident=resident), "cancel"
    )

    assert (response.json["status"], response.json["isOpen"]) == ("cancelled", False)


def test_cancellation_notifies_the_guards(resident_client, resident, guard, db):
    post_alert_action(resident_client, EmergencyAlertFactory(resident=resident), "cancel")

    assert list_notification_titles(db, guard) == ["Cancelled: Fire at B12"]


def test_another_household_member_cannot_cancel(create_client, resident):
    member_client = create_client(HouseholdMemberFactory(resident=resident))

    response = post_alert_action(member_client, EmergencyAlertFactory(resident=resident), "cancel")

    assert response.status_code == 404


def test_sender_cannot_cancel_the_alert_of_a_previous_unit(resident_client, resident):
    alert = EmergencyAlertFactory(sender_id=resident.id)

    assert post_alert_action(resident_client, alert, "cancel").status_code == 404


def test_resolution_stores_the_note_and_its_author(manager_client):
    body = post_alert_action(
        manager_client, EmergencyAlertFactory(acknowledged=True), "resolve"
    ).json

    assert (body["resolverName"], body["resolutionNote"]) == ("Ngozi Eze", "Put out.")


def test_resolution_requires_a_note(guard_client):
    response = post_alert_action(guard_client, EmergencyAlertFactory(), "resolve", note="  ")

    assert get_error(response) == (422, "invalidInput")


def test_cancelled_alert_cannot_be_resolved(guard_client):
    response = post_alert_action(guard_client, EmergencyAlertFactory(cancelled=True), "resolve")

    assert get_error(response) == (409, "alertClosed")


def test_alert_cannot_be_resolved_during_its_cancellation(db, guard_client):
    alert = EmergencyAlertFactory()
    alert.status, alert.closed_at = AlertStatus.CANCELLED, NOW

    response = run_during_transaction(
        db, partial(post_alert_action, guard_client, alert, "resolve")
    )

    assert get_error(response) == (409, "alertClosed")


def test_resolved_alert_cannot_be_cancelled(resident_client, resident):
    alert = EmergencyAlertFactory(resident=resident, resolved=True)

    assert get_error(post_alert_action(resident_client, alert, "cancel")) == (409, "alertClosed")


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
def test_alert_of_another_estate_is_not_found(guard_client, action):
    alert = EmergencyAlertFactory(estate=OtherEstateFactory())

    assert post_alert_action(guard_client, alert, action).status_code == 404


def test_alert_of_another_household_is_not_found(resident_client):
    assert resident_client.get(f"/emergency-alerts/{EmergencyAlertFactory().id}").status_code == 404


def test_history_omits_other_households(resident_client, resident):
    own_alert = EmergencyAlertFactory(resident=resident)
    EmergencyAlertFactory()

    assert get_item_values(resident_client.get("/emergency-alerts"), "id") == [str(own_alert.id)]


def test_history_pages_from_open_alerts_to_closed_ones(guard_client):
    EmergencyAlertFactory(created_at=NOW - timedelta(days=1), acknowledged=True)
    EmergencyAlertFactory(resolved=True)
    cursor = guard_client.get("/emergency-alerts?limit=1").json["nextCursor"]

    response = guard_client.get("/emergency-alerts", query_string={"cursor": cursor})

    assert get_item_values(response, "status") == ["resolved"]


def test_move_out_leaves_an_unacknowledged_alert_open(manager_client, resident):
    EmergencyAlertFactory(resident=resident)

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert get_item_values(manager_client.get("/emergency-alerts"), "status") == ["sent"]


def test_account_deletion_erases_the_phone_and_the_note(resident_client, guard_client, resident):
    alert = EmergencyAlertFactory(resident=resident, resolved=True)

    resident_client.delete("/me")

    body = guard_client.get(f"/emergency-alerts/{alert.id}").json
    assert (body["senderPhone"], body["resolutionNote"]) == (None, None)


def test_account_deletion_erases_the_notes_that_the_user_wrote(guard_client, manager_client, guard):
    alert = EmergencyAlertFactory(resolved=True, resolver_id=guard.id)

    guard_client.delete("/me")

    assert manager_client.get(f"/emergency-alerts/{alert.id}").json["resolutionNote"] is None


def test_account_deletion_keeps_the_notes_about_other_users(resident_client, guard_client):
    alert = EmergencyAlertFactory(resolved=True)

    resident_client.delete("/me")

    assert guard_client.get(f"/emergency-alerts/{alert.id}").json["resolutionNote"] == "Put out."


def test_retention_keeps_the_alerts_of_another_estate(db, estate):
    EmergencyAlertFactory(resolved=True)
    other_alert = EmergencyAlertFactory(resolved=True, estate=OtherEstateFactory())

    delete_closed_alerts(db, estate.id, NOW)

    assert db.scalars(select(EmergencyAlert.id)).all() == [other_alert.id]


@pytest.mark.parametrize("is_resolved", [False, True])
def test_retention_keeps_an_alert_that_was_open_at_the_cutoff(db, estate, is_resolved):
    alert = EmergencyAlertFactory(created_at=NOW - timedelta(days=1), resolved=is_resolved)

    delete_closed_alerts(db, estate.id, NOW - timedelta(seconds=1))

    assert db.scalars(select(EmergencyAlert.id)).all() == [alert.id]
