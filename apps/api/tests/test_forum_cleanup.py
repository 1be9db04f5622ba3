import pytest
from sqlalchemy import select

from gatepost.models.polls import Vote, VoterType
from gatepost.tasks.broadcasts import expand_broadcasts
from tests.factories.forum import AnnouncementFactory, PollFactory, ReplyFactory, TopicFactory
from tests.factories.users import ManagerFactory
from tests.support.forum import get_vote_counts, post_report, post_topic, put_vote
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_item_values


@pytest.mark.parametrize("voter_type", VoterType)
def test_move_out_does_not_disclose_a_vote_through_the_totals(
    resident, resident_client, manager_client, voter_type
):
    poll = PollFactory(voter_type=voter_type)
    put_vote(resident_client, poll, 0)

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert get_vote_counts(manager_client, poll) == [1, 0]


@pytest.mark.parametrize("voter_type", VoterType)
def test_move_out_anonymizes_the_vote(db, resident, resident_client, manager_client, voter_type):
    put_vote(resident_client, PollFactory(voter_type=voter_type), 0)

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert db.scalars(select(Vote.voter_id)).one() not in (resident.id, resident.household_id)


def test_move_out_lowers_the_read_count(resident, resident_client, manager_client):
    resident_client.post(f"/topics/{AnnouncementFactory().id}/read")

    manager_client.post(f"/units/{resident.unit_id}/move-out")

    assert get_item_values(manager_client.get("/topics"), "readHouseholdCount") == [0]


def test_account_deletion_keeps_a_closed_polls_result_without_the_voter(
    db, clock, resident, resident_client, manager_client
):
    poll = PollFactory()
    put_vote(resident_client, poll, 0)
    clock.move_to(poll.closes_at)

    resident_client.delete("/me")

    assert get_vote_counts(manager_client, poll) == [1, 0]
    assert db.scalar(select(Vote.voter_id)) != resident.id


def test_account_deletion_erases_posts_and_likes(resident, resident_client, manager_client):
    TopicFactory(author=resident)
    reply = ReplyFactory(author=resident)
    resident_client.put(f"/topics/{reply.topic_id}/like", json={"isLiked": True})

    resident_client.delete("/me")

    [topic] = manager_client.get("/topics").json["items"]
    assert (topic["id"], topic["replyCount"], topic["likeCount"]) == (str(reply.topic_id), 0, 0)


def test_account_deletion_erases_a_topics_text_and_keeps_the_replies_of_others(
    resident, resident_client, manager_client
):
    ReplyFactory(topic__author=resident)

    resident_client.delete("/me")

    [topic] = manager_client.get("/topics").json["items"]
    assert (topic["title"], topic["body"], topic["replyCount"]) == ("Deleted topic", "", 1)


def test_account_deletion_cancels_the_broadcast_of_an_announcement(
    db, run_task, resident, manager_client
):
    ManagerFactory()
    post_topic(manager_client, isAnnouncement=True)

    manager_client.delete("/me")
    run_task(expand_broadcasts)

    assert list_notification_titles(db, resident) == []


def test_poll_keeps_its_question_and_votes_after_its_authors_account_deletion(
    manager, manager_client, resident_client
):
    ManagerFactory()
    poll = PollFactory(topic__author=manager, topic__title="Repaint the gate?")
    put_vote(resident_client, poll, 0)

    manager_client.delete("/me")

    [topic] = resident_client.get("/topics").json["items"]
    assert (topic["title"], topic["authorName"]) == ("Repaint the gate?", "Deleted account")
    assert get_vote_counts(resident_client, poll) == [1, 0]


def test_account_deletion_keeps_a_report_in_the_queue_without_its_reason(
    resident_client, manager_client
):
    post_report(resident_client, TopicFactory(), reason="He insulted me, Ada Okafor")

    resident_client.delete("/me")

    assert get_item_values(manager_client.get("/moderation/queue"), "reasons") == [[""]]
