import pytest
from sqlalchemy import func, select

from spokeway.database import db
from spokeway.region import importer
from tests.support.application import run_region_import
from tests.support.osm_builder import to_position

ROUTE_REQUEST = {
    "waypoints": [to_position(0, 0), to_position(200, 0)],
    "planMode": "door",
    "routingMode": "shortest",
    "roundTrip": False,
}


@pytest.fixture
def config_path(app, osm, tmp_path):
    """The configuration of a region that is already imported into `app`."""
    osm.add_way([(0, 0), (200, 0)], {"highway": "residential"})
    osm.set_terrain(lambda x_m, y_m: x_m / 100)
    path = osm.write_region(tmp_path)
    assert run_region_import(app, path).exit_code == 0
    return path


def get_import_id(client):
    return client.get("/health").json["importId"]


def truncate_file(path):
    path.write_bytes(path.read_bytes()[:-40])


def replace_with_html(path):
    path.write_text("<html>Not found</html>")


@pytest.mark.parametrize("file_name", ["map.osm.pbf", "elevation.tif"])
@pytest.mark.parametrize("damage_file", [truncate_file, replace_with_html, lambda p: p.unlink()])
def test_unreadable_source_error_names_the_file(app, config_path, file_name, damage_file):
    damage_file(config_path.with_name(file_name))

    result = run_region_import(app, config_path)

    assert result.exit_code == 1
    assert file_name in result.stderr


def test_new_import_replaces_the_import_id(app, client, config_path):
    previous_import_id = get_import_id(client)

    run_region_import(app, config_path)

    assert get_import_id(client) != previous_import_id


def test_previous_import_serves_after_a_failure_in_the_last_step(
    app, client, config_path, monkeypatch
):
    def raise_error(context):
        raise OSError("No space left on device")

    monkeypatch.setattr(importer, "IMPORT_STEPS", [*importer.IMPORT_STEPS, ("Last", raise_error)])
    previous_import_id = get_import_id(client)

    with pytest.raises(OSError, match="No space"):
        run_region_import(app, config_path)

    assert get_import_id(client) == previous_import_id
    assert client.post("/route", json=ROUTE_REQUEST).json["distanceM"] == 200


def test_import_deletes_the_directory_of_a_killed_import(app, config_path):
    abandoned_directory = app.config["DATA_DIRECTORY"] / "imports" / "abandoned"
    abandoned_directory.mkdir()

    run_region_import(app, config_path)

    assert not abandoned_directory.exists()


def test_concurrent_import_is_refused(app, config_path):
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(importer.IMPORT_LOCK_KEY)))

        result = run_region_import(app, config_path)

    assert "Another import is running" in result.stderr


def test_ways_beyond_the_clip_margin_are_dropped(client, osm, import_osm):
    osm.add_way([(0, 0), (200, 0)], {"highway": "residential"})
    # A larger component than the one inside the bounding box, which routing would prefer.
    for x_m in range(60_000, 62_000, 200):
        osm.add_way([(x_m, 0), (x_m + 200, 0)], {"highway": "residential"})
    import_osm()

    assert client.post("/route", json=ROUTE_REQUEST).json["distanceM"] == 200
