from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.schemas.direct_messages import SendDirectMessageRequest
from gatepost.services import blocks, direct_messages

# Author, recipient, age in minutes and body, oldest first.
MESSAGES = [
    ("ada", "fatima", 4400, "Hello Fatima, could I have the number of your tailor?"),
    ("fatima", "ada", 4380, "Of course. She's coming on Monday, so I'll send her over to you."),
    ("ada", "fatima", 4370, "Perfect, thank you!"),
    ("ada", "ngozi", 1600, "Good morning. Can a truck come in on Saturday with our furniture?"),
    ("ngozi", "ada", 1550, "Yes, between 9:00 and 16:00. Send the driver a delivery pass."),
    ("ada", "ngozi", 1540, "Will do. Thank you."),
    ("ngozi", "tunde", 300, "Please check the pump house when you are next in block C."),
    ("tunde", "ngozi", 290, "I'll look at it this afternoon."),
    ("halima", "ngozi", 180, "Could I get a letter that confirms my address, for the bank?"),
    ("kunle", "ada", 55, "Hello Ada. Is the grey Corolla by block C yours?"),
    ("ada", "kunle", 50, "It's my brother's. Is it in your way?"),
    ("kunle", "ada", 12, "Not at all, but the headlights are still on."),
    ("kunle", "ada", 11, "I have jump leads if he needs them."),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for author_key, recipient_key, age_minutes, body in MESSAGES:
        author, recipient = seed.users[author_key], seed.users[recipient_key]
        sent_at = seed.now - timedelta(minutes=age_minutes)
        request = SendDirectMessageRequest(id=uuid4(), body=body)
        direct_messages.mark_messages_read(db, author, recipient.id, sent_at)
        direct_messages.send_message(db, author, recipient.id, request, sent_at)
    blocks.create_block(db, seed.users["zainab"], seed.users["efe"].id, seed.get_local_time(-9, 18))
