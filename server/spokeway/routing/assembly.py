"""Assembly of a `Route` from legs."""

import numpy as np

from spokeway.routing.elevation import compute_elevation_profile
from spokeway.routing.geometry import COORDINATE_DECIMALS
from spokeway.routing.graph import Graph
from spokeway.routing.line import RouteLine, trace_line
from spokeway.routing.maneuvers import list_maneuvers
from spokeway.routing.passes import PassFinder
from spokeway.routing.path import create_traversal, join_paths, remove_spurs
from spokeway.routing.route import (
    Maneuver,
    Route,
    RouteNode,
    RouteSection,
    RouteWaypoint,
    WaypointRole,
)
from spokeway.routing.router import Router
from spokeway.routing.search import Leg
from spokeway.routing.sections import list_sections
from spokeway.routing.snapping import find_street_name
from spokeway.routing.waypoints import ResolvedWaypoint

SPEED_M_PER_S = 15 / 3.6


def assemble_route(router: Router, waypoints: list[ResolvedWaypoint], legs: list[Leg]) -> Route:
    """Leg i starts at waypoint i. A round trip has as many legs as waypoints."""
    graph = router.graph
    line, leg_boundaries_m = trace_legs(graph, legs)
    route_waypoints = describe_waypoints(graph, waypoints, legs, leg_boundaries_m)
    visits = zip(leg_boundaries_m, [*waypoints, waypoints[0]], strict=False)
    waypoint_nodes = [(at_m, waypoint.node) for at_m, waypoint in visits if waypoint.node]
    nodes = PassFinder(router.content, line).list_nodes(waypoint_nodes)
    sections = list_sections(graph.streets, line)
    maneuvers = list_maneuvers(graph, line, sections, nodes, route_waypoints)
    return create_route(router, line, route_waypoints, nodes, maneuvers, sections)


def create_route(
    router: Router,
    line: RouteLine,
    waypoints: list[RouteWaypoint],
    nodes: list[RouteNode],
    maneuvers: list[Maneuver],
    sections: list[RouteSection],
) -> Route:
    """Add the fields that follow from `line` alone."""
    profile = compute_elevation_profile(router.graph, line)
    return Route(
        geometry={"type": "LineString", "coordinates": line.coordinates.tolist()},
        distanceM=round(line.length_m),
        durationS=compute_duration_s(round(line.length_m)),
        ascentM=profile.ascent_m,
        descentM=profile.descent_m,
        elevation=profile.samples,
        waypoints=waypoints,
        nodes=nodes,
        maneuvers=maneuvers,
        sections=sections,
        sights=PassFinder(router.content, line).list_sights(),
    )


def compute_duration_s(distance_m: float) -> int:
    return round(distance_m / SPEED_M_PER_S)


def trace_legs(graph: Graph, legs: list[Leg]) -> tuple[RouteLine, list[int]]:
    """Return the line, and the distances at which each leg starts and the last one ends."""
    paths = remove_spurs([leg.path for leg in legs])
    path = join_paths(paths)
    if len(path) == 0:
        edge, measure_m = legs[0].source
        path = create_traversal(graph.streets.edge_arcs[edge].max(), measure_m, measure_m)
    line = trace_line(graph, path)
    boundaries_m = line.boundaries_m[np.cumsum([0, *map(len, paths)])]
    return line, np.rint(boundaries_m).astype(int).tolist()


def describe_waypoints(
    graph: Graph,
    waypoints: list[ResolvedWaypoint],
    legs: list[Leg],
    leg_boundaries_m: list[int],
) -> list[RouteWaypoint]:
    positions = [legs[0].source, *(leg.target for leg in legs)]
    coordinates = graph.streets.get_coordinates(np.array([p.measure_m for p in positions]))
    result = []
    for index, waypoint in enumerate(waypoints):
        node, place = waypoint.node, waypoint.place
        lon, lat = coordinates[index].round(COORDINATE_DECIMALS).tolist()
        result.append(
            RouteWaypoint(
                role=get_role(index, len(legs)),
                lat=node.lat if node else lat,
                lon=node.lon if node else lon,
                label=(place and place.name) or find_street_name(graph, positions[index]),
                distM=leg_boundaries_m[index],
                nodeId=node.id if node else None,
                nodeNumber=node.number if node else None,
                placeId=place.id if place else None,
            )
        )
    return result


def get_role(index: int, leg_count: int) -> WaypointRole:
    if index == 0:
        return "start"
    return "destination" if index == leg_count else "stop"
