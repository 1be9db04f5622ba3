"""Realtime output of changes to users. Call these functions after the commit."""

from gatepost.models.amenities import AMENITY_RECORD_TYPE
from gatepost.models.users import Role, User
from gatepost.runtime.entry_request_events import emit_request_changed
from gatepost.runtime.maintenance_events import publish_status_changes
from gatepost.runtime.realtime import disconnect_sockets, emit_event, publish_notifications
from gatepost.runtime.rooms import get_household_room, get_record_room, get_role_room
from gatepost.schemas.bookings import BookingChangedEvent
from gatepost.schemas.invites import InviteChangedEvent
from gatepost.schemas.shifts import ShiftChangedEvent
from gatepost.schemas.users import UsersChangedEvent
from gatepost.services.access_changes import AccessChange


def publish_user_change(user: User) -> None:
    manager_room = get_role_room(user.estate_id, Role.MANAGER)
    emit_event(UsersChangedEvent(), manager_room)
    publish_notifications(manager_room)


def publish_access_change(change: AccessChange) -> None:
    manager_room = get_role_room(change.estate_id, Role.MANAGER)
    guard_room = get_role_room(change.estate_id, Role.GUARD)
    disconnect_sockets(set(change.socket_ids))
    emit_event(UsersChangedEvent(), manager_room)
    emit_event(InviteChangedEvent(), guard_room, *map(get_household_room, change.household_ids))
    if change.includes_guard:
        resident_room = get_role_room(change.estate_id, Role.RESIDENT)
        emit_event(ShiftChangedEvent(), guard_room, manager_room, resident_room)
    for amenity_id in change.amenity_ids:
        amenity_room = get_record_room(AMENITY_RECORD_TYPE, amenity_id)
        emit_event(
            BookingChangedEvent(amenity_id=amenity_id), amenity_room, guard_room, manager_room
        )
    for entry_request in change.cancelled_entry_requests:
        emit_request_changed(entry_request)
    publish_status_changes(change.maintenance_changes)
    publish_notifications(manager_room)
