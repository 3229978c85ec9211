"""OSM tags for the edges of the street graph."""

from collections import defaultdict
from collections.abc import Iterator

import numpy as np
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region import names
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Tags
from spokeway_dev.demo_region.landscape import Landscape
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.street_graph import StreetGraph
from spokeway_dev.demo_region.terrain import Terrain

MAIN_ROAD_KINDS = ("primary", "secondary", "tertiary")
UNNAMED_KINDS = ("track", "waterside", "park", "alley")
FIXED_NAMES = {"ring": "Stadtring", "rail_trail": "Alte Kohlenbahn"}


def create_street_tags(
    rng: Generator,
    graph: StreetGraph,
    landscape: Landscape,
    settlements: Settlements,
    terrain: Terrain,
    parks: geo.Geometries,
    density: Density,
) -> list[Tags]:
    is_old_town = settlements.is_in_old_town(graph.midpoints)
    is_old_town &= ~np.isin(graph.kinds, ["ring", "alley"])
    kinds = np.where(is_old_town, "old_town", graph.kinds)
    kinds[(kinds == "lane") & graph.is_built_up] = "collector"
    left_is_park, right_is_park = (
        geo.is_inside(graph.get_roadside_points(offset_m), parks) for offset_m in (5, -5)
    )
    kinds[np.isin(kinds, ["street", "collector"]) & left_is_park & right_is_park] = "park"
    choices = {
        kind: [tags for weight, tags in variants for _ in range(weight)]
        for kind, variants in density.street_variants.items()
    }
    draws = rng.random(graph.road_indices.max() + 1)[graph.road_indices]
    street_tags = [
        {"surface": "asphalt", **choices[kind][int(draw * len(choices[kind]))]}
        for kind, draw in zip(kinds, draws, strict=True)
    ]
    add_names(rng, street_tags, graph, kinds, settlements)
    for index in np.flatnonzero(graph.is_bridge):
        street_tags[index] |= {"bridge": "yes", "layer": "1"}
    add_ferries(street_tags, graph, landscape)
    add_tunnels(street_tags, graph, terrain)
    add_restrictions(rng, street_tags, graph)
    return street_tags


def add_names(
    rng: Generator,
    street_tags: list[Tags],
    graph: StreetGraph,
    kinds: geo.Geometries,
    settlements: Settlements,
) -> None:
    """Name each road once per municipality, and main roads after where they lead."""
    pools: dict[bool, dict[int, Iterator[str]]] = {
        True: defaultdict(lambda: names.iterate_old_town_street_names(rng)),
        False: defaultdict(lambda: names.iterate_street_names(rng)),
    }
    towns = settlements.find_municipalities(graph.midpoints).tolist()
    destinations = settlements.find_destinations(graph.midpoints)
    road_names: dict[tuple[int, int, bool], str] = {}
    for index, (kind, town) in enumerate(zip(kinds, towns, strict=True)):
        is_old_town = kind == "old_town"
        key = (graph.road_indices[index], town, is_old_town)
        if kind in UNNAMED_KINDS:
            continue
        if key not in road_names:
            if kind in MAIN_ROAD_KINDS:
                destination = settlements.items[destinations[index]]
                road_names[key] = f"{names.to_adjective(destination.name)} Straße"
            else:
                road_names[key] = FIXED_NAMES.get(kind) or next(pools[is_old_town][town])
        street_tags[index]["name"] = road_names[key]


def add_ferries(street_tags: list[Tags], graph: StreetGraph, landscape: Landscape) -> None:
    """Replace the minor bridge closest to the middle of each river with a ferry."""
    candidates = np.flatnonzero(graph.is_bridge & (graph.kinds == "lane"))
    for river in landscape.rivers:
        crossings = candidates[geo.is_near(graph.lines[candidates], geo.to_array([river]), 0)]
        if len(crossings):
            offsets = graph.midpoints[crossings] - river.centroid.coords[0]
            street_tags[crossings[np.linalg.norm(offsets, axis=1).argmin()]] = {
                "route": "ferry",
                "name": "Fahrradfähre",
                "bicycle": "yes",
                "foot": "yes",
                "motor_vehicle": "no",
            }


def add_tunnels(street_tags: list[Tags], graph: StreetGraph, terrain: Terrain) -> None:
    """Lead the rail trail through the highest hill on its line."""
    is_long = (graph.kinds == "rail_trail") & ~graph.is_bridge & (graph.lengths_m > 250)
    candidates = np.flatnonzero(is_long)
    if len(candidates):
        index = candidates[terrain.get_heights_m(graph.midpoints[candidates]).argmax()]
        street_tags[index] |= {"tunnel": "yes", "layer": "-1", "lit": "yes"}


def add_restrictions(rng: Generator, street_tags: list[Tags], graph: StreetGraph) -> None:
    """Turn a few short streets between two junctions into steps or strict one-ways."""
    is_between_junctions = (np.bincount(graph.endpoints.ravel())[graph.endpoints] > 2).all(axis=1)
    is_short = (graph.kinds == "street") & (graph.lengths_m > 40) & (graph.lengths_m < 90)
    candidates = rng.permutation(np.flatnonzero(is_short & is_between_junctions))
    selected = candidates[geo.select_spaced_points(graph.midpoints[candidates], 600)]
    for index in selected[::4]:
        street_tags[index] = {"highway": "steps", "surface": "paving_stones"}
    for index in selected[1::4]:
        street_tags[index]["oneway"] = "yes"
