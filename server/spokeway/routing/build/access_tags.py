"""Where, and in which direction, OSM tags permit a bicycle."""

from collections.abc import Mapping

from spokeway.routing.attributes import Access

Tags = Mapping[str, str]

PERMITTING_VALUES = {"yes", "designated", "official", "permissive", "destination", "allowed"}
ACCESS_BY_VALUE = {
    **dict.fromkeys([*PERMITTING_VALUES, "dismount", "optional_sidepath"], Access.ALLOWED),
    **dict.fromkeys(
        ["private", "customers", "delivery", "permit", "restricted", "agricultural", "forestry"],
        Access.PRIVATE,
    ),
    **dict.fromkeys(["no", "military", "emergency"], Access.FORBIDDEN),
    "use_sidepath": Access.SIDEPATH,
}
CYCLEWAY_KEYS = ("cycleway", "cycleway:left", "cycleway:right", "cycleway:both")
IMPASSABLE_BARRIERS = {"fence", "full-height_turnstile", "stile", "turnstile", "wall"}


def parse_access(tags: Tags) -> Access:
    """The most specific key with a known value decides. Of several values, the lowest does."""
    for key in ("bicycle", "vehicle", "access"):
        values = [value.strip() for value in tags.get(key, "").split(";")]
        if accesses := [ACCESS_BY_VALUE[value] for value in values if value in ACCESS_BY_VALUE]:
            return min(accesses)
    return Access.ALLOWED


def parse_directed_access(tags: Tags) -> tuple[Access, Access]:
    """Return the access along and against the way's own direction."""
    access = parse_access(tags)
    oneway = parse_bicycle_oneway(tags)
    forward = Access.FORBIDDEN if oneway == "-1" else access
    backward = Access.FORBIDDEN if oneway in ("yes", "true", "1") else access
    return (
        apply_directed_tag(tags.get("bicycle:forward", ""), forward),
        apply_directed_tag(tags.get("bicycle:backward", ""), backward),
    )


def apply_directed_tag(value: str, access: Access) -> Access:
    if value in PERMITTING_VALUES:
        return Access.ALLOWED
    return max(access, ACCESS_BY_VALUE.get(value, access))


def parse_bicycle_oneway(tags: Tags) -> str:
    if "oneway:bicycle" in tags:
        return tags["oneway:bicycle"]
    oneway = tags.get("oneway", "yes" if is_roundabout(tags) else "no")
    return "no" if oneway == "no" or has_contraflow_cycleway(tags, oneway) else oneway


def has_contraflow_cycleway(tags: Tags, oneway: str) -> bool:
    contraflow_values = ("no", "yes" if oneway == "-1" else "-1")
    return any(
        tags.get(key, "").startswith("opposite") or tags.get(f"{key}:oneway") in contraflow_values
        for key in CYCLEWAY_KEYS
    )


def is_roundabout(tags: Tags) -> bool:
    return tags.get("junction") in ("roundabout", "circular")


def is_blocking_barrier(tags: Tags) -> bool:
    if "barrier" not in tags or tags.get("bicycle") in PERMITTING_VALUES:
        return False
    return (
        tags["barrier"] in IMPASSABLE_BARRIERS
        or tags.get("locked") == "yes"
        or parse_access(tags) >= Access.PRIVATE
    )
