"""The few waypoints that make the router follow a given line.

As in Douglas-Peucker simplification, the leg that deviates most from the line is split at the
line's farthest point, until every leg is within a tolerance or no waypoint is left.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from scipy.spatial import cKDTree

from spokeway.routing.arrays import Booleans, Floats
from spokeway.routing.assembly import trace_legs
from spokeway.routing.geometry import (
    COORDINATE_DECIMALS,
    are_inside_box,
    interpolate_points,
    project_coordinates,
    space_distances_m,
)
from spokeway.routing.graph import NO_ARC
from spokeway.routing.line import RouteLine
from spokeway.routing.path import EdgePosition
from spokeway.routing.request import MAX_WAYPOINT_COUNT, PlanMode, RequestedWaypoint
from spokeway.routing.route import RouteNode
from spokeway.routing.router import Router
from spokeway.routing.search import Search
from spokeway.routing.snapping import are_preferred_edges
from spokeway.routing.waypoints import MIN_ROUND_TRIP_POINT_COUNT, resolve_waypoint

SAMPLE_INTERVAL_M = 40
LEG_SAMPLE_INTERVAL_M = 20
# A node is a more meaningful waypoint than a point on a way, so its deviation counts more.
NODE_PREFERENCE = 2.5
# A leg that is near every sample but this much shorter than the line omits a repeated part.
MIN_LEG_LENGTH_SHARE = 0.75


@dataclass(frozen=True)
class LineSamples:
    """Points along a line on the graph, in riding order."""

    distances_m: Floats
    coordinates: Floats
    # A waypoint here snaps to the line's own way, in a permitted direction.
    is_eligible: Booleans
    # The id of the network node at the sample, or "".
    node_ids: list[str]

    def create_waypoint(self, index: int) -> RequestedWaypoint:
        lon, lat = self.coordinates[index].tolist()
        return RequestedWaypoint(lat, lon, node_id=self.node_ids[index] or None)


class FittedLeg(NamedTuple):
    """`first`, `last` and `split` are sample indices; `split` is None if the leg is final."""

    first: int
    last: int
    # The length of the line that the leg does not follow.
    missed_m: float
    split: int | None


class WaypointFit(NamedTuple):
    # A round trip omits its last sample.
    sample_indices: list[int]
    missed_m: float


def sample_line(router: Router, line: RouteLine, nodes: Sequence[RouteNode]) -> LineSamples:
    """Return the samples inside the planning area."""
    streets, area = router.graph.streets, router.planning_area
    node_ids = {
        min(float(node["distM"]), line.length_m): node["id"]
        for node in nodes
        if area.contains(lat=node["lat"], lon=node["lon"])
    }
    distances_m = np.union1d(space_distances_m(line.length_m, SAMPLE_INTERVAL_M), list(node_ids))
    coordinates = interpolate_points(line.coordinates, line.point_distances_m, distances_m)
    coordinates = coordinates.round(COORDINATE_DECIMALS)
    is_inside = are_inside_box(coordinates, area)
    distances_m, coordinates = distances_m[is_inside], coordinates[is_inside]

    is_backward = line.end_measures_m < line.start_measures_m
    is_permitted = streets.edge_arcs[line.edges, is_backward.astype(int)] != NO_ARC
    is_eligible = is_permitted & are_preferred_edges(streets, line.edges)
    return LineSamples(
        distances_m,
        coordinates,
        is_eligible[np.searchsorted(line.boundaries_m[1:-1], distances_m)],
        [node_ids.get(distance_m, "") for distance_m in distances_m.tolist()],
    )


class WaypointFitter:
    """`samples` must hold at least two samples. Waypoints are for door mode."""

    def __init__(
        self, router: Router, search: Search, samples: LineSamples, tolerance_m: float
    ) -> None:
        self.router = router
        self.search = search
        self.samples = samples
        self.tolerance_m = tolerance_m
        self.xy = project_coordinates(samples.coordinates, router.graph.box)
        is_node = np.array(samples.node_ids) != ""
        self.split_weights = np.where(is_node, NODE_PREFERENCE, 1) * samples.is_eligible
        self.positions_by_sample: dict[int, tuple[EdgePosition, ...]] = {}

    def fit_waypoints(self, *, round_trip: bool) -> WaypointFit:
        last = len(self.xy) - 1
        min_leg_count = MIN_ROUND_TRIP_POINT_COUNT if round_trip else 1
        max_leg_count = MAX_WAYPOINT_COUNT if round_trip else MAX_WAYPOINT_COUNT - 1
        legs = [self.fit_leg(0, last)]
        while len(legs) < max_leg_count:
            if splittable := [leg for leg in legs if leg.split is not None]:
                leg = max(splittable, key=lambda leg: leg.missed_m)
            elif len(legs) < min_leg_count:
                leg = max(legs, key=lambda leg: leg.last - leg.first)
            else:
                break
            split = leg.split or self.find_middle(leg.first, leg.last)
            legs.remove(leg)
            legs += [self.fit_leg(leg.first, split), self.fit_leg(split, leg.last)]
        indices = sorted(leg.first for leg in legs)
        missed_m = sum(leg.missed_m for leg in legs)
        return WaypointFit(indices if round_trip else [*indices, last], missed_m)

    def fit_leg(self, first: int, last: int) -> FittedLeg:
        leg_xy, leg_length_m = self.route_leg(first, last)
        deviations_m, _ = cKDTree(leg_xy, leafsize=64).query(self.xy[first : last + 1])
        is_missed = deviations_m > self.tolerance_m
        scores = (deviations_m * is_missed * self.split_weights[first : last + 1])[1:-1]
        missed_m = float(np.count_nonzero(is_missed) * SAMPLE_INTERVAL_M)
        if scores.any():
            return FittedLeg(first, last, missed_m, first + 1 + int(scores.argmax()))
        # Counting samples excludes stretches that have none, such as those outside the area.
        line_length_m = (last - first) * SAMPLE_INTERVAL_M
        is_too_short = leg_length_m + 2 * self.tolerance_m < MIN_LEG_LENGTH_SHARE * line_length_m
        if is_too_short and last - first > 1:
            split = self.find_middle(first, last)
            return FittedLeg(first, last, line_length_m - leg_length_m, split)
        return FittedLeg(first, last, missed_m, None)

    def find_middle(self, first: int, last: int) -> int:
        """Return the inner sample nearest to the middle, preferring an eligible one."""
        return min(
            range(first + 1, last),
            key=lambda index: (not self.samples.is_eligible[index], abs(2 * index - first - last)),
            default=first,
        )

    def route_leg(self, first: int, last: int) -> tuple[Floats, float]:
        """Return points along the router's leg between two samples, and its length."""
        leg = self.search.find_leg(self.snap_sample(first), self.snap_sample(last))
        if leg is None:
            return self.xy[[first, last]], 0
        line, _ = trace_legs(self.router.graph, [leg])
        return line.get_xy(space_distances_m(line.length_m, LEG_SAMPLE_INTERVAL_M)), line.length_m

    def snap_sample(self, index: int) -> tuple[EdgePosition, ...]:
        if index not in self.positions_by_sample:
            waypoint = self.samples.create_waypoint(index)
            resolved = resolve_waypoint(self.router, waypoint, index, PlanMode.DOOR, {})
            self.positions_by_sample[index] = resolved.positions
        return self.positions_by_sample[index]
