"""Seeded valid and invalid requests, derived from openapi.json, to every operation."""

from pathlib import Path

import orjson
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from spokeway.rate_limits import limiter
from tests.backoffice.api_calls import close_stretch, send
from tests.support.landscape import NODE_11, NODE_12, build_plan
from tests.support.osm_builder import to_position

SEED = 1
EXAMPLE_COUNT = 10
OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
SOUTH_WEST, NORTH_EAST = to_position(-500, 0), to_position(3000, 400)
# Without these, almost every request would be refused before it reaches a service.
FIELD_CONSTRAINTS = {
    "lat": {"minimum": SOUTH_WEST["lat"], "maximum": NORTH_EAST["lat"]},
    "lon": {"minimum": SOUTH_WEST["lon"], "maximum": NORTH_EAST["lon"]},
    "email": {"pattern": "^[a-z]{1,8}@example\\.com$"},
    "version": {"minimum": 1, "maximum": 3},
}


def add_field_constraints(schema_object):
    if isinstance(schema_object, dict):
        for name, constraints in FIELD_CONSTRAINTS.items():
            is_parameter = schema_object.get("name") == name
            field = schema_object.get("schema" if is_parameter else name)
            if isinstance(field, dict):
                field.update(constraints)
        schema_object = list(schema_object.values())
    if isinstance(schema_object, list):
        for child in schema_object:
            add_field_constraints(child)


def load_operations():
    document = orjson.loads(OPENAPI_PATH.read_bytes())
    add_field_constraints(document)
    schema = schemathesis.openapi.from_dict(document)
    schema.config.generation.update(with_security_parameters=False)
    return [result.ok() for result in schema.get_all_operations()]


def create_path_value(name, path, rider, editor):
    """Return the id of an existing row for the path parameter `name`."""
    match name:
        case "tour_id" if path.startswith("/back-office/tours"):
            body = {"kind": "official", "title": "Official", "plan": build_plan()}
            return send(editor, "POST", "/tours", body)["id"]
        case "tour_id" | "target_id":
            tour_id = rider.publish_tour()["id"]
            editor.add_experience(tour_id)
            editor.request("POST", f"/tours/{tour_id}/report", {"reason": "spam"})
            return tour_id
        case "experience_id":
            return editor.add_experience(rider.publish_tour()["id"])["id"]
        case "closure_id":
            return close_stretch(editor, NODE_11, NODE_12)["id"]
        case "node_id":
            return send(editor, "POST", "/nodes", {"number": 1, **SOUTH_WEST})["id"]
        case "place_id":
            body = {"name": "Mill", "subcategory": "mill", **SOUTH_WEST}
            return send(editor, "POST", "/sights", body)["id"]
        case "stop_id":
            return rider.list_values("/places", "stopId", category="transitStop")[0]
        case "user_id":
            return rider.id
    raise ValueError(f"No row is created for the path parameter {name!r}")


@pytest.mark.parametrize("operation", load_operations(), ids=lambda operation: operation.label)
def test_no_request_causes_a_server_error(app, rider, editor, operation):
    existing_ids = {
        parameter.name: create_path_value(parameter.name, operation.path, rider, editor)
        for parameter in operation.path_parameters
    }
    cases = st.one_of(
        operation.as_strategy(mode, **path_options)
        for path_options in ({"path_parameters": existing_ids or None}, {})
        for mode in GenerationMode
    )

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(cases)
    def send_as_each_role(case):
        limiter.reset()
        for headers in ({}, rider.headers, editor.headers):
            response = case.call(app=app, headers=headers)
            assert response.status_code != 500, response.text

    send_as_each_role()
