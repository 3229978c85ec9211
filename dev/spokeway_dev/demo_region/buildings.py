"""Buildings along the named streets, with their addresses."""

from collections import Counter
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Geometries, Indices, Mask, Tags
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.osm_dataset import OsmDataset
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.street_graph import StreetGraph

FIRST_POSTCODE = 43_010
STREET_CLEARANCE_M = 4
UNIT_RECTANGLE = np.array([[-0.5, 0], [0.5, 0], [0.5, 1], [-0.5, 1]])


@dataclass(frozen=True)
class BuildingStyle:
    building: str
    land_use: str
    plot_width_m: float
    width_range_m: tuple[float, float]
    depth_range_m: tuple[float, float]
    setback_m: float


OLD_TOWN_HOUSE = BuildingStyle("yes", "residential", 24, (22, 23.7), (13, 21), 5.5)
APARTMENTS = BuildingStyle("apartments", "residential", 42, (30, 39), (11, 15), 8)
HOUSE = BuildingStyle("house", "residential", 36, (13, 25), (10, 14), 10)
FACTORY = BuildingStyle("industrial", "industrial", 62, (34, 56), (24, 52), 12)
FARM = BuildingStyle("farm", "farmland", 330, (20, 34), (12, 18), 14)


def add_buildings(
    rng: Generator,
    dataset: OsmDataset,
    graph: StreetGraph,
    street_tags: list[Tags],
    landscape: Landscape,
    settlements: Settlements,
    blocks_by_land_use: dict[str, Geometries],
    density: Density,
) -> None:
    has_name = np.array(["name" in tags for tags in street_tags])
    has_frontage = has_name & ~graph.is_bridge & (graph.kinds != "rail_trail")
    has_frontage &= rng.random(len(has_frontage)) >= density.vacant_street_probability
    batches = []
    for style, is_styled in select_styles(graph, settlements):
        footprints, edges, sides = create_footprints(
            rng, graph, is_styled & has_frontage, style, density.building_size_factor
        )
        centers = shapely.get_coordinates(shapely.centroid(footprints))
        is_zoned = geo.is_inside(centers, blocks_by_land_use[style.land_use])
        building_types = np.full(len(edges), style.building, dtype=object)
        batches.append([column[is_zoned] for column in (footprints, edges, sides, building_types)])
    footprints, edges, sides, building_types = map(np.concatenate, zip(*batches, strict=True))

    obstacles = np.concatenate([graph.lines, landscape.bridge_zone.polygons])
    kept = np.flatnonzero(~geo.is_near(footprints, obstacles, STREET_CLEARANCE_M))
    first, second = shapely.STRtree(footprints[kept]).query(footprints[kept], "intersects")
    kept = np.delete(kept, second[first < second])
    kept = kept[np.argsort(edges[kept], kind="stable")]
    addresses = create_addresses(graph, street_tags, settlements, edges[kept], sides[kept])
    for address, building_type in zip(addresses, building_types[kept], strict=True):
        address["building"] = building_type
    dataset.add_ways(footprints[kept], addresses)


def select_styles(graph: StreetGraph, settlements: Settlements) -> list[tuple[BuildingStyle, Mask]]:
    """Return each style with the edges that it may line. Earlier styles win on overlap."""
    settlement_indices, relative_distances = settlements.locate(graph.midpoints)
    is_town = graph.is_built_up & (settlement_indices < len(settlements.towns))
    is_old_town = settlements.is_in_old_town(graph.midpoints)
    is_inner_town = is_town & (relative_distances < 0.55)
    return [
        (OLD_TOWN_HOUSE, is_old_town),
        (FACTORY, is_town & ~is_old_town),
        (APARTMENTS, is_inner_town & ~is_old_town),
        (HOUSE, graph.is_built_up & ~is_inner_town & ~is_old_town),
        (FARM, ~graph.is_built_up & (graph.kinds == "lane")),
    ]


def create_footprints(
    rng: Generator, graph: StreetGraph, is_selected: Mask, style: BuildingStyle, size_factor: float
) -> tuple[Geometries, Indices, Indices]:
    """Return footprints on both sides of the selected edges, each one's edge and side (±1)."""
    plot_width_m = size_factor * style.plot_width_m
    plot_counts = np.where(is_selected, graph.lengths_m // plot_width_m, 0).astype(int)
    edges = np.repeat(np.arange(len(plot_counts)), plot_counts)
    plot_indices = np.arange(len(edges)) - (np.cumsum(plot_counts) - plot_counts)[edges]
    fractions = (plot_indices + 0.5) / plot_counts[edges]
    anchors = geo.interpolate_points(graph.lines[edges], fractions)
    steps = geo.interpolate_points(graph.lines[edges], fractions + 0.001) - anchors

    edges, anchors = edges.repeat(2), anchors.repeat(2, axis=0)
    tangents = geo.normalize_vectors(steps).repeat(2, axis=0)
    sides = np.resize([1, -1], len(edges))
    shape = (len(edges), 1)
    along_m = UNIT_RECTANGLE[:, 0] * rng.uniform(*style.width_range_m, shape) * size_factor
    away_m = UNIT_RECTANGLE[:, 1] * rng.uniform(*style.depth_range_m, shape) * size_factor
    away_m += style.setback_m * rng.uniform(1, 1.3, shape)
    normals = geo.rotate_left(tangents) * sides[:, None]
    corners = along_m[..., None] * tangents[:, None] + away_m[..., None] * normals[:, None]
    return np.asarray(shapely.polygons(anchors[:, None] + corners)), edges, sides


def create_addresses(
    graph: StreetGraph,
    street_tags: list[Tags],
    settlements: Settlements,
    edges: Indices,
    sides: Indices,
) -> list[Tags]:
    """Number the houses of each street and town: odd on the left, even on the right."""
    towns = settlements.find_municipalities(graph.midpoints)[edges].tolist()
    postcodes = [str(FIRST_POSTCODE + 7 * index) for index in range(len(settlements.towns))]
    house_counts: Counter[tuple[int, str, int]] = Counter()
    addresses = []
    for edge, side, town in zip(edges.tolist(), sides.tolist(), towns, strict=True):
        street = street_tags[edge]["name"]
        house_counts[town, street, side] += 1
        addresses.append(
            {
                "addr:street": street,
                "addr:housenumber": str(2 * house_counts[town, street, side] - (side > 0)),
                "addr:postcode": postcodes[town],
                "addr:city": settlements.towns[town].name,
            }
        )
    return addresses
