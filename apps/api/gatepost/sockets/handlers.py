"""The messages that a client can send: connect, join and leave."""

import logging
from functools import partial

from flask import Flask, request, session
from flask_socketio import SocketIO, join_room, leave_room
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from gatepost.core.database import is_database_outage
from gatepost.core.errors import ApiError, CommonErrorCode, ErrorCode, UnauthenticatedError
from gatepost.core.logs import format_redacted_traceback
from gatepost.models.auth import AuthSession
from gatepost.runtime.auth import authenticate_verified_user, get_session_user
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import disconnect_sockets
from gatepost.runtime.record_access import require_record_access
from gatepost.runtime.rooms import get_household_room, get_record_room, get_role_room, get_user_room
from gatepost.schemas.events import RoomRequest, SocketCredentials
from gatepost.services import auth_sessions, users
from gatepost.sockets.revalidation import start_revalidation

Acknowledgement = dict[str, ErrorCode | None]

logger = logging.getLogger(__name__)


def register_socket_handlers(app: Flask, socketio: SocketIO) -> None:
    socketio.on_event("connect", partial(handle_connect, app))
    socketio.on_event("join", handle_join)
    socketio.on_event("leave", handle_leave)
    socketio.on_error_default(handle_error)


def authenticate_socket() -> AuthSession:
    auth_session = authenticate_verified_user(session["token"])
    if auth_session is None:
        raise UnauthenticatedError(CommonErrorCode.UNAUTHENTICATED, "token names no live session")
    return auth_session


def handle_connect(app: Flask, credentials: object = None) -> None:
    # Started here, because the worker builds the same app but holds no socket.
    start_revalidation(app)
    try:
        session["token"] = SocketCredentials.model_validate(credentials).token
        accept_socket(authenticate_socket())
    # Flask-SocketIO would accept the connection after `handle_error` returned.
    except Exception as error:
        raise SocketRefusedError(handle_error(error)["code"]) from error


def accept_socket(auth_session: AuthSession) -> None:
    db, user = get_db(), get_session_user(auth_session)
    # A concurrent suspension must either refuse this socket or find its id.
    users.lock_membership(db, user)
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`
    replaced_socket_id = auth_sessions.attach_socket(db, auth_session.id, socket_id)
    db.commit()
    if replaced_socket_id:
        disconnect_sockets([replaced_socket_id])
    join_room(get_user_room(user.id))
    join_room(get_role_room(user.estate_id, user.role))
    if user.household_id:
        join_room(get_household_room(user.household_id))


def handle_join(message: object = None, *_extra_arguments: object) -> Acknowledgement:
    room = RoomRequest.model_validate(message)
    user = get_session_user(authenticate_socket())
    require_record_access(get_db(), user, room.record_type, room.record_id)
    join_room(get_record_room(room.record_type, room.record_id))
    return {"code": None}


def handle_leave(message: object = None, *_extra_arguments: object) -> Acknowledgement:
    room = RoomRequest.model_validate(message)
    leave_room(get_record_room(room.record_type, room.record_id))
    return {"code": None}


def handle_error(error: BaseException) -> Acknowledgement:
    if isinstance(error, ApiError):
        return {"code": error.code}
    if isinstance(error, ValidationError):
        return {"code": CommonErrorCode.INVALID_INPUT}
    if is_database_outage(error):
        return {"code": CommonErrorCode.SERVICE_UNAVAILABLE}
    logger.error("socket handler failed\n%s", format_redacted_traceback(error))
    return {"code": CommonErrorCode.INTERNAL_ERROR}
