"""Assembly of a `Route` on the input line from its matched stretches."""

import numpy as np

from spokeway.routing.arrays import Floats
from spokeway.routing.assembly import create_route
from spokeway.routing.geometry import measure_point_distances_m, project_coordinates
from spokeway.routing.graph import Graph
from spokeway.routing.line import RouteLine
from spokeway.routing.maneuvers import (
    add_node_numbers,
    create_arrival,
    create_departure,
    get_street_name,
    list_instructions,
)
from spokeway.routing.matching.stretches import MatchedStretch
from spokeway.routing.passes import PassFinder
from spokeway.routing.route import Maneuver, Route, RouteSection, RouteWaypoint
from spokeway.routing.router import Router
from spokeway.routing.sections import list_sections


def assemble_matched_route(
    router: Router,
    coordinates: Floats,
    stretches: list[MatchedStretch],
    waypoints: list[RouteWaypoint],
) -> Route:
    graph = router.graph
    line = create_input_line(graph, coordinates, stretches)
    # Noise moves the input line away from a node, and matching can cut a corner that has one.
    nodes = PassFinder(router.content, line).list_nodes(
        [
            (stretch.to_input_distance_m(node["distM"]), router.content.nodes_by_id[node["id"]])
            for stretch in stretches
            for node in stretch.nodes
        ],
        # Noise also lengthens the input line, so only the matched ways can repeat a node.
        repeat_distance_m=np.inf,
    )
    maneuvers = add_node_numbers(list_input_maneuvers(graph, line, stretches, waypoints), nodes, [])
    sections = [section for stretch in stretches for section in list_input_sections(graph, stretch)]
    return create_route(router, line, waypoints, nodes, maneuvers, sections)


def create_input_line(
    graph: Graph, coordinates: Floats, stretches: list[MatchedStretch]
) -> RouteLine:
    """An unmatched stretch counts as part of the traversal before it."""
    point_distances_m = measure_point_distances_m(coordinates)
    starts_m = np.concatenate([stretch.input_boundaries_m[:-1] for stretch in stretches])
    lines = [stretch.line for stretch in stretches]
    return RouteLine(
        arcs=np.concatenate([line.arcs for line in lines]),
        start_measures_m=np.concatenate([line.start_measures_m for line in lines]),
        end_measures_m=np.concatenate([line.end_measures_m for line in lines]),
        edges=np.concatenate([line.edges for line in lines]),
        boundaries_m=np.append(starts_m, point_distances_m[-1]),
        coordinates=coordinates,
        xy=project_coordinates(coordinates, graph.box),
        point_distances_m=point_distances_m,
    )


def list_input_sections(graph: Graph, stretch: MatchedStretch) -> list[RouteSection]:
    line = stretch.line._replace(boundaries_m=stretch.input_boundaries_m)
    return list_sections(graph.streets, line)


def list_input_maneuvers(
    graph: Graph, line: RouteLine, stretches: list[MatchedStretch], waypoints: list[RouteWaypoint]
) -> list[Maneuver]:
    """The inner waypoints only shape the route, so none is announced as a stopover."""
    first_name = get_street_name(graph, line, 0) if stretches[0].start_m == 0 else ""
    ends_on_way = stretches[-1].end_m == round(line.length_m)
    last_name = get_street_name(graph, line, -1) if ends_on_way else ""

    maneuvers = [create_departure(first_name)]
    for stretch in stretches:
        # Turn angles come from the ways' geometry, which has no noise.
        sections = list_sections(graph.streets, stretch.line)
        for maneuver in list_instructions(graph, stretch.line, sections, []):
            maneuvers.append({**maneuver, "distM": stretch.to_input_distance_m(maneuver["distM"])})
    return [*maneuvers, create_arrival(line, last_name, waypoints)]
