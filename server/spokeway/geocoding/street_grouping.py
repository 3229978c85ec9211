"""Grouping of addresses and named ways into streets."""

import statistics
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

import numpy as np
from scipy.spatial import cKDTree

from spokeway.geocoding.osm_reader import NamedWay, OsmAddress
from spokeway.places.cities import CityIndex
from spokeway.places.distance import Position, Positioned
from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Floats
from spokeway.routing.geometry import project_coordinates

# This close to a street's centre, an item of its name without addr:city belongs to it.
SAME_STREET_DISTANCE_M = 1500


@dataclass
class StreetParts:
    addresses: list[OsmAddress] = field(default_factory=list)
    ways: list[NamedWay] = field(default_factory=list)


# Keyed by name and city.
StreetMap = dict[tuple[str, str], StreetParts]


def group_by_street(
    addresses: list[OsmAddress], ways: list[NamedWay], city_index: CityIndex, box: BoundingBox
) -> StreetMap:
    """Group by addr:city, which is the town that people type, and assign the rest by position."""
    streets: StreetMap = defaultdict(StreetParts)
    for address in addresses:
        if address.city:
            streets[address.street, address.city].addresses.append(address)

    unassigned: list[OsmAddress | NamedWay] = [*(a for a in addresses if not a.city), *ways]
    cities = city_index.get_names(
        [item.lat for item in unassigned], [item.lon for item in unassigned]
    )
    nearby_cities = find_nearby_street_cities(streets, unassigned, box)
    for item, city, nearby_city in zip(unassigned, cities, nearby_cities, strict=True):
        parts = streets[get_street_name(item), nearby_city or city]
        if isinstance(item, NamedWay):
            parts.ways.append(item)
        else:
            parts.addresses.append(item)
    return streets


def get_street_name(item: OsmAddress | NamedWay) -> str:
    return item.name if isinstance(item, NamedWay) else item.street


def find_nearby_street_cities(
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
