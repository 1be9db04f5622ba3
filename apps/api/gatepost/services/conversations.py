"""A conversation is addressed by its other participant, so a user can name only their own."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload, load_only

from gatepost.core.errors import NotFoundError
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.blocks import Block
from gatepost.models.direct_messages import Conversation, DirectMessage
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.base import PageQuery
from gatepost.schemas.direct_messages import ConversationResponse, SendRestriction
from gatepost.schemas.directory import PublicProfileResponse
from gatepost.services import shifts
from gatepost.services.directory import PUBLIC_PROFILE_COLUMNS, build_recipient_filter

INSERT_CONVERSATION = insert(Conversation)
UPSERT_CONVERSATION = INSERT_CONVERSATION.on_conflict_do_update(
    index_elements=[Conversation.owner_id, Conversation.peer_id],
    set_={
        name: INSERT_CONVERSATION.excluded[name] for name in ("last_message_id", "last_message_at")
    },
)


def list_conversations(db: Session, owner: User, query: PageQuery) -> Page[Conversation]:
    statement = (
        select(Conversation)
        .filter_by(owner_id=owner.id, estate_id=owner.estate_id)
        .options(
            joinedload(Conversation.peer).load_only(*PUBLIC_PROFILE_COLUMNS),
            joinedload(Conversation.last_message).defer(DirectMessage.author_name),
        )
    )
    sort_columns = [Conversation.last_message_at, Conversation.id]
    return fetch_page(db, statement, sort_columns, query, descending=True)


def get_conversation(db: Session, user: User, peer_id: UUID, now: datetime) -> ConversationResponse:
    """Return the conversation that `user` has, or may start, with `peer_id`."""
    has_messages = exists().where(Conversation.owner_id == user.id, Conversation.peer_id == peer_id)
    statement = select(
        User,
        has_messages,
        exists().where(Block.blocker_id == user.id, Block.blocked_id == peer_id),
        exists().where(Block.blocker_id == peer_id, Block.blocked_id == user.id),
    ).where(User.id == peer_id, has_messages | build_recipient_filter(user, now))
    row = db.execute(statement.options(load_only(*PUBLIC_PROFILE_COLUMNS))).first()
    if row is None:
        raise NotFoundError(f"peer_id={peer_id} is not a user whom the caller can message")
    peer, is_started, is_blocked_by_user, is_blocked_by_peer = row

    restriction = None
    if is_blocked_by_user:
        restriction = SendRestriction.BLOCKED_BY_CALLER
    elif is_blocked_by_peer or peer.status is not UserStatus.VERIFIED:
        restriction = SendRestriction.PEER_UNAVAILABLE
    elif requires_shift(user, peer) and not shifts.is_on_duty(db, peer_id, now):
        restriction = SendRestriction.GUARD_OFF_DUTY
    return ConversationResponse(
        peer=PublicProfileResponse.from_user(peer, user),
        is_started=is_started,
        send_restriction=restriction,
    )


def requires_shift(sender: User, recipient: User) -> bool:
    return sender.role is Role.RESIDENT and recipient.role is Role.GUARD


def set_last_message(db: Session, message: DirectMessage) -> None:
    """Put `message` at the top of the conversation lists of both participants."""
    participant_ids = (message.author_id, message.recipient_id)
    rows = [
        {
            "estate_id": message.estate_id,
            "owner_id": owner_id,
            "peer_id": peer_id,
            "last_message_id": message.id,
            "last_message_at": message.created_at,
            "created_at": message.created_at,
        }
        for owner_id, peer_id in (participant_ids, participant_ids[::-1])
    ]
    db.execute(UPSERT_CONVERSATION, rows)
