import pytest

from tests.backoffice.api_calls import get_error_code, send
from tests.support.osm_builder import to_position
from tests.support.routes import add_connection, approx_m, post_route

A, B, C = (0, 0), (2000, 0), (4000, 0)


@pytest.fixture(autouse=True)
def network(osm, import_osm):
    add_connection(osm, [A, (1000, 0), B, C])
    for number, point in enumerate([A, B, C], start=1):
        osm.add_node(point, {"rcn_ref": str(number)})
    osm.add_node((2100, 30), {"historic": "castle", "name": "Castle", "wikidata": "Q1"})
    import_osm()


@pytest.fixture
def edit_node_2(editor):
    node_id = editor.list_values("/nodes", "id")[1]
    return lambda **changes: send(editor, "PATCH", f"/nodes/{node_id}", changes)


def list_route_nodes(client):
    return [(node["number"], node["distM"]) for node in post_route(client, [A, C]).json["nodes"]]


def list_route_numbers(client):
    return [number for number, _ in list_route_nodes(client)]


def add_node_7(editor):
    return send(editor, "POST", "/nodes", {"number": 7, **to_position(1000, 0)})


def test_added_node_is_on_routes_at_once(editor, client):
    list_route_numbers(client)

    add_node_7(editor)

    assert list_route_numbers(client) == [1, 7, 2, 3]


def test_renumbered_node_is_found_by_its_new_number_only(edit_node_2, anonymous):
    edit_node_2(number=44)

    assert anonymous.list_values("/geocode", "kind", q="44") == ["node"]
    assert anonymous.list_values("/geocode", "kind", q="2") == []


def test_moved_node_is_passed_at_its_new_position(edit_node_2, client):
    edit_node_2(**to_position(3000, 0))

    assert list_route_nodes(client)[1] == (2, approx_m(3000))


def test_hidden_node_disappears_for_riders(edit_node_2, anonymous, client):
    edit_node_2(isHidden=True)

    castle_id = anonymous.list_values("/places", "id")[0]
    assert list_route_numbers(client) == [1, 3]
    assert anonymous.list_values("/nodes", "number") == [1, 3]
    assert anonymous.list_values("/geocode", "kind", q="2") == []
    assert anonymous.get_json(f"/places/{castle_id}")["nearestNode"]["number"] == 3
    assert anonymous.list_values("/feed", "sight")[0]["nearestNodeNumber"] == 3


def test_editor_still_sees_a_hidden_node(edit_node_2, editor):
    edit_node_2(isHidden=True)

    assert editor.list_values("/back-office/nodes", "isHidden") == [False, True, False]


@pytest.mark.parametrize("changes", [{"number": 44}, {"isHidden": True}, to_position(3000, 0)])
def test_edits_survive_an_import(edit_node_2, editor, import_osm, changes):
    edit_node_2(**changes)
    add_node_7(editor)
    expected_nodes = editor.get_json("/back-office/nodes")

    import_osm()

    assert editor.get_json("/back-office/nodes") == expected_nodes


def test_edit_follows_a_node_that_mappers_redraw(edit_node_2, osm, import_osm, client):
    edit_node_2(number=44)
    osm.nodes[B].tags.clear()
    osm.add_node((2050, 0), {"rcn_ref": "2"})

    import_osm()

    assert list_route_nodes(client)[1:-1] == [(44, approx_m(2050))]


def test_added_node_is_not_doubled_once_mappers_add_it(editor, osm, import_osm):
    add_node_7(editor)
    osm.add_node((1010, 0), {"rcn_ref": "7"})

    import_osm()

    assert editor.list_values("/nodes", "number") == [1, 2, 3, 7]


def test_unedited_node_leaves_with_the_map(editor, osm, import_osm):
    osm.nodes[B].tags.clear()

    import_osm()

    assert editor.list_values("/nodes", "number") == [1, 3]


def test_node_outside_the_region_is_refused(editor):
    body = {"number": 7, "lat": 10, "lon": 10}

    assert get_error_code(editor, "POST", "/nodes", body) == "outside_planning_area"
