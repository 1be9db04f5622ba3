from typing import Literal

from gatepost.schemas.base import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


class CapabilitiesResponse(ResponseModel):
    sms: bool
    push: bool
    payment_gateway: bool
    public_url: str
