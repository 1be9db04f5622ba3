from datetime import timedelta

import pytest
from sqlalchemy import select

from gatepost.models.audit_events import AuditEvent
from gatepost.services.moderation import count_moderation_items
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.forum import ReplyFactory, TopicFactory
from tests.factories.users import ManagerFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.forum import build_target_body, post_report, report_as_new_residents
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def reply():
    return ReplyFactory(author__name="Kunle Balogun", body="Cheap loans!")


@pytest.fixture
def message(resident):
    return DirectMessageFactory(author=ResidentFactory(), recipient=resident, body="Pay up.")


def review_target(client, action, target):
    return client.post(f"/moderation/{action}", json=build_target_body(target))


def list_reply_bodies(client, reply):
    return get_item_values(client.get(f"/topics/{reply.topic_id}/replies"), "body")


def list_queue_bodies(client):
    return get_item_values(client.get("/moderation/queue"), "body")


def test_queue_shows_a_post_once_with_its_author_and_reasons(create_client, manager_client, reply):
    report_as_new_residents(create_client, reply, 3)

    [item] = manager_client.get("/moderation/queue").json["items"]

    assert (item["body"], item["authorName"]) == ("Cheap loans!", "Kunle Balogun")
    assert (item["reasons"], item["hidden"]) == (["Spam", "Spam", "Spam"], True)


def test_queue_pages_by_target_in_order_of_first_report(
    clock, create_client, manager_client, reply
):
    for target in (reply, TopicFactory(body="Second"), reply):
        clock.shift(timedelta(minutes=1))
        report_as_new_residents(create_client, target, 1)

    first_page = manager_client.get("/moderation/queue?limit=1")
    next_page = manager_client.get(f"/moderation/queue?cursor={first_page.json['nextCursor']}")

    assert get_item_values(first_page, "reasons") == [["Spam", "Spam"]]
    assert get_item_values(next_page, "body") == ["Second"]


def test_item_count_is_of_targets(db, create_client, manager, reply):
    report_as_new_residents(create_client, reply, 2)

    assert count_moderation_items(db, manager) == 1


def test_queue_omits_another_estates_reports(create_client, reply):
    report_as_new_residents(create_client, reply, 1)

    assert list_queue_bodies(create_client(ManagerFactory(estate=OtherEstateFactory()))) == []


def test_restore_shows_the_post(create_client, resident_client, manager_client, reply):
    report_as_new_residents(create_client, reply, 3)

    review_target(manager_client, "restore", reply)

    assert list_reply_bodies(resident_client, reply) == ["Cheap loans!"]


@pytest.mark.parametrize("action", ["restore", "remove"])
@pytest.mark.parametrize("target_fixture", ["reply", "message"])
def test_review_empties_the_queue(request, resident_client, manager_client, target_fixture, action):
    target = request.getfixturevalue(target_fixture)
    post_report(resident_client, target)

    review_target(manager_client, action, target)

    assert list_queue_bodies(manager_client) == []


def test_same_reporters_cannot_hide_a_restored_post(
    create_client, resident_client, manager_client, reply
):
    reporter_clients = report_as_new_residents(create_client, reply, 3)
    review_target(manager_client, "restore", reply)

    for client in reporter_clients:
        post_report(client, reply)

    assert list_reply_bodies(resident_client, reply) == ["Cheap loans!"]


@pytest.mark.parametrize(("reporter_count", "expected_bodies"), [(2, ["Cheap loans!"]), (3, [])])
def test_restored_post_is_hidden_again_only_by_three_new_reporters(
    create_client, resident_client, manager_client, reply, reporter_count, expected_bodies
):
    report_as_new_residents(create_client, reply, 3)
    review_target(manager_client, "restore", reply)

    report_as_new_residents(create_client, reply, reporter_count)

    assert list_reply_bodies(resident_client, reply) == expected_bodies


