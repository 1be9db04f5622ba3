"""Visibility, notifications and deletion of topics and replies."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, or_, select
from sqlalchemy.orm import Session

from gatepost.core.excerpts import build_excerpt
from gatepost.models.blocks import Block
from gatepost.models.notifications import NotificationCategory
from gatepost.models.polls import Poll
from gatepost.models.topics import Post, Reply, Topic
from gatepost.models.users import Role, User
from gatepost.services.notifications import NotificationDraft, withdraw_notifications

FORUM_ROLES = [Role.RESIDENT, Role.MANAGER]
NOTIFICATION_CATEGORIES: dict[type[Post], NotificationCategory] = {
    Topic: NotificationCategory.ANNOUNCEMENTS,
    Reply: NotificationCategory.FORUM,
}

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


def build_post_notification(post: Post, title: str, quoted_text: str) -> NotificationDraft:
    """Return a notification that `withdraw_post_notifications` can find again."""
    category = NOTIFICATION_CATEGORIES[type(post)]
    excerpt = build_excerpt(quoted_text)
    link = f"/topics/{get_topic_id(post)}"
    return NotificationDraft(
        category, title, excerpt, link, actor_id=post.author_id, source_id=post.id
    )


def withdraw_post_notifications(
    db: Session, model: type[Post], condition: ColumnElement[bool]
) -> None:
    """Delete the notifications that quote the posts that match `condition`."""
    withdraw_notifications(db, NOTIFICATION_CATEGORIES[model], select(model.id).where(condition))


def delete_posts(db: Session, model: type[Post], condition: ColumnElement[bool]) -> None:
    """Delete posts and their notifications. Replies, likes, polls and reports cascade."""
    if model is Topic:
        topic_ids = select(Topic.id).where(condition)
        withdraw_post_notifications(db, Reply, Reply.topic_id.in_(topic_ids))
    withdraw_post_notifications(db, model, condition)
    db.execute(delete(model).where(condition))
