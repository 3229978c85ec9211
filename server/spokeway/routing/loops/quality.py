"""What makes a loop acceptable, good, and different from another."""

import numpy as np
from scipy.spatial import cKDTree

from spokeway.routing.arrays import Floats
from spokeway.routing.costs import COST_UNITS_PER_METER
from spokeway.routing.geometry import interpolate_points
from spokeway.routing.line import RouteLine
from spokeway.routing.passes import PassFinder
from spokeway.routing.request import RoutingMode
from spokeway.routing.router import Router

MAX_DISTANCE_ERROR = 0.10
MAX_REPEATED_SHARE = 0.15
MAX_COMMON_SHARE = 0.5
# A loop that returns to a point within this share of its length has a spur or a side loop.
MAX_DETOUR_SHARE = 0.4
# Bridge ramps and hairpin bends run back beside themselves for about this long.
MAX_PARALLEL_SPUR_LENGTH_M = 200

SAMPLE_INTERVAL_M = 30
# Ways this close are the same to a rider, such as the bike paths on both sides of a road.
SAME_WAY_DISTANCE_M = 25
# Two nearby samples are separate passes only if they are this far apart along the loop.
MIN_REPEAT_GAP_M = 300

# Weights in the penalty, whose unit is the beautiful mode's cost per meter.
DISTANCE_ERROR_WEIGHT = 1.0
REPEATED_SHARE_WEIGHT = 3.0
ROUNDNESS_WEIGHT = 0.5
SIGHT_WEIGHT = 0.1
# Without this limit, every loop would stay in the old town.
MAX_REWARDED_SIGHTS_PER_KM = 1.0


class LoopShape:
    """Evenly spaced points along a closed line."""

    def __init__(self, xy: Floats, point_distances_m: Floats) -> None:
        self.length_m = float(point_distances_m[-1])
        distances_m = np.arange(0, self.length_m + 1, SAMPLE_INTERVAL_M)
        self.xy = interpolate_points(xy, point_distances_m, distances_m)
        self.tree = cKDTree(self.xy, balanced_tree=False)
        earlier, later = self.tree.query_pairs(SAME_WAY_DISTANCE_M, output_type="ndarray").T
        is_repeat = (later - earlier) * SAMPLE_INTERVAL_M >= MIN_REPEAT_GAP_M
        is_spur = is_repeat & (later - earlier <= MAX_DETOUR_SHARE * len(self.xy))
        self.spur_length_m = len(np.unique(later[is_spur])) * SAMPLE_INTERVAL_M
        self.has_reversal = bool((xy[:-2] == xy[2:]).all(axis=1).any())
        self.repeated_share = len(np.unique(later[is_repeat])) / len(self.xy)

    def measure_distance_error(self, distance_m: float) -> float:
        return abs(self.length_m / distance_m - 1)

    def meets_limits(self, distance_m: float) -> bool:
        return (
            self.measure_distance_error(distance_m) <= MAX_DISTANCE_ERROR
            and self.repeated_share < MAX_REPEATED_SHARE
            and self.spur_length_m <= MAX_PARALLEL_SPUR_LENGTH_M
            and not self.has_reversal
        )

    def measure_roundness(self) -> float:
        """Return the enclosed area as a share of that of a circle of the same length."""
        x, y = (self.xy - self.xy[0]).T
        area = abs(x[:-1] @ y[1:] - x[1:] @ y[:-1]) / 2
        return float(4 * np.pi * area / self.length_m**2)

    def differs_from(self, other: "LoopShape") -> bool:
        offsets_m, _ = other.tree.query(self.xy, distance_upper_bound=2 * SAME_WAY_DISTANCE_M)
        return bool(np.isfinite(offsets_m).mean() <= MAX_COMMON_SHARE)


def compute_penalty(router: Router, line: RouteLine, shape: LoopShape, distance_m: float) -> float:
    """Lower is better."""
    # The first and the last traversal are partial, and every loop has the same choice of them.
    cost = router.graph.profiles[RoutingMode.BEAUTIFUL].arc_cost[line.arcs[1:-1]].sum()
    sights = PassFinder(router.content, line).list_sights()
    sights_per_km = len(sights) / shape.length_m * 1000
    return (
        float(cost) / COST_UNITS_PER_METER / shape.length_m
        + DISTANCE_ERROR_WEIGHT * shape.measure_distance_error(distance_m)
        + REPEATED_SHARE_WEIGHT * shape.repeated_share
        - ROUNDNESS_WEIGHT * shape.measure_roundness()
        - SIGHT_WEIGHT * min(sights_per_km, MAX_REWARDED_SIGHTS_PER_KM)
    )
