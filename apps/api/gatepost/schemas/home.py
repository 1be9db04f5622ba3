from gatepost.schemas.base import ResponseModel
from gatepost.schemas.invites import InviteResponse


class HomeResponse(ResponseModel):
    next_invites: list[InviteResponse]
