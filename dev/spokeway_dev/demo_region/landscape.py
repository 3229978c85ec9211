"""Water, railways and motorways: the barriers that everything else is laid out around."""

import math
from dataclasses import dataclass
from functools import cached_property, partial

import numpy as np
import shapely
from numpy.random import Generator
from shapely.geometry.base import BaseGeometry

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.geometry import Geometries
from spokeway_dev.demo_region.noise import Noise, create_blob, warp_geometries
from spokeway_dev.demo_region.zone import Zone, buffer_lines

RIVER_HALF_WIDTH_M = 30
CANAL_HALF_WIDTH_M = 21
LAKE_SHORE_WIDTH_M = 45
VALLEY_ANGLE_DEG = 11
VALLEY_SPACING_M = 21_000


@dataclass(frozen=True)
class Landscape:
    frame: shapely.Polygon
    rivers: Geometries
    floodplains: Geometries
    streams: Geometries
    canals: Geometries
    lakes: Geometries
    railways: Geometries
    motorways: Geometries
    rail_trails: Geometries

    @cached_property
    def barriers(self) -> Geometries:
        return np.concatenate(
            [self.rivers, self.streams, self.canals, self.railways, self.motorways]
        )

    @cached_property
    def lake_shores(self) -> Geometries:
        return np.asarray(shapely.simplify(shapely.buffer(self.lakes, LAKE_SHORE_WIDTH_M), 2))

    @cached_property
    def water_zone(self) -> Zone:
        """Where a line that crosses a waterway is on a bridge."""
        return Zone(
            np.concatenate(
                [
                    buffer_lines(self.rivers, RIVER_HALF_WIDTH_M + 10),
                    buffer_lines(self.canals, CANAL_HALF_WIDTH_M + 10),
                    buffer_lines(self.streams, 11),
                ]
            )
        )

    @cached_property
    def bridge_zone(self) -> Zone:
        """Where a street is on a bridge."""
        land_barriers = [buffer_lines(self.railways, 18), buffer_lines(self.motorways, 32)]
        return Zone(np.concatenate([self.water_zone.polygons, *land_barriers]))


def create_landscape(rng: Generator, frame: shapely.Polygon) -> Landscape:
    create_curves = partial(create_parallel_curves, rng, frame)
    valleys = create_curves(VALLEY_ANGLE_DEG, 2_000, VALLEY_SPACING_M, 1_700)
    rivers = clip_lines(geo.to_array([add_meanders(rng, axis, 210) for axis in valleys]), frame)
    canals = clip_lines(create_curves(VALLEY_ANGLE_DEG, 13_000, 3 * VALLEY_SPACING_M, 600), frame)
    railways = [create_curves(-24, -1_500, 48_000, 900), create_curves(64, 9_000, 36_000, 900)]
    motorways = [create_curves(104, -7_500, 42_000, 1_100), create_curves(-9, -13_000, 70_000, 800)]
    rail_lines = clip_lines(np.concatenate(railways), frame)
    motorway_lines = clip_lines(np.concatenate(motorways), frame)
    rail_trails = clip_lines(create_curves(52, -4_500, 60_000, 1_100), frame)
    streams = create_streams(rng, frame, rivers, canals)
    lines = np.concatenate([rivers, canals, streams, rail_lines, motorway_lines, rail_trails])
    floodplains = shapely.buffer(shapely.buffer(shapely.simplify(rivers, 5), 620), -520)
    return Landscape(
        frame=frame,
        rivers=rivers,
        floodplains=shapely.simplify(floodplains, 3),
        streams=streams,
        canals=canals,
        lakes=create_lakes(rng, frame, lines),
        railways=rail_lines,
        motorways=motorway_lines,
        rail_trails=rail_trails,
    )


def clip_lines(lines: Geometries, frame: shapely.Polygon) -> Geometries:
    return geo.extract_lines(shapely.intersection(lines, frame))[0]


