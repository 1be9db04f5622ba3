from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.tasks.broadcasts import expand_broadcasts
from tests.factories.blocks import BlockFactory
from tests.factories.forum import ReplyFactory, TopicFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.forum import post_reply, post_topic
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


@pytest.fixture
def topic_author():
    return ResidentFactory()


@pytest.fixture
def topic(topic_author):
    return TopicFactory(author=topic_author)


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(" ", 422), ("a", 201), ("🎉" * 5000, 201), ("a" * 5001, 422), ("a\0", 422)],
    ids=["blank", "1", "5000 emoji", "5001", "NUL"],
)
def test_create_reply_enforces_body_limits(resident_client, topic, body, expected_status):
    assert post_reply(resident_client, topic, body=body).status_code == expected_status


@pytest.mark.parametrize(("directory_visible", "expected_label"), [(True, "C4"), (False, None)])
def test_new_reply_has_a_unit_label_only_if_its_author_is_in_the_directory(
    create_client, topic, directory_visible, expected_label
):
    author = ResidentFactory(household__unit__label="C4", directory_visible=directory_visible)

    assert post_reply(create_client(author), topic).json["authorUnitLabel"] == expected_label


def test_replies_are_listed_newest_first(resident_client, topic):
    ReplyFactory(topic=topic, body="First", created_at=NOW - timedelta(minutes=1))
    ReplyFactory(topic=topic, body="Second")

    response = resident_client.get(f"/topics/{topic.id}/replies")

    assert get_item_values(response, "body") == ["Second", "First"]


def test_concurrent_retries_store_one_reply(create_client, resident, resident_client, topic):
    reply_id = str(uuid4())
    requests = [partial(post_reply, create_client(resident), topic, id=reply_id) for _ in range(3)]

    responses = run_concurrently(requests)

    assert sort_status_codes(responses) == [201, 201, 201]
    assert resident_client.get(f"/topics/{topic.id}").json["replyCount"] == 1


def test_reply_event_reaches_the_topics_room_without_text(resident_client, topic, emitted_events):
    reply_id = post_reply(resident_client, topic).json["id"]

    assert emitted_events["reply.created", f"record:topic:{topic.id}"] == [
        {"topicId": str(topic.id), "replyId": reply_id}
    ]


def test_reply_notifies_the_topics_author(db, resident_client, topic, topic_author):
    post_reply(resident_client, topic)

    assert list_notification_titles(db, topic_author) == ["Ada Okafor replied to your topic"]


def test_reply_to_own_topic_sends_no_notification(db, create_client, topic, topic_author):
    post_reply(create_client(topic_author), topic)

    assert list_notification_titles(db, topic_author) == []


def test_reply_of_a_blocked_user_sends_no_notification(
    db, resident, resident_client, topic, topic_author
):
    BlockFactory(blocker=topic_author, blocked=resident)

    post_reply(resident_client, topic)

    assert list_notification_titles(db, topic_author) == []


def test_blocker_neither_sees_nor_counts_the_blocked_users_reply(resident, resident_client, topic):
    author = ResidentFactory()
    ReplyFactory(topic=topic, author=author)

    BlockFactory(blocker=resident, blocked=author)

    assert resident_client.get(f"/topics/{topic.id}/replies").json["items"] == []
    assert resident_client.get(f"/topics/{topic.id}").json["replyCount"] == 0


def test_hidden_topic_accepts_no_reply(resident_client):
    assert post_reply(resident_client, TopicFactory(hidden=True)).status_code == 404


def test_deleting_a_reply_lowers_the_reply_count(resident, resident_client, topic):
    reply = ReplyFactory(topic=topic, author=resident)

    resident_client.delete(f"/replies/{reply.id}")

    assert resident_client.get(f"/topics/{topic.id}").json["replyCount"] == 0


def test_deleting_a_reply_withdraws_its_notification(db, resident_client, topic, topic_author):
    reply_id = post_reply(resident_client, topic).json["id"]

    resident_client.delete(f"/replies/{reply_id}")

    assert list_notification_titles(db, topic_author) == []


def test_deleting_a_topic_withdraws_the_notifications_of_its_replies(
    db, create_client, resident_client, topic, topic_author
):
    post_reply(resident_client, topic)

    create_client(topic_author).delete(f"/topics/{topic.id}")

    assert list_notification_titles(db, topic_author) == []


def test_deleting_a_reply_keeps_the_notifications_of_a_topic_with_the_same_id(
    db, run_task, resident, resident_client, manager_client, topic
):
    announcement_id = post_topic(manager_client, title="Water off", isAnnouncement=True).json["id"]
    run_task(expand_broadcasts)
    post_reply(resident_client, topic, id=announcement_id)

    resident_client.delete(f"/replies/{announcement_id}")

    assert list_notification_titles(db, resident) == ["Water off"]


def test_topics_author_cannot_delete_another_authors_reply(create_client, topic, topic_author):
    reply = ReplyFactory(topic=topic)

    assert create_client(topic_author).delete(f"/replies/{reply.id}").status_code == 404


def test_list_omits_the_replies_of_another_topic(resident_client, topic):
    ReplyFactory()

    assert resident_client.get(f"/topics/{topic.id}/replies").json["items"] == []


def test_replies_of_a_hidden_topic_are_not_found(resident_client):
    reply = ReplyFactory(topic__hidden=True)

    assert resident_client.get(f"/topics/{reply.topic_id}/replies").status_code == 404


def test_id_of_another_authors_reply_conflicts(resident_client, topic):
    response = post_reply(resident_client, topic, id=ReplyFactory(topic=topic).id)

    assert get_error(response) == (409, "idConflict")


def test_id_of_an_own_reply_to_another_topic_conflicts(resident, resident_client, topic):
    response = post_reply(resident_client, topic, id=ReplyFactory(author=resident).id)

    assert get_error(response) == (409, "idConflict")


def test_blocks_with_third_users_do_not_prevent_the_notification(
    db, resident, resident_client, topic, topic_author
):
    BlockFactory(blocker=topic_author)
    BlockFactory(blocked=resident)

    post_reply(resident_client, topic)

    assert list_notification_titles(db, topic_author) == ["Ada Okafor replied to your topic"]


def test_deleting_a_topic_keeps_the_notifications_of_other_topics(
    db, resident, resident_client, topic, topic_author
):
    post_reply(resident_client, topic)

    resident_client.delete(f"/topics/{TopicFactory(author=resident).id}")

    assert list_notification_titles(db, topic_author) == ["Ada Okafor replied to your topic"]
