from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from dev.api.seed.topics import SeedTopic, seed_topic
from gatepost.models.reports import Report, ReportTargetType
from gatepost.models.topics import Post, Reply, Topic
from gatepost.services.announcements import record_read
from gatepost.services.reports import HIDING_REPORT_COUNT

SPAM_BODY = "Double your money in 7 days! Message me to join my investment club."

WATER_ANNOUNCEMENT = SeedTopic(
    "ngozi",
    2,
    "Water off on Saturday",
    "Tank cleaning runs from 9:00 to 13:00. Please store water on Friday.",
    replies=[
        ("halima", "Does this include block D? We have our own tank."),
        ("ngozi", "Yes, the main pump is off too, so every block is affected."),
        ("ada", "Thanks for the early warning."),
        ("kunle", "Noted. I'll tell my neighbours."),
    ],
    liker_keys=["halima", "kunle", "efe"],
)
GATE_ANNOUNCEMENT = SeedTopic(
    "ngozi",
    150,
    "New lights at the gate",
    "The solar lights along the entrance are now working. Thank you for your patience.",
    liker_keys=["ada", "obi", "fatima", "zainab", "ifeanyi"],
)
FOOTBALL_TOPIC = SeedTopic(
    "kunle",
    5,
    "Five-a-side on Sunday morning?",
    "We have seven so far. Meet at the pitch at 7:30.",
    replies=[
        ("obi", "Count me in. I'll bring the bibs."),
        ("ifeanyi", SPAM_BODY),
        ("efe", "Can my son play? He's fifteen."),
        ("kunle", "Of course. That makes nine, so one more and we have two teams."),
    ],
    liker_keys=["ada", "obi", "efe", "olasubomi"],
)
KEYS_TOPIC = SeedTopic(
    "fatima",
    27,
    "Found: keys by the playground",
    "Three keys on a blue ring. I left them at the gate.",
    replies=[("zainab", "Those are mine! Thank you so much.")],
    liker_keys=["zainab"],
)
TUTOR_TOPIC = SeedTopic(
    "ada", 52, "Looking for a maths tutor", "For a ten-year-old, twice a week. Who do you use?"
)
SALE_TOPIC = SeedTopic(
    "ifeanyi", 75, "Generators for sale", "Best prices in town, all sizes. Order before Friday."
)


def seed_feature(db: Session, seed: SeedEstate) -> None:
    reader_keys = ["ada", "kunle", "halima", "efe", "fatima"]
    seed_announcement(db, seed, WATER_ANNOUNCEMENT, reader_keys).pinned = True
    seed_announcement(db, seed, GATE_ANNOUNCEMENT, [*reader_keys, "zainab", "ifeanyi"])
    for sample in (FOOTBALL_TOPIC, KEYS_TOPIC, TUTOR_TOPIC):
        seed_topic(db, seed, sample)

    spam_reply = db.scalars(select(Reply).filter_by(body=SPAM_BODY)).one()
    spam_reasons = {
        "kunle": "Spam or advertising",
        "efe": "False or misleading",
        "obi": "This looks like a scam.",
    }
    seed_reports(db, seed, spam_reply, spam_reasons)
    seed_reports(db, seed, seed_topic(db, seed, SALE_TOPIC), {"halima": "Spam or advertising"})


def seed_announcement(
    db: Session, seed: SeedEstate, sample: SeedTopic, reader_keys: list[str]
) -> Topic:
    topic = seed_topic(db, seed, sample)
    topic.is_announcement = True
    for key in reader_keys:
        record_read(db, seed.users[key], topic.id)
    return topic


def seed_reports(db: Session, seed: SeedEstate, post: Post, reasons: dict[str, str]) -> None:
    """Report `post` once for each reporter key in `reasons`."""
    post.hidden = len(reasons) >= HIDING_REPORT_COUNT
    target_type = ReportTargetType.TOPIC if isinstance(post, Topic) else ReportTargetType.REPLY
    db.add_all(
        Report(
            estate_id=seed.estate.id,
            target_type=target_type,
            target_id=post.id,
            reporter_id=seed.users[key].id,
            reason=reason,
            created_at=seed.now - timedelta(hours=len(reasons) - index),
        )
        for index, (key, reason) in enumerate(reasons.items())
    )
