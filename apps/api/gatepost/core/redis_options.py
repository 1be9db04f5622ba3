from redis.backoff import NoBackoff
from redis.retry import Retry

# A request must not wait for an unresponsive Redis.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
NO_RETRY = Retry(NoBackoff(), 0)
