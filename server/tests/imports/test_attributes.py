import pytest

from tests.imports.samples import build_feature, build_geojson


def build_csv(*cells):
    return "lat;lon;value\n" + "".join(f"52.1;5.1;{cell}\n" for cell in cells)


def get_column(result):
    """Return the type and the values of the only field."""
    fields = [result.get_fields(index)[0] for index in range(len(result.points))]
    return fields[0][1], [value for _, _, value in fields]


@pytest.mark.parametrize(
    ("cells", "expected_type", "expected_values"),
    [
        (["070", "12"], "text", ["070", "12"]),
        (["+31201234567"], "text", ["+31201234567"]),
        (["12", "about 3"], "text", ["12", "about 3"]),
        (["1" * 19], "text", ["1" * 19]),
        (["1.5e999"], "text", ["1.5e999"]),
        (["10²"], "text", ["10²"]),
        (["'=A1"], "text", ["=A1"]),
        (["0", "-3.50", "1.2E-05", "１２"], "number", ["0", "-3.5", "0.000012", "12"]),
        (["1,234.5", "1,234"], "number", ["1234.5", "1234"]),
        (["1 234,5", "1,234"], "number", ["1234.5", "1.234"]),
        (["1.234"], "number", ["1.234"]),
        (["2026-03-01", "2026/3/2 00:00:00"], "date", ["2026-03-01", "2026-03-02"]),
        (["01/02/2026", "13/02/2026"], "date", ["2026-02-01", "2026-02-13"]),
        (["01/02/2026", "02/13/2026"], "date", ["2026-01-02", "2026-02-13"]),
        (["01.02.2026"], "date", ["2026-02-01"]),
        (["1 Feb 2026", "March 2, 2026"], "date", ["2026-02-01", "2026-03-02"]),
        (["2026-02-30"], "text", ["2026-02-30"]),
        (["2026-03-01T14:30:00Z"], "text", ["2026-03-01T14:30:00Z"]),
    ],
)
def test_column_gets_the_type_that_fits_every_value(convert, cells, expected_type, expected_values):
    assert get_column(convert(".csv", build_csv(*cells))) == (expected_type, expected_values)


def test_ambiguous_date_is_named_in_a_question(convert):
    result = convert(".csv", build_csv("01/02/2026"))
    answered = convert(".csv", build_csv("01/02/2026"), date_order="monthFirst")

    assert (result.report.question.column, result.report.question.example) == (
        "value",
        "01/02/2026",
    )
    assert result.get_choices() == {"dayFirst": "2026-02-01", "monthFirst": "2026-01-02"}
    assert get_column(answered) == ("date", ["2026-01-02"])


def test_ambiguous_number_is_named_in_a_question(convert):
    result = convert(".csv", build_csv("1,234"))
    answered = convert(".csv", build_csv("1,234"), decimal_separator=",")

    assert result.get_choices() == {".": "1234", ",": "1.234"}
    assert get_column(answered) == ("number", ["1.234"])


def test_typed_formats_keep_their_types(convert):
    feature = build_feature(code="123", count=10**17 + 1, organic=True, tags=["é"], note=None)

    assert convert(".geojson", build_geojson(feature)).get_fields() == [
        ("code", "text", "123"),
        ("count", "number", "100000000000000001"),
        ("organic", "text", "true"),
        ("tags", "text", '["é"]'),
        ("note", "text", None),
    ]


def test_binary_float_is_rounded_with_a_note(convert):
    result = convert(".geojson", build_geojson(build_feature(rate=0.1 + 0.2, size=0.5)))

    assert result.get_fields() == [("rate", "number", "0.3"), ("size", "number", "0.5")]
    assert result.get_notes() == {"rounded": 1}


def test_long_labels_are_shortened_and_stay_unique(convert):
    properties = {"x" * 45 + "a": "first", "x" * 45 + "b": "second"}

    result = convert(".geojson", build_geojson(build_feature(**properties)))

    assert [label for label, _, _ in result.get_fields()] == ["x" * 39 + "…", "x" * 35 + "… (2)"]
    assert result.get_notes() == {"labels_shortened": 2}


def test_long_name_is_cut_and_kept_whole_as_a_field(convert):
    result = convert(".geojson", build_geojson(build_feature(name="n" * 90)))

    assert result.get_names() == ["n" * 79 + "…"]
    assert result.get_fields() == [("name", "text", "n" * 90)]


def test_identifying_column_names_the_points(convert):
    features = [build_feature(crop="Oats", size=index + 0.5, code=f"P-{index}") for index in (1, 2)]

    assert convert(".geojson", build_geojson(*features)).get_names() == ["P-1", "P-2"]


def test_column_of_words_is_preferred_to_a_row_id(convert):
    content = "id,Field,lat,lon\n1,Top,52.1,5.1\n2,Bottom,52.2,5.1"

    assert convert(".csv", content).get_names() == ["Top", "Bottom"]


@pytest.mark.parametrize(
    "values",
    [("Oats", "Oats"), (3.5, 4.25), ("2026-03-25", "2026-10-14")],
    ids=["repeated", "measurements", "dates"],
)
def test_points_are_numbered_without_an_identifying_column(convert, values):
    content = build_geojson(*(build_feature(value=value) for value in values))

    assert convert(".geojson", content).get_names() == ["Spot 1", "Spot 2"]


@pytest.mark.parametrize(
    ("properties", "expected_detail"),
    [
        ({"note": "x" * 10_001}, "Use at most 10,000 characters."),
        ({f"item {index}": "" for index in range(201)}, "A point can have at most 200 items."),
    ],
)
def test_feature_over_a_limit_is_skipped_with_the_limit(convert, properties, expected_detail):
    result = convert(".geojson", build_geojson(build_feature(), build_feature(**properties)))

    assert result.report.spot_count == 1
    assert [skip.detail for skip in result.report.skipped_features] == [expected_detail]
