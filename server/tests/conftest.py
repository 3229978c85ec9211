import os
from contextlib import ExitStack
from pathlib import Path

import pytest
from sqlalchemy import text

from spokeway.accounts.models import Role
from spokeway.database import db
from spokeway.rate_limits import limiter
from tests.support.api_user import ApiUser, create_api_user
from tests.support.application import (
    create_temporary_database,
    create_test_app,
    migrate_database,
    run_region_import,
)
from tests.support.osm_builder import OsmBuilder
from tests.support.processes import reserve_closed_port


@pytest.fixture(scope="session")
def template_database_url(tmp_path_factory):
    with create_temporary_database() as database_url:
        migrate_database(database_url, tmp_path_factory.mktemp("data"))
        yield database_url


@pytest.fixture(scope="session")
def create_isolated_app(template_database_url, tmp_path_factory):
    """A factory of apps, each on its own migrated database that lasts for the test session."""
    with ExitStack() as stack:

        def create(region_config_path=None, **config_overrides):
            database_url = stack.enter_context(create_temporary_database(template_database_url))
            data_directory = tmp_path_factory.mktemp("data")
            app = stack.enter_context(
                create_test_app(database_url, data_directory, **config_overrides)
            )
            if region_config_path:
                result = run_region_import(app, region_config_path)
                assert result.exit_code == 0, result.output
            return app

        yield create


@pytest.fixture(scope="session")
def shared_app(create_isolated_app):
    return create_isolated_app()


@pytest.fixture
def app(shared_app):
    """An app whose tables are empty."""
    with shared_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(text(f'DELETE FROM "{table.name}"'))
        db.session.commit()
    return shared_app


@pytest.fixture(autouse=True)
def reset_rate_limits():
    if limiter.initialized:
        limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def anonymous(app):
    return ApiUser(app)


@pytest.fixture
def rider(app):
    return create_api_user(app)


@pytest.fixture
def editor(app):
    return create_api_user(app, role=Role.EDITOR)


@pytest.fixture
def unreachable_mail_server(app, monkeypatch):
    with reserve_closed_port() as port:
        for name, value in {"server": "127.0.0.1", "port": port, "suppress": False}.items():
            monkeypatch.setattr(app.extensions["mail"], name, value)
        yield


@pytest.fixture
def osm():
    return OsmBuilder()


@pytest.fixture
def import_osm(app, osm, tmp_path):
    """Imports the objects added to the `osm` fixture into `app`."""

    def run_import(extra_toml=""):
        result = run_region_import(app, osm.write_region(tmp_path / "region", extra_toml))
        assert result.exit_code == 0, result.output

    return run_import


@pytest.fixture(scope="session")
def test_data_directory():
    if "TEST_DATA_DIRECTORY" not in os.environ:
        pytest.skip("TEST_DATA_DIRECTORY is unset")
    return Path(os.environ["TEST_DATA_DIRECTORY"])


@pytest.fixture(scope="session")
def utrecht_app(create_isolated_app, test_data_directory):
    return create_isolated_app(test_data_directory / "regions/utrecht/region.toml")


@pytest.fixture(scope="session")
def heidelberg_app(create_isolated_app, test_data_directory):
    return create_isolated_app(test_data_directory / "regions/heidelberg/region.toml")


@pytest.fixture(scope="session")
def neuss_app(create_isolated_app, test_data_directory):
    return create_isolated_app(test_data_directory / "regions/neuss/region.toml")
