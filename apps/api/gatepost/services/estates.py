from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.identifiers import normalize_email
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.estates import Estate
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.estate_setup import EstateSetup
from gatepost.schemas.estates import EstateQuery
from gatepost.services import users


def create_estate(db: Session, setup: EstateSetup, now: datetime) -> User:
    """Create an estate, and return its first manager."""
    estate = Estate(
        name=setup.name,
        currency=setup.currency,
        currency_exponent=setup.currency_exponent,
        timezone=setup.timezone,
        country=setup.country,
        created_at=now,
    )
    manager = User(
        estate=estate,
        role=Role.MANAGER,
        status=UserStatus.VERIFIED,
        name=setup.manager_name,
        created_at=now,
    )
    db.add(manager)
    email = normalize_email(setup.manager_email, field="managerEmail")
    users.attach_identifier(db, manager, email, field="managerEmail")
    return manager


def list_estates(db: Session, query: EstateQuery) -> Page[Estate]:
    statement = select(Estate).where(Estate.name.icontains(query.search, autoescape=True))
    return fetch_page(db, statement, [Estate.name, Estate.id], query)
