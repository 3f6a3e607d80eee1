import pytest

from tests.factories import (
    PASSWORD,
    build_field,
    create_group,
    create_point,
    create_share,
    read_error,
    read_field_errors,
    read_json,
    update_point,
)


def delete_account(user, password=PASSWORD):
    return user.post("/users/me/deletion", json={"password": password, "keepPosts": True})


def test_stats_count_own_points_and_each_person_once(team):
    create_point(team.owner)
    create_point(team.editor)
    create_share(team.owner, create_group(team.owner, [team.viewer]))

    assert read_json(team.owner.get("/users/me/stats")) == {"pointCount": 1, "sharedWithCount": 2}


@pytest.mark.parametrize("password", ["a guess", None])
def test_deletion_needs_the_password(user, password):
    assert list(read_field_errors(delete_account(user, password))) == ["password"]
    assert user.get("/users/me").status_code == 200


def test_deletion_ends_the_session_and_frees_the_email(client, user):
    read_json(delete_account(user))

    assert user.get("/users/me").status_code == 401
    assert client.post(
        "/auth/register", json={"email": user.email, "password": PASSWORD}
    ).is_success


def test_refresh_after_deletion_names_the_cause(client, user):
    read_json(delete_account(user))

    response = client.post("/auth/refresh", json={"refreshToken": user.refresh_token})

    assert read_error(response) == (401, "account_deleted")


def test_deletion_takes_points_groups_and_friendships_from_the_team(team, events):
    point = create_point(team.owner, fields=[build_field()])
    create_share(team.owner, create_group(team.owner, [team.viewer]), point=point)
    events.clear()

    read_json(delete_account(team.owner))

    assert team.viewer.get(f"/points/{point['id']}").status_code == 404
    assert [owner["id"] for owner in team.viewer.get("/owners").json()["items"]] == [team.viewer.id]
    assert team.viewer.get("/groups").json()["items"] == []
    assert team.viewer.get("/friendships").json()["items"] == []
    assert "shares_changed" in events.get_types(team.viewer)


def test_edits_on_other_points_stay_without_an_author(team):
    point = create_point(team.owner)
    update_point(team.editor, point, name="Edited")

    read_json(delete_account(team.editor))

    detail = read_json(team.owner.get(f"/points/{point['id']}"))
    change = read_json(team.owner.get(f"/points/{point['id']}/history"))["items"][0]
    assert (detail["name"], detail["updatedBy"]) == ("Edited", None)
    assert (change["newValue"], change["author"]) == ("Edited", None)
