"""Reads the OSM objects that can become places or cities."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain

import osmium
import shapely
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from spokeway.region.bounding_box import METERS_PER_DEGREE
from spokeway.region.context import ImportContext

FEATURE_KEYS = (
    "admin_level",
    "amenity",
    "historic",
    "leisure",
    "man_made",
    "place",
    "public_transport",
    "railway",
    "shop",
    "tourism",
)


@dataclass(frozen=True)
class Feature:
    # The OSM type and id, such as "w123", which is the same in every import.
    id: str
    tags: dict[str, str]
    lat: float
    lon: float
    outline: BaseGeometry | None = None
    # Set for railway ways only.
    line: shapely.LineString | None = None

    @property
    def name(self) -> str:
        return self.tags.get("name", "").strip()

    @property
    def area_m2(self) -> float:
        square_degree_m2 = METERS_PER_DEGREE**2 * math.cos(math.radians(self.lat))
        return self.outline.area * square_degree_m2 if self.outline else 0


def read_features(context: ImportContext) -> Iterator[Feature]:
    """Yield the candidates inside the clip box, and every complete administrative boundary."""
    clip_box = context.clip_box
    key_filter = osmium.filter.KeyFilter(*FEATURE_KEYS)
    processor = (
        osmium.FileProcessor(context.osm_path).with_areas(key_filter).with_filter(key_filter)
    )
    # "highway" is too common a key to pass to Python, and a bus stop may have no other.
    bus_stops = osmium.FileProcessor(context.osm_path, osmium.osm.NODE).with_filter(
        osmium.filter.TagFilter(("highway", "bus_stop"))
    )
    features = chain(
        map(build_feature, processor),
        (
            build_feature(stop)
            for stop in bus_stops
            if not any(k in stop.tags for k in FEATURE_KEYS)
        ),
    )
    for feature in filter(None, features):
        if clip_box.contains(lat=feature.lat, lon=feature.lon) or (
            feature.outline and "admin_level" in feature.tags
        ):
            yield feature


def build_feature(osm_object: object) -> Feature | None:
    if isinstance(osm_object, Node):
        return Feature(f"n{osm_object.id}", dict(osm_object.tags), osm_object.lat, osm_object.lon)
    # A closed way arrives a second time, as an Area.
    if isinstance(osm_object, Way) and not osm_object.is_closed():
        return build_way_feature(osm_object)
    if isinstance(osm_object, Area) and osm_object.num_rings()[0]:
        outline = shapely.from_wkb(WKBFactory().create_multipolygon(osm_object))
        point = outline.representative_point()
        feature_id = f"{'w' if osm_object.from_way() else 'r'}{osm_object.orig_id()}"
        return Feature(feature_id, dict(osm_object.tags), point.y, point.x, outline)
    return None


def build_way_feature(way: Way) -> Feature | None:
    coordinates = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    if len(coordinates) < 2:
        return None
    lon, lat = coordinates[len(coordinates) // 2]
    line = shapely.LineString(coordinates) if "railway" in way.tags else None
    return Feature(f"w{way.id}", dict(way.tags), lat, lon, line=line)
