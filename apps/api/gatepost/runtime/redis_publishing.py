"""Publishing to Redis without failing the request, whose write is already committed."""

import logging
from collections.abc import Callable

from flask import g, has_request_context
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)


def attempt_publish(subject: str, publish: Callable[[], object]) -> None:
    """Skip `publish` after a failure in the same request, so that it waits for one timeout only."""
    if has_request_context() and g.get("has_redis_failed"):
        return
    try:
        publish()
    except (RedisError, OperationalError) as error:
        logger.warning("%s was not published: error=%s", subject, type(error).__name__)
        if has_request_context():
            g.has_redis_failed = True
