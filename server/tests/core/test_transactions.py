from functools import partial

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from hedgerow.app import create_app
from hedgerow.core.database import run_after_commit
from tests.factories import build_point, create_point, read_error
from tests.processes import find_free_port, run_in_parallel


def fail_commit(session):
    raise OperationalError("COMMIT", None, ConnectionError("connection lost"))


def test_failed_commit_answers_503_and_has_no_effect(user, events):
    body = build_point()
    event.listen(Session, "before_commit", fail_commit)
    try:
        response = user.post("/points", json=body)
    finally:
        event.remove(Session, "before_commit", fail_commit)

    assert read_error(response) == (503, "service_unavailable")
    assert user.get(f"/points/{body['id']}").status_code == 404
    assert events.get_events(user) == []


def test_100_concurrent_requests_all_succeed(user, api_process_url):
    path = f"/points/{create_point(user)['id']}"
    with httpx2.Client(base_url=api_process_url, timeout=60) as user.client:
        reads = [partial(user.get, path)] * 50
        writes = [partial(user.post, "/points", json=build_point()) for _ in range(50)]

        statuses = [response.status_code for response in run_in_parallel(reads + writes)]

    assert statuses == [200] * 50 + [201] * 50


def test_unreachable_database_answers_503_rather_than_401(user, settings):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=find_free_port())
    with TestClient(create_app(settings.model_copy(update={"database_url": url}))) as client:
        response = client.post("/auth/refresh", json={"refreshToken": user.refresh_token})

    assert read_error(response) == (503, "service_unavailable")


def test_callback_does_not_run_after_a_rollback(resources):
    calls = []

    def fail_transaction():
        with resources.begin_session() as session:
            run_after_commit(session, lambda: calls.append("called"))
            raise LookupError

    with pytest.raises(LookupError):
        fail_transaction()

    assert calls == []


def test_failing_callback_does_not_stop_the_next(resources):
    calls = []

    with resources.begin_session() as session:
        run_after_commit(session, lambda: 1 / 0)
        run_after_commit(session, lambda: calls.append("called"))

    assert calls == ["called"]
