from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Select, select, union_all
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.base import Base
from gatepost.models.units import Household
from gatepost.models.users import User


class FormerMember(Base):
    """A user who left a household. The name is read from `users`, so deletion erases it."""

    __tablename__ = "former_members"

    household_id: Mapped[UUID] = mapped_column(ForeignKey("households.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


# The names on a household's charges: its members, or its former ones once it has ended.
BILLED_MEMBERS = union_all(
    select(User.household_id, User.estate_id, User.name, User.name_key),
    select(FormerMember.household_id, User.estate_id, User.name, User.name_key)
    .join_from(FormerMember, User)
    .join(Household, Household.id == FormerMember.household_id)
    .where(Household.ended_at.is_not(None)),
).subquery("billed_members")


def select_billed_names(household_id: UUID | ColumnElement[UUID]) -> Select[str]:
    return (
        select(BILLED_MEMBERS.c.name)
        .where(BILLED_MEMBERS.c.household_id == household_id)
        .order_by(BILLED_MEMBERS.c.name_key)
        .correlate_except(BILLED_MEMBERS)
    )
