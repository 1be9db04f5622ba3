from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.topics import Reply
from gatepost.schemas.reports import CreateReportRequest
from gatepost.services.reports import create_report
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.forum import (
    AnnouncementFactory,
    ManagerTopicFactory,
    PollFactory,
    ReplyFactory,
    TopicFactory,
)
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently, run_during_transaction
from tests.support.forum import build_target_body, post_reply, post_report, report_as_new_residents
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


def get_reply_count(client, reply):
    return client.get(f"/topics/{reply.topic_id}").json["replyCount"]


@pytest.mark.parametrize(("reporter_count", "expected_reply_count"), [(2, 1), (3, 0)])
def test_third_reporter_lowers_the_reply_count(
    create_client, resident_client, reporter_count, expected_reply_count
):
    reply = ReplyFactory()

    report_as_new_residents(create_client, reply, reporter_count)

    assert get_reply_count(resident_client, reply) == expected_reply_count


def test_one_resident_reporting_three_times_counts_once(resident_client, manager_client):
    reply = ReplyFactory()

    responses = [post_report(resident_client, reply) for _ in range(3)]

    assert sort_status_codes(responses) == [201, 201, 201]
    assert get_reply_count(resident_client, reply) == 1
    assert get_item_values(manager_client.get("/moderation/queue"), "reasons") == [["Spam"]]


def test_three_concurrent_reporters_hide_the_reply(create_client, resident_client):
    reply = ReplyFactory()
    requests = [partial(post_report, create_client(ResidentFactory()), reply) for _ in range(3)]

    responses = run_concurrently(requests)

    assert sort_status_codes(responses) == [201, 201, 201]
    assert resident_client.get(f"/topics/{reply.topic_id}/replies").json["items"] == []


@pytest.mark.parametrize(
    "path", ["/topics", "/topics?search=offensive", "/topics/{id}", "/topics/{id}/replies", "/home"]
)
def test_hidden_topics_text_is_in_no_response_even_to_its_author(
    create_client, resident, resident_client, path
):
    topic = TopicFactory(author=resident, title="Offensive title", body="Offensive body")
    report_as_new_residents(create_client, topic, 3)

    response = resident_client.get(path.format(id=topic.id))

    assert "Offensive" not in response.text


def test_third_report_counts_an_uncommitted_second_one(db, create_client, resident, manager_client):
    reply = ReplyFactory()
    report_as_new_residents(create_client, reply, 1)
    third_client = create_client(ResidentFactory())
    second_report = CreateReportRequest(id=uuid4(), reason="Spam", **build_target_body(reply))
    create_report(db, resident, second_report, NOW)

    run_during_transaction(db, partial(post_report, third_client, reply))

    assert get_reply_count(manager_client, reply) == 0


def test_repeated_create_does_not_return_a_hidden_reply(resident, resident_client):
    topic = TopicFactory()
    reply = ReplyFactory(topic=topic, author=resident, hidden=True)

    assert get_error(post_reply(resident_client, topic, id=str(reply.id))) == (409, "idConflict")


def test_hiding_a_reply_withdraws_its_notification(db, create_client, resident, manager_client):
    reply_id = post_reply(manager_client, TopicFactory(author=resident)).json["id"]

    report_as_new_residents(create_client, db.get(Reply, reply_id), 3)

    assert list_notification_titles(db, resident) == []


def test_three_reports_do_not_hide_an_announcement(create_client, resident_client):
    announcement = AnnouncementFactory()

    report_as_new_residents(create_client, announcement, 3)

    assert resident_client.get(f"/topics/{announcement.id}").status_code == 200


def test_three_reports_do_not_hide_a_poll(create_client, resident_client):
    topic = ManagerTopicFactory()
    PollFactory(topic=topic)

    report_as_new_residents(create_client, topic, 3)

    assert resident_client.get(f"/polls/{topic.id}").status_code == 200


def test_reported_announcement_enters_the_queue(create_client, manager_client):
    report_as_new_residents(create_client, AnnouncementFactory(), 3)

    assert get_item_values(manager_client.get("/moderation/queue"), "hidden") == [False]


def test_manager_still_reads_a_hidden_reply(create_client, manager_client):
    reply = ReplyFactory()
    report_as_new_residents(create_client, reply, 3)

    response = manager_client.get(f"/topics/{reply.topic_id}/replies")

    assert get_item_values(response, "hidden") == [True]


def test_managers_are_notified_of_the_first_report_and_of_hiding(db, create_client, manager):
    report_as_new_residents(create_client, ReplyFactory(), 4)

    assert list_notification_titles(db, manager) == [
        "A post is hidden until you review it",
        "New report to review",
    ]


def test_author_is_notified_when_their_post_is_hidden(db, create_client, resident):
    report_as_new_residents(create_client, TopicFactory(author=resident), 3)

    assert list_notification_titles(db, resident) == ["Your post is hidden for now"]


def test_author_cannot_report_their_own_post(resident, resident_client):
    response = post_report(resident_client, TopicFactory(author=resident))

    assert get_error(response) == (409, "ownPostReported")


def test_id_of_another_users_report_conflicts(resident_client, manager_client):
    topic = TopicFactory()
    report_id = post_report(manager_client, topic).json["id"]

    assert get_error(post_report(resident_client, topic, id=report_id)) == (409, "idConflict")


def test_report_requires_a_reason(resident_client):
    assert post_report(resident_client, TopicFactory(), reason=" ").status_code == 422


def test_post_of_another_estate_cannot_be_reported(resident_client):
    reply = ReplyFactory(estate=OtherEstateFactory())

    assert post_report(resident_client, reply).status_code == 404


def test_guard_can_report_a_received_direct_message(guard, guard_client):
    assert post_report(guard_client, DirectMessageFactory(recipient=guard)).status_code == 201


def test_guard_cannot_report_a_post(guard_client):
    assert post_report(guard_client, TopicFactory()).status_code == 403


def test_only_the_recipient_can_report_a_direct_message(create_client, resident, manager):
    author = ResidentFactory()
    message = DirectMessageFactory(author=author, recipient=resident)
    users = [author, ResidentFactory(), manager, resident]

    responses = [post_report(create_client(user), message) for user in users]

    assert [response.status_code for response in responses] == [404, 404, 404, 201]


def test_reports_of_other_topics_do_not_count_towards_hiding(create_client, resident_client):
    other_topic, topic = TopicFactory.create_batch(2)
    report_as_new_residents(create_client, other_topic, 2)

    report_as_new_residents(create_client, topic, 1)

    assert resident_client.get(f"/topics/{topic.id}").status_code == 200
