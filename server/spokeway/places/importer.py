"""The import step for cities, sights, stops and amenities."""

import dataclasses
import re
from collections import defaultdict

from sqlalchemy import any_, case, column, delete, func, literal, select, table, text
from sqlalchemy.dialects.postgresql import insert

from spokeway.database import copy_rows, db
from spokeway.places.categories import Category
from spokeway.places.cities import load_city_index
from spokeway.places.distance import measure_distance_m
from spokeway.places.importing import classification
from spokeway.places.importing.cities import replace_cities
from spokeway.places.importing.features import Feature, read_features
from spokeway.places.importing.records import PlaceRecord
from spokeway.places.importing.stops import is_stop_part, merge_stops
from spokeway.places.importing.tracks import is_track, tag_stations_by_track
from spokeway.places.models import Place
from spokeway.region.context import ImportContext

DUPLICATE_SIGHT_DISTANCE_M = 300
IMPORTED_COLUMN_NAMES = [field.name for field in dataclasses.fields(PlaceRecord)]


def import_places(context: ImportContext) -> None:
    features = [feature for feature in read_features(context) if is_relevant(feature)]
    replace_cities(features, context.clip_box)
    tag_stations_by_track(features)

    # A place outside the bounding box could not be a waypoint.
    features = [f for f in features if context.bounding_box.contains(lat=f.lat, lon=f.lon)]
    cities = load_city_index().get_names([f.lat for f in features], [f.lon for f in features])
    pairs = list(zip(features, cities, strict=True))
    stops = merge_stops([(f, city) for f, city in pairs if f.name and is_stop_part(f.tags)])
    records = [record for pair in pairs if (record := build_record(*pair))]
    store_places(stops + remove_duplicate_sights(records))


def is_relevant(feature: Feature) -> bool:
    tags = feature.tags
    is_context = "place" in tags or "admin_level" in tags or is_track(feature)
    return is_context or is_stop_part(tags) or build_record(feature, city="") is not None


def build_record(feature: Feature, city: str) -> PlaceRecord | None:
    if sight_class := classification.classify_sight(feature):
        category, (subcategory, rank) = Category.SIGHT, sight_class
    elif amenity_class := classification.classify_amenity(feature.tags):
        category, subcategory, rank = Category.OTHER, amenity_class, classification.AMENITY_RANK
    else:
        return None
    return PlaceRecord(
        id=feature.id,
        name=feature.name,
        category=category,
        subcategory=subcategory,
        rank=rank,
        lat=feature.lat,
        lon=feature.lon,
        city=city,
        description=feature.tags.get("description", ""),
        opening_notes=feature.tags.get("opening_hours"),
    )


def remove_duplicate_sights(records: list[PlaceRecord]) -> list[PlaceRecord]:
    """Keep the best of the objects that map one sight, such as a building and its entrance."""
    sights_by_name: dict[str, list[PlaceRecord]] = defaultdict(list)
    kept_records = []
    for record in sorted(records, key=lambda record: (-record.rank, record.id)):
        if record.category is Category.SIGHT:
            same_name_sights = sights_by_name[re.sub(r"\W", "", record.name.casefold())]
            if any(
                measure_distance_m(record, n) <= DUPLICATE_SIGHT_DISTANCE_M
                for n in same_name_sights
            ):
                continue
            same_name_sights.append(record)
        kept_records.append(record)
    return kept_records


def store_places(records: list[PlaceRecord]) -> None:
    """Make the imported rows equal `records`, except for what an editor changed."""
    staged = table("staged_places", *map(column, IMPORTED_COLUMN_NAMES))
    db.session.execute(
        text(
            f"CREATE TEMPORARY TABLE {staged.name} ON COMMIT DROP AS "
            f"SELECT {', '.join(IMPORTED_COLUMN_NAMES)} FROM places WITH NO DATA"
        )
    )
    copy_rows(staged.name, IMPORTED_COLUMN_NAMES, map(dataclasses.astuple, records))

    is_edited = (
        (func.cardinality(Place.edited_fields) > 0)
        | Place.is_featured
        | Place.is_hidden
        | Place.image_url.is_not(None)
    )
    is_staged = select(staged).where(staged.c.id == Place.id).exists()
    db.session.execute(delete(Place).where(Place.is_imported, ~is_edited, ~is_staged))

    statement = insert(Place).from_select(
        [*IMPORTED_COLUMN_NAMES, "is_imported"], select(staged, literal(True))
    )
    new_values = {
        name: case(
            (literal(name) == any_(Place.edited_fields), getattr(Place, name)),
            else_=statement.excluded[name],
        )
        for name in IMPORTED_COLUMN_NAMES
        if name != "id"
    }
    db.session.execute(statement.on_conflict_do_update(index_elements=[Place.id], set_=new_values))
