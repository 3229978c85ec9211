"""Cities, towns, villages and hamlets, and the municipalities that contain them."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.random import Generator
from scipy.spatial import KDTree

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Floats, Geometries, Indices
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.names import iterate_place_names, iterate_suburb_names
from spokeway_dev.demo_region.noise import Noise, create_blob, warp_geometries
from spokeway_dev.demo_region.osm_dataset import OsmDataset

RESIDENTS_PER_KM2 = 4_300
TOWN_SPACING_M = 10_500
VILLAGE_SPACING_M = 3_700
LABEL_OFFSET_M = 20


@dataclass(frozen=True)
class Settlement:
    name: str
    kind: str
    """The value of OSM's `place` tag."""
    center: Floats
    radius_m: float

    @property
    def is_town(self) -> bool:
        return self.kind in ("city", "town")


class Settlements:
    """Spatial lookups. Towns come first in `items`, and each is the seat of a municipality."""

    def __init__(
        self, rng: Generator, items: list[Settlement], frame: shapely.Polygon, density: Density
    ) -> None:
        self.items = items
        self.towns = [item for item in items if item.is_town]
        self.centers = np.array([item.center for item in items])
        self.radii_m = np.array([item.radius_m for item in items])
        self.tree = KDTree(self.centers)
        self.outline_noise = Noise(rng, 650, octave_count=2)
        self.old_towns = geo.to_array(
            [
                create_blob(rng, town.center, density.old_town_radius_ratio * town.radius_m, 0.08)
                for town in self.towns
            ]
        )
        seats = shapely.multipoints(self.centers[: len(self.towns)])
        extent = frame.buffer(2_500, join_style="mitre")
        cells = shapely.get_parts(shapely.voronoi_polygons(seats, extend_to=extent, ordered=True))
        cells = shapely.intersection(cells, extent) if len(cells) > 1 else geo.to_array([extent])
        self.municipalities: Geometries = warp_geometries(rng, cells, 2_200, 300)

    def locate(self, points: Floats, margin_m: float | Floats = 0) -> tuple[Indices, Floats]:
        """Return each point's settlement and relative distance: 0 at the center, 1 at the edge.

        `margin_m` is subtracted from the distance in meters.
        """
        neighbor_ranks = list(range(1, min(4, len(self.items)) + 1))
        distances_m, indices = map(np.asarray, self.tree.query(points, k=neighbor_ranks))
        ratios = (distances_m - np.reshape(margin_m, (-1, 1))) / self.radii_m[indices]
        selection = np.arange(len(points)), ratios.argmin(axis=1)
        distortion = np.exp(0.24 * self.outline_noise.sample(points))
        return indices[selection], ratios[selection] * distortion

    def is_in_old_town(self, points: Floats) -> geo.Mask:
        return geo.is_inside(points, self.old_towns)

    def find_destinations(self, points: Floats) -> Indices:
        """Return the settlement that lies beyond each point, seen from the point's own."""
        origins = self.centers[self.locate(points)[0]]
        targets = origins + 1.3 * VILLAGE_SPACING_M * geo.normalize_vectors(points - origins)
        return np.asarray(self.tree.query(targets)[1])

    def find_municipalities(self, points: Floats) -> Indices:
        tree = shapely.STRtree(geo.to_points(points))
        town_indices, point_indices = tree.query(self.municipalities, "intersects")
        municipality_indices = np.zeros(len(points), dtype=int)
        municipality_indices[point_indices] = town_indices
        return municipality_indices


def create_settlements(rng: Generator, landscape: Landscape, density: Density) -> Settlements:
    sites = find_building_sites(rng, landscape)
    points = geo.to_points(sites)
    has_station = geo.is_near(points, geo.split_into_segments(landscape.railways), 750)
    has_river = geo.is_near(points, geo.split_into_segments(landscape.rivers), 1_300)
    has_motorway = geo.is_near(points, geo.split_into_segments(landscape.motorways), 1_500)
    centrality = -np.linalg.norm(sites, axis=1) / landscape.frame.length
    scores = 2.0 * has_station + has_river - 3.0 * has_motorway + centrality
    ranked_sites = sites[np.argsort(-scores)]
    town_sites = ranked_sites[geo.select_spaced_points(ranked_sites, TOWN_SPACING_M)]
    ranks = np.arange(len(town_sites)) / len(town_sites)
    town_radii_m = 720 + 1_650 * np.exp(-5.5 * ranks)

    distances_m, nearest_towns = KDTree(town_sites).query(sites)
    radius_factor = density.settlement_radius_factor
    rural_sites = sites[distances_m > 1.3 * radius_factor * town_radii_m[nearest_towns] + 1_200]
    village_sites = rural_sites[geo.select_spaced_points(rural_sites, VILLAGE_SPACING_M)]
    village_radii_m = 190 + 400 * rng.random(len(village_sites)) ** 1.6

    names = iterate_place_names(rng)
    centers = np.concatenate([town_sites, village_sites])
    radii_m = np.concatenate([town_radii_m, village_radii_m])
    items = [
        Settlement(next(names), classify_settlement(radius_m), center, radius_factor * radius_m)
        for center, radius_m in zip(centers, radii_m, strict=True)
    ]
    return Settlements(rng, items, landscape.frame, density)


def find_building_sites(rng: Generator, landscape: Landscape) -> Floats:
    sites = geo.sample_points(rng, landscape.frame.buffer(-1_600), 4)
    lines = np.concatenate([landscape.barriers, landscape.rail_trails])
    points = geo.to_points(sites)
    is_blocked = geo.is_near(points, geo.split_into_segments(lines), 560)
    return sites[~is_blocked & ~geo.is_near(points, landscape.lakes, 700)]


def classify_settlement(radius_m: float) -> str:
    if radius_m > 1_900:
        return "city"
    if radius_m > 700:
        return "town"
    return "village" if radius_m > 250 else "hamlet"


def add_settlements(dataset: OsmDataset, settlements: Settlements) -> None:
    for settlement in settlements.items:
        population = round(np.pi * (settlement.radius_m / 1_000) ** 2 * RESIDENTS_PER_KM2)
        tags = {"place": settlement.kind, "name": settlement.name, "population": str(population)}
        # The center itself is a junction, which may be a network node.
        dataset.add_node(settlement.center + LABEL_OFFSET_M, tags)
    way_ids = dataset.add_ways(settlements.municipalities, [{}] * len(settlements.towns))
    for town, way_id in zip(settlements.towns, way_ids.tolist(), strict=True):
        dataset.add_relation(
            [("w", way_id, "outer")],
            {"type": "boundary", "boundary": "administrative", "admin_level": "8"}
            | {"name": town.name},
        )


def add_suburbs(
    rng: Generator, dataset: OsmDataset, settlements: Settlements, residential_blocks: Geometries
) -> None:
    points = rng.permutation(shapely.get_coordinates(shapely.centroid(residential_blocks)))
    indices, relative_distances = settlements.locate(points)
    is_large_town = settlements.radii_m[indices] > 1_200
    points = points[is_large_town & (relative_distances > 0.55) & (relative_distances < 0.8)]
    suburb_names = iterate_suburb_names(rng)
    for point in points[geo.select_spaced_points(points, 1_400)]:
        dataset.add_node(point, {"place": "suburb", "name": next(suburb_names)})
