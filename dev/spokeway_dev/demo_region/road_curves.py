"""Turns straight links into curves that are continuous in direction at their junctions."""

import itertools
from collections import defaultdict

import numpy as np
import shapely
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region.geometry import Floats, Geometries, Indices

PRIORITIES = {"primary": 3, "secondary": 2, "tertiary": 1, "lane": 0}
# The cosine of the sharpest angle between two links that still continue each other.
MAX_THROUGH_ANGLE_COSINE = 0.1


def create_curves(
    rng: Generator, junctions: Floats, endpoints: Indices, kinds: Geometries
) -> Geometries:
    """Return one cubic Bézier curve per link, with larger bends at lower priorities."""
    priorities = np.array([PRIORITIES[kind] for kind in kinds])
    ends = junctions[endpoints]
    spans = ends[:, 1] - ends[:, 0]
    handle_lengths_m = 0.3 * np.linalg.norm(spans, axis=1)[:, None, None]
    handles = ends + handle_lengths_m * compute_tangents(spans, endpoints, priorities)
    controls = np.stack([ends[:, 0], handles[:, 0], handles[:, 1], ends[:, 1]], axis=1)
    t = np.linspace(0, 1, 41)
    weights = np.column_stack([(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t**2 * (1 - t), t**3])
    waves = np.array([np.sin(n * np.pi * t) / n**1.2 for n in range(1, 7)]) * 4 * t * (1 - t)
    bends = rng.normal(0, 0.05, (len(spans), len(waves))) @ waves / (1 + priorities[:, None])
    points = weights @ controls + bends[..., None] * geo.rotate_left(spans)[:, None]
    return np.asarray(shapely.simplify(shapely.linestrings(points), 1.5))


def compute_tangents(spans: Floats, endpoints: Indices, priorities: Indices) -> Floats:
    """Return the direction in which each link leaves each of its two junctions.

    At a junction, the most important and straightest pairs of links get opposite directions.
    """
    tangents = geo.normalize_vectors(np.stack([spans, -spans], axis=1)).reshape(-1, 2)
    arms_by_junction = defaultdict(list)
    for arm, junction in enumerate(endpoints.ravel().tolist()):
        arms_by_junction[junction].append(arm)
    for arms in arms_by_junction.values():
        pairs = sorted(
            (-min(priorities[a // 2], priorities[b // 2]), tangents[a] @ tangents[b], a, b)
            for a, b in itertools.combinations(arms, 2)
        )
        unpaired_arms = set(arms)
        for _, cosine, first, second in pairs:
            if cosine < MAX_THROUGH_ANGLE_COSINE and {first, second} <= unpaired_arms:
                unpaired_arms -= {first, second}
                tangents[first] = geo.normalize_vectors(tangents[first] - tangents[second])
                tangents[second] = -tangents[first]
    return tangents.reshape(-1, 2, 2)
