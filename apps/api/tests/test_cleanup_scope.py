"""The cleanup after one user's deactivation changes no row of another household."""

import pytest

from gatepost.models.polls import VoterType
from tests.factories.amenities import BookingFactory
from tests.factories.billing import ChargeFactory
from tests.factories.blocks import BlockFactory
from tests.factories.direct_messages import DirectMessageFactory
from tests.factories.forum import AnnouncementFactory, PollFactory, ReplyFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.factories.users import ResidentFactory, WorkerFactory
from tests.support.billing import report_transfer
from tests.support.forum import post_report, post_topic, put_vote
from tests.support.invites import build_invite_body
from tests.support.maintenance import post_message, post_request
from tests.support.photos import upload_photo
from tests.support.table_scan import dump_rows


@pytest.fixture
def existing_rows(db, resident, resident_client, manager, manager_client, worker):
    """All rows, after `resident` has stored something in each feature that has a cleanup."""
    client, reply = resident_client, ReplyFactory()
    assigned_request = MaintenanceRequestFactory(resident=resident, worker=worker)
    BookingFactory(resident=resident)
    BlockFactory(blocker=resident)
    responses = [
        report_transfer(client, ChargeFactory(resident=resident), photoId=upload_photo(client)),
        post_request(client, photoIds=[upload_photo(client)]),
        post_message(client, assigned_request.id),
        post_topic(client),
        post_report(client, reply),
        put_vote(client, PollFactory(voter_type=VoterType.HOUSEHOLD), 0),
        client.put(f"/topics/{reply.topic_id}/like", json={"isLiked": True}),
        client.post(f"/topics/{AnnouncementFactory().id}/read"),
        client.post("/invites", json=build_invite_body(guestPhone="0803 555 0111")),
        client.patch("/me/notification-settings", json={"category": "forum", "isEnabled": False}),
        post_report(manager_client, DirectMessageFactory(author=resident, recipient=manager)),
        post_topic(manager_client, isAnnouncement=True),
    ]
    assert [response.text for response in responses if response.status_code >= 300] == []
    return dump_rows(db)


def test_account_deletion_changes_no_other_row(db, existing_rows, create_client):
    response = create_client(ResidentFactory()).delete("/me")

    assert (response.status_code, existing_rows - dump_rows(db)) == (204, set())


def test_move_out_changes_no_other_row(db, existing_rows, create_client, manager_client):
    neighbor = ResidentFactory()
    create_client(neighbor).post(f"/topics/{AnnouncementFactory().id}/read")

    response = manager_client.post(f"/units/{neighbor.unit_id}/move-out")

    assert (response.status_code, existing_rows - dump_rows(db)) == (200, set())


def test_workers_suspension_changes_no_other_row(db, existing_rows, manager_client):
    response = manager_client.post(f"/users/{WorkerFactory().id}/suspend")

    assert (response.status_code, existing_rows - dump_rows(db)) == (200, set())
