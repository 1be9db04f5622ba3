from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import emit_event
from gatepost.runtime.rooms import get_role_room
from gatepost.schemas.base import PageQuery
from gatepost.schemas.shifts import (
    CurrentShiftResponse,
    HandoverResponse,
    ShiftChangedEvent,
    ShiftPage,
    ShiftResponse,
    StartShiftRequest,
)
from gatepost.services import handover, shifts

blueprint = APIBlueprint("shifts", __name__)

READER_ROLES = [Role.RESIDENT, Role.GUARD, Role.MANAGER]


def emit_shift_changed(estate_id: UUID) -> None:
    emit_event(ShiftChangedEvent(), *(get_role_room(estate_id, role) for role in READER_ROLES))


@blueprint.post("/shifts")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(StartShiftRequest, arg_name="body")
@blueprint.output(ShiftResponse, status_code=201)
def start_shift(body: StartShiftRequest) -> ShiftResponse:
    db = get_db()
    shift = shifts.start_shift(db, get_current_user(), body.id, datetime.now(UTC))
    db.commit()
    emit_shift_changed(shift.estate_id)
    return ShiftResponse.model_validate(shift)


@blueprint.post("/shifts/<uuid:shift_id>/end")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.output(ShiftResponse)
def end_shift(shift_id: UUID) -> ShiftResponse:
    db = get_db()
    shift = shifts.end_shift(db, get_current_user(), shift_id, datetime.now(UTC))
    db.commit()
    emit_shift_changed(shift.estate_id)
    return ShiftResponse.model_validate(shift)


@blueprint.get("/shifts/active")
@blueprint.auth_required(token_auth, roles=READER_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ShiftPage)
def list_active_shifts(query: PageQuery) -> ShiftPage:
    page = shifts.list_active_shifts(get_db(), get_current_user(), query, datetime.now(UTC))
    return ShiftPage.model_validate(page)


@blueprint.get("/shifts/current")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.output(CurrentShiftResponse)
def get_current_shift() -> CurrentShiftResponse:
    shift = shifts.find_active_shift(get_db(), get_current_user().id, datetime.now(UTC))
    return CurrentShiftResponse.model_validate({"shift": shift})


@blueprint.get("/shifts/handover")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.output(HandoverResponse)
def get_handover() -> HandoverResponse:
    return handover.get_handover(get_db(), get_current_user(), datetime.now(UTC))
