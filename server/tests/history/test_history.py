from tests.factories import build_field, build_polygon, create_point, read_json, update_point


def list_changes(user, point, **params):
    return read_json(user.get(f"/points/{point['id']}/history", params=params))


def summarize_change(change):
    return change["kind"], change["label"], change["oldValue"], change["newValue"]


def test_save_records_each_change_with_old_and_new_value(team):
    crop, sown, notes = build_field(), build_field("Sown", "date", "2026-04-01"), build_field("N")
    point = create_point(team.owner, fields=[crop, sown, notes])
    fields = [
        {**crop, "value": "Rye"},
        {**sown, "label": "Planted"},
        build_field("Yield", "number", "2"),
    ]

    update_point(team.editor, point, name="Pond", fields=fields, deletedFieldIds=[notes["id"]])

    assert [*map(summarize_change, list_changes(team.owner, point)["items"])] == [
        ("field_deleted", "N", "Wheat", None),
        ("field_added", "Yield", None, "2"),
        ("field_renamed", "Planted", "Sown", "Planted"),
        ("field_changed", "Crop", "Wheat", "Rye"),
        ("renamed", None, "Gate", "Pond"),
        ("created", None, None, "Gate"),
    ]


def test_change_names_its_author_and_time(team):
    saved = read_json(update_point(team.editor, create_point(team.owner), name="Pond"))

    change = list_changes(team.owner, saved)["items"][0]

    assert (change["author"]["id"], change["changedAt"]) == (team.editor.id, saved["updatedAt"])


def test_geometry_change_has_both_sizes(user):
    area = create_point(user, geometry=build_polygon())
    saved = read_json(update_point(user, area, geometry=build_polygon(size=0.02)))

    change = list_changes(user, area)["items"][0]

    assert change["kind"] == "geometry_changed"
    assert (change["oldAreaM2"], change["newAreaM2"]) == (area["areaM2"], saved["areaM2"])
    assert (change["oldPosition"], change["newPosition"]) == (None, None)


def test_move_of_a_spot_has_both_positions(user):
    spot = create_point(user, geometry={"type": "Point", "coordinates": [5.001, 52.5]})
    read_json(update_point(user, spot, geometry={"type": "Point", "coordinates": [5.002, 52.25]}))

    change = list_changes(user, spot)["items"][0]

    assert (change["oldPosition"], change["newPosition"]) == ([5.001, 52.5], [5.002, 52.25])


def test_history_pages_from_newest_to_oldest(user):
    point = create_point(user)
    for name in ("Second", "Third"):
        point = read_json(update_point(user, point, name=name))

    first_page = list_changes(user, point, limit=2)
    last_page = list_changes(user, point, limit=2, cursor=first_page["nextCursor"])

    assert [change["version"] for change in first_page["items"] + last_page["items"]] == [3, 2, 1]
