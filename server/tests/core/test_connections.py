"""A restart of MySQL closes the pooled connections while they are idle."""

import pytest
from sqlalchemy import NullPool, create_engine, event, text
from sqlalchemy.exc import InterfaceError
from sqlalchemy.orm import Session

from tests.factories import build_point, create_point, read_error


def kill_pooled_connections(engine):
    connections = [engine.connect() for _ in range(engine.pool.checkedin())]
    connection_ids = [
        connection.scalar(text("SELECT CONNECTION_ID()")) for connection in connections
    ]
    for connection in connections:
        connection.close()
    with create_engine(engine.url, poolclass=NullPool).connect() as other_connection:
        for connection_id in connection_ids:
            other_connection.execute(text("KILL :id"), {"id": connection_id})


def test_first_write_after_a_restart_succeeds(user, resources):
    kill_pooled_connections(resources.engine)

    assert user.post("/points", json=build_point()).status_code == 201


def test_first_read_after_a_restart_succeeds(user, resources):
    path = f"/points/{create_point(user)['id']}"
    user.get(path)
    kill_pooled_connections(resources.read_engine)

    assert user.get(path).status_code == 200


@pytest.fixture
def closed_connection():
    def fail_commit(session):
        raise InterfaceError("COMMIT", None, ConnectionError(0, ""))

    event.listen(Session, "before_commit", fail_commit)
    yield
    event.remove(Session, "before_commit", fail_commit)


def test_use_of_a_closed_connection_answers_503(user, closed_connection):
    response = user.post("/points", json=build_point())

    assert read_error(response) == (503, "service_unavailable")
