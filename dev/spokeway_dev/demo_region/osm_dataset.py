"""Collects tagged geometries and writes them as an OSM file."""

import math
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm import mutable

from spokeway.region.bounding_box import METERS_PER_DEGREE
from spokeway_dev.demo_region.geometry import Floats, Geometries, Indices, Tags

CENTER_LAT = 51.5
CENTER_LON = 7.2
NODE_PRECISION_M = 0.1
Member = tuple[str, int, str]


def to_lon_lat(points: Floats) -> Floats:
    meters_per_degree = METERS_PER_DEGREE * np.array([math.cos(math.radians(CENTER_LAT)), 1])
    return np.asarray(points / meters_per_degree + [CENTER_LON, CENTER_LAT])


class OsmDataset:
    """Points that are equal at NODE_PRECISION_M become one OSM node."""

    def __init__(self) -> None:
        self.tagged_points: list[Floats] = []
        self.point_tags: list[Tags] = []
        self.way_points: list[Floats] = []
        self.way_point_counts: list[int] = []
        self.way_tags: list[Tags] = []
        self.relations: list[tuple[list[Member], Tags]] = []

    def add_node(self, point: Floats, tags: Tags) -> None:
        self.tagged_points.append(point)
        self.point_tags.append(tags)

    def add_ways(self, geometries: Geometries, tags: list[Tags]) -> Indices:
        """Add lines or polygons without holes, and return their way ids."""
        first_id = len(self.way_tags) + 1
        self.way_points.append(shapely.get_coordinates(geometries))
        self.way_point_counts += shapely.get_num_coordinates(geometries).tolist()
        self.way_tags += tags
        return np.arange(first_id, first_id + len(geometries))

    def add_area(self, area: shapely.Geometry, tags: Tags) -> None:
        for polygon in shapely.get_parts(area):
            if polygon.area == 0:
                continue
            rings = shapely.get_rings(polygon)
            if len(rings) == 1:
                self.add_ways(rings, [tags])
                continue
            outer_id, *inner_ids = self.add_ways(rings, [{}] * len(rings)).tolist()
            members = [("w", outer_id, "outer"), *(("w", way_id, "inner") for way_id in inner_ids)]
            self.add_relation(members, {"type": "multipolygon", **tags})

    def add_relation(self, members: list[Member], tags: Tags) -> None:
        self.relations.append((members, tags))

    def write_pbf(self, path: Path) -> None:
        points = np.concatenate([np.array(self.tagged_points), *self.way_points])
        cells = np.rint(points / NODE_PRECISION_M).astype(np.int32)
        _, first_indices, node_indices = np.unique(
            cells.view(np.int64).ravel(), return_index=True, return_inverse=True
        )
        node_ids = node_indices + 1
        tagged_count = len(self.point_tags)
        tags_by_node_id: dict[int, Tags] = {}
        for node_id, tags in zip(node_ids[:tagged_count].tolist(), self.point_tags, strict=True):
            tags_by_node_id.setdefault(node_id, {}).update(tags)

        with osmium.SimpleWriter(path, overwrite=True) as writer:
            # The writer copies its argument, so one object serves every node.
            node = mutable.Node()
            for node_id, (lon, lat) in enumerate(iterate_locations(points[first_indices]), 1):
                node.id, node.location = node_id, (lon, lat)
                node.tags = tags_by_node_id.get(node_id)
                writer.add_node(node)
            start = tagged_count
            for index, point_count in enumerate(self.way_point_counts):
                way_nodes = node_ids[start : start + point_count].tolist()
                writer.add_way(
                    mutable.Way(id=index + 1, nodes=way_nodes, tags=self.way_tags[index])
                )
                start += point_count
            for relation_id, (members, tags) in enumerate(self.relations, 1):
                writer.add_relation(mutable.Relation(id=relation_id, members=members, tags=tags))


def iterate_locations(points: Floats, batch_size: int = 100_000) -> Iterator[list[float]]:
    for start in range(0, len(points), batch_size):
        yield from to_lon_lat(points[start : start + batch_size]).tolist()
