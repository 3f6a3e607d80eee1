"""Which column names the points."""

import re
from collections import defaultdict
from collections.abc import Iterable

from hedgerow.imports.conversion.fields import ImportedField
from hedgerow.imports.schemas import ImportColumn
from hedgerow.points.labels import shorten_text

NAME_HEADINGS = ("name", "naam", "nom", "nombre", "nome", "navn", "namn", "nazwa", "名前", "名称")
# Longer identifiers, such as UUIDs, read worse than a running number.
MAX_IDENTIFIER_LENGTH = 30
# Measurements and dates differ from row to row too, but identify nothing.
MEASUREMENT_PATTERN = re.compile(r"-?[0-9]*\.[0-9.]+|[0-9]{4}-[0-9]{2}-[0-9]{2}")
MAX_COLUMN_COUNT = 200
EXAMPLE_COUNT = 3
EXAMPLE_LENGTH = 40

ColumnValues = dict[str, list[str]]


def is_name_heading(column: str) -> bool:
    return column.casefold() in NAME_HEADINGS


def collect_values(field_lists: Iterable[list[ImportedField]]) -> ColumnValues:
    values = defaultdict(list)
    for fields in field_lists:
        for field in fields:
            if isinstance(field.value, str):
                values[field.column].append(field.value)
    return values


def describe_columns(values: ColumnValues) -> list[ImportColumn]:
    return [
        ImportColumn(label=column, examples=_list_examples(values[column]))
        for column in list(values)[:MAX_COLUMN_COUNT]
    ]


def suggest_name_column(values: ColumnValues, feature_count: int) -> str | None:
    """Prefer a column called "name", then one whose short values tell the features apart."""
    for column in values:
        if is_name_heading(column):
            return column
    identifying_columns = [
        column
        for column, texts in values.items()
        if len(set(texts)) >= 0.9 * feature_count and max(map(len, texts)) <= MAX_IDENTIFIER_LENGTH
        if not any(map(MEASUREMENT_PATTERN.fullmatch, texts))
    ]
    named_columns = [column for column in identifying_columns if "name" in column.casefold()]
    word_columns = [column for column in identifying_columns if _is_mostly_letters(values[column])]
    return next(iter(named_columns + word_columns + identifying_columns), None)


def _is_mostly_letters(texts: list[str]) -> bool:
    characters = "".join(texts)
    return 2 * sum(map(str.isalpha, characters)) > len(characters)


def _list_examples(texts: list[str]) -> list[str]:
    return [
        shorten_text(text, EXAMPLE_LENGTH) for text in list(dict.fromkeys(texts))[:EXAMPLE_COUNT]
    ]
