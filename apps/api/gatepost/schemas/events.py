from typing import ClassVar
from uuid import UUID

from gatepost.schemas.base import RequestModel, ResponseModel


class RealtimeEvent(ResponseModel):
    """Base of each socket event. It carries ids and statuses; the app reads content by REST."""

    event_name: ClassVar[str]


class SocketCredentials(RequestModel):
    token: str


class RoomRequest(RequestModel):
    record_type: str
    record_id: UUID
