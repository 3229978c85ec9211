"""Separate processes with the production configuration."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

TIMEOUT_S = 90
POLL_INTERVAL_S = 0.1


@contextmanager
def run_module(app, redis_url, command, pass_fds=()):
    """Run `python -m COMMAND` on the database of `app`."""
    settings = {
        "DATABASE_URL": app.config["DATABASE_URL"],
        "DATA_DIRECTORY": str(app.config["DATA_DIRECTORY"]),
        "SECRET_KEY": app.config["SECRET_KEY"],
        "MAIL_SERVER": app.config["MAIL_SERVER"],
        "MAIL_DEFAULT_SENDER": app.config["MAIL_DEFAULT_SENDER"],
        "REDIS_URL": redis_url,
    }
    with subprocess.Popen(
        [sys.executable, "-m", *command.split()],
        cwd=Path(__file__).parents[2],
        env=os.environ | settings,
        pass_fds=pass_fds,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_gunicorn(app, redis_url):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = f"--bind fd://{listener.fileno()} --workers 1 --graceful-timeout 1"
        with run_module(app, redis_url, f"gunicorn {options}", pass_fds=[listener.fileno()]):
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"


@contextmanager
def reserve_closed_port():
    """Yield a port of 127.0.0.1 that refuses connections."""
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        yield unlistening_socket.getsockname()[1]


@contextmanager
def reserve_unresponsive_port():
    """Yield a port of 127.0.0.1 that completes connections, but never reads or responds."""
    with socket.create_server(("127.0.0.1", 0), backlog=128) as listener:
        yield listener.getsockname()[1]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        assert time.monotonic() < deadline, f"The condition is false after {TIMEOUT_S} s"
        time.sleep(POLL_INTERVAL_S)
