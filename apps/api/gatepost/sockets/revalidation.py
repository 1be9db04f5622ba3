"""Periodic checks of this process's sockets against the database.

A revocation disconnects a socket on another process through Redis. That message is lost while
Redis is unavailable, and python-socketio ignores it while the socket's connect handler runs.
"""

import time
from datetime import UTC, datetime
from functools import cache

from flask import Flask

from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import disconnect_sockets, get_socketio, list_local_socket_ids
from gatepost.runtime.task_queue import log_task_failure
from gatepost.services import auth_sessions

REVALIDATION_INTERVAL_SECONDS = 10


# The cache limits each process to one loop.
@cache
def start_revalidation(app: Flask) -> None:
    get_socketio().start_background_task(run_revalidation_loop, app)


def run_revalidation_loop(app: Flask) -> None:
    while True:
        time.sleep(REVALIDATION_INTERVAL_SECONDS)
        with app.app_context():
            try:
                disconnect_revoked_sockets()
            # The loop must continue after a database outage.
            except Exception as error:
                log_task_failure("disconnect_revoked_sockets", error)


def disconnect_revoked_sockets() -> None:
    # A connected socket has already committed its id, so the query cannot miss a new one.
    if socket_ids := list_local_socket_ids():
        now = datetime.now(UTC)
        disconnect_sockets(auth_sessions.find_revoked_socket_ids(get_db(), socket_ids, now))
