from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.api.databases import connect_to_server
from dev.api.settings import DATABASE_URL, REDIS_URL
from gatepost.core.redis_options import NO_RETRY


def find_connection_problem() -> str | None:
    """Return one line that names the unreachable server, or None when both answer."""
    try:
        with connect_to_server(), Redis.from_url(REDIS_URL, retry=NO_RETRY) as redis:
            redis.ping()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].split(": ")[-1].strip()
        address = make_url(DATABASE_URL)
        return f"Cannot use PostgreSQL at {address} ({cause}). Start it, or set DATABASE_URL."
    except RedisError:
        return f"Cannot reach Redis at {make_url(REDIS_URL)}. Start it, or set REDIS_URL."
    return None
