from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.models.parcels import Parcel
from gatepost.models.users import Role
from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import commit_on_error, get_db
from gatepost.runtime.gate_events import list_gate_rooms
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.record_access import register_record_reader
from gatepost.runtime.rooms import get_household_room
from gatepost.schemas.parcels import (
    CloseParcelRequest,
    CreateParcelRequest,
    ParcelChangedEvent,
    ParcelPage,
    ParcelQuery,
    ParcelResponse,
    ReleaseParcelRequest,
)
from gatepost.services import parcels

READER_ROLES = [Role.RESIDENT, Role.GUARD, Role.MANAGER]

blueprint = APIBlueprint("parcels", __name__)
register_record_reader(Parcel.record_type, READER_ROLES, parcels.get_parcel)


def publish_parcel(parcel: Parcel) -> None:
    event = ParcelChangedEvent(parcel_id=parcel.id, status=parcel.status)
    emit_event(event, *list_gate_rooms(parcel))
    publish_notifications(get_household_room(parcel.household_id))


@blueprint.post("/parcels")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(CreateParcelRequest, arg_name="body")
@blueprint.output(ParcelResponse, status_code=201)
def create_parcel(body: CreateParcelRequest) -> ParcelResponse:
    db, guard = get_db(), get_current_user()
    parcel = parcels.create_parcel(db, guard, body, datetime.now(UTC))
    db.commit()
    publish_parcel(parcel)
    return ParcelResponse.from_parcel(parcel, guard)


@blueprint.get("/parcels")
@blueprint.auth_required(token_auth, roles=READER_ROLES)
@blueprint.input(ParcelQuery, location="query", arg_name="query")
@blueprint.output(ParcelPage)
def list_parcels(query: ParcelQuery) -> ParcelPage:
    user = get_current_user()
    page = parcels.list_parcels(get_db(), user, query)
    items = [ParcelResponse.from_parcel(parcel, user) for parcel in page.items]
    return ParcelPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/parcels/<uuid:parcel_id>")
@blueprint.auth_required(token_auth, roles=READER_ROLES)
@blueprint.output(ParcelResponse)
def get_parcel(parcel_id: UUID) -> ParcelResponse:
    user = get_current_user()
    return ParcelResponse.from_parcel(parcels.get_parcel(get_db(), user, parcel_id), user)


@blueprint.post("/parcels/<uuid:parcel_id>/release")
@blueprint.auth_required(token_auth, roles=[Role.GUARD])
@blueprint.input(ReleaseParcelRequest, arg_name="body")
@blueprint.output(ParcelResponse)
def release_parcel(parcel_id: UUID, body: ReleaseParcelRequest) -> ParcelResponse:
    db, guard = get_db(), get_current_user()
    with commit_on_error(db, parcels.WrongCollectionCodeError):
        parcel = parcels.release_parcel(db, guard, parcel_id, body.code, datetime.now(UTC))
    db.commit()
    publish_parcel(parcel)
    return ParcelResponse.from_parcel(parcel, guard)


@blueprint.post("/parcels/<uuid:parcel_id>/close")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(CloseParcelRequest, arg_name="body")
@blueprint.output(ParcelResponse)
def close_parcel(parcel_id: UUID, body: CloseParcelRequest) -> ParcelResponse:
    db, manager = get_db(), get_current_user()
    parcel = parcels.close_parcel(db, manager, parcel_id, body.reason, datetime.now(UTC))
    db.commit()
    publish_parcel(parcel)
    return ParcelResponse.from_parcel(parcel, manager)
