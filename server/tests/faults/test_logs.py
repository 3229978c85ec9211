import socket
from urllib.parse import urlsplit

import httpx

from spokeway.geocoding import service as geocoding
from tests.support.processes import TIMEOUT_S, run_gunicorn

HOME_ADDRESS = "Rosenweg"


def test_an_unexpected_exception_is_logged_without_its_message(app, client, caplog, monkeypatch):
    def parse_number(text, origin):
        try:
            return float(text)
        except ValueError as error:
            raise KeyError(text) from error

    monkeypatch.setattr(geocoding, "search", parse_number)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    response = client.get("/geocode", query_string={"q": HOME_ADDRESS})

    assert response.json["code"] == "internal_server_error"
    assert "return float(text)\n" in caplog.text
    assert HOME_ADDRESS not in caplog.text


def test_gunicorn_logs_paths_without_queries_and_tokens(app, rider, capfd):
    with run_gunicorn(app, "memory://") as url:
        httpx.get(f"{url}/tours?q={HOME_ADDRESS}", headers=rider.headers, timeout=TIMEOUT_S)
        with socket.create_connection(("127.0.0.1", urlsplit(url).port)) as connection:
            # The request line is malformed: it has no HTTP version.
            connection.sendall(f"GET /geocode?q={HOME_ADDRESS}\r\n\r\n".encode())
            connection.recv(1)

    log = "".join(capfd.readouterr())
    assert "GET /tours 200" in log
    assert "GET /geocode" in log
    assert HOME_ADDRESS not in log
    assert rider.headers["Authorization"].removeprefix("Bearer ") not in log
