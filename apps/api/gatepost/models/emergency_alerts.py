from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from gatepost.models.units import HouseholdRecord
from gatepost.models.users import User, map_user_name


class EmergencyKind(StrEnum):
    FIRE = "fire"
    MEDICAL = "medical"
    SECURITY = "security"


class AlertStatus(StrEnum):
    SENT = "sent"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    CANCELLED = "cancelled"


class EmergencyAlert(HouseholdRecord):
    __tablename__ = "emergency_alerts"
    __table_args__ = (
        Index(None, "estate_id", "is_open", "created_at", "id"),
        Index(None, "household_id"),
        Index(
            "uq_emergency_alerts_unacknowledged",
            "estate_id",
            "household_id",
            "sender_id",
            "kind",
            unique=True,
            postgresql_where=text("status = 'sent'"),
        ),
        CheckConstraint(
            "(closed_at IS NULL) = (status IN ('sent', 'acknowledged'))",
            name="closed_at_matches_status",
        ),
    )

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[EmergencyKind]
    status: Mapped[AlertStatus] = mapped_column(default=AlertStatus.SENT)
    # The sender sent the same kind again while the alert was unacknowledged.
    resent_at: Mapped[datetime | None]
    # The number of repeat intervals from `resent_at` or `created_at` to the latest notification.
    repeat_index: Mapped[int] = mapped_column(default=0)
    responder_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    acknowledged_at: Mapped[datetime | None]
    resolver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolution_note: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    # In descending order, open alerts precede closed ones.
    is_open: Mapped[bool] = mapped_column(Computed("closed_at IS NULL", persisted=True))

    sender_name: Mapped[str] = map_user_name(sender_id, expire_on_flush=False)
    sender_phone: Mapped[str | None] = column_property(
        select(User.phone).where(User.id == sender_id).correlate_except(User).scalar_subquery(),
        expire_on_flush=False,
    )
    # The service assigns each of these two names together with its id.
    responder_name: Mapped[str | None] = map_user_name(responder_id, expire_on_flush=False)
    resolver_name: Mapped[str | None] = map_user_name(resolver_id, expire_on_flush=False)
