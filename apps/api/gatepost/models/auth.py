from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatepost.models.base import Base, Record
from gatepost.models.users import User


class SignInCode(Base):
    """The one outstanding code of an identifier. A resend replaces it."""

    __tablename__ = "sign_in_codes"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class AuthSession(Record):
    """A signed-in device. The JWT names this row, so deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    # Null until the holder of `identifier` registers.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    identifier: Mapped[str]
    device_id: Mapped[str]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    # The device's latest socket, which may have closed since.
    socket_id: Mapped[str | None]
    expires_at: Mapped[datetime]

    user: Mapped[User | None] = relationship(lazy="raise_on_sql")
