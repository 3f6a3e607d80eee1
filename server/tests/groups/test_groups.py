from tests.factories import (
    create_friend_request,
    create_group,
    create_point,
    create_share,
    generate_id,
    read_error,
    read_field_errors,
    read_json,
)


def read_role(user, point):
    return user.get(f"/points/{point['id']}").json().get("role")


def test_member_sees_the_group_with_its_role(team):
    group = create_group(team.owner, [team.viewer, team.editor])
    share = create_share(team.owner, group, "editor")
    create_share(team.owner, group, point=create_point(team.owner))

    [listed] = read_json(team.viewer.get("/groups"))["items"]

    assert (listed["role"], listed["shareId"]) == ("editor", share["id"])
    assert [member["displayName"] for member in listed["members"]] == ["Editor", "Viewer"]


def test_rename_reaches_members(team, events):
    path = f"/groups/{create_group(team.owner, [team.viewer])['id']}"
    events.clear()

    team.owner.patch(path, json={"name": " Pickers "})

    assert read_json(team.viewer.get(path))["name"] == "Pickers"
    assert events.get_types(team.viewer) == ["groups_changed"]


def test_only_accepted_friends_can_be_added(team):
    create_friend_request(team.owner, team.stranger)

    response = team.owner.put(
        f"/groups/{create_group(team.owner)['id']}/members/{team.stranger.id}"
    )

    assert list(read_field_errors(response)) == ["userId"]


def test_adding_a_member_twice_is_harmless(team):
    group = create_group(team.owner, [team.viewer, team.viewer])

    assert len(read_json(team.owner.get(f"/groups/{group['id']}"))["members"]) == 1


def test_leaving_ends_the_groups_role(team):
    point, group = create_point(team.owner), create_group(team.owner, [team.viewer])
    create_share(team.owner, group, "editor")
    assert read_role(team.viewer, point) == "editor"

    read_json(team.viewer.delete(f"/groups/{group['id']}/members/{team.viewer.id}"))

    assert read_role(team.viewer, point) == "viewer"


def test_deleting_a_group_ends_its_role_and_tells_members(team, events):
    point, group = create_point(team.owner), create_group(team.owner, [team.viewer])
    create_share(team.owner, group, "editor")
    events.clear()

    read_json(team.owner.delete(f"/groups/{group['id']}"))

    assert read_role(team.viewer, point) == "viewer"
    assert events.get_types(team.viewer) == ["groups_changed", "shares_changed"]


def test_create_is_idempotent_until_the_group_is_deleted(user):
    body = {"id": generate_id(), "name": "Crew"}

    assert read_json(user.post("/groups", json=body)) == read_json(user.post("/groups", json=body))
    user.delete(f"/groups/{body['id']}")
    assert read_error(user.post("/groups", json=body)) == (409, "id_conflict")
