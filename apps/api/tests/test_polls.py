from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.polls import ChoiceType, VoterType
from gatepost.tasks.broadcasts import expand_broadcasts
from tests.factories.blocks import BlockFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.forum import PollFactory, TopicFactory
from tests.factories.users import HouseholdMemberFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.forum import get_vote_counts, put_vote
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values, sort_status_codes


def post_poll(client, **fields):
    body = {
        "id": str(uuid4()),
        "title": "Repaint the gate?",
        "options": ["Yes", "No"],
        "choiceType": "single",
        "voterType": "household",
        "closesAt": "2027-01-16T17:00:00Z",
    }
    return client.post("/polls", json=body | fields)


def test_poll_appears_in_the_forum(resident_client, manager_client):
    post_poll(manager_client)

    [topic] = resident_client.get("/topics").json["items"]

    assert (topic["title"], topic["pollClosesAt"]) == ("Repaint the gate?", "2027-01-16T17:00:00Z")


def test_poll_keeps_the_order_of_its_options(manager_client):
    response = post_poll(manager_client, options=["Red", "Blue", "Green"])

    assert [option["label"] for option in response.json["options"]] == ["Red", "Blue", "Green"]


def test_repeated_create_notifies_each_resident_once(db, run_task, resident, manager_client):
    poll_id = str(uuid4())
    responses = [post_poll(manager_client, id=poll_id) for _ in range(2)]

    run_task(expand_broadcasts)

    assert sort_status_codes(responses) == [201, 201]
    assert list_notification_titles(db, resident) == ["New poll: have your say"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"options": ["a"]}, (422, "invalidInput")),
        ({"options": list("abcdefghij")}, (201, None)),
        ({"options": list("abcdefghijk")}, (422, "invalidInput")),
        ({"options": ["Yes", " "]}, (422, "invalidInput")),
        ({"options": ["Yes", " yes"]}, (422, "pollOptionRepeated")),
        ({"closesAt": NOW.isoformat()}, (422, "pollClosingTimePassed")),
    ],
)
def test_create_poll_validates_its_input(manager_client, fields, expected):
    assert get_error(post_poll(manager_client, **fields)) == expected


def test_resident_sees_no_results_before_voting(create_client, resident_client):
    poll = PollFactory()
    put_vote(create_client(ResidentFactory()), poll, 0)

    assert get_vote_counts(resident_client, poll) == [None, None]
    assert resident_client.get(f"/polls/{poll.topic_id}").json["turnout"] is None


def test_resident_sees_results_after_the_closing_time(clock, create_client, resident_client):
    poll = PollFactory()
    put_vote(create_client(ResidentFactory()), poll, 0)

    clock.move_to(poll.closes_at)

    assert get_vote_counts(resident_client, poll) == [1, 0]


@pytest.mark.parametrize(
    ("voter_type", "expected_turnout"),
    [
        (VoterType.HOUSEHOLD, {"voterCount": 1, "eligibleCount": 2}),
        (VoterType.RESIDENT, {"voterCount": 2, "eligibleCount": 3}),
    ],
)
def test_turnout_follows_the_voter_type(
    create_client, resident, resident_client, voter_type, expected_turnout
):
    poll = PollFactory(voter_type=voter_type)
    ResidentFactory()
    ResidentFactory(estate=OtherEstateFactory())
    put_vote(create_client(HouseholdMemberFactory(resident=resident)), poll, 0)

    assert put_vote(resident_client, poll, 0).json["turnout"] == expected_turnout


def test_turnout_of_a_closed_poll_ignores_a_later_resident(clock, resident_client):
    poll = PollFactory()
    put_vote(resident_client, poll, 0)
    clock.move_to(poll.closes_at)

    ResidentFactory()

    assert resident_client.get(f"/polls/{poll.topic_id}").json["turnout"]["eligibleCount"] == 1


def test_two_members_voting_at_once_count_once(create_client, resident, manager_client):
    poll = PollFactory(voter_type=VoterType.HOUSEHOLD)
    members = [resident, HouseholdMemberFactory(resident=resident)]
    requests = [
        partial(put_vote, create_client(member), poll, index)
        for index, member in enumerate(members)
    ]

    responses = run_concurrently(requests)

    assert sort_status_codes(responses) == [200, 200]
    assert sorted(get_vote_counts(manager_client, poll)) == [0, 1]


def test_has_voted_is_true_for_another_member_of_the_household(
    create_client, resident, resident_client
):
    poll = PollFactory(voter_type=VoterType.HOUSEHOLD)

    put_vote(create_client(HouseholdMemberFactory(resident=resident)), poll, 0)

    assert get_item_values(resident_client.get("/topics"), "hasVoted") == [True]


