import pytest

from tests.factories import create_point, read_error, read_json, update_point
from tests.imports.api import import_file, list_names, list_points, preview_file
from tests.posts.factories import create_post

pytestmark = pytest.mark.usefixtures("in_process_converter")


def undo_import(user, imported):
    return user.post(f"/imports/{imported['id']}/undo")


def test_undo_deletes_only_that_import(user, tasks):
    create_point(user, name="Barn")
    import_file(user, tasks, b"name,lat,lon\nWell,52,5", "wells.csv")

    result = read_json(undo_import(user, import_file(user, tasks)))

    assert result == {"deletedCount": 2, "keptCount": 0, "keptNames": []}
    assert list_names(user) == ["Barn", "Well"]


def test_undo_keeps_and_reports_an_edited_point(team, tasks):
    imported = import_file(team.owner, tasks)
    read_json(update_point(team.editor, list_points(team.owner)[0], name="North gate"))

    result = read_json(undo_import(team.owner, imported))

    assert result == {"deletedCount": 1, "keptCount": 1, "keptNames": ["North gate"]}
    assert list_names(team.owner) == ["North gate"]


def test_undo_keeps_a_point_with_a_post(user, tasks):
    imported = import_file(user, tasks)
    create_post(user, list_points(user)[1])

    assert read_json(undo_import(user, imported))["keptNames"] == ["Long Meadow"]


def test_repeated_undo_gives_the_same_result(user, tasks):
    imported = import_file(user, tasks)

    assert read_json(undo_import(user, imported)) == read_json(undo_import(user, imported))


def test_undo_before_the_commit_is_a_conflict(user, tasks):
    assert read_error(undo_import(user, preview_file(user, tasks))) == (409, "state_conflict")
