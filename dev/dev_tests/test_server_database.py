import click
import pytest
from sqlalchemy import make_url

from spokeway_dev.server import database
from tests.support.application import create_temporary_database


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield make_url(url)


def create_table(database_url):
    with database.connect(database_url) as connection:
        connection.execute("CREATE TABLE example (id integer)")


def test_missing_database_is_created_and_owned(database_url):
    database.drop_database(database_url)

    assert database.prepare_database(database_url) is True


def test_database_stays_owned_once_it_has_tables(database_url):
    database.prepare_database(database_url)
    create_table(database_url)

    assert database.prepare_database(database_url) is True


def test_database_with_foreign_tables_is_not_owned(database_url):
    create_table(database_url)

    assert database.prepare_database(database_url) is False


def test_unreachable_server_error_names_the_setting(tmp_path):
    url = make_url(f"postgresql:///spokeway?host={tmp_path}")

    with pytest.raises(click.ClickException, match="set DATABASE_URL"):
        database.prepare_database(url)


def test_missing_extension_error_names_it(database_url, monkeypatch):
    monkeypatch.setattr(database, "REQUIRED_EXTENSIONS", ("absent_extension",))

    with pytest.raises(click.ClickException, match="lacks the extensions: absent_extension"):
        database.prepare_database(database_url)
