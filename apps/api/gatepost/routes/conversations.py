from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from gatepost.runtime.auth import ALL_ROLES, get_current_user, token_auth
from gatepost.runtime.context import get_db
from gatepost.runtime.realtime import emit_event, publish_notifications
from gatepost.runtime.rooms import get_user_room
from gatepost.schemas.base import PageQuery
from gatepost.schemas.direct_messages import (
    ConversationChangedEvent,
    ConversationPage,
    ConversationResponse,
    ConversationSummary,
    DirectMessagePage,
    DirectMessageResponse,
    SendDirectMessageRequest,
    UnreadMessageCountResponse,
)
from gatepost.services import conversations, direct_messages

blueprint = APIBlueprint("conversations", __name__)


@blueprint.get("/conversations")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(ConversationPage)
def list_conversations(query: PageQuery) -> ConversationPage:
    user = get_current_user()
    page = conversations.list_conversations(get_db(), user, query)
    items = [ConversationSummary.from_conversation(item, user) for item in page.items]
    return ConversationPage(items=items, next_cursor=page.next_cursor)


@blueprint.get("/conversations/unread-count")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output(UnreadMessageCountResponse)
def count_unread_messages() -> UnreadMessageCountResponse:
    unread_count = direct_messages.count_unread_messages(get_db(), get_current_user())
    return UnreadMessageCountResponse(unread_count=unread_count)


@blueprint.get("/conversations/with/<uuid:user_id>")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output(ConversationResponse)
def get_conversation(user_id: UUID) -> ConversationResponse:
    return conversations.get_conversation(get_db(), get_current_user(), user_id, datetime.now(UTC))


@blueprint.get("/conversations/with/<uuid:user_id>/messages")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DirectMessagePage)
def list_direct_messages(user_id: UUID, query: PageQuery) -> DirectMessagePage:
    user = get_current_user()
    page = direct_messages.list_messages(get_db(), user, user_id, query, datetime.now(UTC))
    items = [DirectMessageResponse.from_message(message, user) for message in page.items]
    return DirectMessagePage(items=items, next_cursor=page.next_cursor)


@blueprint.post("/conversations/with/<uuid:user_id>/messages")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.input(SendDirectMessageRequest, arg_name="body")
@blueprint.output(DirectMessageResponse, status_code=201)
def send_direct_message(user_id: UUID, body: SendDirectMessageRequest) -> DirectMessageResponse:
    db, author = get_db(), get_current_user()
    message = direct_messages.send_message(db, author, user_id, body, datetime.now(UTC))
    db.commit()
    emit_event(ConversationChangedEvent(), get_user_room(author.id), get_user_room(user_id))
    publish_notifications(get_user_room(user_id))
    return DirectMessageResponse.from_message(message, author)


@blueprint.post("/conversations/with/<uuid:user_id>/read")
@blueprint.auth_required(token_auth, roles=ALL_ROLES)
@blueprint.output({}, status_code=204)
def mark_conversation_read(user_id: UUID) -> str:
    db, reader = get_db(), get_current_user()
    direct_messages.mark_messages_read(db, reader, user_id, datetime.now(UTC))
    db.commit()
    emit_event(ConversationChangedEvent(), get_user_room(reader.id))
    return ""
