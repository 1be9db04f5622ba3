from datetime import UTC, datetime

from apiflask import APIBlueprint
from flask import request

from gatepost.runtime.auth import ALL_ROLES, get_current_session, get_current_user, token_auth
from gatepost.runtime.context import commit_on_error, get_db, get_integrations, get_secret_key
from gatepost.runtime.realtime import disconnect_sockets
from gatepost.schemas.profiles import ChangeIdentifierRequest, IdentifierCodesRequest
from gatepost.schemas.users import CurrentUserResponse
from gatepost.services import identifier_changes, sign_in_codes
from gatepost.services.identifier_changes import CODE_DESCRIPTION, Requester

blueprint = APIBlueprint("identifier_changes", __name__)


def build_requester() -> Requester:
    return Requester(get_current_user(), get_current_session(), str(request.remote_addr))


@blueprint.post("/me/identifier-codes")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(IdentifierCodesRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_identifier_codes(body: IdentifierCodesRequest) -> str:
    db, integrations = get_db(), get_integrations()
    codes = identifier_changes.issue_codes(
        db, get_secret_key(), integrations, build_requester(), body, datetime.now(UTC)
    )
    db.commit()
    for identifier, code in codes.items():
        sign_in_codes.send_code(integrations, identifier, code, description=CODE_DESCRIPTION)
    return ""


@blueprint.post("/me/identifiers")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(ChangeIdentifierRequest, arg_name="body")
@blueprint.output(CurrentUserResponse)
def change_identifier(body: ChangeIdentifierRequest) -> CurrentUserResponse:
    db, requester, now = get_db(), build_requester(), datetime.now(UTC)
    with commit_on_error(db, sign_in_codes.WrongCodeError):
        socket_ids = identifier_changes.change_identifier(
            db, get_secret_key(), requester, body, now
        )
    db.commit()
    disconnect_sockets(socket_ids)
    return CurrentUserResponse.model_validate(requester.user)
