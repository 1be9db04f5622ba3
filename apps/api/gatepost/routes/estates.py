from apiflask import APIBlueprint

from gatepost.runtime.auth import session_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.estates import EstateOptionPage, EstateQuery
from gatepost.services import estates

blueprint = APIBlueprint("estates", __name__)


@blueprint.get("/estates")
@blueprint.auth_required(session_auth)
@blueprint.input(EstateQuery, location="query", arg_name="query")
@blueprint.output(EstateOptionPage)
def list_estates(query: EstateQuery) -> EstateOptionPage:
    return EstateOptionPage.model_validate(estates.list_estates(get_db(), query))
