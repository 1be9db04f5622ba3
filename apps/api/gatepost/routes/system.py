from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.core.database import is_migrated
from gatepost.core.errors import CommonErrorCode, UnavailableError
from gatepost.runtime.context import build_capabilities, get_db
from gatepost.schemas.job_health import JobHealthResponse
from gatepost.schemas.system import CapabilitiesResponse, HealthResponse
from gatepost.services import job_health

blueprint = APIBlueprint("system", __name__)


@blueprint.get("/health/live")
@blueprint.output(HealthResponse)
def get_liveness() -> HealthResponse:
    return HealthResponse()


@blueprint.get("/health/ready")
@blueprint.output(HealthResponse)
def get_readiness() -> HealthResponse:
    if not is_migrated(get_db().connection()):
        raise UnavailableError(
            CommonErrorCode.SERVICE_UNAVAILABLE, "the schema is out of date; run `gatepost migrate`"
        )
    return HealthResponse()


@blueprint.get("/health/jobs")
@blueprint.output(JobHealthResponse)
def check_job_health() -> JobHealthResponse:
    return job_health.check_job_health(get_db(), datetime.now(UTC))


@blueprint.get("/capabilities")
@blueprint.output(CapabilitiesResponse)
def get_capabilities() -> CapabilitiesResponse:
    return build_capabilities()
