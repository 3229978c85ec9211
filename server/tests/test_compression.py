import gzip

import pytest
from flask import Flask, Response, jsonify, request, send_file

from spokeway import middleware

GZIP = {"Accept-Encoding": "gzip"}
ITEMS = list(range(1000))


@pytest.fixture
def client(tmp_path):
    app = Flask(__name__)
    middleware.init_middleware(app)

    @app.get("/items")
    def list_items():
        response = jsonify(ITEMS)
        response.add_etag(weak=True)
        return response.make_conditional(request)

    @app.get("/bytes/<int:byte_count>")
    def get_bytes(byte_count):
        return Response(b"1" * byte_count, mimetype=request.args.get("type", "application/json"))

    @app.get("/error")
    def get_error():
        return jsonify(ITEMS), 422

    @app.get("/file")
    def get_file():
        path = tmp_path / "items.json"
        path.write_text(str(ITEMS))
        return send_file(path)

    return app.test_client()


@pytest.mark.parametrize("path", ["/items", "/error"])
def test_json_is_gzipped_for_a_client_that_accepts_it(client, path):
    response = client.get(path, headers=GZIP)

    assert response.content_encoding == "gzip"
    assert response.content_length == len(response.data)
    assert gzip.decompress(response.data) == client.get(path).data


@pytest.mark.parametrize("accept_encoding", ["", "identity", "br", "gzip;q=0"])
def test_json_is_uncompressed_for_other_clients(client, accept_encoding):
    assert client.get("/items", headers={"Accept-Encoding": accept_encoding}).json == ITEMS


@pytest.mark.parametrize(("byte_count", "expected_encoding"), [(499, None), (500, "gzip")])
def test_compression_starts_at_500_bytes(client, byte_count, expected_encoding):
    assert client.get(f"/bytes/{byte_count}", headers=GZIP).content_encoding == expected_encoding


def test_an_image_is_not_compressed(client):
    assert client.get("/bytes/1000?type=image/webp", headers=GZIP).content_encoding is None


def test_a_streamed_json_file_is_sent_unchanged(client):
    with client.get("/file", headers=GZIP) as response:
        assert response.json == ITEMS


@pytest.mark.parametrize("headers", [GZIP, {}])
def test_both_variants_vary_by_encoding_and_origin(client, headers):
    response = client.get("/items", headers=headers | {"Origin": "https://spokeway.example"})

    assert response.headers.getlist("Vary") == ["Accept-Encoding", "Origin"]


def test_head_has_the_content_length_of_get(client):
    response = client.head("/items", headers=GZIP)

    assert response.data == b""
    assert response.content_length == len(client.get("/items", headers=GZIP).data)


def test_revalidation_compresses_nothing(client, monkeypatch):
    etag = client.get("/items", headers=GZIP).headers["ETag"]
    monkeypatch.delattr(middleware, "igzip")

    response = client.get("/items", headers=GZIP | {"If-None-Match": etag})

    assert (response.status_code, response.headers["Vary"]) == (304, "Accept-Encoding")
