from contextlib import suppress
from unittest.mock import patch

from redis import RedisError

from gatepost.runtime.task_queue import get_celery


def test_consumer_keeps_its_prefetch_slot_after_acknowledging_during_an_outage(app):
    with get_celery(app).connection() as connection, connection.SimpleQueue("test") as queue:
        queue.channel.basic_qos(prefetch_count=1)
        queue.put("task")
        message = queue.get_nowait()

        # The Celery worker also logs a failed acknowledgement and continues.
        with patch("redis.client.Pipeline.execute", side_effect=RedisError), suppress(RedisError):
            message.ack()

        assert queue.channel.qos.can_consume()
