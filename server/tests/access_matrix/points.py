from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import build_point, build_position, create_point


def build_point_request(suffix="", **options):
    def build_request(team, actor):
        return {"path": f"/points/{create_point(team.owner)['id']}{suffix}", **options}

    return build_request


CASES = [
    RouteCase(
        "POST", "/points", lambda team, actor: {"json": build_point()}, **expect_for_all(201)
    ),
    RouteCase("GET", "/points/{point_id}", build_point_request(), stranger=404),
    RouteCase(
        "PATCH",
        "/points/{point_id}",
        build_point_request(json={"version": 1, "name": "Renamed"}),
        viewer=403,
        stranger=404,
    ),
    RouteCase(
        "PATCH",
        "/points/{point_id}",
        build_point_request(json={"version": 1, "geometry": build_position(6, 53)}),
        editor=403,
        viewer=403,
        stranger=404,
    ),
    RouteCase(
        "DELETE",
        "/points/{point_id}",
        build_point_request(),
        owner=204,
        editor=403,
        viewer=403,
        stranger=404,
    ),
    RouteCase(
        "GET",
        "/points/{point_id}/history",
        build_point_request("/history"),
        viewer=403,
        stranger=404,
    ),
    RouteCase("GET", "/owners"),
    RouteCase(
        "GET",
        "/owners/{owner_id}/points",
        lambda team, actor: {"path": f"/owners/{team.owner.id}/points"},
        stranger=404,
    ),
]
