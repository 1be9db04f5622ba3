from typing import Annotated
from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.models.vehicles import VehicleKind
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import Plate, constrain_text


class VehicleErrorCode(ErrorCode):
    VEHICLE_PLATE_INVALID = "vehiclePlateInvalid"
    VEHICLE_ALREADY_LISTED = "vehicleAlreadyListed"
    VEHICLE_LIMIT_REACHED = "vehicleLimitReached"


class VehicleLookupQuery(PageQuery):
    plate: Plate = ""


class CreateVehicleRequest(RequestModel):
    id: UUID
    plate: Plate
    kind: VehicleKind = VehicleKind.CAR
    description: Annotated[str, constrain_text(0, 60)] | None = None


class VehicleResponse(ResponseModel):
    id: UUID
    unit_id: UUID
    unit_label: str
    kind: VehicleKind
    plate: str
    description: str | None


class VehiclePage(PageResponse[VehicleResponse]):
    pass
