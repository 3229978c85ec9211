"""Cuts a route down to its longest stretch outside the privacy zones.

A line has no gaps, so a route that re-enters a zone also loses its shorter side.
"""

from dataclasses import dataclass

import numpy as np

from spokeway.routing.arrays import Floats, find_true_runs
from spokeway.routing.assembly import compute_duration_s
from spokeway.routing.elevation import SAMPLE_INTERVAL_M, sum_ascent_and_descent_m
from spokeway.routing.geometry import (
    COORDINATE_DECIMALS,
    interpolate_points,
    measure_point_distances_m,
)
from spokeway.routing.route import (
    ElevationSample,
    Maneuver,
    ManeuverType,
    Route,
    RouteSection,
    RouteWaypoint,
    WaypointRole,
)
from spokeway.routing.waypoints import MIN_ROUND_TRIP_POINT_COUNT
from spokeway.tours.errors import TooShortToPublishError
from spokeway.tours.privacy_zones import PrivacyZone

MIN_PUBLIC_DISTANCE_M = 200
ZONE_TEST_STEP_M = 10


@dataclass(frozen=True)
class Stretch:
    """The part of a route that stays, in the whole route's distances."""

    start_m: int
    end_m: int
    is_start_cut: bool
    is_end_cut: bool
    zones: list[PrivacyZone]

    @property
    def length_m(self) -> int:
        return self.end_m - self.start_m

    def includes(self, dist_m: int) -> bool:
        is_before = self.is_start_cut and dist_m <= self.start_m
        is_after = self.is_end_cut and dist_m >= self.end_m
        return not (is_before or is_after)

    def shows(self, dist_m: int, *, lat: float, lon: float) -> bool:
        """A point beside the line can be inside a zone although its distance is included."""
        return self.includes(dist_m) and not any(zone.contains(lat, lon) for zone in self.zones)

    def rebase(self, dist_m: int) -> int:
        return min(max(dist_m - self.start_m, 0), self.length_m)


def trim_route(route: Route, zones: list[PrivacyZone], *, is_round_trip: bool) -> Route:
    coordinates = np.asarray(route["geometry"]["coordinates"])
    distances_m = measure_point_distances_m(coordinates)
    stretch = find_longest_stretch(coordinates, distances_m, zones)
    line = cut_line(coordinates, distances_m, stretch)
    waypoints, new_indexes = cut_waypoints(route["waypoints"], line, stretch, is_round_trip)
    elevation = cut_elevation(route["elevation"], stretch)
    climb_m = (
        sum_ascent_and_descent_m([sample["eleM"] for sample in elevation]) if elevation else None
    )
    return {
        "geometry": {"type": "LineString", "coordinates": line},
        "distanceM": stretch.length_m,
        "durationS": compute_duration_s(stretch.length_m),
        "ascentM": climb_m[0] if climb_m else None,
        "descentM": climb_m[1] if climb_m else None,
        "elevation": elevation,
        "waypoints": waypoints,
        "nodes": [
            {**node, "distM": stretch.rebase(node["distM"])}
            for node in route["nodes"]
            if stretch.shows(node["distM"], lat=node["lat"], lon=node["lon"])
        ],
        "maneuvers": cut_maneuvers(route["maneuvers"], stretch, new_indexes),
        "sections": cut_sections(route["sections"], stretch),
        "sights": [
            {**sight, "distM": stretch.rebase(sight["distM"])}
            for sight in route["sights"]
            if stretch.shows(sight["distM"], lat=sight["lat"], lon=sight["lon"])
        ],
    }


def find_longest_stretch(
    coordinates: Floats, distances_m: Floats, zones: list[PrivacyZone]
) -> Stretch:
    total_m = round(distances_m[-1])
    samples_m = np.append(np.arange(0, total_m, ZONE_TEST_STEP_M), total_m)
    lons, lats = interpolate_points(coordinates, distances_m, samples_m).T
    is_outside = ~np.any([zone.contains(lats, lons) for zone in zones], axis=0)
    runs = zip(*find_true_runs(is_outside), strict=True)
    spans_m = [(int(samples_m[first]), int(samples_m[after - 1])) for first, after in runs]
    start_m, end_m = max(spans_m, key=lambda span: span[1] - span[0], default=(0, 0))
    if end_m - start_m < MIN_PUBLIC_DISTANCE_M:
        raise TooShortToPublishError(
            f"Without its private ends the tour has distance_m={end_m - start_m}, "
            f"below the minimum of {MIN_PUBLIC_DISTANCE_M}"
        )
    return Stretch(start_m, end_m, start_m > 0, end_m < total_m, zones)


