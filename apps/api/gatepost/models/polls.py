from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatepost.models.base import Base
from gatepost.models.topics import TopicChild


class ChoiceType(StrEnum):
    SINGLE = "single"
    MULTIPLE = "multiple"


class VoterType(StrEnum):
    RESIDENT = "resident"
    HOUSEHOLD = "household"


class PollOption(Base):
    __tablename__ = "poll_options"
    __table_args__ = (UniqueConstraint("topic_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    topic_id: Mapped[UUID] = mapped_column(ForeignKey("polls.topic_id", ondelete="CASCADE"))
    position: Mapped[int]
    label: Mapped[str]


class Poll(TopicChild):
    """The voting part of a topic, whose title is the question."""

    __tablename__ = "polls"

    choice_type: Mapped[ChoiceType]
    voter_type: Mapped[VoterType]
    closes_at: Mapped[datetime]
    # A vote that waited for the closing transaction has a `now` before the new `closes_at`.
    is_closed_early: Mapped[bool] = mapped_column(default=False)
    # Stored at each vote, so that the turnout of a closed poll does not follow later moves.
    eligible_count: Mapped[int]

    options: Mapped[list[PollOption]] = relationship(order_by=PollOption.position, lazy="raise")

    def is_closed(self, now: datetime) -> bool:
        return self.is_closed_early or now >= self.closes_at


class Vote(Base):
    __tablename__ = "votes"

    topic_id: Mapped[UUID] = mapped_column(
        ForeignKey("polls.topic_id", ondelete="CASCADE"), primary_key=True
    )
    # A user's or a household's id, by the poll's `voter_type`. Random once it is anonymized.
    voter_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    # One row holds the whole selection, so that an upsert replaces it atomically.
    option_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
