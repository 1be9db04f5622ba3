from itertools import filterfalse
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from gatepost.core.csv_export import encode_csv
from gatepost.core.identifiers import is_email
from gatepost.models.units import Unit
from gatepost.models.users import User

HEADERS = ["Unit", "Name", "Phone", "Email"]


def build_template() -> bytes:
    return encode_csv([HEADERS])


def export_roster(db: Session, estate_id: UUID) -> bytes:
    """Omit contact numbers, which an import would store as sign-in identifiers."""
    statement = (
        select(Unit.label, User.name, User.sign_in_identifiers)
        .select_from(Unit)
        .outerjoin(User, User.unit_id == Unit.id)
        .where(Unit.estate_id == estate_id)
        .order_by(Unit.sort_key, User.name_key)
    )
    rows = [
        [
            label,
            name or "",
            next(filterfalse(is_email, identifiers), ""),
            next(filter(is_email, identifiers), ""),
        ]
        for label, name, identifiers in db.execute(statement)
    ]
    return encode_csv([HEADERS, *rows])
