"""Cities from settlement points and municipal boundaries."""

import shapely
from sqlalchemy import delete

from spokeway.database import copy_rows, db
from spokeway.places.importing.features import Feature
from spokeway.places.models import City
from spokeway.region.bounding_box import BoundingBox

SETTLEMENT_RADII_M = {"city": 6000, "town": 2500, "village": 1000}
MUNICIPALITY_ADMIN_LEVEL = "8"
# A city that belongs to no district has its boundary at one of these levels.
INDEPENDENT_CITY_ADMIN_LEVELS = ("4", "5", "6", "7")

CityRow = tuple[str, str, float, float, int, str | None]


def replace_cities(features: list[Feature], clip_box: BoundingBox) -> None:
    db.session.execute(delete(City))
    column_names = ("id", "name", "lat", "lon", "radius_m", "boundary")
    copy_rows(City.__tablename__, column_names, build_city_rows(features, clip_box))


def build_city_rows(features: list[Feature], clip_box: BoundingBox) -> list[CityRow]:
    settlements = [
        feature
        for feature in features
        if feature.tags.get("place") in SETTLEMENT_RADII_M and feature.name and not feature.outline
    ]
    boundaries = select_municipal_boundaries(features, settlements, clip_box)
    rows = []
    for settlement in settlements:
        boundary = next((b for b in boundaries if is_seat_of(settlement, b)), None)
        if boundary:
            boundaries.remove(boundary)
        radius_m = SETTLEMENT_RADII_M[settlement.tags["place"]]
        rows.append(build_city_row(settlement, radius_m, boundary))
    rows += [build_city_row(b, SETTLEMENT_RADII_M["town"], b) for b in boundaries]
    return rows or build_rows_from_address_tags(features)


def build_rows_from_address_tags(features: list[Feature]) -> list[CityRow]:
    """Serve an extract that is too small to hold a town centre or a whole boundary."""
    samples = {f.tags["addr:city"]: f for f in features if f.tags.get("addr:city")}
    radius_m = SETTLEMENT_RADII_M["town"]
    return [(f.id, name, f.lat, f.lon, radius_m, None) for name, f in samples.items()]


def select_municipal_boundaries(
    features: list[Feature], settlements: list[Feature], clip_box: BoundingBox
) -> list[Feature]:
    clip_area = shapely.box(clip_box.west, clip_box.south, clip_box.east, clip_box.north)
    boundaries = [
        feature
        for feature in features
        if feature.tags.get("boundary") == "administrative"
        and feature.name
        and clip_area.intersects(feature.outline)
    ]
    municipalities = [
        b for b in boundaries if b.tags.get("admin_level") == MUNICIPALITY_ADMIN_LEVEL
    ]
    # A district or a province can share its seat's name, but it contains municipalities.
    independent_cities = [
        boundary
        for boundary in boundaries
        if boundary.tags.get("admin_level") in INDEPENDENT_CITY_ADMIN_LEVELS
        and any(is_seat_of(settlement, boundary) for settlement in settlements)
        and not any(contains_feature(boundary, municipality) for municipality in municipalities)
    ]
    return municipalities + independent_cities


def is_seat_of(settlement: Feature, boundary: Feature) -> bool:
    return settlement.name == boundary.name and contains_feature(boundary, settlement)


def contains_feature(boundary: Feature, feature: Feature) -> bool:
    return bool(shapely.contains_xy(boundary.outline, feature.lon, feature.lat))


def build_city_row(center: Feature, radius_m: int, boundary: Feature | None) -> CityRow:
    outline = boundary.outline.wkb_hex if boundary and boundary.outline else None
    return center.id, center.name, center.lat, center.lon, radius_m, outline
