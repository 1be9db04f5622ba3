from datetime import timedelta

from sqlalchemy.orm import Session

from dev.api.seed.estate import SeedEstate, SeedPerson
from gatepost.models.users import Role, SignInIdentifier, Trade, User, UserStatus

# Each applicant with the identifier that they proved and the hours since they applied.
APPLICANTS = [
    (
        SeedPerson("Bola Adebayo", Role.RESIDENT, "+2348035550199", "Block B flat 12"),
        "+2348035550199",
        50,
    ),
    (
        SeedPerson("Samuel Musa", Role.WORKER, "+2348055550110", trade=Trade.ELECTRICAL),
        "+2348055550110",
        26,
    ),
    (SeedPerson("Amaka Nnadi", Role.RESIDENT, "+2348055550111", "E5"), "amaka@example.com", 3),
]


def seed_feature(db: Session, seed: SeedEstate) -> None:
    for person, identifier, age_hours in APPLICANTS:
        user = User(
            estate_id=seed.estate.id,
            role=person.role,
            status=UserStatus.PENDING,
            name=person.name,
            phone=person.phone,
            trade=person.trade,
            requested_unit_label=person.unit_label,
            created_at=seed.now - timedelta(hours=age_hours),
        )
        db.add(user)
        db.flush()
        db.add(SignInIdentifier(value=identifier, user_id=user.id))
