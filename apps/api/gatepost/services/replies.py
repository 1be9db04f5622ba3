from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.blocks import Block
from gatepost.models.topics import Reply, Topic
from gatepost.models.users import User
from gatepost.schemas.base import PageQuery
from gatepost.schemas.topics import CreateReplyRequest
from gatepost.services import posts, topics, users
from gatepost.services.notifications import Audience, notify_users
from gatepost.services.records import find_repeated_create, lock_record
from gatepost.services.write_limits import MESSAGE_LIMIT, enforce_write_limit


@dataclass(frozen=True)
class CreatedReply:
    reply: Reply
    notified_user_id: UUID | None = None


def create_reply(
    db: Session, author: User, topic_id: UUID, request: CreateReplyRequest, now: datetime
) -> CreatedReply:
    # A repeated request must not return the text of a reply that is now hidden.
    scope = (Reply.author_id == author.id, Reply.topic_id == topic_id, ~Reply.hidden)
    if reply := find_repeated_create(db, Reply, request.id, *scope):
        return CreatedReply(reply)
    enforce_write_limit(db, MESSAGE_LIMIT, author, now)
    users.lock_membership(db, author)
    topic = topics.lock_topic(db, author, topic_id)
    reply = Reply(
        id=request.id,
        estate_id=author.estate_id,
        topic_id=topic_id,
        author_id=author.id,
        author_name=author.name,
        author_role=author.role,
        author_unit_label=author.unit_label if author.directory_visible else None,
        body=request.body,
        created_at=now,
    )
    db.add(reply)
    if not should_notify_topic_author(db, topic, author):
        return CreatedReply(reply)
    # The text omits the topic's title, because reports can hide the topic later.
    title = f"{author.name} replied to your topic"
    draft = posts.build_post_notification(reply, title, reply.body)
    notify_users(db, Audience(user_ids=[topic.author_id]), draft, now)
    return CreatedReply(reply, topic.author_id)


def should_notify_topic_author(db: Session, topic: Topic, reply_author: User) -> bool:
    block = select(Block.id).filter_by(blocker_id=topic.author_id, blocked_id=reply_author.id)
    return topic.author_id != reply_author.id and db.scalar(block) is None


def list_replies(db: Session, viewer: User, topic_id: UUID, query: PageQuery) -> Page[Reply]:
    """Return the topic's replies, newest first."""
    topics.get_topic(db, viewer, topic_id)
    is_visible = posts.build_visibility_condition(Reply, viewer)
    statement = select(Reply).where(Reply.topic_id == topic_id, is_visible)
    return fetch_page(db, statement, [Reply.created_at, Reply.id], query, descending=True)


def delete_own_reply(db: Session, author: User, reply_id: UUID) -> Reply:
    is_visible = posts.build_visibility_condition(Reply, author)
    reply = lock_record(db, Reply, reply_id, is_visible, Reply.author_id == author.id)
    posts.delete_posts(db, Reply, Reply.id == reply_id)
    return reply
