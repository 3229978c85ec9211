"""Saving, editing and deleting a user's own tours."""

import dataclasses
from dataclasses import dataclass
from typing import Any

from sqlalchemy import func, select

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.routing.request import RouteRequest
from spokeway.routing.route import Route
from spokeway.routing.service import compute_route
from spokeway.tours.blueprint import commit_and_notify
from spokeway.tours.cards import select_visible_cards
from spokeway.tours.errors import TourLimitReachedError, VersionConflictError
from spokeway.tours.models import Tour, TourRoute
from spokeway.tours.plans import build_request, is_same_request, set_modes
from spokeway.tours.stored_routes import add_routes, load_route, replace_routes
from spokeway.tours.visibility import lock_own_tour

MAX_TOURS_PER_USER = 2_000


@dataclass(frozen=True)
class NewTour:
    title: str
    request: RouteRequest
    description: str = ""
    source_tour_id: str | None = None
    idempotency_key: str | None = None


@dataclass(frozen=True)
class TourEdit:
    version: int
    title: str | None
    description: str | None
    # The fields of `RouteRequest` that the edit sets.
    request_fields: dict[str, Any]


def create_tour(new_tour: NewTour, owner_id: str) -> str:
    """Return the id of the new tour, or of the one that has the same idempotency key."""
    lock_user(owner_id)
    own_tour_ids = select(Tour.id).filter_by(owner_id=owner_id)
    if key := new_tour.idempotency_key:
        existing_id = db.session.scalar(own_tour_ids.filter_by(idempotency_key=key))
        if existing_id:
            return existing_id
    tour_count = db.session.execute(
        own_tour_ids.with_only_columns(func.count(Tour.id))
    ).scalar_one()
    if tour_count >= MAX_TOURS_PER_USER:
        raise TourLimitReachedError(f"The user has reached the limit of {MAX_TOURS_PER_USER} tours")

    route = find_source_route(new_tour, owner_id) or compute_route(new_tour.request)
    tour = Tour(
        owner_id=owner_id,
        title=new_tour.title,
        description=new_tour.description,
        idempotency_key=new_tour.idempotency_key,
    )
    insert_tour(tour, new_tour.request, route)
    tour_id = tour.id
    commit_and_notify(owner_id)
    return tour_id


def insert_tour(tour: Tour, request: RouteRequest, route: Route) -> None:
    """Add `tour` and its routes to the session, without committing."""
    set_modes(tour, request)
    db.session.add(tour)
    db.session.flush()
    add_routes(tour, route)


def update_tour(tour_id: str, edit: TourEdit, user_id: str) -> None:
    tour = lock_own_tour(tour_id, user_id)
    check_version(tour, edit.version)
    if edit.request_fields:
        stored_request = build_request(tour, load_route(tour, is_public=False))
        request = dataclasses.replace(stored_request, **edit.request_fields)
        if not is_same_request(request, stored_request):
            set_modes(tour, request)
            replace_routes(tour, compute_route(request))
    if edit.title is not None:
        tour.title = edit.title
    if edit.description is not None:
        tour.description = edit.description
    # Discover shows a rider's tour only as an editor has seen it.
    tour.is_featured = False
    tour.mark_changed()
    commit_and_notify(user_id)


def check_version(tour: Tour, version: int) -> None:
    if version != tour.version:
        raise VersionConflictError(
            f"version={version} differs from the stored version={tour.version}"
        )


def delete_tour(tour_id: str, user_id: str) -> None:
    db.session.delete(lock_own_tour(tour_id, user_id))
    commit_and_notify(user_id)


def lock_user(user_id: str) -> None:
    """Serialize the user's inserts, so that concurrent ones see each other."""
    db.session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))


def find_source_route(new_tour: NewTour, user_id: str) -> Route | None:
    """Return the source tour's route as the user sees it, if the request still describes it.

    A source that was deleted or unpublished meanwhile is no error: the plan is still saved.
    """
    if not new_tour.source_tour_id:
        return None
    query = select_visible_cards(user_id).where(Tour.id == new_tour.source_tour_id)
    row = db.session.execute(query.with_only_columns(Tour, TourRoute.route)).one_or_none()
    if row is None:
        return None
    source, route = row
    return route if is_same_request(new_tour.request, build_request(source, route)) else None
