from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session, load_only

from gatepost.models.topics import AnnouncementRead, Topic
from gatepost.models.users import User
from gatepost.schemas.topics import ReadCountResponse, UpdateAnnouncementRequest
from gatepost.services.records import get_record, lock_record
from gatepost.services.resident_counts import count_occupied_households


def build_announcement_scope(user: User) -> ColumnElement[bool]:
    return and_(Topic.estate_id == user.estate_id, Topic.is_announcement)


def find_latest_announcement(db: Session, resident: User) -> Topic | None:
    """Return the newest announcement, with the fields of `AnnouncementSummary`."""
    statement = (
        select(Topic)
        .options(load_only(Topic.title, Topic.body, Topic.created_at))
        .where(build_announcement_scope(resident))
    )
    return db.scalar(statement.order_by(Topic.created_at.desc()).limit(1))


def update_announcement(
    db: Session, manager: User, topic_id: UUID, request: UpdateAnnouncementRequest, now: datetime
) -> Topic:
    topic = lock_record(db, Topic, topic_id, build_announcement_scope(manager))
    title, body = request.title or topic.title, request.body or topic.body
    if (title, body) != (topic.title, topic.body):
        topic.set_text(title, body)
        topic.edited_at = now
    if request.pinned is not None:
        topic.pinned = request.pinned
    return topic


def record_read(db: Session, resident: User, topic_id: UUID) -> None:
    # The lock serializes the check and the counter among the household's members.
    topic = lock_record(db, Topic, topic_id, build_announcement_scope(resident))
    key = {"topic_id": topic_id, "household_id": resident.household_id}
    if db.get(AnnouncementRead, key) is None:
        db.add(AnnouncementRead(**key))
        topic.read_household_count += 1


def get_read_count(db: Session, manager: User, topic_id: UUID) -> ReadCountResponse:
    topic = get_record(db, Topic, topic_id, build_announcement_scope(manager))
    # A household whose members are all suspended still counts as a reader.
    household_count = max(
        count_occupied_households(db, topic.estate_id), topic.read_household_count
    )
    return ReadCountResponse.from_record(topic, household_count=household_count)
