from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from gatepost.core.errors import ConflictError, InvalidInputError, NotFoundError
from gatepost.models.polls import ChoiceType, Poll, PollOption, Vote, VoterType
from gatepost.models.topics import Topic
from gatepost.models.users import User
from gatepost.schemas.polls import CreatePollRequest, PollErrorCode
from gatepost.services import posts, topics, users
from gatepost.services.records import find_repeated_create
from gatepost.services.resident_counts import count_occupied_households, count_residents

POLLS_WITH_OPTIONS = select(Poll).join(Topic).options(joinedload(Poll.options, innerjoin=True))


def create_poll(db: Session, manager: User, request: CreatePollRequest, now: datetime) -> Topic:
    if topic := find_repeated_create(db, Topic, request.id, Topic.author_id == manager.id):
        return topic
    validate_poll(request, now)
    topic = topics.add_topic(db, manager, request.id, now)
    topic.set_text(request.title, request.body)
    db.flush()
    poll = Poll(
        topic_id=topic.id,
        choice_type=request.choice_type,
        voter_type=request.voter_type,
        closes_at=request.closes_at,
        eligible_count=count_eligible_voters(db, manager.estate_id, request.voter_type),
        options=[
            PollOption(position=index, label=label) for index, label in enumerate(request.options)
        ],
    )
    db.add(poll)
    topics.broadcast_topic(db, topic, "New poll: have your say", topic.title)
    return topic


def validate_poll(request: CreatePollRequest, now: datetime) -> None:
    if request.closes_at <= now:
        message = f"closesAt={request.closes_at} is not in the future"
        raise InvalidInputError(PollErrorCode.POLL_CLOSING_TIME_PASSED, message, field="closesAt")
    if len({label.casefold() for label in request.options}) < len(request.options):
        message = "options contains a duplicate label"
        raise InvalidInputError(PollErrorCode.POLL_OPTION_REPEATED, message, field="options")


def get_poll(db: Session, viewer: User, topic_id: UUID) -> Poll:
    return fetch_poll(db, POLLS_WITH_OPTIONS, viewer, topic_id)


def lock_open_poll(db: Session, user: User, topic_id: UUID, now: datetime) -> Poll:
    # The lock orders each vote before or after a concurrent early close.
    statement = POLLS_WITH_OPTIONS.with_for_update(of=Poll, key_share=True)
    poll = fetch_poll(db, statement, user, topic_id)
    if poll.is_closed(now):
        message = f"poll topic_id={topic_id} closed at {poll.closes_at}"
        raise ConflictError(PollErrorCode.POLL_CLOSED, message)
    return poll


def fetch_poll(db: Session, statement: Select[Poll], viewer: User, topic_id: UUID) -> Poll:
    is_visible = posts.build_visibility_condition(Topic, viewer)
    poll = db.scalars(statement.where(Topic.id == topic_id, is_visible)).unique().one_or_none()
    if poll is None:
        raise NotFoundError(f"Poll topic_id={topic_id} was not found")
    return poll


def count_eligible_voters(db: Session, estate_id: UUID, voter_type: VoterType) -> int:
    if voter_type is VoterType.HOUSEHOLD:
        return count_occupied_households(db, estate_id)
    return count_residents(db, estate_id)


def get_voter_id(poll: Poll, user: User) -> UUID | None:
    return user.household_id if poll.voter_type is VoterType.HOUSEHOLD else user.id


def set_vote(
    db: Session, resident: User, topic_id: UUID, option_ids: set[UUID], now: datetime
) -> Poll:
    """Store or replace the vote of `resident`, or of their household."""
    # A move-out must either see this vote and anonymize it, or prevent it.
    users.lock_membership(db, resident)
    poll = lock_open_poll(db, resident, topic_id, now)
    if unknown_ids := option_ids - {option.id for option in poll.options}:
        raise NotFoundError(f"poll topic_id={topic_id} has no option id={min(unknown_ids)}")
    if poll.choice_type is ChoiceType.SINGLE and len(option_ids) > 1:
        message = f"optionIds has {len(option_ids)} items; choiceType=single allows 1"
        raise InvalidInputError(PollErrorCode.POLL_IS_SINGLE_CHOICE, message, field="optionIds")
    selection = {"option_ids": list(option_ids)}
    db.execute(
        insert(Vote)
        .values(topic_id=topic_id, voter_id=get_voter_id(poll, resident), **selection)
        .on_conflict_do_update(index_elements=[Vote.topic_id, Vote.voter_id], set_=selection)
    )
    poll.eligible_count = count_eligible_voters(db, resident.estate_id, poll.voter_type)
    return poll


def close_poll(db: Session, manager: User, topic_id: UUID, now: datetime) -> Poll:
    poll = lock_open_poll(db, manager, topic_id, now)
    poll.closes_at = now
    poll.is_closed_early = True
    return poll
