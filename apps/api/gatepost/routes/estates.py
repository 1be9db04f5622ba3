from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, session_auth, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.estates import (
    EstateOptionPage,
    EstateQuery,
    EstateSettingsResponse,
    UpdateEstateSettingsRequest,
)
from gatepost.services import estates

blueprint = APIBlueprint("estates", __name__)


@blueprint.get("/estates")
@blueprint.auth_required(session_auth)
@blueprint.input(EstateQuery, location="query", arg_name="query")
@blueprint.output(EstateOptionPage)
def list_estates(query: EstateQuery) -> EstateOptionPage:
    return EstateOptionPage.model_validate(estates.list_estates(get_db(), query))


@blueprint.get("/estate/settings")
@blueprint.auth_required(token_auth, roles=[Role.RESIDENT, Role.MANAGER])
@blueprint.output(EstateSettingsResponse)
def get_estate_settings() -> EstateSettingsResponse:
    return EstateSettingsResponse.model_validate(get_current_user().estate)


@blueprint.put("/estate/settings")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(UpdateEstateSettingsRequest, arg_name="body")
@blueprint.output(EstateSettingsResponse)
def update_estate_settings(body: UpdateEstateSettingsRequest) -> EstateSettingsResponse:
    db = get_db()
    estate = estates.update_settings(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    return EstateSettingsResponse.model_validate(estate)
