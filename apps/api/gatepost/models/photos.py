from typing import TYPE_CHECKING, ClassVar
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from gatepost.models.estates import EstateRecord


class Photo(EstateRecord):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "owner_id", "position"),)

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    download_name: Mapped[str]
    # The record whose readers may see the photo. Both are null until it is attached.
    owner_type: Mapped[str | None]
    owner_id: Mapped[UUID | None]
    position: Mapped[int] = mapped_column(default=0)


class PhotoOwner:
    """Mixin for a record that photos can be attached to."""

    # Clients choose ids, so records of different types can share one.
    record_type: ClassVar[str]

    if TYPE_CHECKING:
        id: Mapped[UUID]

    @declared_attr
    @classmethod
    def photo_ids(cls) -> Mapped[list[UUID]]:
        is_attached = (Photo.owner_type == cls.record_type) & (Photo.owner_id == cls.id)
        ids = select(Photo.id).where(is_attached).order_by(Photo.position)
        id_array = func.array(ids.correlate_except(Photo).scalar_subquery())
        return column_property(id_array, expire_on_flush=False)
