"""Starts the production entries as processes, and reads what they log."""

import subprocess
import sys

import httpx2
import pytest
from fastapi.testclient import TestClient

from hedgerow.app import create_app
from tests.factories import PASSWORD, build_point, build_position, create_user
from tests.processes import (
    TIMEOUT_SECONDS,
    build_environment,
    find_free_port,
    run_process,
    wait_until,
)

LATITUDE = 52.123456

# Each script makes one function fail with its data in the message, as library errors do.
API_SCRIPT = """
import runpy
from hedgerow.points import storage
def fail_insert(session, owner_id, points):
    raise ValueError(points)
storage.insert_points = fail_insert
runpy.run_module("hedgerow", run_name="__main__")
"""
WORKER_SCRIPT = """
import aiosmtplib
def fail_sending(message, **options):
    raise ValueError(message.as_string())
aiosmtplib.send = fail_sending
from hedgerow.worker import app
app.worker_main(["worker", "--pool=solo", "--without-mingle", "--loglevel=INFO"])
"""


@pytest.mark.parametrize(
    "command", ["hedgerow --workers=2 --port=0", "celery -A hedgerow.worker worker"]
)
def test_entry_exits_without_its_settings(settings, command):
    environment = build_environment(settings) | {"JWT_SECRET": ""}

    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
        check=False,
    )

    assert result.returncode == 1
    assert result.stderr == "Invalid server settings. JWT_SECRET: Field required\n"


def test_api_logs_a_failure_with_its_request_id_and_no_data(resources, tmp_path):
    port, log_path = find_free_port(), tmp_path / "api.log"
    command = [sys.executable, "-c", API_SCRIPT, f"--port={port}"]
    environment = build_environment(resources.settings)
    with (
        log_path.open("w") as log_file,
        run_process(command, port, env=environment, stdout=log_file, stderr=log_file),
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS) as client,
    ):
        user = create_user(client)
        user.get("/places/search", params={"q": LATITUDE})
        response = user.post("/points", json=build_point(geometry=build_position(lat=LATITUDE)))
        wait_until(lambda: "in fail_insert" in log_path.read_text())

    log, request_id = log_path.read_text(), response.headers["X-Request-ID"]
    assert f"[{request_id}] POST /points 500" in log
    assert f"[{request_id}] Exception in ASGI application" in log
    private_values = [PASSWORD, user.email, user.access_token, user.refresh_token, str(LATITUDE)]
    assert [value for value in private_values if value in log] == []


def test_worker_logs_a_failure_with_its_request_id_and_no_data(resources, tmp_path):
    log_path = tmp_path / "worker.log"
    with TestClient(create_app(resources.settings)) as client:
        user = create_user(client)
        response = client.post("/auth/password-reset", json={"email": user.email})

    command = [sys.executable, "-c", WORKER_SCRIPT]
    environment = build_environment(resources.settings)
    with (
        log_path.open("w") as log_file,
        run_process(command, env=environment, stdout=log_file, stderr=log_file),
    ):
        wait_until(lambda: "in fail_sending" in log_path.read_text())

    log = log_path.read_text()
    assert f"ERROR [{response.headers['X-Request-ID']}]" in log
    assert user.email not in log
    assert "Your Hedgerow code" not in log
