import pytest

from hedgerow.imports import router, service
from hedgerow.imports.files import get_imports_directory
from tests.factories import PASSWORD, generate_id, read_error, read_field_errors, read_json
from tests.imports.api import (
    import_file,
    list_names,
    list_points,
    preview_file,
    run_job,
    send_file,
)
from tests.imports.samples import (
    DUTCH_GRID_ORIGIN,
    DUTCH_GRID_SQUARE,
    build_shapefile_members,
    build_zip,
)

pytestmark = pytest.mark.usefixtures("in_process_converter")


def list_import_files(resources, import_id):
    return list(get_imports_directory(resources.settings).glob(f"{import_id}.*"))


def test_preview_changes_nothing(user, tasks):
    preview = preview_file(user, tasks)

    assert (preview["status"], preview["areaCount"], preview["spotCount"]) == ("ready", 1, 1)
    assert preview["nameColumn"] == "name"
    assert preview["columns"][1] == {"label": "crop", "examples": ["Wheat"]}
    assert list_points(user) == []


def test_commit_creates_the_points_and_deletes_the_files(user, tasks, resources):
    result = import_file(user, tasks)

    assert (result["status"], result["pointCount"]) == ("committed", 2)
    assert list_names(user) == ["Gate", "Long Meadow"]
    assert list_import_files(resources, result["id"]) == []


def test_commit_notifies_those_who_see_the_points(team, tasks, events):
    events.clear()

    import_file(team.owner, tasks)

    assert events.get_types(team.viewer) == ["points_changed"]


@pytest.mark.parametrize(
    ("name_column", "expected_names"), [("crop", ["Spot 2", "Wheat"]), (None, ["Area 1", "Spot 2"])]
)
def test_other_name_column_keeps_every_column_as_a_field(user, tasks, name_column, expected_names):
    import_file(user, tasks, nameColumn=name_column)

    assert list_names(user) == expected_names
    assert [field["label"] for field in list_points(user)[0]["fields"]] == ["name", "crop"]


def test_unknown_name_column_is_refused(user, tasks):
    path = f"/imports/{preview_file(user, tasks)['id']}/commit"

    assert "nameColumn" in read_field_errors(user.post(path, json={"nameColumn": "owner"}))


def test_repeated_commit_creates_nothing_twice(user, tasks):
    path = f"/imports/{preview_file(user, tasks)['id']}/commit"
    user.post(path, json={})

    run_job(user, tasks, user.post(path, json={}))
    result = run_job(user, tasks, user.post(path, json={}))

    assert result["status"] == "committed"
    assert len(list_points(user)) == 2


def test_commit_before_the_preview_is_a_conflict(user):
    path = f"/imports/{read_json(send_file(user))['id']}/commit"

    assert read_error(user.post(path, json={})) == (409, "state_conflict")


def test_repeated_upload_returns_the_same_import(user):
    import_id = generate_id()

    assert read_json(send_file(user, id=import_id)) == read_json(send_file(user, id=import_id))
    assert read_error(send_file(user, b"{}", id=import_id)) == (409, "id_conflict")


def test_missing_coordinate_system_is_searched_and_answered(user, tasks):
    members = build_shapefile_members([DUTCH_GRID_SQUARE], omitted_suffixes=[".prj"])
    paused = preview_file(user, tasks, build_zip(members), "plots.zip")
    x, y = paused["question"]["position"]

    systems = user.get("/coordinate-systems", params={"q": "netherlands", "x": x, "y": y})
    options = {"coordinateSystem": read_json(systems)["items"][0]["code"]}
    preview = run_job(user, tasks, user.put(f"/imports/{paused['id']}/options", json=options))

    assert (paused["status"], preview["status"]) == ("needsInput", "ready")
    assert preview["coordinateSystemName"] == "Amersfoort / RD New"
    assert preview["bbox"][:2] == pytest.approx(DUTCH_GRID_ORIGIN, abs=1e-5)


def test_suggested_systems_all_fit_the_position(user):
    items = read_json(user.get("/coordinate-systems", params={"x": 155e3, "y": 463e3}))["items"]

    regions = {item["code"]: item["region"] for item in items}
    assert regions["EPSG:28992"] == "Netherlands"
    assert "EPSG:4326" not in regions


def test_failed_file_is_deleted(user, tasks, resources):
    result = preview_file(user, tasks, b"{")

    assert (result["status"], result["failure"]) == ("failed", "corrupt")
    assert list_import_files(resources, result["id"]) == []


def test_file_over_the_size_limit_is_refused(user, monkeypatch):
    monkeypatch.setattr(router, "MAX_FILE_BYTES", 10)

    assert read_error(send_file(user)) == (413, "payload_too_large")


def test_unfinished_imports_are_limited(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNFINISHED_COUNT", 1)
    read_json(send_file(user))

    assert read_error(send_file(user)) == (429, "rate_limited")


def test_discard_deletes_the_import_and_its_files(user, tasks, resources):
    import_id = preview_file(user, tasks)["id"]

    read_json(user.delete(f"/imports/{import_id}"))

    assert user.get(f"/imports/{import_id}").status_code == 404
    assert list_import_files(resources, import_id) == []


def test_committed_import_cannot_be_discarded(user, tasks):
    response = user.delete(f"/imports/{import_file(user, tasks)['id']}")

    assert read_error(response) == (409, "state_conflict")


def test_list_has_only_own_imports_newest_first(team):
    for user, file_name in [(team.owner, "a.kml"), (team.editor, "b.kml"), (team.owner, "c.kml")]:
        send_file(user, file_name=file_name)

    items = read_json(team.owner.get("/imports"))["items"]

    assert [item["fileName"] for item in items] == ["c.kml", "a.kml"]


def test_account_deletion_deletes_uploaded_files(user, tasks, resources):
    import_file(user, tasks)
    import_id = preview_file(user, tasks)["id"]

    read_json(user.post("/users/me/deletion", json={"password": PASSWORD, "keepPosts": True}))

    assert list_import_files(resources, import_id) == []
