import pytest
from werkzeug import Response

from spokeway.region.errors import RegionImportError
from spokeway.region.sources import resolve_source


def download_source(httpserver, tmp_path):
    return resolve_source(httpserver.url_for("/map.osm.pbf"), tmp_path, tmp_path / "downloads")


def test_download_follows_a_redirect(httpserver, tmp_path):
    httpserver.expect_request("/map.osm.pbf").respond_with_data(
        status=302, headers={"Location": "/mirror/latest"}
    )
    httpserver.expect_request("/mirror/latest").respond_with_data(b"content")

    path = download_source(httpserver, tmp_path)

    assert (path.name, path.read_bytes()) == ("map.osm.pbf", b"content")


def test_error_status_is_reported_with_the_url(httpserver, tmp_path):
    httpserver.expect_request("/map.osm.pbf").respond_with_data(status=404)

    with pytest.raises(RegionImportError, match=r"map\.osm\.pbf failed.*404"):
        download_source(httpserver, tmp_path)


def test_interrupted_download_is_reported_with_the_url(httpserver, tmp_path):
    partial_response = Response(iter([b"part"]), headers={"Content-Length": "1000"})
    httpserver.expect_request("/map.osm.pbf").respond_with_response(partial_response)

    with pytest.raises(RegionImportError, match=r"map\.osm\.pbf failed"):
        download_source(httpserver, tmp_path)
