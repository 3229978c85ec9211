from spokeway.routing.request import PlanMode, RequestedWaypoint, RoutingMode
from spokeway.routing.route import Route

PLAN_MODE = PlanMode.DOOR
ROUTING_MODE = RoutingMode.BEAUTIFUL


def suggest_loops(start: RequestedWaypoint, distance_m: int) -> list[Route]:
    raise NotImplementedError
