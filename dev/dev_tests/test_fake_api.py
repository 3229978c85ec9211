import json
import re
from pathlib import Path

import jsonschema
import pytest
from werkzeug.routing import Map, Rule

from spokeway_dev.fake_api import application
from spokeway_dev.fake_api.canned_responses import list_canned_responses

OPENAPI = json.loads((Path(__file__).parents[2] / "server/openapi.json").read_text("utf-8"))
OPENAPI_PATHS = Map(
    [Rule(path.replace("{", "<").replace("}", ">"), endpoint=path) for path in OPENAPI["paths"]]
).bind("")
AUTHORIZATION = {"Authorization": "Bearer token"}


@pytest.fixture
def client():
    return application.create_fake_api().test_client()


def validate_body(body, schema):
    jsonschema.validate(body, schema | {"components": OPENAPI["components"]})


@pytest.mark.parametrize(
    "canned", list_canned_responses(), ids=lambda canned: f"{canned.method} {canned.rule}"
)
def test_response_matches_the_openapi_file(client, canned):
    path = re.sub("<.+?>", "example", canned.rule)
    operation = OPENAPI["paths"][OPENAPI_PATHS.match(path)[0]][canned.method.lower()]

    response = client.open(path, method=canned.method)

    documented = operation["responses"][str(response.status_code)]
    assert bool(response.data) is ("content" in documented)
    if response.data:
        validate_body(response.json, documented["content"]["application/json"]["schema"])


@pytest.mark.parametrize(("mode", "expected_status"), [("down", 503), ("unauthorized", 401)])
def test_failure_mode_gives_a_documented_error(client, mode, expected_status):
    client.put("/fake/switch", json={"mode": mode})

    response = client.post("/tours", headers=AUTHORIZATION)

    assert response.status_code == expected_status
    validate_body(response.json, {"$ref": "#/components/schemas/Error"})


def test_unauthorized_mode_refuses_a_refresh_but_not_a_sign_in(client):
    client.put("/fake/switch", json={"mode": "unauthorized"})

    assert client.post("/auth/refresh").status_code == 401
    assert client.post("/auth/login", headers=AUTHORIZATION).status_code == 200


def test_unauthorized_mode_refuses_an_anonymous_save_but_not_browsing(client):
    client.put("/fake/switch", json={"mode": "unauthorized"})

    assert client.post("/tours").status_code == 401
    assert client.get("/tours").status_code == 200


def test_slow_mode_delays_the_response(client, monkeypatch):
    delays_s = []
    monkeypatch.setattr(application.time, "sleep", delays_s.append)
    client.put("/fake/switch", json={"mode": "slow", "delayS": 2})

    assert (client.get("/feed").status_code, delays_s) == (200, [2])


def test_a_path_prefix_limits_the_mode(client):
    client.put("/fake/switch", json={"mode": "down", "pathPrefix": "/route"})

    assert (client.post("/route").status_code, client.get("/feed").status_code) == (503, 200)


def test_an_unknown_mode_is_refused(client):
    assert client.put("/fake/switch", json={"mode": "broken"}).status_code == 422