def test_changed_vote_replaces_the_earlier_one(resident_client):
    poll = PollFactory()
    put_vote(resident_client, poll, 0)

    put_vote(resident_client, poll, 1)

    assert get_vote_counts(resident_client, poll) == [0, 1]


def test_multiple_choice_vote_counts_once_for_each_option(create_client, resident_client):
    poll = PollFactory(choice_type=ChoiceType.MULTIPLE)
    put_vote(create_client(ResidentFactory()), poll, 0)

    put_vote(resident_client, poll, 0, 1, 1)

    assert get_vote_counts(resident_client, poll) == [2, 1]


@pytest.mark.parametrize(
    ("option_indexes", "expected_code"), [([], "invalidInput"), ([0, 1], "pollIsSingleChoice")]
)
def test_single_choice_vote_requires_one_option(resident_client, option_indexes, expected_code):
    response = put_vote(resident_client, PollFactory(), *option_indexes)

    assert get_error(response) == (422, expected_code)


def test_option_of_another_poll_is_rejected(resident_client, manager_client):
    poll, other_poll = PollFactory.create_batch(2)
    body = {"optionIds": [str(other_poll.options[0].id)]}

    response = resident_client.put(f"/polls/{poll.topic_id}/vote", json=body)

    assert response.status_code == 404
    assert get_vote_counts(manager_client, other_poll) == [0, 0]


@pytest.mark.parametrize(
    ("offset", "expected"),
    [(timedelta(seconds=-1), (200, None)), (timedelta(0), (409, "pollClosed"))],
)
def test_vote_is_rejected_from_the_closing_time_without_any_task(
    clock, resident_client, offset, expected
):
    poll = PollFactory()
    clock.move_to(poll.closes_at + offset)

    assert get_error(put_vote(resident_client, poll, 0)) == expected


def test_early_close_rejects_a_vote_that_started_before_it(clock, resident_client, manager_client):
    poll = PollFactory()
    clock.shift(timedelta(seconds=1))
    manager_client.post(f"/polls/{poll.topic_id}/close")
    clock.move_to(NOW)

    assert get_error(put_vote(resident_client, poll, 0)) == (409, "pollClosed")


def test_closed_poll_cannot_be_closed_again(manager_client):
    response = manager_client.post(f"/polls/{PollFactory(closes_at=NOW).topic_id}/close")

    assert get_error(response) == (409, "pollClosed")


@pytest.mark.parametrize("viewer_fixture", ["resident_client", "manager_client"])
def test_responses_are_identical_when_two_other_households_swap_votes(
    request, create_client, resident_client, viewer_fixture
):
    viewer_client = request.getfixturevalue(viewer_fixture)
    poll = PollFactory(voter_type=VoterType.HOUSEHOLD)
    paths = ["/topics", f"/topics/{poll.topic_id}", f"/polls/{poll.topic_id}"]
    first_client, second_client = (create_client(ResidentFactory()) for _ in range(2))
    put_vote(resident_client, poll, 0)
    put_vote(first_client, poll, 0)
    put_vote(second_client, poll, 1)
    responses_before = [viewer_client.get(path).json for path in paths]

    put_vote(first_client, poll, 1)
    put_vote(second_client, poll, 0)

    assert [viewer_client.get(path).json for path in paths] == responses_before


def test_vote_event_names_neither_voter_nor_option(resident_client, emitted_events):
    poll = PollFactory()

    put_vote(resident_client, poll, 0)

    assert emitted_events == {
        ("poll.changed", f"record:topic:{poll.topic_id}"): [{"topicId": str(poll.topic_id)}]
    }


def test_resident_who_blocked_the_manager_can_vote(resident, manager, resident_client):
    BlockFactory(blocker=resident, blocked=manager)

    assert put_vote(resident_client, PollFactory(topic__author=manager), 0).status_code == 200


def test_poll_of_another_estate_is_not_found(resident_client, manager_client):
    poll = PollFactory(topic__estate=OtherEstateFactory())

    responses = [
        resident_client.get(f"/polls/{poll.topic_id}"),
        put_vote(resident_client, poll, 0),
        manager_client.post(f"/polls/{poll.topic_id}/close"),
    ]

    assert sort_status_codes(responses) == [404, 404, 404]


def test_id_of_another_authors_poll_conflicts(manager_client):
    assert get_error(post_poll(manager_client, id=PollFactory().topic_id)) == (409, "idConflict")


def test_topic_without_a_poll_has_no_poll(resident_client):
    PollFactory()

    assert resident_client.get(f"/polls/{TopicFactory().id}").status_code == 404
