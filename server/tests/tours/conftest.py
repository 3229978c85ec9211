import pytest
from sqlalchemy import delete, func, select

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.routing.request import RouteRequest
from spokeway.routing.schemas import RouteRequestSchema
from spokeway.routing.service import compute_route
from spokeway.tours.models import Tour, TourKind, TourStatus
from spokeway.tours.service import insert_tour
from tests.support.api_user import create_api_user
from tests.support.landscape import build_landscape, build_plan


@pytest.fixture(scope="package")
def landscape_app(create_isolated_app, tmp_path_factory):
    return create_isolated_app(build_landscape().write_region(tmp_path_factory.mktemp("region")))


@pytest.fixture
def app(landscape_app):
    """An app with the landscape imported, and without users and tours."""
    with landscape_app.app_context():
        db.session.execute(delete(Tour))
        db.session.execute(delete(User))
        db.session.commit()
    return landscape_app


@pytest.fixture
def owner(app):
    return create_api_user(app, display_name="Olga")


@pytest.fixture
def other_user(app):
    return create_api_user(app, display_name="Otto")


@pytest.fixture
def create_operator_tour(app):
    """Inserts a published official route and returns its id."""

    def create(*points, route_fields=None, **columns):
        request = RouteRequest(**RouteRequestSchema().load(build_plan(*points)))
        defaults = {"title": "Official", "kind": TourKind.OFFICIAL, "status": TourStatus.PUBLISHED}
        with app.app_context():
            tour = Tour(**(defaults | columns), published_at=func.now())
            insert_tour(tour, request, compute_route(request) | (route_fields or {}))
            db.session.commit()
            return tour.id

    return create


@pytest.fixture
def count_rows(app):
    def count(model):
        with app.app_context():
            return db.session.scalar(select(func.count()).select_from(model))

    return count
