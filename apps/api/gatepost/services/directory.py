"""The users whom a user can find, and start a conversation with."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session, load_only

from gatepost.core.pagination import Page, fetch_page
from gatepost.models.shifts import Shift
from gatepost.models.users import Role, User, UserStatus
from gatepost.schemas.directory import DirectoryQuery
from gatepost.services import shifts
from gatepost.services.user_search import build_user_search_filter

IS_VERIFIED = User.status == UserStatus.VERIFIED
IS_MANAGER = User.role == Role.MANAGER
IS_LISTED_RESIDENT = and_(User.role == Role.RESIDENT, User.directory_visible)
PUBLIC_PROFILE_COLUMNS = (
    User.name,
    User.name_key,
    User.role,
    User.status,
    User.unit_label,
    User.directory_visible,
)


def build_recipient_filter(sender: User, now: datetime) -> ColumnElement[bool]:
    """Match the users whom `sender` may send a first message."""
    is_other_member = and_(User.estate_id == sender.estate_id, IS_VERIFIED, User.id != sender.id)
    if sender.role is Role.MANAGER:
        return is_other_member
    if sender.role is Role.RESIDENT:
        is_on_duty = User.id.in_(select(Shift.guard_id).where(shifts.build_active_filter(now)))
        return is_other_member & (IS_MANAGER | IS_LISTED_RESIDENT | is_on_duty)
    return is_other_member & IS_MANAGER


def list_residents(db: Session, viewer: User, query: DirectoryQuery) -> Page[User]:
    scope = and_(User.estate_id == viewer.estate_id, IS_VERIFIED, IS_LISTED_RESIDENT)
    return search_users(db, viewer, scope, query)


def list_recipients(db: Session, sender: User, query: DirectoryQuery, now: datetime) -> Page[User]:
    return search_users(db, sender, build_recipient_filter(sender, now), query)


def search_users(
    db: Session, viewer: User, scope: ColumnElement[bool], query: DirectoryQuery
) -> Page[User]:
    statement = (
        select(User)
        .where(scope, build_user_search_filter(viewer.estate_id, query.search))
        .options(load_only(*PUBLIC_PROFILE_COLUMNS))
    )
    return fetch_page(db, statement, [User.role, User.name_key, User.id], query)
