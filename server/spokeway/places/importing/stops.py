"""Merges platforms, stop positions and station buildings into one stop per station."""

import re
from collections import defaultdict
from dataclasses import dataclass, field

from spokeway.places.categories import Category, Subcategory, VehicleType
from spokeway.places.distance import measure_distance_m
from spokeway.places.importing.features import Feature
from spokeway.places.importing.records import PlaceRecord

MERGE_DISTANCE_M = 400
IFOPT_STOP_ID = re.compile(r"\b[a-z]{2}:\w+:\w+")
PLATFORM_SUFFIX = re.compile(
    r"[ ,(]+(gleis|steig|bussteig|bstg\.?|perron|spoor|platform)\s+\w{1,3}\)?$| \([a-z]?\d*\)$",
    re.IGNORECASE,
)
STATION_WORDS = {"station", "bahnhof", "bf", "bhf", "s", "u"}

# A stop takes the subcategory and the rank of the first vehicle type that serves it.
STOP_CLASSES = {
    VehicleType.TRAIN: (Subcategory.TRAIN_STATION, 60),
    VehicleType.METRO: (Subcategory.TRAM_STOP, 30),
    VehicleType.TRAM: (Subcategory.TRAM_STOP, 25),
    VehicleType.FERRY: (Subcategory.FERRY_TERMINAL, 30),
    VehicleType.BUS: (Subcategory.BUS_STOP, 10),
}


@dataclass
class Station:
    ifopt_id: str | None
    city: str
    parts: list[Feature] = field(default_factory=list)


def is_stop_part(tags: dict[str, str]) -> bool:
    is_out_of_service = (
        tags.get("usage") == "tourism"
        or tags.get("station") in ("miniature", "funicular")
        or "yes" in (tags.get("disused"), tags.get("abandoned"), tags.get("railway:preserved"))
    )
    is_platform = tags.get("public_transport") in ("platform", "stop_position", "station")
    return not is_out_of_service and (is_platform or bool(parse_vehicle_types(tags)))


def parse_vehicle_types(tags: dict[str, str]) -> set[VehicleType]:
    modes = {tags.get("station")}
    if "public_transport" in tags:
        modes |= {key for key, value in tags.items() if value == "yes"}
    is_railway_station = tags.get("railway") in ("station", "halt")
    is_urban_rail = bool(modes & {"subway", "light_rail", "tram", "monorail"})
    is_served = {
        VehicleType.TRAIN: is_railway_station and ("train" in modes or not is_urban_rail),
        VehicleType.METRO: "subway" in modes,
        VehicleType.TRAM: tags.get("railway") == "tram_stop"
        or bool(modes & {"tram", "light_rail"}),
        VehicleType.FERRY: tags.get("amenity") == "ferry_terminal" or "ferry" in modes,
        VehicleType.BUS: tags.get("highway") == "bus_stop"
        or tags.get("amenity") == "bus_station"
        or "bus" in modes,
    }
    return {vehicle_type for vehicle_type in is_served if is_served[vehicle_type]}


def parse_ifopt_id(tags: dict[str, str]) -> str | None:
    """Return the first three parts of the first value; further parts name a platform."""
    match = IFOPT_STOP_ID.search(tags.get("ref:IFOPT", ""))
    if match is None:
        return None
    country, district, stop = match[0].split(":")
    # A German district key has five digits, and mappers often omit its leading zero.
    return f"{country}:{district.zfill(5) if country == 'de' else district}:{stop}"


def build_merge_key(name: str, city: str) -> str:
    """Reduce "Town Hbf", "Hauptbahnhof" and "Town, Hauptbahnhof (Steig 2)" to one key."""
    name = PLATFORM_SUFFIX.sub("", name).casefold().replace("hbf", "hauptbahnhof")
    ignored_words = STATION_WORDS | set(re.findall(r"\w+", city.casefold()))
    words = re.findall(r"\w+", name.split(", ", maxsplit=1)[-1])
    return "".join(word for word in words if word not in ignored_words)


def merge_stops(parts: list[tuple[Feature, str]]) -> list[PlaceRecord]:
    """Group `(part, city)` pairs by ref:IFOPT, or else by name and distance."""
    stations: list[Station] = []
    stations_by_ifopt_id: dict[str, Station] = {}
    stations_by_key: dict[str, list[Station]] = defaultdict(list)
    # Parts with an id come first, so that the others can join their stations.
    for part, city in sorted(parts, key=lambda pair: parse_ifopt_id(pair[0].tags) is None):
        ifopt_id = parse_ifopt_id(part.tags)
        same_name_stations = stations_by_key[build_merge_key(part.name, city)]
        station = (
            stations_by_ifopt_id.get(ifopt_id)
            if ifopt_id
            else find_nearby_station(same_name_stations, part)
        )
        if station is None:
            station = Station(ifopt_id, city)
            stations.append(station)
        if ifopt_id:
            stations_by_ifopt_id[ifopt_id] = station
        station.parts.append(part)
        same_name_stations.append(station)
    return [record for record in map(build_stop_record, stations) if record]


def find_nearby_station(stations: list[Station], part: Feature) -> Station | None:
    for station in stations:
        if measure_distance_m(station.parts[0], part) <= MERGE_DISTANCE_M:
            return station
    return None


def build_stop_record(station: Station) -> PlaceRecord | None:
    served_types = set().union(*(parse_vehicle_types(part.tags) for part in station.parts))
    vehicle_types = [vehicle_type for vehicle_type in STOP_CLASSES if vehicle_type in served_types]
    if not vehicle_types:
        return None
    main_part = next(p for p in station.parts if vehicle_types[0] in parse_vehicle_types(p.tags))
    # The oldest OSM object stays the oldest when mappers add platforms.
    oldest_part = min(station.parts, key=lambda part: (part.id[0], int(part.id[1:])))
    place_id = f"stop-{oldest_part.id}"
    subcategory, rank = STOP_CLASSES[vehicle_types[0]]
    return PlaceRecord(
        id=place_id,
        name=PLATFORM_SUFFIX.sub("", main_part.name),
        category=Category.TRANSIT_STOP,
        subcategory=subcategory,
        rank=rank + min(len(station.parts), 10),
        lat=main_part.lat,
        lon=main_part.lon,
        city=station.city,
        stop_id=station.ifopt_id or place_id,
        vehicle_types=[vehicle_type.value for vehicle_type in vehicle_types],
    )
