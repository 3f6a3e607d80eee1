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


def send_share(owner, **body):
    return owner.post("/shares", json={"id": generate_id(), **body})


def list_shares(owner, **params):
    return read_json(owner.get("/shares", params=params))["items"]


def test_default_role_is_viewer(team):
    assert read_json(send_share(team.viewer, granteeUserId=team.owner.id))["role"] == "viewer"


def test_grantee_must_be_an_accepted_friend(team):
    create_friend_request(team.owner, team.stranger)

    response = send_share(team.owner, granteeUserId=team.stranger.id)

    assert list(read_field_errors(response)) == ["granteeUserId"]


def test_group_must_be_the_owners(team):
    group = create_group(team.owner, [team.viewer])

    response = send_share(team.viewer, granteeGroupId=group["id"])

    assert list(read_field_errors(response)) == ["granteeGroupId"]


def test_share_has_exactly_one_grantee(team):
    both = {"granteeUserId": team.viewer.id, "granteeGroupId": create_group(team.owner)["id"]}

    assert send_share(team.owner).status_code == 422
    assert send_share(team.owner, **both).status_code == 422


def test_new_share_replaces_the_grantees_previous_one(team):
    share = create_share(team.owner, team.editor, "viewer")

    shares = list_shares(team.owner)

    assert [listed for listed in shares if listed["granteeUserId"] == team.editor.id] == [share]


def test_role_change_applies_and_tells_the_grantee(team, events):
    point, share = create_point(team.owner), create_share(team.owner, team.viewer)
    events.clear()

    read_json(team.owner.patch(f"/shares/{share['id']}", json={"role": "editor"}))

    assert read_json(team.viewer.get(f"/points/{point['id']}"))["role"] == "editor"
    assert events.get_events(team.viewer) == [{"type": "shares_changed", "ownerId": team.owner.id}]


def test_share_cannot_grant_ownership(team):
    response = send_share(team.owner, granteeUserId=team.viewer.id, role="owner")

    assert list(read_field_errors(response)) == ["role"]


def test_point_filter_lists_the_shares_that_cover_it(team):
    gate, pond = create_point(team.owner), create_point(team.owner, name="Pond")
    for point in (gate, pond):
        create_share(team.owner, team.viewer, "editor", point)

    shares = list_shares(team.owner, pointId=pond["id"])

    assert [share["pointName"] for share in shares] == [None, None, "Pond"]


def test_late_retry_does_not_restore_a_revoked_share(team):
    body = {"id": generate_id(), "granteeUserId": team.viewer.id}
    assert read_json(send_share(team.owner, **body)) == read_json(send_share(team.owner, **body))

    team.owner.delete(f"/shares/{body['id']}")

    assert read_error(send_share(team.owner, **body)) == (409, "id_conflict")
