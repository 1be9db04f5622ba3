from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.base import Base
from gatepost.models.users import Role

# The only accounts that a manager can grant access to. They hold no household's private data.
MANAGED_ROLES = (Role.GUARD, Role.WORKER)


class StaffCode(Base):
    """A one-time code from a manager. It signs in one user and proves no identifier."""

    __tablename__ = "staff_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
