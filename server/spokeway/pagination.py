"""Keyset paging: a page starts after the sort key of the previous page's last row.

Unlike an offset, that costs the same on every page, and a row that is added or deleted between
two requests makes no other row repeat or disappear.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, Generic, TypeVar

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import Select, SQLColumnExpression, literal, tuple_

from spokeway.database import db
from spokeway.errors import ApiError

Item = TypeVar("Item")


class InvalidCursorError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_cursor"


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


class SortKey:
    """The order of a list. No column may be null, and together they must identify a row."""

    def __init__(self, *columns: SQLColumnExpression[Any], is_descending: bool = False) -> None:
        self.row = tuple_(*columns)
        self.column_types = [column.type for column in self.row.clauses]
        self.is_descending = is_descending

    def apply(
        self, query: Select[*tuple[Any, ...]], cursor: str | None
    ) -> Select[*tuple[Any, ...]]:
        """Order `query`, start it after `cursor`, and append the key's columns to each row."""
        columns = self.row.clauses
        if cursor:
            last_row = tuple_(*map(literal, self.decode_cursor(cursor), self.column_types))
            query = query.where(self.row < last_row if self.is_descending else self.row > last_row)
        return query.add_columns(*(column.label(None) for column in columns)).order_by(
            *(column.desc() if self.is_descending else column for column in columns)
        )

    def encode_cursor(self, result_row: Sequence[object]) -> str:
        values = result_row[-len(self.column_types) :]
        return self.create_serializer().dumps(values)

    def decode_cursor(self, cursor: str) -> list[object]:
        try:
            return list(self.create_serializer().loads(cursor))
        except BadData:
            raise InvalidCursorError(
                f"cursor={cursor!r} is not a nextCursor of this list"
            ) from None

    def create_serializer(self) -> URLSafeSerializer:
        """The signature ensures that a cursor's values have the types of this key's columns."""
        type_names = " ".join(type(column_type).__name__ for column_type in self.column_types)
        secret_key = current_app.config["SECRET_KEY"]
        return URLSafeSerializer(secret_key, salt=type_names, serializer=current_app.json)


def fetch_page(
    query: Select[*tuple[Any, ...]], sort_key: SortKey, cursor: str | None, limit: int
) -> Page[Any]:
    """Return one page of result rows, each of which ends with the columns of `sort_key`."""
    rows = db.session.execute(sort_key.apply(query, cursor).limit(limit + 1)).all()
    next_cursor = sort_key.encode_cursor(rows[limit - 1]) if len(rows) > limit else None
    return Page(list(rows[:limit]), next_cursor)
