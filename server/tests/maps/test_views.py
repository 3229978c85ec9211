import gzip

import pytest

from spokeway.maps import tiles
from spokeway.region.service import get_current_region
from tests.maps.support import get_tile_url


@pytest.fixture
def tile_url(osm, import_osm, client):
    osm.add_node((0, 0), {"place": "town", "name": "Altdorf"})
    import_osm()
    return get_tile_url(client, 12)


def test_tile_is_gzipped_for_a_client_that_accepts_it(client, tile_url):
    response = client.get(tile_url, headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == client.get(tile_url).data


def test_second_request_is_served_from_the_cache(client, tile_url, monkeypatch):
    first_content = client.get(tile_url).data
    monkeypatch.delattr(tiles, "render_tile")

    assert client.get(tile_url).data == first_content


def test_tile_url_survives_a_new_import(client, tile_url, import_osm):
    import_osm()

    assert get_tile_url(client, 12) == tile_url


def test_tile_is_not_sent_again_while_the_import_is_current(client, tile_url):
    etag = client.get(tile_url).headers["ETag"]

    assert client.get(tile_url, headers={"If-None-Match": etag}).status_code == 304


def test_tile_is_sent_again_after_a_new_import(client, tile_url, import_osm):
    etag = client.get(tile_url).headers["ETag"]
    import_osm()

    assert client.get(tile_url, headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(
    "tile_path", ["12/0/0", "5/16/10", "15/17021/10897", f"12/{10**30}/1", f"{10**30}/1/1"]
)
def test_tile_outside_the_map_is_empty_and_not_cached(app, client, tile_url, tile_path):
    response = client.get(f"{tile_url.rsplit('/', 3)[0]}/{tile_path}.mvt")

    assert response.status_code == 204
    with app.app_context():
        assert not (get_current_region().directory / "tiles").exists()


def test_tile_json_needs_an_imported_region(client):
    assert client.get("/map/tiles.json").json["code"] == "region_not_imported"


@pytest.mark.parametrize("color_scheme", ["light", "dark"])
def test_style_points_at_this_server(client, color_scheme):
    style = client.get(f"/map/styles/{color_scheme}.json", base_url="https://api.example").json

    assert style["sources"]["street"]["url"] == "https://api.example/map/tiles.json"


def test_every_font_of_the_style_has_latin_glyphs(client):
    style = client.get("/map/styles/light.json").json
    layouts = [layer["layout"] for layer in style["layers"] if layer["type"] == "symbol"]
    urls = {
        style["glyphs"].format(fontstack=layout["text-font"][0], range="0-255")
        for layout in layouts
    }

    assert {client.get(url).mimetype for url in urls} == {"application/x-protobuf"}
    assert all(client.get(url).data for url in urls)


def test_glyph_range_that_is_not_bundled_is_empty(client):
    response = client.get("/map/glyphs/noto-sans-regular/19968-20223.pbf")

    assert (response.status_code, response.data) == (200, b"")


def test_unknown_font_is_not_found(client):
    assert client.get("/map/glyphs/unknown/0-255.pbf").status_code == 404
