from datetime import timedelta

import pytest

from gatepost.services.direct_messages import erase_user_messages
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.direct_messages import get_conversation_path, list_messages, send_message
from tests.support.responses import get_item_values
from tests.support.statements import record_statements


def count_unread_messages(client):
    return client.get("/conversations/unread-count").json["unreadCount"]


def test_new_message_moves_its_conversation_to_the_top(resident_client, resident, manager, clock):
    DirectMessageFactory(author=manager, recipient=resident, body="First")
    DirectMessageFactory(recipient=resident, body="Second", created_at=NOW + timedelta(minutes=1))
    clock.shift(timedelta(minutes=2))

    send_message(resident_client, manager, body="Third")

    messages = get_item_values(resident_client.get("/conversations"), "lastMessage")
    assert [message["body"] for message in messages] == ["Third", "Second"]


def test_unread_count_excludes_own_messages(resident_client, resident, manager):
    DirectMessageFactory.create_batch(2, author=manager, recipient=resident)
    DirectMessageFactory(author=resident, recipient=manager)

    assert get_item_values(resident_client.get("/conversations"), "unreadCount") == [2]


def test_reading_clears_only_that_conversation(resident_client, resident, manager):
    DirectMessageFactory.create_batch(2, author=manager, recipient=resident)
    DirectMessageFactory(recipient=resident)

    resident_client.post(f"{get_conversation_path(manager)}/read")

    assert count_unread_messages(resident_client) == 1


def test_author_cannot_mark_a_message_read_for_its_recipient(
    resident_client, resident, manager_client, manager
):
    DirectMessageFactory(author=manager, recipient=resident)

    manager_client.post(f"{get_conversation_path(resident)}/read")

    assert count_unread_messages(resident_client) == 1


def test_reading_marks_the_inbox_item_read(resident_client, resident, manager_client, manager):
    send_message(manager_client, resident)

    resident_client.post(f"{get_conversation_path(manager)}/read")

    assert get_item_values(resident_client.get("/notifications"), "readAt") == [
        "2027-01-09T13:05:00Z"
    ]


def test_messages_of_both_directions_are_paged_newest_first(resident_client, resident, manager):
    DirectMessageFactory(author=manager, recipient=resident, body="Older")
    DirectMessageFactory(author=resident, recipient=manager, created_at=NOW + timedelta(minutes=1))
    cursor = list_messages(resident_client, manager, limit=1).json["nextCursor"]

    response = list_messages(resident_client, manager, cursor=cursor)

    assert get_item_values(response, "body") == ["Older"]


def test_messages_with_an_unreachable_peer_are_not_found(resident_client):
    assert (
        list_messages(resident_client, ResidentFactory(directory_visible=False)).status_code == 404
    )


def test_manager_reads_no_conversation_between_others(manager_client, resident):
    DirectMessageFactory(author=resident)

    assert manager_client.get("/conversations").json["items"] == []
    assert list_messages(manager_client, resident).json["items"] == []


@pytest.mark.parametrize(
    ("role", "expected"), [("resident", None), ("guard", "C4"), ("manager", "C4")]
)
def test_only_staff_see_the_unit_of_a_hidden_resident(request, create_client, role, expected):
    viewer = request.getfixturevalue(role)
    author = ResidentFactory(directory_visible=False, household__unit__label="C4")
    DirectMessageFactory(author=author, recipient=viewer)

    [peer] = get_item_values(create_client(viewer).get("/conversations"), "peer")

    assert peer["unitLabel"] == expected


def test_removed_message_has_no_text(resident_client, resident, manager):
    DirectMessageFactory(author=manager, recipient=resident, body="Insult", removed_at=NOW)

    assert "Insult" not in list_messages(resident_client, manager).text
    assert "Insult" not in resident_client.get("/conversations").text


def test_erasure_keeps_the_messages_of_the_peer(db, resident, manager, manager_client):
    DirectMessageFactory(author=resident, recipient=manager, created_at=NOW - timedelta(minutes=1))
    DirectMessageFactory(author=manager, recipient=resident, body="Noted")

    erase_user_messages(db, resident.id, NOW)
    db.commit()

    assert get_item_values(list_messages(manager_client, resident), "body") == ["Noted", ""]


def test_list_takes_two_statements(resident_client, resident, runtime):
    DirectMessageFactory.create_batch(3, recipient=resident)

    with record_statements(runtime.engine) as statements:
        resident_client.get("/conversations")

    assert len(statements) == 2


def test_unread_count_omits_messages_to_others(resident_client):
    DirectMessageFactory()

    assert count_unread_messages(resident_client) == 0


def test_reading_keeps_the_peers_messages_to_others_unread(
    resident_client, manager, guard_client, guard
):
    DirectMessageFactory(author=manager, recipient=guard)

    resident_client.post(f"{get_conversation_path(manager)}/read")

    assert count_unread_messages(guard_client) == 1


def test_reading_keeps_the_inbox_item_of_another_conversation_unread(
    resident_client, resident, manager_client, guard
):
    send_message(manager_client, resident)

    resident_client.post(f"{get_conversation_path(guard)}/read")

    assert get_item_values(resident_client.get("/notifications"), "readAt") == [None]


def test_hidden_residents_conversation_with_another_user_does_not_expose_them(resident_client):
    hidden_resident = ResidentFactory(directory_visible=False)
    DirectMessageFactory(author=hidden_resident)

    assert resident_client.get(get_conversation_path(hidden_resident)).status_code == 404


@pytest.mark.usefixtures("guard")
def test_conversation_describes_the_requested_peer(manager_client, worker):
    response = manager_client.get(get_conversation_path(worker))

    assert response.json["peer"]["name"] == "Tunde Bakare"
