from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.gate_events import emit_entry_changed, list_gate_rooms
from gatepost.runtime.realtime import publish_notifications
from gatepost.schemas.gate_cache import GateCacheQuery, GateCacheResponse
from gatepost.schemas.gate_sync import GateSyncRequest, GateSyncResponse
from gatepost.services import gate_cache, gate_sync

blueprint = APIBlueprint("gate_sync", __name__, tag="GateSync")


@blueprint.get("/gate/cache")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(GateCacheQuery, location="query", arg_name="query")
@blueprint.output(GateCacheResponse)
def get_gate_cache(query: GateCacheQuery) -> GateCacheResponse:
    return gate_cache.get_gate_cache(get_db(), get_current_user(), query.since, datetime.now(UTC))


@blueprint.post("/gate/sync")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(GateSyncRequest, arg_name="body")
@blueprint.output(GateSyncResponse)
def sync_gate_queue(body: GateSyncRequest) -> GateSyncResponse:
    db = get_db()
    report = gate_sync.sync_queue(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    emit_entry_changed(*report.stored_entries)
    publish_notifications(*list_gate_rooms(*report.stored_entries))
    return GateSyncResponse(results=report.results)
