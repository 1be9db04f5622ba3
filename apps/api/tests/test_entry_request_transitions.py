from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from gatepost.models.entry_requests import EntryRequestStatus
from gatepost.models.invites import VisitorKind
from gatepost.models.outbox import OutboxMessage
from gatepost.runtime.rooms import get_household_room, get_user_room
from gatepost.services.entry_request_transitions import cancel_household_requests, store_timeouts
from gatepost.tasks.entry_requests import expire_entry_requests, send_entry_request_reminders
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.entry_requests import EntryRequestFactory
from tests.factories.invites import EntryFactory
from tests.factories.users import HouseholdMemberFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.entry_requests import post_answer, post_entry_request
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes
from tests.support.senders import FailingSender


@pytest.fixture
def request_id(guard_client, resident, resident_client):
    """A request that the guard has just sent to a signed-in resident."""
    return post_entry_request(guard_client, resident.unit_id, visitorKind="delivery").json["id"]


def get_status(client, request_id):
    return client.get(f"/entry-requests/{request_id}").json["status"]


def test_approval_creates_an_entry(resident_client, request_id):
    post_answer(resident_client, request_id, "approved")

    [entry] = resident_client.get("/entries").json["items"]
    expected = {"method": "approval", "requestId": request_id, "guardName": "Musa Ibrahim"}
    assert entry.items() >= expected.items()


def test_approval_is_rolled_back_when_its_entry_cannot_be_stored(resident_client, request_id):
    EntryFactory(request_id=request_id)

    post_answer(resident_client, request_id, "approved")

    assert get_status(resident_client, request_id) == "pending"


def test_decline_creates_no_entry(resident_client, request_id):
    response = post_answer(resident_client, request_id, "declined")

    assert response.json["status"] == "declined"
    assert resident_client.get("/entries").json["items"] == []


def test_later_answer_is_rejected(create_client, resident, resident_client, request_id):
    member_client = create_client(HouseholdMemberFactory(resident=resident))
    post_answer(resident_client, request_id, "approved")

    response = post_answer(member_client, request_id, "declined")

    assert get_error(response) == (409, "entryRequestResolved")


def test_household_sees_who_answered(create_client, resident, resident_client, request_id):
    member_client = create_client(HouseholdMemberFactory(resident=resident))

    post_answer(resident_client, request_id, "approved")

    stored = member_client.get(f"/entry-requests/{request_id}").json
    assert (stored["status"], stored["answeredByName"]) == ("approved", "Ada Okafor")


def test_one_of_concurrent_approval_decline_and_timeout_wins(
    create_client, resident, resident_client, request_id, runtime
):
    member_client = create_client(HouseholdMemberFactory(resident=resident))

    def store_timeout():
        with runtime.session_factory.begin() as db:
            return len(store_timeouts(db, NOW + timedelta(minutes=5))) == 1

    results = run_concurrently(
        [
            lambda: post_answer(resident_client, request_id, "approved").status_code == 200,
            lambda: post_answer(member_client, request_id, "declined").status_code == 200,
            store_timeout,
        ]
    )

    status = get_status(resident_client, request_id)
    assert results == [status == "approved", status == "declined", status == "timedOut"]


def test_concurrent_approvals_create_one_entry(create_client, resident, request_id):
    clients = [create_client(HouseholdMemberFactory(resident=resident)) for _ in range(4)]

    responses = run_concurrently(
        [partial(post_answer, client, request_id, "approved") for client in clients]
    )

    assert sort_status_codes(responses) == [200, 409, 409, 409]
    assert get_item_values(clients[0].get("/entries"), "requestId") == [request_id]


def test_another_household_cannot_answer(resident_client):
    assert post_answer(resident_client, EntryRequestFactory().id, "approved").status_code == 404


def test_answer_is_pushed_to_the_guard(resident_client, request_id, guard, run_task, message_log):
    post_answer(resident_client, request_id, "approved")

    run_task(deliver_outbox)

    [push] = message_log.list_messages(str(guard.id))
    assert (push.title, push.body) == ("Approved", "Sani Bello · B12")


def test_another_guard_is_not_notified_of_the_answer(db, resident_client, resident, guard):
    post_answer(resident_client, EntryRequestFactory(resident=resident).id, "approved")

    assert list_notification_titles(db, guard) == []


def test_answer_refreshes_the_guards_inbox(resident_client, request_id, guard, emitted_events):
    post_answer(resident_client, request_id, "approved")

    assert emitted_events["notification.created", get_user_room(guard.id)] == [{}]


def test_delivery_can_be_left_at_the_gate(resident_client, request_id):
    response = post_answer(resident_client, request_id, "declined", leaveAtGate=True)

    assert (response.json["status"], response.json["leaveAtGate"]) == ("declined", True)


