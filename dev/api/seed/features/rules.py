from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.rules import RuleSection

SECTIONS = {
    "Visitors": "Send every guest a pass before they arrive. The gate asks you about anyone "
    "who has none.\n\nYou are responsible for your visitors while they are inside.",
    "Driving and parking": "The speed limit is 20 km/h. Visitors park in the marked bays, "
    "never across a driveway.",
    "Quiet hours": "Keep music and generators down from 22:00 to 06:00. Tell the office "
    "three days before a party.",
    "Refuse": "Bins are emptied on Tuesday and Friday mornings. Put them out the night before.",
    "Dues": "Estate dues are payable by the last day of each month.",
}


def seed_feature(db: Session, seed: SeedEstate) -> None:
    updated_at = seed.get_local_time(-6, 10)
    seed.estate.rules_updated_at = updated_at
    db.add_all(
        RuleSection(
            estate_id=seed.estate.id, position=index, title=title, body=body, created_at=updated_at
        )
        for index, (title, body) in enumerate(SECTIONS.items())
    )
