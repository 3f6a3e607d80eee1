import pytest
from fastapi.testclient import TestClient

from dev.server.services import delete_redis_keys
from tests.factories import PASSWORD, create_user, read_error


@pytest.fixture(autouse=True)
def _use_production_limits(resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "rate_limit_multiplier", 1)
    delete_redis_keys(resources.redis, resources.settings)


def log_in(client, user, password):
    return client.post("/auth/login", json={"email": user.email, "password": password})


def test_crew_of_30_behind_one_address_signs_in_with_typos(client):
    crew = [create_user(client) for _ in range(30)]

    statuses = [
        [log_in(client, member, password).status_code for password in ("typo", PASSWORD)]
        for member in crew
    ]

    assert statuses == [[401, 200]] * 30


def test_repeated_wrong_passwords_are_limited(client, user):
    for _ in range(10):
        log_in(client, user, "a guess")

    response = log_in(client, user, PASSWORD)

    assert read_error(response) == (429, "rate_limited")
    assert "10 sign-ins" in response.json()["message"]
    assert 0 < int(response.headers["Retry-After"]) <= 300


def test_wrong_passwords_do_not_lock_out_another_address(client, user):
    for _ in range(11):
        log_in(client, user, "a guess")

    other_client = TestClient(client.app, client=("192.0.2.1", 1))

    assert log_in(other_client, user, PASSWORD).status_code == 200


def test_registrations_are_limited(client):
    body = {"email": create_user(client).email, "password": PASSWORD}

    statuses = [client.post("/auth/register", json=body).status_code for _ in range(100)]

    assert statuses == [409] * 99 + [429]


def test_reset_mails_are_limited(client, user):
    body = {"email": user.email}

    statuses = [client.post("/auth/password-reset", json=body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]
