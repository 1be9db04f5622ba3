from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from dev.api.seed.topics import SeedTopic, seed_topic
from gatepost.models.polls import ChoiceType, Poll, PollOption, Vote, VoterType
from gatepost.services.polls import count_eligible_voters, get_voter_id

BUDGET_TOPIC = SeedTopic(
    "ngozi",
    4,
    "What should we improve first this year?",
    "We have the budget for one project before the rains.",
    replies=[("efe", "The drains, please. Our street floods every June.")],
    liker_keys=["efe", "fatima"],
)
MEETING_TOPIC = SeedTopic("ngozi", 240, "When can you come to the residents' meeting?", "")


def seed_feature(db: Session, seed: SeedEstate) -> None:
    open_poll = Poll(
        topic_id=seed_topic(db, seed, BUDGET_TOPIC).id,
        choice_type=ChoiceType.SINGLE,
        voter_type=VoterType.HOUSEHOLD,
        closes_at=seed.get_local_time(5, 18),
    )
    budget_voters = {
        "Clear and cover the drains": ["efe", "halima", "fatima"],
        "Resurface the playground": ["zainab"],
        "Cameras at the back gate": ["kunle", "ifeanyi"],
    }
    seed_votes(db, seed, open_poll, budget_voters)

    closed_poll = Poll(
        topic_id=seed_topic(db, seed, MEETING_TOPIC).id,
        choice_type=ChoiceType.MULTIPLE,
        voter_type=VoterType.RESIDENT,
        closes_at=seed.get_local_time(-3, 18),
    )
    meeting_voters = {
        "Friday evening": ["kunle", "obi"],
        "Saturday morning": ["ada", "obi", "efe", "halima", "zainab", "fatima"],
        "Sunday afternoon": ["ada", "kunle", "olasubomi"],
    }
    seed_votes(db, seed, closed_poll, meeting_voters)


def seed_votes(
    db: Session, seed: SeedEstate, poll: Poll, voter_keys_by_label: dict[str, list[str]]
) -> None:
    poll.options = [
        PollOption(position=index, label=label) for index, label in enumerate(voter_keys_by_label)
    ]
    poll.eligible_count = count_eligible_voters(db, seed.estate.id, poll.voter_type)
    db.add(poll)
    db.flush()
    for key, user in seed.users.items():
        option_ids = [
            option.id for option in poll.options if key in voter_keys_by_label[option.label]
        ]
        if option_ids:
            voter_id = get_voter_id(poll, user)
            db.add(Vote(topic_id=poll.topic_id, voter_id=voter_id, option_ids=option_ids))
