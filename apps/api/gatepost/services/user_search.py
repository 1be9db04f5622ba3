from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, true

from gatepost.core.search_keys import build_search_key, build_unit_key
from gatepost.models.units import Unit
from gatepost.models.users import User


def build_user_search_filter(estate_id: UUID, search: str) -> ColumnElement[bool]:
    """Match part of a name or a whole unit label. An empty `search` matches every user."""
    if not search:
        return true()
    unit_id = select(Unit.id).filter_by(estate_id=estate_id, label_key=build_unit_key(search))
    return or_(
        User.name_key.contains(build_search_key(search), autoescape=True),
        User.unit_id == unit_id.scalar_subquery(),
    )
