from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from gatepost.models.shifts import Shift
from gatepost.models.users import User
from gatepost.schemas.entry_requests import EntryRequestResponse
from gatepost.schemas.home import HomeResponse, ServiceCountsResponse
from gatepost.schemas.invites import InviteResponse
from gatepost.services import (
    announcements,
    emergency_alerts,
    entry_requests,
    invites,
    parcels,
    shifts,
    vehicles,
    workers,
)
from gatepost.services.billing.reports import get_resident_balance
from gatepost.services.maintenance.queries import list_home_requests, select_active_request_count


def get_home(db: Session, resident: User, now: datetime) -> HomeResponse:
    """Collect each feature's card, so that the home screen needs one request."""
    guard_names = select(Shift.guard_name).where(
        Shift.estate_id == resident.estate_id, shifts.build_active_filter(now)
    )
    gate_status = select(
        emergency_alerts.select_open_alert_count(resident).label("open_alert_count"),
        parcels.select_held_parcel_count(resident).label("held_parcel_count"),
        func.array(guard_names.scalar_subquery()).label("on_duty_guard_names"),
    )
    return HomeResponse.from_record(
        db.execute(gate_status).one(),
        pending_entry_requests=[
            EntryRequestResponse.from_entry_request(entry_request, now)
            for entry_request in entry_requests.list_pending_requests(db, resident, now)
        ],
        balance=get_resident_balance(db, resident, now),
        latest_announcement=announcements.find_latest_announcement(db, resident),
        maintenance_requests=list_home_requests(db, resident),
        next_invites=[
            InviteResponse.from_invite(invite, now)
            for invite in invites.list_next_invites(db, resident, now)
        ],
    )


def get_service_counts(db: Session, resident: User) -> ServiceCountsResponse:
    counts = select(
        select_active_request_count(resident).label("maintenance_request_count"),
        workers.select_worker_count(resident.estate_id).label("worker_count"),
        parcels.select_held_parcel_count(resident).label("held_parcel_count"),
        vehicles.select_vehicle_count(resident).label("vehicle_count"),
    )
    return ServiceCountsResponse.model_validate(db.execute(counts).one())
