from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import Session, load_only

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.maintenance import WORK_STATUSES, MaintenanceRequest
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.workers import CandidateWorkerResponse, WorkerQuery
from gatepost.services.records import lock_record


def build_worker_scope(estate_id: UUID) -> ColumnElement[bool]:
    return and_(
        User.estate_id == estate_id, User.role == Role.WORKER, User.status == UserStatus.VERIFIED
    )


def list_workers(db: Session, user: User, query: WorkerQuery) -> Page[User]:
    statement = (
        select(User)
        .options(load_only(User.name, User.name_key, User.phone, User.trade))
        .where(build_worker_scope(user.estate_id))
    )
    if query.trade:
        statement = statement.where(User.trade == query.trade)
    return fetch_page(db, statement, [User.name_key, User.id], query)


def select_worker_count(estate_id: UUID) -> Select[int]:
    return select(func.count()).where(build_worker_scope(estate_id))


def list_candidate_workers(
    db: Session, request: MaintenanceRequest
) -> list[CandidateWorkerResponse]:
    """Return every verified worker: the request's trade first, then the least busy."""
    request_count = (
        select(func.count())
        .where(
            MaintenanceRequest.worker_id == User.id,
            MaintenanceRequest.is_active,
            MaintenanceRequest.status.in_(WORK_STATUSES),
        )
        .label("unfinished_request_count")
    )
    candidates = (
        select(User.id, User.name, User.phone, User.trade, request_count)
        .where(build_worker_scope(request.estate_id))
        .order_by(User.trade != request.category, request_count, User.name_key, User.id)
    )
    return [CandidateWorkerResponse.model_validate(row) for row in db.execute(candidates)]


def lock_worker(db: Session, estate_id: UUID, worker_id: UUID) -> User:
    return lock_record(db, User, worker_id, build_worker_scope(estate_id))
