"""Each route's reply, composed from the files in replies/. No request changes a reply."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from typing import Any

import jwt

REPLIES_DIRECTORY = Path(__file__).with_name("replies")
TOKEN_EXPIRY = datetime(2100, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class CannedReply:
    method: str
    rule: str
    body: object = None
    status: HTTPStatus = HTTPStatus.OK


def list_canned_replies() -> list[CannedReply]:
    return [*list_account_replies(), *list_planning_replies(), *list_tour_replies()]


def list_account_replies() -> list[CannedReply]:
    user = read_json("user")
    # Clients decode the token's claims; nothing checks a signature.
    token = jwt.encode({"sub": user["id"], "exp": TOKEN_EXPIRY}, "", algorithm="none")
    session = {"accessToken": token, "refreshToken": token, "csrfToken": None, "user": user}
    return [
        CannedReply("GET", "/config", read_json("config")),
        CannedReply("POST", "/auth/register", session, HTTPStatus.CREATED),
        CannedReply("POST", "/auth/login", session),
        CannedReply("POST", "/auth/social", session),
        CannedReply("POST", "/auth/refresh", session),
        CannedReply("POST", "/auth/logout", status=HTTPStatus.NO_CONTENT),
        CannedReply("GET", "/me", user),
        CannedReply("DELETE", "/me", status=HTTPStatus.NO_CONTENT),
    ]


def list_planning_replies() -> list[CannedReply]:
    sight, stop, region = read_json("sight"), read_json("stop"), read_json("region")
    places = build_page([place | {"distanceM": None} for place in (sight, stop)])
    departures = read_json("departures")
    board = {"stop": stop, "timezone": region["timezone"], "updatedAt": departures[0]["plannedAt"]}
    return [
        CannedReply("GET", "/region", region),
        CannedReply("POST", "/route", read_json("route")),
        CannedReply("GET", "/nodes", build_page(read_json("nodes"))),
        CannedReply("GET", "/geocode", build_page([read_json("address")])),
        CannedReply("GET", "/places", places),
        CannedReply("GET", "/places/markers", places),
        CannedReply("GET", f"/places/{stop['id']}", stop | {"nearestNode": None}),
        CannedReply("GET", "/places/<place_id>", sight | {"nearestNode": None}),
        CannedReply("GET", "/stops/<stop_id>/departures", build_page(departures) | board),
    ]


def list_tour_replies() -> list[CannedReply]:
    card, experience = read_json("tour_card"), read_json("experience")
    tour = card | read_json("tour_details") | read_json("route")
    sight = read_json("sight") | {"nearestNodeNumber": 44}
    feed_items = [
        {"id": card["id"], "category": "officialRoute", "tour": card, "sight": None},
        {"id": sight["id"], "category": "sight", "tour": None, "sight": sight},
    ]
    experiences = build_page([experience]) | {"ownExperience": experience}
    return [
        CannedReply("GET", "/feed", build_page(feed_items)),
        CannedReply("GET", "/tours", build_page([card])),
        CannedReply("GET", "/tours/cities", build_page([card["city"]])),
        CannedReply("POST", "/tours", tour, HTTPStatus.CREATED),
        CannedReply("GET", "/tours/<tour_id>", tour),
        CannedReply("PUT", "/tours/<tour_id>", tour),
        CannedReply("DELETE", "/tours/<tour_id>", status=HTTPStatus.NO_CONTENT),
        CannedReply("GET", "/tours/<tour_id>/experiences", experiences),
        CannedReply("POST", "/tours/<tour_id>/experience", experience, HTTPStatus.CREATED),
        CannedReply("PUT", "/tours/<tour_id>/experience", experience),
        CannedReply("DELETE", "/tours/<tour_id>/experience", status=HTTPStatus.NO_CONTENT),
        CannedReply("GET", "/me/tours", build_page([])),
        CannedReply("GET", "/me/tours/versions", build_page([])),
    ]


def build_page(items: list[Any]) -> dict[str, Any]:
    return {"items": items, "nextCursor": None}


def read_json(name: str) -> Any:
    return json.loads((REPLIES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
