from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import PASSWORD, generate_id, log_in_again


def build_registration(team, actor):
    return {"json": {"email": f"{generate_id()}@example.com", "password": PASSWORD}}


def build_login(team, actor):
    return {"json": {"email": actor.email, "password": PASSWORD}}


def build_refresh(team, actor):
    return {"json": {"refreshToken": log_in_again(actor).refresh_token}}


CASES = [
    RouteCase("GET", "/health", is_public=True),
    RouteCase("POST", "/auth/register", build_registration, is_public=True, **expect_for_all(201)),
    RouteCase("POST", "/auth/login", build_login, is_public=True),
    RouteCase("POST", "/auth/refresh", build_refresh, is_public=True),
    RouteCase("POST", "/auth/logout", build_refresh, is_public=True, **expect_for_all(204)),
    RouteCase("GET", "/users/me"),
    RouteCase("PATCH", "/users/me", lambda team, actor: {"json": {"bio": "Shepherd"}}),
]
