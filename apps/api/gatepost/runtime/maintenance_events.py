"""Socket.IO output for maintenance requests. Call these functions after the commit."""

from collections.abc import Iterable
from uuid import UUID

from flask_socketio import leave_room

from gatepost.models.maintenance import MAINTENANCE_RECORD_TYPE, MaintenanceRequest
from gatepost.models.users import Role
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.rooms import get_household_room, get_record_room, get_role_room, get_user_room
from gatepost.schemas.maintenance import (
    MaintenanceMessageCreatedEvent,
    MaintenanceRequestChangedEvent,
)
from gatepost.services import auth_sessions
from gatepost.services.maintenance.status_change import StatusChange


def list_party_rooms(
    request: MaintenanceRequest, removed_worker_id: UUID | None = None
) -> list[str]:
    worker_ids = filter(None, [request.worker_id, removed_worker_id])
    return [
        get_household_room(request.household_id),
        get_role_room(request.estate_id, Role.MANAGER),
        *map(get_user_room, worker_ids),
    ]


def get_thread_room(request_id: UUID) -> str:
    return get_record_room(MAINTENANCE_RECORD_TYPE, request_id)


def emit_message_created(request_id: UUID, message_id: UUID) -> None:
    event = MaintenanceMessageCreatedEvent(request_id=request_id, message_id=message_id)
    emit_event(event, get_thread_room(request_id))


def publish_request(request: MaintenanceRequest, removed_worker_id: UUID | None = None) -> None:
    rooms = list_party_rooms(request, removed_worker_id)
    emit_event(MaintenanceRequestChangedEvent(request_id=request.id, status=request.status), *rooms)
    publish_notifications(*rooms)


def publish_status_changes(changes: Iterable[StatusChange]) -> None:
    for change in changes:
        if change.removed_worker_id:
            for socket_id in auth_sessions.list_socket_ids(get_db(), [change.removed_worker_id]):
                leave_room(get_thread_room(change.request.id), socket_id, namespace="/")
        emit_message_created(change.request.id, change.message_id)
        publish_request(change.request, change.removed_worker_id)
