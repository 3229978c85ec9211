"""Sights and amenities, each beside a street in a setting that suits it."""

import itertools

import numpy as np
from numpy.random import Generator

from spokeway_dev.demo_region import geometry as geo
from spokeway_dev.demo_region import names
from spokeway_dev.demo_region.density import Density
from spokeway_dev.demo_region.geometry import Geometries, Mask, Tags
from spokeway_dev.demo_region.osm_dataset import OsmDataset
from spokeway_dev.demo_region.place_catalog import AMENITY_KINDS, SIGHT_KINDS, PlaceKind
from spokeway_dev.demo_region.settlements import Settlements
from spokeway_dev.demo_region.street_graph import StreetGraph
from spokeway_dev.demo_region.terrain import Terrain

ROADSIDE_OFFSET_M = 14
WORD_LISTS = {
    "surname": "surnames",
    "first_name": "first_names",
    "tree": "tree_words",
    "saint": "saints",
}


def add_places(
    rng: Generator,
    dataset: OsmDataset,
    graph: StreetGraph,
    is_network: Mask,
    settlements: Settlements,
    terrain: Terrain,
    blocks_by_land_use: dict[str, Geometries],
    density: Density,
) -> None:
    """Prefer the edges of the node network, so that tours pass sights."""
    sites = graph.get_roadside_points(ROADSIDE_OFFSET_M)
    settings = find_settings(sites, graph, settlements, terrain, blocks_by_land_use)
    heights_m = terrain.get_heights_m(sites)
    is_vacant = ~graph.is_bridge & (graph.lengths_m > 40)
    word_pools = {
        key: names.iterate_names(rng, names.WORDS[word_list], "")
        for key, word_list in WORD_LISTS.items()
    }
    for kind in SIGHT_KINDS + AMENITY_KINDS:
        candidates = rng.permutation(np.flatnonzero(settings[kind.setting] & is_vacant))
        if kind.setting == "hill":
            candidates = candidates[np.argsort(-heights_m[candidates])]
        candidates = candidates[np.argsort(~is_network[candidates], kind="stable")]
        spacing_m = density.place_spacing_factor * kind.spacing_m
        edges = candidates[geo.select_spaced_points(sites[candidates], spacing_m)]
        is_vacant[edges] = False
        nearest_indices, _ = settlements.locate(sites[edges])
        for edge, index, variant in zip(edges, nearest_indices, itertools.cycle(kind.variants)):
            place_name = settlements.items[index].name
            words = {key: next(pool) for key, pool in word_pools.items()}
            words |= {"place": place_name, "adjective": names.to_adjective(place_name)}
            dataset.add_node(sites[edge], create_place_tags(kind, variant, words))


def find_settings(
    sites: geo.Floats,
    graph: StreetGraph,
    settlements: Settlements,
    terrain: Terrain,
    blocks_by_land_use: dict[str, Geometries],
) -> dict[str, Mask]:
    """Return, for each setting, whether the site beside each edge lies in it."""
    heights_m = terrain.get_heights_m(sites)
    return {
        "waterside": graph.kinds == "waterside",
        "hill": ~graph.is_built_up & (heights_m > np.quantile(heights_m, 0.8)),
        "old_town": settlements.is_in_old_town(graph.midpoints),
        "center": np.asarray(settlements.tree.query(graph.midpoints)[0]) < 170,
        **{
            land_use: geo.is_inside(sites, blocks_by_land_use[land_use])
            for land_use in ("industrial", "park", "forest", "farmland")
        },
    }


def create_place_tags(kind: PlaceKind, variant: tuple[str, str], words: dict[str, str]) -> Tags:
    name, description = (text.format_map(words) for text in variant)
    texts = {"name": name, "description": description, "opening_hours": kind.opening_hours}
    return kind.tags | {key: text for key, text in texts.items() if text}
