from uuid import UUID

from gatepost.models.users import Trade
from gatepost.schemas.base import PageQuery, PageResponse, ResponseModel


class WorkerQuery(PageQuery):
    trade: Trade | None = None


class WorkerResponse(ResponseModel):
    id: UUID
    name: str
    phone: str | None
    trade: Trade


class WorkerPage(PageResponse[WorkerResponse]):
    pass


class CandidateWorkerResponse(WorkerResponse):
    unfinished_request_count: int


class CandidateWorkerList(ResponseModel):
    items: list[CandidateWorkerResponse]
