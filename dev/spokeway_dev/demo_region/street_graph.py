"""The connected graph of all ways that a bicycle can use."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
import shapely
import shapely.ops
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.connections import has_free_end, is_in_largest_component
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Floats, Geometries, Indices, Mask
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.osm_dataset import NODE_PRECISION_M
from spokeway_dev.demo_region.roads import Road
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.zone import Zone

BUILT_UP_RELATIVE_DISTANCE = 1.04
OMITTED_STREET_PROBABILITY = 0.02
OMITTED_TRACK_PROBABILITY = 0.22
MIN_DEAD_END_LENGTH_M = 30


@dataclass(frozen=True)
class StreetGraph:
    """Every array but `vertices` has one entry per edge."""

    vertices: Floats
    endpoints: Indices
    lines: Geometries
    road_indices: Indices
    kinds: Geometries
    is_bridge: Mask
    is_built_up: Mask

    @cached_property
    def midpoints(self) -> Floats:
        return geo.interpolate_points(self.lines, 0.5)

    @cached_property
    def lengths_m(self) -> Floats:
        return np.asarray(shapely.length(self.lines))

    def get_roadside_points(self, offset_m: float) -> Floats:
        """Return a point `offset_m` to the left of each edge's midpoint."""
        normals = geo.rotate_left(geo.interpolate_points(self.lines, 0.51) - self.midpoints)
        return self.midpoints + offset_m * geo.normalize_vectors(normals)


def build_street_graph(
    rng: Generator,
    landscape: Landscape,
    settlements: Settlements,
    roads: list[Road],
    cuts: list[Road],
    density: Density,
) -> StreetGraph:
    lines, road_indices, is_bridge = split_into_edges(landscape, roads, cuts)
    kinds = np.array([road.kind for road in roads + cuts], dtype=object)[road_indices]
    _, relative_distances = settlements.locate(geo.interpolate_points(lines, 0.5))
    is_built_up = relative_distances < BUILT_UP_RELATIVE_DISTANCE

    is_street = np.isin(kinds, ["street", "track"]) & is_built_up
    road_draws = rng.random(len(roads) + len(cuts))[road_indices]
    is_local = np.isin(kinds, ["street", "alley"])
    is_omitted = is_local & (rng.random(len(lines)) < OMITTED_STREET_PROBABILITY)
    is_omitted |= ~is_built_up & is_local
    is_omitted |= ~is_built_up & (kinds == "track") & (road_draws < OMITTED_TRACK_PROBABILITY)
    is_dead_end = is_local & (rng.random(len(lines)) < density.dead_end_probability)
    is_dead_end &= ~is_omitted & (shapely.length(lines) > density.min_shortened_length_m)
    for index in np.flatnonzero(is_dead_end):
        lines[index] = shapely.ops.substring(lines[index], 0, -density.dead_end_gap_m)

    edges = np.flatnonzero(~is_omitted)
    _, endpoints = find_vertices(lines[edges])
    is_stub = has_free_end(endpoints) & (shapely.length(lines[edges]) < MIN_DEAD_END_LENGTH_M)
    is_loop = endpoints[:, 0] == endpoints[:, 1]
    edges = edges[is_in_largest_component(endpoints) & ~is_stub & ~is_loop]
    vertices, endpoints = find_vertices(lines[edges])
    return StreetGraph(
        vertices=vertices,
        endpoints=endpoints,
        lines=shapely.simplify(lines[edges], 1, preserve_topology=False),
        road_indices=road_indices[edges],
        kinds=np.where(is_street, "street", kinds)[edges],
        is_bridge=is_bridge[edges],
        is_built_up=is_built_up[edges],
    )


def split_into_edges(
    landscape: Landscape, roads: list[Road], cuts: list[Road]
) -> tuple[Geometries, Indices, Mask]:
    """Split at junctions and bridge ends; return lines, indices into `roads + cuts`, is_bridge.

    Roads cross barriers on bridges, whereas cuts end in front of them.
    """
    road_lines = geo.to_array([road.line for road in roads])
    cut_lines = geo.to_array([cut.line for cut in cuts])
    cut_zone = Zone(np.concatenate([landscape.bridge_zone.polygons, landscape.lakes]))
    land_lines, land_indices = geo.extract_lines(
        np.concatenate(
            [landscape.bridge_zone.subtract_from(road_lines), cut_zone.subtract_from(cut_lines)]
        )
    )
    bridges, bridge_indices = geo.extract_lines(landscape.bridge_zone.intersect_with(road_lines))
    pieces = np.concatenate([land_lines, bridges])
    lines = shapely.get_parts(shapely.union_all(pieces, grid_size=NODE_PRECISION_M))
    midpoints = geo.to_points(geo.interpolate_points(lines, 0.5))
    piece_indices = shapely.STRtree(pieces).query_nearest(midpoints, 1, all_matches=False)[1]
    road_indices = np.concatenate([land_indices, bridge_indices])[piece_indices]
    return lines, road_indices, piece_indices >= len(land_lines)


def find_vertices(lines: Geometries) -> tuple[Floats, Indices]:
    """Return the distinct end points of `lines`, and the two indices into them of each line."""
    ends = np.stack([shapely.get_point(lines, 0), shapely.get_point(lines, -1)], axis=1)
    vertices, indices = np.unique(shapely.get_coordinates(ends), axis=0, return_inverse=True)
    return vertices, indices.reshape(-1, 2)
