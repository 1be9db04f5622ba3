"""Visibility, notifications and deletion of topics and replies."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, or_, select, tuple_
from sqlalchemy.orm import Session

from gatepost.core.excerpts import build_excerpt
from gatepost.models.blocks import Block
from gatepost.models.notifications import Notification, NotificationCategory, PendingBroadcast
from gatepost.models.polls import Poll
from gatepost.models.topics import Post, Reply, Topic
from gatepost.models.users import Role, User
from gatepost.services.notifications import NotificationDraft

FORUM_ROLES = [Role.RESIDENT, Role.MANAGER]


# Announcements and polls come from the estate, so neither a block nor reports hide them.
IS_OFFICIAL_TOPIC = or_(
    Topic.is_announcement, exists().where(Poll.topic_id == Topic.id).correlate(Topic)
)


def build_visibility_condition(model: type[Post], viewer: User) -> ColumnElement[bool]:
    """Return the condition on `model` that selects the posts that `viewer` may read."""
    is_unblocked = model.author_id.not_in(select(Block.blocked_id).filter_by(blocker_id=viewer.id))
    conditions = [
        model.estate_id == viewer.estate_id,
        or_(is_unblocked, IS_OFFICIAL_TOPIC) if model is Topic else is_unblocked,
    ]
    if viewer.role is not Role.MANAGER:
        conditions.append(~model.hidden)
    return and_(*conditions)


def is_official_post(db: Session, post: Post) -> bool:
    if not isinstance(post, Topic):
        return False
    return db.scalars(select(IS_OFFICIAL_TOPIC).where(Topic.id == post.id)).one()


def get_topic_id(post: Post) -> UUID:
    return post.topic_id if isinstance(post, Reply) else post.id


def build_post_notification(
    post: Post, category: NotificationCategory, title: str, quoted_text: str
) -> NotificationDraft:
    """Return a notification that `withdraw_post_notifications` can find again."""
    excerpt = build_excerpt(quoted_text)
    link = f"/topics/{get_topic_id(post)}"
    return NotificationDraft(
        category, title, excerpt, link, actor_id=post.author_id, source_id=post.id
    )


def withdraw_post_notifications(
    db: Session, model: type[Post], condition: ColumnElement[bool]
) -> None:
    """Delete the notifications that quote the posts that match `condition`."""
    # A client chooses a post's id, so the id alone could match another author's record.
    sources = select(model.id, model.author_id).where(condition)
    # The broadcast goes first: its row lock waits for a fan-out that is in progress.
    for table in (PendingBroadcast, Notification):
        db.execute(delete(table).where(tuple_(table.source_id, table.actor_id).in_(sources)))


def delete_posts(db: Session, model: type[Post], condition: ColumnElement[bool]) -> None:
    """Delete posts and their notifications. Replies, likes, polls and reports cascade."""
    if model is Topic:
        topic_ids = select(Topic.id).where(condition)
        withdraw_post_notifications(db, Reply, Reply.topic_id.in_(topic_ids))
    withdraw_post_notifications(db, model, condition)
    db.execute(delete(model).where(condition))
