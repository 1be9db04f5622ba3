from typing import Self
from uuid import UUID

from gatepost.core.pagination import Page
from gatepost.models.users import Role, User
from gatepost.schemas.base import PageQuery, PageResponse, ResponseModel
from gatepost.schemas.fields import SearchText


class DirectoryQuery(PageQuery):
    search: SearchText = ""


class PublicProfileResponse(ResponseModel):
    """What one user may know about another. It has no phone number or e-mail address."""

    id: UUID
    name: str
    role: Role
    unit_label: str | None

    @classmethod
    def from_user(cls, user: User, viewer: User) -> Self:
        shows_unit = user.directory_visible or viewer.role is not Role.RESIDENT
        unit_label = user.unit_label if shows_unit else None
        return cls(id=user.id, name=user.name, role=user.role, unit_label=unit_label)


class PublicProfilePage(PageResponse[PublicProfileResponse]):
    @classmethod
    def from_users(cls, page: Page[User], viewer: User) -> Self:
        items = [PublicProfileResponse.from_user(user, viewer) for user in page.items]
        return cls(items=items, next_cursor=page.next_cursor)
