from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.identifiers import normalize_email, normalize_phone
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.audit_events import AuditAction
from gatepost.models.estates import Estate
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.estate_setup import EstateSetup
from gatepost.schemas.estates import EstateQuery, UpdateEstateSettingsRequest
from gatepost.services import users
from gatepost.services.audit_events import record_audit_event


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


def update_settings(
    db: Session, manager: User, request: UpdateEstateSettingsRequest, now: datetime
) -> Estate:
    estate = manager.estate
    estate.name = request.name
    estate.gate_phone = request.gate_phone and normalize_phone(
        request.gate_phone, [estate.country], field="gatePhone"
    )
    estate.office_phone = request.office_phone and normalize_phone(
        request.office_phone, [estate.country], field="officePhone"
    )
    bank_details = request.bank_details
    if bank_details != (estate.bank_name, estate.bank_account_name, estate.bank_account_number):
        estate.bank_name, estate.bank_account_name, estate.bank_account_number = bank_details
        detail = f"{estate.bank_name} · {estate.bank_account_number}" if estate.bank_name else ""
        record_audit_event(db, manager, AuditAction.BANK_DETAILS_CHANGED, now, detail=detail)
    return estate


def list_estates(db: Session, query: EstateQuery) -> Page[Estate]:
    statement = select(Estate).where(Estate.name.icontains(query.search, autoescape=True))
    return fetch_page(db, statement, [Estate.name, Estate.id], query)
