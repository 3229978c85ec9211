from pathlib import Path

import click
from flask.cli import AppGroup

region_commands = AppGroup("region", help="Manage the served region.")


@region_commands.command("import")
@click.argument("config_path", type=click.Path(path_type=Path))
def run_import(config_path: Path) -> None:
    """Import the region that CONFIG_PATH (a region.toml) describes."""
    # Imported on demand: serving workers need neither osmium nor rasterio in memory.
    from spokeway.region.importer import import_region

    import_region(config_path)
