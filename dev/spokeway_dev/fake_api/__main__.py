import click

from spokeway_dev.fake_api.application import Mode, create_fake_api


@click.command()
@click.option("--port", default=5001, show_default=True)
@click.option("--mode", type=click.Choice(Mode, case_sensitive=False), default=Mode.NORMAL)
def serve(port: int, mode: Mode) -> None:
    """Serve canned responses on 127.0.0.1. PUT /fake/switch changes the mode while it runs."""
    create_fake_api(mode).run(host="127.0.0.1", port=port)


serve()
