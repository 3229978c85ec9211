"""The network nodes and sights that a worker keeps in memory, with their spatial indexes."""

from dataclasses import dataclass, fields
from typing import NamedTuple

import numpy as np
from sqlalchemy import select

from spokeway.database import db
from spokeway.places.service import Sight
from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Floats, Integers
from spokeway.routing.geometry import measure_distances_m, project_coordinates
from spokeway.routing.models import NetworkNode


@dataclass(frozen=True)
class Node:
    """A `NetworkNode` row, detached from the session."""

    id: str
    number: int
    network: str
    lat: float
    lon: float
    city: str | None
    points: list[list[float]]


class SortedPoints(NamedTuple):
    """Projected points by ascending x, which compiled code can search, unlike a k-d tree."""

    x: Floats
    y: Floats
    # Each point's index before sorting.
    indices: Integers

    def select_xy_near(self, center_xy: Floats, radius_m: float) -> Floats:
        is_near = np.hypot(self.x - center_xy[0], self.y - center_xy[1]) <= radius_m
        return np.column_stack([self.x[is_near], self.y[is_near]])


def sort_points(coordinates: Floats, box: BoundingBox) -> SortedPoints:
    x, y = project_coordinates(coordinates, box).T
    order = np.argsort(x, kind="stable")
    return SortedPoints(x[order], y[order], order)


class ContentIndex:
    def __init__(self, nodes: list[Node], sights: list[Sight], box: BoundingBox) -> None:
        self.nodes_by_id = {node.id: node for node in nodes}
        # A node has one entry per signpost.
        self.signpost_nodes = [node for node in nodes for _ in node.points]
        self.signpost_coordinates = np.array(
            [point for node in nodes for point in node.points]
        ).reshape(-1, 2)
        self.signpost_points = sort_points(self.signpost_coordinates, box)
        self.sights = sights
        self.sight_points = sort_points(get_sight_coordinates(sights), box)

    def find_nearest_node(self, coordinate: Floats, max_distance_m: float) -> Node | None:
        distances_m = measure_distances_m(self.signpost_coordinates, coordinate)
        if not (distances_m <= max_distance_m).any():
            return None
        return self.signpost_nodes[distances_m.argmin()]


def get_sight_coordinates(sights: list[Sight]) -> Floats:
    return np.array([(sight.lon, sight.lat) for sight in sights]).reshape(-1, 2)


def load_nodes() -> list[Node]:
    # Plain rows load several times as fast as model instances, and every edit reloads them.
    columns = [getattr(NetworkNode, field.name) for field in fields(Node)]
    query = select(*columns).where(~NetworkNode.is_hidden)
    rows = db.session.execute(query.order_by(NetworkNode.number, NetworkNode.id))
    return [Node(*row) for row in rows]
