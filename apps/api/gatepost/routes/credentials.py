from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import disconnect_sockets
from gatepost.schemas.users import DetachIdentifierRequest
from gatepost.services import credentials

blueprint = APIBlueprint("credentials", __name__)


@blueprint.post("/users/<uuid:user_id>/detach-identifier")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(DetachIdentifierRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def detach_identifier(user_id: UUID, body: DetachIdentifierRequest) -> str:
    db, manager, now = get_db(), get_current_user(), datetime.now(UTC)
    socket_ids = credentials.detach_identifier(db, manager, user_id, body.identifier, now)
    db.commit()
    disconnect_sockets(socket_ids)
    return ""


@blueprint.post("/users/<uuid:user_id>/sign-out")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output({}, status_code=204)
def sign_out_user(user_id: UUID) -> str:
    db = get_db()
    socket_ids = credentials.sign_out_user(db, get_current_user(), user_id, datetime.now(UTC))
    db.commit()
    disconnect_sockets(socket_ids)
    return ""
