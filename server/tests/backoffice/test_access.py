import re

import pytest

from spokeway.backoffice.blueprint import EditorBlueprint


@pytest.fixture
def editor_requests(app):
    """The method and a path of every endpoint under /back-office."""
    requests = [
        (method, re.sub("<.*?>", "any-id", rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/back-office/")
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]
    assert len(requests) >= 25
    return requests


def get_statuses(user, requests):
    return {request: user.request(*request, json={}).status_code for request in requests}


def test_every_editor_endpoint_refuses_an_anonymous_request(anonymous, editor_requests):
    assert get_statuses(anonymous, editor_requests) == dict.fromkeys(editor_requests, 401)


def test_every_editor_endpoint_refuses_a_rider(rider, editor_requests):
    assert get_statuses(rider, editor_requests) == dict.fromkeys(editor_requests, 403)


def test_every_editor_endpoint_admits_an_editor(editor, import_osm, editor_requests):
    import_osm()

    assert set(get_statuses(editor, editor_requests).values()) <= {200, 204, 404, 422}


def test_back_office_paths_are_exactly_those_of_editor_blueprints(app):
    for rule in app.url_map.iter_rules():
        blueprint = app.blueprints.get(rule.endpoint.partition(".")[0])

        assert isinstance(blueprint, EditorBlueprint) == rule.rule.startswith("/back-office/")
