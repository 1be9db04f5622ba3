from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.blocks import BlockFactory
from tests.factories.estates import OtherEstateFactory
from tests.factories.forum import AnnouncementFactory, ReplyFactory, TopicFactory
from tests.factories.users import ResidentFactory
from tests.support.clock import NOW
from tests.support.forum import post_topic
from tests.support.responses import get_error, get_item_values
from tests.support.statements import record_statements


def test_create_topic_stores_trimmed_text_under_the_authors_name(resident_client):
    topic = post_topic(resident_client, title="  Lost keys ", body="\nOn a ring. ").json

    assert (topic["title"], topic["body"]) == ("Lost keys", "On a ring.")
    assert (topic["authorName"], topic["replyCount"], topic["pinned"]) == ("Ada Okafor", 0, False)


@pytest.mark.parametrize(
    ("field", "value", "expected_status"),
    [
        pytest.param("title", " ab ", 422, id="title of 2 after trimming"),
        pytest.param("title", "🎉🎉", 422, id="title of 2 emoji"),
        pytest.param("title", "abc", 201, id="title of 3"),
        pytest.param("title", f" {'🎉' * 120} ", 201, id="title of 120 emoji"),
        pytest.param("title", "a" * 121, 422, id="title of 121"),
        pytest.param("title", "ab\0c", 422, id="title with NUL"),
        pytest.param("body", " \n ", 422, id="blank body"),
        pytest.param("body", "a", 201, id="body of 1"),
        pytest.param("body", f" {'🎉' * 5000} ", 201, id="body of 5000 emoji"),
        pytest.param("body", "a" * 5001, 422, id="body of 5001"),
        pytest.param("body", "a\0", 422, id="body with NUL"),
    ],
)
def test_create_topic_enforces_text_limits(resident_client, field, value, expected_status):
    assert post_topic(resident_client, **{field: value}).status_code == expected_status


def test_repeated_create_stores_one_topic(resident_client):
    topic_id = str(uuid4())
    post_topic(resident_client, id=topic_id)

    response = post_topic(resident_client, id=topic_id)

    assert response.status_code == 201
    assert get_item_values(resident_client.get("/topics"), "id") == [topic_id]


def test_create_topic_rejects_another_authors_id(resident_client):
    response = post_topic(resident_client, id=str(TopicFactory().id))

    assert get_error(response) == (409, "idConflict")


def test_list_pages_through_pinned_announcements_then_newest_topics(resident_client):
    AnnouncementFactory(title="Pinned", created_at=NOW - timedelta(days=9))
    AnnouncementFactory(title="Unpinned", pinned=False, created_at=NOW - timedelta(days=1))
    TopicFactory(title="Newest")

    first_page = resident_client.get("/topics?limit=1")
    next_page = resident_client.get(f"/topics?cursor={first_page.json['nextCursor']}")

    assert get_item_values(first_page, "title") == ["Pinned"]
    assert get_item_values(next_page, "title") == ["Newest", "Unpinned"]


def test_list_runs_one_statement_after_authentication(runtime, resident_client):
    ReplyFactory.create_batch(3)

    with record_statements(runtime.engine) as statements:
        resident_client.get("/topics")

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("olasubomi", ["Thanks, Ọláṣubọ̀mí"]),
        ("LADDER thanks", ["Thanks, Ọláṣubọ̀mí"]),
        ("%", ["50% off"]),
        ("_", ["Wi-Fi"]),
        ("ladder sale", []),
    ],
)
def test_search_matches_every_word_in_title_or_body(resident_client, search, expected_titles):
    TopicFactory(title="Thanks, Ọláṣubọ̀mí", body="For the ladder.")
    TopicFactory(title="50% off", body="Garage sale.")
    TopicFactory(title="Wi-Fi", body="Join palm_grove.")

    response = resident_client.get("/topics", query_string={"search": search})

    assert get_item_values(response, "title") == expected_titles


@pytest.mark.parametrize(("directory_visible", "expected_label"), [(True, "C4"), (False, None)])
def test_post_has_a_unit_label_only_while_its_author_is_in_the_directory(
    resident_client, directory_visible, expected_label
):
    author = ResidentFactory(household__unit__label="C4", directory_visible=directory_visible)
    reply = ReplyFactory(author=author, topic__author=author)

    responses = map(resident_client.get, ["/topics", f"/topics/{reply.topic_id}/replies"])

    labels = [get_item_values(response, "authorUnitLabel") for response in responses]
    assert labels == [[expected_label], [expected_label]]


def test_block_hides_topics_from_the_blocker_only(create_client, resident, resident_client):
    author = ResidentFactory()
    TopicFactory(author=author, title="By the blocked")
    TopicFactory(author=resident, title="By the blocker", created_at=NOW - timedelta(hours=1))
    BlockFactory(blocker=resident, blocked=author)

    responses = [client.get("/topics") for client in (resident_client, create_client(author))]

    assert [get_item_values(response, "title") for response in responses] == [
        ["By the blocker"],
        ["By the blocked", "By the blocker"],
    ]


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"pinned": False}),
        ("DELETE", "", None),
        ("PUT", "/like", {"isLiked": True}),
        ("GET", "/read-count", None),
        ("GET", "/replies", None),
        ("POST", "/replies", {"id": str(uuid4()), "body": "Hello"}),
    ],
)
def test_topic_of_another_estate_is_not_found(manager_client, method, suffix, body):
    topic = AnnouncementFactory(estate=OtherEstateFactory())

    response = manager_client.open(f"/topics/{topic.id}{suffix}", method=method, json=body)

    assert response.status_code == 404


def test_repeated_like_counts_once(resident_client):
    path = f"/topics/{TopicFactory().id}/like"
    resident_client.put(path, json={"isLiked": True})

    topic = resident_client.put(path, json={"isLiked": True}).json

    assert (topic["likeCount"], topic["isLiked"]) == (1, True)


def test_unlike_keeps_the_likes_of_others(resident_client, manager_client):
    path = f"/topics/{TopicFactory().id}/like"
    manager_client.put(path, json={"isLiked": True})
    resident_client.put(path, json={"isLiked": True})

    topic = resident_client.put(path, json={"isLiked": False}).json

    assert (topic["likeCount"], topic["isLiked"]) == (1, False)


def test_author_deletes_a_topic_that_has_replies(resident, resident_client):
    reply = ReplyFactory(topic__author=resident)

    response = resident_client.delete(f"/topics/{reply.topic_id}")

    assert response.status_code == 204
    assert resident_client.get("/topics").json["items"] == []


def test_resident_cannot_delete_another_authors_topic(resident_client):
    assert resident_client.delete(f"/topics/{TopicFactory().id}").status_code == 404


def test_new_topic_is_emitted_to_residents_and_managers_only(
    estate, resident_client, emitted_events
):
    post_topic(resident_client)

    assert set(emitted_events) == {
        ("topic.changed", f"estate:{estate.id}:resident"),
        ("topic.changed", f"estate:{estate.id}:manager"),
    }


def test_deleting_a_topic_keeps_the_others(resident, resident_client):
    TopicFactory(title="Lost keys")

    resident_client.delete(f"/topics/{TopicFactory(author=resident).id}")

    assert get_item_values(resident_client.get("/topics"), "title") == ["Lost keys"]


def test_unknown_topic_is_not_found(resident_client):
    TopicFactory()

    assert resident_client.get(f"/topics/{uuid4()}").status_code == 404
