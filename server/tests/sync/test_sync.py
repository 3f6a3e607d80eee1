from uuid import UUID

import pytest
from sqlalchemy import update

from hedgerow.core.orm import get_current_time
from hedgerow.points import changes, storage
from hedgerow.points.schemas import PointCreate
from hedgerow.sync import service
from hedgerow.sync.models import OwnerRevisionRecord
from hedgerow.sync.rotate_epoch import rotate_epoch
from tests.factories import (
    build_field,
    build_point,
    create_friendship,
    create_point,
    create_share,
    read_field_errors,
    read_json,
    update_point,
)
from tests.processes import run_in_parallel
from tests.sync.point_cache import PointCache, fetch_sync_page


def fetch_cursor(user, owner):
    return fetch_sync_page(user, owner.id)["syncCursor"]


def list_ids(page):
    return [point["id"] for point in page["points"]]


def test_full_sync_has_the_caller_independent_point(team):
    detail = create_point(team.owner, fields=[build_field()])

    page = fetch_sync_page(team.viewer, team.owner.id)

    caller_keys = ("role", "parentAreaId", "updatedBy")
    assert page["points"] == [{key: detail[key] for key in detail if key not in caller_keys}]
    assert (page["role"], page["hasMore"], page["isReset"]) == ("viewer", False, False)


def test_owner_list_starts_with_me_and_has_the_current_cursor(team):
    create_point(team.owner)

    owners = read_json(team.viewer.get("/owners"))["items"]

    assert [owner["displayName"] for owner in owners] == ["Viewer", "Owner"]
    assert owners[1]["syncCursor"] == fetch_cursor(team.viewer, team.owner)


def test_unchanged_sync_is_under_1_kb(user):
    create_point(user)
    cursor = fetch_cursor(user, user)

    response = user.get(f"/owners/{user.id}/points", params={"cursor": cursor})

    assert (response.json()["points"], response.json()["syncCursor"]) == ([], cursor)
    assert len(response.content) < 1000


def test_delta_has_only_what_changed(user):
    _, edited, deleted = (create_point(user) for _ in range(3))
    cursor = fetch_cursor(user, user)
    update_point(user, edited, name="Edited")
    user.delete(f"/points/{deleted['id']}")

    page = fetch_sync_page(user, user.id, cursor)

    assert (list_ids(page), page["removedIds"]) == ([edited["id"]], [deleted["id"]])


def test_pages_split_one_revision(user, resources, monkeypatch):
    monkeypatch.setattr(service, "MAX_PAGE_ROW_COUNT", 2)
    bodies = [PointCreate(**build_point()) for _ in range(5)]
    points = [changes.build_point(UUID(user.id), body, get_current_time()) for body in bodies]
    with resources.begin_session() as session:
        storage.insert_points(session, UUID(user.id), points)
    cache = PointCache(user)

    point_counts = [len(cache.sync(max_page_count=1).get_points()) for _ in range(3)]

    assert point_counts == [2, 4, 5]


def test_page_ends_at_the_byte_limit(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_PAGE_BYTES", 1)
    points = [create_point(user) for _ in range(2)]

    page = fetch_sync_page(user, user.id)

    assert (list_ids(page), page["hasMore"]) == ([points[0]["id"]], True)
    assert len(PointCache(user).sync().get_points()) == 2


def test_point_deleted_before_the_share_is_never_named(team, monkeypatch):
    monkeypatch.setattr(service, "MAX_PAGE_ROW_COUNT", 1)
    points = [create_point(team.owner) for _ in range(3)]
    team.owner.delete(f"/points/{points[2]['id']}")
    create_friendship(team.owner, team.stranger)
    create_share(team.owner, team.stranger)

    cache = PointCache(team.stranger).sync()

    assert (len(cache.get_points()), cache.removed_ids) == (2, set())


def test_single_point_share_reveals_no_other_point(team):
    shared, edited, deleted = (create_point(team.owner) for _ in range(3))
    create_friendship(team.owner, team.stranger)
    create_share(team.owner, team.stranger, "editor", shared)
    first_page = fetch_sync_page(team.stranger, team.owner.id)
    update_point(team.owner, edited, name="Private")
    team.owner.delete(f"/points/{deleted['id']}")

    delta = fetch_sync_page(team.stranger, team.owner.id, first_page["syncCursor"])

    assert list_ids(first_page) == [shared["id"]]
    assert (first_page["role"], first_page["pointRoles"]) == (None, {shared["id"]: "editor"})
    assert (delta["points"], delta["removedIds"]) == ([], [])


def test_changed_grants_reset_only_that_grantee(team):
    point = create_point(team.owner)
    cursors = [fetch_cursor(user, team.owner) for user in (team.viewer, team.editor)]

    create_share(team.owner, team.viewer, "editor")

    page = fetch_sync_page(team.viewer, team.owner.id, cursors[0])
    assert (page["isReset"], page["role"], list_ids(page)) == (True, "editor", [point["id"]])
    assert not fetch_sync_page(team.editor, team.owner.id, cursors[1])["isReset"]


def rewind_revisions(session):
    session.execute(update(OwnerRevisionRecord).values(revision=0))


@pytest.mark.parametrize("restore_database", [rotate_epoch, rewind_revisions])
def test_restored_database_resets_the_cursor(user, resources, restore_database):
    create_point(user)
    cursor = fetch_cursor(user, user)

    with resources.begin_session() as session:
        restore_database(session)

    assert fetch_sync_page(user, user.id, cursor)["isReset"]


def test_invalid_cursor_is_named(user):
    response = user.get(f"/owners/{user.id}/points", params={"cursor": "WzFd"})

    assert list(read_field_errors(response)) == ["cursor"]


def test_sync_during_parallel_writes_skips_nothing(user):
    cache = PointCache(user)

    def write_points():
        for _ in range(5):
            read_json(update_point(user, create_point(user), name="Edited"))

    def sync_repeatedly():
        for _ in range(15):
            cache.sync()

    run_in_parallel([write_points] * 4 + [sync_repeatedly])

    assert [point["name"] for point, _ in cache.sync().get_points().values()] == ["Edited"] * 20
