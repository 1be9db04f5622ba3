from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.runtime.auth import (
    ALL_ROLES,
    get_current_session,
    get_current_user,
    session_auth,
    token_auth,
)
from gatepost.runtime.context import get_db
from gatepost.schemas.base import PageQuery
from gatepost.schemas.notifications import (
    InboxSummary,
    MarkInboxReadRequest,
    NotificationPage,
    PushTokenRequest,
)
from gatepost.services import auth_sessions, inbox

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(NotificationPage)
def list_notifications(query: PageQuery) -> NotificationPage:
    page = inbox.list_notifications(get_db(), get_current_user(), query)
    return NotificationPage.model_validate(page)


@blueprint.get("/notifications/summary")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output(InboxSummary)
def get_inbox_summary() -> InboxSummary:
    return InboxSummary(unread_count=inbox.count_unread_notifications(get_db(), get_current_user()))


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output({}, status_code=204)
def mark_notification_read(notification_id: UUID) -> str:
    db = get_db()
    inbox.mark_notification_read(db, get_current_user(), notification_id, datetime.now(UTC))
    db.commit()
    return ""


@blueprint.post("/notifications/read")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(MarkInboxReadRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_inbox_read(body: MarkInboxReadRequest) -> str:
    db = get_db()
    inbox.mark_inbox_read(db, get_current_user(), body.source_id, datetime.now(UTC))
    db.commit()
    return ""


# An applicant registers a token too, to be notified of their verification.
@blueprint.put("/auth/push-token")
@blueprint.auth_required(session_auth)
@blueprint.input(PushTokenRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: PushTokenRequest) -> str:
    db = get_db()
    auth_sessions.assign_push_token(db, get_current_session().id, body.token)
    db.commit()
    return ""
