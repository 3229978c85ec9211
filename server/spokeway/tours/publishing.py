"""Publishing a user's tour to the community."""

from sqlalchemy import func

from spokeway.accounts.models import User
from spokeway.tours.blueprint import commit_and_notify
from spokeway.tours.cards import TourCard, build_cards
from spokeway.tours.errors import TermsNotAcceptedError
from spokeway.tours.models import Tour, TourKind, TourStatus
from spokeway.tours.stored_routes import (
    add_public_route,
    build_public_route_row,
    delete_public_route,
    load_route,
)
from spokeway.tours.visibility import lock_own_tour


def preview_publication(tour_id: str, user_id: str) -> TourCard:
    tour = lock_own_tour(tour_id, user_id)
    public_row = build_public_route_row(tour, load_route(tour, is_public=False))
    return build_cards([(tour, public_row)], user_id)[0]


def publish_tour(tour_id: str, user: User) -> None:
    require_accepted_terms(user)
    tour = lock_own_tour(tour_id, user.id)
    if not tour.is_published:
        tour.kind, tour.status = TourKind.COMMUNITY, TourStatus.PUBLISHED
        # Publishing again keeps the first date, or it would move a tour to the top of the list.
        tour.published_at = tour.published_at or func.now()
        apply_status(tour)
    commit_and_notify(user.id)


def unpublish_tour(tour_id: str, user_id: str) -> None:
    tour = lock_own_tour(tour_id, user_id)
    if tour.is_published:
        tour.kind, tour.status, tour.is_featured = TourKind.PRIVATE, TourStatus.SAVED, False
        apply_status(tour)
    commit_and_notify(user_id)


def apply_status(tour: Tour) -> None:
    """Create or delete the public route after a change of `tour.status`."""
    tour.mark_changed()
    if tour.is_published:
        add_public_route(tour, load_route(tour, is_public=False))
    else:
        delete_public_route(tour)


def require_accepted_terms(user: User) -> None:
    if user.terms_accepted_at is None:
        raise TermsNotAcceptedError("A public post requires an earlier POST /me/terms")
