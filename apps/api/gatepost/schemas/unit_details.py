from uuid import UUID

from gatepost.schemas.base import ResponseModel
from gatepost.schemas.users import UserResponse


class UnitDetailResponse(ResponseModel):
    id: UUID
    label: str
    members: list[UserResponse]
