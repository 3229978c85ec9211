"""The legs between consecutive waypoints."""

from collections.abc import Sequence

from spokeway.routing.attributes import Network
from spokeway.routing.errors import NoRouteError
from spokeway.routing.path import EdgePosition
from spokeway.routing.search import Leg, Search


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
    leg = search.find_leg(sources, targets, Network.TOURIST) if follow_signs else None
    leg = leg or search.find_leg(sources, targets)
    if leg is None:
        raise NoRouteError(
            f"No path leads to waypoints[{target_index}]", waypoint_index=target_index
        )
    return leg
