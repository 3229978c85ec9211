"""The instructions of a route: turns, roundabouts, way types, stopovers and network nodes."""

from bisect import bisect_left, bisect_right, insort
from collections.abc import Iterator
from itertools import groupby, pairwise

from spokeway.routing.arrays import find_true_runs
from spokeway.routing.graph import Graph
from spokeway.routing.junctions import BranchArcs, find_branch_arcs
from spokeway.routing.line import RouteLine
from spokeway.routing.route import Maneuver, ManeuverType, RouteNode, RouteSection, RouteWaypoint
from spokeway.routing.turns import COMBINED_PROMPT_DISTANCE_M, list_turns

# A maneuver within this distance of a node is the maneuver at that node.
NODE_MANEUVER_DISTANCE_M = 35
MIN_ANNOUNCED_PUSHING_M = 10
MANEUVER_BY_WAY_TYPE: dict[str, ManeuverType] = {
    "ferry": "ferry",
    "steps": "steps",
    "pushing": "push",
}


def list_maneuvers(
    graph: Graph,
    line: RouteLine,
    sections: list[RouteSection],
    nodes: list[RouteNode],
    waypoints: list[RouteWaypoint],
) -> list[Maneuver]:
    """Every waypoint and every node has a maneuver with its `waypointIndex` or `nodeNumber`."""
    maneuvers = list_instructions(graph, line, sections, waypoints)
    first_name, last_name = (get_street_name(graph, line, index) for index in (0, -1))
    depart, arrive = create_departure(first_name), create_arrival(line, last_name, waypoints)
    return add_node_numbers([depart, *maneuvers, arrive], nodes, waypoints)


def list_instructions(
    graph: Graph, line: RouteLine, sections: list[RouteSection], waypoints: list[RouteWaypoint]
) -> list[Maneuver]:
    """Return the maneuvers between departure and arrival, without node numbers."""
    branch_arcs = find_branch_arcs(graph.streets, line)
    # Of maneuvers at one distance, those listed first come first.
    maneuvers = [
        *list_stopovers(waypoints),
        *list_roundabouts(graph, line, branch_arcs),
        *(
            create_maneuver(turn, distance_m, graph.street_names[name])
            for turn, distance_m, name in list_turns(graph.streets, line, branch_arcs)
        ),
        *list_way_type_changes(sections),
    ]
    return combine_prompts(sorted(maneuvers, key=get_distance_m))


def create_departure(street_name: str) -> Maneuver:
    return create_maneuver("depart", 0, street_name, waypoint_index=0)


def create_arrival(line: RouteLine, street_name: str, waypoints: list[RouteWaypoint]) -> Maneuver:
    """A round trip arrives at its start."""
    index = len(waypoints) - 1 if waypoints[-1]["role"] == "destination" else 0
    return create_maneuver("arrive", line.length_m, street_name, waypoint_index=index)


def list_stopovers(waypoints: list[RouteWaypoint]) -> Iterator[Maneuver]:
    for index, waypoint in enumerate(waypoints):
        if waypoint["role"] == "stop" and waypoint["nodeId"] is None:
            yield create_maneuver("stopover", waypoint["distM"], waypoint_index=index)


def create_maneuver(
    maneuver_type: ManeuverType,
    distance_m: float,
    street_name: str = "",
    *,
    exit_number: int | None = None,
    waypoint_index: int | None = None,
) -> Maneuver:
    return {
        "type": maneuver_type,
        "distM": round(distance_m),
        "streetName": street_name or None,
        "exitNumber": exit_number,
        "nodeNumber": None,
        "waypointIndex": waypoint_index,
        "thenType": None,
    }


def get_distance_m(maneuver: Maneuver) -> int:
    return maneuver["distM"]


def get_street_name(graph: Graph, line: RouteLine, traversal: int) -> str:
    return graph.street_names[int(graph.streets.edge_name[line.edges[traversal]])]


def list_roundabouts(graph: Graph, line: RouteLine, branch_arcs: BranchArcs) -> Iterator[Maneuver]:
    streets = graph.streets
    is_exit = (~streets.edge_is_roundabout[streets.arc_edge[branch_arcs.arcs]]).tolist()
    for start, stop in zip(*find_true_runs(streets.edge_is_roundabout[line.edges]), strict=True):
        if stop < len(line.edges):
            inner_bounds = pairwise(branch_arcs.bounds[start:stop].tolist())
            passed_count = sum(any(is_exit[first:last]) for first, last in inner_bounds)
            name = get_street_name(graph, line, stop)
            yield create_maneuver(
                "roundabout", line.boundaries_m[start], name, exit_number=passed_count + 1
            )


def list_way_type_changes(sections: list[RouteSection]) -> Iterator[Maneuver]:
    for way_type, group in groupby(sections, key=lambda section: section["wayType"]):
        if way_type in MANEUVER_BY_WAY_TYPE:
            stretch = list(group)
            start_m, end_m = stretch[0]["startM"], stretch[-1]["endM"]
            if way_type != "pushing" or end_m - start_m >= MIN_ANNOUNCED_PUSHING_M:
                yield create_maneuver(MANEUVER_BY_WAY_TYPE[way_type], start_m)


def combine_prompts(maneuvers: list[Maneuver]) -> list[Maneuver]:
    """Fold a maneuver that closely follows another into that one's `thenType`."""
    result: list[Maneuver] = []
    for maneuver in maneuvers:
        if result and can_combine(result[-1], maneuver):
            result[-1]["thenType"] = maneuver["type"]
            result[-1]["streetName"] = maneuver["streetName"] or result[-1]["streetName"]
        else:
            result.append(maneuver)
    return result


def can_combine(first: Maneuver, second: Maneuver) -> bool:
    return (
        first["thenType"] is None
        and second["distM"] - first["distM"] <= COMBINED_PROMPT_DISTANCE_M
        # These carry a field that `thenType` cannot express.
        and second["type"] not in ("stopover", "roundabout")
    )


def add_node_numbers(
    maneuvers: list[Maneuver], nodes: list[RouteNode], waypoints: list[RouteWaypoint]
) -> list[Maneuver]:
    """Mark the maneuver at each node, adding "straight" where there is none.

    A stop at a node is announced as that node, not as a stopover. Consecutive stops at one node
    share a maneuver, which has the last one's index.
    """
    stop_indices = {
        (waypoint["nodeId"], waypoint["distM"]): index
        for index, waypoint in enumerate(waypoints)
        if waypoint["role"] == "stop"
    }
    for node in nodes:
        stop_index = stop_indices.get((node["id"], node["distM"]))
        maneuver = find_maneuver_near(maneuvers, node["distM"])
        if maneuver is None or (stop_index is not None and maneuver["waypointIndex"] is not None):
            maneuver = create_maneuver("straight", node["distM"])
            insort(maneuvers, maneuver, lo=1, hi=len(maneuvers) - 1, key=get_distance_m)
        maneuver["nodeNumber"] = node["number"]
        if stop_index is not None:
            maneuver["waypointIndex"] = stop_index
    return maneuvers


def find_maneuver_near(maneuvers: list[Maneuver], distance_m: int) -> Maneuver | None:
    first = bisect_left(maneuvers, distance_m - NODE_MANEUVER_DISTANCE_M, key=get_distance_m)
    stop = bisect_right(maneuvers, distance_m + NODE_MANEUVER_DISTANCE_M, key=get_distance_m)
    unmarked = [maneuver for maneuver in maneuvers[first:stop] if maneuver["nodeNumber"] is None]
    return min(unmarked, key=lambda maneuver: abs(maneuver["distM"] - distance_m), default=None)
