import pytest

from tests.accounts.api_calls import register


@pytest.fixture
def session(client):
    """The response to registering the default user."""
    return register(client).json


@pytest.fixture
def outbox(app):
    with app.extensions["mail"].record_messages() as messages:
        yield messages
