"""From OSM tags to a subcategory and a rank."""

import re

from spokeway.places.categories import Subcategory
from spokeway.places.importing.features import Feature

MAX_RANK = 100
AMENITY_RANK = 10
MIN_PARK_AREA_M2 = 50_000
MIN_LANDMARK_HEIGHT_M = 50

# (key, values, subcategory, base rank). The first matching rule applies.
SIGHT_RULES: list[tuple[str, set[str], Subcategory, int]] = [
    ("historic", {"castle", "palace"}, Subcategory.CASTLE, 52),
    ("historic", {"fort", "manor"}, Subcategory.CASTLE, 40),
    (
        "historic",
        {"industrial", "mine", "mine_shaft", "factory", "smelter", "blast_furnace"},
        Subcategory.INDUSTRIAL_HERITAGE,
        45,
    ),
    ("tourism", {"museum"}, Subcategory.MUSEUM, 58),
    ("tourism", {"zoo", "aquarium"}, Subcategory.ZOO, 50),
    ("tourism", {"viewpoint"}, Subcategory.VIEWPOINT, 45),
    ("man_made", {"windmill", "watermill"}, Subcategory.MILL, 40),
    ("amenity", {"place_of_worship", "monastery"}, Subcategory.CHURCH, 35),
    ("historic", {"church", "monastery"}, Subcategory.CHURCH, 35),
    ("historic", {"monument"}, Subcategory.MONUMENT, 30),
    ("historic", {"memorial"}, Subcategory.MONUMENT, 10),
    ("historic", {"ruins", "city_gate", "tower", "aqueduct"}, Subcategory.HISTORIC_SITE, 35),
    ("historic", {"archaeological_site", "building", "bridge"}, Subcategory.HISTORIC_SITE, 25),
    ("leisure", {"nature_reserve"}, Subcategory.NATURE, 25),
    ("leisure", {"park", "garden"}, Subcategory.PARK, 20),
    ("tourism", {"artwork"}, Subcategory.ARTWORK, 10),
    ("tourism", {"theme_park"}, Subcategory.ATTRACTION, 42),
    ("tourism", {"attraction"}, Subcategory.ATTRACTION, 35),
]
INDUSTRIAL_STRUCTURES = {"mineshaft", "gasometer", "works", "kiln", "spoil_heap", "water_tower"}
# These are sights only with evidence that they are notable.
COMMON_SUBCATEGORIES = {Subcategory.CHURCH, Subcategory.PARK}
MINOR_MEMORIALS = {"plaque", "stolperstein"}

AMENITY_SUBCATEGORIES = {
    ("amenity", "drinking_water"): Subcategory.DRINKING_WATER,
    ("amenity", "toilets"): Subcategory.TOILETS,
    ("amenity", "bicycle_repair_station"): Subcategory.BIKE_REPAIR,
    ("shop", "bicycle"): Subcategory.BIKE_REPAIR,
    ("amenity", "cafe"): Subcategory.CAFE,
    ("amenity", "shelter"): Subcategory.SHELTER,
}


def classify_sight(feature: Feature) -> tuple[Subcategory, int] | None:
    """Return the subcategory and the rank, or None if `feature` is not a sight."""
    tags = feature.tags
    rule = find_sight_rule(tags)
    is_minor = tags.get("memorial", tags.get("memorial:type")) in MINOR_MEMORIALS
    # An enclosure or a ride is a part of the zoo or the park around it.
    is_part = "attraction" in tags and not has_encyclopedia_entry(tags)
    if rule is None or not feature.name or is_minor or is_part:
        return None
    subcategory, base_rank = rule
    notability = measure_notability(feature)
    if subcategory in COMMON_SUBCATEGORIES and notability < 10:
        return None
    return subcategory, max(0, min(base_rank + notability, MAX_RANK))


def find_sight_rule(tags: dict[str, str]) -> tuple[Subcategory, int] | None:
    is_preserved = "historic" in tags or "heritage" in tags or "tourism" in tags
    if tags.get("man_made") in INDUSTRIAL_STRUCTURES and is_preserved:
        return Subcategory.INDUSTRIAL_HERITAGE, 45
    for key, values, subcategory, base_rank in SIGHT_RULES:
        if tags.get(key) in values:
            return subcategory, base_rank
    return None


def measure_notability(feature: Feature) -> int:
    """Return the rank points for the attention that mappers and authorities gave a feature."""
    tags = feature.tags
    translation_count = sum(key.startswith("name:") for key in tags)
    return (
        18 * has_encyclopedia_entry(tags)
        + 17 * (tags.get("tourism") == "attraction")
        + 15 * (tags.get("heritage") == "1")  # World heritage
        + 12 * (tags.get("building") == "cathedral")
        + 10 * (feature.area_m2 >= MIN_PARK_AREA_M2)
        + 10 * (parse_height_m(tags) >= MIN_LANDMARK_HEIGHT_M)
        - 12 * (tags.get("ruins") == "yes")
        + 4 * ("heritage" in tags)
        + 3 * ("website" in tags)
        + 2 * ("opening_hours" in tags)
        + 2 * min(translation_count, 6)
    )


def parse_height_m(tags: dict[str, str]) -> int:
    match = re.match("[0-9]+", tags.get("height", ""))
    return int(match[0]) if match else 0


def has_encyclopedia_entry(tags: dict[str, str]) -> bool:
    return any(key == "wikidata" or key.startswith("wikipedia") for key in tags)


def classify_amenity(tags: dict[str, str]) -> Subcategory | None:
    if tags.get("access") in ("private", "no", "customers") or tags.get("drinking_water") == "no":
        return None
    if tags.get("shelter_type") == "public_transport" or tags.get("service:bicycle:repair") == "no":
        return None
    for (key, value), subcategory in AMENITY_SUBCATEGORIES.items():
        if tags.get(key) == value:
            return subcategory
    return None
