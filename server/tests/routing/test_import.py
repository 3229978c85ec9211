from sqlalchemy import func, select

from spokeway.database import db
from spokeway.routing import storage
from spokeway.routing.models import NetworkLine
from spokeway.routing.service import warm_up
from tests.support.application import run_region_import
from tests.support.routes import CYCLEWAY, STREET, add_connection, approx_m, post_route

A, B = (0, 0), (1000, 0)


def test_import_without_ways_in_the_box_fails_and_names_the_file(app, osm, tmp_path):
    osm.add_way([(90_000, 0), (91_000, 0)], STREET)

    result = run_region_import(app, osm.write_region(tmp_path))

    assert result.exit_code == 1
    assert "map.osm.pbf has no way for bicycles" in result.output


def test_way_that_leaves_the_box_keeps_its_inner_parts_unjoined(osm, import_osm, client):
    osm.add_way([A, (0, 20_000), (0, 90_000), (5000, 90_000), (5000, 20_000), (5000, 0)], STREET)
    import_osm()

    assert post_route(client, [A, (0, 20_000)]).json["distanceM"] == approx_m(20_000)
    assert post_route(client, [A, (5000, 0)]).json["code"] == "no_route"


def test_running_server_uses_a_new_import(osm, import_osm, client):
    osm.add_way([A, (0, 500), (1000, 500), B], STREET)
    import_osm()
    assert post_route(client, [A, B]).json["distanceM"] == approx_m(2000)
    osm.add_way([A, B], STREET)

    import_osm()

    assert post_route(client, [A, B]).json["distanceM"] == approx_m(1000)


def test_graph_files_of_another_format_version_are_refused(osm, import_osm, client, monkeypatch):
    osm.add_way([A, B], STREET)
    import_osm()
    monkeypatch.setattr(storage, "FORMAT_VERSION", storage.FORMAT_VERSION + 1)

    response = post_route(client, [A, B])

    assert response.status_code == 503
    assert "format_version" in response.json["message"]


def test_warm_up_loads_the_graph_before_the_first_request(
    app, osm, import_osm, client, monkeypatch
):
    osm.add_way([A, B], STREET)
    import_osm()
    with app.app_context():
        warm_up()
    monkeypatch.delattr(storage.GraphFiles, "load_graph")

    assert post_route(client, [A, B]).status_code == 200


def test_server_without_a_region_reports_it(client):
    assert post_route(client, [A, B]).json["code"] == "region_not_imported"


def test_network_lines_are_merged_per_network(app, osm, import_osm):
    add_connection(osm, [A, B])
    add_connection(osm, [B, (2000, 0)])
    osm.add_way([B, (1000, 500)], CYCLEWAY | {"lcn": "yes"})
    osm.add_way([B, (1000, -500)], STREET)
    import_osm()

    with app.app_context():
        query = select(NetworkLine.network, func.ST_NPoints(NetworkLine.geometry))
        assert sorted(db.session.execute(query).all()) == [("signposted", 2), ("tourist", 3)]
