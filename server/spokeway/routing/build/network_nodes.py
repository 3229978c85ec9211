"""Grouping of numbered OSM points into nodes, and their merge with the stored rows."""

from collections import defaultdict

import numpy as np
from scipy.sparse.csgraph import connected_components
from scipy.spatial.distance import cdist
from sqlalchemy import select

from spokeway.database import db
from spokeway.places.cities import load_city_index
from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Floats
from spokeway.routing.build.osm_reader import NumberedPoint
from spokeway.routing.geometry import measure_distances_m, project_coordinates
from spokeway.routing.models import NetworkNode

# Points with one number within this distance are one node.
SAME_NODE_DISTANCE_M = 500
IMPORTED_COLUMN_NAMES = {"number", "network", "lat", "lon", "city", "points", "imported_values"}


def group_points(points: list[NumberedPoint], box: BoundingBox) -> list[list[NumberedPoint]]:
    points_by_number = defaultdict(list)
    for point in points:
        points_by_number[point.number].append(point)
    groups = defaultdict(list)
    for number, same_number_points in points_by_number.items():
        xy = project_coordinates(get_coordinates(same_number_points), box)
        _, labels = connected_components(cdist(xy, xy) <= SAME_NODE_DISTANCE_M)
        for point, label in zip(same_number_points, labels, strict=True):
            groups[number, label].append(point)
    return list(groups.values())


def build_node(points: list[NumberedPoint], tourist_ids: set[int]) -> NetworkNode:
    coordinates = get_coordinates(points)
    marker = points[measure_distances_m(coordinates, coordinates.mean(axis=0)).argmin()]
    is_tourist = any(point.osm_id in tourist_ids for point in points)
    return NetworkNode(
        id=f"{marker.number}-{min(point.osm_id for point in points)}",
        number=marker.number,
        network="tourist" if is_tourist else "signposted",
        lat=marker.lat,
        lon=marker.lon,
        points=coordinates.tolist(),
    )


def replace_network_nodes(nodes: list[NetworkNode]) -> None:
    """Make the rows equal `nodes`, except for what an editor changed."""
    lats, lons = [node.lat for node in nodes], [node.lon for node in nodes]
    for node, city in zip(nodes, load_city_index().get_names(lats, lons), strict=True):
        node.city = city or None
        node.imported_values = get_signpost(node)
    # The lock makes an editor's concurrent change wait for the import.
    rows = {row.id: row for row in db.session.scalars(select(NetworkNode).with_for_update())}
    pairs = [(node, rows.pop(node.id, None)) for node in nodes]
    for node, row in pairs:
        if row := row or pop_same_node(rows, node):
            for name in IMPORTED_COLUMN_NAMES.difference(row.edited_fields):
                setattr(row, name, getattr(node, name))
        else:
            db.session.add(node)
    for row in rows.values():
        if not row.is_edited:
            db.session.delete(row)
    db.session.flush()


def pop_same_node(rows: dict[str, NetworkNode], node: NetworkNode) -> NetworkNode | None:
    """Find the row of a node whose points mappers have redrawn, or that an editor added first."""
    node_coordinate = np.array([node.lon, node.lat])
    for row in rows.values():
        for signpost in filter(None, [get_signpost(row), row.imported_values]):
            if signpost["number"] != node.number:
                continue
            coordinate = np.array([signpost["lon"], signpost["lat"]])
            if measure_distances_m(node_coordinate, coordinate) <= SAME_NODE_DISTANCE_M:
                return rows.pop(row.id)
    return None


def get_signpost(node: NetworkNode) -> dict[str, float]:
    return {"number": node.number, "lat": node.lat, "lon": node.lon}


def get_coordinates(points: list[NumberedPoint]) -> Floats:
    return np.array([(point.lon, point.lat) for point in points])
