from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.identifiers import normalize_phone
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.users import User, UserStatus
from gatepost.schemas.base import PageQuery
from gatepost.schemas.profiles import UpdateProfileRequest


def update_profile(user: User, request: UpdateProfileRequest) -> None:
    if request.name is not None:
        user.name = request.name
    if request.phone is not None:
        user.phone = normalize_phone(request.phone, [user.estate.country], field="phone")
    if request.directory_visible is not None:
        user.directory_visible = request.directory_visible


def list_household_members(db: Session, resident: User, query: PageQuery) -> Page[User]:
    members = select(User).filter_by(household_id=resident.household_id, status=UserStatus.VERIFIED)
    return fetch_page(db, members, [User.name_key, User.id], query)
