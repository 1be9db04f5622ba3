from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.gate_events import emit_entry_changed
from gatepost.runtime.realtime import publish_notifications
from gatepost.runtime.rooms import get_household_room
from gatepost.schemas.entries import (
    EntryPage,
    EntryQuery,
    EntryResponse,
    OnPremisesQuery,
    RecordEntryRequest,
)
from gatepost.services import entries, entry_flags, entry_log

blueprint = APIBlueprint("entries", __name__)


@blueprint.post("/entries")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(RecordEntryRequest, arg_name="body")
@blueprint.output(EntryResponse, status_code=201)
def record_entry(body: RecordEntryRequest) -> EntryResponse:
    db = get_db()
    entry = entries.record_entry(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    emit_entry_changed(entry)
    publish_notifications(get_household_room(entry.household_id))
    return EntryResponse.model_validate(entry)


@blueprint.post("/entries/<uuid:entry_id>/exit")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.output(EntryResponse)
def record_exit(entry_id: UUID) -> EntryResponse:
    db = get_db()
    entry = entries.record_exit(db, get_current_user(), entry_id, datetime.now(UTC))
    db.commit()
    emit_entry_changed(entry)
    return EntryResponse.model_validate(entry)


@blueprint.post("/entries/<uuid:entry_id>/review")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(EntryResponse)
def review_entry(entry_id: UUID) -> EntryResponse:
    db = get_db()
    entry = entry_flags.review_entry(db, get_current_user(), entry_id, datetime.now(UTC))
    db.commit()
    emit_entry_changed(entry)
    return EntryResponse.model_validate(entry)


@blueprint.get("/entries")
@blueprint.auth_required(token_auth, roles=[Role.RESIDENT, Role.MANAGER])
@blueprint.input(EntryQuery, location="query", arg_name="query")
@blueprint.output(EntryPage)
def list_entries(query: EntryQuery) -> EntryPage:
    return EntryPage.model_validate(entry_log.list_entries(get_db(), get_current_user(), query))


@blueprint.get("/entries/on-premises")
@blueprint.auth_required(token_auth, roles=[Role.GUARD, Role.MANAGER])
@blueprint.input(OnPremisesQuery, location="query", arg_name="query")
@blueprint.output(EntryPage)
def list_on_premises(query: OnPremisesQuery) -> EntryPage:
    return EntryPage.model_validate(entry_log.list_on_premises(get_db(), get_current_user(), query))
