"""The junctions along a route, as a rider perceives them."""

from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Booleans, Floats, Integers, expand_ranges, find_runs
from spokeway.routing.attributes import Access, WayClass
from spokeway.routing.geometry import measure_bearings, measure_turn_angles, project_coordinates
from spokeway.routing.graph import Graph, Streets
from spokeway.routing.line import RouteLine

BEARING_DISTANCE_M = 20
# Vertices closer than this along the route are one junction.
SAME_JUNCTION_DISTANCE_M = 10

# A branch competes with the route only if it is no more minor than the route's own ways.
MINOR_LEVELS = np.zeros(len(WayClass), dtype=np.uint8)
MINOR_LEVELS[[WayClass.PATH, WayClass.SERVICE_ROAD]] = 1
MINOR_LEVELS[[WayClass.PUSHING, WayClass.STEPS]] = 2


class Branch(NamedTuple):
    """A way that the route does not take."""

    angle: float
    name: int
    way_class: int
    is_right_of_route: bool


class Junction(NamedTuple):
    """Angles are degrees from the direction of arrival, positive to the right."""

    start_m: float
    end_m: float
    angle: float
    name_before: int
    name_after: int
    is_reversal: bool
    touches_roundabout: bool
    branches: list[Branch]


@dataclass(frozen=True)
class BranchArcs:
    arcs: Integers
    # The traversal at whose end each arc branches off, ascending.
    traversals: Integers


def find_branch_arcs(streets: Streets, line: RouteLine) -> BranchArcs:
    """Return the arcs that a rider could mistake for the route."""
    arcs, edges = line.path.arcs, line.edges
    # A matched line can run against its arc, so the measure determines the vertex.
    at_vertex, sides = np.nonzero(
        line.path.end_measures_m[:-1, np.newaxis] == streets.edge_measures_m[edges[:-1]]
    )
    vertices = streets.edge_vertices[edges[at_vertex], sides]
    branch_arcs, indices = expand_ranges(
        streets.vertex_first_arc[vertices], streets.vertex_first_arc[vertices + 1]
    )
    traversals, branch_edges = at_vertex[indices], streets.arc_edge[branch_arcs]
    levels = get_minor_levels(streets, arcs)
    is_rival = (
        (branch_edges != edges[traversals])
        & (branch_edges != edges[traversals + 1])
        & (
            get_minor_levels(streets, branch_arcs)
            <= np.maximum(levels[:-1], levels[1:])[traversals]
        )
    )
    return BranchArcs(branch_arcs[is_rival], traversals[is_rival])


def get_minor_levels(streets: Streets, arcs: Integers) -> Integers:
    levels = MINOR_LEVELS[streets.edge_way_class[streets.arc_edge[arcs]]]
    levels[np.isin(streets.arc_access[arcs], (Access.PRIVATE, Access.CONTRAFLOW))] = 2
    return levels


def list_junctions(graph: Graph, line: RouteLine, branch_arcs: BranchArcs) -> list[Junction]:
    names = graph.streets.edge_name[line.edges]
    is_ring = graph.streets.edge_is_roundabout[line.edges]
    is_reversal = find_reversals(line)
    is_notable = is_reversal | (names[:-1] != names[1:])
    is_notable[branch_arcs.traversals] = True
    # The traversals that end at a notable vertex, and the junction to which each vertex belongs.
    traversals = np.flatnonzero(is_notable)
    distances_m = line.boundaries_m[traversals + 1]
    clusters = np.cumsum(np.diff(distances_m, prepend=-np.inf) > SAME_JUNCTION_DISTANCE_M) - 1
    firsts, stops = find_runs(clusters)
    starts_m, ends_m = distances_m[firsts], distances_m[stops - 1]

    # A bearing is measured no farther than the adjacent junction, whose turn is not this one's.
    before_m = np.maximum(starts_m - BEARING_DISTANCE_M, np.append(0, ends_m)[:-1])
    after_m = np.minimum(ends_m + BEARING_DISTANCE_M, np.append(starts_m, line.length_m)[1:])
    before_xy, start_xy, end_xy, after_xy = map(line.get_xy, (before_m, starts_m, ends_m, after_m))
    arrival_bearings = measure_bearings(before_xy, start_xy)
    angles = measure_turn_angles(arrival_bearings, measure_bearings(end_xy, after_xy))

    owners = clusters[np.searchsorted(traversals, branch_arcs.traversals)]
    branches = describe_branches(
        graph, branch_arcs.arcs, arrival_bearings[owners], start_xy[owners], after_xy[owners]
    )
    branch_bounds = np.searchsorted(owners, np.arange(len(firsts) + 1)).tolist()
    return list(
        map(
            Junction,
            starts_m.tolist(),
            ends_m.tolist(),
            angles.tolist(),
            names[traversals[firsts]].tolist(),
            names[traversals[stops - 1] + 1].tolist(),
            (np.bincount(clusters, is_reversal[traversals]) > 0).tolist(),
            (np.bincount(clusters, (is_ring[:-1] | is_ring[1:])[traversals]) > 0).tolist(),
            [branches[start:stop] for start, stop in pairwise(branch_bounds)],
        )
    )


def find_reversals(line: RouteLine) -> Booleans:
    """Return a mask of the traversals after which the route turns back on the same edge."""
    edges, is_forward = line.edges, line.path.start_measures_m < line.path.end_measures_m
    is_reversal: Booleans = (edges[:-1] == edges[1:]) & (is_forward[:-1] != is_forward[1:])
    return is_reversal


def describe_branches(
    graph: Graph, arcs: Integers, arrival_bearings: Floats, junction_xy: Floats, route_xy: Floats
) -> list[Branch]:
    """Each argument has one row per arc. `route_xy` is a point of the route past the junction."""
    streets = graph.streets
    starts_m, ends_m = streets.get_arc_measures_m(arcs)
    ahead_m = starts_m + (ends_m - starts_m).clip(-BEARING_DISTANCE_M, BEARING_DISTANCE_M)
    start_xy = project_coordinates(streets.get_coordinates(starts_m), graph.box)
    ahead_xy = project_coordinates(streets.get_coordinates(ahead_m), graph.box)
    angles_from_route = measure_turn_angles(
        measure_bearings(junction_xy, route_xy), measure_bearings(junction_xy, ahead_xy)
    )
    edges = streets.arc_edge[arcs]
    return list(
        map(
            Branch,
            measure_turn_angles(arrival_bearings, measure_bearings(start_xy, ahead_xy)).tolist(),
            streets.edge_name[edges].tolist(),
            streets.edge_way_class[edges].tolist(),
            (angles_from_route > 0).tolist(),
        )
    )
