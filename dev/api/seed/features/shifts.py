from datetime import timedelta

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.shifts import Shift


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for guard_key, age in [("musa", timedelta(hours=2)), ("peter", timedelta(hours=5, minutes=20))]:
        guard = seed.users[guard_key]
        db.add(Shift(estate_id=seed.estate.id, guard_id=guard.id, created_at=seed.now - age))
