from uuid import UUID

import pytest

from hedgerow.core.orm import get_current_time
from hedgerow.points.changes import build_point as build_stored_point
from hedgerow.points.schemas import PointCreate
from hedgerow.points.storage import insert_points
from tests.factories import (
    build_field,
    build_point,
    create_point,
    read_error,
    read_field_errors,
    read_json,
    update_point,
)
from tests.processes import run_in_parallel


def test_create_returns_the_whole_point(user):
    fields = [build_field("Sown", "date", "2026-04-01"), build_field("Yield", "number", "12.5")]

    point = create_point(user, name=" 水田 🌾 ", fields=fields)

    assert (point["name"], point["fields"], point["version"]) == ("水田 🌾", fields, 1)
    assert (point["ownerId"], point["role"], point["updatedBy"]["id"]) == (
        user.id,
        "owner",
        user.id,
    )
    assert read_json(user.get(f"/points/{point['id']}")) == point


def test_every_invalid_field_is_named(user):
    fields = [build_field(), build_field("x" * 41), build_field("Yield", "number", "abc")]

    response = user.post("/points", json=build_point(name=" ", fields=fields))

    assert read_field_errors(response) == {
        "name": "This is required.",
        "fields.1.label": "Use at most 40 characters.",
        "fields.2.value": "Enter a number, such as 12.5.",
    }


@pytest.mark.parametrize("labels", [("Crop", " CROP"), ("Straße", "STRASSE"), ("é", "E\u0301")])
def test_labels_are_unique_ignoring_case(user, labels):
    response = user.post("/points", json=build_point(fields=[*map(build_field, labels)]))

    assert list(read_field_errors(response)) == ["fields.1.label"]


def test_labels_that_differ_in_accents_or_emoji_are_distinct(user):
    fields = [*map(build_field, ["cote", "côte", "は", "ば", "🌾", "🐑"])]

    assert create_point(user, fields=fields)["fields"] == fields


def test_field_ids_are_scoped_to_their_point(user):
    field = build_field()
    create_point(user, fields=[field])

    repeated_id = user.post("/points", json=build_point(fields=[field, {**field, "label": "B"}]))

    assert create_point(user, fields=[field])["fields"] == [field]
    assert list(read_field_errors(repeated_id)) == ["fields.1.id"]


def test_point_has_at_most_200_fields(user):
    fields = [build_field(f"Item {index}") for index in range(201)]
    point = create_point(user, fields=fields[:200])

    expected_errors = {"fields": "Use at most 200 items."}
    assert (
        read_field_errors(user.post("/points", json=build_point(fields=fields))) == expected_errors
    )
    assert read_field_errors(update_point(user, point, fields=fields[200:])) == expected_errors


def test_parallel_retries_create_one_point(user):
    body = build_point()

    points = run_in_parallel([lambda: read_json(user.post("/points", json=body))] * 5)

    assert points == [points[0]] * 5
    assert len(user.get(f"/owners/{user.id}/points").json()["points"]) == 1


def test_retry_does_not_undo_a_later_edit(user):
    body = build_point()
    update_point(user, create_point(user, **body), name="Edited")

    assert create_point(user, **body)["name"] == "Edited"


def test_id_with_other_content_or_user_is_a_conflict(team):
    body = build_point()
    create_point(team.owner, **body)

    other_content = team.owner.post("/points", json={**body, "name": "Other"})

    assert read_error(other_content) == (409, "id_conflict")
    assert read_error(team.editor.post("/points", json=body)) == (409, "id_conflict")


def test_retry_does_not_recreate_a_deleted_point(user):
    body = build_point()
    user.delete(f"/points/{create_point(user, **body)['id']}")

    assert read_error(user.post("/points", json=body)) == (409, "id_conflict")


def test_id_of_a_bulk_inserted_point_stays_taken(user, resources):
    body = build_point()
    point = build_stored_point(UUID(user.id), PointCreate(**body), get_current_time())
    with resources.begin_session() as session:
        insert_points(session, point.owner_id, [point])

    assert read_error(user.post("/points", json=body)) == (409, "id_conflict")
    read_json(user.delete(f"/points/{body['id']}"))
    assert read_error(user.post("/points", json=body)) == (409, "id_conflict")
