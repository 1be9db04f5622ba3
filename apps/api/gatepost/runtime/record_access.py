"""Read access by record type, for a record's photos and its socket room."""

from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from gatepost.core.errors import NotFoundError
from gatepost.models.users import Role, User

# Returns the record, or raises NotFoundError when the user may not read it.
RecordReader = Callable[[Session, User, UUID], object]

record_readers: dict[tuple[str, Role], RecordReader] = {}


def register_record_reader(record_type: str, roles: Sequence[Role], reader: RecordReader) -> None:
    """Register the roles and the service function of the record's own GET route."""
    for role in roles:
        record_readers[record_type, role] = reader


def require_record_access(db: Session, user: User, record_type: str, record_id: UUID) -> None:
    reader = record_readers.get((record_type, user.role))
    if reader is None:
        raise NotFoundError(f"role={user.role} has no reader for record_type")
    reader(db, user, record_id)
