import pytest

from tests.factories import create_point, read_error, read_field_errors, read_json
from tests.posts.factories import (
    build_comment,
    create_comment,
    create_post,
    get_post,
    list_comments,
)


@pytest.fixture
def post(team):
    return create_post(team.editor, create_point(team.owner))


@pytest.fixture
def path(post):
    return f"/posts/{post['id']}/comments"


def test_author_sees_a_viewers_comment_and_the_count(team, post):
    comment = create_comment(team.viewer, post, " Seen it ")

    assert (comment["body"], comment["author"]["displayName"]) == ("Seen it", "Viewer")
    assert list_comments(team.editor, post) == [comment]
    assert get_post(team.editor, post)["commentCount"] == 1


def test_pages_start_with_the_newest_comment(team, post, path):
    comments = [create_comment(team.viewer, post, body) for body in "abc"]

    first_page = read_json(team.owner.get(path, params={"limit": 2}))
    second_page = read_json(team.owner.get(path, params={"cursor": first_page["nextCursor"]}))

    assert first_page["items"] + second_page["items"] == comments[::-1]


def test_retry_creates_one_comment(team, post, path):
    body = build_comment()

    comment = read_json(team.viewer.post(path, json=body))

    assert read_json(team.viewer.post(path, json=body)) == comment
    assert list_comments(team.viewer, post) == [comment]


def test_id_reuse_on_another_post_is_a_conflict(team, path):
    body = build_comment()
    read_json(team.viewer.post(path, json=body))

    response = team.viewer.post(f"/posts/{create_post(team.owner)['id']}/comments", json=body)

    assert read_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("text", ["", " \n", "a" * 501], ids=["empty", "blank", "long"])
def test_body_has_1_to_500_characters(team, path, text):
    assert list(read_field_errors(team.viewer.post(path, json=build_comment(text)))) == ["body"]


@pytest.mark.parametrize("actor_name", ["viewer", "editor", "owner"])
def test_comment_author_post_author_and_point_owner_delete(team, post, path, actor_name):
    comment = create_comment(team.viewer, post)

    read_json(getattr(team, actor_name).delete(f"{path}/{comment['id']}"))

    assert list_comments(team.owner, post) == []


def test_comment_is_not_deleted_through_another_post(team, post):
    comment = create_comment(team.owner, post)
    own_post = create_post(team.viewer)

    response = team.viewer.delete(f"/posts/{own_post['id']}/comments/{comment['id']}")

    assert read_error(response) == (404, "not_found")


def test_creation_and_deletion_notify_the_author(team, post, path, events):
    comment = create_comment(team.viewer, post)
    read_json(team.viewer.delete(f"{path}/{comment['id']}"))

    assert events.get_types(team.editor) == ["posts_changed"] * 2
