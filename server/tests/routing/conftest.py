import pytest

from tests.support.routes import post_route


@pytest.fixture
def plan(client, import_osm):
    """Imports the `osm` fixture on first use and returns the route through `(x_m, y_m)` points."""
    is_imported = False

    def plan_route(*points, **options):
        nonlocal is_imported
        if not is_imported:
            import_osm()
            is_imported = True
        response = post_route(client, points, **options)
        assert response.status_code == 200, response.json
        return response.json

    return plan_route
