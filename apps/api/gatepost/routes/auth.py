from datetime import UTC, datetime

from apiflask import APIBlueprint
from flask import request

from gatepost.runtime.auth import (
    build_session_response,
    get_current_session,
    get_current_user,
    session_auth,
)
from gatepost.runtime.context import commit_on_error, get_db, get_integrations, get_secret_key
from gatepost.runtime.realtime import disconnect_sockets
from gatepost.runtime.user_events import publish_user_change
from gatepost.schemas.auth import (
    RegisterRequest,
    SessionResponse,
    SignInCodeRequest,
    VerifyCodeRequest,
)
from gatepost.schemas.users import CurrentUserResponse
from gatepost.services import auth_sessions, credentials, registration, sign_in_codes

blueprint = APIBlueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_sign_in_code(body: SignInCodeRequest) -> str:
    db, now, ip_address = get_db(), datetime.now(UTC), str(request.remote_addr)
    identifier = sign_in_codes.normalize_identifier(db, body.identifier)
    sign_in_codes.require_channel(get_integrations(), identifier)
    code = sign_in_codes.issue_code(db, get_secret_key(), identifier, ip_address, now)
    db.commit()
    sign_in_codes.send_code(get_integrations(), identifier, code)
    return ""


@blueprint.post("/auth/verify")
@blueprint.input(VerifyCodeRequest, arg_name="body")
@blueprint.output(SessionResponse)
def verify_sign_in_code(body: VerifyCodeRequest) -> SessionResponse:
    db, now, ip_address = get_db(), datetime.now(UTC), str(request.remote_addr)
    identifier = sign_in_codes.normalize_identifier(db, body.identifier)
    with commit_on_error(db, sign_in_codes.WrongCodeError):
        sign_in_codes.consume_code(db, get_secret_key(), identifier, body.code, ip_address, now)
    auth_session = auth_sessions.create_session(db, identifier, body.device_id, now)
    db.commit()
    return build_session_response(auth_session)


@blueprint.post("/auth/register")
@blueprint.auth_required(session_auth)
@blueprint.input(RegisterRequest, arg_name="body")
@blueprint.output(CurrentUserResponse, status_code=201)
def register_user(body: RegisterRequest) -> CurrentUserResponse:
    db = get_db()
    user = registration.register_user(db, get_current_session().id, body, datetime.now(UTC))
    db.commit()
    publish_user_change(user)
    return CurrentUserResponse.model_validate(user)


@blueprint.post("/auth/renew")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def renew_session() -> str:
    auth_sessions.renew_session(get_current_session(), datetime.now(UTC))
    get_db().commit()
    return ""


@blueprint.post("/auth/sign-out")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def revoke_session() -> str:
    db = get_db()
    socket_ids = auth_sessions.revoke_session(db, get_current_session().id)
    db.commit()
    disconnect_sockets(socket_ids)
    return ""


@blueprint.post("/auth/sign-out-all")
@blueprint.auth_required(session_auth)
@blueprint.output({}, status_code=204)
def revoke_all_sessions() -> str:
    db = get_db()
    socket_ids = credentials.revoke_user_sessions(db, get_current_user())
    db.commit()
    disconnect_sockets(socket_ids)
    return ""
