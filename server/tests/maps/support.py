import mapbox_vector_tile
import shapely

from spokeway.maps.tiles import Tile
from tests.support.osm_builder import to_position


def build_square(size_m, center=(0, 0)):
    x, y, half = *center, size_m / 2
    corners = [
        (x - half, y - half),
        (x + half, y - half),
        (x + half, y + half),
        (x - half, y + half),
    ]
    return [*corners, corners[0]]


def get_tile_url(client, zoom, point=(0, 0)):
    url_template = client.get("/map/tiles.json").json["tiles"][0]
    return url_template.format(**vars(Tile.from_position(zoom, **to_position(*point))))


def fetch_features(client, zoom, layer):
    """The features of one layer in the tile that holds the test region's origin."""
    layers = mapbox_vector_tile.decode(client.get(get_tile_url(client, zoom)).data)
    return layers.get(layer, {"features": []})["features"]


def fetch_properties(client, zoom, layer):
    return [feature["properties"] for feature in fetch_features(client, zoom, layer)]


def to_point(x_m, y_m):
    position = to_position(x_m, y_m)
    return shapely.Point(position["lon"], position["lat"])
