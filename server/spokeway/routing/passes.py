"""The network nodes and sights that a line passes."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Floats
from spokeway.routing.compilation import compile_function
from spokeway.routing.content import ContentIndex, Node, SortedPoints
from spokeway.routing.geometry import get_point, project_onto_segment
from spokeway.routing.line import RouteLine
from spokeway.routing.route import RouteNode, RouteSight

NODE_PASS_RADIUS_M = 20
SIGHT_PASS_RADIUS_M = 100
# A node that recurs within this distance along the line, with no other between, is listed once.
NODE_REPEAT_DISTANCE_M = 1000
# Points are looked up in the bounding box of this many segments at a time.
CHUNK_SIZE = 16


class NodePass(NamedTuple):
    distance_m: int
    node: Node
    is_waypoint: bool


class PassFinder:
    def __init__(self, content: ContentIndex, line: RouteLine) -> None:
        self.content = content
        self.line = line

    def list_nodes(
        self,
        waypoint_nodes: Sequence[tuple[int, Node]] = (),
        repeat_distance_m: float = NODE_REPEAT_DISTANCE_M,
    ) -> list[RouteNode]:
        """`waypoint_nodes` holds (distance, node) pairs that are listed exactly as given."""
        passes = [NodePass(at_m, node, is_waypoint=True) for at_m, node in waypoint_nodes]
        for at_m, signpost in self.find_passes(self.content.signpost_points, NODE_PASS_RADIUS_M):
            passes.append(NodePass(at_m, self.content.signpost_nodes[signpost], is_waypoint=False))
        return [
            RouteNode(id=node.id, number=node.number, distM=distance_m, lat=node.lat, lon=node.lon)
            for distance_m, node, _ in remove_repeated_passes(passes, repeat_distance_m)
        ]

    def list_sights(self) -> list[RouteSight]:
        """Return each sight once, at its first pass."""
        sights_by_index: dict[int, RouteSight] = {}
        for distance_m, index in self.find_passes(self.content.sight_points, SIGHT_PASS_RADIUS_M):
            if index not in sights_by_index:
                sight = self.content.sights[index]
                sights_by_index[index] = RouteSight(
                    id=sight.id,
                    name=sight.name,
                    subcategory=sight.subcategory,
                    lat=sight.lat,
                    lon=sight.lon,
                    distM=distance_m,
                )
        return list(sights_by_index.values())

    def find_passes(self, points: SortedPoints, radius_m: float) -> list[tuple[int, int]]:
        """Return (distance along the line, point index) of each closest approach, in order."""
        # Each is (offset, distance along the line, point index).
        passes: list[tuple[float, float, int]] = []
        previous_index, previous_m = -1, 0.0
        line = self.line
        approaches = list_approaches(points, line.xy, line.point_distances_m, float(radius_m))
        for index, distance_m, offset_m in sorted(approaches):
            if index != previous_index or distance_m - previous_m > 2 * radius_m:
                passes.append((offset_m, distance_m, index))
            elif offset_m < passes[-1][0]:
                passes[-1] = (offset_m, distance_m, index)
            previous_index, previous_m = index, distance_m
        return sorted((round(distance_m), index) for _, distance_m, index in passes)


def remove_repeated_passes(passes: list[NodePass], repeat_distance_m: float) -> list[NodePass]:
    """Sort `passes`. Of consecutive ones at one node, keep the waypoints, or else the first."""
    kept: list[NodePass] = []
    for current in sorted(passes, key=lambda node_pass: node_pass.distance_m):
        gap_m = current.distance_m - kept[-1].distance_m if kept else np.inf
        if gap_m < repeat_distance_m and current.node is kept[-1].node:
            if not current.is_waypoint:
                continue
            if not kept[-1].is_waypoint or gap_m == 0:
                kept.pop()
        kept.append(current)
    return kept


@compile_function
def list_approaches(
    points: SortedPoints, xy: Floats, point_distances_m: Floats, radius_m: float
) -> list[tuple[int, float, float]]:
    """Return (point index, distance along the line, offset) per point and segment in range."""
    approaches = []
    for first in range(0, len(xy) - 1, CHUNK_SIZE):
        stop = min(first + CHUNK_SIZE, len(xy) - 1)
        chunk_x, chunk_y = xy[first : stop + 1, 0], xy[first : stop + 1, 1]
        south, north = min(chunk_y) - radius_m, max(chunk_y) + radius_m
        first_row = np.searchsorted(points.x, min(chunk_x) - radius_m)
        stop_row = np.searchsorted(points.x, max(chunk_x) + radius_m, side="right")
        for row in range(first_row, stop_row):
            if not south <= points.y[row] <= north:
                continue
            for segment in range(first, stop):
                fraction, offset_m = project_onto_segment(
                    (points.x[row], points.y[row]),
                    get_point(xy, segment),
                    get_point(xy, segment + 1),
                )
                if offset_m <= radius_m:
                    start_m, end_m = point_distances_m[segment], point_distances_m[segment + 1]
                    distance_m = start_m + fraction * (end_m - start_m)
                    approaches.append((points.indices[row], distance_m, offset_m))
    return approaches
