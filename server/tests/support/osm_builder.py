"""Small OSM regions for tests, in meters east and north of an origin."""

import numpy as np
import osmium
import rasterio
from osmium.osm import mutable
from rasterio.transform import from_bounds

from spokeway.region.bounding_box import METERS_PER_DEGREE, BoundingBox

ORIGIN_LAT = 51.5
ORIGIN_LON = 7.0
BOUNDING_BOX = BoundingBox(west=6.6, south=51.25, east=7.4, north=51.75)


def to_position(x_m, y_m):
    return {
        "lat": ORIGIN_LAT + y_m / METERS_PER_DEGREE,
        "lon": ORIGIN_LON + x_m / BOUNDING_BOX.meters_per_degree_lon,
    }


class OsmBuilder:
    """Collects OSM objects. Points are `(x_m, y_m)`; equal points are one OSM node."""

    def __init__(self):
        self.nodes = {}
        self.ways = []
        self.relations = []
        self.get_elevation_m = None

    def add_node(self, point, tags=None):
        position = to_position(*point)
        node = self.nodes.setdefault(
            tuple(point),
            mutable.Node(
                id=len(self.nodes) + 1, location=(position["lon"], position["lat"]), tags={}
            ),
        )
        node.tags.update(tags or {})
        return node.id

    def add_way(self, points, tags):
        node_ids = [self.add_node(point) for point in points]
        self.ways.append(mutable.Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags))
        return len(self.ways)

    def add_relation(self, members, tags):
        """`members` are `(type, id, role)` with type "n", "w" or "r"."""
        relation_id = len(self.relations) + 1
        self.relations.append(mutable.Relation(id=relation_id, members=members, tags=tags))
        return relation_id

    def set_terrain(self, get_elevation_m):
        """`get_elevation_m(x_m, y_m)` receives and returns numpy arrays."""
        self.get_elevation_m = get_elevation_m

    def write_region(self, directory, extra_toml=""):
        """Write the OSM file, the raster and region.toml; return the path of region.toml."""
        if not any("highway" in way.tags for way in self.ways):
            # The import refuses a region without ways.
            self.add_way([(-20_000, -20_000), (-19_900, -20_000)], {"highway": "residential"})
        directory.mkdir(parents=True, exist_ok=True)
        with osmium.SimpleWriter(directory / "map.osm.pbf", overwrite=True) as writer:
            for osm_object in [*self.nodes.values(), *self.ways, *self.relations]:
                writer.add(osm_object)
        if self.get_elevation_m:
            self.write_raster(directory / "elevation.tif")
        box = BOUNDING_BOX
        config_path = directory / "region.toml"
        config_path.write_text(
            'name = "Test region"\n'
            'timezone = "Europe/Berlin"\n'
            f"bounding_box = {{ west = {box.west}, south = {box.south}, "
            f"east = {box.east}, north = {box.north} }}\n"
            'osm_source = "map.osm.pbf"\n'
            f"elevation_sources = {['elevation.tif'] if self.get_elevation_m else []}\n"
            f"{extra_toml}"
        )
        return config_path

    def write_raster(self, path, pixel_m=30, margin_m=990):
        points = np.array(list(self.nodes))
        minimum, maximum = points.min(axis=0) - margin_m, points.max(axis=0) + margin_m
        width, height = np.ceil((maximum - minimum) / pixel_m).astype(int)
        x_m, y_m = np.meshgrid(
            minimum[0] + (np.arange(width) + 0.5) * pixel_m,
            minimum[1] + (np.arange(height)[::-1] + 0.5) * pixel_m,
        )
        south_west = to_position(*minimum)
        north_east = to_position(minimum[0] + width * pixel_m, minimum[1] + height * pixel_m)
        bounds = south_west["lon"], south_west["lat"], north_east["lon"], north_east["lat"]
        with rasterio.open(
            path,
            "w",
            driver="GTiff",
            width=width,
            height=height,
            count=1,
            dtype="float32",
            crs="EPSG:4326",
            transform=from_bounds(*bounds, width, height),
        ) as raster:
            raster.write(self.get_elevation_m(x_m, y_m).astype("float32"), 1)
