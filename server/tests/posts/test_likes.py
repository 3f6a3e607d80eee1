import pytest

from tests.factories import read_json
from tests.posts.factories import create_post, get_post
from tests.processes import run_in_parallel


@pytest.fixture
def post(team):
    return create_post(team.owner)


def get_like_state(user, post):
    current_post = get_post(user, post)
    return current_post["likeCount"], current_post["isLiked"]


def test_like_counts_for_everyone_and_is_marked_for_its_user(team, post):
    read_json(team.viewer.put(f"/posts/{post['id']}/like"))

    assert get_like_state(team.viewer, post) == (1, True)
    assert get_like_state(team.owner, post) == (1, False)


def test_parallel_likes_of_one_user_count_once(team, post):
    run_in_parallel([lambda: team.viewer.put(f"/posts/{post['id']}/like")] * 5)

    assert get_like_state(team.viewer, post) == (1, True)


def test_repeated_removal_keeps_the_likes_of_others(team, post):
    path = f"/posts/{post['id']}/like"
    read_json(team.editor.put(path))
    read_json(team.viewer.put(path))

    read_json(team.viewer.delete(path))
    read_json(team.viewer.delete(path))

    assert get_like_state(team.viewer, post) == (1, False)


def test_like_notifies_the_author(team, post, events):
    read_json(team.viewer.put(f"/posts/{post['id']}/like"))

    assert events.get_types(team.owner) == ["posts_changed"]
