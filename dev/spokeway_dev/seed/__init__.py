"""Development content: test logins, tours and experiences, built on the imported region."""

from datetime import UTC, datetime, timedelta
from random import Random

from sqlalchemy import update

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.places.models import Place
from spokeway.places.service import load_sights
from spokeway.region.service import increment_content_version
from spokeway.tours.errors import TooShortToPublishError
from spokeway.tours.models import Favorite, Tour, TourKind, TourStatus
from spokeway.tours.service import insert_tour
from spokeway_dev.seed.catalogue import TOUR_OUTLINES, TourOutline
from spokeway_dev.seed.experiences import add_experiences
from spokeway_dev.seed.facts import FactCollector, TourFacts
from spokeway_dev.seed.planning import PlannedRoute, RoutePlanner
from spokeway_dev.seed.texts import write_description
from spokeway_dev.seed.users import add_users

RANDOM_SEED = 7
FEATURED_SIGHT_COUNT = 8
FAVORITE_COUNT = 2
PUBLICATION_INTERVAL = timedelta(days=3)
FIRST_PUBLICATION_AGE = timedelta(days=120)


def seed_content() -> None:
    """Add everything in one transaction. Requires an application context and no users."""
    rng = Random(RANDOM_SEED)
    rider, authors = add_users()
    planner, fact_collector = RoutePlanner(rng), FactCollector()
    tours = []
    for index, outline in enumerate(TOUR_OUTLINES):
        planned = planner.plan_route(outline)
        if planned is None:
            continue
        owners = {TourKind.COMMUNITY: authors[index % len(authors)], TourKind.PRIVATE: rider}
        facts = fact_collector.collect_facts(planned.route)
        tour = build_tour(outline, facts, owners.get(outline.kind), index)
        if add_tour(tour, planned):
            tours.append(tour)
            add_experiences(tour, facts, authors, rng)
    for tour in tours[:FAVORITE_COUNT]:
        db.session.add(Favorite(user_id=rider.id, tour_id=tour.id))
    feature_sights()
    db.session.commit()


def build_tour(outline: TourOutline, facts: TourFacts, owner: User | None, index: int) -> Tour:
    # Lists show the newest first, which is then the catalogue's order.
    created_at = datetime.now(UTC) - FIRST_PUBLICATION_AGE - index * PUBLICATION_INTERVAL
    is_published = outline.kind is not TourKind.PRIVATE
    return Tour(
        owner_id=owner.id if owner else None,
        kind=outline.kind,
        status=TourStatus.PUBLISHED if is_published else TourStatus.SAVED,
        title=facts.fill_title(outline.title),
        description=write_description(outline, facts),
        is_featured=outline.is_featured,
        created_at=created_at,
        updated_at=created_at,
        published_at=created_at if is_published else None,
    )


def add_tour(tour: Tour, planned: PlannedRoute) -> bool:
    """Return False if a very small region leaves nothing of the tour to publish."""
    try:
        with db.session.begin_nested():
            insert_tour(tour, planned.request, planned.route)
    except TooShortToPublishError:
        return False
    return True


def feature_sights() -> None:
    """Feature the best sight of each subcategory, so that Discover is varied."""
    sights = sorted(load_sights(), key=lambda sight: sight.rank)
    best_by_subcategory = {sight.subcategory: sight for sight in sights}
    best = sorted(best_by_subcategory.values(), key=lambda sight: -sight.rank)
    sight_ids = [sight.id for sight in best[:FEATURED_SIGHT_COUNT]]
    db.session.execute(update(Place).where(Place.id.in_(sight_ids)).values(is_featured=True))
    increment_content_version()
