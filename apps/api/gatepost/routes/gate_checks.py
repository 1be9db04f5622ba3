from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_session, get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.gate_checks import GateCheckRequest, GateCheckResponse
from gatepost.services import gate_checks

blueprint = APIBlueprint("gate_checks", __name__, tag="GateChecks")


@blueprint.post("/gate/checks")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(GateCheckRequest, arg_name="body")
@blueprint.output(GateCheckResponse)
def check_invite(body: GateCheckRequest) -> GateCheckResponse:
    db, device_id = get_db(), get_current_session().device_id
    check = gate_checks.check_invite(db, get_current_user(), device_id, body, datetime.now(UTC))
    db.commit()
    return check
