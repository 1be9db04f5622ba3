from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, with_expression

from gatepost.core.errors import CommonErrorCode, ForbiddenError, NotFoundError
from gatepost.core.pagination import Page, fetch_page
from gatepost.core.search_keys import build_search_key
from gatepost.models.blocks import Block
from gatepost.models.polls import Poll, Vote
from gatepost.models.topics import Reply, Topic, TopicLike
from gatepost.models.users import Role, User
from gatepost.schemas.topics import CreateTopicRequest, LikeRequest, TopicQuery
from gatepost.services import posts, users
from gatepost.services.broadcasts import queue_broadcast
from gatepost.services.records import find_repeated_create, get_record, lock_record
from gatepost.services.write_limits import TOPIC_LIMIT, enforce_write_limit

REPLY_COUNT = select(func.count()).where(
    Reply.topic_id == Topic.id,
    ~Reply.hidden,
    Reply.author_id.not_in(select(Block.blocked_id).filter_by(blocker_id=bindparam("viewer_id"))),
)
LIKE_COUNT = select(func.count()).where(TopicLike.topic_id == Topic.id)
IS_LIKED = exists().where(
    TopicLike.topic_id == Topic.id, TopicLike.user_id == bindparam("viewer_id")
)
POLL_CLOSING_TIME = select(Poll.closes_at).where(Poll.topic_id == Topic.id)
HAS_VOTED = exists().where(
    Vote.topic_id == Topic.id,
    Vote.voter_id.in_([bindparam("viewer_id"), bindparam("viewer_household_id")]),
)
TOPIC_VIEWS = (
    select(Topic)
    .options(
        with_expression(Topic.reply_count, REPLY_COUNT.scalar_subquery()),
        with_expression(Topic.like_count, LIKE_COUNT.scalar_subquery()),
        with_expression(Topic.is_liked, IS_LIKED),
        with_expression(Topic.poll_closes_at, POLL_CLOSING_TIME.scalar_subquery()),
        with_expression(Topic.has_voted, HAS_VOTED),
    )
    # A topic that the request has already loaded would otherwise lack the expressions.
    .execution_options(populate_existing=True)
)


def select_topic_views(viewer: User) -> Select[Topic]:
    """Select the topics that `viewer` may read, with the fields that depend on the viewer."""
    return TOPIC_VIEWS.where(posts.build_visibility_condition(Topic, viewer)).params(
        viewer_id=viewer.id, viewer_household_id=viewer.household_id
    )


def list_topics(db: Session, viewer: User, query: TopicQuery) -> Page[Topic]:
    words = build_search_key(query.search).split()
    statement = select_topic_views(viewer).where(
        *(Topic.search_key.contains(word, autoescape=True) for word in words)
    )
    sort_columns = [Topic.pinned, Topic.created_at, Topic.id]
    return fetch_page(db, statement, sort_columns, query, descending=True)


def get_topic_view(db: Session, viewer: User, topic_id: UUID) -> Topic:
    topic = db.scalar(select_topic_views(viewer).where(Topic.id == topic_id))
    if topic is None:
        raise NotFoundError(f"Topic id={topic_id} was not found")
    return topic


def get_topic(db: Session, viewer: User, topic_id: UUID) -> Topic:
    return get_record(db, Topic, topic_id, posts.build_visibility_condition(Topic, viewer))


def lock_topic(db: Session, viewer: User, topic_id: UUID) -> Topic:
    """Return a visible topic, and block its deletion until the transaction ends."""
    return lock_record(db, Topic, topic_id, posts.build_visibility_condition(Topic, viewer))


def create_topic(db: Session, author: User, request: CreateTopicRequest, now: datetime) -> Topic:
    if (request.is_announcement or request.pinned) and author.role is not Role.MANAGER:
        raise ForbiddenError(
            CommonErrorCode.FORBIDDEN, f"role={author.role} cannot set isAnnouncement or pinned"
        )
    if topic := find_repeated_create(db, Topic, request.id, Topic.author_id == author.id):
        return topic
    enforce_write_limit(db, TOPIC_LIMIT, author, now)
    topic = add_topic(db, author, request.id, now)
    topic.set_text(request.title, request.body)
    if request.is_announcement:
        topic.is_announcement = True
        topic.pinned = request.pinned is not False
        broadcast_topic(db, topic, topic.title, topic.body)
    return topic


def add_topic(db: Session, author: User, topic_id: UUID, now: datetime) -> Topic:
    """Add a topic to the session. The caller sets its text."""
    # Account deletion must either see this topic and erase it, or prevent it.
    users.lock_membership(db, author)
    topic = Topic(id=topic_id, estate_id=author.estate_id, author_id=author.id, created_at=now)
    db.add(topic)
    return topic


def broadcast_topic(db: Session, topic: Topic, title: str, body: str) -> None:
    draft = posts.build_post_notification(topic, title, body)
    queue_broadcast(db, topic.estate_id, draft, topic.created_at)


def set_like(db: Session, user: User, topic_id: UUID, request: LikeRequest) -> None:
    lock_topic(db, user, topic_id)
    like = {"topic_id": topic_id, "user_id": user.id}
    if request.is_liked:
        db.execute(insert(TopicLike).values(like).on_conflict_do_nothing())
    else:
        db.execute(delete(TopicLike).filter_by(**like))


def delete_own_topic(db: Session, author: User, topic_id: UUID) -> Topic:
    is_visible = posts.build_visibility_condition(Topic, author)
    topic = lock_record(db, Topic, topic_id, is_visible, Topic.author_id == author.id)
    posts.delete_posts(db, Topic, Topic.id == topic_id)
    return topic
