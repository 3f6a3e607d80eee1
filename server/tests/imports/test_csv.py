import pytest

CLEAN = "name,lat,lon,depth\nChâteau,52.41,4.97,1.5\nWell,52.42,-4.98,\n"
SEMICOLONS = "name;lat;lon;depth\nChâteau;52,41;4,97;1,5\nWell;52,42;-4,98;\n"
VARIANTS = {
    "clean": CLEAN,
    "semicolons and decimal commas": SEMICOLONS,
    "tabs": CLEAN.replace(",", "\t"),
    "quoted decimal commas": 'name,lat,lon,depth\nChâteau,"52,41","4,97","1,5"\n'
    'Well,"52,42","-4,98"',
    "BOM": CLEAN.encode("utf-8-sig"),
    "CRLF": CLEAN.replace("\n", "\r\n"),
    "UTF-16": CLEAN.encode("utf-16"),
    "title rows": "Wells by lat and lon\nExported 1 May, by the office,,\n\n" + CLEAN,
    "separator hint": "sep=;\n" + SEMICOLONS,
    "empty rows": CLEAN.replace("\n", "\n\n,,,\n"),
    "trailing delimiters": CLEAN.replace("\n", ",,\n"),
    "longitude first": "name,Longitude,Latitude,depth\nChâteau,4.97,52.41,1.5\nWell,-4.98,52.42,",
    "x and y": "X,Y,name,depth\n4.97,52.41,Château,1.5\n-4.98,52.42,Well,",
    "degrees and minutes": "name,gpsLat,lng (°),depth\nChâteau,52°24'36\"N,4.97 E,1.5\n"
    "Well,52° 25.2' N,4.98° W,",
    "angles without marks": "name,lat,lon,depth\nChâteau,N52 24.600,E004 58.200,1.5\n"
    "Well,52 25 12 N,4° 58.8 W,",
    "WKT": "WKT,name,depth\nPOINT (4.97 52.41),Château,1.5\nPOINT Z (-4.98 52.42 3),Well,",
}


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_variant_gives_the_clean_result(convert, content):
    result = convert(".csv", content)

    assert result.get_names() == ["Château", "Well"]
    assert result.get_positions() == [(4.97, 52.41), (-4.98, 52.42)]
    assert result.get_fields(0) == [("depth", "number", "1.5")]
    assert result.get_fields(1) == [("depth", "number", None)]
    assert result.get_skips() == []


@pytest.mark.parametrize("latitude", ["52 24", "52° 75' N", "N52 245"])
def test_malformed_angle_is_skipped(convert, latitude):
    result = convert(".csv", f"lat,lon\n52.1,5.1\n{latitude},5.1")

    assert result.get_skips() == [(3, "invalid_geometry")]


def test_rows_at_the_same_position_are_all_kept(convert):
    assert convert(".csv", "lat,lon\n" + "52.1,5.1\n" * 3).report.spot_count == 3


def test_units_row_does_not_make_a_column_text(convert):
    result = convert(".csv", CLEAN.replace("depth\n", "depth\n,deg,deg,m\n"))

    assert result.get_fields() == [("depth", "number", "1.5")]


def test_unusable_rows_are_skipped_with_their_row_number(convert):
    rows = ["A,52.1,5.1", "B,,", "C,north,5.1", "D,52,1,5,1", "E,0,0", "F,95,5.1", "G,52.2,5.2"]

    result = convert(".csv", "\n".join(["name,lat,lon", *rows]))

    assert result.get_names() == ["A", "G"]
    assert result.get_skips() == [
        (3, "no_geometry"),
        (4, "invalid_geometry"),
        (5, "extra_cells"),
        (6, "no_geometry"),
        (7, "out_of_range"),
    ]


@pytest.mark.parametrize(
    ("content", "latitude_column"),
    [
        ("Well,46.5,6.5", "Column 2"),
        ("name,a,b\nWell,46.5,6.5", "a"),
        ('name,Position\nWell,"46.5, 6.5"', "Position (first)"),
    ],
)
def test_unlabelled_coordinates_ask_for_the_latitude(convert, content, latitude_column):
    question = convert(".csv", content)
    answered = convert(".csv", content, latitude_column=latitude_column)

    assert question.report.question.kind == "latitudeColumn"
    assert question.get_choices()[latitude_column] == "46.5"
    assert answered.get_positions() == [(6.5, 46.5)]


def test_several_candidates_ask_for_the_longitude_too(convert):
    content = "start lat,start lon,end lat,end lon\n1.5,2.5,3.5,4.5"

    result = convert(".csv", content, latitude_column="end lat")

    assert result.report.question.kind == "longitudeColumn"


def test_swapped_headings_ask_for_the_latitude(convert):
    assert convert(".csv", "lat,lon\n-117.08,46.78").report.question.kind == "latitudeColumn"


def test_grid_coordinates_ask_for_the_coordinate_system(convert):
    question = convert(".csv", "Easting,Northing\n155000,463000").report.question

    assert (question.kind, question.position) == ("coordinateSystem", (155_000, 463_000))


def test_legacy_encoding_is_asked_for_with_examples(convert):
    content = CLEAN.encode("cp1252")

    assert convert(".csv", content).get_choices()["cp1252"] == "Château"
    assert convert(".csv", content, encoding="cp1252").get_names() == ["Château", "Well"]


def test_repeated_headings_keep_both_columns(convert):
    result = convert(".csv", "lat,lon,Crop,crop\n52.1,5.1,Oats,Rye")

    assert result.get_fields() == [("Crop", "text", "Oats"), ("crop (2)", "text", "Rye")]


@pytest.mark.parametrize(
    ("content", "failure"),
    [
        ("name,crop\nGate,Oats", "no_coordinates"),
        ("name,lat,lon\n", "empty"),
        ("\n \n", "empty"),
        ('name,lat,lon\n"Gate,52.1,5.1\nWell,52.2,5.2', "corrupt"),
        (b"\x89PNG\x00\x01", "corrupt"),
    ],
)
def test_unusable_table_fails(convert, content, failure):
    assert convert(".csv", content).report.failure == failure
