from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.runtime.auth import get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.forum_events import emit_post_change, get_topic_room
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.rooms import get_user_room
from gatepost.schemas.base import PageQuery
from gatepost.schemas.topics import CreateReplyRequest, ReplyCreatedEvent, ReplyPage, ReplyResponse
from gatepost.services import replies
from gatepost.services.posts import FORUM_ROLES

blueprint = APIBlueprint("replies", __name__)


@blueprint.get("/topics/<uuid:topic_id>/replies")
@blueprint.auth_required(token_auth, roles=FORUM_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ReplyPage)
def list_replies(topic_id: UUID, query: PageQuery) -> ReplyPage:
    page = replies.list_replies(get_db(), get_current_user(), topic_id, query)
    return ReplyPage.model_validate(page)


@blueprint.post("/topics/<uuid:topic_id>/replies")
@blueprint.auth_required(token_auth, roles=FORUM_ROLES)
@blueprint.input(CreateReplyRequest, arg_name="body")
@blueprint.output(ReplyResponse, status_code=201)
def create_reply(topic_id: UUID, body: CreateReplyRequest) -> ReplyResponse:
    db = get_db()
    result = replies.create_reply(db, get_current_user(), topic_id, body, datetime.now(UTC))
    db.commit()
    emit_event(ReplyCreatedEvent(topic_id=topic_id, reply_id=body.id), get_topic_room(topic_id))
    if result.notified_user_id:
        publish_notifications(get_user_room(result.notified_user_id))
    return ReplyResponse.model_validate(result.reply)


@blueprint.delete("/replies/<uuid:reply_id>")
@blueprint.auth_required(token_auth, roles=FORUM_ROLES)
@blueprint.output({}, status_code=204)
def delete_reply(reply_id: UUID) -> str:
    db = get_db()
    reply = replies.delete_own_reply(db, get_current_user(), reply_id)
    db.commit()
    emit_post_change(reply)
    return ""
