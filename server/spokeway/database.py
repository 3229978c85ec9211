"""The SQLAlchemy session, the model base class and bulk loading."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import TypeVar, cast

import psycopg
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg import sql
from sqlalchemy import ARRAY, ColumnElement, DateTime, MetaData, Text, any_, literal
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

Value = TypeVar("Value")


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


db = SQLAlchemy(metadata=Model.metadata)


def init_database(app: Flask) -> None:
    db.init_app(app)
    # Teardown functions run in reverse order, so this one precedes Flask-SQLAlchemy's own.
    app.teardown_appcontext(close_session)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def close_session(_: BaseException | None) -> None:
    """The final rollback fails on a lost connection, which must not replace a finished response."""
    with suppress(OperationalError):
        db.session.close()


def is_any_of(column: InstrumentedAttribute[Value], values: Sequence[Value]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one parameter, so that the statement stays prepared."""
    return column == any_(literal(values, ARRAY(column.type)))


def copy_rows(
    table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    """Stream `rows` into a table with COPY, in the session's transaction.

    A geometry value is hex-encoded EWKB or EWKT.
    """
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
