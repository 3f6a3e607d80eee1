from tests.access_matrix.points import build_point_request
from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import create_point
from tests.posts.factories import build_comment, build_post, create_comment, create_post


def build_post_request(suffix=""):
    return lambda team, actor: {"path": f"/posts/{create_post(team.owner)['id']}{suffix}"}


def build_editor_post_request(team, actor):
    return {"path": f"/posts/{create_post(team.editor, create_point(team.owner))['id']}"}


def build_comment_creation_request(team, actor):
    return {**build_post_request("/comments")(team, actor), "json": build_comment()}


def build_comment_request(team, actor):
    post = create_post(team.owner)
    return {"path": f"/posts/{post['id']}/comments/{create_comment(team.viewer, post)['id']}"}


CASES = [
    RouteCase(
        "POST", "/posts", lambda team, actor: {"json": build_post(actor)}, **expect_for_all(201)
    ),
    RouteCase(
        "POST",
        "/posts",
        lambda team, actor: {"json": build_post(actor, create_point(team.owner))},
        owner=201,
        editor=201,
        viewer=403,
        stranger=404,
    ),
    RouteCase("GET", "/posts"),
    RouteCase("GET", "/posts/{post_id}", build_post_request(), stranger=404),
    RouteCase(
        "DELETE",
        "/posts/{post_id}",
        build_post_request(),
        owner=204,
        editor=403,
        viewer=403,
        stranger=404,
    ),
    RouteCase(
        "DELETE",
        "/posts/{post_id}",
        build_editor_post_request,
        owner=204,
        editor=204,
        viewer=403,
        stranger=404,
    ),
    RouteCase("PUT", "/posts/{post_id}/like", build_post_request("/like"), stranger=404),
    RouteCase("DELETE", "/posts/{post_id}/like", build_post_request("/like"), stranger=404),
    RouteCase("GET", "/posts/{post_id}/comments", build_post_request("/comments"), stranger=404),
    RouteCase(
        "POST",
        "/posts/{post_id}/comments",
        build_comment_creation_request,
        owner=201,
        editor=201,
        viewer=201,
        stranger=404,
    ),
    RouteCase(
        "DELETE",
        "/posts/{post_id}/comments/{comment_id}",
        build_comment_request,
        owner=204,
        editor=403,
        viewer=204,
        stranger=404,
    ),
    RouteCase("GET", "/points/{point_id}/posts", build_point_request("/posts"), stranger=404),
    RouteCase(
        "GET",
        "/post-audience",
        lambda team, actor: {"params": {"pointId": create_point(team.owner)["id"]}},
        viewer=403,
        stranger=404,
    ),
]
