import pytest

from hedgerow.posts.spots import build_spot_name
from tests.factories import create_point, read_field_errors, read_json
from tests.posts.factories import build_post, create_post, list_feed_ids, list_own_points

FARMER = "\U0001f469\U0001f3fd\u200d\U0001f33e"
FLAG = "\U0001f1f3\U0001f1f1"


@pytest.mark.parametrize(
    ("caption", "expected_name"),
    [
        ("", "Post spot"),
        ("Blocked drain", "Blocked drain"),
        ("Blocked\n\ndrain", "Blocked drain"),
        ("a" * 41, "a" * 40),
        ("a" * 39 + " b", "a" * 39),
        ("a" * 36 + FARMER, "a" * 36 + FARMER),
        ("a" * 37 + FARMER, "a" * 37),
        ("a" * 39 + FLAG, "a" * 39),
        ("a" + "\u0336" * 40, "Post spot"),
    ],
)
def test_name_has_whole_graphemes_within_40_code_points(caption, expected_name):
    assert build_spot_name(caption) == expected_name


def test_new_spot_belongs_to_the_poster_and_has_no_fields(user):
    post = create_post(user, newSpot={"lat": 52.41, "lng": 4.97})

    (spot,) = list_own_points(user)
    assert (spot["id"], spot["name"], spot["fields"]) == (post["pointId"], "Blocked drain", [])
    assert spot["geometry"] == {"type": "Point", "coordinates": [4.97, 52.41]}


def test_new_spot_inside_a_shared_map_is_private_by_default(team):
    create_post(team.editor)

    assert list_feed_ids(team.owner) == []


def test_share_covers_only_the_new_spot(team):
    other_spot = create_point(team.editor)

    post = create_post(team.editor, newSpot={"lat": 52, "lng": 5, "shareWithUserId": team.owner.id})

    assert list_feed_ids(team.owner) == [post["id"]]
    assert read_json(team.owner.get(f"/points/{post['pointId']}"))["role"] == "viewer"
    assert team.owner.get(f"/points/{other_spot['id']}").status_code == 404


def test_refused_share_creates_nothing(team):
    new_spot = {"lat": 52, "lng": 5, "shareWithUserId": team.stranger.id}

    response = team.editor.post("/posts", json=build_post(team.editor, newSpot=new_spot))

    assert list(read_field_errors(response)) == ["newSpot.shareWithUserId"]
    assert list_own_points(team.editor) == []
