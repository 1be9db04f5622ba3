from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.identifiers import normalize_phone
from gatepost.core.pagination import Page, fetch_page
from gatepost.models.users import User, UserStatus
from gatepost.schemas.base import PageQuery
from gatepost.schemas.profiles import UpdateProfileRequest
from gatepost.services import users


def lock_profile(db: Session, user: User) -> None:
    """Serialize with account deletion, and with a manager's changes to `user`."""
    users.lock_user(db, user, user.id, UserStatus.VERIFIED)
    db.refresh(user, ["estate", "sign_in_identifiers"])


def update_profile(db: Session, user: User, request: UpdateProfileRequest) -> None:
    lock_profile(db, user)
    if request.name is not None:
        user.name = request.name
    if request.phone is not None:
        user.phone = normalize_phone(request.phone, [user.estate.country], field="phone")
    if request.directory_visible is not None:
        user.directory_visible = request.directory_visible


def list_household_members(db: Session, resident: User, query: PageQuery) -> Page[User]:
    members = select(User).filter_by(household_id=resident.household_id, status=UserStatus.VERIFIED)
    return fetch_page(db, members, [User.name_key, User.id], query)
