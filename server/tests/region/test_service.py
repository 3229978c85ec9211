from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from spokeway.database import AUTOCOMMIT_OPTIONS, db, read_committed_rows
from spokeway.region.service import get_current_region, increment_content_version
from tests.support.routes import STREET


@pytest.fixture
def region(app, osm, import_osm):
    osm.add_way([(0, 0), (200, 0)], STREET)
    import_osm()
    with app.app_context():
        yield get_current_region()


def test_a_new_import_replaces_the_cached_region(region, import_osm):
    import_osm()

    assert get_current_region().import_id != region.import_id


def test_a_committed_edit_replaces_the_cached_region(region):
    increment_content_version()
    db.session.commit()

    assert get_current_region().content_version == region.content_version + 1


def test_an_uncommitted_edit_does_not_reach_the_cache(region):
    increment_content_version()

    assert get_current_region() is region


def test_concurrent_version_reads_reuse_the_pooled_connections(app):
    query = select(func.pg_backend_pid().label("pid"), func.pg_sleep(0.01))

    def read_backend_pid(_):
        with app.app_context():
            [row] = read_committed_rows(query)
        return row["pid"]

    with ThreadPoolExecutor(8) as executor:
        backend_pids = set(executor.map(read_backend_pid, range(40)))

    assert len(backend_pids) <= AUTOCOMMIT_OPTIONS["pool_size"]
