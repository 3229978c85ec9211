"""Reads addresses and named ways from an OSM file."""

import re
import sys
from collections.abc import Iterator
from typing import NamedTuple

import osmium
from osmium.osm import Location, Node, Way

from spokeway.geocoding.house_numbers import normalize_postcode, parse_base_number
from spokeway.region.bounding_box import BoundingBox
from spokeway.region.context import ImportContext

# Nobody starts a ride on these, and a platform carries its stop's name.
EXCLUDED_HIGHWAYS = {"motorway", "motorway_link", "construction", "proposed", "platform"}
LIST_SEPARATOR = re.compile("[;,]")


class OsmAddress(NamedTuple):
    street: str
    # Empty without an addr:city tag.
    city: str
    base_number: int
    house_number: str
    postcode: str
    lat: float
    lon: float


class NamedWay(NamedTuple):
    name: str
    # The way's middle vertex.
    lat: float
    lon: float
    coordinates: list[tuple[float, float]]


def read_addresses_and_ways(context: ImportContext) -> tuple[list[OsmAddress], list[NamedWay]]:
    """Keep the bounding box only, because a result outside it could not be a waypoint."""
    processor = (
        osmium.FileProcessor(context.osm_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.KeyFilter("addr:housenumber", "name"))
        .with_filter(osmium.filter.KeyFilter("addr:housenumber", "highway"))
    )
    addresses: list[OsmAddress] = []
    ways: list[NamedWay] = []
    for osm_object in processor:
        if not isinstance(osm_object, Node | Way):
            continue
        position = locate_object(osm_object, context.bounding_box)
        if position is None:
            continue
        addresses.extend(parse_addresses(osm_object, *position))
        if isinstance(osm_object, Way) and (way := parse_named_way(osm_object, *position)):
            ways.append(way)
    return addresses, ways


def locate_object(osm_object: Node | Way, box: BoundingBox) -> tuple[float, float] | None:
    """Return `(lat, lon)` of a point or of a way's middle vertex, if it lies in `box`."""
    if isinstance(osm_object, Node):
        location = osm_object.location
    else:
        nodes = osm_object.nodes
        location = nodes[len(nodes) // 2].location if len(nodes) else Location()
    if location.valid() and box.contains(lat=location.lat, lon=location.lon):
        return location.lat, location.lon
    return None


def parse_addresses(osm_object: Node | Way, lat: float, lon: float) -> Iterator[OsmAddress]:
    tags = osm_object.tags
    street = tags.get("addr:street") or tags.get("addr:place")
    if not street:
        return
    # Millions of addresses share a few thousand of these strings.
    street, city = sys.intern(street), sys.intern(tags.get("addr:city") or "")
    postcode = sys.intern(normalize_postcode(tags.get("addr:postcode") or ""))
    for house_number in LIST_SEPARATOR.split(tags.get("addr:housenumber") or ""):
        base_number = parse_base_number(house_number)
        if base_number is not None:
            yield OsmAddress(street, city, base_number, house_number.strip(), postcode, lat, lon)


def parse_named_way(way: Way, lat: float, lon: float) -> NamedWay | None:
    highway = way.tags.get("highway")
    if highway is None or highway in EXCLUDED_HIGHWAYS or not (name := way.tags.get("name")):
        return None
    locations = (node.location for node in way.nodes)
    coordinates = [(location.lon, location.lat) for location in locations if location.valid()]
    return NamedWay(name, lat, lon, coordinates) if len(coordinates) >= 2 else None
