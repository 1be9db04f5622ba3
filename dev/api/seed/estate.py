"""The sample estate and its people. Each module in `features/` adds one feature's records."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy.orm import Session

from gatepost.core.estate_time import get_day_start
from gatepost.core.search_keys import build_search_key
from gatepost.models.estates import Estate
from gatepost.models.units import Household, Unit
from gatepost.models.users import Role, SignInIdentifier, Trade, User, UserStatus


@dataclass(frozen=True)
class SeedPerson:
    name: str
    role: Role
    phone: str
    unit_label: str | None = None
    trade: Trade | None = None

    @property
    def key(self) -> str:
        return build_search_key(self.name).split()[0]

    @property
    def email(self) -> str:
        return f"{self.key}@example.com"


TEST_LOGINS = [
    SeedPerson("Ada Okafor", Role.RESIDENT, "+2348035550142", "B12"),
    SeedPerson("Musa Ibrahim", Role.GUARD, "+2348035550101"),
    SeedPerson("Ngozi Eze", Role.MANAGER, "+2348035550100"),
    SeedPerson("Tunde Bakare", Role.WORKER, "+2348035550120", trade=Trade.PLUMBING),
]
OTHER_PEOPLE = [
    SeedPerson("Obi Okafor", Role.RESIDENT, "+2348035550143", "B12"),
    SeedPerson("Kunle Balogun", Role.RESIDENT, "+2348035550144", "C4"),
    SeedPerson("Fatima Abubakar", Role.RESIDENT, "+2348035550145", "A9"),
    SeedPerson("Halima Bello", Role.RESIDENT, "+2348035550146", "D7"),
    SeedPerson("Ifeanyi Eze", Role.RESIDENT, "+2348035550147", "A3"),
    SeedPerson("Ọláṣubọ̀mí Coker", Role.RESIDENT, "+2348035550148", "C9"),
    SeedPerson("Efe Oghene", Role.RESIDENT, "+2348035550149", "D2"),
    SeedPerson("Zainab Yusuf", Role.RESIDENT, "+2348035550151", "B7"),
    SeedPerson("Peter Audu", Role.GUARD, "+2348035550102"),
    SeedPerson("Chinedu Obi", Role.WORKER, "+2348035550121", trade=Trade.ELECTRICAL),
    SeedPerson("Segun Ajayi", Role.WORKER, "+2348035550122", trade=Trade.CARPENTRY),
]
VACANT_UNIT_LABELS = ["A1", "A2", "B1", "C1"]


@dataclass(frozen=True)
class SeedEstate:
    estate: Estate
    # Keyed by first name in lower case, such as "ada".
    users: dict[str, User]
    # Keyed by unit label.
    households: dict[str, Household]
    now: datetime

    def get_local_time(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        day = self.now.astimezone(self.estate.zone).date() + timedelta(days=day_offset)
        return get_day_start(day, self.estate.zone) + timedelta(hours=hour, minutes=minute)

    def get_household_columns(self, unit_label: str | None) -> dict[str, UUID]:
        household = self.households[str(unit_label)]
        return {
            "estate_id": self.estate.id,
            "unit_id": household.unit_id,
            "household_id": household.id,
        }


def get_seed_user_id(key: str) -> UUID:
    return uuid5(NAMESPACE_OID, key)


def seed_estate(db: Session, now: datetime) -> SeedEstate:
    created_at = now - timedelta(days=400)
    estate = Estate(
        name="Palm Grove Estate",
        currency="NGN",
        currency_exponent=2,
        timezone="Africa/Lagos",
        country="NG",
        gate_phone="+2348035550001",
        office_phone="+2348035550002",
        created_at=created_at,
    )
    db.add(estate)
    db.flush()
    seed = SeedEstate(estate, users={}, households={}, now=now)
    people = TEST_LOGINS + OTHER_PEOPLE
    occupied_labels = {person.unit_label for person in people if person.unit_label}
    for label in sorted([*occupied_labels, *VACANT_UNIT_LABELS]):
        unit = Unit(estate_id=estate.id, label=label, created_at=created_at)
        db.add(unit)
        db.flush()
        seed.households[label] = Household(
            estate_id=estate.id, unit_id=unit.id, created_at=created_at
        )
    db.add_all(seed.households.values())
    db.flush()
    for person in people:
        seed.users[person.key] = seed_user(db, seed, person)
    return seed


def seed_user(db: Session, seed: SeedEstate, person: SeedPerson) -> User:
    user = User(
        id=get_seed_user_id(person.key),
        estate=seed.estate,
        role=person.role,
        status=UserStatus.VERIFIED,
        name=person.name,
        phone=person.phone,
        trade=person.trade,
        directory_visible=person.role is Role.RESIDENT,
        created_at=seed.estate.created_at,
        **(seed.get_household_columns(person.unit_label) if person.unit_label else {}),
    )
    db.add(user)
    db.flush()
    db.add_all(
        SignInIdentifier(value=value, user_id=user.id) for value in (person.phone, person.email)
    )
    return user
