import csv
import io

import pytest

from tests.factories import (
    PASSWORD,
    build_field,
    build_polygon,
    create_point,
    read_json,
    update_point,
)


def read_csv(response, delimiter=","):
    assert response.content.startswith(b"\xef\xbb\xbf")
    text = response.content.decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter))


def test_points_csv_has_name_size_centroid_and_every_label(user):
    create_point(user, name="Łąka", geometry=build_polygon(), fields=[build_field()])
    create_point(user, name="Gate", fields=[build_field("Type", "number", "-2.5")])

    assert read_csv(user.get("/exports/points?format=csv")) == [
        ["Name", "Type", "Size (ha)", "Latitude", "Longitude", "Type (2)", "Crop"],
        ["Gate", "Spot", "", "52.0050000", "5.0050000", "-2.5", ""],
        ["Łąka", "Area", "76.4078", "52.0050000", "5.0050000", "", "Wheat"],
    ]


def test_csv_follows_a_decimal_comma_locale(user):
    create_point(user, fields=[build_field("pH", "number", "6.5"), build_field(value="v1.5")])

    rows = read_csv(user.get("/exports/points?format=csv&decimalSeparator=,"), delimiter=";")

    assert rows[1][3:] == ["52,0050000", "5,0050000", "6,5", "v1.5"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-A1", "@SUM(A1)"])
def test_text_that_starts_like_a_formula_stays_text(user, text):
    user.patch("/users/me", json={"displayName": text})
    update_point(user, create_point(user, name=text), fields=[build_field(text, "text", text)])

    header, point_row = read_csv(user.get("/exports/points?format=csv"))
    change_row = read_csv(user.get("/exports/history"))[-1]

    assert [header[5], point_row[0], point_row[5]] == [f"'{text}"] * 3
    assert [change_row[index] for index in (0, 2, 4, 5)] == [f"'{text}"] * 4


def test_history_csv_names_values_authors_and_time(team):
    field = build_field()
    point = create_point(team.owner, fields=[field])
    read_json(update_point(team.editor, point, fields=[{**field, "value": "Oats"}]))
    team.editor.post("/users/me/deletion", json={"password": PASSWORD, "keepPosts": True})

    header, *rows = read_csv(team.owner.get("/exports/history"))

    assert header == ["Point", "Change", "Label", "Old value", "New value", "Author", "Time (UTC)"]
    assert [row[:-1] for row in rows] == [
        ["Gate", "Created", "", "", "Gate", "Owner"],
        ["Gate", "Value changed", "Crop", "Wheat", "Oats", "Former member"],
    ]
    assert rows[0][-1] == point["createdAt"][:19].replace("T", " ")


def test_history_csv_has_both_positions_of_a_moved_spot(user):
    spot = create_point(user, geometry={"type": "Point", "coordinates": [5, 52]})
    read_json(update_point(user, spot, geometry={"type": "Point", "coordinates": [-70.5, -33.25]}))

    move_row = read_csv(user.get("/exports/history"))[-1]

    assert move_row[2:5] == ["Position", "52.0000000°N 5.0000000°E", "33.2500000°S 70.5000000°W"]


@pytest.mark.parametrize(
    "path", ["points?format=geojson", "points?format=kml", "points?format=csv", "history"]
)
def test_export_leaves_out_points_that_are_only_shared(team, path):
    create_point(team.owner, name="Theirs")
    create_point(team.editor, name="Mine")

    text = team.editor.get(f"/exports/{path}").text

    assert ("Mine" in text, "Theirs" in text) == (True, False)


def test_geojson_has_plain_properties_for_other_programs(user):
    create_point(user, fields=[build_field("pH", "number", "6.5")])

    (feature,) = read_json(user.get("/exports/points"))["features"]

    assert feature["properties"] == {"name": "Gate", "pH": 6.5}
