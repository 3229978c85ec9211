"""Renders vector tiles and caches them in the import's directory."""

import gzip
import math
import uuid
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import text

from spokeway.database import db
from spokeway.maps.models import MAX_TILE_ZOOM, MIN_TILE_ZOOM, STORED_ZOOMS
from spokeway.region.bounding_box import BoundingBox
from spokeway.region.context import CLIP_MARGIN_M
from spokeway.region.models import Region

# A wide line that runs just outside a tile still covers pixels in it.
BUFFER_FRACTION = 1 / 128
COMPRESSION_LEVEL = 4
# Below the stored zooms, a tile omits the areas under this fraction of its own: about 4 px².
MIN_AREA_FRACTION = 1 / 256**2

SELECT_LAYERS = text("""
    SELECT ST_AsMVT(feature, layer, :extent, 'geometry')
    FROM map_features, LATERAL (
        SELECT kind, name,
            ST_AsMVTGeom(geometry, ST_TileEnvelope(:z, :x, :y), :extent, :buffer) AS geometry
    ) AS feature
    WHERE zoom = :stored_zoom
        AND map_features.geometry && ST_TileEnvelope(:z, :x, :y, margin => :margin)
        AND (:z = :stored_zoom OR ST_Dimension(map_features.geometry) < 2
            OR ST_Area(map_features.geometry) >= ST_Area(ST_TileEnvelope(:z, :x, :y)) * :min_area)
    GROUP BY layer
""")


@dataclass(frozen=True)
class Tile:
    z: int
    x: int
    y: int

    @classmethod
    def from_position(cls, z: int, *, lat: float, lon: float) -> "Tile":
        row_fraction = 0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau
        return cls(z, int((lon / 360 + 0.5) * 2**z), int(row_fraction * 2**z))

    def intersects(self, box: BoundingBox) -> bool:
        first = Tile.from_position(self.z, lat=box.north, lon=box.west)
        last = Tile.from_position(self.z, lat=box.south, lon=box.east)
        return first.x <= self.x <= last.x and first.y <= self.y <= last.y


def get_map_box(region: Region) -> BoundingBox:
    return region.bounding_box.add_margin(CLIP_MARGIN_M)


def is_on_map(region: Region, tile: Tile) -> bool:
    """Other tiles are never rendered, which bounds the size of the cache."""
    return MIN_TILE_ZOOM <= tile.z <= MAX_TILE_ZOOM and tile.intersects(get_map_box(region))


def load_tile(region: Region, tile: Tile) -> bytes:
    """Return the gzipped tile from the import's cache, and render it on first use."""
    cache_path = region.directory / "tiles" / f"{tile.z}/{tile.x}/{tile.y}.mvt.gz"
    if cache_path.exists():
        return cache_path.read_bytes()
    compressed_tile = gzip.compress(render_tile(tile), COMPRESSION_LEVEL)
    write_atomically(cache_path, compressed_tile)
    return compressed_tile


def render_tile(tile: Tile) -> bytes:
    extent = get_extent(tile.z)
    parameters = {
        **vars(tile),
        "stored_zoom": max(tile.z, STORED_ZOOMS.start),
        "extent": extent,
        "buffer": int(extent * BUFFER_FRACTION),
        "margin": BUFFER_FRACTION,
        "min_area": MIN_AREA_FRACTION,
    }
    return b"".join(db.session.scalars(SELECT_LAYERS, parameters))


def get_extent(zoom: int) -> int:
    """Clients magnify the last zoom. Below the stored zooms, a coarse grid does the simplifying."""
    if zoom == MAX_TILE_ZOOM:
        return 4096
    return 2048 if zoom in STORED_ZOOMS else 1024


def write_atomically(path: Path, content: bytes) -> None:
    """Other workers see either no file or the whole file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid.uuid4().hex}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
