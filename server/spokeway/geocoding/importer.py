"""The import step for streets and addresses."""

import statistics
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field

import numpy as np
import shapely
from scipy.spatial import cKDTree
from sqlalchemy import delete

from spokeway.database import copy_rows, db
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.osm_reader import NamedWay, OsmAddress, read_addresses_and_ways
from spokeway.places.cities import CityIndex, load_city_index
from spokeway.places.distance import Position, Positioned
from spokeway.region.bounding_box import BoundingBox
from spokeway.region.context import ImportContext
from spokeway.routing.arrays import Floats
from spokeway.routing.geometry import project_coordinates

# Within this distance of a street's centre, a namesake without addr:city is a part of it.
SAME_STREET_DISTANCE_M = 1500
STREET_COLUMN_NAMES = ("id", "name", "city", "postcodes", "lat", "lon", "lines", "extent")
ADDRESS_COLUMN_NAMES = ("street_id", "base_number", "house_number", "postcode", "lat", "lon")


@dataclass
class StreetParts:
    addresses: list[OsmAddress] = field(default_factory=list)
    ways: list[NamedWay] = field(default_factory=list)


# Keyed by name and city.
StreetMap = dict[tuple[str, str], StreetParts]


def import_addresses(context: ImportContext) -> None:
    streets = group_by_street(
        *read_addresses_and_ways(context), load_city_index(), context.clip_box
    )
    db.session.execute(delete(Address))
    db.session.execute(delete(Street))
    copy_rows(Street.__tablename__, STREET_COLUMN_NAMES, build_street_rows(streets))
    copy_rows(Address.__tablename__, ADDRESS_COLUMN_NAMES, build_address_rows(streets))


def group_by_street(
    addresses: list[OsmAddress], ways: list[NamedWay], city_index: CityIndex, box: BoundingBox
) -> StreetMap:
    """Group by addr:city, which is the town that people type, and place the rest by position."""
    streets: StreetMap = defaultdict(StreetParts)
    for address in addresses:
        if address.city:
            streets[address.street, address.city].addresses.append(address)

    unplaced: list[OsmAddress | NamedWay] = [*(a for a in addresses if not a.city), *ways]
    cities = city_index.get_names([item.lat for item in unplaced], [item.lon for item in unplaced])
    namesake_cities = find_namesake_cities(streets, unplaced, box)
    for item, city, namesake_city in zip(unplaced, cities, namesake_cities, strict=True):
        parts = streets[get_street_name(item), namesake_city or city]
        if isinstance(item, NamedWay):
            parts.ways.append(item)
        else:
            parts.addresses.append(item)
    return streets


def get_street_name(item: OsmAddress | NamedWay) -> str:
    return item.name if isinstance(item, NamedWay) else item.street


def find_namesake_cities(
    streets: StreetMap, items: list[OsmAddress | NamedWay], box: BoundingBox
) -> list[str]:
    """Return, per item, the city of the nearest street of its name, or "" if none is near."""
    name_indices = {name: index for index, (name, _) in enumerate(streets)}

    def to_points(names: Iterable[str], positions: Iterable[Positioned]) -> Floats:
        # The third axis keeps different names farther apart than SAME_STREET_DISTANCE_M.
        levels_m = [name_indices.get(name, -1) * 2 * SAME_STREET_DISTANCE_M for name in names]
        coordinates = np.array([(p.lon, p.lat) for p in positions]).reshape(-1, 2)
        return np.column_stack([project_coordinates(coordinates, box), levels_m])

    centers = (find_central_item(parts.addresses) for parts in streets.values())
    _, street_indices = cKDTree(to_points((name for name, _ in streets), centers)).query(
        to_points(map(get_street_name, items), items), distance_upper_bound=SAME_STREET_DISTANCE_M
    )
    # The index of a missing neighbour is the number of streets.
    cities = [*(city for _, city in streets), ""]
    return [cities[index] for index in np.ravel(street_indices)]


def find_central_item(items: Sequence[Positioned]) -> Positioned:
    median = Position(
        statistics.median(item.lat for item in items), statistics.median(item.lon for item in items)
    )
    return min(items, key=lambda item: abs(item.lat - median.lat) + abs(item.lon - median.lon))


def build_street_rows(streets: StreetMap) -> Iterator[tuple[object, ...]]:
    for street_id, ((name, city), parts) in enumerate(streets.items()):
        center = find_central_item(parts.ways or parts.addresses)
        postcodes = sorted({address.postcode for address in parts.addresses} - {""})
        lines = shapely.MultiLineString([way.coordinates for way in parts.ways])
        lons, lats = zip(
            *((address.lon, address.lat) for address in parts.addresses),
            *(coordinate for way in parts.ways for coordinate in way.coordinates),
            strict=True,
        )
        extent = shapely.box(min(lons), min(lats), max(lons), max(lats))
        geometries = encode_geometry(lines) if parts.ways else None, encode_geometry(extent)
        yield street_id, name, city, postcodes, center.lat, center.lon, *geometries


def encode_geometry(geometry: shapely.Geometry) -> str:
    return shapely.to_wkb(shapely.set_srid(geometry, 4326), hex=True, include_srid=True)


def build_address_rows(streets: StreetMap) -> Iterator[tuple[object, ...]]:
    for street_id, parts in enumerate(streets.values()):
        # A building and the shops in it repeat one address, not always with its postcode.
        numbers_with_postcode = {a.house_number for a in parts.addresses if a.postcode}
        positions = {
            (a.base_number, a.house_number, a.postcode): (a.lat, a.lon)
            for a in parts.addresses
            if a.postcode or a.house_number not in numbers_with_postcode
        }
        for key, position in positions.items():
            yield street_id, *key, *position
