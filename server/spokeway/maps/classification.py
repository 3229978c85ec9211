"""Which OSM objects the street map shows, in which tile layer, and from which zoom."""

from collections.abc import Mapping
from typing import NamedTuple

Tags = Mapping[str, str]


class FeatureClass(NamedTuple):
    """`layer` and `kind` are the values that the styles in core/src/map/base select."""

    layer: str
    kind: str
    min_zoom: int


def build_rules(*rules: tuple[str, str, FeatureClass]) -> dict[str, dict[str, FeatureClass]]:
    """Index `(key, space-separated values, class)` by key, then by value."""
    classes_by_key: dict[str, dict[str, FeatureClass]] = {}
    for key, values, feature_class in rules:
        classes_by_key.setdefault(key, {}).update(dict.fromkeys(values.split(), feature_class))
    return classes_by_key


WATER = FeatureClass("water", "water", 8)
WOOD = FeatureClass("land", "wood", 8)
PARK = FeatureClass("land", "park", 10)
MEADOW = FeatureClass("land", "meadow", 13)
BUILDING = FeatureClass("building", "building", 14)
CYCLEWAY = FeatureClass("road", "cycleway", 12)
RAIL = FeatureClass("road", "rail", 8)
SIDING = FeatureClass("road", "tram", 14)
TUNNEL = FeatureClass("road", "tunnel", 11)

# Of several matching keys, the first one listed decides.
AREA_RULES = build_rules(
    ("natural", "water", WATER),
    ("natural", "wood", WOOD),
    ("natural", "heath sand beach", FeatureClass("land", "heath", 10)),
    ("natural", "scrub wetland", PARK),
    ("natural", "grassland", MEADOW),
    ("waterway", "riverbank dock", WATER),
    ("leisure", "park golf_course", PARK),
    ("leisure", "pitch", FeatureClass("land", "park", 13)),
    ("landuse", "reservoir basin", WATER),
    ("landuse", "forest", WOOD),
    ("landuse", "cemetery allotments recreation_ground village_green", PARK),
    ("landuse", "grass meadow orchard vineyard", MEADOW),
    ("landuse", "residential retail commercial", FeatureClass("land", "builtUp", 8)),
    ("landuse", "industrial railway", FeatureClass("land", "industrial", 8)),
)

LINE_RULES = build_rules(
    ("highway", "motorway", FeatureClass("road", "motorway", 8)),
    ("highway", "trunk primary", FeatureClass("road", "primary", 8)),
    ("highway", "secondary", FeatureClass("road", "secondary", 9)),
    ("highway", "motorway_link trunk_link", FeatureClass("road", "ramp", 11)),
    ("highway", "tertiary", FeatureClass("road", "tertiary", 10)),
    ("highway", "primary_link secondary_link tertiary_link", FeatureClass("road", "street", 12)),
    ("highway", "unclassified residential road", FeatureClass("road", "street", 11)),
    ("highway", "living_street pedestrian", FeatureClass("road", "street", 12)),
    ("highway", "service", FeatureClass("road", "service", 13)),
    ("highway", "cycleway", CYCLEWAY),
    ("highway", "track", FeatureClass("road", "track", 12)),
    ("highway", "path bridleway", FeatureClass("road", "path", 13)),
    ("highway", "footway steps", FeatureClass("road", "path", 14)),
    ("railway", "rail", RAIL),
    ("railway", "tram light_rail subway narrow_gauge", FeatureClass("road", "tram", 13)),
    ("route", "ferry", FeatureClass("road", "ferry", 11)),
    ("waterway", "river", FeatureClass("waterway", "river", 8)),
    ("waterway", "canal", FeatureClass("waterway", "river", 11)),
    ("waterway", "stream", FeatureClass("waterway", "stream", 12)),
    ("waterway", "drain ditch", FeatureClass("waterway", "stream", 14)),
)

POINT_RULES = build_rules(
    ("place", "city", FeatureClass("settlement", "city", 8)),
    ("place", "town", FeatureClass("settlement", "town", 8)),
    ("place", "village", FeatureClass("settlement", "village", 10)),
    ("place", "suburb", FeatureClass("settlement", "suburb", 12)),
    ("place", "hamlet quarter", FeatureClass("settlement", "hamlet", 13)),
)

CLASSIFIED_KEYS = {"building", *AREA_RULES, *LINE_RULES, *POINT_RULES}


def find_class(tags: Tags, rules: dict[str, dict[str, FeatureClass]]) -> FeatureClass | None:
    for key, classes_by_value in rules.items():
        if feature_class := classes_by_value.get(tags.get(key, "")):
            return feature_class
    return None


def classify_point(tags: Tags) -> FeatureClass | None:
    return find_class(tags, POINT_RULES) if "name" in tags else None


def classify_area(tags: Tags) -> FeatureClass | None:
    if tags.get("building", "no") != "no":
        return BUILDING
    return find_class(tags, AREA_RULES)


def classify_line(tags: Tags) -> FeatureClass | None:
    feature_class = find_class(tags, LINE_RULES)
    if feature_class is None or tags.get("area") == "yes" or tags.get("footway") == "sidewalk":
        return None
    if tags.get("tunnel") in ("yes", "culvert"):
        if feature_class.layer == "waterway" or feature_class.kind == "tram":
            return None
        if feature_class.min_zoom < TUNNEL.min_zoom:
            return TUNNEL
    if feature_class == RAIL and "service" in tags:
        return SIDING
    if feature_class.kind == "path" and tags.get("bicycle") == "designated":
        return CYCLEWAY
    return feature_class
