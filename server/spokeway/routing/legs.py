"""The legs between consecutive waypoints."""

from collections.abc import Sequence

from spokeway.routing.attributes import Network
from spokeway.routing.errors import NoRouteError
from spokeway.routing.path import EdgePosition
from spokeway.routing.search import Leg, Search

# A network whose gaps add up to more than this has no path.
MAX_GAP_LENGTH_M = 500


def find_legs(
    search: Search,
    waypoint_positions: Sequence[Sequence[EdgePosition]],
    *,
    round_trip: bool,
    follow_signs: bool,
) -> list[Leg]:
    """With `follow_signs`, a leg leaves the tourist network only if that has no path."""
    sources, *target_lists = waypoint_positions
    legs: list[Leg] = []
    for index, targets in enumerate(target_lists, start=1):
        legs.append(find_required_leg(search, sources, targets, index, follow_signs=follow_signs))
        sources = [legs[-1].target]
    if round_trip:
        legs.append(
            find_required_leg(search, sources, [legs[0].source], 0, follow_signs=follow_signs)
        )
    return legs


def find_required_leg(
    search: Search,
    sources: Sequence[EdgePosition],
    targets: Sequence[EdgePosition],
    target_index: int,
    *,
    follow_signs: bool,
) -> Leg:
    leg = find_signed_leg(search, sources, targets) if follow_signs else None
    leg = leg or search.find_leg(sources, targets)
    if leg is None:
        raise NoRouteError(
            f"No path leads to waypoints[{target_index}]", waypoint_index=target_index
        )
    return leg


def find_signed_leg(
    search: Search, sources: Sequence[EdgePosition], targets: Sequence[EdgePosition]
) -> Leg | None:
    leg = search.find_leg(sources, targets, follow_signs=True)
    if leg is None or search.crosses_closure(leg.path):
        return None
    streets = search.streets
    is_gap = streets.get_edge_networks(streets.arc_edge[leg.path.arcs]) != Network.TOURIST
    return leg if leg.path.lengths_m[is_gap].sum() <= MAX_GAP_LENGTH_M else None
