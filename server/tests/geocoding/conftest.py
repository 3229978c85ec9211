import pytest

from tests.support.osm_builder import OsmBuilder
from tests.support.places import add_address, add_town


@pytest.fixture(scope="package")
def town_client(create_isolated_app, tmp_path_factory):
    """Two towns, 20 km apart, that repeat a street name and a node number."""
    osm = OsmBuilder()
    for x_m, town, postcode in [(0, "Altstadt", "44787"), (20_000, "Bad Mühlheim", "45127")]:
        add_town(osm, (x_m, 500), town)
        street = {"highway": "residential", "name": "Hauptstraße"}
        way_id = osm.add_way([(x_m, 0), (x_m + 200, 0), (x_m + 400, 0)], street)
        osm.add_node((x_m, 0), {"rcn_ref": "12"})
        route_tags = {"type": "route", "route": "bicycle", "network:type": "node_network"}
        osm.add_relation([("w", way_id, "")], {**route_tags, "network": "rcn"})
        add_address(osm, (x_m + 10, 15), "Hauptstraße", "5", city=town, postcode=postcode)
    for index, number in enumerate(["12", "12a", "4-2", "42", "7;9"]):
        add_address(osm, (30 + 20 * index, 15), "Hauptstraße", number, city="Altstadt")
    streets = ["Münsterstraße", "Bochumer Straße", "Straße des 17. Juni", "Damm", "Rue d'Éte"]
    for index, street in enumerate(streets):
        add_address(osm, (1000, 100 * index), street, "3")
    add_address(osm, (2000, 0), "Plein 1945", "8", postcode="3512 JC", city="Altstadt")
    osm.add_node((300, 300), {"tourism": "museum", "name": "Deutsches Bergbau-Museum"})
    osm.add_node((200, 10), {"highway": "bus_stop", "name": "Hauptstraße"})
    osm.add_node((600, 600), {"railway": "station", "name": "Hauptbahnhof"})
    osm.add_node((5000, 0), {"railway": "station", "name": "Altstadt Nord"})
    osm.add_node((5000, 900), {"highway": "bus_stop", "name": "Bahnhof Nord"})
    osm.add_node((6000, 0), {"historic": "castle", "name": "Kasteel De Haar"})
    add_address(osm, (6000, 300), "De Haag", "1")
    add_address(osm, (7000, 0), "1e Dijk", "6")
    add_address(osm, (7000, 300), "2e Dijk", "50")
    return create_isolated_app(osm.write_region(tmp_path_factory.mktemp("towns"))).test_client()
