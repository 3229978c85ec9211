"""The network nodes and sights that a line passes."""

import numpy as np

from spokeway.routing.arrays import Floats
from spokeway.routing.compilation import compile_function
from spokeway.routing.content import ContentIndex, Node, SortedPoints
from spokeway.routing.geometry import get_point, project_onto_segment
from spokeway.routing.route import RouteNode, RouteSight

NODE_PASS_RADIUS_M = 20
SIGHT_PASS_RADIUS_M = 100
# A node that recurs within this distance along the line, with no other between, is listed once.
NODE_REPEAT_DISTANCE_M = 1000
# Points are looked up in the bounding box of this many segments at a time.
CHUNK_SIZE = 16


class PassFinder:
    """Takes any line: `xy` in the graph's projection, and each point's distance along it."""

    def __init__(self, content: ContentIndex, xy: Floats, point_distances_m: Floats) -> None:
        self.content = content
        self.xy = xy
        self.point_distances_m = point_distances_m

    def list_nodes(
        self,
        waypoint_nodes: list[tuple[int, Node]],
        repeat_distance_m: float = NODE_REPEAT_DISTANCE_M,
    ) -> list[RouteNode]:
        """`waypoint_nodes` holds (distance, node) pairs that are listed exactly as given."""
        passes = [(distance_m, True, node) for distance_m, node in waypoint_nodes]
        signposts = self.content.signpost_points
        for distance_m, signpost in self.find_passes(signposts, NODE_PASS_RADIUS_M):
            passes.append((distance_m, False, self.content.signpost_nodes[signpost]))

        kept: list[tuple[int, bool, Node]] = []
        for distance_m, is_waypoint, node in sorted(passes, key=lambda item: item[0]):
            if kept and kept[-1][2] is node and distance_m - kept[-1][0] < repeat_distance_m:
                if not is_waypoint:
                    continue
                if not kept[-1][1] or kept[-1][0] == distance_m:
                    kept.pop()
            kept.append((distance_m, is_waypoint, node))
        return [
            RouteNode(id=node.id, number=node.number, distM=distance_m, lat=node.lat, lon=node.lon)
            for distance_m, _, node in kept
        ]

    def list_sights(self) -> list[RouteSight]:
        """Return each sight once, at its first pass."""
        first_passes_m: dict[int, int] = {}
        for distance_m, index in self.find_passes(self.content.sight_points, SIGHT_PASS_RADIUS_M):
            first_passes_m.setdefault(index, distance_m)
        return [
            RouteSight(
                id=sight.id,
                name=sight.name,
                subcategory=sight.subcategory,
                lat=sight.lat,
                lon=sight.lon,
                distM=distance_m,
            )
            for index, distance_m in first_passes_m.items()
            for sight in [self.content.sights[index]]
        ]

    def find_passes(self, points: SortedPoints, radius_m: float) -> list[tuple[int, int]]:
        """Return (distance along the line, point index) of each closest approach, in order."""
        # Each is (offset, distance along the line, point index).
        passes: list[tuple[float, float, int]] = []
        previous_index, previous_m = -1, 0.0
        approaches = list_approaches(points, self.xy, self.point_distances_m, float(radius_m))
        for index, distance_m, offset_m in sorted(approaches):
            if index != previous_index or distance_m - previous_m > 2 * radius_m:
                passes.append((offset_m, distance_m, index))
            elif offset_m < passes[-1][0]:
                passes[-1] = (offset_m, distance_m, index)
            previous_index, previous_m = index, distance_m
        return sorted((round(distance_m), index) for _, distance_m, index in passes)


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
