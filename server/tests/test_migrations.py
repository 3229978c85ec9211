import flask_migrate

from tests.support.api_user import create_api_user
from tests.support.landscape import build_landscape


def test_migrated_schema_matches_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_a_tour_from_before_revision_0010_is_found_by_its_filters(create_isolated_app, tmp_path):
    app = create_isolated_app(build_landscape().write_region(tmp_path))
    owner = create_api_user(app)
    tour_id = owner.publish_tour()["id"]

    with app.app_context():
        flask_migrate.downgrade(revision="0008")
        flask_migrate.upgrade()

    assert owner.list_values("/tours", "id", city="Midtown", length="short") == [tour_id]
