from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest
from sqlalchemy import select, text

from spokeway.database import db
from spokeway.region.models import Region
from tests.backoffice.api_calls import close_stretch, get_error_code
from tests.faults.api_calls import plan_and_browse
from tests.support.application import run_region_import
from tests.support.landscape import NODE_11, NODE_12, build_landscape
from tests.support.places import list_place_names
from tests.support.processes import run_module, wait_until


@pytest.fixture
def app(create_isolated_app, config_path):
    return create_isolated_app(config_path)


@pytest.fixture
def new_config_path(tmp_path):
    osm = build_landscape()
    osm.add_node((500, 230), {"tourism": "museum", "name": "New Museum"})
    return osm.write_region(tmp_path)


def count_locks(app, condition):
    """Count the locks of the connections to the database of `app`."""
    query = "SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid)"
    with app.app_context():
        return db.session.scalar(
            text(f"{query} WHERE datname = current_database() AND {condition}")
        )


@contextmanager
def lock_region_row(app):
    """An import blocks on this lock after it has written every other table."""
    with app.app_context():
        engine = db.engine
    with engine.begin() as connection:
        connection.execute(select(Region).with_for_update())
        yield


@contextmanager
def pause_import_before_commit(app, config_path):
    with ThreadPoolExecutor() as executor, lock_region_row(app):
        result = executor.submit(run_region_import, app, config_path)
        wait_until(lambda: count_locks(app, "NOT granted") == 1)
        yield executor
    assert result.result().exit_code == 0


def test_the_previous_import_serves_until_the_commit(app, client, rider, new_config_path):
    with pause_import_before_commit(app, new_config_path):
        assert plan_and_browse(client) == {200}
        assert list_place_names(client, q="New Museum") == []
        tour = rider.save_tour()

    assert list_place_names(client, q="New Museum") == ["New Museum"]
    assert rider.get_json(f"/tours/{tour['id']}") == tour


def test_no_request_fails_during_an_import(app, client, new_config_path):
    status_codes = set()

    with ThreadPoolExecutor() as executor:
        result = executor.submit(run_region_import, app, new_config_path)
        while not result.done():
            status_codes |= plan_and_browse(client)

    assert (result.result().exit_code, status_codes) == (0, {200})


@pytest.mark.parametrize("path", ["/sights", "/nodes"])
def test_an_edit_of_an_imported_row_is_refused_during_an_import(app, editor, new_config_path, path):
    row_id = editor.list_values(f"/back-office{path}", "id")[0]

    with pause_import_before_commit(app, new_config_path) as executor:
        edit = executor.submit(get_error_code, editor, "PATCH", f"{path}/{row_id}", {})

        assert edit.result(timeout=30) == "import_running"


def test_a_closure_that_waits_for_the_import_increments_its_version(app, editor, new_config_path):
    with pause_import_before_commit(app, new_config_path) as executor:
        executor.submit(close_stretch, editor, NODE_11, NODE_12)
        wait_until(lambda: count_locks(app, "NOT granted") == 2)

    with app.app_context():
        assert db.session.scalar(select(Region.content_version)) == 1


def test_a_killed_import_changes_nothing_and_can_be_repeated(app, client, new_config_path):
    command = f"flask --app spokeway region import {new_config_path}"
    with lock_region_row(app), run_module(app, "memory://", command) as process:
        wait_until(lambda: count_locks(app, "NOT granted") == 1)
        process.kill()
    wait_until(lambda: count_locks(app, "locktype = 'advisory'") == 0)

    assert plan_and_browse(client) == {200}
    assert list_place_names(client, q="New Museum") == []
    assert run_region_import(app, new_config_path).exit_code == 0


def test_health_is_503_without_the_graph_files(app, client):
    (app.config["DATA_DIRECTORY"] / "imports").rename(app.config["DATA_DIRECTORY"] / "moved")

    assert client.get("/health").status_code == 503
