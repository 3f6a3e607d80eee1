from tests.access_matrix.route_case import RouteCase, expect_for_all
from tests.factories import (
    create_friend_request,
    create_group,
    create_point,
    create_share,
    create_user,
    generate_id,
)

HIDDEN_FROM_OTHERS = {"editor": 404, "viewer": 404, "stranger": 404}
READ_ONLY_FOR_MEMBERS = {"editor": 403, "viewer": 403, "stranger": 404}


def build_friendship_request(suffix="", **options):
    def build_request(team, actor):
        friendship = create_friend_request(create_user(actor.client), team.owner)
        return {"path": f"/friendships/{friendship['id']}{suffix}", **options}

    return build_request


def build_group_request(**options):
    def build_request(team, actor):
        group = create_group(team.owner, [team.editor, team.viewer])
        return {"path": f"/groups/{group['id']}", **options}

    return build_request


def build_member_request(team, actor):
    return {"path": f"{build_group_request()(team, actor)['path']}/members/{team.viewer.id}"}


def build_share_request(**options):
    def build_request(team, actor):
        return {"path": f"/shares/{create_share(team.owner, team.viewer)['id']}", **options}

    return build_request


def build_point_share(team, actor):
    point_id = create_point(team.owner)["id"]
    return {"json": {"id": generate_id(), "granteeUserId": team.viewer.id, "pointId": point_id}}


CASES = [
    RouteCase("GET", "/friendships"),
    RouteCase(
        "POST",
        "/friendships",
        lambda team, actor: {"json": {"addresseeId": create_user(actor.client).id}},
        **expect_for_all(201),
    ),
    RouteCase(
        "PATCH",
        "/friendships/{friendship_id}",
        build_friendship_request(json={"status": "accepted"}),
        **HIDDEN_FROM_OTHERS,
    ),
    RouteCase(
        "GET",
        "/friendships/{friendship_id}/removal-impact",
        build_friendship_request("/removal-impact"),
        **HIDDEN_FROM_OTHERS,
    ),
    RouteCase(
        "DELETE",
        "/friendships/{friendship_id}",
        build_friendship_request(),
        owner=204,
        **HIDDEN_FROM_OTHERS,
    ),
    RouteCase("GET", "/groups"),
    RouteCase(
        "POST",
        "/groups",
        lambda team, actor: {"json": {"id": generate_id(), "name": "Crew"}},
        **expect_for_all(201),
    ),
    RouteCase("GET", "/groups/{group_id}", build_group_request(), stranger=404),
    RouteCase(
        "PATCH",
        "/groups/{group_id}",
        build_group_request(json={"name": "Pickers"}),
        **READ_ONLY_FOR_MEMBERS,
    ),
    RouteCase(
        "DELETE", "/groups/{group_id}", build_group_request(), owner=204, **READ_ONLY_FOR_MEMBERS
    ),
    RouteCase(
        "PUT",
        "/groups/{group_id}/members/{member_id}",
        build_member_request,
        owner=204,
        **READ_ONLY_FOR_MEMBERS,
    ),
    RouteCase(
        "DELETE",
        "/groups/{group_id}/members/{member_id}",
        build_member_request,
        owner=204,
        editor=403,
        viewer=204,
        stranger=404,
    ),
    RouteCase("GET", "/shares"),
    RouteCase(
        "GET",
        "/shares",
        lambda team, actor: {"params": {"pointId": create_point(team.owner)["id"]}},
        **READ_ONLY_FOR_MEMBERS,
    ),
    RouteCase("POST", "/shares", build_point_share, owner=201, **READ_ONLY_FOR_MEMBERS),
    RouteCase(
        "PATCH",
        "/shares/{share_id}",
        build_share_request(json={"role": "editor"}),
        **HIDDEN_FROM_OTHERS,
    ),
    RouteCase(
        "DELETE", "/shares/{share_id}", build_share_request(), owner=204, **HIDDEN_FROM_OTHERS
    ),
]
