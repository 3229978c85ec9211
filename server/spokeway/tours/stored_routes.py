"""Writes and reads a tour's whole and public routes."""

import numpy as np
import shapely
from sqlalchemy import delete, select

from spokeway.database import db
from spokeway.places.cities import get_city_name
from spokeway.routing.route import LineString, Route
from spokeway.tours.errors import TourNotFoundError
from spokeway.tours.models import Tour, TourRoute
from spokeway.tours.privacy_zones import list_privacy_zones
from spokeway.tours.trimming import trim_route

CARD_NODE_COUNT = 12
MAX_SHAPE_POINT_COUNT = 80
# The simplification tolerance starts at this fraction of the line's extent.
SHAPE_TOLERANCE_RATIO = 1 / 250
SHAPE_DECIMALS = 5


def add_routes(tour: Tour, whole_route: Route) -> None:
    """Store the whole route, and a public one if the tour is published."""
    db.session.add(build_route_row(tour, whole_route, is_public=False))
    if tour.is_published:
        add_public_route(tour, whole_route)


def replace_routes(tour: Tour, whole_route: Route) -> None:
    delete_public_route(tour)
    db.session.execute(delete(TourRoute).filter_by(tour_id=tour.id))
    add_routes(tour, whole_route)


def add_public_route(tour: Tour, whole_route: Route) -> None:
    row = build_public_route_row(tour, whole_route)
    tour.public_city, tour.public_distance_m = row.city, row.distance_m
    db.session.add(row)


def delete_public_route(tour: Tour) -> None:
    tour.public_city = tour.public_distance_m = None
    db.session.execute(delete(TourRoute).filter_by(tour_id=tour.id, is_public=True))


def load_route(tour: Tour, *, is_public: bool) -> Route:
    route = db.session.scalar(
        select(TourRoute.route).filter_by(tour_id=tour.id, is_public=is_public)
    )
    if route is None:
        raise TourNotFoundError(tour.id)
    return route


def build_public_route_row(tour: Tour, whole_route: Route) -> TourRoute:
    zones = list_privacy_zones(tour, whole_route)
    if not zones:
        return build_route_row(tour, whole_route, is_public=True)
    trimmed_route = trim_route(whole_route, zones, is_round_trip=tour.is_round_trip)
    return build_route_row(tour, trimmed_route, is_public=True, is_trimmed=True)


def build_route_row(
    tour: Tour, route: Route, *, is_public: bool, is_trimmed: bool = False
) -> TourRoute:
    start = route["waypoints"][0]
    place_ids = {sight["id"] for sight in route["sights"]}
    place_ids.update(waypoint["placeId"] for waypoint in route["waypoints"] if waypoint["placeId"])
    return TourRoute(
        tour_id=tour.id,
        is_public=is_public,
        is_trimmed=is_trimmed,
        city=tour.city_override or get_city_name(lat=start["lat"], lon=start["lon"]) or None,
        distance_m=route["distanceM"],
        duration_s=route["durationS"],
        ascent_m=route["ascentM"],
        descent_m=route["descentM"],
        node_count=len(route["nodes"]),
        first_node_numbers=[node["number"] for node in route["nodes"][:CARD_NODE_COUNT]],
        place_ids=sorted(place_ids),
        shape=simplify_shape(route["geometry"]),
        route=route,
    )


def simplify_shape(geometry: LineString) -> LineString:
    """Return a thumbnail of the line with at most MAX_SHAPE_POINT_COUNT points."""
    coordinates = np.asarray(geometry["coordinates"])
    line = shapely.LineString(coordinates)
    tolerance = max(np.ptp(coordinates, axis=0).max() * SHAPE_TOLERANCE_RATIO, 10**-SHAPE_DECIMALS)
    while len(coordinates) > MAX_SHAPE_POINT_COUNT:
        coordinates = shapely.get_coordinates(line.simplify(tolerance, preserve_topology=False))
        tolerance *= 1.5
    return {"type": "LineString", "coordinates": coordinates.round(SHAPE_DECIMALS).tolist()}
