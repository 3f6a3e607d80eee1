from functools import partial

import pytest
from sqlalchemy import select

from hedgerow.points.models import PointFieldRecord
from hedgerow.points.schemas import PointField
from tests.factories import (
    build_field,
    build_polygon,
    build_position,
    create_friendship,
    create_point,
    create_share,
    generate_id,
    read_error,
    read_field_errors,
    read_json,
    update_point,
)
from tests.processes import run_in_parallel


@pytest.fixture
def point(user):
    return create_point(user, fields=[*map(build_field, "ABC")])


def read_labels(response):
    return "".join(field["label"] for field in read_json(response)["fields"])


def test_owner_sees_an_editors_value(team):
    field = build_field("Yield", "number", "3")
    point = create_point(team.owner, fields=[field])

    update_point(team.editor, point, fields=[{**field, "value": "12.50"}])

    saved = read_json(team.owner.get(f"/points/{point['id']}"))
    assert (saved["fields"][0]["value"], saved["version"]) == ("12.5", 2)
    assert saved["updatedBy"]["displayName"] == "Editor"


def test_rename_keeps_everything_else(user):
    fields = [
        build_field("Sown", "date", "2026-03-29"),
        build_field("Yield", "number", "999999999999999999.999999999"),
        build_field("Code", "text", "070"),
        build_field("Empty", "number", None),
    ]
    point = create_point(user, geometry=build_polygon(5.123456789012345), fields=fields)

    saved = read_json(update_point(user, point, name="Renamed"))

    assert saved == {**point, "name": "Renamed", "version": 2, "updatedAt": saved["updatedAt"]}


def test_upsert_keeps_its_position_and_a_new_field_appends(user, point):
    fields = [build_field("D"), {**point["fields"][0], "label": "Z"}]

    assert read_labels(update_point(user, point, fields=fields)) == "ZBCD"


def test_deleted_label_is_free_in_the_same_save(user, point):
    deleted_ids = [point["fields"][0]["id"], generate_id()]

    response = update_point(user, point, deletedFieldIds=deleted_ids, fields=[build_field("A")])

    assert read_labels(response) == "BCA"


def test_two_fields_can_swap_labels(user, point):
    first, second, _ = point["fields"]
    fields = [{**first, "label": "B"}, {**second, "label": "A"}]

    assert read_labels(update_point(user, point, fields=fields)) == "BAC"


def test_order_ignores_unknown_ids_and_keeps_unlisted_fields(user, point):
    field_order = [generate_id(), point["fields"][2]["id"]]

    assert read_labels(update_point(user, point, fieldOrder=field_order)) == "CAB"


def test_refused_save_changes_nothing(user, point):
    response = update_point(user, point, name="Renamed", fields=[build_field("b")])

    assert list(read_field_errors(response)) == ["fields.0.label"]
    assert read_json(user.get(f"/points/{point['id']}")) == point


def test_new_geometry_updates_size_and_containment(user):
    area = create_point(user, geometry=build_polygon())

    moved_area = read_json(update_point(user, area, geometry=build_polygon(6, 52, size=0.02)))

    assert moved_area["areaM2"] == pytest.approx(4 * area["areaM2"], rel=0.01)
    assert create_point(user, geometry=build_position(6.01, 52.01))["parentAreaId"] == area["id"]


def test_spot_cannot_become_an_area(user, point):
    assert "geometry" in read_field_errors(update_point(user, point, geometry=build_polygon()))


def test_stale_version_is_a_conflict(user, point):
    update_point(user, point, name="First")

    assert read_error(update_point(user, point, name="Second")) == (409, "version_conflict")


def test_exactly_one_parallel_save_of_a_version_succeeds(team):
    point = create_point(team.owner)
    savers = [team.owner, team.editor] * 4

    responses = run_in_parallel([partial(update_point, saver, point, name="X") for saver in savers])

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_saving_a_deleted_point_is_404(user, point):
    user.delete(f"/points/{point['id']}")

    assert read_error(update_point(user, point, name="Late")) == (404, "not_found")


def test_single_point_grantee_hears_only_of_that_point(team, events):
    shared_point, private_point = create_point(team.owner), create_point(team.owner)
    create_friendship(team.owner, team.stranger)
    create_share(team.owner, team.stranger, point=shared_point)
    events.clear()

    update_point(team.owner, private_point, name="Private")
    assert events.get_types(team.stranger) == []

    team.owner.delete(f"/points/{shared_point['id']}")
    assert events.get_types(team.stranger) == ["points_changed"]


def test_field_rows_match_the_saved_document(user, point, resources):
    changes = {"fields": [build_field("D")], "deletedFieldIds": [point["fields"][0]["id"]]}
    saved_point = read_json(update_point(user, point, **changes))

    with resources.begin_session() as session:
        records = session.scalars(select(PointFieldRecord).order_by(PointFieldRecord.position))
        fields = [PointField.model_validate(record).model_dump(mode="json") for record in records]

    assert fields == saved_point["fields"]
