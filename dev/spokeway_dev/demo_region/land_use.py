"""Woods, fields, parks and built-up areas."""

import numpy as np
import shapely
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.geometry import Geometries, Tags
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.noise import Noise, warp_geometries
from spokeway_dev.demo_region.osm_dataset import OsmDataset
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.terrain import Terrain

LAND_USE_TAGS: dict[str, Tags] = {
    "residential": {"landuse": "residential"},
    "industrial": {"landuse": "industrial"},
    "park": {"leisure": "park"},
    "allotments": {"landuse": "allotments"},
    "cemetery": {"landuse": "cemetery"},
    "forest": {"landuse": "forest"},
    "meadow": {"landuse": "meadow"},
}


def classify_blocks(
    rng: Generator,
    blocks: Geometries,
    landscape: Landscape,
    settlements: Settlements,
    terrain: Terrain,
) -> dict[str, Geometries]:
    """Group `blocks` by land use: a key of LAND_USE_TAGS, or "farmland"."""
    centers = shapely.get_coordinates(shapely.centroid(blocks))
    settlement_indices, relative_distances = settlements.locate(centers)
    is_built_up = (relative_distances < 1.04) & (shapely.area(blocks) < 60_000)
    is_suburb = is_built_up & (settlement_indices < len(settlements.towns))
    is_suburb &= ~settlements.is_in_old_town(centers)
    freight_lines = geo.split_into_segments(np.concatenate([landscape.railways, landscape.canals]))
    industry_scores = Noise(rng, 700).sample(centers) + geo.is_near(blocks, freight_lines, 250)
    forest_scores = Noise(rng, 1_500, octave_count=3).sample(centers)
    forest_scores += np.minimum(terrain.get_heights_m(centers), 130) / 100
    forest_scores[relative_distances < 1.5] -= 1
    draws = rng.random(len(blocks))
    conditions = {
        "industrial": is_suburb & (relative_distances > 0.5) & (industry_scores > 1.45),
        "park": is_suburb & ((Noise(rng, 260).sample(centers) > 1.45) | (draws < 0.015)),
        "allotments": is_suburb & (relative_distances > 0.7) & (draws < 0.05),
        "cemetery": is_suburb & (draws > 0.99),
        "residential": is_built_up,
        "forest": (forest_scores > 1.2) | (draws < 0.015),
        "meadow": draws > 0.86,
    }
    land_uses = np.select(list(conditions.values()), list(conditions), "farmland")
    return {land_use: blocks[land_uses == land_use] for land_use in [*conditions, "farmland"]}


def add_land_use(
    rng: Generator, dataset: OsmDataset, blocks_by_land_use: dict[str, Geometries]
) -> None:
    """Add every land use but farmland, which is the map's background."""
    for land_use, tags in LAND_USE_TAGS.items():
        areas = blocks_by_land_use[land_use]
        if land_use == "forest":
            copses = create_copses(rng, blocks_by_land_use["farmland"])
            areas = np.concatenate([merge_blocks(areas, rounding_m=70), copses])
            areas = shapely.buffer(warp_geometries(rng, areas, 420, 45), 0)
        elif land_use in ("residential", "industrial", "park"):
            areas = merge_blocks(areas, rounding_m=8)
        for area in shapely.simplify(areas, 4, preserve_topology=False):
            dataset.add_area(area, tags)


def create_copses(rng: Generator, fields: Geometries) -> Geometries:
    """Return a small wood in a corner of some large `fields`."""
    fields = fields[(shapely.area(fields) > 150_000) & (rng.random(len(fields)) < 0.2)]
    corners = shapely.get_point(shapely.get_exterior_ring(shapely.oriented_envelope(fields)), 0)
    extents = shapely.buffer(corners, rng.uniform(200, 420, len(fields)), quad_segs=1)
    return merge_blocks(shapely.intersection(fields, extents), rounding_m=30)


def merge_blocks(blocks: Geometries, rounding_m: float) -> Geometries:
    # Growing the blocks first closes the slivers between them.
    grown_blocks = shapely.buffer(
        shapely.simplify(blocks, 2, preserve_topology=False), 3, join_style="bevel"
    )
    areas = shapely.get_parts(shapely.disjoint_subset_union_all(grown_blocks))
    cores = shapely.buffer(areas, -rounding_m, quad_segs=3)
    return shapely.get_parts(shapely.buffer(cores, rounding_m - 3, quad_segs=3))
