import click


class RegionImportError(click.ClickException):
    """An import failure that the operator can correct. The message names the file or key."""
