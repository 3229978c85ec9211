import pytest

from spokeway.transit.efa_client import EfaClient


@pytest.fixture
def efa_toml(app, httpserver, monkeypatch):
    """The region.toml table that points `app`, with an empty cache, at `httpserver`."""
    monkeypatch.setitem(app.extensions, "efa_client", EfaClient())
    return f'[departures]\nefa_url = "{httpserver.url_for("/efa")}"\n'
