from datetime import timedelta

from sqlalchemy import literal, or_, select
from sqlalchemy.orm import Session

from gatepost.core.estate_time import get_day_start
from gatepost.core.pagination import Page, fetch_page
from gatepost.core.search_keys import build_plate_key, build_search_key, build_unit_key
from gatepost.models.entries import Entry
from gatepost.models.units import Unit
from gatepost.models.users import Role, User
from gatepost.schemas.entries import EntryQuery, OnPremisesQuery


def list_entries(db: Session, user: User, query: EntryQuery) -> Page[Entry]:
    """List the estate's entries for a manager, and the household's for a resident."""
    if user.role is Role.MANAGER:
        statement = select(Entry).where(Entry.estate_id == user.estate_id)
    else:
        statement = select(Entry).where(Entry.household_id == user.household_id)
    if query.plate:
        # The pattern is inlined, because a prepared plan cannot use the index for LIKE.
        pattern = literal(f"{build_plate_key(query.plate)}%", literal_execute=True)
        statement = statement.where(Entry.plate_key.like(pattern))
    if query.flagged is not None:
        is_flagged = Entry.flag_reason.is_not(None)
        statement = statement.where(is_flagged if query.flagged else ~is_flagged)
    if query.reviewed is not None:
        is_reviewed = Entry.reviewed_at.is_not(None)
        statement = statement.where(is_reviewed if query.reviewed else ~is_reviewed)
    if query.from_date:
        statement = statement.where(Entry.in_at >= get_day_start(query.from_date, user.estate.zone))
    if query.to_date:
        next_day = query.to_date + timedelta(days=1)
        statement = statement.where(Entry.in_at < get_day_start(next_day, user.estate.zone))
    return fetch_page(db, statement, [Entry.in_at, Entry.id], query, descending=True)


def list_on_premises(db: Session, user: User, query: OnPremisesQuery) -> Page[Entry]:
    statement = select(Entry).where(Entry.estate_id == user.estate_id, Entry.out_at.is_(None))
    if query.search:
        unit_id = select(Unit.id).filter_by(
            estate_id=user.estate_id, label_key=build_unit_key(query.search)
        )
        matches = [
            Entry.visitor_name_key.contains(build_search_key(query.search), autoescape=True),
            Entry.unit_id == unit_id.scalar_subquery(),
        ]
        if plate_key := build_plate_key(query.search):
            matches.append(Entry.plate_key.contains(plate_key))
        statement = statement.where(or_(*matches))
    return fetch_page(db, statement, [Entry.in_at, Entry.id], query, descending=True)
