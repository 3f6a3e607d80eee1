from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.access_matrix.sharing import HIDDEN_FROM_OTHERS
from tests.tracks.factories import build_track, build_walk, create_track


def build_track_case(method, suffix="", owner=200, **options):
    def build_request(team, actor):
        return {"path": f"/tracks/{create_track(team.owner)['id']}{suffix}", **options}

    route = "/tracks/{track_id}" + suffix
    return RouteCase(method, route, build_request, owner=owner, **HIDDEN_FROM_OTHERS)


CASES = [
    RouteCase("GET", "/tracks"),
    RouteCase(
        "POST", "/tracks", lambda team, actor: {"json": build_track()}, **expect_for_all(201)
    ),
    build_track_case("GET"),
    build_track_case("PATCH", json={"name": "North hedge"}),
    build_track_case("DELETE", owner=204),
    build_track_case("POST", "/points", json={"points": build_walk(2)}),
    build_track_case("GET", "/points"),
    build_track_case("GET", "/gpx"),
]
