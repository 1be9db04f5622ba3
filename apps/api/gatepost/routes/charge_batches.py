from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.billing import publish_batch_change
from gatepost.runtime.context import get_db
from gatepost.schemas.base import PageQuery
from gatepost.schemas.billing import BillingReasonRequest
from gatepost.schemas.charges import (
    ChargeBatchPage,
    ChargeBatchResponse,
    ChargeSchedulePage,
    ChargeScheduleResponse,
    CreateChargeBatchRequest,
)
from gatepost.services.billing import batches, schedules

blueprint = APIBlueprint("charge_batches", __name__)


@blueprint.post("/charge-batches")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(CreateChargeBatchRequest, arg_name="body")
@blueprint.output(ChargeBatchResponse, status_code=201)
def create_charge_batch(body: CreateChargeBatchRequest) -> ChargeBatchResponse:
    db = get_db()
    batch = batches.create_batch(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    publish_batch_change(batch)
    return ChargeBatchResponse.model_validate(batch)


@blueprint.get("/charge-batches")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ChargeBatchPage)
def list_charge_batches(query: PageQuery) -> ChargeBatchPage:
    return ChargeBatchPage.model_validate(batches.list_batches(get_db(), get_current_user(), query))


@blueprint.get("/charge-batches/<uuid:batch_id>")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(ChargeBatchResponse)
def get_charge_batch(batch_id: UUID) -> ChargeBatchResponse:
    batch = batches.get_batch(get_db(), get_current_user(), batch_id)
    return ChargeBatchResponse.model_validate(batch)


@blueprint.post("/charge-batches/<uuid:batch_id>/void")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(BillingReasonRequest, arg_name="body")
@blueprint.output(ChargeBatchResponse)
def void_charge_batch(batch_id: UUID, body: BillingReasonRequest) -> ChargeBatchResponse:
    db = get_db()
    batch = batches.void_batch(db, get_current_user(), batch_id, body.reason, datetime.now(UTC))
    db.commit()
    publish_batch_change(batch)
    return ChargeBatchResponse.model_validate(batch)


@blueprint.get("/charge-schedules")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ChargeSchedulePage)
def list_charge_schedules(query: PageQuery) -> ChargeSchedulePage:
    page = schedules.list_schedules(get_db(), get_current_user(), query)
    return ChargeSchedulePage.model_validate(page)


@blueprint.post("/charge-schedules/<uuid:schedule_id>/cancel")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.output(ChargeScheduleResponse)
def cancel_charge_schedule(schedule_id: UUID) -> ChargeScheduleResponse:
    db = get_db()
    schedule = schedules.cancel_schedule(db, get_current_user(), schedule_id, datetime.now(UTC))
    db.commit()
    return ChargeScheduleResponse.model_validate(schedule)
