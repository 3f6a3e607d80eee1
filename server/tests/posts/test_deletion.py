import pytest

from tests.factories import PASSWORD, create_point, read_json
from tests.posts.factories import (
    create_comment,
    create_post,
    get_post,
    list_comments,
    list_feed_ids,
)


@pytest.fixture
def post(team):
    """The editor's post on the owner's point, with a like and a comment by the viewer."""
    post = create_post(team.editor, create_point(team.owner))
    create_comment(team.viewer, post)
    read_json(team.viewer.put(f"/posts/{post['id']}/like"))
    return post


def get_media_status(user, post):
    return user.get(f"/media/{post['mediaIds'][0]}").status_code


def delete_account(user, keep_posts):
    read_json(user.post("/users/me/deletion", json={"password": PASSWORD, "keepPosts": keep_posts}))


def test_media_of_a_post_is_readable_with_its_point(team, post):
    assert get_media_status(team.viewer, post) == 200
    assert get_media_status(team.stranger, post) == 404


def test_only_the_author_and_the_owner_are_offered_deletion(team, post):
    users = (team.editor, team.owner, team.viewer)

    assert [get_post(user, post)["canDelete"] for user in users] == [True, True, False]


def test_deletion_removes_the_media_and_keeps_the_point(team, post):
    read_json(team.owner.delete(f"/posts/{post['id']}"))

    assert list_feed_ids(team.editor) == []
    assert get_media_status(team.editor, post) == 404
    assert team.owner.get(f"/points/{post['pointId']}").status_code == 200


def test_deletion_keeps_media_that_another_post_uses(team, post):
    other_post = create_post(team.editor, mediaIds=post["mediaIds"])

    read_json(team.editor.delete(f"/posts/{post['id']}"))

    assert get_media_status(team.editor, other_post) == 200
    assert get_media_status(team.viewer, post) == 404


def test_deletion_notifies_the_viewers(team, post, events):
    read_json(team.editor.delete(f"/posts/{post['id']}"))

    assert [event["postId"] for event in events.get_events(team.viewer)] == [post["id"]]


def test_point_deletion_removes_its_posts_and_their_media(team, post):
    read_json(team.owner.delete(f"/points/{post['pointId']}"))

    assert list_feed_ids(team.editor) == []
    assert get_media_status(team.editor, post) == 404


def test_kept_post_of_a_deleted_account_has_media_and_no_author(team, post):
    delete_account(team.editor, keep_posts=True)

    assert get_post(team.viewer, post)["author"] is None
    assert get_media_status(team.viewer, post) == 200


def test_kept_comment_of_a_deleted_account_has_no_author_and_its_like_goes(team, post):
    delete_account(team.viewer, keep_posts=True)

    assert [comment["author"] for comment in list_comments(team.owner, post)] == [None]
    assert get_post(team.owner, post)["likeCount"] == 0


def test_account_deletion_can_remove_posts_on_other_owners_points(team, post, events):
    delete_account(team.editor, keep_posts=False)

    assert list_feed_ids(team.owner) == []
    assert get_media_status(team.owner, post) == 404
    assert "posts_changed" in events.get_types(team.viewer)


def test_account_deletion_can_remove_comments_on_other_owners_points(team, post):
    delete_account(team.viewer, keep_posts=False)

    assert list_comments(team.owner, post) == []


def test_account_deletion_removes_everyones_posts_on_its_own_points(team, post):
    delete_account(team.owner, keep_posts=True)

    assert list_feed_ids(team.editor) == []
    assert get_media_status(team.editor, post) == 404
