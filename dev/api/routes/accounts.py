from datetime import UTC, datetime
from uuid import UUID, uuid4

from apiflask import APIBlueprint
from flask import Response, jsonify

from gatepost.models.users import User
from gatepost.runtime.auth import create_session_token
from gatepost.runtime.context import get_db
from gatepost.schemas.base import RequestModel
from gatepost.schemas.estate_setup import EstateProfile, EstateSetup
from gatepost.services import auth_sessions, estates
from gatepost.services.records import get_record

blueprint = APIBlueprint("dev_accounts", __name__, enable_openapi=False)


class TokenRequest(RequestModel):
    user_id: UUID


@blueprint.post("/dev/estates")
@blueprint.input(EstateProfile, arg_name="body")
def create_estate(body: EstateProfile) -> tuple[Response, int]:
    db = get_db()
    setup = EstateSetup(
        **body.model_dump(),
        manager_name="Ngozi Eze",
        manager_email=f"manager-{uuid4().hex[:8]}@example.com",
    )
    manager = estates.create_estate(db, setup, datetime.now(UTC))
    db.commit()
    return jsonify(estateId=manager.estate_id, managerId=manager.id), 201


@blueprint.post("/dev/tokens")
@blueprint.input(TokenRequest, arg_name="body")
def create_token(body: TokenRequest) -> tuple[Response, int]:
    db = get_db()
    identifier = get_record(db, User, body.user_id).sign_in_identifiers[0]
    auth_session = auth_sessions.create_session(db, identifier, str(uuid4()), datetime.now(UTC))
    db.commit()
    return jsonify(token=create_session_token(auth_session)), 201
