"""Streams the street map's features from an OSM file."""

from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple, cast

import osmium
import shapely
from osmium.filter import IdFilter, KeyFilter, TagFilter
from osmium.osm import Node, Relation, Way

from spokeway.maps import classification
from spokeway.maps.classification import FeatureClass, Tags
from spokeway.maps.multipolygons import assemble_multipolygon

WKB_FACTORY = osmium.geom.WKBFactory()


class SourceFeature(NamedTuple):
    feature_class: FeatureClass
    name: str | None
    # Hex-encoded, in WGS 84. The area of a single way is given as its outline.
    wkb: str
    is_area: bool = False


class AreaRelation(NamedTuple):
    feature_class: FeatureClass
    name: str | None
    outer_way_ids: list[int]
    inner_way_ids: list[int]


def read_features(osm_path: Path) -> Iterator[SourceFeature]:
    node_filter = KeyFilter(*classification.POINT_RULES)
    node_filter.enable_for(osmium.osm.NODE)
    processor = (
        osmium.FileProcessor(osm_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(node_filter)
        .with_filter(KeyFilter(*classification.CLASSIFIED_KEYS))
    )
    for osm_object in processor:
        if isinstance(osm_object, Way):
            yield from read_way(osm_object)
        elif isinstance(osm_object, Node):
            yield from read_node(osm_object)
    assert processor.node_location_storage is not None
    yield from read_multipolygons(osm_path, processor.node_location_storage)


def read_node(node: Node) -> Iterator[SourceFeature]:
    tags = cast(Tags, node.tags)
    if feature_class := classification.classify_point(tags):
        yield SourceFeature(feature_class, tags["name"], WKB_FACTORY.create_point(node))


def read_way(way: Way) -> Iterator[SourceFeature]:
    # Lookups in the tag list are several times faster than copying it into a dict.
    tags = cast(Tags, way.tags)
    area_class = classification.classify_area(tags) if way.is_closed() else None
    feature_class = area_class or classification.classify_line(tags)
    if feature_class and (wkb := encode_way(way)):
        yield SourceFeature(feature_class, tags.get("name"), wkb, is_area=area_class is not None)


def encode_way(way: Way) -> str | None:
    """Return the line through those nodes of `way` that the file holds, or None below two."""
    try:
        return WKB_FACTORY.create_linestring(way)
    except (osmium.InvalidLocationError, RuntimeError):
        points = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
        return shapely.LineString(points).wkb_hex if len(set(points)) > 1 else None


def read_multipolygons(
    osm_path: Path, locations: osmium.index.LocationTable
) -> Iterator[SourceFeature]:
    """osmium's own assembler is not used, because it drops a relation that lacks one member."""
    relations = list(read_area_relations(osm_path))
    member_ids = [
        way_id
        for relation in relations
        for way_id in relation.outer_way_ids + relation.inner_way_ids
    ]
    location_handler = osmium.NodeLocationsForWays(locations)
    location_handler.ignore_errors()
    member_ways = (
        osmium.FileProcessor(osm_path, osmium.osm.WAY)
        .with_filter(IdFilter(member_ids))
        .with_filter(location_handler)
    )
    wkb_by_way_id = {way.id: encode_way(cast(Way, way)) for way in member_ways}

    def get_lines(way_ids: list[int]) -> list[shapely.LineString]:
        member_wkbs = filter(None, map(wkb_by_way_id.get, way_ids))
        return [cast(shapely.LineString, shapely.from_wkb(wkb)) for wkb in member_wkbs]

    for feature_class, name, outer_way_ids, inner_way_ids in relations:
        area = assemble_multipolygon(get_lines(outer_way_ids), get_lines(inner_way_ids))
        if not area.is_empty:
            yield SourceFeature(feature_class, name, area.wkb_hex, is_area=True)


def read_area_relations(osm_path: Path) -> Iterator[AreaRelation]:
    processor = osmium.FileProcessor(osm_path, osmium.osm.RELATION)
    for osm_object in processor.with_filter(TagFilter(("type", "multipolygon"))):
        relation = cast(Relation, osm_object)
        tags = cast(Tags, relation.tags)
        if feature_class := classification.classify_area(tags):
            roles = {member.ref: member.role for member in relation.members if member.type == "w"}
            yield AreaRelation(
                feature_class,
                tags.get("name"),
                outer_way_ids=[way_id for way_id, role in roles.items() if role != "inner"],
                inner_way_ids=[way_id for way_id, role in roles.items() if role == "inner"],
            )
