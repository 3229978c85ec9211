"""Recursive subdivision of the land between roads into town blocks and fields."""

import numpy as np
import shapely
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Floats, Geometries, Mask
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.roads import Road
from spokeway_dev.demo_region.settlements import Settlements


def subdivide_land(
    rng: Generator,
    landscape: Landscape,
    settlements: Settlements,
    roads: list[Road],
    density: Density,
) -> tuple[Geometries, list[Road]]:
    """Return the blocks, and the tracks, streets and alleys that separate them."""
    faces = find_faces(landscape, roads)
    blocks, cuts = [], []
    while len(faces):
        is_oversized = exceeds_max_area(rng, faces, settlements, density)
        blocks.append(faces[~is_oversized])
        faces = faces[is_oversized]
        curves, half_planes = create_cutters(rng, faces)
        lines, indices = geo.extract_lines(shapely.intersection(curves, faces))
        kinds = classify_cuts(shapely.area(faces)[indices], density)
        cuts += [Road(line, kind) for line, kind in zip(lines, kinds, strict=True)]
        halves = [shapely.intersection(faces, half_planes), shapely.difference(faces, half_planes)]
        faces = shapely.get_parts(np.concatenate(halves))
        faces = faces[shapely.area(faces) > 1]
    return np.concatenate(blocks), cuts


def find_faces(landscape: Landscape, roads: list[Road]) -> Geometries:
    """Return the dry polygons that roads and barriers enclose."""
    lines = [*(road.line for road in roads), *landscape.barriers, landscape.frame.exterior]
    faces = shapely.get_parts(shapely.polygonize(shapely.get_parts(shapely.union_all(lines))))
    wet_areas = np.concatenate([landscape.floodplains, landscape.lake_shores])
    wet_indices = shapely.STRtree(shapely.point_on_surface(faces)).query(wet_areas, "contains")[1]
    return np.delete(faces, wet_indices)


def exceeds_max_area(
    rng: Generator, faces: Geometries, settlements: Settlements, density: Density
) -> Mask:
    areas_m2 = shapely.area(faces)
    centers = shapely.get_coordinates(shapely.centroid(faces))
    _, relative_distances = settlements.locate(centers, margin_m=0.45 * np.sqrt(areas_m2))
    max_areas_m2 = np.select(
        [settlements.is_in_old_town(centers), relative_distances < 1],
        [density.max_old_town_block_area_m2, density.max_town_block_area_m2],
        density.max_field_area_m2,
    )
    return np.asarray(areas_m2 > max_areas_m2 * rng.uniform(0.7, 1.3, len(faces)))


def classify_cuts(face_areas_m2: Floats, density: Density) -> list[str]:
    is_track = face_areas_m2 > density.min_track_face_area_m2
    is_street = face_areas_m2 > density.min_street_face_area_m2
    return list(np.select([is_track, is_street], ["track", "street"], "alley").tolist())


def create_cutters(rng: Generator, faces: Geometries) -> tuple[Geometries, Geometries]:
    """Return a gentle curve across each face, and the polygon on one side of that curve."""
    count = len(faces)
    corners = shapely.get_coordinates(shapely.oriented_envelope(faces)).reshape(count, 5, 2)
    sides = np.stack([corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 1]], axis=1)
    # The random weight sometimes cuts lengthwise, which yields long residential streets.
    weighted_lengths = np.linalg.norm(sides, axis=2) * rng.uniform(0.75, 1.25, (count, 2))
    cut_side = weighted_lengths.argmax(axis=1)
    along, across = sides[np.arange(count), cut_side], sides[np.arange(count), 1 - cut_side]
    origins = shapely.get_coordinates(shapely.centroid(faces))
    origins += along * rng.uniform(-0.1, 0.1, (count, 1))

    fractions = np.concatenate([[-1.1], np.linspace(-0.6, 0.6, 13), [1.1]])
    bends = create_bends(rng, count, fractions)
    points = origins[:, None] + fractions[:, None] * across[:, None]
    points += bends[..., None] * geo.rotate_left(across)[:, None]
    far_corners = points[:, [-1, 0]] + 3 * along[:, None]
    half_planes = shapely.polygons(np.concatenate([points, far_corners], axis=1))
    return np.asarray(shapely.linestrings(points)), np.asarray(half_planes)


def create_bends(rng: Generator, count: int, fractions: Floats) -> Floats:
    """Return sideways offsets at `fractions`, relative to the length of the cut."""
    phases = rng.uniform(0, 2 * np.pi, (count, 1))
    waves = rng.normal(0, 0.045, (count, 1)) * np.sin(5 * fractions + phases)
    return np.asarray(waves + rng.normal(0, 0.05, (count, 1)) * fractions)
