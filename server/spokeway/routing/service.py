from spokeway.routing.assembly import assemble_route
from spokeway.routing.legs import find_legs
from spokeway.routing.path import EdgePosition
from spokeway.routing.request import PlanMode, RouteRequest, RoutingMode
from spokeway.routing.route import Route
from spokeway.routing.router import get_router
from spokeway.routing.waypoints import resolve_waypoints

LISTED_NODE_FIELDS = ("id", "number", "network", "lat", "lon", "city")


def compute_route(request: RouteRequest) -> Route:
    router = get_router()
    waypoints = resolve_waypoints(router, request)
    follow_signs = (request.plan_mode, request.routing_mode) == (
        PlanMode.NODE,
        RoutingMode.BEAUTIFUL,
    )
    with router.searches.open_search(request.routing_mode) as search:
        legs = find_legs(
            search,
            [waypoint.positions for waypoint in waypoints],
            round_trip=request.round_trip,
            follow_signs=follow_signs,
        )
    return assemble_route(router, waypoints, legs)


def list_nodes() -> list[dict[str, object]]:
    nodes = get_router().content.nodes_by_id.values()
    return [{name: getattr(node, name) for name in LISTED_NODE_FIELDS} for node in nodes]


def warm_up() -> None:
    """Load the graph and compile the search, so that no request waits for either.

    Requires an application context. Raises RegionNotImportedError while no region is imported.
    """
    router = get_router()
    position = EdgePosition(0, router.graph.streets.edge_measures_m[0, 0])
    with router.searches.open_search(RoutingMode.SHORTEST) as search:
        search.find_leg([position], [position])
