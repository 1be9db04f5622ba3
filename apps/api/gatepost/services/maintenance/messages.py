from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.errors import ConflictError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.maintenance import MaintenanceMessage, MaintenanceRequest
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.schemas.maintenance import CreateMaintenanceMessageRequest, MaintenanceErrorCode
from gatepost.services.maintenance.notifications import notify_new_message
from gatepost.services.maintenance.queries import get_request, lock_request
from gatepost.services.records import find_repeated_create
from gatepost.services.write_limits import MESSAGE_LIMIT, enforce_write_limit


def list_messages(
    db: Session, user: User, request_id: UUID, query: PageQuery
) -> Page[MaintenanceMessage]:
    request = get_request(db, user, request_id)
    statement = select(MaintenanceMessage).where(MaintenanceMessage.request_id == request.id)
    return fetch_page(db, statement, [MaintenanceMessage.sequence_number], query, descending=True)


def create_message(
    db: Session,
    author: User,
    request_id: UUID,
    draft: CreateMaintenanceMessageRequest,
    now: datetime,
) -> tuple[MaintenanceRequest, MaintenanceMessage]:
    # The lock orders the message before or after a concurrent reassignment or closure.
    request = lock_request(db, author, request_id)
    scope = [MaintenanceMessage.request_id == request_id, MaintenanceMessage.author_id == author.id]
    if message := find_repeated_create(db, MaintenanceMessage, draft.id, *scope):
        return request, message
    if not request.is_active:
        raise ConflictError(
            MaintenanceErrorCode.MAINTENANCE_REQUEST_CLOSED, f"request_id={request_id} is closed"
        )
    enforce_write_limit(db, MESSAGE_LIMIT, author, now)
    message = MaintenanceMessage(
        id=draft.id, request_id=request_id, author_id=author.id, body=draft.body, created_at=now
    )
    db.add(message)
    notify_new_message(db, request, author, draft.body, now)
    return request, message
