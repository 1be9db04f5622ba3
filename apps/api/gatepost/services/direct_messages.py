from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, defer

from gatepost.core.errors import ConflictError
from gatepost.core.excerpts import build_excerpt
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.direct_messages import Conversation, DirectMessage, build_pair_key
from gatepost.models.notifications import Notification, NotificationCategory
from gatepost.models.reports import Report
from gatepost.models.users import Role, User
from gatepost.schemas.base import PageQuery
from gatepost.schemas.direct_messages import DirectMessageErrorCode, SendDirectMessageRequest
from gatepost.services import conversations
from gatepost.services.notifications import Audience, NotificationDraft, notify_users
from gatepost.services.rate_limits import RateLimit
from gatepost.services.records import acquire_advisory_lock, find_repeated_create
from gatepost.services.write_limits import MESSAGE_LIMIT, enforce_write_limit

NEW_CONVERSATION_LIMIT = RateLimit("new_conversations_per_resident", 20, timedelta(hours=1))


def send_message(
    db: Session, author: User, recipient_id: UUID, request: SendDirectMessageRequest, now: datetime
) -> DirectMessage:
    scope = (DirectMessage.author_id == author.id, DirectMessage.recipient_id == recipient_id)
    if message := find_repeated_create(db, DirectMessage, request.id, *scope):
        return message
    pair_key = build_pair_key(author.id, recipient_id)
    # Serializes with create_block, and with a reply that updates the same conversation rows.
    acquire_advisory_lock(db, pair_key)
    conversation = conversations.get_conversation(db, author, recipient_id, now)
    if conversation.send_restriction:
        raise ConflictError(
            DirectMessageErrorCode.RECIPIENT_UNAVAILABLE,
            f"recipient_id={recipient_id} has sendRestriction={conversation.send_restriction}",
        )
    enforce_write_limit(db, MESSAGE_LIMIT, author, now)
    if not conversation.is_started and author.role is Role.RESIDENT:
        record_new_conversation(db, author, now)

    message = DirectMessage(
        id=request.id,
        estate_id=author.estate_id,
        author_id=author.id,
        recipient_id=recipient_id,
        pair_key=pair_key,
        body=request.body,
        created_at=now,
    )
    db.add(message)
    db.flush()
    conversations.set_last_message(db, message)
    notify_users(db, Audience(user_ids=[recipient_id]), build_notification(author, message), now)
    return message


def record_new_conversation(db: Session, resident: User, now: datetime) -> None:
    subject = f"conversations:{resident.id}"
    acquire_advisory_lock(db, subject)
    NEW_CONVERSATION_LIMIT.raise_if_reached(db, subject, now)
    NEW_CONVERSATION_LIMIT.record_event(db, subject, now)


def build_notification(author: User, message: DirectMessage) -> NotificationDraft:
    return NotificationDraft(
        category=NotificationCategory.MESSAGES,
        title=f"Message from {author.name}",
        body=build_excerpt(message.body),
        link=f"/conversations/with/{author.id}",
        actor_id=author.id,
        source_id=message.id,
    )


def list_messages(
    db: Session, user: User, peer_id: UUID, query: PageQuery, now: datetime
) -> Page[DirectMessage]:
    statement = (
        select(DirectMessage)
        .filter_by(pair_key=build_pair_key(user.id, peer_id), estate_id=user.estate_id)
        .options(defer(DirectMessage.author_name))
    )
    sort_columns = [DirectMessage.created_at, DirectMessage.id]
    page = fetch_page(db, statement, sort_columns, query, descending=True)
    if not page.items:
        # Raises NotFoundError for a peer outside the caller's scope.
        conversations.get_conversation(db, user, peer_id, now)
    return page


def count_unread_messages(db: Session, user: User) -> int:
    count = select(func.count()).select_from(DirectMessage)
    unread_count = count.filter_by(recipient_id=user.id, estate_id=user.estate_id, read_at=None)
    return db.scalars(unread_count).one()


def mark_messages_read(db: Session, reader: User, peer_id: UUID, now: datetime) -> None:
    """Mark the messages from `peer_id` as read, and their inbox items with them."""
    unread_messages = update(DirectMessage).filter_by(
        recipient_id=reader.id, author_id=peer_id, read_at=None
    )
    message_ids = db.scalars(unread_messages.values(read_at=now).returning(DirectMessage.id)).all()
    unread_items = update(Notification).filter_by(
        user_id=reader.id, category=NotificationCategory.MESSAGES, read_at=None
    )
    db.execute(unread_items.where(Notification.source_id.in_(message_ids)).values(read_at=now))


def erase_user_messages(db: Session, user_id: UUID, now: datetime) -> None:
    """Erase the text that a deleted account wrote. Its peers keep their own messages."""
    db.execute(update(DirectMessage).filter_by(author_id=user_id).values(body="", removed_at=now))
    # A removed message cannot be reviewed, so its reports would never leave the queue.
    message_ids = select(DirectMessage.id).filter_by(author_id=user_id)
    db.execute(delete(Report).where(Report.direct_message_id.in_(message_ids)))
    db.execute(delete(Conversation).filter_by(owner_id=user_id))
