from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.workers import CandidateWorkerList, WorkerPage, WorkerQuery
from gatepost.services import workers
from gatepost.services.maintenance.queries import get_request

blueprint = APIBlueprint("workers", __name__)


@blueprint.get("/workers")
@blueprint.auth_required(token_auth, roles=[Role.RESIDENT, Role.MANAGER])
@blueprint.input(WorkerQuery, location="query", arg_name="query")
@blueprint.output(WorkerPage)
def list_workers(query: WorkerQuery) -> WorkerPage:
    return WorkerPage.model_validate(workers.list_workers(get_db(), get_current_user(), query))


@blueprint.get("/maintenance-requests/<uuid:request_id>/candidate-workers")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(CandidateWorkerList)
def list_candidate_workers(request_id: UUID) -> CandidateWorkerList:
    db = get_db()
    request = get_request(db, get_current_user(), request_id)
    return CandidateWorkerList(items=workers.list_candidate_workers(db, request))
