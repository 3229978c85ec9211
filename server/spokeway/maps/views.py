"""Resources that map libraries fetch themselves, and that the OpenAPI file therefore omits."""

from http import HTTPStatus
from pathlib import Path

from flask import Blueprint, abort, jsonify, request
from werkzeug import Response

from spokeway.maps import tiles
from spokeway.maps.models import MAX_TILE_ZOOM, MIN_TILE_ZOOM
from spokeway.region.service import get_current_region
from spokeway.responses import build_precompressed_response

STYLES_DIRECTORY = Path(__file__).parent / "styles"
GLYPHS_DIRECTORY = Path(__file__).parent / "glyphs"
FONT_NAMES = {path.name for path in GLYPHS_DIRECTORY.iterdir() if path.is_dir()}
ATTRIBUTION = '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>'

TILE_MIMETYPE = "application/vnd.mapbox-vector-tile"
TILE_CACHE_CONTROL = "public, max-age=3600"
GLYPH_CACHE_CONTROL = "public, max-age=604800"
METADATA_CACHE_CONTROL = "public, max-age=300"

blueprint = Blueprint("maps", __name__, url_prefix="/map")


@blueprint.get("/styles/<any(light, dark):color_scheme>.json")
def get_style(color_scheme: str) -> Response:
    """The street style, for offline packs, which take a style's URL."""
    template = (STYLES_DIRECTORY / f"{color_scheme}.json").read_text()
    return Response(
        template.replace("{api_url}", request.url_root.rstrip("/")),
        mimetype="application/json",
        headers={"Cache-Control": METADATA_CACHE_CONTROL},
    )


@blueprint.get("/tiles.json")
def get_tile_json() -> Response:
    region = get_current_region()
    box = tiles.get_map_box(region)
    response = jsonify(
        tilejson="2.2.0",
        tiles=[f"{request.url_root}map/tiles/{{z}}/{{x}}/{{y}}.mvt"],
        minzoom=MIN_TILE_ZOOM,
        maxzoom=MAX_TILE_ZOOM,
        bounds=[box.west, box.south, box.east, box.north],
        attribution=ATTRIBUTION,
    )
    response.headers["Cache-Control"] = METADATA_CACHE_CONTROL
    return response


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>.mvt")
def get_tile(z: int, x: int, y: int) -> Response:
    """The URL holds no import id, because phones look up their offline tiles by URL."""
    tile = tiles.Tile(z, x, y)
    region = get_current_region()
    if not tiles.is_on_map(region, tile):
        return Response(status=HTTPStatus.NO_CONTENT)
    response = build_precompressed_response(tiles.load_tile(region, tile), TILE_MIMETYPE)
    response.headers["Cache-Control"] = TILE_CACHE_CONTROL
    response.set_etag(region.import_id, weak=True)
    return response.make_conditional(request)


@blueprint.get("/glyphs/<font_name>/<int(max=65535):first>-<int(max=65535):last>.pbf")
def get_glyphs(font_name: str, first: int, last: int) -> Response:
    if font_name not in FONT_NAMES:
        abort(HTTPStatus.NOT_FOUND)
    path = GLYPHS_DIRECTORY / font_name / f"{first}-{last}.pbf"
    # An error for a range that is not bundled would hide every label of the tile that needs it.
    return Response(
        path.read_bytes() if path.exists() else b"",
        mimetype="application/x-protobuf",
        headers={"Cache-Control": GLYPH_CACHE_CONTROL},
    )
