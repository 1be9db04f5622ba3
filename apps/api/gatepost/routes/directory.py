from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import ALL_ROLES, get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.directory import DirectoryQuery, PublicProfilePage
from gatepost.services import directory

blueprint = APIBlueprint("directory", __name__)


@blueprint.get("/directory")
@blueprint.auth_required(token_auth, roles=[Role.RESIDENT, Role.MANAGER])
@blueprint.input(DirectoryQuery, location="query", arg_name="query")
@blueprint.output(PublicProfilePage)
def list_directory_residents(query: DirectoryQuery) -> PublicProfilePage:
    viewer = get_current_user()
    return PublicProfilePage.from_users(directory.list_residents(get_db(), viewer, query), viewer)


@blueprint.get("/message-recipients")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(DirectoryQuery, location="query", arg_name="query")
@blueprint.output(PublicProfilePage)
def list_message_recipients(query: DirectoryQuery) -> PublicProfilePage:
    sender = get_current_user()
    page = directory.list_recipients(get_db(), sender, query, datetime.now(UTC))
    return PublicProfilePage.from_users(page, sender)
