"""Each route's response, composed from the files in responses/. No request changes a response."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from typing import Any

import jwt

RESPONSES_DIRECTORY = Path(__file__).with_name("responses")
TOKEN_EXPIRY = datetime(2100, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class CannedResponse:
    method: str
    rule: str
    body: object = None
    status: HTTPStatus = HTTPStatus.OK


def list_canned_responses() -> list[CannedResponse]:
    return [*list_account_responses(), *list_planning_responses(), *list_tour_responses()]


def list_account_responses() -> list[CannedResponse]:
    user = read_json("user")
    # Clients decode the token's claims; nothing checks a signature.
    token = jwt.encode({"sub": user["id"], "exp": TOKEN_EXPIRY}, "", algorithm="none")
    session = {"accessToken": token, "refreshToken": token, "csrfToken": None, "user": user}
    return [
        CannedResponse("GET", "/config", read_json("config")),
        CannedResponse("POST", "/auth/register", session, HTTPStatus.CREATED),
        CannedResponse("POST", "/auth/login", session),
        CannedResponse("POST", "/auth/social", session),
        CannedResponse("POST", "/auth/refresh", session),
        CannedResponse("POST", "/auth/logout", status=HTTPStatus.NO_CONTENT),
        CannedResponse("GET", "/me", user),
        CannedResponse("DELETE", "/me", status=HTTPStatus.NO_CONTENT),
    ]


def list_planning_responses() -> list[CannedResponse]:
    sight, stop, region = read_json("sight"), read_json("stop"), read_json("region")
    places = build_page([place | {"distanceM": None} for place in (sight, stop)])
    departures = read_json("departures")
    board = {"stop": stop, "timezone": region["timezone"], "updatedAt": departures[0]["plannedAt"]}
    return [
        CannedResponse("GET", "/region", region),
        CannedResponse("POST", "/route", read_json("route")),
        CannedResponse("GET", "/nodes", build_page(read_json("nodes"))),
        CannedResponse("GET", "/closures", build_page([])),
        CannedResponse("GET", "/geocode", build_page([read_json("address")])),
        CannedResponse("GET", "/places", places),
        CannedResponse("GET", "/places/markers", places),
        CannedResponse("GET", f"/places/{stop['id']}", stop | {"nearestNode": None}),
        CannedResponse("GET", "/places/<place_id>", sight | {"nearestNode": None}),
        CannedResponse("GET", "/stops/<stop_id>/departures", build_page(departures) | board),
    ]


def list_tour_responses() -> list[CannedResponse]:
    card, experience = read_json("tour_card"), read_json("experience")
    tour = card | read_json("tour_details") | read_json("route")
    sight = read_json("sight") | {"nearestNodeNumber": 44}
    feed_items = [
        {"id": card["id"], "category": "officialRoute", "tour": card, "sight": None},
        {"id": sight["id"], "category": "sight", "tour": None, "sight": sight},
    ]
    experiences = build_page([experience]) | {"ownExperience": experience}
    return [
        CannedResponse("GET", "/feed", build_page(feed_items)),
        CannedResponse("GET", "/tours", build_page([card])),
        CannedResponse("GET", "/tours/cities", build_page([card["city"]])),
        CannedResponse("POST", "/tours", tour, HTTPStatus.CREATED),
        CannedResponse("GET", "/tours/<tour_id>", tour),
        CannedResponse("PUT", "/tours/<tour_id>", tour),
        CannedResponse("DELETE", "/tours/<tour_id>", status=HTTPStatus.NO_CONTENT),
        CannedResponse("GET", "/tours/<tour_id>/experiences", experiences),
        CannedResponse("POST", "/tours/<tour_id>/experience", experience, HTTPStatus.CREATED),
        CannedResponse("PUT", "/tours/<tour_id>/experience", experience),
        CannedResponse("DELETE", "/tours/<tour_id>/experience", status=HTTPStatus.NO_CONTENT),
        CannedResponse("GET", "/me/tours", build_page([])),
        CannedResponse("GET", "/me/tours/versions", build_page([])),
    ]


def build_page(items: list[Any]) -> dict[str, Any]:
    return {"items": items, "nextCursor": None}


def read_json(name: str) -> Any:
    return json.loads((RESPONSES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
