"""Events that keep the gate's and the household's lists current. Emit them after the commit."""

from gatepost.models.entries import Entry
from gatepost.models.invites import Invite
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import Role
from gatepost.runtime.realtime import emit_event
from gatepost.runtime.rooms import get_household_room, get_role_room
from gatepost.schemas.entries import EntryChangedEvent
from gatepost.schemas.invites import InviteChangedEvent


def list_gate_rooms(*records: HouseholdRecord) -> set[str]:
    """Return the rooms of the guards, the managers and the households of `records`."""
    rooms = set()
    for record in records:
        rooms.add(get_household_room(record.household_id))
        rooms.add(get_role_room(record.estate_id, Role.GUARD))
        rooms.add(get_role_room(record.estate_id, Role.MANAGER))
    return rooms


def emit_invite_changed(invite: Invite) -> None:
    emit_event(InviteChangedEvent(), *list_gate_rooms(invite))


def emit_entry_changed(*entries: Entry) -> None:
    emit_event(EntryChangedEvent(), *list_gate_rooms(*entries))
