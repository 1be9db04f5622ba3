"""Cleanup of the forum and its polls on move-out, member removal and account deletion."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.orm import Session

from gatepost.models.polls import Poll, Vote
from gatepost.models.reports import Report
from gatepost.models.topics import AnnouncementRead, Reply, Topic, TopicLike

ERASED_TOPIC_TITLE = "Deleted topic"


def anonymize_votes(db: Session, voter_id: UUID) -> None:
    # Deleting a vote would disclose it to anyone who read the totals before and after.
    votes = update(Vote).filter_by(voter_id=voter_id)
    db.execute(votes.values(voter_id=func.gen_random_uuid()))


def clear_household_forum_data(db: Session, household_id: UUID) -> None:
    """Remove an ended household from the read counts, and anonymize its votes."""
    reads = delete(AnnouncementRead).filter_by(household_id=household_id)
    if topic_ids := db.scalars(reads.returning(AnnouncementRead.topic_id)).all():
        read_topics = update(Topic).where(Topic.id.in_(topic_ids))
        db.execute(read_topics.values(read_household_count=Topic.read_household_count - 1))
    anonymize_votes(db, household_id)


def erase_user_forum_data(db: Session, user_id: UUID) -> None:
    """Erase a deleted account's posts, likes and report reasons, but not its notifications."""
    db.execute(delete(Reply).filter_by(author_id=user_id))
    erase_topics(db, user_id)
    db.execute(delete(TopicLike).filter_by(user_id=user_id))
    # The rows stay, so that a post that they hid remains in the moderation queue.
    db.execute(update(Report).filter_by(reporter_id=user_id).values(reason=""))


def erase_topics(db: Session, author_id: UUID) -> None:
    """Delete the author's topics. One that holds other people's replies or votes loses its text."""
    is_authored = Topic.author_id == author_id
    is_poll = exists().where(Poll.topic_id == Topic.id).correlate(Topic)
    has_replies = exists().where(Reply.topic_id == Topic.id).correlate(Topic)
    db.execute(delete(Topic).where(is_authored, ~is_poll, ~has_replies))
    for topic, has_poll in db.execute(select(Topic, is_poll).where(is_authored)):
        # A poll keeps its title, which is the question that its votes answer.
        topic.set_text(topic.title if has_poll else ERASED_TOPIC_TITLE, "")
        topic.is_announcement = topic.pinned = False
