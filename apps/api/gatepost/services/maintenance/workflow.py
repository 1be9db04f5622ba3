"""Creation of maintenance requests and their status changes."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError, NotFoundError
from gatepost.models.maintenance import (
    MAINTENANCE_RECORD_TYPE,
    MaintenanceAction,
    MaintenanceMessage,
    MaintenanceRequest,
    MaintenanceStatus,
)
from gatepost.models.users import User
from gatepost.schemas.maintenance import CreateMaintenanceRequest, MaintenanceErrorCode
from gatepost.services import photos, users, workers
from gatepost.services.maintenance.notifications import notify_new_request, notify_status_change
from gatepost.services.maintenance.queries import build_request_scope, lock_request
from gatepost.services.maintenance.status_change import StatusChange
from gatepost.services.maintenance.transitions import TRANSITIONS, list_allowed_actions
from gatepost.services.records import find_repeated_create, lock_record
from gatepost.services.write_limits import MAINTENANCE_REQUEST_LIMIT, enforce_write_limit


@dataclass(frozen=True)
class RepeatedAction:
    """A retry of the request's latest status change. It has no second effect."""

    request: MaintenanceRequest


def create_request(
    db: Session, resident: User, body: CreateMaintenanceRequest, now: datetime
) -> MaintenanceRequest:
    in_household = build_request_scope(resident)
    if request := find_repeated_create(db, MaintenanceRequest, body.id, in_household):
        return request
    enforce_write_limit(db, MAINTENANCE_REQUEST_LIMIT, resident, now)
    # A move-out must either see this request and close it, or prevent it.
    users.lock_membership(db, resident)
    photos.attach_photos(db, resident, body.photo_ids, MAINTENANCE_RECORD_TYPE, body.id)
    request = MaintenanceRequest(
        id=body.id,
        estate_id=resident.estate_id,
        household_id=resident.household_id,
        unit_id=resident.unit_id,
        reporter_id=resident.id,
        category=body.category,
        description=body.description,
        status=MaintenanceStatus.OPEN,
        created_at=now,
        updated_at=now,
    )
    db.add(request)
    db.flush()
    notify_new_request(db, request, resident, now)
    return request


def assign_worker(
    db: Session, manager: User, request_id: UUID, worker_id: UUID, now: datetime
) -> StatusChange | RepeatedAction:
    # A suspension must either see this assignment and undo it, or prevent it.
    worker = workers.lock_worker(db, manager.estate_id, worker_id)
    request = lock_request(db, manager, request_id)
    require_allowed_action(manager, request, MaintenanceAction.ASSIGN)
    if request.worker_id == worker_id:
        return RepeatedAction(request)
    request.worker_name = worker.name
    request.worker_trade = worker.trade
    request.worker_phone = worker.phone
    return apply_transition(
        db, request, MaintenanceAction.ASSIGN, manager, now, new_worker_id=worker_id
    )


def unassign_worker(
    db: Session, worker: User, request_id: UUID, reason: str, now: datetime
) -> StatusChange | RepeatedAction:
    # The first attempt removes the request from the worker's scope, so a retry needs the estate's.
    in_estate = MaintenanceRequest.estate_id == worker.estate_id
    request = lock_record(db, MaintenanceRequest, request_id, in_estate)
    if is_repeated_action(db, worker, request, MaintenanceAction.UNASSIGN):
        return RepeatedAction(request)
    if request.worker_id != worker.id:
        raise NotFoundError(f"MaintenanceRequest id={request_id} was not found")
    require_allowed_action(worker, request, MaintenanceAction.UNASSIGN)
    return apply_transition(db, request, MaintenanceAction.UNASSIGN, worker, now, reason=reason)


def perform_action(
    db: Session,
    user: User,
    request_id: UUID,
    action: MaintenanceAction,
    reason: str,
    now: datetime,
) -> StatusChange | RepeatedAction:
    """Perform any action except `assign` and `unassign`."""
    if action is MaintenanceAction.REOPEN:
        # A move-out does not lock closed requests.
        users.lock_membership(db, user)
    request = lock_request(db, user, request_id)
    if is_repeated_action(db, user, request, action):
        return RepeatedAction(request)
    require_allowed_action(user, request, action)
    return apply_transition(db, request, action, user, now, reason=reason)


def is_repeated_action(
    db: Session, user: User, request: MaintenanceRequest, action: MaintenanceAction
) -> bool:
    """Return whether the latest status change of `request` is `action` by `user`."""
    if request.status is not TRANSITIONS[action].target_status:
        return False
    latest_change = (
        select(MaintenanceMessage.author_id, MaintenanceMessage.action)
        .where(MaintenanceMessage.request_id == request.id, MaintenanceMessage.action.is_not(None))
        .order_by(MaintenanceMessage.sequence_number.desc())
        .limit(1)
    )
    return db.execute(latest_change).first() == (user.id, action)


def require_allowed_action(
    user: User, request: MaintenanceRequest, action: MaintenanceAction
) -> None:
    if action not in list_allowed_actions(user.role, request.status):
        raise ConflictError(
            MaintenanceErrorCode.MAINTENANCE_STATUS_CONFLICT,
            f"request_id={request.id} with status={request.status} does not allow action={action}",
        )


def apply_transition(
    db: Session,
    request: MaintenanceRequest,
    action: MaintenanceAction,
    actor: User | None,
    now: datetime,
    *,
    reason: str = "",
    new_worker_id: UUID | None = None,
) -> StatusChange:
    """Change the locked `request`, record that in its thread, and notify the other parties."""
    previous_status, request.status = request.status, TRANSITIONS[action].target_status
    if MaintenanceStatus.CLOSED in (previous_status, request.status):
        db.expire(request, ["reporter_phone"])
    request.updated_at = now
    removed_worker_id = None
    if request.status in (MaintenanceStatus.OPEN, MaintenanceStatus.ASSIGNED):
        removed_worker_id, request.worker_id = request.worker_id, new_worker_id
    message = MaintenanceMessage(
        id=uuid4(),
        request_id=request.id,
        author_id=actor.id if actor else None,
        action=action,
        body=reason,
        worker_id=request.worker_id,
        created_at=now,
    )
    db.add(message)
    change = StatusChange(request, action, actor, message.id, removed_worker_id)
    notify_status_change(db, change, now)
    return change
