from sqlalchemy import event, update

from hedgerow.core.orm import get_current_time
from hedgerow.posts.models import PostRecord
from tests.factories import (
    create_friendship,
    create_group,
    create_point,
    create_share,
    read_json,
)
from tests.posts.factories import create_comment, create_post, list_feed_ids


def read_all_ids(user, path, limit):
    post_ids, parameters = [], {"limit": limit}
    while parameters.get("cursor", "") is not None:
        page = read_json(user.get(path, params=parameters))
        post_ids += [post["id"] for post in page["items"]]
        parameters["cursor"] = page["nextCursor"]
    return post_ids


def count_feed_queries(user, engine):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    read_json(user.get("/posts"))
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def create_posts_of_three_owners(team):
    """Return the ids, oldest first, of posts that `team.viewer` sees through each kind of grant."""
    shared_spot = create_point(team.stranger)
    create_friendship(team.stranger, team.viewer)
    create_share(team.stranger, team.viewer, point=shared_spot)
    targets = [(team.owner, None), (team.viewer, None), (team.stranger, shared_spot)]
    return [create_post(author, point)["id"] for author, point in targets * 2]


def test_pages_merge_all_grants_newest_first(team):
    post_ids = create_posts_of_three_owners(team)

    assert read_all_ids(team.viewer, "/posts", limit=2) == post_ids[::-1]


def test_pages_are_the_same_when_single_point_shares_form_one_range(team, monkeypatch):
    monkeypatch.setattr("hedgerow.posts.feed.MAX_POINT_RANGE_COUNT", 0)
    post_ids = create_posts_of_three_owners(team)

    assert read_all_ids(team.viewer, "/posts", limit=2) == post_ids[::-1]


def test_pages_skip_no_post_of_the_same_time(team, resources):
    post_ids = create_posts_of_three_owners(team)
    with resources.begin_session() as session:
        session.execute(update(PostRecord).values(created_at=get_current_time()))

    assert read_all_ids(team.viewer, "/posts", limit=2) == sorted(post_ids, reverse=True)


def test_single_point_share_hides_the_other_points(team):
    shared_spot = create_point(team.editor)
    create_share(team.editor, team.owner, point=shared_spot)
    shared_post = create_post(team.editor, shared_spot)
    create_post(team.editor)

    assert list_feed_ids(team.owner) == [shared_post["id"]]


def test_overlapping_grants_list_a_post_once(team):
    point = create_point(team.owner)
    create_share(team.owner, team.viewer, "editor", point)
    create_share(team.owner, create_group(team.owner, [team.viewer]))
    post = create_post(team.owner, point)

    assert list_feed_ids(team.viewer) == [post["id"]]


def test_revoked_share_hides_even_the_users_own_post(team):
    point = create_point(team.stranger)
    create_friendship(team.stranger, team.editor)
    share = create_share(team.stranger, team.editor, "editor")
    post = create_post(team.editor, point)

    read_json(team.stranger.delete(f"/shares/{share['id']}"))

    assert list_feed_ids(team.editor) == []
    assert team.editor.get(f"/posts/{post['id']}").status_code == 404


def test_query_count_does_not_grow_with_the_page(team, resources):
    create_post(team.owner)
    single_post_query_count = count_feed_queries(team.viewer, resources.engine)

    for post_id in create_posts_of_three_owners(team):
        create_comment(team.viewer, {"id": post_id})

    assert count_feed_queries(team.viewer, resources.engine) == single_post_query_count


def test_point_lists_only_its_posts_with_their_total(team):
    point = create_point(team.owner)
    post_ids = [create_post(team.owner, point)["id"] for _ in range(3)]
    create_post(team.owner)
    path = f"/points/{point['id']}/posts"

    assert read_all_ids(team.viewer, path, limit=2) == post_ids[::-1]
    assert read_json(team.viewer.get(path, params={"limit": 1}))["totalCount"] == 3
