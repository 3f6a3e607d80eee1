import json
from dataclasses import replace

import pytest
from starlette.websockets import WebSocketDisconnect
from websockets.sync.client import connect

from hedgerow.auth import token_families
from hedgerow.events import hub, router
from tests.factories import (
    create_friend_request,
    create_point,
    create_user,
    log_in_again,
    read_json,
)
from tests.processes import wait_until
from tests.sockets import open_socket


def read_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_event_carries_ids_and_no_content(team):
    with open_socket(team.viewer) as socket:
        create_point(team.owner)

        event = socket.receive_json()

    assert {key: value for key, value in event.items() if value} == {
        "type": "points_changed",
        "ownerId": team.owner.id,
    }


def test_event_reaches_a_socket_of_another_process(team, api_process_url):
    with connect(f"{api_process_url.replace('http', 'ws')}/events") as socket:
        socket.send(json.dumps({"accessToken": team.viewer.access_token}))
        socket.recv(timeout=30)

        create_point(team.owner)

        assert json.loads(socket.recv(timeout=30))["ownerId"] == team.owner.id


def test_revoked_share_ends_that_owners_events(team):
    shares = read_json(team.owner.get("/shares"))["items"]
    share = next(share for share in shares if share["granteeUserId"] == team.viewer.id)
    with open_socket(team.viewer) as socket:
        team.owner.delete(f"/shares/{share['id']}")
        create_point(team.owner)
        create_friend_request(team.stranger, team.viewer)

        event_types = [socket.receive_json()["type"] for _ in range(2)]

    assert event_types == ["shares_changed", "friendships_changed"]


@pytest.mark.parametrize("message", ['{"accessToken": "forged"}', "{}", "not JSON"])
def test_bad_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert read_close_code(socket) == 4401


def test_silent_socket_is_closed(client, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    with client.websocket_connect("/events") as socket:
        assert read_close_code(socket) == 1013


def test_idle_socket_sends_heartbeats(user, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with open_socket(user) as socket:
        event_types = [socket.receive_json()["type"] for _ in range(2)]

    assert event_types == ["heartbeat", "heartbeat"]


def test_revoked_token_cannot_connect(client, user):
    client.post("/auth/logout", json={"refreshToken": user.refresh_token})

    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": user.access_token})

        assert read_close_code(socket) == 4401


def test_revocation_closes_only_that_devices_socket(user):
    with open_socket(user) as kept_socket, open_socket(log_in_again(user)) as revoked_socket:
        user.post("/auth/logout-others")
        create_point(user)

        assert read_close_code(revoked_socket) == 4401
        assert kept_socket.receive_json()["type"] == "points_changed"


def test_socket_closes_when_its_token_expires(user, monkeypatch):
    decode_token = router.decode_token

    def decode_expiring_token(*args):
        claims = decode_token(*args)
        return replace(claims, expires_at=claims.expires_at - token_families.ACCESS_TOKEN_LIFETIME)

    monkeypatch.setattr(router, "decode_token", decode_expiring_token)

    with open_socket(user) as socket:
        assert read_close_code(socket) == 4401


def test_socket_that_falls_behind_is_closed(user, monkeypatch):
    monkeypatch.setattr(hub, "MAX_PENDING_MESSAGES", 0)

    with open_socket(user) as socket:
        create_point(user)

        assert read_close_code(socket) == 1013


def test_closed_socket_leaves_no_subscriber(client):
    subscribers = client.app.state.event_hub.subscribers_by_user
    with open_socket(create_user(client)):
        assert len(subscribers) == 1

    wait_until(lambda: not subscribers)
