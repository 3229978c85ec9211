"""Candidate loops: paths through anchors near a circle that passes through the start."""

from collections.abc import Iterator
from statistics import median

import numpy as np

from spokeway.routing.arrays import Floats
from spokeway.routing.geometry import project_coordinates
from spokeway.routing.graph import Streets
from spokeway.routing.line import RouteLine, trace_line
from spokeway.routing.loops.anchors import Anchors
from spokeway.routing.loops.quality import MAX_DETOUR_SHARE
from spokeway.routing.path import EdgePosition, Path, join_paths
from spokeway.routing.router import Router
from spokeway.routing.search import Search

# Successive bearings differ by this angle, so that any number of them is evenly spread.
GOLDEN_ANGLE = np.pi * (3 - np.sqrt(5))
MAX_BEARING_COUNT = 60
VIA_COUNT = 3
# A loop's typical length, in radii of its circle.
INITIAL_LENGTH_PER_RADIUS = 7.2
ANCHOR_RADIUS_PER_LENGTH = 0.38
# A circle with a via point farther than this many radii from every anchor leaves the region.
MAX_VIA_OFFSET = 0.6
MAX_RESIZE_COUNT = 2
RESIZE_ABOVE_ERROR = 0.07
USED_EDGE_FACTOR = 3


class CandidateGenerator:
    def __init__(
        self, router: Router, search: Search, start: EdgePosition, distance_m: float
    ) -> None:
        self.graph = router.graph
        self.search = search
        self.start = start
        self.distance_m = distance_m
        coordinates = self.graph.streets.get_coordinates(np.array([start.measure_m]))
        self.start_xy = project_coordinates(coordinates, self.graph.box)[0]
        self.anchors = Anchors(router, self.start_xy, ANCHOR_RADIUS_PER_LENGTH * distance_m)

    def generate_lines(self) -> Iterator[RouteLine]:
        """Yield every routed attempt, including those of the wrong length."""
        lengths_per_radius = [INITIAL_LENGTH_PER_RADIUS]
        for index in range(MAX_BEARING_COUNT if self.anchors else 0):
            radius_m = self.distance_m / median(lengths_per_radius)
            tried_vias = []
            for _ in range(1 + MAX_RESIZE_COUNT):
                vias = self.choose_vias(index * GOLDEN_ANGLE, radius_m)
                if vias is None or vias in tried_vias:
                    break
                tried_vias.append(vias)
                line = self.route_loop(vias if index % 2 else vias[::-1])
                if line is None:
                    break
                yield line
                lengths_per_radius.append(line.length_m / radius_m)
                if abs(line.length_m / self.distance_m - 1) <= RESIZE_ABOVE_ERROR:
                    break
                radius_m *= np.clip(self.distance_m / line.length_m, 0.7, 1.4)

    def choose_vias(self, bearing: float, radius_m: float) -> list[EdgePosition] | None:
        """`bearing` is the direction of the circle's center from the start, in radians."""
        center_xy = self.start_xy + radius_m * compute_unit_vector(bearing)
        angles = bearing + np.pi + np.linspace(0, 2 * np.pi, VIA_COUNT + 2)[1:-1]
        points = [center_xy + radius_m * compute_unit_vector(angle) for angle in angles]
        if max(map(self.anchors.measure_offset_m, points)) > MAX_VIA_OFFSET * radius_m:
            return None
        return [self.anchors.choose_position(xy, radius_m) for xy in points]

    def route_loop(self, vias: list[EdgePosition]) -> RouteLine | None:
        streets = self.graph.streets
        paths: list[Path] = []
        for source, target in zip([self.start, *vias], [*vias, self.start], strict=True):
            # The preceding leg keeps its costs: a spur on it can be cut off, whereas a return on
            # a parallel way cannot.
            used_arcs = np.concatenate([np.empty(0, int), *(path.arcs for path in paths[:-1])])
            with self.search.raise_costs(streets.arc_edge[used_arcs], USED_EDGE_FACTOR):
                leg = self.search.find_leg([source], [target])
            if leg is None or self.search.crosses_closure(leg.path):
                return None
            paths.append(leg.path)
        path = join_paths(paths)
        return trace_line(self.graph, remove_detours(streets, path)) if len(path) else None


def compute_unit_vector(bearing: float) -> Floats:
    return np.array([np.sin(bearing), np.cos(bearing)])


def remove_detours(streets: Streets, path: Path) -> Path:
    """Cut off spurs and side loops. Every traversal but the last must end at a vertex."""
    ends_m = np.cumsum(path.lengths_m)
    vertices = streets.arc_head[path.arcs[:-1]].tolist()
    last_visit_by_vertex = {vertex: index for index, vertex in enumerate(vertices)}
    last_visits = np.array([last_visit_by_vertex[vertex] for vertex in vertices], dtype=int)
    detours_m = ends_m[last_visits] - ends_m[:-1]
    is_kept = np.ones(len(path), dtype=bool)
    for index in np.flatnonzero(detours_m):
        if is_kept[index] and detours_m[index] <= MAX_DETOUR_SHARE * ends_m[-1]:
            is_kept[index + 1 : last_visits[index] + 1] = False
    return path[is_kept]
