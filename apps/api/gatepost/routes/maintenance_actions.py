"""One route for each row of the transition table."""

from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.maintenance import MaintenanceAction
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.maintenance_events import publish_status_changes
from gatepost.schemas.maintenance import (
    AssignWorkerRequest,
    MaintenanceReasonRequest,
    MaintenanceRequestResponse,
)
from gatepost.services.maintenance import queries, workflow
from gatepost.services.maintenance.status_change import StatusChange
from gatepost.services.maintenance.transitions import TRANSITIONS

blueprint = APIBlueprint("maintenance_actions", __name__)


@blueprint.post("/maintenance-requests/<uuid:request_id>/assign")
@blueprint.auth_required(token_auth, roles=TRANSITIONS[MaintenanceAction.ASSIGN].roles)
@blueprint.input(AssignWorkerRequest, arg_name="body")
@blueprint.output(MaintenanceRequestResponse)
def assign_worker(request_id: UUID, body: AssignWorkerRequest) -> MaintenanceRequestResponse:
    manager, now = get_current_user(), datetime.now(UTC)
    return commit_change(workflow.assign_worker(get_db(), manager, request_id, body.worker_id, now))


@blueprint.post("/maintenance-requests/<uuid:request_id>/unassign")
@blueprint.auth_required(token_auth, roles=TRANSITIONS[MaintenanceAction.UNASSIGN].roles)
@blueprint.input(MaintenanceReasonRequest, arg_name="body")
@blueprint.output(MaintenanceRequestResponse)
def unassign_worker(request_id: UUID, body: MaintenanceReasonRequest) -> MaintenanceRequestResponse:
    worker, now = get_current_user(), datetime.now(UTC)
    return commit_change(workflow.unassign_worker(get_db(), worker, request_id, body.reason, now))


@blueprint.post("/maintenance-requests/<uuid:request_id>/start")
@blueprint.auth_required(token_auth, roles=TRANSITIONS[MaintenanceAction.START].roles)
@blueprint.output(MaintenanceRequestResponse)
def start_maintenance_request(request_id: UUID) -> MaintenanceRequestResponse:
    return perform_action(request_id, MaintenanceAction.START)


@blueprint.post("/maintenance-requests/<uuid:request_id>/resolve")
@blueprint.auth_required(token_auth, roles=TRANSITIONS[MaintenanceAction.RESOLVE].roles)
@blueprint.output(MaintenanceRequestResponse)
def resolve_maintenance_request(request_id: UUID) -> MaintenanceRequestResponse:
    return perform_action(request_id, MaintenanceAction.RESOLVE)


@blueprint.post("/maintenance-requests/<uuid:request_id>/close")
@blueprint.auth_required(token_auth, roles=TRANSITIONS[MaintenanceAction.CLOSE].roles)
@blueprint.output(MaintenanceRequestResponse)
def close_maintenance_request(request_id: UUID) -> MaintenanceRequestResponse:
    return perform_action(request_id, MaintenanceAction.CLOSE)


@blueprint.post("/maintenance-requests/<uuid:request_id>/reopen")
@blueprint.auth_required(token_auth, roles=TRANSITIONS[MaintenanceAction.REOPEN].roles)
@blueprint.input(MaintenanceReasonRequest, arg_name="body")
@blueprint.output(MaintenanceRequestResponse)
def reopen_maintenance_request(
    request_id: UUID, body: MaintenanceReasonRequest
) -> MaintenanceRequestResponse:
    return perform_action(request_id, MaintenanceAction.REOPEN, body.reason)


def perform_action(
    request_id: UUID, action: MaintenanceAction, reason: str = ""
) -> MaintenanceRequestResponse:
    user, now = get_current_user(), datetime.now(UTC)
    return commit_change(workflow.perform_action(get_db(), user, request_id, action, reason, now))


def commit_change(change: StatusChange | workflow.RepeatedAction) -> MaintenanceRequestResponse:
    get_db().commit()
    if isinstance(change, StatusChange):
        publish_status_changes([change])
    return queries.describe_request(change.request, get_current_user())
