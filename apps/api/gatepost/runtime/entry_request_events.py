"""Events about entry requests. Emit them after the commit."""

from gatepost.models.entry_requests import EntryRequest, EntryRequestStatus
from gatepost.runtime.gate_events import list_gate_rooms
from gatepost.runtime.realtime import emit_event
from gatepost.schemas.entry_requests import EntryRequestAnsweredEvent, EntryRequestChangedEvent


def emit_request_changed(entry_request: EntryRequest) -> None:
    event = EntryRequestChangedEvent(request_id=entry_request.id)
    emit_event(event, *list_gate_rooms(entry_request))


def emit_request_answered(entry_request: EntryRequest, status: EntryRequestStatus) -> None:
    event = EntryRequestAnsweredEvent(
        request_id=entry_request.id, status=status, leave_at_gate=entry_request.leave_at_gate
    )
    emit_event(event, *list_gate_rooms(entry_request))
