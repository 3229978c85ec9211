"""Cycle networks and numbered nodes in OSM tags."""

import re

from spokeway.routing.attributes import Network
from spokeway.routing.build.access_tags import Tags

CONNECTION_LABEL = re.compile(r"(?<![\w-])\d{1,3}\s*[-–]\s*\d{1,3}(?![\w-])")
NODE_NUMBER = re.compile(r"[0-9]{1,4}")


def parse_relation_network(tags: Tags) -> Network:
    if tags.get("route") != "bicycle" or tags.get("state") == "proposed":
        return Network.NONE
    if "no" in (tags.get("signposted"), tags.get("signed")):
        return Network.NONE
    if "network:type" in tags:
        is_connection = tags["network:type"] == "node_network"
    else:
        is_connection = tags.get("network") == "rcn" and any(
            CONNECTION_LABEL.search(tags.get(key, "")) for key in ("ref", "note")
        )
    return Network.TOURIST if is_connection else Network.SIGNPOSTED


def parse_node_number(tags: Tags) -> int | None:
    reference = tags.get("rcn_ref", "").strip()
    if tags.get("state") == "proposed" or not NODE_NUMBER.fullmatch(reference):
        return None
    return int(reference)
