"""What kind of way OSM tags describe."""

from typing import NamedTuple

from spokeway.routing.attributes import Access, Surface, WayClass
from spokeway.routing.build.access_tags import (
    CYCLEWAY_KEYS,
    PERMITTING_VALUES,
    Tags,
    is_roundabout,
    parse_directed_access,
)

# Other values, such as motorway, construction and proposed, are never ridden.
CLASS_BY_HIGHWAY = {
    "cycleway": WayClass.CYCLEWAY,
    "path": WayClass.PATH,
    "track": WayClass.PATH,
    "living_street": WayClass.QUIET_ROAD,
    "residential": WayClass.QUIET_ROAD,
    "road": WayClass.QUIET_ROAD,
    "unclassified": WayClass.QUIET_ROAD,
    "service": WayClass.SERVICE_ROAD,
    "tertiary": WayClass.BUSY_ROAD,
    "secondary": WayClass.MAIN_ROAD,
    "primary": WayClass.MAIN_ROAD,
    "trunk": WayClass.TRUNK_ROAD,
    "bridleway": WayClass.PUSHING,
    "footway": WayClass.PUSHING,
    "pedestrian": WayClass.PUSHING,
    "steps": WayClass.STEPS,
}
BUSY_CLASSES = (WayClass.BUSY_ROAD, WayClass.MAIN_ROAD, WayClass.TRUNK_ROAD)
CALMED_SPEED_LIMITS = ("10", "15", "20", "30")
SURFACE_VALUES = {
    Surface.PAVED: "asphalt bricks chipseal concrete metal paved paving_stones tarmac wood",
    Surface.COBBLES: "cobblestone grass_paver sett unhewn_cobblestone",
    Surface.COMPACTED: "compacted fine_gravel shells grade2",
    Surface.LOOSE: "dirt earth grass gravel ground mud pebblestone rock sand soil unpaved "
    "woodchips grade3 grade4 grade5",
}
SURFACE_BY_VALUE = {
    value: surface for surface, values in SURFACE_VALUES.items() for value in values.split()
} | {"grade1": Surface.PAVED}


class WayAttributes(NamedTuple):
    way_class: WayClass
    surface: Surface
    forward_access: Access
    backward_access: Access
    is_roundabout: bool
    is_structure: bool
    is_local_network: bool


def parse_way(tags: Tags) -> WayAttributes | None:
    """Return None for a way that a bicycle may use in neither direction."""
    way_class = parse_way_class(tags)
    if way_class is None:
        return None
    accesses = parse_directed_access(tags)
    if min(accesses) is Access.FORBIDDEN:
        return None
    if way_class in (WayClass.PUSHING, WayClass.STEPS):
        # One-way rules do not bind a person on foot.
        accesses = (min(accesses), min(accesses))
    return WayAttributes(
        way_class,
        parse_surface(tags, way_class),
        *accesses,
        is_roundabout=is_roundabout(tags),
        is_structure=way_class is WayClass.FERRY or is_bridge_or_tunnel(tags),
        is_local_network=tags.get("lcn") == "yes",
    )


def parse_way_class(tags: Tags) -> WayClass | None:
    if tags.get("route") == "ferry":
        return WayClass.FERRY
    way_class = CLASS_BY_HIGHWAY.get(tags.get("highway", "").removesuffix("_link"))
    if way_class is None or tags.get("motorroad") == "yes":
        return None
    if way_class is WayClass.STEPS:
        return way_class
    bicycle = tags.get("bicycle")
    if bicycle == "dismount":
        return WayClass.PUSHING
    if way_class in BUSY_CLASSES:
        return parse_busy_road_class(tags, way_class)
    if way_class in (WayClass.PATH, WayClass.PUSHING) and bicycle in PERMITTING_VALUES:
        return WayClass.CYCLEWAY if bicycle in ("designated", "official") else WayClass.PATH
    return way_class


def parse_busy_road_class(tags: Tags, way_class: WayClass) -> WayClass:
    cycleways = {tags.get(key, "").removeprefix("opposite_") for key in CYCLEWAY_KEYS}
    if "track" in cycleways:
        return WayClass.CYCLEWAY
    if "lane" in cycleways:
        return WayClass.BUSY_ROAD_WITH_LANE
    if "yes" in (tags.get("bicycle_road"), tags.get("cyclestreet")):
        return WayClass.QUIET_ROAD
    if tags.get("maxspeed") in CALMED_SPEED_LIMITS:
        return WayClass.QUIET_ROAD if way_class is WayClass.BUSY_ROAD else WayClass.BUSY_ROAD
    return way_class


def parse_surface(tags: Tags, way_class: WayClass) -> Surface:
    for key in ("cycleway:surface", "surface", "tracktype"):
        # Values are refined after a colon (paving_stones:30) and listed with semicolons.
        value = tags.get(key, "").partition(";")[0].partition(":")[0]
        if value in SURFACE_BY_VALUE:
            return SURFACE_BY_VALUE[value]
    # Mappers omit the surface of roads and cycleways where it is paved.
    is_unknown = way_class in (WayClass.PATH, WayClass.PUSHING, WayClass.STEPS, WayClass.FERRY)
    return Surface.UNKNOWN if is_unknown else Surface.PAVED


def is_bridge_or_tunnel(tags: Tags) -> bool:
    is_tunnel = tags.get("tunnel", "no") not in ("no", "building_passage")
    return is_tunnel or tags.get("bridge", "no") != "no"
