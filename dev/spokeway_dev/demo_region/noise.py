"""Smooth random fields and shapes."""

import numpy as np
import shapely
from numpy.random import Generator
from scipy import ndimage

from spokeway_dev.demo_region.geometry import Floats, Geometries, to_unit_vectors

LATTICE_SIZE = 128
OCTAVE_FREQUENCY_RATIO = 2.3
OCTAVE_AMPLITUDE_RATIO = 0.45


class Noise:
    """Smooth two-dimensional noise with a standard deviation of about 1."""

    def __init__(self, rng: Generator, feature_size_m: float, octave_count: int = 1) -> None:
        self.feature_size_m = feature_size_m
        self.lattices = rng.normal(0, 2, (octave_count, LATTICE_SIZE, LATTICE_SIZE))

    def sample(self, points: Floats) -> Floats:
        values = np.zeros(len(points))
        for octave, lattice in enumerate(self.lattices):
            coordinates = points.T * OCTAVE_FREQUENCY_RATIO**octave / self.feature_size_m
            values += OCTAVE_AMPLITUDE_RATIO**octave * ndimage.map_coordinates(
                lattice, coordinates, mode="grid-wrap", prefilter=False
            )
        return values


def warp_geometries(
    rng: Generator, geometries: Geometries, feature_size_m: float, amplitude_m: float
) -> Geometries:
    """Bend `geometries` by one displacement field, so that shared points stay shared."""
    noises = [Noise(rng, feature_size_m, octave_count=2) for _ in "xy"]
    return shapely.transform(
        shapely.segmentize(geometries, feature_size_m / 8),
        lambda points: points + amplitude_m * np.column_stack([n.sample(points) for n in noises]),
    )


def create_blob(
    rng: Generator, center: Floats, radius_m: float, roughness: float
) -> shapely.Polygon:
    """Return a star-shaped polygon whose radius varies by about the fraction `roughness`."""
    angles = np.linspace(0, 2 * np.pi, 72, endpoint=False)
    harmonics = sum(np.sin(n * angles + rng.uniform(0, 7)) * (2 / n) ** 1.5 for n in range(2, 8))
    radii_m = radius_m * np.exp(roughness * harmonics)
    return shapely.Polygon(center + radii_m[:, None] * to_unit_vectors(angles))
