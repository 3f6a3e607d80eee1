from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from hedgerow.auth import tasks, token_families
from hedgerow.auth.models import RefreshTokenRecord, TokenFamilyRecord
from hedgerow.auth.tokens import hash_token
from hedgerow.core.orm import get_current_time
from tests.factories import create_user, log_in_again, read_error, read_json
from tests.processes import run_in_parallel


def send_refresh(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


def rotate_token(client, token):
    return read_json(send_refresh(client, token))["refreshToken"]


def shift_clock(monkeypatch, module, days):
    monkeypatch.setattr(module, "get_current_time", lambda: get_current_time() + timedelta(days))


def read_expiry(token):
    return jwt.decode(token, options={"verify_signature": False})["exp"]


def test_refresh_returns_a_working_access_token(client, user):
    user.access_token = read_json(send_refresh(client, user.refresh_token))["accessToken"]

    assert read_json(user.get("/users/me"))["id"] == user.id


def test_refresh_token_is_stored_hashed(user, resources):
    with resources.begin_session() as session:
        stored_hashes = session.scalars(select(RefreshTokenRecord.token_hash)).all()

    assert stored_hashes == [hash_token(user.refresh_token)]


def test_reuse_of_a_rotated_token_revokes_only_its_family(client, user):
    other_device = log_in_again(user)
    newest_token = rotate_token(client, rotate_token(client, user.refresh_token))

    assert read_error(send_refresh(client, user.refresh_token)) == (401, "token_invalid")
    assert send_refresh(client, newest_token).status_code == 401
    assert user.get("/users/me").status_code == 401
    assert send_refresh(client, other_device.refresh_token).status_code == 200


@pytest.mark.parametrize("received_index", [0, 1])
def test_stalled_refresh_and_its_retry_sign_no_one_out(client, user, received_index):
    successors = [rotate_token(client, user.refresh_token) for _ in range(2)]

    assert send_refresh(client, successors[received_index]).status_code == 200


def test_successor_is_rotated_once_its_sibling_is_used(client, user):
    first, second = (rotate_token(client, user.refresh_token) for _ in range(2))
    rotate_token(client, first)

    assert send_refresh(client, second).status_code == 401


def test_parallel_refreshes_all_succeed(client, user):
    tokens = run_in_parallel([lambda: rotate_token(client, user.refresh_token)] * 10)

    assert len(set(tokens)) == 10
    assert send_refresh(client, tokens[3]).status_code == 200


def test_refresh_after_60_days_gives_another_90(client, monkeypatch):
    with monkeypatch.context() as patch:
        shift_clock(patch, token_families, days=-60)
        old_token = create_user(client).refresh_token

    extension = timedelta(
        seconds=read_expiry(rotate_token(client, old_token)) - read_expiry(old_token)
    )

    assert extension.days == 60


def test_token_unused_for_91_days_is_rejected(client, monkeypatch):
    shift_clock(monkeypatch, token_families, days=-91)

    assert read_error(send_refresh(client, create_user(client).refresh_token)) == (
        401,
        "token_invalid",
    )


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
@pytest.mark.usefixtures("user")
def test_cleanup_deletes_only_expired_families(resources, monkeypatch, days, expected_count):
    shift_clock(monkeypatch, tasks, days)

    tasks.delete_expired_credentials(resources)

    with resources.begin_session() as session:
        assert len(session.scalars(select(TokenFamilyRecord)).all()) == expected_count
