"""Closed alerts only, because an unacknowledged one covers every staff screen."""

from datetime import timedelta

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate
from gatepost.models.emergency_alerts import AlertStatus, EmergencyAlert, EmergencyKind

# Each alert's sender, kind, day offset and resolution note. One without a note was cancelled.
ALERTS = [
    ("halima", EmergencyKind.SECURITY, -2, "Checked the back fence. It was a fallen branch."),
    ("ada", EmergencyKind.MEDICAL, -12, "Opened the gate and led the ambulance to B12."),
    ("kunle", EmergencyKind.FIRE, -20, "Generator fire, put out with the gate's extinguisher."),
    ("ada", EmergencyKind.FIRE, -41, None),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for sender_key, kind, day_offset, note in ALERTS:
        sender, created_at = seed.users[sender_key], seed.get_local_time(day_offset, 21, 14)
        alert = EmergencyAlert(
            sender_id=sender.id,
            kind=kind,
            status=AlertStatus.RESOLVED if note else AlertStatus.CANCELLED,
            resolution_note=note,
            created_at=created_at,
            closed_at=created_at + timedelta(minutes=25 if note else 1),
            **seed.get_household_columns(sender.unit_label),
        )
        if note:
            alert.responder_id = alert.resolver_id = seed.users["musa"].id
            alert.acknowledged_at = created_at + timedelta(minutes=1)
        db.add(alert)
