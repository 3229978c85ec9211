"""The region import: files go to a new directory, and tables change in one transaction."""

import dataclasses
import shutil
import time
import uuid
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from sqlalchemy import func, insert, select, text, update

from spokeway.database import db
from spokeway.geocoding.importer import import_addresses
from spokeway.maps.importer import import_map_features, import_network_features
from spokeway.places.importer import import_places
from spokeway.region import sources
from spokeway.region.config import RegionConfig, load_region_config
from spokeway.region.context import ImportContext
from spokeway.region.errors import RegionImportError
from spokeway.region.models import Region, get_imports_directory
from spokeway.routing.importer import import_routing_graph

IMPORT_LOCK_KEY = 1

# A step replaces the rows of its own tables, never commits, and may read earlier steps' tables.
IMPORT_STEPS: list[tuple[str, Callable[[ImportContext], None]]] = [
    ("Places", import_places),
    ("Map features", import_map_features),
    ("Routing graph", import_routing_graph),
    ("Node network map layer", import_network_features),
    ("Address index", import_addresses),
]


def import_region(config_path: Path) -> None:
    """Replace the served region. After any failure the previous import still serves."""
    config = load_region_config(config_path)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))):
        raise RegionImportError("Another import is running on this database")
    delete_unused_import_directories()

    import_id = uuid.uuid4().hex[:12]
    output_directory = get_imports_directory() / import_id
    output_directory.mkdir(parents=True)
    try:
        with report_progress("Sources"):
            context = prepare_context(config, config_path.parent, output_directory)
        for step_name, run_step in IMPORT_STEPS:
            with report_progress(step_name):
                run_step(context)
        shutil.rmtree(output_directory / "downloads", ignore_errors=True)
        replace_region_row(config, import_id)
        db.session.execute(text("ANALYZE"))
    except BaseException:
        db.session.rollback()
        shutil.rmtree(output_directory)
        raise
    db.session.commit()
    click.echo(f"Imported {config.name} as import_id={import_id}")


def prepare_context(
    config: RegionConfig, config_directory: Path, output_directory: Path
) -> ImportContext:
    osm_path, *elevation_paths = (
        sources.resolve_source(source, config_directory, output_directory / "downloads" / str(i))
        for i, source in enumerate([config.osm_source, *config.elevation_sources])
    )
    sources.validate_osm_file(osm_path)
    for elevation_path in elevation_paths:
        sources.validate_elevation_file(elevation_path)
    return ImportContext(config.bounding_box, osm_path, elevation_paths, output_directory)


def replace_region_row(config: RegionConfig, import_id: str) -> None:
    values = {
        "import_id": import_id,
        "imported_at": func.now(),
        "name": config.name,
        "timezone": config.timezone,
        "elevation_attribution": config.elevation_attribution,
        "city_map": config.city_map,
        "efa_url": config.departures["efa_url"] if config.departures else None,
        **dataclasses.asdict(config.bounding_box),
    }
    # A concurrent increment of content_version follows an updated row, but misses a replaced one.
    if not db.session.scalar(update(Region).values(values).returning(Region.import_id)):
        db.session.execute(insert(Region).values(values))


def delete_unused_import_directories() -> None:
    """Delete what superseded and killed imports left.

    This runs before the next import, not after a commit, because requests in flight still
    read the superseded directory at that time.
    """
    current_import_id = db.session.scalar(select(Region.import_id))
    for directory in get_imports_directory().glob("*"):
        if directory.name != current_import_id:
            shutil.rmtree(directory)


@contextmanager
def report_progress(step_name: str) -> Iterator[None]:
    click.echo(f"{step_name} ...")
    started_at = time.monotonic()
    yield
    click.echo(f"{step_name}: done in {time.monotonic() - started_at:.1f} s")
