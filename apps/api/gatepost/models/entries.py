from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from gatepost.core.search_keys import build_plate_key, build_search_key
from gatepost.models.change_tracking import ChangeTracked
from gatepost.models.invites import VisitorKind
from gatepost.models.units import HouseholdRecord
from gatepost.models.users import map_user_name


class EntryMethod(StrEnum):
    QR = "qr"
    CODE = "code"
    APPROVAL = "approval"
    MANUAL = "manual"


class FlagReason(StrEnum):
    MANUAL = "manual"
    ALREADY_USED = "alreadyUsed"
    CANCELLED = "cancelled"
    OUTSIDE_WINDOW = "outsideWindow"
    CLOCK_CHANGED = "clockChanged"


class Entry(ChangeTracked, HouseholdRecord):
    __tablename__ = "entries"
    __table_args__ = (
        Index(None, "estate_id", "in_at", "id"),
        Index(None, "household_id", "in_at", "id"),
        Index(None, "estate_id", "plate_key"),
        Index(None, "invite_id", "in_at"),
        Index(
            "ix_entries_on_premises",
            "estate_id",
            "in_at",
            "id",
            postgresql_where=text("out_at IS NULL"),
        ),
        Index(
            "ix_entries_flagged",
            "estate_id",
            "in_at",
            "id",
            postgresql_where=text("flag_reason IS NOT NULL"),
        ),
        Index(None, "estate_id", "updated_at"),
        CheckConstraint("out_at >= in_at", name="exit_follows_entry"),
    )

    invite_id: Mapped[UUID | None] = mapped_column(ForeignKey("invites.id"))
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("entry_requests.id", ondelete="SET NULL"), unique=True
    )
    guard_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The guard whose session synced the entry. Null for an entry that was recorded online.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    visitor_name: Mapped[str]
    visitor_name_key: Mapped[str]
    visitor_kind: Mapped[VisitorKind]
    plate: Mapped[str | None]
    # The C collation lets a B-tree index serve prefix searches.
    plate_key: Mapped[str | None] = mapped_column(Text(collation="C"))
    method: Mapped[EntryMethod]
    in_at: Mapped[datetime]
    out_at: Mapped[datetime | None]
    # Why the guard admitted the visitor of a manual entry.
    reason: Mapped[str | None]
    flag_reason: Mapped[FlagReason | None]
    # When the invite of a flagged entry was cancelled, when and by whom it was used, or the
    # entry's time after the correction of a changed clock.
    conflict_at: Mapped[datetime | None]
    conflict_guard_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]

    guard_name: Mapped[str] = map_user_name(guard_id)
    uploader_name: Mapped[str | None] = map_user_name(uploader_id)
    conflict_guard_name: Mapped[str | None] = map_user_name(conflict_guard_id)

    @validates("plate")
    def set_plate_key(self, _key: str, plate: str | None) -> str | None:
        self.plate_key = build_plate_key(plate) if plate else None
        return plate

    @validates("visitor_name")
    def set_visitor_name_key(self, _key: str, visitor_name: str) -> str:
        self.visitor_name_key = build_search_key(visitor_name)
        return visitor_name
