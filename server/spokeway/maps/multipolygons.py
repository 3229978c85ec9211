"""Builds areas from the member ways of relations, including relations that an extract has cut."""

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.spatial.distance import pdist, squareform
from shapely.geometry.base import BaseGeometry

MIN_RING_POINT_COUNT = 3


def assemble_multipolygon(
    outer_lines: list[shapely.LineString], inner_lines: list[shapely.LineString]
) -> BaseGeometry:
    """Return a valid polygonal geometry, which is empty when `outer_lines` enclose nothing."""
    outer_polygons = build_polygons(outer_lines)
    inner_polygons = build_polygons(inner_lines)
    inner_tree = shapely.STRtree(inner_polygons)
    parts = []
    for outer in outer_polygons:
        # An inner ring that covers this outer ring is the hole of an enclosing one.
        holes = [
            inner for inner in inner_polygons[inner_tree.query(outer)] if not inner.covers(outer)
        ]
        parts.append(outer.difference(shapely.union_all(holes)) if holes else outer)
    return shapely.union_all(parts)


def build_polygons(lines: list[shapely.LineString]) -> NDArray[np.object_]:
    chains = shapely.get_parts(shapely.line_merge(shapely.MultiLineString(lines)))
    rings = [shapely.get_coordinates(chain) for chain in chains if chain.is_closed]
    rings += close_chains(
        [shapely.get_coordinates(chain) for chain in chains if not chain.is_closed]
    )
    polygons = [shapely.Polygon(ring) for ring in rings if len(ring) >= MIN_RING_POINT_COUNT]
    return shapely.make_valid(
        np.array(polygons, dtype=object), method="structure", keep_collapsed=False
    )


def close_chains(chains: list[NDArray[np.float64]]) -> list[NDArray[np.float64]]:
    """Bridge the gaps that missing members leave, shortest first.

    This joins the two banks of a cut river to each other, and a cut shore to itself.
    """
    rings = []
    while chains:
        distances = squareform(pdist([end for chain in chains for end in (chain[0], chain[-1])]))
        np.fill_diagonal(distances, np.inf)
        first_end, second_end = sorted(divmod(int(distances.argmin()), len(distances)))
        second = chains.pop(second_end // 2)
        if first_end // 2 == second_end // 2:
            rings.append(second)
            continue
        first = chains[first_end // 2]
        chains[first_end // 2] = np.vstack(
            [first if first_end % 2 else first[::-1], second[::-1] if second_end % 2 else second]
        )
    return rings
