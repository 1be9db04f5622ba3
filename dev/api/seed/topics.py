"""Builders that the forum's and the polls' sample data share."""

from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.topics import Reply, Topic, TopicLike

REPLY_INTERVAL = timedelta(minutes=17)


@dataclass(frozen=True)
class SeedTopic:
    author_key: str
    age_hours: int
    title: str
    body: str
    # Each reply's author key and body, oldest first.
    replies: list[tuple[str, str]] = field(default_factory=list)
    liker_keys: list[str] = field(default_factory=list)


def seed_topic(db: Session, seed: SeedEstate, sample: SeedTopic) -> Topic:
    topic = Topic(
        estate_id=seed.estate.id,
        author_id=seed.users[sample.author_key].id,
        created_at=seed.now - timedelta(hours=sample.age_hours),
    )
    topic.set_text(sample.title, sample.body)
    db.add(topic)
    db.flush()
    db.add_all(
        Reply(
            estate_id=seed.estate.id,
            topic_id=topic.id,
            author_id=seed.users[author_key].id,
            body=body,
            created_at=topic.created_at + REPLY_INTERVAL * number,
        )
        for number, (author_key, body) in enumerate(sample.replies, start=1)
    )
    db.add_all(
        TopicLike(topic_id=topic.id, user_id=seed.users[key].id) for key in sample.liker_keys
    )
    return topic
