from datetime import UTC, datetime

from apiflask import APIBlueprint

from gatepost.models.direct_messages import DirectMessage
from gatepost.models.reports import ReportTarget
from gatepost.models.users import Role
from gatepost.runtime.auth import ALL_ROLES, get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.forum_events import emit_moderation_change, emit_post_change
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.rooms import get_role_room, get_user_room
from gatepost.schemas.base import PageQuery
from gatepost.schemas.direct_messages import ConversationChangedEvent
from gatepost.schemas.reports import (
    CreateReportRequest,
    ModerationPage,
    ReportResponse,
    ReportTargetRequest,
)
from gatepost.services import moderation, reports

blueprint = APIBlueprint("moderation", __name__)


@blueprint.post("/reports")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(CreateReportRequest, arg_name="body")
@blueprint.output(ReportResponse, status_code=201)
def create_report(body: CreateReportRequest) -> ReportResponse:
    db, reporter = get_db(), get_current_user()
    result = reports.create_report(db, reporter, body, datetime.now(UTC))
    db.commit()
    notified_rooms = [get_role_room(reporter.estate_id, Role.MANAGER)]
    if result.hidden_post:
        emit_post_change(result.hidden_post)
        notified_rooms.append(get_user_room(result.hidden_post.author_id))
    emit_moderation_change(reporter.estate_id)
    publish_notifications(*notified_rooms)
    return ReportResponse.model_validate(result.report)


@blueprint.get("/moderation/queue")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ModerationPage)
def list_moderation_items(query: PageQuery) -> ModerationPage:
    return moderation.list_moderation_items(get_db(), get_current_user(), query)


@blueprint.post("/moderation/restore")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(ReportTargetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def restore_content(body: ReportTargetRequest) -> str:
    db = get_db()
    target = moderation.restore_content(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    publish_review(target)
    return ""


@blueprint.post("/moderation/remove")
@blueprint.auth_required(token_auth, roles=[Role.MANAGER])
@blueprint.input(ReportTargetRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def remove_content(body: ReportTargetRequest) -> str:
    db = get_db()
    target = moderation.remove_content(db, get_current_user(), body, datetime.now(UTC))
    db.commit()
    publish_review(target)
    return ""


def publish_review(target: ReportTarget) -> None:
    emit_moderation_change(target.estate_id)
    if isinstance(target, DirectMessage):
        rooms = [get_user_room(target.author_id), get_user_room(target.recipient_id)]
        emit_event(ConversationChangedEvent(), *rooms)
    else:
        emit_post_change(target)
        publish_notifications(get_user_room(target.author_id))
