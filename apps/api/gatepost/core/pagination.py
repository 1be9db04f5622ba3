"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, Protocol, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import QueryableAttribute, Session

from gatepost.core.errors import CommonErrorCode, InvalidInputError

ItemT = TypeVar("ItemT")
# The columns of one sort key have different value types.
SortColumns = Sequence[QueryableAttribute[Any]]

CURSOR_ADAPTER = TypeAdapter(list[str | int | bool])


class PageRequest(Protocol):
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    db: Session,
    statement: Select[ItemT],
    sort_columns: SortColumns,
    request: PageRequest,
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return one page of `statement`. `sort_columns` must identify a row uniquely."""
    if request.cursor:
        value_types = [column.type.python_type for column in sort_columns]
        sort_key, position = tuple_(*sort_columns), decode_cursor(request.cursor, value_types)
        statement = statement.where(sort_key < position if descending else sort_key > position)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = list(db.scalars(statement.order_by(*ordering).limit(request.limit + 1)))
    if len(rows) <= request.limit:
        return Page(rows, None)
    items = rows[: request.limit]
    return Page(items, encode_cursor([getattr(items[-1], column.key) for column in sort_columns]))


def encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[object, ...]:
    try:
        values = CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except ValueError as error:
        raise InvalidInputError(
            CommonErrorCode.INVALID_INPUT, "cursor is not a nextCursor of this list", field="cursor"
        ) from error
