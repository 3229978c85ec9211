"""The rows of the `network_nodes` and `network_lines` tables."""

import numpy as np
import shapely
from sqlalchemy import delete

from spokeway.database import copy_rows, db
from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Integers
from spokeway.routing.attributes import Network
from spokeway.routing.build.edges import Edges
from spokeway.routing.build.network_nodes import build_node, group_points, replace_network_nodes
from spokeway.routing.build.osm_reader import OsmData
from spokeway.routing.graph import Streets
from spokeway.routing.models import NetworkLine


def replace_network_tables(data: OsmData, edges: Edges, streets: Streets, box: BoundingBox) -> None:
    point_networks = streets.get_edge_networks(edges.point_edges)
    replace_network_lines(edges, point_networks)

    tourist_ids = set(edges.point_node_ids[point_networks == Network.TOURIST].tolist())
    tourist_ids.update(data.tourist_member_node_ids)
    points = [point for point in data.numbered_points if box.contains(lat=point.lat, lon=point.lon)]
    replace_network_nodes([build_node(group, tourist_ids) for group in group_points(points, box)])


def replace_network_lines(edges: Edges, point_networks: Integers) -> None:
    db.session.execute(delete(NetworkLine))
    for network in (Network.SIGNPOSTED, Network.TOURIST):
        is_member = point_networks == network
        if not is_member.any():
            continue
        _, line_indices = np.unique(edges.point_edges[is_member], return_inverse=True)
        lines = shapely.linestrings(edges.point_coordinates[is_member], indices=line_indices)
        merged = shapely.get_parts(shapely.line_merge(shapely.multilinestrings(lines)))
        rows = ((network.name.lower(), line.wkb_hex) for line in merged)
        copy_rows(NetworkLine.__tablename__, ["network", "geometry"], rows)
