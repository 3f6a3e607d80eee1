"""Stops and restarts a Redis of its own under a real API and a real worker."""

import sys
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from starlette.websockets import WebSocketDisconnect

from hedgerow.app import create_app
from tests.factories import create_point, create_user, read_error, read_json, update_point
from tests.processes import (
    build_environment,
    find_free_port,
    run_process,
    run_redis_process,
    wait_until,
)
from tests.sockets import open_socket

# One process, with the scheduler on a thread, so that killing it leaves no child behind.
# It stops Redis during its first task, which is then unacknowledged.
WORKER_SCRIPT = """
from datetime import timedelta
from threading import Thread
from celery.beat import Service
from celery.signals import task_prerun
from redis import Redis
from hedgerow.celery_app import TASKS, send_pending_mail
TASKS[send_pending_mail] = timedelta(seconds=1)
from hedgerow.worker import app
@task_prerun.connect
def stop_redis(**_):
    task_prerun.disconnect(stop_redis)
    Redis.from_url(app.conf.broker_url).shutdown(nosave=True)
Thread(target=Service(app, scheduler_cls="celery.beat:Scheduler").start).start()
app.worker_main(["worker", "--pool=solo", "--without-mingle", "--loglevel=INFO"])
"""


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def outage_settings(resources, redis_port):
    return resources.settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{redis_port}"})


@pytest.fixture
def outage_client(outage_settings):
    with TestClient(create_app(outage_settings)) as client:
        yield client


def test_reads_and_saves_succeed_without_redis(outage_client):
    user = create_user(outage_client)

    point = read_json(update_point(user, create_point(user), name="Saved"))

    assert read_json(user.get(f"/points/{point['id']}"))["name"] == "Saved"
    assert read_error(outage_client.get("/health")) == (503, "service_unavailable")


def test_sockets_close_and_work_again_after_a_restart(outage_client, redis_port):
    user = create_user(outage_client)
    with run_redis_process(redis_port) as redis_process, open_socket(user) as socket:
        redis_process.kill()
        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()
    assert disconnect.value.code == 1013

    with run_redis_process(redis_port), open_socket(user) as socket:
        create_point(user)
        assert socket.receive_json()["type"] == "points_changed"


def test_mail_goes_out_once_redis_is_back(
    outage_client, outage_settings, redis_port, mailbox, tmp_path
):
    user = create_user(outage_client)
    log_path = tmp_path / "worker.log"
    with ExitStack() as stack:
        with run_redis_process(redis_port):
            command = [sys.executable, "-c", WORKER_SCRIPT]
            log_file = stack.enter_context(log_path.open("w"))
            environment = build_environment(outage_settings)
            stack.enter_context(run_process(command, env=environment, stderr=log_file))
            wait_until(lambda: "Connection to broker lost" in log_path.read_text())

        read_json(outage_client.post("/auth/password-reset", json={"email": user.email}))
        assert mailbox == []

        with run_redis_process(redis_port):
            wait_until(lambda: mailbox)

    assert [mail.to for mail in mailbox] == [user.email]
