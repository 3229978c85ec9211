from spokeway.routing.assembly import assemble_route
from spokeway.routing.legs import find_legs
from spokeway.routing.request import PlanMode, RouteRequest, RoutingMode
from spokeway.routing.route import Route
from spokeway.routing.router import Router, get_router
from spokeway.routing.snapping import snap_coordinate
from spokeway.routing.waypoints import ResolvedWaypoint, resolve_waypoints

LISTED_NODE_FIELDS = ("id", "number", "network", "lat", "lon", "city")


def compute_route(request: RouteRequest) -> Route:
    router = get_router()
    waypoints = resolve_waypoints(router, request)
    is_node_mode = request.plan_mode is PlanMode.NODE
    return route_through_waypoints(
        router,
        waypoints,
        request.routing_mode,
        round_trip=request.round_trip,
        follow_signs=is_node_mode and request.routing_mode is RoutingMode.BEAUTIFUL,
    )


def route_through_waypoints(
    router: Router,
    waypoints: list[ResolvedWaypoint],
    mode: RoutingMode,
    *,
    round_trip: bool = False,
    follow_signs: bool = False,
) -> Route:
    positions = [waypoint.positions for waypoint in waypoints]
    with router.searches.open_search(mode) as search:
        legs = find_legs(search, positions, round_trip=round_trip, follow_signs=follow_signs)
    return assemble_route(router, waypoints, legs)


def list_nodes() -> list[dict[str, object]]:
    nodes = get_router().content.nodes_by_id.values()
    return [{name: getattr(node, name) for name in LISTED_NODE_FIELDS} for node in nodes]


def warm_up() -> None:
    """Load the graph and the compiled functions, so that no request waits for either.

    Requires an application context. Raises RegionNotImportedError while no region is imported.
    """
    router = get_router()
    position = snap_coordinate(router.graph, router.graph.streets.point_coordinates[0])
    if position is not None:
        waypoints = [ResolvedWaypoint((position,))] * 2
        route_through_waypoints(router, waypoints, RoutingMode.BEAUTIFUL, follow_signs=True)
