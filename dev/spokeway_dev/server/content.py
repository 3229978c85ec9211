"""First-use content of a development database: schema, region and seed data."""

import click
import flask_migrate
from sqlalchemy import select

from spokeway.accounts.models import User
from spokeway.database import db
from spokeway.region.models import Region
from spokeway.routing.storage import FORMAT_VERSION
from spokeway_dev.seed import seed_content
from spokeway_dev.server.settings import DevSettings


def prepare_content(settings: DevSettings, *, is_own_database: bool) -> None:
    """Requires an application context."""
    flask_migrate.upgrade()
    region = db.session.scalar(select(Region))
    if not is_own_database:
        require_foreign_region(region, settings)
        return
    if region is None or not is_selected_region(region, settings):
        import_selected_region(settings)
    if db.session.scalar(select(User.id).limit(1)) is None:
        click.echo("Seeding tours and test logins ...")
        seed_content()


def require_foreign_region(region: Region | None, settings: DevSettings) -> None:
    if region is None or not region.directory.is_dir():
        raise click.ClickException(
            f"Database {settings.database_url.database!r} holds data that the development server "
            f"did not create, and DATA_DIRECTORY={settings.data_directory} holds no import for "
            "it. Set DATA_DIRECTORY, or run: flask --app spokeway region import PATH"
        )


def is_selected_region(region: Region, settings: DevSettings) -> bool:
    source_path = region.directory / "source.txt"
    return source_path.is_file() and source_path.read_text() == describe_source(settings)


def describe_source(settings: DevSettings) -> str:
    config_path = settings.region_config_path
    source = f"{config_path}\n{config_path.read_text()}" if config_path else "demo"
    return f"format_version={FORMAT_VERSION}\n{source}"


def import_selected_region(settings: DevSettings) -> None:
    # Imported on demand, which shortens every later start.
    from spokeway.region.importer import import_region
    from spokeway_dev.demo_region.generator import generate_demo_region

    config_path = settings.region_config_path
    if config_path is None:
        click.echo("Generating the demo region ...")
        config_path = generate_demo_region(settings.data_directory / "demo-source")
    import_region(config_path)
    region = db.session.scalars(select(Region)).one()
    (region.directory / "source.txt").write_text(describe_source(settings))
