from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.runtime.auth import ALL_ROLES, get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.base import PageQuery
from gatepost.schemas.blocks import BlockPage
from gatepost.services import blocks

blueprint = APIBlueprint("blocks", __name__)


@blueprint.get("/blocks")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(BlockPage)
def list_blocks(query: PageQuery) -> BlockPage:
    return BlockPage.model_validate(blocks.list_blocks(get_db(), get_current_user(), query))


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output({}, status_code=204)
def create_block(user_id: UUID) -> str:
    db = get_db()
    blocks.create_block(db, get_current_user(), user_id, datetime.now(UTC))
    db.commit()
    return ""


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output({}, status_code=204)
def delete_block(user_id: UUID) -> str:
    db = get_db()
    blocks.delete_block(db, get_current_user(), user_id)
    db.commit()
    return ""
