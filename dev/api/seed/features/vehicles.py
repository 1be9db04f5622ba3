from datetime import timedelta

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.vehicles import Vehicle, VehicleKind

VEHICLES = [
    ("ada", VehicleKind.CAR, "EKY 204 GH", "Silver Toyota Corolla"),
    ("obi", VehicleKind.CAR, "LSR 771 FD", "Black Honda CR-V"),
    ("obi", VehicleKind.MOTORCYCLE, "KSF 58 QA", None),
    ("kunle", VehicleKind.CAR, "APP 930 KT", "White Lexus RX"),
    ("fatima", VehicleKind.OTHER, "ABJ 415 XB", "Blue minibus"),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for index, (resident_key, kind, plate, description) in enumerate(VEHICLES):
        resident = seed.users[resident_key]
        db.add(
            Vehicle(
                creator_id=resident.id,
                kind=kind,
                plate=plate,
                description=description,
                created_at=seed.estate.created_at + timedelta(days=index),
                **seed.get_household_columns(resident.unit_label),
            )
        )
