"""A poll's response for one viewer: totals and their own selection, never another voter's."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from gatepost.models.polls import Poll, Vote
from gatepost.models.users import Role, User
from gatepost.schemas.polls import PollOptionResponse, PollResponse, TurnoutResponse
from gatepost.services.polls import get_voter_id

# One row for each distinct selection, so that all totals come from one snapshot.
SELECTION_TOTALS = (
    select(
        Vote.option_ids,
        func.count().label("voter_count"),
        func.bool_or(Vote.voter_id == bindparam("voter_id")).label("includes_viewer"),
    )
    .where(Vote.topic_id == bindparam("topic_id"))
    .group_by(Vote.option_ids)
)


def build_poll_response(db: Session, viewer: User, poll: Poll, now: datetime) -> PollResponse:
    parameters = {"topic_id": poll.topic_id, "voter_id": get_voter_id(poll, viewer)}
    selections = db.execute(SELECTION_TOTALS, parameters).all()
    selected_ids = next((row.option_ids for row in selections if row.includes_viewer), ())
    vote_counts = Counter[UUID]()
    for row in selections:
        vote_counts.update(dict.fromkeys(row.option_ids, row.voter_count))

    is_closed = poll.is_closed(now)
    shows_results = is_closed or bool(selected_ids) or viewer.role is Role.MANAGER
    options = [
        PollOptionResponse.from_record(
            option,
            is_selected=option.id in selected_ids,
            vote_count=vote_counts[option.id] if shows_results else None,
        )
        for option in poll.options
    ]
    voter_count = sum(row.voter_count for row in selections)
    turnout = build_turnout(poll, voter_count) if shows_results else None
    return PollResponse.from_record(poll, is_closed=is_closed, options=options, turnout=turnout)


def build_turnout(poll: Poll, voter_count: int) -> TurnoutResponse:
    # A poll keeps the votes of people who have since left.
    eligible_count = max(poll.eligible_count, voter_count)
    return TurnoutResponse(voter_count=voter_count, eligible_count=eligible_count)
