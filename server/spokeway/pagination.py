"""Paging of list queries. The cursor is opaque to clients."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, Generic, TypeVar

from sqlalchemy import Select

from spokeway.database import db
from spokeway.errors import ApiError

MAX_CURSOR_DIGITS = 9

Item = TypeVar("Item")


class InvalidCursorError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_cursor"


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


def fetch_page(query: Select[*tuple[Any, ...]], cursor: str | None, limit: int) -> Page[Any]:
    """Return one page of result rows. `query` must have a total order."""
    offset = parse_cursor(cursor)
    rows = db.session.execute(query.offset(offset).limit(limit + 1)).all()
    return Page(list(rows[:limit]), str(offset + limit) if len(rows) > limit else None)


def parse_cursor(cursor: str | None) -> int:
    if not cursor:
        return 0
    if not cursor.isdecimal() or len(cursor) > MAX_CURSOR_DIGITS:
        raise InvalidCursorError(f"cursor={cursor!r} is not a nextCursor of this list")
    return int(cursor)
