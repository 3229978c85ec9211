"""The attractive junctions around a start, through which candidate loops are routed."""

import numpy as np

from spokeway.routing.arrays import Floats
from spokeway.routing.attributes import Network
from spokeway.routing.costs import COST_UNITS_PER_METER
from spokeway.routing.geometry import are_inside_box, project_coordinates
from spokeway.routing.path import EdgePosition
from spokeway.routing.request import RoutingMode
from spokeway.routing.router import Router
from spokeway.routing.snapping import are_preferred_edges

# Ways are probed on a grid of this many points squared, whatever the size of the graph.
GRID_SIZE = 48
# Penalties and bonuses are in the unit of an edge's cost per meter, which is about 1.
SIGNPOSTED_BONUS = 0.15
SIGHT_BONUS = 0.15
# Added for an anchor that is one loop radius away from the ideal point.
OFFSET_PENALTY = 1.0


class Anchors:
    def __init__(self, router: Router, center_xy: Floats, radius_m: float) -> None:
        graph, streets, content = router.graph, router.graph.streets, router.content
        offsets_m = np.linspace(-radius_m, radius_m, GRID_SIZE)
        grid_xy = center_xy + np.stack(np.meshgrid(offsets_m, offsets_m), axis=-1).reshape(-1, 2)
        signpost_xy = content.signpost_points.select_xy_near(center_xy, radius_m)
        sight_xy = content.sight_points.select_xy_near(center_xy, radius_m)
        probe_xy = np.concatenate([grid_xy, signpost_xy, sight_xy])
        is_sight = np.arange(len(probe_xy)) >= len(probe_xy) - len(sight_xy)
        _, nearest = graph.sample_tree.query(
            probe_xy, distance_upper_bound=2 * radius_m / GRID_SIZE
        )
        samples = np.asarray(nearest)
        is_found = samples < graph.sample_tree.n
        edges = graph.samples.sample_edge[samples[is_found]]

        costs = graph.profiles[RoutingMode.BEAUTIFUL].arc_cost[streets.get_edge_arcs(edges)]
        penalties = (
            costs.min(axis=1) / COST_UNITS_PER_METER / np.maximum(streets.edge_length_m[edges], 0.1)
            - SIGNPOSTED_BONUS * (streets.get_edge_networks(edges) != Network.NONE)
            - SIGHT_BONUS * is_sight[is_found]
        )
        coordinates = streets.get_coordinates(streets.edge_measures_m[edges, 0])
        is_eligible = are_preferred_edges(streets, edges)
        is_eligible &= are_inside_box(coordinates, router.planning_area)
        self.edges = edges[is_eligible]
        self.measures_m = streets.edge_measures_m[self.edges, 0]
        self.xy = project_coordinates(coordinates[is_eligible], graph.box)
        self.penalties = penalties[is_eligible]

    def __len__(self) -> int:
        return len(self.edges)

    def choose_position(self, ideal_xy: Floats, loop_radius_m: float) -> EdgePosition:
        """Return the vertex with the best balance of attractiveness and nearness to `ideal_xy`."""
        offsets = np.hypot(*(self.xy - ideal_xy).T) / loop_radius_m
        best = (self.penalties + OFFSET_PENALTY * offsets).argmin()
        return EdgePosition(int(self.edges[best]), float(self.measures_m[best]))

    def measure_offset_m(self, ideal_xy: Floats) -> float:
        return float(np.hypot(*(self.xy - ideal_xy).T).min())
