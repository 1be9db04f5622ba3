from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from gatepost.models.users import UserStatus
from gatepost.services.announcements import find_latest_announcement
from gatepost.tasks.broadcasts import expand_broadcasts
from gatepost.tasks.outbox import deliver_outbox
from tests.factories.blocks import BlockFactory
from tests.factories.estates import HouseholdFactory, OtherEstateFactory
from tests.factories.forum import AnnouncementFactory, TopicFactory
from tests.factories.users import AuthSessionFactory, HouseholdMemberFactory, ResidentFactory
from tests.support.clock import NOW
from tests.support.concurrency import run_concurrently
from tests.support.entry_requests import post_entry_request
from tests.support.forum import post_topic
from tests.support.notifications import list_notification_titles
from tests.support.responses import get_error, get_item_values


@pytest.mark.parametrize("field", ["isAnnouncement", "pinned"])
def test_resident_cannot_create_an_announcement_or_a_pinned_topic(resident_client, field):
    assert get_error(post_topic(resident_client, **{field: True})) == (403, "forbidden")


def test_resident_cannot_pin_an_announcement(resident_client):
    announcement = AnnouncementFactory(pinned=False)

    response = resident_client.patch(f"/topics/{announcement.id}", json={"pinned": True})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("fields", "expected_pinned"), [({}, True), ({"pinned": False}, False)])
def test_announcement_is_pinned_by_default(manager_client, fields, expected_pinned):
    response = post_topic(manager_client, isAnnouncement=True, **fields)

    assert response.json["pinned"] is expected_pinned


def test_unpinning_does_not_mark_the_announcement_as_edited(manager_client):
    response = manager_client.patch(f"/topics/{AnnouncementFactory().id}", json={"pinned": False})

    assert (response.json["pinned"], response.json["editedAt"]) == (False, None)


def test_edited_announcement_is_found_by_its_new_text(manager_client):
    manager_client.patch(f"/topics/{AnnouncementFactory().id}", json={"body": "Now on Monday."})

    response = manager_client.get("/topics?search=monday")

    assert get_item_values(response, "editedAt") == ["2027-01-09T13:05:00Z"]


def test_manager_cannot_edit_a_residents_topic(manager_client):
    response = manager_client.patch(f"/topics/{TopicFactory().id}", json={"body": "Changed"})

    assert response.status_code == 404


def test_request_leaves_the_fan_out_to_the_task(db, resident, manager_client):
    post_topic(manager_client, isAnnouncement=True)

    assert list_notification_titles(db, resident) == []


def test_repeated_announcement_notifies_each_resident_once(db, run_task, resident, manager_client):
    fields = {"id": str(uuid4()), "title": "Water off", "isAnnouncement": True}
    post_topic(manager_client, **fields)
    post_topic(manager_client, **fields)

    run_task(expand_broadcasts)

    assert list_notification_titles(db, resident) == ["Water off"]


def test_deleting_an_announcement_cancels_its_broadcast(db, run_task, resident, manager_client):
    topic_id = post_topic(manager_client, isAnnouncement=True).json["id"]

    manager_client.delete(f"/topics/{topic_id}")
    run_task(expand_broadcasts)

    assert list_notification_titles(db, resident) == []


def test_entry_request_is_pushed_before_an_earlier_announcement(
    clock, run_task, message_log, resident, manager_client, guard_client
):
    AuthSessionFactory(user=resident, push_token="android:token")
    post_topic(manager_client, title="Water off", isAnnouncement=True)
    run_task(expand_broadcasts)
    clock.shift(timedelta(seconds=1))
    post_entry_request(guard_client, resident.unit_id)

    run_task(deliver_outbox)

    last_push, _first_push = message_log.list_messages()
    assert last_push.title == "Water off"


def test_blocking_a_manager_does_not_hide_announcements(resident, manager, resident_client):
    AnnouncementFactory(author=manager, title="Water off")

    BlockFactory(blocker=resident, blocked=manager)

    assert get_item_values(resident_client.get("/topics"), "title") == ["Water off"]


def test_members_who_read_at_once_count_as_one_household(create_client, resident, manager_client):
    path = f"/topics/{AnnouncementFactory().id}"
    members = [resident, HouseholdMemberFactory(resident=resident)]

    run_concurrently([partial(create_client(member).post, f"{path}/read") for member in members])

    assert manager_client.get(path).json["readHouseholdCount"] == 1


def test_read_count_is_out_of_the_occupied_households(resident_client, manager_client):
    path = f"/topics/{AnnouncementFactory().id}"
    HouseholdMemberFactory(resident=ResidentFactory())
    HouseholdFactory()
    resident_client.post(f"{path}/read")

    response = manager_client.get(f"{path}/read-count")

    assert response.json == {"readHouseholdCount": 1, "householdCount": 2}


def test_resident_receives_no_read_count(resident_client):
    AnnouncementFactory(read_household_count=4)

    assert get_item_values(resident_client.get("/topics"), "readHouseholdCount") == [None]


def test_latest_announcement_is_the_newest_one(db, resident):
    AnnouncementFactory(title="Older", created_at=NOW - timedelta(days=2))
    AnnouncementFactory(title="Newer", pinned=False, created_at=NOW - timedelta(days=1))
    TopicFactory()

    assert find_latest_announcement(db, resident).title == "Newer"


def test_announcement_of_another_estate_cannot_be_edited(manager_client):
    topic = AnnouncementFactory(estate=OtherEstateFactory())

    assert manager_client.patch(f"/topics/{topic.id}", json={"pinned": False}).status_code == 404


def test_read_count_of_another_estate_is_not_found(manager_client):
    topic = AnnouncementFactory(estate=OtherEstateFactory())

    assert manager_client.get(f"/topics/{topic.id}/read-count").status_code == 404


def test_announcement_of_another_estate_cannot_be_marked_read(resident_client):
    topic = AnnouncementFactory(estate=OtherEstateFactory())

    assert resident_client.post(f"/topics/{topic.id}/read").status_code == 404


def test_read_count_omits_a_household_without_a_verified_member(manager_client):
    ResidentFactory(status=UserStatus.SUSPENDED)

    response = manager_client.get(f"/topics/{AnnouncementFactory().id}/read-count")

    assert response.json["householdCount"] == 0
