"""The roads and long-distance paths that divide the land, before any local street exists."""

from dataclasses import dataclass

import numpy as np
import shapely
from numpy.random import Generator
from scipy.spatial import Delaunay, KDTree

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.connections import connect_terminals
from spokeway_dev.demo_region.geometry import Floats, Geometries, Indices
from spokeway_dev.demo_region.landscape import CANAL_HALF_WIDTH_M, Landscape
from spokeway_dev.demo_region.road_curves import create_curves
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.zone import Zone

MAX_BRIDGE_LENGTH_M = 170
MINOR_RIVER_CROSSING_PROBABILITY = 0.3


@dataclass(frozen=True)
class Road:
    line: shapely.LineString
    kind: str
    """primary, secondary, tertiary, lane, ring, waterside, rail_trail, track, street or alley."""


def create_roads(rng: Generator, landscape: Landscape, settlements: Settlements) -> list[Road]:
    junctions = create_junctions(rng, landscape, settlements)
    endpoints = link_junctions(rng, junctions, len(settlements.towns))
    chords = np.asarray(shapely.linestrings(junctions[endpoints]))
    kinds = classify_links(endpoints, compute_link_costs(chords, landscape), settlements)
    lines = create_curves(rng, junctions, endpoints, kinds)

    waterways = geo.split_into_segments(np.concatenate([landscape.rivers, landscape.canals]))
    is_costly = geo.is_near(lines, waterways, 0)
    is_costly &= rng.random(len(lines)) > MINOR_RIVER_CROSSING_PROBABILITY
    is_costly |= shapely.length(landscape.bridge_zone.intersect_with(lines)) > MAX_BRIDGE_LENGTH_M
    is_kept = (kinds != "lane") | ~is_costly
    parts, indices = geo.extract_lines(Zone(landscape.lake_shores).subtract_from(lines[is_kept]))
    return [
        *(Road(line, kind) for line, kind in zip(parts, kinds[is_kept][indices], strict=True)),
        *(Road(line, "ring") for line in shapely.boundary(settlements.old_towns)),
        *(Road(line, "waterside") for line in create_waterside_paths(landscape)),
        *(Road(line, "rail_trail") for line in split_long_lines(landscape.rail_trails)),
    ]


def compute_link_costs(chords: Geometries, landscape: Landscape) -> Floats:
    """Return the cost of a main road along each chord, which is infinite near a lake."""
    bridge_lengths_m = shapely.length(landscape.bridge_zone.intersect_with(chords))
    costs = shapely.length(chords) + bridge_lengths_m**2 / 15
    return np.where(geo.is_near(chords, landscape.lake_shores, 250), np.inf, costs)


def create_junctions(rng: Generator, landscape: Landscape, settlements: Settlements) -> Floats:
    """Return the settlements' centers, followed by points that are denser inside towns."""
    points = geo.sample_points(rng, landscape.frame, 5)
    lines = geo.split_into_segments(np.concatenate([landscape.barriers, landscape.rail_trails]))
    is_blocked = geo.is_near(geo.to_points(points), lines, 230)
    is_blocked |= geo.is_near(geo.to_points(points), landscape.lakes, 200)
    points = np.concatenate([settlements.centers, points[~is_blocked]])
    spacings_m = np.where(settlements.locate(points)[1] < 1.2, 700.0, 1_350.0)
    return points[geo.select_spaced_points(points, spacings_m)]


def link_junctions(rng: Generator, junctions: Floats, town_count: int) -> Indices:
    """Return vertex pairs: the Delaunay edges with no junction near their midpoint."""
    triangles = Delaunay(junctions).simplices
    pairs = np.concatenate([triangles[:, [0, 1]], triangles[:, [1, 2]], triangles[:, [0, 2]]])
    pairs = np.unique(np.sort(pairs, axis=1), axis=0)
    lengths_m = np.linalg.norm(junctions[pairs[:, 0]] - junctions[pairs[:, 1]], axis=1)
    distances_m = np.asarray(KDTree(junctions).query(junctions[pairs].mean(axis=1), k=3)[0])
    clearances = distances_m[:, 2] / lengths_m
    required_clearances = np.where(
        pairs[:, 0] < town_count, 0.52, rng.uniform(0.6, 0.8, len(pairs))
    )
    return np.asarray(pairs[clearances > required_clearances])


def classify_links(endpoints: Indices, costs: Floats, settlements: Settlements) -> Geometries:
    """Return each link's kind, from the size of the settlements that it connects."""
    kinds = np.full(len(endpoints), "lane", dtype=object)
    for kind, min_radius_m in (("tertiary", 0), ("secondary", 480), ("primary", 800)):
        terminals = np.flatnonzero(settlements.radii_m > min_radius_m)
        for connection in connect_terminals(endpoints, costs, terminals):
            kinds[connection.edge_indices] = kind
    return kinds


def create_waterside_paths(landscape: Landscape) -> Geometries:
    towpaths = shapely.offset_curve(landscape.canals, CANAL_HALF_WIDTH_M + 24)
    banks = shapely.boundary(np.concatenate([landscape.floodplains, landscape.lake_shores]))
    paths = shapely.intersection(np.concatenate([towpaths, banks]), landscape.frame)
    return split_long_lines(geo.extract_lines(paths)[0])


def split_long_lines(lines: Geometries, max_segment_count: int = 30) -> Geometries:
    pieces = []
    for line in lines:
        points = shapely.get_coordinates(line)
        for start in range(0, len(points) - 1, max_segment_count):
            pieces.append(shapely.LineString(points[start : start + max_segment_count + 1]))
    return geo.to_array(pieces)
