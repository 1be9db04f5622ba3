"""The Redis channel that carries socket events between processes."""

import json
import logging
import time
from collections.abc import Iterator

from redis import Redis, RedisError
from socketio import PubSubManager

from gatepost.core.redis_options import NO_RETRY, REDIS_TIMEOUTS
from gatepost.runtime.redis_publishing import attempt_publish

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RedisChannelManager(PubSubManager):  # type: ignore[misc]  # python-socketio has no types
    """Implements the two methods that python-socketio requires of a message queue.

    The library's RedisManager backs off for up to a minute after an outage, during which events
    are lost, and makes a request wait twice for each event that it cannot publish.
    """

    def __init__(self, redis_url: str, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = Redis.from_url(redis_url, retry=NO_RETRY, **REDIS_TIMEOUTS)

    def _publish(self, data: object) -> None:
        attempt_publish("event", lambda: self.redis.publish(self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self.redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]  # redis-py lacks its types
                        yield message["data"]
            except RedisError as error:
                logger.warning("event subscription failed: error=%s", type(error).__name__)
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
