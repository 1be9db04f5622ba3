from datetime import datetime
from uuid import UUID

from gatepost.schemas.base import PageResponse, ResponseModel


class BlockResponse(ResponseModel):
    id: UUID
    blocked_id: UUID
    blocked_name: str
    created_at: datetime


class BlockPage(PageResponse[BlockResponse]):
    pass
