from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import select

from spokeway.database import db
from spokeway.places.categories import Subcategory, VehicleType
from spokeway.places.distance import Position
from spokeway.places.models import Place
from spokeway.places.service import build_distance_m
from spokeway.region.models import Region
from spokeway.region.service import get_current_region
from spokeway.routing import service as routing
from spokeway.routing.errors import NoRouteError, NoWayNearbyError
from spokeway.routing.request import PlanMode, RequestedWaypoint, RouteRequest, RoutingMode
from spokeway.transit.efa_client import DepartureQuery, EfaClient, FetchResult, Timetable
from spokeway.transit.efa_parser import Departure
from spokeway.transit.errors import DeparturesNotConfiguredError, StopNotFoundError

BOARD_DEPARTURE_COUNT = 10
BOARD_EVENT_LIMIT = 20

STATION_COUNT = 3
# A river or a motorway can make a near station slower to reach than a farther one.
STATION_CANDIDATE_COUNT = 6
STATION_DEPARTURE_COUNT = 3
# Most events at a main station are buses and trams.
STATION_EVENT_LIMIT = 80
TIME_TO_PLATFORM = timedelta(minutes=3)
# Riders who arrive within one interval share a cached call.
QUERY_INTERVAL_MIN = 5
RAIL_VEHICLE_TYPES = (VehicleType.TRAIN, VehicleType.SUBURBAN_TRAIN)


@dataclass(frozen=True)
class DepartureBoard:
    items: list[Departure]
    stop: Place
    timezone: str
    updated_at: datetime
    next_cursor: None = None


@dataclass
class ReachableStation:
    stop: Place
    distance_m: int
    duration_s: int
    departures: list[Departure] | None = None


@dataclass(frozen=True)
class ReachableStations:
    items: list[ReachableStation]
    timezone: str
    updated_at: datetime
    next_cursor: None = None


def get_departure_board(stop_id: str) -> DepartureBoard:
    region = get_current_region()
    stop = db.session.scalar(select(Place).where(Place.stop_id == stop_id, ~Place.is_hidden))
    if stop is None:
        raise StopNotFoundError(stop_id)
    base_url = get_efa_url(region)
    if base_url is None:
        raise DeparturesNotConfiguredError
    [result] = fetch_timetables([build_query(base_url, stop, BOARD_EVENT_LIMIT)])
    if not isinstance(result, Timetable):
        raise result
    departures = result.departures[:BOARD_DEPARTURE_COUNT]
    return DepartureBoard(departures, stop, region.timezone, result.updated_at)


def find_reachable_stations(origin: Position, now: datetime) -> ReachableStations:
    """A station's `departures` stay None if the service fails, since the ride is still useful."""
    region = get_current_region()
    stations = find_nearest_stations(origin)
    if base_url := get_efa_url(region):
        boarding_times = [
            now + timedelta(seconds=s.duration_s) + TIME_TO_PLATFORM for s in stations
        ]
        zone = ZoneInfo(region.timezone)
        queries = [
            build_query(base_url, station.stop, STATION_EVENT_LIMIT, boarding_at.astimezone(zone))
            for station, boarding_at in zip(stations, boarding_times, strict=True)
        ]
        results = fetch_timetables(queries)
        for station, boarding_at, result in zip(stations, boarding_times, results, strict=True):
            if isinstance(result, Timetable):
                station.departures = select_reachable_trains(result.departures, boarding_at)
    return ReachableStations(stations, region.timezone, now)


def find_nearest_stations(origin: Position) -> list[ReachableStation]:
    candidates = db.session.scalars(
        select(Place)
        .where(Place.subcategory == Subcategory.TRAIN_STATION, ~Place.is_hidden)
        .order_by(build_distance_m(origin))
        .limit(STATION_CANDIDATE_COUNT)
    ).all()
    stations = [station for stop in candidates if (station := measure_ride(origin, stop))]
    return sorted(stations, key=lambda station: station.duration_s)[:STATION_COUNT]


def measure_ride(origin: Position, stop: Place) -> ReachableStation | None:
    """Return None if no way leads to `stop`."""
    waypoints = [RequestedWaypoint(origin.lat, origin.lon), RequestedWaypoint(stop.lat, stop.lon)]
    try:
        route = routing.compute_route(
            RouteRequest(waypoints, PlanMode.DOOR, RoutingMode.CONVENIENT)
        )
    except (NoRouteError, NoWayNearbyError) as error:
        if error.details.get("waypoint_index") == 0:
            raise
        return None
    return ReachableStation(stop, route["distanceM"], route["durationS"])


def select_reachable_trains(departures: list[Departure], boarding_at: datetime) -> list[Departure]:
    return [
        departure
        for departure in departures
        if departure.vehicle_type in RAIL_VEHICLE_TYPES
        and not departure.cancelled
        and departure.expected_at >= boarding_at
    ][:STATION_DEPARTURE_COUNT]


def get_efa_url(region: Region) -> str | None:
    url: str | None = current_app.config["EFA_URL"] or region.efa_url
    return url


def build_query(
    base_url: str, stop: Place, limit: int, local_time: datetime | None = None
) -> DepartureQuery:
    # A stop without ref:IFOPT has its place id as its stop id.
    coordinates = (stop.lon, stop.lat) if stop.stop_id == stop.id else None
    start = None
    if local_time:
        minute = local_time.minute - local_time.minute % QUERY_INTERVAL_MIN
        start = f"{local_time:%Y%m%d}", f"{local_time:%H}{minute:02}"
    return DepartureQuery(base_url, str(stop.stop_id), coordinates, limit, start)


def fetch_timetables(queries: list[DepartureQuery]) -> list[FetchResult]:
    # Returns the database connection to the pool for the duration of the wait.
    db.session.close()
    client: EfaClient = current_app.extensions["efa_client"]
    return client.fetch_timetables(queries)
