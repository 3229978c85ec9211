"""Finds attractive routes by sampling candidates and keeping the best."""

import math
from dataclasses import dataclass
from random import Random

import numpy as np
from sqlalchemy import select

from spokeway.database import db
from spokeway.errors import ApiError
from spokeway.places.service import load_sights
from spokeway.region.service import get_current_region
from spokeway.routing.arrays import Floats
from spokeway.routing.geometry import measure_distances_m, project_coordinates
from spokeway.routing.models import NetworkNode
from spokeway.routing.request import PlanMode, RequestedWaypoint, RouteRequest, RoutingMode
from spokeway.routing.route import Route
from spokeway.routing.service import compute_route
from spokeway_dev.seed.catalogue import TourOutline

MAX_CANDIDATE_COUNT = 8
# A candidate with this score ends the search.
SUFFICIENT_SCORE = 1.5
MIN_NODE_COUNT = 20
LOOP_WAYPOINT_COUNT = 6
LINE_WAYPOINT_COUNT = 3
# Riding distance per straight-line distance.
DETOUR_FACTOR = 1.3


@dataclass(frozen=True)
class PlannedRoute:
    request: RouteRequest
    route: Route
    repeated_share: float


class RoutePlanner:
    """Plans node to node where the region has a network, otherwise door to door."""

    def __init__(self, rng: Random) -> None:
        self.rng = rng
        self.box = get_current_region().bounding_box
        self.visited_sight_ids: set[str] = set()
        self.planned_distances_m: set[int] = set()
        all_nodes = db.session.scalars(select(NetworkNode).order_by(NetworkNode.id))
        nodes = [node for node in all_nodes if self.box.contains(lat=node.lat, lon=node.lon)]
        if len(nodes) >= MIN_NODE_COUNT:
            self.plan_mode = PlanMode.NODE
            self.anchors = [RequestedWaypoint(node.lat, node.lon, node.id) for node in nodes]
        else:
            self.plan_mode = PlanMode.DOOR
            self.anchors = self.list_door_anchors()
        coordinates = np.array([(anchor.lon, anchor.lat) for anchor in self.anchors])
        self.anchor_xy = project_coordinates(coordinates, self.box)
        # Each candidate is laid out to pass one of these half-way.
        goals = [(sight.lon, sight.lat) for sight in load_sights()]
        self.goal_xy = project_coordinates(np.array(goals), self.box) if goals else self.anchor_xy

    def list_door_anchors(self) -> list[RequestedWaypoint]:
        """The sights, and a grid for the areas that have none."""
        box = self.box
        positions = [(sight.lat, sight.lon) for sight in load_sights()]
        lats, lons = np.linspace(box.south, box.north, 12), np.linspace(box.west, box.east, 12)
        positions += [(lat, lon) for lat in lats[1:-1].tolist() for lon in lons[1:-1].tolist()]
        return [RequestedWaypoint(lat, lon) for lat, lon in positions]

    def plan_route(self, outline: TourOutline) -> PlannedRoute | None:
        candidates: list[PlannedRoute] = []
        for _ in range(MAX_CANDIDATE_COUNT):
            try:
                candidates.append(self.sample_candidate(outline))
            except ApiError:
                continue
            if self.score_candidate(candidates[-1], outline) >= SUFFICIENT_SCORE:
                break
        best = max(candidates, key=lambda item: self.score_candidate(item, outline), default=None)
        if best:
            self.visited_sight_ids.update(sight["id"] for sight in best.route["sights"])
            self.planned_distances_m.add(best.route["distanceM"])
        return best

    def sample_candidate(self, outline: TourOutline) -> PlannedRoute:
        targets = self.sample_targets(outline)
        offsets = self.anchor_xy - targets[:, np.newaxis]
        indexes = dict.fromkeys(np.linalg.norm(offsets, axis=2).argmin(axis=1).tolist())
        draft = self.route_through([self.anchors[index] for index in indexes], outline)
        if self.plan_mode is PlanMode.NODE and draft.repeated_share == 0:
            return draft
        trace = remove_spurs(self.list_trace(draft.route), is_loop=outline.is_round_trip)
        if not trace:
            return draft
        count = min(len(trace), LOOP_WAYPOINT_COUNT + 2)
        picks = np.linspace(0, len(trace) - 1, count, endpoint=not outline.is_round_trip)
        return self.route_through([trace[index] for index in picks.astype(int)], outline)

    def sample_targets(self, outline: TourOutline) -> Floats:
        """Points on a circle or a line of the outline's length, as far as the region allows."""
        lower, upper = self.anchor_xy.min(axis=0), self.anchor_xy.max(axis=0)
        straight_m = outline.distance_km * 1000 / DETOUR_FACTOR
        first_angle = self.rng.uniform(0, math.tau)
        if outline.is_round_trip:
            angles = first_angle + np.linspace(0, math.tau, LOOP_WAYPOINT_COUNT, endpoint=False)
            offsets = np.column_stack([np.cos(angles), np.sin(angles)]) * straight_m / 6
        else:
            direction = math.cos(first_angle), math.sin(first_angle)
            offsets = np.outer(np.linspace(-0.5, 0.5, LINE_WAYPOINT_COUNT), direction) * straight_m
        offsets /= max(1, (np.ptp(offsets, axis=0) / (upper - lower)).max())
        reach = np.abs(offsets).max(axis=0)
        center = self.goal_xy[self.rng.randrange(len(self.goal_xy))] - offsets[len(offsets) // 2]
        targets: Floats = center.clip(lower + reach, upper - reach) + offsets
        return targets

    def list_trace(self, route: Route) -> list[RequestedWaypoint]:
        """Every point of the route that can be a waypoint, in riding order."""
        if self.plan_mode is PlanMode.NODE:
            points = [RequestedWaypoint(n["lat"], n["lon"], n["id"]) for n in route["nodes"]]
        else:
            points = [RequestedWaypoint(lat, lon) for lon, lat in route["geometry"]["coordinates"]]
        return [point for point in points if self.box.contains(lat=point.lat, lon=point.lon)]

    def route_through(
        self, waypoints: list[RequestedWaypoint], outline: TourOutline
    ) -> PlannedRoute:
        request = RouteRequest(
            waypoints, self.plan_mode, RoutingMode.BEAUTIFUL, outline.is_round_trip
        )
        route = compute_route(request)
        return PlannedRoute(request, route, measure_repeated_share(route))

    def score_candidate(self, candidate: PlannedRoute, outline: TourOutline) -> float:
        route = candidate.route
        # An equal length identifies an earlier route, whatever its start and direction.
        if route["distanceM"] in self.planned_distances_m:
            return -math.inf
        length_error = abs(route["distanceM"] / (outline.distance_km * 1000) - 1)
        new_sight_ids = {sight["id"] for sight in route["sights"]} - self.visited_sight_ids
        sight_score = min(len(route["sights"]), 3) + min(len(new_sight_ids), 2)
        return sight_score - 12 * length_error - 300 * candidate.repeated_share


def remove_spurs(trace: list[RequestedWaypoint], *, is_loop: bool) -> list[RequestedWaypoint]:
    """Collapse every out-and-back excursion: a, b, c, b, d becomes a, b, d."""
    kept: list[RequestedWaypoint] = []
    for point in trace:
        if kept[-2:-1] == [point]:
            kept.pop()
        elif kept[-1:] != [point]:
            kept.append(point)
    while is_loop and len(kept) > 3 and kept[1] == kept[-2]:
        kept = kept[1:-1]
    return kept


def measure_repeated_share(route: Route) -> float:
    """The share of the line's length that rides a segment a second time, in either direction."""
    coordinates = np.array(route["geometry"]["coordinates"])
    starts, ends = coordinates[:-1], coordinates[1:]
    # A midpoint identifies a segment regardless of its direction.
    _, first_indexes = np.unique((starts + ends).view(complex), return_index=True)
    repeated_m = np.delete(measure_distances_m(starts, ends), first_indexes).sum()
    return float(repeated_m / route["distanceM"]) if route["distanceM"] else 1
