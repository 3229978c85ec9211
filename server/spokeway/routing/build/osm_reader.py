"""One streaming pass over the OSM file that collects what routing needs in compact arrays."""

from array import array
from collections import defaultdict
from dataclasses import dataclass, field
from pathlib import Path

import osmium
from osmium.filter import KeyFilter, TagFilter

from spokeway.region.bounding_box import BoundingBox
from spokeway.routing.attributes import Network
from spokeway.routing.build.access_tags import is_blocking_barrier
from spokeway.routing.build.network_tags import parse_node_number, parse_relation_network
from spokeway.routing.build.way_tags import parse_way

# A way that starts farther than this from the clip box is skipped without reading its points.
MAX_WAY_EXTENT_M = 20_000


@dataclass(frozen=True)
class NumberedPoint:
    osm_id: int
    number: int
    lat: float
    lon: float


def create_integer_array() -> "array[int]":
    return array("q")


@dataclass
class OsmData:
    way_ids: "array[int]" = field(default_factory=create_integer_array)
    way_point_counts: "array[int]" = field(default_factory=create_integer_array)
    way_names: "array[int]" = field(default_factory=create_integer_array)
    # Consecutive WayAttributes tuples.
    way_attributes: "array[int]" = field(default_factory=lambda: array("B"))
    # Consecutive (node id, lon, lat), in units of 1e-7 degrees. A missing node is out of range.
    way_points: "array[int]" = field(default_factory=create_integer_array)
    name_indices: dict[str, int] = field(default_factory=lambda: {"": 0})
    barrier_node_ids: list[int] = field(default_factory=list)
    numbered_points: list[NumberedPoint] = field(default_factory=list)
    # Keyed by (network, whether the membership applies against the way's direction).
    network_way_ids: dict[tuple[Network, bool], list[int]] = field(
        default_factory=lambda: defaultdict(list)
    )
    tourist_member_node_ids: list[int] = field(default_factory=list)

    def add_node(self, node: osmium.osm.Node) -> None:
        tags = dict(node.tags)
        if is_blocking_barrier(tags):
            self.barrier_node_ids.append(node.id)
        if (number := parse_node_number(tags)) is not None:
            self.numbered_points.append(NumberedPoint(node.id, number, node.lat, node.lon))

    def add_way(self, way: osmium.osm.Way) -> None:
        tags = dict(way.tags)
        attributes = parse_way(tags)
        if attributes is None:
            return
        name = tags.get("name") or tags.get("ref", "")
        self.way_ids.append(way.id)
        self.way_point_counts.append(len(way.nodes))
        self.way_names.append(self.name_indices.setdefault(name, len(self.name_indices)))
        self.way_attributes.extend(attributes)
        for node in way.nodes:
            self.way_points.extend((node.ref, node.x, node.y))

    def add_relation(self, relation: osmium.osm.Relation) -> None:
        network = parse_relation_network(dict(relation.tags))
        for member in relation.members:
            if member.type == "n" and network is Network.TOURIST:
                self.tourist_member_node_ids.append(member.ref)
            if member.type == "w" and member.role != "backward":
                self.network_way_ids[network, False].append(member.ref)
            if member.type == "w" and member.role != "forward":
                self.network_way_ids[network, True].append(member.ref)


def read_osm_data(osm_path: Path, clip_box: BoundingBox) -> OsmData:
    data = OsmData()
    start_box = clip_box.add_margin(MAX_WAY_EXTENT_M)
    processor = osmium.FileProcessor(osm_path).with_locations()
    for entity, tag_filter in (
        (osmium.osm.NODE, KeyFilter("barrier", "rcn_ref")),
        (osmium.osm.WAY, KeyFilter("highway", "route")),
        (osmium.osm.RELATION, TagFilter(("route", "bicycle"))),
    ):
        tag_filter.enable_for(entity)
        processor.with_filter(tag_filter)
    for osm_object in processor:
        if isinstance(osm_object, osmium.osm.Way):
            nodes = osm_object.nodes
            if len(nodes) > 1 and not is_outside(nodes[0].location, start_box):
                data.add_way(osm_object)
        elif isinstance(osm_object, osmium.osm.Node):
            if osm_object.location.valid() and not is_outside(osm_object.location, clip_box):
                data.add_node(osm_object)
        elif isinstance(osm_object, osmium.osm.Relation):
            data.add_relation(osm_object)
    return data


def is_outside(location: osmium.osm.Location, box: BoundingBox) -> bool:
    return location.valid() and not box.contains(lat=location.lat, lon=location.lon)
