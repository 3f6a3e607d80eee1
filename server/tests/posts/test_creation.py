import pytest

from tests.factories import (
    create_friendship,
    create_point,
    create_share,
    generate_id,
    read_error,
    read_field_errors,
    read_json,
)
from tests.media.samples import upload_document, upload_photo
from tests.posts.factories import build_post, create_post, list_feed_ids, list_own_points
from tests.processes import run_in_parallel

REPEATED_ID = "00000000-0000-4000-8000-000000000001"


def test_post_keeps_the_order_of_its_media(user):
    media_ids = [upload_photo(user)["id"] for _ in range(4)]

    post = create_post(user, mediaIds=media_ids)

    assert post["mediaIds"] == media_ids
    assert [media["id"] for media in post["media"]] == media_ids


def test_caption_is_trimmed_and_normalised(user):
    assert create_post(user, caption=" Cha\u0302teau ")["caption"] == "Ch\u00e2teau"


def test_caption_length_counts_code_points(user):
    caption = "\U0001f69c" * 1000

    assert create_post(user, caption=caption)["caption"] == caption


def test_retry_returns_the_same_post_and_spot(user):
    body = build_post(user)

    first_post = read_json(user.post("/posts", json=body))
    second_post = read_json(user.post("/posts", json=body))

    assert second_post == first_post
    assert len(list_own_points(user)) == 1


def test_parallel_retries_create_one_post_and_one_spot(user):
    body = build_post(user)

    responses = run_in_parallel([lambda: user.post("/posts", json=body)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert list_feed_ids(user) == [body["id"]]
    assert len(list_own_points(user)) == 1


def test_id_reuse_with_other_content_is_a_conflict(user):
    body = build_post(user)
    read_json(user.post("/posts", json=body))

    response = user.post("/posts", json={**body, "caption": "Other"})

    assert read_error(response) == (409, "id_conflict")


def test_late_retry_does_not_recreate_a_deleted_post(user):
    body = build_post(user)
    read_json(user.post("/posts", json=body))
    read_json(user.delete(f"/posts/{body['id']}"))

    assert read_error(user.post("/posts", json=body)) == (409, "id_conflict")


def test_late_retry_does_not_reveal_a_point_that_was_unshared(team):
    point = create_point(team.owner)
    create_friendship(team.owner, team.stranger)
    share = create_share(team.owner, team.stranger, role="editor", point=point)
    body = build_post(team.stranger, point)
    read_json(team.stranger.post("/posts", json=body))
    read_json(team.owner.delete(f"/shares/{share['id']}"))

    assert read_error(team.stranger.post("/posts", json=body)) == (404, "not_found")


def test_missing_upload_rolls_back_the_spot_and_the_id(user):
    body = build_post(user, mediaIds=[generate_id()])

    assert list(read_field_errors(user.post("/posts", json=body))) == ["mediaIds"]
    assert list_own_points(user) == []
    assert create_post(user, id=body["id"])["id"] == body["id"]


def test_upload_of_another_user_is_refused(team):
    body = build_post(team.editor, mediaIds=[upload_photo(team.owner)["id"]])

    assert list(read_field_errors(team.editor.post("/posts", json=body))) == ["mediaIds"]


def test_document_is_refused(user):
    body = build_post(user, mediaIds=[upload_document(user)["id"]])

    assert list(read_field_errors(user.post("/posts", json=body))) == ["mediaIds"]


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"caption": "a" * 1001}, "caption"),
        ({"mediaIds": []}, "mediaIds"),
        ({"mediaIds": [generate_id() for _ in range(11)]}, "mediaIds"),
        ({"mediaIds": [REPEATED_ID, REPEATED_ID]}, "mediaIds"),
        ({"newSpot": {"lat": 91, "lng": 5}}, "newSpot.lat"),
        ({"newSpot": None}, "pointId"),
        ({"pointId": REPEATED_ID}, "pointId"),
    ],
)
def test_invalid_body_names_the_property(user, overrides, expected_path):
    response = user.post("/posts", json=build_post(user, **overrides))

    assert list(read_field_errors(response)) == [expected_path]


def test_event_reaches_only_those_who_see_the_point(team, events):
    point = create_point(team.owner)
    events.clear()

    post = create_post(team.editor, point)

    expected_event = {"type": "posts_changed", "pointId": point["id"], "postId": post["id"]}
    assert events.get_events(team.viewer) == [expected_event]
    assert events.get_events(team.stranger) == []
