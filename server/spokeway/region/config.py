"""Parsing of region.toml."""

import tomllib
import zoneinfo
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load, validate

from spokeway.region.bounding_box import BoundingBox
from spokeway.region.errors import RegionImportError
from spokeway.schemas import Latitude, Longitude


@dataclass(frozen=True)
class RegionConfig:
    name: str
    timezone: str
    bounding_box: BoundingBox
    osm_source: str
    elevation_sources: list[str]
    elevation_attribution: str | None
    city_map: dict[str, Any] | None
    departures: dict[str, str] | None


class BoundingBoxTable(Schema):
    west = Longitude(required=True)
    south = Latitude(required=True)
    east = Longitude(required=True)
    north = Latitude(required=True)

    @post_load
    def build_bounding_box(self, values: dict[str, float], **_: object) -> BoundingBox:
        if values["west"] >= values["east"] or values["south"] >= values["north"]:
            raise ValidationError("west must be less than east, and south less than north.")
        return BoundingBox(**values)


class CityMapTable(Schema):
    tile_url = fields.String(required=True)
    attribution = fields.String(required=True)
    tile_size = fields.Integer(load_default=256)
    min_zoom = fields.Integer(load_default=0)
    max_zoom = fields.Integer(load_default=19)


class DeparturesTable(Schema):
    efa_url = fields.URL(required=True, require_tld=False)


def validate_timezone(name: str) -> None:
    if name not in zoneinfo.available_timezones():
        raise ValidationError(f"{name!r} is not an IANA time zone.")


class RegionFile(Schema):
    name = fields.String(required=True, validate=validate.Length(min=1))
    timezone = fields.String(required=True, validate=validate_timezone)
    bounding_box = fields.Nested(BoundingBoxTable, required=True)
    osm_source = fields.String(required=True)
    elevation_sources = fields.List(fields.String(), load_default=list)
    elevation_attribution = fields.String(load_default=None)
    city_map = fields.Nested(CityMapTable, load_default=None)
    departures = fields.Nested(DeparturesTable, load_default=None)


def load_region_config(config_path: Path) -> RegionConfig:
    try:
        values = RegionFile().load(tomllib.loads(config_path.read_text(encoding="utf-8-sig")))
    except OSError as error:
        raise RegionImportError(f"Cannot read {config_path}: {error.strerror}") from error
    except (UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise RegionImportError(f"{config_path} is not valid UTF-8 TOML: {error}") from error
    except ValidationError as error:
        raise RegionImportError(f"{config_path} has invalid keys: {error.messages}") from error
    return RegionConfig(**values)
