"""The junctions along a route, as a rider perceives them."""

from typing import NamedTuple

import numpy as np

from spokeway.routing.arrays import Integers
from spokeway.routing.attributes import Access, WayClass
from spokeway.routing.compilation import compile_function
from spokeway.routing.geometry import (
    Point,
    get_point,
    interpolate_point,
    measure_bearing,
    measure_turn_angle,
)
from spokeway.routing.graph import Streets
from spokeway.routing.line import RouteLine

BEARING_DISTANCE_M = 20
# Vertices closer than this along the route are one junction.
SAME_JUNCTION_DISTANCE_M = 10
SAME_LENGTH_TOLERANCE_M = 0.001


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


class BranchArcs(NamedTuple):
    # arcs[bounds[t]:bounds[t + 1]] branch off at the end of traversal t.
    arcs: Integers
    bounds: Integers


@compile_function
def find_branch_arcs(streets: Streets, line: RouteLine) -> BranchArcs:
    """Return the arcs that a rider could mistake for the route."""
    arcs = []
    bounds = [0]
    for traversal in range(len(line.edges) - 1):
        edge, next_edge = line.edges[traversal], line.edges[traversal + 1]
        route_level = max(
            get_minor_level(streets, line.arcs[traversal]),
            get_minor_level(streets, line.arcs[traversal + 1]),
        )
        for side in range(2):
            # A matched line can run against its arc, so the measure determines the vertex.
            if streets.edge_measures_m[edge, side] != line.end_measures_m[traversal]:
                continue
            vertex = streets.edge_vertices[edge, side]
            first_arc, stop_arc = streets.vertex_first_arc[vertex : vertex + 2]
            for arc in range(first_arc, stop_arc):
                branch_edge = streets.arc_edge[arc]
                if not (
                    have_same_line(streets, branch_edge, edge)
                    or have_same_line(streets, branch_edge, next_edge)
                    or get_minor_level(streets, arc) > route_level
                ):
                    arcs.append(arc)
        bounds.append(len(arcs))
    return BranchArcs(np.array(arcs, dtype=np.int64), np.array(bounds))


@compile_function
def have_same_line(streets: Streets, edge: int, other_edge: int) -> bool:
    """Mappers draw some ways on top of others, such as the outline of a square along a street."""
    ends = streets.edge_vertices[edge, 0], streets.edge_vertices[edge, 1]
    other_ends = streets.edge_vertices[other_edge, 0], streets.edge_vertices[other_edge, 1]
    difference_m = abs(streets.edge_length_m[edge] - streets.edge_length_m[other_edge])
    return bool(difference_m < SAME_LENGTH_TOLERANCE_M and other_ends in (ends, ends[::-1]))


@compile_function
def get_minor_level(streets: Streets, arc: int) -> int:
    """A branch competes with the route only if it is no more minor than the route's own ways."""
    access, way_class = streets.arc_access[arc], streets.edge_way_class[streets.arc_edge[arc]]
    if access in (Access.PRIVATE, Access.CONTRAFLOW):
        return 2
    if way_class in (WayClass.PUSHING, WayClass.STEPS):
        return 2
    return 1 if way_class in (WayClass.PATH, WayClass.SERVICE_ROAD) else 0


