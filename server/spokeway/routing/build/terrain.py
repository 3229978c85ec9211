"""The smoothed terrain, on a grid over the graph's projection."""

import math
from pathlib import Path

import numpy as np
import rasterio
from rasterio.warp import Resampling, reproject
from scipy import ndimage

from spokeway.region.bounding_box import METERS_PER_DEGREE, BoundingBox
from spokeway.routing.arrays import Floats
from spokeway.routing.elevation import TERRAIN_CELL_M, TERRAIN_SIGMA_M

# Outside this range a value marks missing data, even if the raster does not declare it.
PLAUSIBLE_ELEVATIONS_M = (-500, 9000)


def define_grid(box: BoundingBox) -> tuple[tuple[int, int], rasterio.Affine]:
    """Return shape and transform. Cell [j, i] is centred on xy = (i, j) × TERRAIN_CELL_M."""
    cell_lon = TERRAIN_CELL_M / box.meters_per_degree_lon
    cell_lat = TERRAIN_CELL_M / METERS_PER_DEGREE
    shape = (
        math.ceil((box.north - box.south) / cell_lat) + 1,
        math.ceil((box.east - box.west) / cell_lon) + 1,
    )
    origin_lon, origin_lat = box.west - cell_lon / 2, box.south - cell_lat / 2
    return shape, rasterio.Affine(cell_lon, 0, origin_lon, 0, cell_lat, origin_lat)


def build_terrain(elevation_paths: list[Path], box: BoundingBox) -> Floats:
    """Return `Graph.terrain`. Where rasters overlap, the last one counts."""
    if not elevation_paths:
        return np.full((1, 1), np.nan, dtype=np.float32)
    terrain = np.full(define_grid(box)[0], np.nan, dtype=np.float32)
    for path in elevation_paths:
        elevations_m = resample_raster(path, box)
        np.copyto(terrain, elevations_m, where=np.isfinite(elevations_m))
    return smooth_known_cells(terrain)


def resample_raster(path: Path, box: BoundingBox) -> Floats:
    shape, transform = define_grid(box)
    elevations_m = np.full(shape, np.nan, dtype=np.float32)
    with rasterio.open(path) as raster:
        # Nearest-neighbour resampling never blends an undeclared no-data value into real ones.
        reproject(
            rasterio.band(raster, 1),
            elevations_m,
            dst_transform=transform,
            dst_crs=raster.crs,
            dst_nodata=np.nan,
            resampling=Resampling.nearest,
        )
    lowest_m, highest_m = PLAUSIBLE_ELEVATIONS_M
    elevations_m[(elevations_m < lowest_m) | (elevations_m > highest_m)] = np.nan
    return elevations_m


def smooth_known_cells(terrain: Floats) -> Floats:
    """Gaussian filter that ignores NaN cells, and thereby fills small voids."""
    sigma = TERRAIN_SIGMA_M / TERRAIN_CELL_M
    weights = ndimage.gaussian_filter(np.isfinite(terrain).astype(np.float32), sigma)
    weights[weights < 0.01] = np.nan
    smoothed: Floats = ndimage.gaussian_filter(np.nan_to_num(terrain), sigma) / weights
    return smoothed
