"""The import step for streets and addresses."""

from collections.abc import Iterator

import shapely
from sqlalchemy import delete

from spokeway.database import copy_rows, db
from spokeway.geocoding.models import Address, Street
from spokeway.geocoding.osm_reader import read_addresses_and_ways
from spokeway.geocoding.street_grouping import StreetMap, find_central_item, group_by_street
from spokeway.places.cities import load_city_index
from spokeway.region.context import ImportContext

STREET_COLUMN_NAMES = ("id", "name", "city", "postcodes", "lat", "lon", "lines", "extent")
ADDRESS_COLUMN_NAMES = ("street_id", "base_number", "house_number", "postcode", "lat", "lon")


def import_addresses(context: ImportContext) -> None:
    streets = group_by_street(
        *read_addresses_and_ways(context), load_city_index(), context.clip_box
    )
    db.session.execute(delete(Address))
    db.session.execute(delete(Street))
    copy_rows(Street.__tablename__, STREET_COLUMN_NAMES, build_street_rows(streets))
    copy_rows(Address.__tablename__, ADDRESS_COLUMN_NAMES, build_address_rows(streets))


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
        geometries = lines.wkb_hex if parts.ways else None, extent.wkb_hex
        yield street_id, name, city, postcodes, center.lat, center.lon, *geometries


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
