from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.billing import BILLING_ROLES, publish_billing_change
from gatepost.runtime.context import get_db
from gatepost.schemas.billing import BillingReasonRequest
from gatepost.schemas.charges import ChargePage, ChargeQuery, ChargeResponse
from gatepost.services.billing import charges

blueprint = APIBlueprint("charges", __name__)


@blueprint.get("/charges")
@blueprint.auth_required(token_auth, roles=BILLING_ROLES)
@blueprint.input(ChargeQuery, location="query", arg_name="query")
@blueprint.output(ChargePage)
def list_charges(query: ChargeQuery) -> ChargePage:
    user = get_current_user()
    page = charges.list_charges(get_db(), user, query)
    today = user.estate.get_local_date(datetime.now(UTC))
    items = [ChargeResponse.from_charge(charge, today) for charge in page.items]
    return ChargePage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/charges/<uuid:charge_id>")
@blueprint.auth_required(token_auth, roles=BILLING_ROLES)
@blueprint.output(ChargeResponse)
def get_charge(charge_id: UUID) -> ChargeResponse:
    user = get_current_user()
    charge = charges.get_charge(get_db(), user, charge_id)
    return ChargeResponse.from_charge(charge, user.estate.get_local_date(datetime.now(UTC)))


@blueprint.post("/charges/<uuid:charge_id>/void")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(BillingReasonRequest, arg_name="body")
@blueprint.output(ChargeResponse)
def void_charge(charge_id: UUID, body: BillingReasonRequest) -> ChargeResponse:
    db, manager, now = get_db(), get_current_user(), datetime.now(UTC)
    charge = charges.void_charge(db, manager, charge_id, body.reason, now)
    db.commit()
    publish_billing_change(charge)
    return ChargeResponse.from_charge(charge, manager.estate.get_local_date(now))
