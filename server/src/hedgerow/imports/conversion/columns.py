"""Gives each column one field type. A column with a value that fits no other type stays text."""

import json
import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import TypeVar

from hedgerow.imports.conversion import numbers
from hedgerow.imports.conversion.dates import DATE_PATTERNS, parse_date
from hedgerow.imports.errors import InputRequiredError
from hedgerow.imports.reading.source import SourceLayer
from hedgerow.imports.schemas import ImportChoice, ImportOptions, ImportQuestion, QuestionKind
from hedgerow.points.field_values import FieldType

ValueT = TypeVar("ValueT", Decimal, date)


@dataclass
class TypedColumn:
    type: FieldType
    # The field value for each distinct result of `format_value`.
    values: dict[str, str]
    rounded_texts: frozenset[str] = frozenset()


def format_value(value: object) -> str:
    """Return an attribute as text, which is blank when the attribute is empty or binary."""
    match value:
        case str():
            return value.strip()
        case None | bytes():
            return ""
        case float() if math.isnan(value):
            return ""
        case float():
            return repr(value).removesuffix(".0")
        case bool() | list() | dict():
            return json.dumps(value, ensure_ascii=False)
    return str(value)


def infer_column(
    name: str, values: list[object], layer: SourceLayer, options: ImportOptions
) -> TypedColumn:
    filled_values = [value for value in values if format_value(value)]
    texts = list(dict.fromkeys(map(format_value, filled_values)))
    if not texts:
        return TypedColumn(FieldType.TEXT, {})

    parsed_numbers = None
    if all(type(value) in (int, float) for value in filled_values):
        parsed_numbers = {text: Decimal(text) for text in texts}
    elif not layer.has_typed_values:
        parsed_numbers = _parse_numbers(name, texts, layer, options)
    if parsed_numbers and all(map(numbers.is_storable, parsed_numbers.values())):
        return _build_number_column(parsed_numbers)

    readings = _collect_readings(texts, DATE_PATTERNS, parse_date)
    if dates := _choose_reading(QuestionKind.DATE_ORDER, name, readings, options.date_order):
        return TypedColumn(FieldType.DATE, {text: day.isoformat() for text, day in dates.items()})
    return TypedColumn(FieldType.TEXT, {text: text for text in texts})


def _parse_numbers(
    name: str, texts: list[str], layer: SourceLayer, options: ImportOptions
) -> dict[str, Decimal] | None:
    readings = _collect_readings(texts, numbers.NUMBER_PATTERNS, numbers.parse_quantity)
    # `1.234` is a decimal in a file whose coordinates have a decimal point; `1,234` there is open.
    has_file_separator = any(layer.decimal_separator in text for text in texts)
    answer = layer.decimal_separator if has_file_separator else options.decimal_separator
    return _choose_reading(QuestionKind.DECIMAL_SEPARATOR, name, readings, answer)


def _build_number_column(parsed_numbers: dict[str, Decimal]) -> TypedColumn:
    rounded = {text: numbers.round_number(number) for text, number in parsed_numbers.items()}
    return TypedColumn(
        FieldType.NUMBER,
        {text: numbers.format_number(number) for text, number in rounded.items()},
        frozenset(text for text in rounded if rounded[text] != parsed_numbers[text]),
    )


def _collect_readings(
    texts: list[str], conventions: Iterable[str], parse: Callable[[str, str], ValueT | None]
) -> dict[str, dict[str, ValueT]]:
    """Return the parsed column under each convention that accepts all of `texts`."""
    readings = {}
    for convention in conventions:
        reading = {}
        for text in texts:
            if (value := parse(text, convention)) is None:
                break
            reading[text] = value
        else:
            readings[convention] = reading
    return readings


def _choose_reading(
    kind: QuestionKind, column: str, readings: dict[str, dict[str, ValueT]], answer: str | None
) -> dict[str, ValueT] | None:
    """Return the only reading, or the one that `answer` names. Ask when two differ."""
    if not readings:
        return None
    if answer in readings:
        return readings[answer]
    first, *others = readings.values()
    for text, value in first.items():
        if any(other[text] != value for other in others):
            choices = [
                ImportChoice(value=convention, example=_format_reading(reading[text]))
                for convention, reading in readings.items()
            ]
            question = ImportQuestion(kind=kind, choices=choices, column=column, example=text)
            raise InputRequiredError(question)
    return first


def _format_reading(value: Decimal | date) -> str:
    return value.isoformat() if isinstance(value, date) else numbers.format_number(value)