@compile_function
def list_junctions(streets: Streets, line: RouteLine, branch_arcs: BranchArcs) -> list[Junction]:
    groups = group_notable_vertices(streets, line, branch_arcs)
    junctions = []
    for index, (first, last) in enumerate(groups):
        start_m, end_m = line.boundaries_m[first + 1], line.boundaries_m[last + 1]
        # A bearing is measured no farther than the adjacent junction, whose turn is not this one's.
        previous_m = line.boundaries_m[groups[index - 1][1] + 1 if index > 0 else 0]
        next_m = line.boundaries_m[groups[index + 1][0] + 1 if index + 1 < len(groups) else -1]
        before_xy = get_line_xy(line, max(start_m - BEARING_DISTANCE_M, previous_m))
        start_xy, end_xy = get_line_xy(line, start_m), get_line_xy(line, end_m)
        after_xy = get_line_xy(line, min(end_m + BEARING_DISTANCE_M, next_m))
        arrival_bearing = measure_bearing(before_xy, start_xy)

        is_reversal = touches_roundabout = False
        for traversal in range(first, last + 1):
            is_reversal |= is_reversed_after(line, traversal)
        for edge in line.edges[first : last + 2]:
            touches_roundabout |= streets.edge_is_roundabout[edge]
        arcs = branch_arcs.arcs[branch_arcs.bounds[first] : branch_arcs.bounds[last + 1]]
        junctions.append(
            Junction(
                start_m,
                end_m,
                measure_turn_angle(arrival_bearing, measure_bearing(end_xy, after_xy)),
                streets.edge_name[line.edges[first]],
                streets.edge_name[line.edges[last + 1]],
                is_reversal,
                touches_roundabout,
                [describe_branch(streets, a, arrival_bearing, start_xy, after_xy) for a in arcs],
            )
        )
    return junctions


@compile_function
def group_notable_vertices(
    streets: Streets, line: RouteLine, branch_arcs: BranchArcs
) -> list[tuple[int, int]]:
    """Return the first and the last traversal that ends in each junction."""
    groups: list[tuple[int, int]] = []
    previous_m = -np.inf
    for traversal in range(len(line.edges) - 1):
        edge, next_edge = line.edges[traversal], line.edges[traversal + 1]
        if (
            branch_arcs.bounds[traversal] < branch_arcs.bounds[traversal + 1]
            or streets.edge_name[edge] != streets.edge_name[next_edge]
            or is_reversed_after(line, traversal)
        ):
            distance_m = line.boundaries_m[traversal + 1]
            is_same_junction = distance_m - previous_m <= SAME_JUNCTION_DISTANCE_M
            first = groups.pop()[0] if is_same_junction else traversal
            groups.append((first, traversal))
            previous_m = distance_m
    return groups


@compile_function
def is_reversed_after(line: RouteLine, traversal: int) -> bool:
    """Whether the route turns back on the same edge at the end of `traversal`."""
    was_forward = line.start_measures_m[traversal] < line.end_measures_m[traversal]
    is_forward = line.start_measures_m[traversal + 1] < line.end_measures_m[traversal + 1]
    return bool(line.edges[traversal] == line.edges[traversal + 1] and was_forward != is_forward)


@compile_function
def get_line_xy(line: RouteLine, distance_m: float) -> Point:
    return interpolate_point(line.xy, line.point_distances_m, distance_m)


@compile_function
def describe_branch(
    streets: Streets, arc: int, arrival_bearing: float, junction_xy: Point, route_xy: Point
) -> Branch:
    """`route_xy` is a point of the route past the junction."""
    edge = streets.arc_edge[arc]
    rows = slice(streets.edge_first_point[edge], streets.edge_first_point[edge + 1])
    xy, measures_m = streets.point_xy[rows], streets.point_measure_m[rows]
    start, sign = (-1, -1) if streets.arc_is_backward[arc] else (0, 1)
    length_m = measures_m[-1] - measures_m[0]
    ahead_m = measures_m[start] + sign * min(BEARING_DISTANCE_M, length_m)
    bearing = measure_bearing(get_point(xy, start), interpolate_point(xy, measures_m, ahead_m))
    # A short branch can end on the route, so its middle determines its side.
    side_m = ahead_m if length_m > BEARING_DISTANCE_M else measures_m[0] + length_m / 2
    side_bearing = measure_bearing(junction_xy, interpolate_point(xy, measures_m, side_m))
    return Branch(
        measure_turn_angle(arrival_bearing, bearing),
        streets.edge_name[edge],
        streets.edge_way_class[edge],
        measure_turn_angle(measure_bearing(junction_xy, route_xy), side_bearing) > 0,
    )
