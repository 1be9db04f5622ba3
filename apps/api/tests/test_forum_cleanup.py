from sqlalchemy import select

from gatepost.models.polls import Vote, VoterType
from gatepost.services.forum_cleanup import clear_household_forum_data, erase_user_forum_data
from tests.factories.forum import AnnouncementFactory, PollFactory, ReplyFactory, TopicFactory
from tests.support.clock import NOW
from tests.support.forum import get_vote_counts, post_report, put_vote
from tests.support.responses import get_item_values


def test_move_out_withdraws_the_households_vote_from_an_open_poll(
    db, resident, resident_client, manager_client
):
    poll = PollFactory(voter_type=VoterType.HOUSEHOLD)
    put_vote(resident_client, poll, 0)

    clear_household_forum_data(db, resident.household_id, NOW)
    db.commit()

    assert get_vote_counts(manager_client, poll) == [0, 0]


def test_move_out_lowers_the_read_count(db, resident, resident_client, manager_client):
    resident_client.post(f"/topics/{AnnouncementFactory().id}/read")

    clear_household_forum_data(db, resident.household_id, NOW)
    db.commit()

    assert get_item_values(manager_client.get("/topics"), "readHouseholdCount") == [0]


def test_account_deletion_keeps_a_closed_polls_result_without_the_voter(
    db, resident, resident_client, manager_client
):
    poll = PollFactory()
    put_vote(resident_client, poll, 0)

    erase_user_forum_data(db, resident.id, poll.closes_at)
    db.commit()

    assert get_vote_counts(manager_client, poll) == [1, 0]
    assert db.scalar(select(Vote.voter_id)) != resident.id


def test_account_deletion_erases_posts_and_likes(db, resident, resident_client, manager_client):
    TopicFactory(author=resident)
    reply = ReplyFactory(author=resident)
    resident_client.put(f"/topics/{reply.topic_id}/like", json={"isLiked": True})

    erase_user_forum_data(db, resident.id, NOW)
    db.commit()

    [topic] = manager_client.get("/topics").json["items"]
    assert (topic["id"], topic["replyCount"], topic["likeCount"]) == (str(reply.topic_id), 0, 0)


def test_account_deletion_keeps_a_report_in_the_queue_without_its_reason(
    db, resident, resident_client, manager_client
):
    post_report(resident_client, TopicFactory(), reason="He insulted me, Ada Okafor")

    erase_user_forum_data(db, resident.id, NOW)
    db.commit()

    assert get_item_values(manager_client.get("/moderation/queue"), "reasons") == [[""]]