def test_second_restore_is_rejected(create_client, manager_client, reply):
    report_as_new_residents(create_client, reply, 1)
    review_target(manager_client, "restore", reply)

    response = review_target(manager_client, "restore", reply)

    assert get_error(response) == (409, "reportsAlreadyResolved")


def test_remove_deletes_the_post(create_client, manager_client, reply):
    report_as_new_residents(create_client, reply, 1)

    review_target(manager_client, "remove", reply)

    assert list_reply_bodies(manager_client, reply) == []


def test_removing_an_unreported_post_notifies_its_author(db, resident, manager_client):
    review_target(manager_client, "remove", TopicFactory(author=resident))

    assert list_notification_titles(db, resident) == ["Your post was removed"]


def test_deleting_a_topic_takes_its_replies_out_of_the_queue(
    resident, resident_client, manager_client
):
    reply = ReplyFactory(topic__author=resident)
    post_report(resident_client, reply)

    resident_client.delete(f"/topics/{reply.topic_id}")

    assert list_queue_bodies(manager_client) == []


@pytest.mark.parametrize(
    ("action", "expected_action"), [("restore", "contentRestored"), ("remove", "contentRemoved")]
)
def test_review_is_audited(db, resident_client, manager_client, reply, action, expected_action):
    post_report(resident_client, reply)

    review_target(manager_client, action, reply)

    events = db.execute(select(AuditEvent.action, AuditEvent.subject_user_id)).all()
    assert events == [(expected_action, reply.author_id)]


@pytest.mark.parametrize("action", ["restore", "remove"])
def test_manager_cannot_review_another_estates_post(manager_client, action):
    topic = TopicFactory(estate=OtherEstateFactory())

    assert review_target(manager_client, action, topic).status_code == 404


def test_queue_shows_only_the_reported_direct_message(
    resident, resident_client, manager_client, message
):
    DirectMessageFactory(author=ResidentFactory(), recipient=resident, body="Private")

    post_report(resident_client, message)

    assert list_queue_bodies(manager_client) == ["Pay up."]


def test_remove_marks_a_reported_direct_message(db, resident_client, manager_client, message):
    post_report(resident_client, message)

    review_target(manager_client, "remove", message)

    db.refresh(message)
    assert message.removed_at == NOW


def test_account_deletion_takes_the_authors_message_out_of_the_queue(
    resident, resident_client, manager, manager_client
):
    post_report(manager_client, DirectMessageFactory(author=resident, recipient=manager))

    resident_client.delete("/me")

    assert list_queue_bodies(manager_client) == []


def test_unreported_direct_message_cannot_be_removed(manager_client, message):
    assert review_target(manager_client, "remove", message).status_code == 404


def test_removing_a_direct_message_refreshes_both_conversations(
    resident_client, manager_client, message, emitted_events
):
    post_report(resident_client, message)

    review_target(manager_client, "remove", message)

    rooms = {room for event_name, room in emitted_events if event_name == "conversation.changed"}
    assert rooms == {f"user:{message.author_id}", f"user:{message.recipient_id}"}


def test_report_of_another_target_does_not_expose_a_direct_message(
    resident_client, manager_client, message, reply
):
    post_report(resident_client, reply)

    assert review_target(manager_client, "remove", message).status_code == 404


def test_kept_direct_message_cannot_be_removed(resident_client, manager_client, message):
    post_report(resident_client, message)
    review_target(manager_client, "restore", message)

    assert review_target(manager_client, "remove", message).status_code == 404


def test_restore_keeps_the_reports_of_another_post(resident_client, manager_client, reply):
    other_reply = ReplyFactory()
    post_report(resident_client, reply)
    post_report(resident_client, other_reply)

    review_target(manager_client, "restore", other_reply)

    assert list_queue_bodies(manager_client) == ["Cheap loans!"]


def test_removed_direct_message_cannot_be_reported(resident, resident_client):
    message = DirectMessageFactory(recipient=resident, removed_at=NOW)

    assert post_report(resident_client, message).status_code == 404
