"""Clipping against areas that span the whole region."""

import numpy as np
import shapely

from spokeway_dev.demo_region.geometry import Geometries, split_into_segments


class Zone:
    """An area made of many small polygons, so that clipping costs only the local ones."""

    def __init__(self, polygons: Geometries) -> None:
        self.polygons = polygons
        self.tree = shapely.STRtree(polygons)

    def get_local_areas(self, geometries: Geometries) -> Geometries:
        """Return, for each of `geometries`, the union of the polygons that it intersects."""
        areas = np.full(len(geometries), shapely.Polygon(), dtype=object)
        indices, polygon_indices = self.tree.query(geometries, "intersects")
        unique_indices, starts = np.unique(indices, return_index=True)
        for index, group in zip(unique_indices, np.split(polygon_indices, starts)[1:], strict=True):
            areas[index] = shapely.union_all(self.polygons[group])
        return areas

    def subtract_from(self, geometries: Geometries) -> Geometries:
        areas = self.get_local_areas(geometries)
        is_affected = ~shapely.is_empty(areas)
        remainders = geometries.copy()
        remainders[is_affected] = shapely.difference(geometries[is_affected], areas[is_affected])
        return remainders

    def intersect_with(self, geometries: Geometries) -> Geometries:
        return np.asarray(shapely.intersection(geometries, self.get_local_areas(geometries)))


def buffer_lines(lines: Geometries, radius_m: float) -> Geometries:
    """Return the polygons of a `Zone` that reaches `radius_m` from `lines`."""
    segments = split_into_segments(shapely.simplify(lines, 3))
    return np.asarray(shapely.buffer(segments, radius_m, quad_segs=2))
