from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.users import Role, UserStatus
from gatepost.runtime.auth import get_current_user, session_auth, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import emit_event
from gatepost.runtime.rooms import get_role_room
from gatepost.schemas.rules import ReplaceRulesRequest, RulesChangedEvent, RulesResponse
from gatepost.services import rules

blueprint = APIBlueprint("rules", __name__)


@blueprint.get("/rules")
@blueprint.auth_required(session_auth, roles=[UserStatus.PENDING, UserStatus.VERIFIED])
@blueprint.output(RulesResponse)
def get_rules() -> RulesResponse:
    return rules.get_rules(get_db(), get_current_user().estate)


@blueprint.put("/rules")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(ReplaceRulesRequest, arg_name="body")
@blueprint.output(RulesResponse)
def replace_rules(body: ReplaceRulesRequest) -> RulesResponse:
    db, manager = get_db(), get_current_user()
    response = rules.replace_rules(db, manager, body, datetime.now(UTC))
    db.commit()
    emit_event(RulesChangedEvent(), *(get_role_room(manager.estate_id, role) for role in Role))
    return response
