"""Splitting of OSM ways into edges at junctions and barriers."""

from dataclasses import dataclass

import numpy as np
from scipy.spatial import cKDTree

from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.arrays import Booleans, Floats, Integers, expand_ranges, find_runs
from spokeway.routing.build.osm_reader import OsmData
from spokeway.routing.geometry import COORDINATE_DECIMALS, are_inside_box

OSM_UNITS_PER_DEGREE = 1e7


@dataclass(frozen=True)
class WayPoints:
    """The points of all ways. A part is a run of one way's points inside the clip box."""

    node_ids: Integers
    coordinates: Floats
    ways: Integers
    parts: Integers
    # The segment from this point to the next stands for a barrier.
    starts_barrier: Booleans

    def select_rows(self, rows: Integers | Booleans) -> "WayPoints":
        return WayPoints(**{name: values[rows] for name, values in vars(self).items()})

    def find_part_ends(self) -> tuple[Booleans, Booleans]:
        """Return masks of each part's first and last point."""
        starts, stops = find_runs(self.parts)
        is_first, is_last = np.zeros((2, len(self.parts)), dtype=bool)
        is_first[starts] = is_last[stops - 1] = True
        return is_first, is_last


@dataclass(frozen=True)
class Edges:
    point_coordinates: Floats
    point_node_ids: Integers
    point_edges: Integers
    # The first and the last point's vertex.
    vertices: Integers
    vertex_coordinates: Floats
    ways: Integers
    is_barrier: Booleans


def clip_way_points(data: OsmData, box: BoundingBox) -> WayPoints:
    rows = np.asarray(data.way_points).reshape(-1, 3)
    coordinates = (rows[:, 1:] / OSM_UNITS_PER_DEGREE).round(COORDINATE_DECIMALS)
    ways = np.repeat(np.arange(len(data.way_ids)), data.way_point_counts)
    is_inside = are_inside_box(coordinates, box)
    parts = ways + np.cumsum(~is_inside)
    points = WayPoints(rows[:, 0], coordinates, ways, parts, np.zeros(len(rows), dtype=bool))
    part_sizes = np.bincount(parts, weights=is_inside)
    return points.select_rows(is_inside & (part_sizes[parts] > 1))


def insert_barrier_segments(points: WayPoints, barrier_node_ids: list[int]) -> WayPoints:
    """Replace each barrier by a segment of length zero, which can carry a cost.

    A barrier at a junction is skipped: it would block the through road, not only its side way.
    """
    is_first, is_last = points.find_part_ends()
    rows = np.flatnonzero(np.isin(points.node_ids, barrier_node_ids))
    _, first_indices, barriers = np.unique(
        points.node_ids[rows], return_index=True, return_inverse=True
    )
    degrees = np.bincount(barriers, weights=2 - is_first[rows] - is_last[rows])
    rows = np.sort(rows[first_indices[degrees == 2]])

    copy_counts = np.ones(len(points.parts), dtype=np.intp)
    copy_counts[rows] = 2
    result = points.select_rows(np.repeat(np.arange(len(copy_counts)), copy_counts))
    first_copies = rows + np.arange(len(rows))
    result.starts_barrier[first_copies] = True
    # The copy at the part's end keeps the id that joins the adjacent way.
    new_ids = points.node_ids.max() + 1 + np.arange(len(rows))
    result.node_ids[first_copies + ~is_last[rows]] = new_ids
    return result


def split_into_edges(points: WayPoints) -> Edges:
    is_first, is_last = points.find_part_ends()
    _, nodes, use_counts = np.unique(points.node_ids, return_inverse=True, return_counts=True)
    is_vertex = is_first | is_last | (use_counts[nodes] > 1)
    is_vertex |= points.starts_barrier | np.roll(points.starts_barrier, 1)

    vertex_rows = np.flatnonzero(is_vertex)
    _, first_indices, row_vertices = np.unique(
        nodes[vertex_rows], return_index=True, return_inverse=True
    )
    # A k-d tree's order gives nearby vertices nearby indices, and the edges follow their vertices.
    order = cKDTree(points.coordinates[vertex_rows[first_indices]]).indices
    first_indices, row_vertices = first_indices[order], np.argsort(order)[row_vertices]
    edge_starts = np.flatnonzero(~is_last[vertex_rows])
    edge_starts = edge_starts[np.argsort(row_vertices[edge_starts], kind="stable")]
    first_rows, last_rows = vertex_rows[edge_starts], vertex_rows[edge_starts + 1]
    point_rows, point_edges = expand_ranges(first_rows, last_rows + 1)
    return Edges(
        point_coordinates=points.coordinates[point_rows],
        point_node_ids=points.node_ids[point_rows],
        point_edges=point_edges,
        vertices=np.column_stack([row_vertices[edge_starts], row_vertices[edge_starts + 1]]),
        vertex_coordinates=points.coordinates[vertex_rows[first_indices]],
        ways=points.ways[first_rows],
        is_barrier=points.starts_barrier[first_rows],
    )
