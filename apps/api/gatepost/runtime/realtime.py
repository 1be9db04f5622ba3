"""Socket.IO output. Call these functions after the commit."""

import logging
from collections.abc import Iterable
from typing import cast

from flask import Flask, current_app
from flask_socketio import SocketIO, disconnect
from gevent.monkey import is_module_patched

from gatepost.core.settings import Settings
from gatepost.runtime.socket_manager import RedisChannelManager
from gatepost.runtime.task_queue import enqueue_outbox_delivery
from gatepost.schemas.events import RealtimeEvent
from gatepost.schemas.notifications import NotificationCreatedEvent

MAX_SOCKET_MESSAGE_BYTES = 4096


def create_socketio(app: Flask, settings: Settings) -> SocketIO:
    # Without a logger, both libraries add a handler that prints exceptions' messages.
    library_logger = logging.getLogger("socketio")
    # At INFO, they log each packet, including the one with the session's token.
    library_logger.setLevel(logging.ERROR)
    return SocketIO(  # type: ignore[call-arg]  # the stubs lack `transports`
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=RedisChannelManager(
            settings.redis_url, channel=f"{settings.redis_key_prefix}:socketio"
        ),
        logger=library_logger,
        engineio_logger=library_logger,
        # Without long polling, several processes need no sticky routing.
        transports=["websocket"],
        # A socket authenticates with a token and never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # A client's join and leave must run in the order that it sent them.
        async_handlers=False,
    )


def get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def emit_event(event: RealtimeEvent, *rooms: str) -> None:
    # Socket.IO treats an empty list of rooms as every socket.
    if rooms:
        payload = event.model_dump(mode="json", by_alias=True)
        get_socketio().emit(event.event_name, payload, to=list(rooms))  # type: ignore[arg-type]  # the stubs lack lists


def publish_notifications(*rooms: str) -> None:
    """Refresh the inbox of the users in `rooms`, and start the delivery of pushes and e-mails."""
    emit_event(NotificationCreatedEvent(), *rooms)
    enqueue_outbox_delivery()


def list_local_socket_ids() -> list[str]:
    """Return the ids of this process's sockets, except those that are still authenticating."""
    manager = get_socketio().server.manager  # type: ignore[attr-defined]  # the stubs lack `server`
    participants = manager.get_participants(namespace="/", room=None)
    return [socket_id for socket_id, _transport_id in participants]


def disconnect_sockets(socket_ids: Iterable[str]) -> None:
    for socket_id in socket_ids:
        disconnect(socket_id, namespace="/")
