"""The SQLAlchemy session, the models' common parts and bulk loading."""

import uuid
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import Any, TypeVar, cast

import psycopg
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg import sql
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    RowMapping,
    Select,
    Text,
    any_,
    literal,
)
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
AUTOCOMMIT_BIND_KEY = "autocommit"
# Each use of these connections lasts one round trip, so few serve many threads. An overflow
# connection would be closed after each use, so a thread waits for a pooled one instead.
AUTOCOMMIT_OPTIONS = {
    "isolation_level": "AUTOCOMMIT",
    "pool_pre_ping": False,
    "pool_size": 4,
    "max_overflow": 0,
}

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


def store_by_value(enum_class: type[StrEnum]) -> Enum:
    return Enum(enum_class, native_enum=False, length=20, values_callable=list)


def generate_id() -> str:
    return uuid.uuid4().hex


def init_database(app: Flask) -> None:
    app.config["SQLALCHEMY_BINDS"] = {
        AUTOCOMMIT_BIND_KEY: {
            "url": app.config["SQLALCHEMY_DATABASE_URI"],
            **app.config["SQLALCHEMY_ENGINE_OPTIONS"],
            **AUTOCOMMIT_OPTIONS,
        }
    }
    db.init_app(app)
    # Teardown functions run in reverse order, so this one precedes Flask-SQLAlchemy's own.
    app.teardown_appcontext(close_session)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def close_session(_: BaseException | None) -> None:
    """The final rollback fails on a lost connection, which must not replace a finished response."""
    if db.session.registry.has():
        with suppress(OperationalError):
            db.session.close()


def is_any_of(column: InstrumentedAttribute[Value], values: Sequence[Value]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one parameter, so that the statement stays prepared."""
    return column == any_(literal(values, ARRAY(column.type)))


def dispose_engines(*, close: bool = True) -> None:
    """Discard the pooled connections. A forked process passes `close=False`."""
    for engine in db.engines.values():
        engine.dispose(close)


def read_committed_rows(query: Select[*tuple[Any, ...]]) -> Sequence[RowMapping]:
    """Run `query` outside the session: in one round trip, without its ping, BEGIN and ROLLBACK."""
    try:
        return execute_with_autocommit(query)
    except OperationalError as error:
        # A connection from before a restart of PostgreSQL fails once, which renews the pool.
        if not error.connection_invalidated:
            raise
        return execute_with_autocommit(query)


def execute_with_autocommit(query: Select[*tuple[Any, ...]]) -> Sequence[RowMapping]:
    with db.engines[AUTOCOMMIT_BIND_KEY].connect() as connection:
        return connection.execute(query).mappings().all()


def copy_rows(
    table_name: str, column_names: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    """Stream `rows` into a table with COPY, in the session's transaction.

    A geometry value is hex-encoded WKB, and takes its column's SRID.
    """
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
