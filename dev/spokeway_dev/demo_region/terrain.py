"""Hills that rise with the distance from water."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
import rasterio
import shapely
from numpy.random import Generator
from rasterio.transform import from_bounds
from scipy import ndimage

from spokeway_dev.demo_region.geometry import Floats, Geometries
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.noise import Noise
from spokeway_dev.demo_region.osm_dataset import to_lon_lat

PIXEL_SIZE_M = 90
MARGIN_M = 1_500
VALLEY_FLOOR_ELEVATION_M = 48
VALLEY_FALL_M = 24


@dataclass(frozen=True)
class Terrain:
    south_west: Floats
    heights_m: Floats
    """Height above the valley floor, indexed by [x, y]."""

    def get_heights_m(self, points: Floats) -> Floats:
        pixels = (points - self.south_west).T / PIXEL_SIZE_M - 0.5
        return ndimage.map_coordinates(self.heights_m, pixels, order=1, mode="nearest")

    def write_geotiff(self, path: Path) -> None:
        width, height = self.heights_m.shape
        floor_m = VALLEY_FLOOR_ELEVATION_M + VALLEY_FALL_M * np.linspace(0, 1, width)
        corners = self.south_west + PIXEL_SIZE_M * np.array([[0, 0], [width, height]])
        profile = {"driver": "GTiff", "count": 1, "dtype": "float32", "crs": "EPSG:4326"}
        transform = from_bounds(*to_lon_lat(corners).ravel(), width, height)
        with rasterio.open(
            path, "w", width=width, height=height, transform=transform, **profile
        ) as raster:
            raster.write((self.heights_m.T[::-1] + floor_m).astype("float32"), 1)


def create_terrain(rng: Generator, landscape: Landscape) -> Terrain:
    south_west = np.array(landscape.frame.bounds[:2]) - MARGIN_M
    width, height = np.ceil(-2 * south_west / PIXEL_SIZE_M).astype(int)

    def compute_slope(waters: Geometries, valley_width_m: float) -> Floats:
        """Return a raster that is 0 at `waters` and approaches 1 beyond `valley_width_m`."""
        points = shapely.get_coordinates(shapely.segmentize(waters, PIXEL_SIZE_M))
        x, y = ((points - south_west) / PIXEL_SIZE_M).astype(int).T
        is_land = np.ones((width, height), dtype=bool)
        is_land[x, y] = False
        distances_m = np.asarray(ndimage.distance_transform_edt(is_land)) * PIXEL_SIZE_M
        return np.asarray(1 - np.exp(-((distances_m / valley_width_m) ** 2)), dtype=np.float32)

    heights_m = compute_slope(np.concatenate([landscape.rivers, landscape.canals]), 2_600)
    heights_m *= 0.4 + 0.6 * compute_slope(landscape.streams, 800)
    heights_m *= compute_slope(landscape.lakes, 1_700)
    hills = Noise(rng, 3_200, octave_count=3)
    y_m = south_west[1] + (np.arange(height) + 0.5) * PIXEL_SIZE_M
    # The south is upland and the north is lowland.
    relief_m = 105 - 70 * np.tanh(y_m / 12_000)
    for column in range(width):
        points = np.column_stack([np.full(height, column * PIXEL_SIZE_M), y_m])
        heights_m[column] *= relief_m * (0.75 + 0.55 * np.tanh(0.6 * hills.sample(points)))
    return Terrain(south_west, heights_m)
