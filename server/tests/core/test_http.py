import logging

import pytest

from hedgerow.core.body_limit import MAX_JSON_BODY_BYTES
from tests.factories import (
    PASSWORD,
    build_field,
    create_group,
    create_point,
    read_error,
    read_field_errors,
    read_json,
)

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_names_the_limit(user, is_chunked):
    content = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = user.post(
        "/points", content=iter([content]) if is_chunked else content, headers=JSON_HEADERS
    )

    assert read_error(response) == (413, "payload_too_large")
    assert "5 MB" in response.json()["message"]


@pytest.mark.parametrize(
    "content", [b"", b"{", b"[]", b"\xff\xfe\xfd", pytest.param(b"[" * 100_000, id="deep")]
)
def test_malformed_body_is_422(user, content):
    response = user.post("/points", content=content, headers=JSON_HEADERS)

    assert list(read_field_errors(response)) == ["body"]


def test_lone_surrogate_is_422(user):
    response = user.patch("/users/me", content=rb'{"bio": "\ud83c"}', headers=JSON_HEADERS)

    assert list(read_field_errors(response)) == ["bio"]


def test_routing_errors_have_an_error_body(client):
    assert read_error(client.get("/unknown")) == (404, "not_found")
    assert read_error(client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_large_json_is_compressed_on_request(user, accepted, expected):
    point = create_point(user, fields=[build_field(value="Wheat " * 1000)])

    response = user.get(f"/points/{point['id']}", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json() == point


def test_log_has_the_request_but_no_secret_or_query(client, user, caplog):
    with caplog.at_level(logging.INFO, "hedgerow"):
        client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
        response = user.get("/users/search", params={"q": "private"})

    log = "\n".join(record.message for record in caplog.records if "hedgerow" in record.name)
    assert "GET /users/search 200" in log
    assert not any(text in log for text in (PASSWORD, user.email, user.access_token, "private"))
    assert response.headers["X-Request-ID"]


def test_pages_continue_after_their_last_item_is_deleted(user):
    group_ids = [create_group(user)["id"] for _ in range(4)]
    first_page = read_json(user.get("/groups", params={"limit": 2}))
    user.delete(f"/groups/{group_ids[1]}")

    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = read_json(user.get("/groups", params=params))

    assert [group["id"] for group in first_page["items"] + last_page["items"]] == group_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["?", "é", "WzFd"])
def test_invalid_cursor_is_named(user, cursor):
    assert list(read_field_errors(user.get("/groups", params={"cursor": cursor}))) == ["cursor"]


def test_json_stays_out_of_http_caches(user):
    assert user.get("/users/me").headers["Cache-Control"] == "no-store"
