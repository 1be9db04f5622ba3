from apiflask import APIBlueprint

from gatepost.models.users import UserStatus
from gatepost.runtime.auth import get_current_user, session_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.rules import RulesResponse
from gatepost.services import rules

blueprint = APIBlueprint("rules", __name__)


@blueprint.get("/rules")
@blueprint.auth_required(session_auth, roles=[UserStatus.PENDING, UserStatus.VERIFIED])
@blueprint.output(RulesResponse)
def get_rules() -> RulesResponse:
    return rules.get_rules(get_db(), get_current_user().estate)
