"""The network nodes and sights that a line passes."""

import numpy as np
from scipy.spatial import cKDTree

from spokeway.routing.arrays import Floats, find_group_minima
from spokeway.routing.content import ContentIndex, Node
from spokeway.routing.geometry import SAMPLE_RADIUS_M, project_onto_segments, sample_segments
from spokeway.routing.route import RouteNode, RouteSight

NODE_PASS_RADIUS_M = 20
SIGHT_PASS_RADIUS_M = 100
# A node that recurs within this distance along the line, with no other between, is listed once.
NODE_REPEAT_DISTANCE_M = 1000


class PassFinder:
    """Takes any line: `xy` in the graph's projection, and each point's distance along it."""

    def __init__(self, content: ContentIndex, xy: Floats, point_distances_m: Floats) -> None:
        self.content = content
        self.xy = xy
        self.point_distances_m = point_distances_m
        sample_xy, self.sample_segments = sample_segments(xy[:-1], xy[1:])
        self.sample_tree = cKDTree(sample_xy, balanced_tree=False)

    def list_nodes(self, waypoint_nodes: list[tuple[int, Node]]) -> list[RouteNode]:
        """`waypoint_nodes` holds (distance, node) pairs that are listed exactly as given."""
        passes = [(distance_m, True, node) for distance_m, node in waypoint_nodes]
        for distance_m, signpost in self.find_passes(
            self.content.signpost_tree, NODE_PASS_RADIUS_M
        ):
            passes.append((distance_m, False, self.content.signpost_nodes[signpost]))

        kept: list[tuple[int, bool, Node]] = []
        for distance_m, is_waypoint, node in sorted(passes, key=lambda item: item[0]):
            if kept and kept[-1][2] is node and distance_m - kept[-1][0] < NODE_REPEAT_DISTANCE_M:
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
        for distance_m, index in self.find_passes(self.content.sight_tree, SIGHT_PASS_RADIUS_M):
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

    def find_passes(self, tree: "cKDTree[None]", radius_m: float) -> list[tuple[int, int]]:
        """Return (distance along the line, point index) of each closest approach, in order."""
        pairs = tree.sparse_distance_matrix(
            self.sample_tree, radius_m + SAMPLE_RADIUS_M, output_type="ndarray"
        )
        points, segments = pairs["i"], self.sample_segments[pairs["j"]]
        fractions, offsets_m = project_onto_segments(
            tree.data[points], self.xy[segments], self.xy[segments + 1]
        )
        starts_m, ends_m = self.point_distances_m[segments], self.point_distances_m[segments + 1]
        along_m = starts_m + fractions * (ends_m - starts_m)

        order = np.lexsort((along_m, points))
        order = order[offsets_m[order] <= radius_m]
        points, along_m = points[order], along_m[order]
        starts_pass = (np.diff(points, prepend=-1) != 0) | (
            np.diff(along_m, prepend=0) > 2 * radius_m
        )
        closest = find_group_minima(np.cumsum(starts_pass), offsets_m[order])
        distances_m = np.rint(along_m[closest]).astype(int)
        return sorted(zip(distances_m.tolist(), points[closest].tolist(), strict=True))
