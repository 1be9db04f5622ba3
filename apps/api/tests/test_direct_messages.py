from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.users import UserStatus
from gatepost.runtime.rooms import get_user_room
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.shifts import ShiftFactory
from tests.factories.users import ResidentFactory
from tests.support.concurrency import run_concurrently
from tests.support.direct_messages import get_send_restriction, list_messages, send_message
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


@pytest.fixture
def neighbor():
    return ResidentFactory(name="Kunle Balogun", directory_visible=True)


def test_recipient_reads_the_trimmed_message(resident_client, resident, neighbor, create_client):
    send_message(resident_client, neighbor, body="  Your lights are on ")

    response = list_messages(create_client(neighbor), resident)

    assert get_item_values(response, "body") == ["Your lights are on"]


def test_message_notifies_the_recipient(resident_client, neighbor, db):
    send_message(resident_client, neighbor)

    assert list_notification_titles(db, neighbor) == ["Message from Ada Okafor"]


def test_event_reaches_only_the_participants(resident_client, resident, neighbor, emitted_events):
    send_message(resident_client, neighbor)

    rooms = {room for name, room in emitted_events if name == "conversation.changed"}
    assert rooms == {get_user_room(resident.id), get_user_room(neighbor.id)}


@pytest.mark.parametrize(
    ("body", "expected"),
    [("😀" * 2000, 201), ("😀" * 2001, 422), (" \n ", 422), ("a\x00b", 422)],
    ids=["longest", "too_long", "blank", "nul"],
)
def test_body_has_1_to_2000_characters(resident_client, neighbor, body, expected):
    assert send_message(resident_client, neighbor, body=body).status_code == expected


def test_repeated_id_has_no_second_effect(resident_client, neighbor, db):
    message_id = send_message(resident_client, neighbor).json["id"]

    response = send_message(resident_client, neighbor, id=message_id)

    assert response.status_code == 201
    assert list_notification_titles(db, neighbor) == ["Message from Ada Okafor"]


def test_id_of_another_users_message_conflicts(resident_client, neighbor):
    response = send_message(resident_client, neighbor, id=str(DirectMessageFactory().id))

    assert get_error(response) == (409, "idConflict")


def test_concurrent_first_messages_share_one_conversation(
    manager_client, manager, resident_client, resident
):
    responses = run_concurrently(
        [
            partial(send_message, manager_client, resident),
            partial(send_message, resident_client, manager),
        ]
    )

    assert sort_status_codes(responses) == [201, 201]
    assert len(resident_client.get("/conversations").json["items"]) == 1


def test_resident_cannot_start_with_a_hidden_resident(resident_client):
    response = send_message(resident_client, ResidentFactory(directory_visible=False))

    assert get_error(response) == (404, "notFound")


def test_resident_can_answer_a_hidden_resident(resident_client, resident):
    hidden_resident = ResidentFactory(directory_visible=False)
    DirectMessageFactory(author=hidden_resident, recipient=resident)

    assert send_message(resident_client, hidden_resident).status_code == 201


def test_manager_can_start_with_a_hidden_resident(manager_client):
    assert send_message(manager_client, ResidentFactory(directory_visible=False)).status_code == 201


def test_user_of_another_estate_is_not_found(manager_client):
    other_estate_user = ResidentFactory(estate=OtherEstateFactory(), directory_visible=True)

    assert get_error(send_message(manager_client, other_estate_user)) == (404, "notFound")


def test_user_cannot_message_themselves(manager_client, manager):
    assert get_error(send_message(manager_client, manager)) == (404, "notFound")


def test_unknown_peer_is_not_found(resident_client):
    assert get_error(resident_client.get(f"/conversations/with/{uuid4()}")) == (404, "notFound")


def test_suspended_peer_receives_no_message(resident_client, resident):
    peer = ResidentFactory(status=UserStatus.SUSPENDED)
    DirectMessageFactory(author=peer, recipient=resident)

    assert get_error(send_message(resident_client, peer)) == (409, "recipientUnavailable")


def test_resident_can_message_a_guard_on_duty(resident_client, guard):
    ShiftFactory(guard=guard)

    assert send_message(resident_client, guard).status_code == 201


def test_resident_cannot_start_with_a_guard_off_duty(resident_client, guard):
    assert get_error(send_message(resident_client, guard)) == (404, "notFound")


def test_conversation_with_a_guard_off_duty_is_restricted(resident_client, resident, guard):
    DirectMessageFactory(author=resident, recipient=guard)

    assert get_send_restriction(resident_client, guard) == "guardOffDuty"


def test_guard_can_reply_to_a_resident(guard_client, guard, resident):
    DirectMessageFactory(author=resident, recipient=guard)

    assert send_message(guard_client, resident).status_code == 201


def test_guard_cannot_start_with_a_resident(guard_client, neighbor):
    assert get_error(send_message(guard_client, neighbor)) == (404, "notFound")


def test_resident_starts_at_most_20_conversations_an_hour(resident_client):
    neighbors = ResidentFactory.create_batch(21, directory_visible=True)

    responses = [send_message(resident_client, neighbor) for neighbor in neighbors]

    assert sort_status_codes(responses) == [201] * 20 + [429]


def test_messages_to_one_peer_count_as_one_conversation(resident_client, neighbor):
    responses = [send_message(resident_client, neighbor) for _ in range(21)]

    assert sort_status_codes(responses) == [201] * 21


def test_id_of_another_authors_message_to_the_same_recipient_conflicts(resident_client, neighbor):
    message = DirectMessageFactory(recipient=neighbor)

    assert get_error(send_message(resident_client, neighbor, id=message.id)) == (409, "idConflict")


def test_id_of_an_own_message_to_another_recipient_conflicts(resident_client, resident, neighbor):
    message = DirectMessageFactory(author=resident)

    assert get_error(send_message(resident_client, neighbor, id=message.id)) == (409, "idConflict")