def create_parallel_curves(
    rng: Generator,
    frame: shapely.Polygon,
    angle_deg: float,
    offset_m: float,
    spacing_m: float,
    amplitude_m: float,
) -> Geometries:
    """Return curves across `frame`, the first passing `offset_m` to the left of its center."""
    half_length_m = math.hypot(*frame.bounds[2:]) + 3_000
    direction = geo.to_unit_vectors(np.radians([angle_deg]))
    normal = geo.rotate_left(direction)
    noise = Noise(rng, 5_500)
    repeat_count = math.ceil(half_length_m / spacing_m)
    curves = []
    for index in range(-repeat_count, repeat_count + 1):
        axis = np.arange(-half_length_m, half_length_m, 150)[:, None] * direction
        axis = axis + (offset_m + index * spacing_m) * normal
        curves.append(shapely.LineString(axis + amplitude_m * noise.sample(axis)[:, None] * normal))
    return geo.to_array([curve for curve in curves if curve.intersects(frame)])


def add_meanders(rng: Generator, axis: shapely.LineString, amplitude_m: float) -> BaseGeometry:
    step_m = max(amplitude_m / 6, 22)
    points = shapely.get_coordinates(shapely.segmentize(axis, step_m))
    steps = np.asarray(np.gradient(points, axis=0))
    step_lengths_m = np.linalg.norm(steps, axis=1)
    tangents = np.stack(
        [np.convolve(np.pad(s, 10, "edge"), np.hanning(21), "valid") for s in steps.T], axis=1
    )
    tangents = geo.normalize_vectors(tangents)
    wavelengths_m = 7.5 * amplitude_m * np.exp(0.35 * Noise(rng, 5 * amplitude_m).sample(points))
    phases = np.cumsum(2 * np.pi * step_lengths_m / wavelengths_m)
    strengths = 0.5 + 0.5 * np.tanh(Noise(rng, 7 * amplitude_m).sample(points))
    sideways_m = 1.7 * amplitude_m * strengths * np.sin(phases)
    # Advancing faster at the apexes rounds a sine wave into loops.
    forward_m = -0.065 * wavelengths_m * strengths * np.sin(2 * phases)
    offsets = sideways_m[:, None] * geo.rotate_left(tangents) + forward_m[:, None] * tangents
    return shapely.LineString(points + offsets).simplify(1.5)


def create_streams(
    rng: Generator, frame: shapely.Polygon, rivers: Geometries, canals: Geometries
) -> Geometries:
    """Return tributaries, each from a spring to the first river or canal that it meets."""
    mouths = shapely.get_coordinates(shapely.segmentize(rivers, 500))
    mouths = rng.permutation(mouths)
    mouths = mouths[geo.select_spaced_points(mouths, 3_400)]
    angles_deg = VALLEY_ANGLE_DEG + rng.choice([-70, 70], len(mouths))
    directions = geo.to_unit_vectors(np.radians(angles_deg + rng.normal(0, 9, len(mouths))))
    springs = mouths + directions * rng.uniform(3_500, 9_500, (len(mouths), 1))
    axes = np.asarray(shapely.linestrings(np.stack([springs, mouths - 1_500 * directions], axis=1)))
    receivers = shapely.multilinestrings(np.concatenate([rivers, canals]))
    streams: list[shapely.Geometry] = []
    for axis in warp_geometries(rng, axes, 1_700, 330):
        line = add_meanders(rng, axis, 34)
        stream = shapely.get_parts(line.difference(receivers))[0]
        is_joined = 1_500 < stream.length < line.length - 1
        if is_joined and not shapely.dwithin(stream, geo.to_array(streams), 600).any():
            streams.append(stream)
    return clip_lines(geo.to_array(streams), frame)


def create_lakes(rng: Generator, frame: shapely.Polygon, lines: Geometries) -> Geometries:
    centers = geo.sample_points(rng, frame.buffer(-1_500), 0.1)
    radii_m = np.sort(110 + 800 * rng.random(len(centers)) ** 9)[::-1]
    surroundings = shapely.buffer(geo.to_points(centers), 2.2 * radii_m + 350)
    is_clear = ~geo.is_near(surroundings, geo.split_into_segments(lines), 0)
    centers, radii_m = centers[is_clear], radii_m[is_clear]
    indices = geo.select_spaced_points(centers, 7_500)
    lakes = geo.to_array([create_blob(rng, centers[i], radii_m[i], 0.42) for i in indices])
    return warp_geometries(rng, lakes, 380, 36)
