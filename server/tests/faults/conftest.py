import pytest

from tests.support.landscape import build_landscape


@pytest.fixture(scope="package")
def config_path(tmp_path_factory):
    osm = build_landscape()
    osm.add_node((2500, 210), {"railway": "station", "name": "Central"})
    return osm.write_region(tmp_path_factory.mktemp("region"))


@pytest.fixture(scope="package")
def app(create_isolated_app, config_path):
    """An app with a small region. It keeps the rows of earlier tests."""
    return create_isolated_app(config_path)
