"""Cities, addresses and stops for the `osm` fixture, and readers of the place list."""


def build_square(center, half_side_m):
    x_m, y_m = center
    corners = [(-1, -1), (1, -1), (1, 1), (-1, 1), (-1, -1)]
    return [(x_m + dx * half_side_m, y_m + dy * half_side_m) for dx, dy in corners]


def add_town(osm, point, name, place="town"):
    osm.add_node(point, {"place": place, "name": name})


def add_boundary(osm, center, half_side_m, name, admin_level=8):
    way_id = osm.add_way(build_square(center, half_side_m), {})
    tags = {"type": "boundary", "boundary": "administrative", "admin_level": str(admin_level)}
    osm.add_relation([("w", way_id, "outer")], {**tags, "name": name})


def add_address(osm, point, street, house_number, **address_tags):
    tags = {"street": street, "housenumber": house_number, **address_tags}
    osm.add_node(point, {f"addr:{key}": value for key, value in tags.items()})


def list_places(client, **query):
    response = client.get("/places", query_string=query)
    assert response.status_code == 200, response.json
    return response.json["items"]


def list_place_names(client, **query):
    return [place["name"] for place in list_places(client, **query)]
