from uuid import UUID

from gatepost.core.errors import ErrorCode
from gatepost.schemas.base import PageQuery, PageResponse, RequestModel, ResponseModel
from gatepost.schemas.fields import SearchText, UnitLabel


class UnitErrorCode(ErrorCode):
    UNIT_LABEL_TAKEN = "unitLabelTaken"
    UNIT_LABEL_INVALID = "unitLabelInvalid"


class UnitQuery(PageQuery):
    search: SearchText = ""


class RenameUnitRequest(RequestModel):
    label: UnitLabel


class CreateUnitRequest(RenameUnitRequest):
    id: UUID


class UnitResponse(ResponseModel):
    id: UUID
    estate_id: UUID
    label: str
    member_ids: list[UUID]
    member_names: list[str]


class UnitPage(PageResponse[UnitResponse]):
    pass
