from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hedgerow.points.field_values import FieldType, parse_field_value

LARGEST_NUMBER = "999999999999999999.999999999"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12.5", "12.5"),
        (" 012.500 ", "12.5"),
        ("100", "100"),
        ("+3.", "3"),
        ("-.5", "-0.5"),
        ("-0.0", "0"),
        ("0.000000001", "0.000000001"),
        ("1.0000000000000", "1"),
        (LARGEST_NUMBER, LARGEST_NUMBER),
    ],
)
def test_number_has_no_redundant_zeros(text, expected):
    assert parse_field_value(FieldType.NUMBER, text) == expected


@pytest.mark.parametrize("text", ["abc", "1,2,3", "1e999", "NaN", "Infinity", "-", ".", "1_000"])
def test_other_text_is_not_a_number(text):
    with pytest.raises(ValueError, match="Enter a number"):
        parse_field_value(FieldType.NUMBER, text)


@pytest.mark.parametrize(("text", "limit"), [("1" * 19, "18 digits"), ("0.1234567891", "9 digits")])
def test_excess_digits_are_refused_rather_than_rounded(text, limit):
    with pytest.raises(ValueError, match=limit):
        parse_field_value(FieldType.NUMBER, text)


@given(st.decimals(f"-{LARGEST_NUMBER}", LARGEST_NUMBER, places=9))
def test_number_is_exact(number):
    assert Decimal(parse_field_value(FieldType.NUMBER, f"{number:f}")) == number


@pytest.mark.parametrize("text", ["2028-02-29", "0001-01-01"])
def test_date_is_unchanged(text):
    assert parse_field_value(FieldType.DATE, text) == text


@pytest.mark.parametrize("text", ["2027-02-29", "20270101", "2027-1-1", "2027-01-01T00:00:00Z"])
def test_other_text_is_not_a_date(text):
    with pytest.raises(ValueError, match="date"):
        parse_field_value(FieldType.DATE, text)


def test_text_is_trimmed_and_composed():
    assert parse_field_value(FieldType.TEXT, " cafe\u0301\n") == "café"


def test_text_limit_counts_code_points():
    assert len(parse_field_value(FieldType.TEXT, "🌾" * 10_000)) == 10_000
    with pytest.raises(ValueError, match="10,000"):
        parse_field_value(FieldType.TEXT, "x" * 10_001)


@pytest.mark.parametrize(
    ("field_type", "value"), [("text", " "), ("number", ""), ("date", None), ("image", [])]
)
def test_empty_value_is_null(field_type, value):
    assert parse_field_value(FieldType(field_type), value) is None


@pytest.mark.parametrize(
    ("field_type", "value"), [("number", 12.5), ("text", ["a"]), ("file", "a"), ("image", ["a"])]
)
def test_value_must_follow_its_type(field_type, value):
    with pytest.raises(ValueError, match="must be"):
        parse_field_value(FieldType(field_type), value)
