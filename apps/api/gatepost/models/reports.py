from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from gatepost.models.direct_messages import DirectMessage
from gatepost.models.estates import EstateRecord
from gatepost.models.topics import Reply, Topic


class ReportTargetType(StrEnum):
    TOPIC = "topic"
    REPLY = "reply"
    DIRECT_MESSAGE = "directMessage"


ReportTarget = Topic | Reply | DirectMessage

TARGET_MODELS: dict[ReportTargetType, type[ReportTarget]] = {
    ReportTargetType.TOPIC: Topic,
    ReportTargetType.REPLY: Reply,
    ReportTargetType.DIRECT_MESSAGE: DirectMessage,
}


def map_target_key(target_type: ReportTargetType) -> Mapped[UUID | None]:
    """Map a foreign key for one `target_type`, so that deleting a target deletes its reports."""
    return mapped_column(
        ForeignKey(TARGET_MODELS[target_type].id, ondelete="CASCADE"),
        Computed(f"CASE WHEN target_type = '{target_type}' THEN target_id END", persisted=True),
        index=True,
    )


class Report(EstateRecord):
    __tablename__ = "reports"
    __table_args__ = (
        # A resolved report stays, so that its reporter cannot hide a restored post again.
        UniqueConstraint("target_id", "target_type", "reporter_id"),
        Index(
            "ix_reports_unresolved",
            "estate_id",
            "created_at",
            "id",
            postgresql_where=text("NOT resolved"),
        ),
    )

    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[str]
    resolved: Mapped[bool] = mapped_column(default=False)

    topic_id: Mapped[UUID | None] = map_target_key(ReportTargetType.TOPIC)
    reply_id: Mapped[UUID | None] = map_target_key(ReportTargetType.REPLY)
    direct_message_id: Mapped[UUID | None] = map_target_key(ReportTargetType.DIRECT_MESSAGE)
