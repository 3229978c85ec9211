"""How scenic each edge is, for the "beautiful" routing mode."""

import numpy as np
from numpy.typing import NDArray
from rasterio.features import rasterize
from scipy import ndimage
from scipy.spatial import cKDTree

from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Booleans, Floats
from spokeway.routing.build.terrain import define_grid
from spokeway.routing.elevation import TERRAIN_CELL_M
from spokeway.routing.geometry import project_coordinates
from spokeway.routing.graph import SegmentSamples

# The score falls from 1 to 0 between these distances from a sight.
SIGHT_RANGE_M = (100, 300)
LANDSCAPE_RADIUS_M = 60
# Below a sight's score, or sights would attract no route in a region full of woods and water.
LANDSCAPE_SCORE = 0.5


def compute_scenery_scores(
    samples: SegmentSamples,
    edge_count: int,
    box: BoundingBox,
    sight_coordinates: Floats,
    landscape: NDArray[np.object_],
) -> Floats:
    """Return each edge's mean score, from 0 (nothing near) to 1 (beside a sight)."""
    sight_tree = cKDTree(project_coordinates(sight_coordinates, box))
    distances_m, _ = sight_tree.query(samples.sample_xy, distance_upper_bound=SIGHT_RANGE_M[1])
    columns, rows = np.rint(samples.sample_xy / TERRAIN_CELL_M).astype(np.intp).T
    scores = np.maximum(
        np.interp(distances_m, SIGHT_RANGE_M, (1, 0)),
        LANDSCAPE_SCORE * mark_landscape_cells(landscape, box)[rows, columns],
    )
    sample_counts = np.bincount(samples.sample_edge, minlength=edge_count)
    return np.bincount(samples.sample_edge, scores, edge_count) / np.maximum(sample_counts, 1)


def mark_landscape_cells(landscape: NDArray[np.object_], box: BoundingBox) -> Booleans:
    shape, transform = define_grid(box)
    cells = rasterize(landscape, out_shape=shape, transform=transform, dtype=np.uint8)
    size = 2 * round(LANDSCAPE_RADIUS_M / TERRAIN_CELL_M) + 1
    is_near: Booleans = ndimage.maximum_filter(cells, size).astype(bool)
    return is_near
