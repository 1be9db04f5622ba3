from datetime import timedelta

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.core.codes import generate_numeric_code
from gatepost.models.parcels import Parcel, ParcelStatus

# Each parcel's unit, description, age in hours and status.
PARCELS = [
    ("B12", "Jumia box", 0.7, ParcelStatus.HELD),
    ("C4", "DHL envelope", 1.5, ParcelStatus.HELD),
    ("A9", None, 27, ParcelStatus.HELD),
    ("B12", "Pharmacy bag", 50, ParcelStatus.COLLECTED),
    ("D7", "Two cartons of water", 75, ParcelStatus.COLLECTED),
    ("B12", "Konga box", 220, ParcelStatus.COLLECTED),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for unit_label, description, age_hours, status in PARCELS:
        parcel = Parcel(
            guard_id=seed.users["musa"].id,
            description=description,
            code=generate_numeric_code(),
            status=status,
            created_at=seed.now - timedelta(hours=age_hours),
            **seed.get_household_columns(unit_label),
        )
        if status is ParcelStatus.COLLECTED:
            parcel.releaser_id = seed.users["peter"].id
            parcel.released_at = parcel.created_at + timedelta(hours=3)
        db.add(parcel)
