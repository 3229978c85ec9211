"""Creation and ownership of development databases."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
import psycopg
from psycopg import sql
from sqlalchemy import URL

REQUIRED_EXTENSIONS = ("postgis", "pg_trgm", "unaccent")
OWNERSHIP_COMMENT = "Created by Spokeway's development server"
CONNECT_TIMEOUT_S = 5


@contextmanager
def connect(database_url: URL) -> Iterator[psycopg.Connection]:
    url = database_url.set(drivername="postgresql")
    try:
        connection = psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
        )
    except psycopg.OperationalError as error:
        raise click.ClickException(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL to a server "
            f"and role that exist. ({str(error).splitlines()[0]})"
        ) from error
    with connection:
        try:
            yield connection
        except psycopg.errors.InsufficientPrivilege as error:
            raise click.ClickException(
                f"Role {connection.info.user!r} may not create the database or its extensions. "
                f"Set DATABASE_URL to a superuser role. ({str(error).splitlines()[0]})"
            ) from error


def prepare_database(database_url: URL) -> bool:
    """Create the database and its extensions if missing; return whether we own its data.

    A database is ours if it had no table when this function first saw it.
    """
    name = sql.Identifier(str(database_url.database))
    with connect(database_url.set(database="postgres")) as connection:
        require_extensions(connection)
        exists_query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(exists_query, [database_url.database]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(name))

    with connect(database_url) as connection:
        for extension in REQUIRED_EXTENSIONS:
            statement = sql.SQL("CREATE EXTENSION IF NOT EXISTS {}")
            connection.execute(statement.format(sql.Identifier(extension)))
        tables_query = "SELECT 1 FROM pg_stat_user_tables WHERE relname <> 'spatial_ref_sys'"
        if not connection.execute(tables_query).fetchone():
            statement = sql.SQL("COMMENT ON DATABASE {} IS {}")
            connection.execute(statement.format(name, sql.Literal(OWNERSHIP_COMMENT)))
        comment_row = connection.execute(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database"
            " WHERE datname = current_database()"
        ).fetchone()
    return comment_row == (OWNERSHIP_COMMENT,)


def require_extensions(connection: psycopg.Connection) -> None:
    available = {name for (name,) in connection.execute("SELECT name FROM pg_available_extensions")}
    if missing := [name for name in REQUIRED_EXTENSIONS if name not in available]:
        major_version = connection.info.server_version // 10_000
        raise click.ClickException(
            f"PostgreSQL {major_version} lacks the extensions: {', '.join(missing)}. Install "
            f"PostGIS and the contrib modules (Debian: postgresql-{major_version}-postgis-3)."
        )


def drop_database(database_url: URL) -> None:
    with connect(database_url.set(database="postgres")) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(str(database_url.database))))
