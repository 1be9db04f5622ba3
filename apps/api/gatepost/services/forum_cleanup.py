"""What move-out, member removal and account deletion do to the forum and its polls."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from gatepost.models.polls import Poll, Vote
from gatepost.models.reports import Report
from gatepost.models.topics import AnnouncementRead, Reply, Topic, TopicLike
from gatepost.services import posts


def withdraw_votes(db: Session, voter_ids: Sequence[UUID], now: datetime) -> None:
    """Delete the votes of these users and households in open polls, and anonymize the others."""
    is_theirs = Vote.voter_id.in_(voter_ids)
    open_poll_ids = select(Poll.topic_id).where(~Poll.is_closed_early, Poll.closes_at > now)
    db.execute(delete(Vote).where(is_theirs, Vote.topic_id.in_(open_poll_ids)))
    db.execute(update(Vote).where(is_theirs).values(voter_id=func.gen_random_uuid()))


def clear_household_forum_data(db: Session, household_id: UUID, now: datetime) -> None:
    """Withdraw an ended household's votes and reads, so that its unit is not counted twice."""
    reads = delete(AnnouncementRead).filter_by(household_id=household_id)
    topic_ids = db.scalars(reads.returning(AnnouncementRead.topic_id)).all()
    read_topics = update(Topic).where(Topic.id.in_(topic_ids))
    db.execute(read_topics.values(read_household_count=Topic.read_household_count - 1))
    withdraw_votes(db, [household_id], now)


def erase_user_forum_data(db: Session, user_id: UUID, now: datetime) -> None:
    """Erase a deleted account's posts, likes, report reasons and votes."""
    posts.delete_posts(db, Topic, Topic.author_id == user_id)
    posts.delete_posts(db, Reply, Reply.author_id == user_id)
    db.execute(delete(TopicLike).filter_by(user_id=user_id))
    # The rows stay, so that a post that they hid remains in the moderation queue.
    db.execute(update(Report).filter_by(reporter_id=user_id).values(reason=""))
    withdraw_votes(db, [user_id], now)
