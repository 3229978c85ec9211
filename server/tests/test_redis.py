"""Separate processes with the production configuration, on a running Redis."""

import os
import uuid
from datetime import UTC, datetime

import httpx
import pytest
import socketio

from spokeway.accounts.deletion import erase_expired_data
from spokeway.jobs import enqueue_job
from tests.support.accounts import create_user, list_user_ids, sign_in_device
from tests.support.processes import (
    TIMEOUT_S,
    run_gunicorn,
    run_module,
    wait_until,
)


@pytest.fixture(scope="module")
def redis_url():
    if "REDIS_URL" not in os.environ:
        pytest.skip("REDIS_URL is unset")
    return os.environ["REDIS_URL"]


def test_a_worker_runs_the_erase_job(create_isolated_app, redis_url):
    queue_name = f"test-{uuid.uuid4().hex}"
    app = create_isolated_app(CELERY={"broker_url": redis_url, "task_default_queue": queue_name})
    create_user(app, email=None, deletion_requested_at=datetime.now(UTC))
    options = f"--queues {queue_name} --concurrency 1 --without-mingle --without-gossip"

    with app.app_context():
        enqueue_job(erase_expired_data)
    with run_module(app, redis_url, f"celery --app spokeway.worker worker {options}"):
        wait_until(lambda: not list_user_ids(app))

    assert list_user_ids(app) == []


def test_a_change_reaches_a_websocket_of_another_process(create_isolated_app, redis_url):
    app = create_isolated_app(LIVE_UPDATES_QUEUE_URL=redis_url)
    user = create_user(app)
    auth = {"accessToken": sign_in_device(app, user.id).access_token}

    with run_gunicorn(app, redis_url) as url, socketio.SimpleClient() as other_device:
        httpx.get(f"{url}/config", timeout=TIMEOUT_S)
        other_device.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_S)
        app.test_client().patch("/me", json={"displayName": "Kim"}, headers=user.headers)

        assert other_device.receive(TIMEOUT_S) == ["changed", "account"]
