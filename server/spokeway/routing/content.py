"""The network nodes and sights that a worker keeps in memory, with their spatial indexes."""

from dataclasses import dataclass, fields

import numpy as np
from scipy.spatial import cKDTree
from sqlalchemy import select

from spokeway.database import db
from spokeway.places.service import Sight
from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Floats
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


class ContentIndex:
    def __init__(self, nodes: list[Node], sights: list[Sight], box: BoundingBox) -> None:
        self.nodes_by_id = {node.id: node for node in nodes}
        # A node has one entry per signpost.
        self.signpost_nodes = [node for node in nodes for _ in node.points]
        self.signpost_coordinates = np.array(
            [point for node in nodes for point in node.points]
        ).reshape(-1, 2)
        self.signpost_tree = cKDTree(project_coordinates(self.signpost_coordinates, box))
        self.sights = sights
        self.sight_tree = cKDTree(project_coordinates(get_sight_coordinates(sights), box))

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
