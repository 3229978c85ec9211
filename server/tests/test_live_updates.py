import pytest

from spokeway.live_updates import notify_user
from tests.support.accounts import connect_live_updates, create_user, get_received_events


def test_an_event_reaches_the_devices_of_its_user_only(app):
    user, other_user = create_user(app), create_user(app)
    connection = connect_live_updates(app, user.access_token)
    other_connection = connect_live_updates(app, other_user.access_token)

    with app.app_context():
        notify_user(user.id, "tours")

    assert get_received_events(connection) == ["tours"]
    assert get_received_events(other_connection) == []


def test_an_event_for_a_user_without_devices_reaches_nobody(app):
    connection = connect_live_updates(app, create_user(app).access_token)

    with app.app_context():
        notify_user("user-without-devices", "tours")

    assert get_received_events(connection) == []


@pytest.mark.parametrize("access_token", [None, "", "not-a-jwt", 7])
def test_a_connection_without_a_valid_token_is_refused(app, access_token):
    assert not connect_live_updates(app, access_token).is_connected()