@pytest.mark.parametrize(
    ("visitor_kind", "status"),
    [(VisitorKind.GUEST, "declined"), (VisitorKind.DELIVERY, "approved")],
)
def test_leave_at_gate_requires_a_declined_delivery(
    resident_client, resident, visitor_kind, status
):
    entry_request = EntryRequestFactory(resident=resident, visitor_kind=visitor_kind)

    response = post_answer(resident_client, entry_request.id, status, leaveAtGate=True)

    assert response.status_code == 422


@pytest.mark.parametrize(("age_seconds", "expected"), [(299, "pending"), (300, "timedOut")])
def test_request_times_out_at_five_minutes_without_a_task(
    guard_client, request_id, clock, age_seconds, expected
):
    clock.shift(age_seconds)

    assert get_status(guard_client, request_id) == expected


@pytest.mark.parametrize(("age_seconds", "expected"), [(299, 200), (300, 409), (301, 409)])
def test_answer_is_accepted_until_the_timeout(
    resident_client, request_id, clock, age_seconds, expected
):
    clock.shift(age_seconds)

    assert post_answer(resident_client, request_id, "approved").status_code == expected


def test_timeout_task_keeps_an_unexpired_request_pending(guard_client, request_id, clock, run_task):
    clock.shift(299)

    run_task(expire_entry_requests)

    assert get_status(guard_client, request_id) == "pending"


def test_timeout_task_emits_one_event(run_task, emitted_events):
    entry_request = EntryRequestFactory(created_at=NOW - timedelta(minutes=5))

    run_task(expire_entry_requests)
    run_task(expire_entry_requests)

    room = get_household_room(entry_request.household_id)
    assert emitted_events["entryRequest.changed", room] == [{"requestId": str(entry_request.id)}]


def test_cancelled_request_cannot_be_answered(guard_client, resident_client, request_id):
    guard_client.post(f"/entry-requests/{request_id}/cancel")

    assert post_answer(resident_client, request_id, "approved").status_code == 409


def test_answered_request_cannot_be_cancelled(guard_client):
    response = guard_client.post(f"/entry-requests/{EntryRequestFactory(declined=True).id}/cancel")

    assert get_error(response) == (409, "entryRequestResolved")


def test_ending_a_household_cancels_only_its_pending_requests(db, guard_client, resident):
    EntryRequestFactory(resident=resident)
    EntryRequestFactory(created_at=NOW - timedelta(minutes=1))
    EntryRequestFactory(resident=resident, created_at=NOW - timedelta(minutes=6))

    cancel_household_requests(db, resident.household_id, NOW)
    db.commit()

    statuses = get_item_values(guard_client.get("/entry-requests"), "status")
    assert statuses == ["cancelled", "pending", "timedOut"]


def test_ending_a_household_does_not_cancel_an_answered_request(db, resident):
    EntryRequestFactory(resident=resident, declined=True)

    assert cancel_household_requests(db, resident.household_id, NOW) == []


def test_move_out_keeps_a_timeout_that_is_being_stored(db, manager_client):
    entry_request = EntryRequestFactory()
    entry_request.outcome, entry_request.resolved_at = EntryRequestStatus.TIMED_OUT, NOW

    run_during_transaction(
        db, partial(manager_client.post, f"/units/{entry_request.unit_id}/move-out")
    )

    assert get_status(manager_client, entry_request.id) == "timedOut"


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(44, []), (45, ["Sani Bello is still waiting"]), (300, [])]
)
def test_household_is_reminded_once_after_45_seconds(db, run_task, resident, age_seconds, expected):
    EntryRequestFactory(resident=resident, created_at=NOW - timedelta(seconds=age_seconds))

    run_task(send_entry_request_reminders)
    run_task(send_entry_request_reminders)

    assert list_notification_titles(db, resident) == expected


def test_household_that_answered_is_not_reminded(db, run_task, resident):
    EntryRequestFactory(resident=resident, created_at=NOW - timedelta(minutes=1), declined=True)

    run_task(send_entry_request_reminders)

    assert list_notification_titles(db, resident) == []


@pytest.mark.usefixtures("request_id")
@pytest.mark.parametrize(("age_seconds", "expected"), [(299, 1), (300, 0)])
def test_push_is_dropped_after_the_timeout(run_task, message_log, clock, age_seconds, expected):
    clock.shift(age_seconds)

    run_task(deliver_outbox)

    assert len(message_log.list_messages()) == expected


def test_push_is_dropped_after_cancellation(guard_client, request_id, run_task, message_log):
    guard_client.post(f"/entry-requests/{request_id}/cancel")

    run_task(deliver_outbox)

    assert message_log.list_messages() == []


def test_request_is_answerable_when_the_push_sender_fails(
    resident_client, request_id, run_task, replace_integrations
):
    replace_integrations(push_sender=FailingSender())
    run_task(deliver_outbox)

    assert post_answer(resident_client, request_id, "approved").status_code == 200


def test_answer_does_not_wait_for_a_push_in_progress(resident_client, request_id, db):
    db.execute(select(OutboxMessage).with_for_update())

    assert post_answer(resident_client, request_id, "approved").status_code == 200
