from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.overview import OverviewResponse
from gatepost.services import overview

blueprint = APIBlueprint("overview", __name__)


@blueprint.get("/overview")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(OverviewResponse)
def get_overview() -> OverviewResponse:
    return overview.get_overview(get_db(), get_current_user(), datetime.now(UTC))
