from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import disconnect_users
from gatepost.schemas.users import CreateUserRequest, UserPage, UserQuery, UserResponse
from gatepost.services import suspension, users

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/users")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(UserQuery, location="query", arg_name="query")
@blueprint.output(UserPage)
def list_users(query: UserQuery) -> UserPage:
    return UserPage.model_validate(users.list_users(get_db(), get_current_user(), query))


@blueprint.post("/users")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(CreateUserRequest, arg_name="body")
@blueprint.output(UserResponse, status_code=201)
def create_user(body: CreateUserRequest) -> UserResponse:
    db = get_db()
    user = users.create_user(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    return UserResponse.model_validate(user)


@blueprint.get("/users/<uuid:user_id>")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(UserResponse)
def get_user(user_id: UUID) -> UserResponse:
    return UserResponse.model_validate(users.get_user(get_db(), get_current_user(), user_id))


@blueprint.post("/users/<uuid:user_id>/suspend")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(UserResponse)
def suspend_user(user_id: UUID) -> UserResponse:
    db = get_db()
    user = suspension.suspend_user(db, get_current_user(), user_id, datetime.now(UTC))
    db.commit()
    disconnect_users(user.id)
    return UserResponse.model_validate(user)


@blueprint.post("/users/<uuid:user_id>/reinstate")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(UserResponse)
def reinstate_user(user_id: UUID) -> UserResponse:
    db = get_db()
    user = suspension.reinstate_user(db, get_current_user(), user_id)
    db.commit()
    return UserResponse.model_validate(user)
