from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, select
from sqlalchemy.orm import (
    Mapped,
    column_property,
    declared_attr,
    mapped_column,
    relationship,
    validates,
)

from gatepost.core.identifiers import is_email
from gatepost.core.search_keys import build_search_key
from gatepost.models.base import Base
from gatepost.models.estates import Estate, EstateRecord
from gatepost.models.units import Unit


class Role(StrEnum):
    RESIDENT = "resident"
    GUARD = "guard"
    MANAGER = "manager"
    WORKER = "worker"


class UserStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"
    SUSPENDED = "suspended"
    # A former member, who can register again.
    REMOVED = "removed"
    # An anonymized row that gate and payment records still reference.
    DELETED = "deleted"


MEMBER_STATUSES = (UserStatus.VERIFIED, UserStatus.SUSPENDED)


class Trade(StrEnum):
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    CARPENTRY = "carpentry"
    OTHER = "other"


class SignInIdentifier(Base):
    """A phone number or e-mail address that a code proved or a manager entered."""

    __tablename__ = "sign_in_identifiers"

    value: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)


class User(EstateRecord):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "estate_id", "role", "name_key", "id"),
        Index(None, "estate_id", "status", "created_at", "id"),
        CheckConstraint(
            "role <> 'resident' OR status <> 'verified' OR household_id IS NOT NULL",
            name="verified_resident_has_household",
        ),
    )

    role: Mapped[Role]
    status: Mapped[UserStatus]
    name: Mapped[str]
    name_key: Mapped[str]
    # A contact number. Only a SignInIdentifier signs the user in.
    phone: Mapped[str | None]
    trade: Mapped[Trade | None]
    household_id: Mapped[UUID | None] = mapped_column(ForeignKey("households.id"), index=True)
    unit_id: Mapped[UUID | None] = mapped_column(ForeignKey("units.id"), index=True)
    requested_unit_label: Mapped[str | None]
    rejection_reason: Mapped[str | None]
    directory_visible: Mapped[bool] = mapped_column(default=False)
    # The same person's current account, so that deleting it also erases this former one.
    successor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)

    estate: Mapped[Estate] = relationship(lazy="raise_on_sql")
    unit_label: Mapped[str | None] = column_property(
        select(Unit.label).where(Unit.id == unit_id).correlate_except(Unit).scalar_subquery()
    )

    @declared_attr
    @classmethod
    def sign_in_identifiers(cls) -> Mapped[list[str]]:
        values = (
            select(SignInIdentifier.value)
            .where(SignInIdentifier.user_id == cls.id)
            .order_by(SignInIdentifier.value)
            .correlate_except(SignInIdentifier)
        )
        return column_property(func.array(values.scalar_subquery()))

    @property
    def email(self) -> str | None:
        return next(filter(is_email, self.sign_in_identifiers), None)

    @validates("name")
    def set_name_key(self, _key: str, name: str) -> str:
        self.name_key = build_search_key(name)
        return name


def map_user_name(
    user_id: Mapped[UUID] | Mapped[UUID | None], *, expire_on_flush: bool = True
) -> Mapped[str]:
    """Map an unstored attribute that holds the current name of the user in column `user_id`.

    The first read after a flush reloads it. A service avoids that statement by assigning the
    name, and a model by `expire_on_flush=False` where `user_id` never changes.
    """
    name = select(User.name).where(User.id == user_id).correlate_except(User)
    return column_property(name.scalar_subquery(), expire_on_flush=expire_on_flush)
