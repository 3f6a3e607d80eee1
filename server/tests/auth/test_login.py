from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from hedgerow.auth import token_families
from hedgerow.auth.tokens import TokenClaims, TokenKind, encode_token
from hedgerow.core.orm import get_current_time
from tests.factories import (
    PASSWORD,
    create_user,
    log_in_again,
    read_error,
    read_field_errors,
    read_json,
)
from tests.processes import run_in_parallel


def register(client, email="robin@example.com", password=PASSWORD):
    return client.post("/auth/register", json={"email": email, "password": password})


def log_in(client, email="robin@example.com", password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_new_account_has_no_display_name(client):
    account = read_json(register(client))["user"]

    assert account["displayName"] is None
    assert account["hasPassword"] is True


def test_email_is_trimmed_and_ignores_case(client):
    account = read_json(register(client, " Robin@Example.COM "))["user"]

    assert account["email"] == "robin@example.com"
    assert read_json(log_in(client, "ROBIN@example.com\t"))["user"] == account


def test_taken_email_is_named(client):
    register(client)

    response = register(client, "ROBIN@example.com")

    assert read_error(response) == (409, "email_taken")
    assert list(response.json()["fieldErrors"]) == ["email"]


def test_parallel_registrations_create_one_account(client):
    responses = run_in_parallel([lambda: register(client)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ({"email": "robin"}, {"email": "Enter a valid e-mail address."}),
        (
            {"email": "a@example.com\r\nBcc: b@example.com"},
            {"email": "Enter a valid e-mail address."},
        ),
        ({"password": "1234567"}, {"password": "Use at least 8 characters."}),
        ({"password": "x" * 129}, {"password": "Use at most 128 characters."}),
    ],
)
def test_invalid_registration_names_the_field(client, body, expected_errors):
    assert read_field_errors(register(client, **body)) == expected_errors


@pytest.mark.parametrize("password", ["x" * 128, "🌾" * 128, "nul\0 and space "])
def test_every_password_character_counts(client, password):
    register(client, password=password)

    assert log_in(client, password=password).status_code == 200
    assert log_in(client, password=password[:-1]).status_code == 401


def test_unknown_email_and_wrong_password_look_alike(client):
    register(client)

    wrong_password = log_in(client, password="not the password")

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert log_in(client, "nobody@example.com").json() == wrong_password.json()


def test_expired_access_token_is_401(client, monkeypatch):
    monkeypatch.setattr(token_families, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    assert read_error(create_user(client).get("/users/me")) == (401, "token_invalid")


def test_refresh_token_is_not_an_access_token(user):
    user.access_token = user.refresh_token

    assert read_error(user.get("/users/me")) == (401, "token_invalid")


def test_access_token_needs_a_stored_family(user, settings):
    claims = TokenClaims(UUID(user.id), uuid4(), get_current_time() + timedelta(minutes=1))
    user.access_token = encode_token(settings, TokenKind.ACCESS, claims)

    assert read_error(user.get("/users/me")) == (401, "token_invalid")


def test_logout_signs_out_only_that_device(client, user):
    other_device = log_in_again(user)

    read_json(client.post("/auth/logout", json={"refreshToken": user.refresh_token}))

    assert user.get("/users/me").status_code == 401
    assert other_device.get("/users/me").status_code == 200


def test_logout_of_others_keeps_only_this_device(user):
    other_device = log_in_again(user)

    read_json(user.post("/auth/logout-others"))

    assert user.get("/users/me").status_code == 200
    assert other_device.get("/users/me").status_code == 401
