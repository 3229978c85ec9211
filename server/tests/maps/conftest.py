import pytest


@pytest.fixture
def osm(osm):
    """Has one street, outside the origin's tile at every zoom from 10, as an import needs one."""
    osm.add_way([(20_000, 20_000), (20_500, 20_000)], {"highway": "residential"})
    return osm
