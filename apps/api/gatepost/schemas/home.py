from gatepost.schemas.base import ResponseModel
from gatepost.schemas.billing import BalanceResponse
from gatepost.schemas.entry_requests import EntryRequestResponse
from gatepost.schemas.invites import InviteResponse
from gatepost.schemas.maintenance import MaintenanceRequestResponse
from gatepost.schemas.topics import AnnouncementSummary


class HomeResponse(ResponseModel):
    pending_entry_requests: list[EntryRequestResponse]
    balance: BalanceResponse
    latest_announcement: AnnouncementSummary | None
    maintenance_requests: list[MaintenanceRequestResponse]
    next_invites: list[InviteResponse]
    open_alert_count: int
    held_parcel_count: int
    on_duty_guard_names: list[str]


class ServiceCountsResponse(ResponseModel):
    maintenance_request_count: int
    worker_count: int
    held_parcel_count: int
    vehicle_count: int
