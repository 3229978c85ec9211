"""A small region for tours. Points are meters east and north of the owner's front door.

        +---- Top Road ----+
+-------+                  |       Castle
+-------+-5--- Long Road --11--------------12------------+
   Home Lane  Museum                                Office Lane
       DOOR                                            OFFICE
"""

from spokeway.places.distance import Position, measure_distance_m
from tests.support.osm_builder import OsmBuilder, to_position

DOOR = (0, 0)
OFFICE = (3000, 0)
CORNER = (0, 200)
NODE_5 = (100, 200)
NODE_11 = (1000, 200)
NODE_12 = (2000, 200)
NORTH_WEST = (0, 1200)
NORTH_EAST = (1000, 1200)
FAR_WEST = (-500, 700)


def build_landscape():
    osm = OsmBuilder()
    streets = {
        "Home Lane": [DOOR, CORNER],
        "Long Road": [CORNER, NODE_5, NODE_11, NODE_12, (3000, 200)],
        "Office Lane": [(3000, 200), OFFICE],
        "Top Road": [CORNER, (0, 700), NORTH_WEST, NORTH_EAST, NODE_11],
        "West Road": [CORNER, (-500, 200), FAR_WEST, (0, 700)],
    }
    for name, points in streets.items():
        osm.add_way(points, {"highway": "residential", "name": name})
    for number, point in {5: NODE_5, 11: NODE_11, 12: NODE_12}.items():
        osm.add_node(point, {"rcn_ref": str(number)})
    osm.add_node((1500, 230), {"historic": "castle", "name": "Castle", "wikidata": "Q1"})
    osm.add_node((30, 100), {"tourism": "museum", "name": "Doorstep Museum"})
    osm.add_node((-500, 0), {"place": "village", "name": "Homeville"})
    osm.add_node((700, 0), {"place": "village", "name": "Midtown"})
    osm.set_terrain(lambda x_m, y_m: 100 + x_m * 0.03)
    return osm


def build_plan(*points, **fields):
    waypoints = [to_position(*point) for point in points or (DOOR, OFFICE)]
    return {"waypoints": waypoints, "planMode": "door", "routingMode": "shortest", **fields}


def measure_clearance_m(response, point):
    """The smallest distance from `point` to any position in a JSON response."""
    origin = Position(**to_position(*point))
    return min(measure_distance_m(origin, position) for position in iterate_positions(response))


def iterate_positions(value):
    if isinstance(value, list):
        for item in value:
            yield from iterate_positions(item)
    elif isinstance(value, dict):
        if "lat" in value:
            yield Position(value["lat"], value["lon"])
        yield from (Position(lat, lon) for lon, lat in value.get("coordinates", []))
        yield from iterate_positions(list(value.values()))
