"""Builds test data through the API. `build_*` returns a request body; `create_*` sends it."""

from dataclasses import dataclass
from functools import partialmethod
from uuid import uuid4

from httpx2 import Client

PASSWORD = "correct horse battery"


@dataclass
class ApiUser:
    """A signed-in user, whose HTTP methods send the access token."""

    client: Client
    id: str
    email: str
    access_token: str
    refresh_token: str

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def generate_id():
    return str(uuid4())


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def read_field_errors(response):
    assert response.status_code == 422, f"{response.status_code} {response.text}"
    return response.json()["fieldErrors"]


def read_error(response):
    return response.status_code, response.json().get("code")


def build_api_user(client, auth_result):
    account = auth_result["user"]
    tokens = auth_result["accessToken"], auth_result["refreshToken"]
    return ApiUser(client, account["id"], account["email"], *tokens)


def create_user(client, display_name=None):
    body = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD}
    user = build_api_user(client, read_json(client.post("/auth/register", json=body)))
    if display_name:
        read_json(user.patch("/users/me", json={"displayName": display_name}))
    return user


def log_in_again(user):
    """Return the same account on another device."""
    response = user.client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    return build_api_user(user.client, read_json(response))


def create_friend_request(requester, addressee):
    return read_json(requester.post("/friendships", json={"addresseeId": addressee.id}))


def create_friendship(requester, addressee):
    path = f"/friendships/{create_friend_request(requester, addressee)['id']}"
    return read_json(addressee.patch(path, json={"status": "accepted"}))


def create_group(owner, members=(), name="Crew"):
    group = read_json(owner.post("/groups", json={"id": generate_id(), "name": name}))
    for member in members:
        read_json(owner.put(f"/groups/{group['id']}/members/{member.id}"))
    return group


def create_share(owner, grantee, role="viewer", point=None):
    """Share with a friend (`ApiUser`) or a group (its JSON)."""
    body = {"id": generate_id(), "role": role, "pointId": point and point["id"]}
    if isinstance(grantee, ApiUser):
        body["granteeUserId"] = grantee.id
    else:
        body["granteeGroupId"] = grantee["id"]
    return read_json(owner.post("/shares", json=body))


def build_ring(west=5.0, south=52.0, size=0.01):
    east, north = west + size, south + size
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


def build_polygon(west=5.0, south=52.0, size=0.01):
    return {"type": "Polygon", "coordinates": [build_ring(west, south, size)]}


def build_position(lng=5.005, lat=52.005):
    return {"type": "Point", "coordinates": [lng, lat]}


def build_field(label="Crop", field_type="text", value="Wheat"):
    return {"id": generate_id(), "label": label, "type": field_type, "value": value}


def build_point(**overrides):
    """A spot by default; pass `geometry=build_polygon()` for an area that contains it."""
    return {"id": generate_id(), "name": "Gate", "geometry": build_position(), **overrides}


def create_point(owner, **overrides):
    return read_json(owner.post("/points", json=build_point(**overrides)))


def update_point(user, point, **changes):
    """Save `changes` against `point`'s version and return the response."""
    return user.patch(f"/points/{point['id']}", json={"version": point["version"], **changes})
