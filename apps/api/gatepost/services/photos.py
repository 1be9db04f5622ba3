"""Photos are uploaded first, then attached to the record whose readers may read them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import PurePath
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session
from werkzeug.utils import secure_filename

from gatepost.integrations.file_storage import FileStorage
from gatepost.models.photos import Photo, PhotoOwner
from gatepost.models.users import User
from gatepost.schemas.photos import PhotoSize
from gatepost.services.photo_encoding import encode_photo
from gatepost.services.rate_limits import RateLimit
from gatepost.services.records import acquire_advisory_lock, get_record, lock_record

# A guard at a busy gate photographs more than one visitor or parcel a minute.
UPLOAD_LIMIT = RateLimit("photo_uploads_per_user", 120, timedelta(hours=1))
UNATTACHED_LIFETIME = timedelta(days=1)
MAX_STEM_LENGTH = 60


def get_storage_name(photo_id: UUID, size: PhotoSize) -> str:
    return f"{photo_id.hex}-{size}.jpg"


def create_photo(
    db: Session, storage: FileStorage, user: User, file_name: str, content: bytes, now: datetime
) -> Photo:
    acquire_advisory_lock(db, f"photo_uploads:{user.id}")
    UPLOAD_LIMIT.raise_if_reached(db, str(user.id), now)
    UPLOAD_LIMIT.record_event(db, str(user.id), now)
    file_stem = PurePath(secure_filename(file_name)).stem[:MAX_STEM_LENGTH] or "photo"
    photo = Photo(
        id=uuid4(),
        estate_id=user.estate_id,
        uploader_id=user.id,
        download_name=f"{file_stem}.jpg",
        created_at=now,
    )
    for size, encoding in encode_photo(content).items():
        storage.write_file(get_storage_name(photo.id, size), encoding)
    db.add(photo)
    return photo


def get_photo(db: Session, user: User, photo_id: UUID) -> Photo:
    """Return the user's own upload, or an attached photo, whose owner the caller must check."""
    is_candidate = Photo.owner_id.is_not(None) | (Photo.uploader_id == user.id)
    return get_record(db, Photo, photo_id, Photo.estate_id == user.estate_id, is_candidate)


def attach_photos(
    db: Session, user: User, photo_ids: Sequence[UUID], owner_type: str, owner_id: UUID
) -> None:
    """Attach the user's own uploads. `owner_type` is a type passed to `register_record_reader`."""
    is_attached = (Photo.owner_type == owner_type) & (Photo.owner_id == owner_id)
    is_available = Photo.owner_id.is_(None) | is_attached
    for position, photo_id in enumerate(photo_ids):
        photo = lock_record(db, Photo, photo_id, Photo.uploader_id == user.id, is_available)
        photo.owner_type, photo.owner_id, photo.position = owner_type, owner_id, position


def detach_photos(db: Session, model: type[PhotoOwner], condition: ColumnElement[bool]) -> None:
    """Release the matching records' photos, so that `purge_unattached_photos` deletes them."""
    owner_ids = select(model.id).where(condition)
    is_attached = (Photo.owner_type == model.record_type) & Photo.owner_id.in_(owner_ids)
    db.execute(update(Photo).where(is_attached).values(owner_type=None, owner_id=None))


def detach_user_photos(db: Session, uploader_id: UUID, owner_type: str) -> None:
    """Like `detach_photos`, for the photos that a user attached to records of `owner_type`."""
    uploads = update(Photo).filter_by(uploader_id=uploader_id, owner_type=owner_type)
    db.execute(uploads.values(owner_type=None, owner_id=None))


def purge_unattached_photos(db: Session, storage: FileStorage, now: datetime) -> None:
    purge = delete(Photo).where(
        Photo.owner_id.is_(None), Photo.created_at <= now - UNATTACHED_LIFETIME
    )
    for photo_id in db.scalars(purge.returning(Photo.id)):
        for size in PhotoSize:
            storage.delete_file(get_storage_name(photo_id, size))
