from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from spokeway.accounts.deletion import erase_expired_data
from spokeway.accounts.models import DeviceSession
from spokeway.database import db
from tests.accounts.api_calls import (
    EMAIL,
    build_headers,
    get_error,
    get_profile,
    log_in,
    refresh,
    register,
)
from tests.support.accounts import (
    connect_live_updates,
    create_user,
    get_received_events,
    list_user_ids,
    run_job,
)


def delete_account(client, session):
    return client.delete("/me", headers=build_headers(session))


def test_deletion_revokes_the_tokens_of_every_device(client, session):
    other_session = log_in(client).json

    delete_account(client, session)

    assert get_profile(client, other_session).status_code == 401
    assert get_error(refresh(client, other_session)) == (401, "account_deleted")


def test_deletion_notifies_the_other_devices(app, client, session):
    other_device = connect_live_updates(app, log_in(client).json["accessToken"])

    delete_account(client, session)

    assert get_received_events(other_device) == ["account"]


def test_a_deleted_user_cannot_log_in(client, session):
    delete_account(client, session)

    assert get_error(log_in(client)) == (401, "invalid_credentials")


def test_the_email_can_be_registered_again_at_once(client, session):
    delete_account(client, session)

    assert register(client).json["user"]["id"] != session["user"]["id"]


def test_the_confirmation_is_mailed_once(app, client, session, outbox):
    delete_account(client, session)
    run_job(app, erase_expired_data)

    assert [(message.recipients, message.subject) for message in outbox] == [
        ([EMAIL], "Your Spokeway account is deleted")
    ]


def test_the_erase_job_sends_a_confirmation_that_is_still_pending(app, outbox):
    create_user(app, email=EMAIL, deletion_requested_at=datetime.now(UTC))

    run_job(app, erase_expired_data)

    assert [message.recipients for message in outbox] == [[EMAIL]]


def test_the_erase_job_removes_deleted_users_only(app, client, session):
    other_user = create_user(app)
    delete_account(client, session)

    run_job(app, erase_expired_data)

    assert list_user_ids(app) == [other_user.id]


def test_a_device_learns_of_the_deletion_after_the_erase_job(app, client, session):
    delete_account(client, session)
    run_job(app, erase_expired_data)

    assert get_error(refresh(client, session)) == (401, "account_deleted")


@pytest.mark.usefixtures("unreachable_mail_server")
def test_an_account_is_erased_while_mail_is_down(app, client, session):
    assert delete_account(client, session).status_code == 204

    run_job(app, erase_expired_data)

    assert list_user_ids(app) == []


def test_an_account_with_an_undeliverable_address_is_erased(app):
    create_user(app, email='"a\\\rb"@example.com', deletion_requested_at=datetime.now(UTC))

    run_job(app, erase_expired_data)

    assert list_user_ids(app) == []


def test_an_apple_account_is_erased_after_apple_login_was_disabled(app):
    apple_columns = {"apple_client_id": "app.spokeway", "apple_refresh_token": "token"}
    create_user(app, deletion_requested_at=datetime.now(UTC), **apple_columns)

    run_job(app, erase_expired_data)

    assert list_user_ids(app) == []


@pytest.mark.parametrize(("idle_days", "expected_count"), [(364, 1), (366, 0)])
def test_the_erase_job_removes_expired_sessions(app, session, idle_days, expected_count):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=idle_days)):
        run_job(app, erase_expired_data)

    with app.app_context():
        assert len(db.session.scalars(select(DeviceSession)).all()) == expected_count


def test_the_erase_job_is_scheduled_daily(app):
    entry = app.extensions["celery"].conf.beat_schedule["erase-expired-data"]

    assert entry["task"] == erase_expired_data.name
    assert (len(entry["schedule"].hour), len(entry["schedule"].day_of_week)) == (1, 7)


@pytest.mark.parametrize(("answer", "expected_user_count"), [("y", 0), ("n", 1)])
def test_the_command_deletes_a_suspended_user_once_confirmed(app, answer, expected_user_count):
    create_user(app, email=EMAIL, suspended_at=datetime.now(UTC))

    app.test_cli_runner().invoke(args=["users", "delete", EMAIL], input=answer)
    run_job(app, erase_expired_data)

    assert len(list_user_ids(app)) == expected_user_count
