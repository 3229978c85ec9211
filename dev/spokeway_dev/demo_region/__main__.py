"""Command line: python -m spokeway_dev.demo_region OUTPUT_DIRECTORY [OPTIONS]"""

from pathlib import Path

import click

from spokeway_dev.demo_region.density import DENSITIES
from spokeway_dev.demo_region.generator import DEFAULT_SEED, MIN_SCALE, generate_demo_region


@click.command()
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
@click.option(
    "--scale",
    type=click.FloatRange(min=MIN_SCALE),
    default=1.0,
    show_default=True,
    help="Area as a multiple of 60 × 40 km.",
)
@click.option("--density", type=click.Choice(list(DENSITIES)), default="rural", show_default=True)
@click.option("--seed", type=click.IntRange(min=0), default=DEFAULT_SEED, show_default=True)
def main(output_directory: Path, scale: float, density: str, seed: int) -> None:
    """Write a fictional region to OUTPUT_DIRECTORY and print the path of its region.toml."""
    click.echo(
        generate_demo_region(output_directory, scale=scale, density=DENSITIES[density], seed=seed)
    )


if __name__ == "__main__":
    main()
