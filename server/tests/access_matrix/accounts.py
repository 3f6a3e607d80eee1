from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import PASSWORD, generate_id, log_in_again


def build_registration(team, actor):
    return {"json": {"email": f"{generate_id()}@example.com", "password": PASSWORD}}


def build_login(team, actor):
    return {"json": {"email": actor.email, "password": PASSWORD}}


def build_refresh(team, actor):
    return {"json": {"refreshToken": log_in_again(actor).refresh_token}}


def build_reset_without_code(team, actor):
    return {"json": {"email": team.owner.email, "code": "00000000", "newPassword": PASSWORD}}


CASES = [
    RouteCase("GET", "/health", is_public=True),
    RouteCase("POST", "/auth/register", build_registration, is_public=True, **expect_for_all(201)),
    RouteCase("POST", "/auth/login", build_login, is_public=True),
    RouteCase("POST", "/auth/refresh", build_refresh, is_public=True),
    RouteCase("POST", "/auth/logout", build_refresh, is_public=True, **expect_for_all(204)),
    RouteCase("POST", "/auth/logout-others", **expect_for_all(204)),
    RouteCase(
        "POST",
        "/auth/password-change",
        lambda team, actor: {"json": {"currentPassword": PASSWORD, "newPassword": PASSWORD}},
        **expect_for_all(204),
    ),
    RouteCase(
        "POST",
        "/auth/password-reset",
        lambda team, actor: {"json": {"email": team.owner.email}},
        is_public=True,
        **expect_for_all(204),
    ),
    RouteCase(
        "POST",
        "/auth/password-reset/confirm",
        build_reset_without_code,
        is_public=True,
        **expect_for_all(422),
    ),
    RouteCase("GET", "/auth/providers", is_public=True),
    # This app has no provider; tests/sso runs these routes against one.
    RouteCase("POST", "/auth/sso/start", is_public=True, **expect_for_all(404)),
    RouteCase("GET", "/auth/sso/callback", is_public=True, **expect_for_all(404)),
    RouteCase(
        "POST",
        "/auth/sso/exchange",
        lambda team, actor: {"json": {"code": "unknown", "codeVerifier": "v" * 43}},
        is_public=True,
        **expect_for_all(401),
    ),
    RouteCase("GET", "/users/search", lambda team, actor: {"params": {"q": "owner"}}),
    RouteCase("GET", "/users/me/stats"),
    RouteCase(
        "POST",
        "/users/me/deletion",
        lambda team, actor: {"json": {"password": PASSWORD, "keepPosts": True}},
        **expect_for_all(204),
    ),
    RouteCase("GET", "/users/me"),
    RouteCase("PATCH", "/users/me", lambda team, actor: {"json": {"bio": "Shepherd"}}),
]
