from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.base import Base


class RetentionPolicy(Base):
    __tablename__ = "retention_policies"

    estate_id: Mapped[UUID] = mapped_column(ForeignKey("estates.id"), primary_key=True)
    # Null, like an absent row, keeps entries without a limit.
    entry_retention_days: Mapped[int | None]