def cut_line(coordinates: Floats, distances_m: Floats, stretch: Stretch) -> list[list[float]]:
    ends_m = np.array([stretch.start_m, stretch.end_m])
    first, last = interpolate_points(coordinates, distances_m, ends_m)
    # The margin keeps a vertex from repeating an end.
    inner = coordinates[(distances_m > stretch.start_m + 0.5) & (distances_m < stretch.end_m - 0.5)]
    line: list[list[float]] = np.vstack([first, inner, last]).round(COORDINATE_DECIMALS).tolist()
    return line


def cut_waypoints(
    waypoints: list[RouteWaypoint], line: list[list[float]], stretch: Stretch, is_round_trip: bool
) -> tuple[list[RouteWaypoint], dict[int, int]]:
    """Return the new waypoints, and the new index of each kept one by its old index."""
    kept: dict[int, RouteWaypoint] = {
        index: {**waypoint, "distM": stretch.rebase(waypoint["distM"])}
        for index, waypoint in enumerate(waypoints)
        if stretch.shows(waypoint["distM"], lat=waypoint["lat"], lon=waypoint["lon"])
    }
    result = list(kept.values())
    if 0 not in kept:
        result.insert(0, build_unlabelled_waypoint("start", line[0], 0))
    new_indexes = {old: new for new, old in enumerate(kept, start=len(result) - len(kept))}
    if is_round_trip:
        # A copy needs enough waypoints to be routed again.
        while len(result) < MIN_ROUND_TRIP_POINT_COUNT:
            result.append(build_stopover(line, (result[-1]["distM"] + stretch.length_m) // 2))
    elif len(waypoints) - 1 not in kept:
        result.append(build_unlabelled_waypoint("destination", line[-1], stretch.length_m))
    return result, new_indexes


def build_stopover(line: list[list[float]], dist_m: int) -> RouteWaypoint:
    points = np.array(line)
    position = interpolate_points(points, measure_point_distances_m(points), np.array([dist_m]))[0]
    return build_unlabelled_waypoint("stop", position.round(COORDINATE_DECIMALS).tolist(), dist_m)


def build_unlabelled_waypoint(
    role: WaypointRole, position: list[float], dist_m: int
) -> RouteWaypoint:
    return {
        "role": role,
        "lat": position[1],
        "lon": position[0],
        "label": "",
        "distM": dist_m,
        "nodeId": None,
        "nodeNumber": None,
        "placeId": None,
    }


def cut_maneuvers(
    maneuvers: list[Maneuver], stretch: Stretch, new_waypoint_indexes: dict[int, int]
) -> list[Maneuver]:
    kept: list[Maneuver] = []
    for maneuver in maneuvers:
        old_index = maneuver["waypointIndex"]
        new_index = None if old_index is None else new_waypoint_indexes.get(old_index)
        is_hidden_stopover = maneuver["type"] == "stopover" and new_index is None
        if stretch.includes(maneuver["distM"]) and not is_hidden_stopover:
            dist_m = stretch.rebase(maneuver["distM"])
            kept.append({**maneuver, "distM": dist_m, "waypointIndex": new_index})
    if stretch.is_start_cut:
        kept.insert(0, build_end_maneuver("depart", 0))
    if stretch.is_end_cut:
        kept[-1]["thenType"] = None
        kept.append(build_end_maneuver("arrive", stretch.length_m))
    return kept


def build_end_maneuver(maneuver_type: ManeuverType, dist_m: int) -> Maneuver:
    return {
        "type": maneuver_type,
        "distM": dist_m,
        "streetName": None,
        "exitNumber": None,
        "nodeNumber": None,
        "waypointIndex": None,
        "thenType": None,
    }


def cut_sections(sections: list[RouteSection], stretch: Stretch) -> list[RouteSection]:
    return [
        {**section, "startM": start_m, "endM": end_m}
        for section in sections
        if (start_m := stretch.rebase(section["startM"]))
        < (end_m := stretch.rebase(section["endM"]))
    ]


def cut_elevation(samples: list[ElevationSample], stretch: Stretch) -> list[ElevationSample]:
    """Sample again from the new start: shifted samples would reveal the removed length."""
    if not samples:
        return []
    distances_m = [*range(0, stretch.length_m, SAMPLE_INTERVAL_M), stretch.length_m]
    elevations_m = np.interp(
        np.add(distances_m, stretch.start_m),
        [sample["distM"] for sample in samples],
        [sample["eleM"] for sample in samples],
    )
    return [
        {"distM": dist_m, "eleM": elevation_m}
        for dist_m, elevation_m in zip(distances_m, elevations_m.round(1).tolist(), strict=True)
    ]
