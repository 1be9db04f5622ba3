from apiflask import APIBlueprint

from gatepost.runtime.auth import ALL_ROLES, get_current_user, session_auth, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.users import CurrentUserResponse, UpdateProfileRequest
from gatepost.services import users

blueprint = APIBlueprint("me", __name__)


@blueprint.get("/me")
@blueprint.auth_required(session_auth)
@blueprint.output(CurrentUserResponse)
def get_profile() -> CurrentUserResponse:
    return CurrentUserResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(UpdateProfileRequest, arg_name="body")
@blueprint.output(CurrentUserResponse)
def update_profile(body: UpdateProfileRequest) -> CurrentUserResponse:
    user = get_current_user()
    users.update_profile(user, body)
    get_db().commit()
    return CurrentUserResponse.model_validate(user)
