"""Reads of maintenance requests, each limited to what the user may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, SortColumns, fetch_page
from gatepost.models.maintenance import (
    FINISHED_STATUSES,
    UNFINISHED_STATUSES,
    MaintenanceRequest,
    MaintenanceStatus,
)
from gatepost.models.users import Role, User
from gatepost.schemas.maintenance import (
    MaintenanceCountsResponse,
    MaintenanceRequestQuery,
    MaintenanceRequestResponse,
)
from gatepost.services.maintenance.transitions import list_allowed_actions
from gatepost.services.records import get_record, lock_record

HOME_REQUEST_COUNT = 3
SORT_COLUMNS: SortColumns = [
    MaintenanceRequest.is_active,
    MaintenanceRequest.created_at,
    MaintenanceRequest.id,
]


def build_request_scope(user: User) -> ColumnElement[bool]:
    if user.role is Role.MANAGER:
        return MaintenanceRequest.estate_id == user.estate_id
    if user.role is Role.WORKER:
        return MaintenanceRequest.worker_id == user.id
    return MaintenanceRequest.household_id == user.household_id


def build_status_filter(*statuses: MaintenanceStatus) -> ColumnElement[bool]:
    has_status = MaintenanceRequest.status.in_(statuses)
    if MaintenanceStatus.CLOSED in statuses:
        return has_status
    # The redundant condition ends the index scan before the closed requests.
    return has_status & MaintenanceRequest.is_active


def get_request(db: Session, user: User, request_id: UUID) -> MaintenanceRequest:
    return get_record(db, MaintenanceRequest, request_id, build_request_scope(user))


def lock_request(db: Session, user: User, request_id: UUID) -> MaintenanceRequest:
    # PostgreSQL evaluates the scope again after waiting, so a replaced worker finds no row.
    return lock_record(db, MaintenanceRequest, request_id, build_request_scope(user))


def list_requests(
    db: Session, user: User, query: MaintenanceRequestQuery
) -> Page[MaintenanceRequest]:
    """Return active requests before closed ones, each group newest first."""
    statement = select(MaintenanceRequest).where(build_request_scope(user))
    if query.status:
        statement = statement.where(build_status_filter(query.status))
    if query.is_finished is not None:
        statuses = FINISHED_STATUSES if query.is_finished else UNFINISHED_STATUSES
        statement = statement.where(build_status_filter(*statuses))
    return fetch_page(db, statement, SORT_COLUMNS, query, descending=True)


def list_home_requests(db: Session, resident: User) -> list[MaintenanceRequestResponse]:
    """Return the household's active requests that changed last."""
    statement = (
        select(MaintenanceRequest)
        .where(build_request_scope(resident), MaintenanceRequest.is_active)
        .order_by(MaintenanceRequest.updated_at.desc(), MaintenanceRequest.id)
        .limit(HOME_REQUEST_COUNT)
    )
    return [describe_request(request, resident) for request in db.scalars(statement)]


def select_active_request_count(user: User) -> Select[int]:
    return select(func.count()).where(build_request_scope(user), MaintenanceRequest.is_active)


def count_requests_by_status(db: Session, user: User) -> MaintenanceCountsResponse:
    statement = (
        select_active_request_count(user)
        .add_columns(MaintenanceRequest.status)
        .group_by(MaintenanceRequest.status)
    )
    counts = {status: request_count for request_count, status in db.execute(statement)}
    return MaintenanceCountsResponse(
        open_count=counts.get(MaintenanceStatus.OPEN, 0),
        assigned_count=counts.get(MaintenanceStatus.ASSIGNED, 0),
        in_progress_count=counts.get(MaintenanceStatus.IN_PROGRESS, 0),
        resolved_count=counts.get(MaintenanceStatus.RESOLVED, 0),
    )


def describe_request(request: MaintenanceRequest, user: User) -> MaintenanceRequestResponse:
    return MaintenanceRequestResponse.from_record(
        request,
        photo_urls=[f"/photos/{photo_id}" for photo_id in request.photo_ids],
        allowed_actions=list_allowed_actions(user.role, request.status),
    )
