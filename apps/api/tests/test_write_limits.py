from datetime import timedelta
from uuid import uuid4

import pytest

from gatepost.services.write_limits import MESSAGE_LIMIT
from tests.factories.forum import TopicFactory
from tests.factories.maintenance import MaintenanceRequestFactory
from tests.support.clock import NOW
from tests.support.direct_messages import send_message
from tests.support.forum import post_reply, post_topic
from tests.support.maintenance import post_message, post_request
from tests.support.responses import sort_status_codes


@pytest.mark.parametrize("post_record", [post_topic, post_request])
def test_eleventh_record_in_an_hour_is_rejected(resident_client, post_record):
    responses = [post_record(resident_client) for _ in range(11)]

    assert [response.status_code for response in responses] == [201] * 10 + [429]


def test_topic_limit_ends_after_an_hour(clock, resident_client):
    for _ in range(10):
        post_topic(resident_client)

    clock.shift(timedelta(hours=1))

    assert post_topic(resident_client).status_code == 201


def test_repeated_create_counts_once(resident_client):
    topic_id = str(uuid4())

    responses = [post_topic(resident_client, id=topic_id) for _ in range(11)]

    assert sort_status_codes(responses) == [201] * 11


def test_manager_is_not_limited(manager_client):
    responses = [post_topic(manager_client) for _ in range(11)]

    assert sort_status_codes(responses) == [201] * 11


def test_replies_and_messages_share_a_limit_of_60(db, resident, resident_client, manager):
    topic, request = TopicFactory(), MaintenanceRequestFactory(resident=resident)
    for _ in range(59):
        MESSAGE_LIMIT.record_event(db, str(resident.id), NOW)
    db.commit()

    responses = [
        post_reply(resident_client, topic),
        post_reply(resident_client, topic),
        post_message(resident_client, request.id),
        send_message(resident_client, manager),
    ]

    assert [response.status_code for response in responses] == [201, 429, 429, 429]
