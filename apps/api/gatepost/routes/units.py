from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.schemas.unit_details import UnitDetailResponse
from gatepost.schemas.units import (
    CreateUnitRequest,
    RenameUnitRequest,
    UnitPage,
    UnitQuery,
    UnitResponse,
)
from gatepost.services import unit_details, units

blueprint = APIBlueprint("units", __name__)


@blueprint.get("/units")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER, Role.GUARD])
@blueprint.input(UnitQuery, location="query", arg_name="query")
@blueprint.output(UnitPage)
def list_units(query: UnitQuery) -> UnitPage:
    return UnitPage.model_validate(units.list_units(get_db(), get_current_user(), query))


@blueprint.post("/units")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(CreateUnitRequest, arg_name="body")
@blueprint.output(UnitResponse, status_code=201)
def create_unit(body: CreateUnitRequest) -> UnitResponse:
    db = get_db()
    unit = units.create_unit(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    return units.describe_units(db, [unit])[0]


@blueprint.get("/units/<uuid:unit_id>")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(UnitDetailResponse)
def get_unit(unit_id: UUID) -> UnitDetailResponse:
    return unit_details.get_unit_detail(get_db(), get_current_user(), unit_id, datetime.now(UTC))


@blueprint.patch("/units/<uuid:unit_id>")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(RenameUnitRequest, arg_name="body")
@blueprint.output(UnitResponse)
def rename_unit(unit_id: UUID, body: RenameUnitRequest) -> UnitResponse:
    db = get_db()
    unit = units.rename_unit(db, get_current_user(), unit_id, body.label, datetime.now(UTC))
    db.commit()
    return units.describe_units(db, [unit])[0]
