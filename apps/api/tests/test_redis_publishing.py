from unittest.mock import Mock

import pytest
from redis import RedisError

from gatepost.runtime.redis_publishing import attempt_publish


@pytest.fixture
def failing_publish():
    return Mock(side_effect=RedisError)


def test_request_stops_publishing_after_a_failure(app, failing_publish):
    with app.test_request_context():
        attempt_publish("event", failing_publish)
        attempt_publish("event", failing_publish)

    assert failing_publish.call_count == 1


def test_next_request_publishes_again(app, failing_publish):
    with app.test_request_context():
        attempt_publish("event", failing_publish)

    with app.test_request_context():
        attempt_publish("event", failing_publish)

    assert failing_publish.call_count == 2
