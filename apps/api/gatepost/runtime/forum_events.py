"""The socket events that the forum, poll and moderation routes share."""

from uuid import UUID

from gatepost.models.topics import Post, Topic
from gatepost.models.users import Role
from gatepost.runtime.realtime import emit_event
from gatepost.runtime.rooms import get_record_room, get_role_room
from gatepost.schemas.reports import ModerationChangedEvent
from gatepost.schemas.topics import TopicChangedEvent
from gatepost.services.posts import FORUM_ROLES, get_topic_id

TOPIC_RECORD_TYPE = "topic"


def get_topic_room(topic_id: UUID) -> str:
    return get_record_room(TOPIC_RECORD_TYPE, topic_id)


def emit_topic_change(estate_id: UUID, topic_id: UUID) -> None:
    rooms = [get_role_room(estate_id, role) for role in FORUM_ROLES]
    emit_event(TopicChangedEvent(topic_id=topic_id), *rooms)


def emit_post_change(post: Post) -> None:
    """Refresh every reader's forum for a topic, or only the open thread for a reply."""
    topic_id = get_topic_id(post)
    if isinstance(post, Topic):
        emit_topic_change(post.estate_id, topic_id)
    else:
        emit_event(TopicChangedEvent(topic_id=topic_id), get_topic_room(topic_id))


def emit_moderation_change(estate_id: UUID) -> None:
    emit_event(ModerationChangedEvent(), get_role_room(estate_id, Role.MANAGER))
