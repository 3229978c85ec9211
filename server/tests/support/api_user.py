"""A test client that sends one user's token, and the bodies of its tour requests."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from tests.support.accounts import create_user
from tests.support.landscape import build_plan

TIMESTAMP = datetime(2026, 5, 1, tzinfo=UTC)
CONCURRENT_REQUEST_COUNT = 6


class ApiUser:
    def __init__(self, app, signed_in_user=None):
        self.app = app
        self.id = signed_in_user and signed_in_user.id
        self.headers = signed_in_user.headers if signed_in_user else {}

    def request(self, method, path, json=None, **query):
        return self.app.test_client().open(
            path, method=method, json=json, query_string=query, headers=self.headers
        )

    def get_json(self, path, **query):
        response = self.request("GET", path, **query)
        assert response.status_code == 200, response.json
        return response.json

    def list_values(self, path, field_name, **query):
        return [item[field_name] for item in self.get_json(path, **query)["items"]]

    def save_tour(self, *points, **fields):
        response = self.request("POST", "/tours", build_tour_body(*points, **fields))
        assert response.status_code == 201, response.json
        return response.json

    def publish_tour(self, *points, **fields):
        tour_id = self.save_tour(*points, **fields)["id"]
        response = self.request("PUT", f"/tours/{tour_id}/publication")
        assert response.status_code == 200, response.json
        return response.json

    def add_experience(self, tour_id, rating=5, text="Lovely"):
        body = {"rating": rating, "text": text}
        response = self.request("POST", f"/tours/{tour_id}/experience", body)
        assert response.status_code == 201, response.json
        return response.json

    def request_concurrently(self, method, path, json=None):
        with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
            indexes = range(CONCURRENT_REQUEST_COUNT)
            return list(executor.map(lambda _: self.request(method, path, json), indexes))


def create_api_user(app, **columns):
    return ApiUser(app, create_user(app, **{"terms_accepted_at": TIMESTAMP, **columns}))


def build_tour_body(*points, **fields):
    return {"title": "Commute", **build_plan(*points, **fields)}


def get_plan(tour):
    """The fields that a planner sends back after opening `tour`."""
    return {
        "waypoints": tour["waypoints"],
        "planMode": tour["planMode"],
        "routingMode": tour["routingMode"],
        "roundTrip": tour["isRoundTrip"],
    }
