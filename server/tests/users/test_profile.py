import pytest

from tests.factories import (
    create_friend_request,
    create_group,
    create_point,
    create_user,
    read_field_errors,
    read_json,
)


def search_names(user, query):
    results = read_json(user.get("/users/search", params={"q": query}))["items"]
    return [result["displayName"] for result in results]


def test_update_changes_only_what_is_sent(user):
    account = read_json(user.patch("/users/me", json={"bio": " Cafe\u0301 "}))

    assert (account["displayName"], account["bio"]) == ("Robin", "Café")
    assert read_json(user.get("/users/me")) == account


def test_name_length_counts_code_points(user):
    account = read_json(user.patch("/users/me", json={"displayName": "🌾" * 40}))

    assert account["displayName"] == "🌾" * 40


@pytest.mark.parametrize(
    "body", [{"displayName": "  "}, {"displayName": "x" * 41}, {"bio": "x" * 201}]
)
def test_invalid_profile_names_the_field(user, body):
    assert list(read_field_errors(user.patch("/users/me", json=body))) == list(body)


def test_rename_notifies_friends(team, events):
    team.owner.patch("/users/me", json={"displayName": "Oak Farm"})

    assert "shares_changed" in events.get_types(team.viewer)
    assert events.get_types(team.stranger) == []


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        (" CHATEAU ", ["Le Château"]),
        ("%", ["100% Organic"]),
        ("_", []),
        ("o'b", ["O'Brien"]),
        ("ば", ["ばら"]),
        ("🌾", ["🌾"]),
        ("Robin", []),
    ],
)
def test_search_ignores_case_and_accents_and_excludes_me(client, user, query, expected_names):
    for name in ("Le Château", "100% Organic", "O'Brien", "ばら", "はら", "🌾", "🐑"):
        create_user(client, name)

    assert search_names(user, query) == expected_names


def test_account_is_not_searchable_before_profile_setup(client, user):
    create_user(client)

    assert search_names(user, "New member") == []
    assert search_names(user, "\u0301") == []


def test_search_result_has_the_friendship(client, user):
    request = create_friend_request(user, create_user(client, "Sam"))

    [result] = read_json(user.get("/users/search", params={"q": "sam"}))["items"]

    assert result["friendship"] == request


def test_no_response_shows_another_users_email(team):
    create_group(team.owner, [team.editor])
    point_path = f"/points/{create_point(team.owner)['id']}"
    paths = ["/users/search?q=owner", "/friendships", "/groups", "/owners", point_path]

    for path in [*paths, f"{point_path}/history"]:
        text = team.editor.get(path).text
        assert "Owner" in text
        assert "@" not in text
