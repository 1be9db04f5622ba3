"""Cleanup of maintenance requests on suspension, move-out and account deletion."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from gatepost.models.maintenance import (
    MAINTENANCE_RECORD_TYPE,
    WORK_STATUSES,
    MaintenanceAction,
    MaintenanceMessage,
    MaintenanceRequest,
)
from gatepost.services import photos
from gatepost.services.maintenance.queries import build_status_filter
from gatepost.services.maintenance.status_change import StatusChange
from gatepost.services.maintenance.workflow import apply_transition


def unassign_worker_requests(db: Session, worker_id: UUID, now: datetime) -> list[StatusChange]:
    condition = (MaintenanceRequest.worker_id == worker_id) & build_status_filter(*WORK_STATUSES)
    return transition_requests(db, condition, MaintenanceAction.UNASSIGN, now)


def close_household_requests(db: Session, household_id: UUID, now: datetime) -> list[StatusChange]:
    condition = (MaintenanceRequest.household_id == household_id) & MaintenanceRequest.is_active
    return transition_requests(db, condition, MaintenanceAction.CLOSE, now)


def transition_requests(
    db: Session, condition: ColumnElement[bool], action: MaintenanceAction, now: datetime
) -> list[StatusChange]:
    requests = db.scalars(
        select(MaintenanceRequest)
        .where(condition)
        # A fixed lock order prevents a deadlock between a suspension and a move-out.
        .order_by(MaintenanceRequest.id)
        .with_for_update(of=MaintenanceRequest, key_share=True)
    ).all()
    return [apply_transition(db, request, action, None, now) for request in requests]


def erase_maintenance_content(db: Session, user_id: UUID) -> None:
    """Erase the user's descriptions, photos, messages and reasons. Status changes remain."""
    photos.detach_user_photos(db, user_id, MAINTENANCE_RECORD_TYPE)
    db.execute(update(MaintenanceRequest).filter_by(reporter_id=user_id).values(description=""))
    db.execute(delete(MaintenanceMessage).filter_by(author_id=user_id, action=None))
    db.execute(update(MaintenanceMessage).filter_by(author_id=user_id).values(body=""))
