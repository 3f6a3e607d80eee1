"""CSV as spreadsheets write it: any common delimiter, with titles and empty rows.

GDAL's driver is not used, because it reads neither UTF-16 nor a header below the first line.
"""

import csv
import io
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

from hedgerow.core.spreadsheets import unescape_formula
from hedgerow.imports.errors import UnreadableFileError
from hedgerow.imports.reading.csv_positions import (
    build_layer,
    is_coordinate_header,
    is_position_row,
)
from hedgerow.imports.reading.encoding import read_text
from hedgerow.imports.reading.source import (
    MAX_COLUMN_LENGTH,
    MAX_FEATURE_COUNT,
    SourceFeature,
    SourceLayer,
    check_feature_count,
)
from hedgerow.imports.schemas import FailureCode, ImportOptions, SkipReason
from hedgerow.points.labels import LabelSet

# The comma is last, so that it loses a tie with a delimiter that separates decimal commas.
DELIMITERS = ";\t|,"
SAMPLE_ROW_COUNT = 50
SAMPLE_LENGTH = 1_000_000
MAX_CELL_LENGTH = 5_000_000

NumberedRow = tuple[int, list[str]]


def read_csv(path: Path, options: ImportOptions) -> list[SourceLayer]:
    text = read_text(path, options)
    if "\0" in text:
        raise UnreadableFileError(FailureCode.CORRUPT)
    csv.field_size_limit(MAX_CELL_LENGTH)  # A cell may hold an outline as WKT.
    try:
        delimiter = max(DELIMITERS, key=lambda item: _score_delimiter(text[:SAMPLE_LENGTH], item))
        all_rows = _read_rows(text, delimiter, is_strict=True)
        rows = list(islice(all_rows, MAX_FEATURE_COUNT + SAMPLE_ROW_COUNT + 1))
    except csv.Error as error:
        raise UnreadableFileError(FailureCode.CORRUPT) from error
    if not rows:
        raise UnreadableFileError(FailureCode.EMPTY)
    header, data_rows = _split_header(rows)
    if not data_rows:
        raise UnreadableFileError(FailureCode.EMPTY)
    check_feature_count(len(data_rows))
    columns = _name_columns(header, data_rows)
    features = [_build_feature(row, columns, len(header)) for row in data_rows]
    return [build_layer(features, list(columns.values()), options)]


def _read_rows(text: str, delimiter: str, is_strict: bool = False) -> Iterator[NumberedRow]:
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    for row_number, cells in enumerate(reader, start=1):
        if any(cell.strip() for cell in cells):
            yield row_number, [cell.strip() for cell in cells]


def _score_delimiter(text: str, delimiter: str) -> tuple[bool, int]:
    """Prefer a delimiter that reveals the header, then one that gives most rows the same width."""
    rows = [cells for _, cells in islice(_read_rows(text, delimiter), SAMPLE_ROW_COUNT)]
    width_counts = Counter(len(cells) for cells in rows if len(cells) > 1)
    return any(map(is_coordinate_header, rows)), max(width_counts.values(), default=0)


def _split_header(rows: list[NumberedRow]) -> tuple[list[str], list[NumberedRow]]:
    """Return the header, which is blank when the file has none, and the rows below it."""
    sample = [cells for _, cells in rows[:SAMPLE_ROW_COUNT]]
    for index, cells in enumerate(sample):
        if is_coordinate_header(cells):
            return cells, rows[index + 1 :]
    for index, cells in enumerate(sample):
        if is_position_row(cells):
            has_header = index > 0 and sum(map(bool, sample[index - 1])) > 1
            return sample[index - 1] if has_header else [""] * len(cells), rows[index:]
    raise UnreadableFileError(FailureCode.NO_COORDINATES)


def _name_columns(header: list[str], rows: list[NumberedRow]) -> dict[int, str]:
    """Return a unique name for each index that has a heading or a value."""
    filled_indexes = {index for _, cells in rows for index, cell in enumerate(cells) if cell}
    names = LabelSet(MAX_COLUMN_LENGTH)
    return {
        index: names.add_label(unescape_formula(heading) or f"Column {index + 1}")
        for index, heading in enumerate(header)
        if heading or index in filled_indexes
    }


def _build_feature(row: NumberedRow, columns: dict[int, str], width: int) -> SourceFeature:
    row_number, cells = row
    values = cells + [""] * (width - len(cells))
    attributes: dict[str, object] = {
        name: unescape_formula(values[index]) for index, name in columns.items()
    }
    # An unquoted delimiter has shifted this row's cells, possibly its coordinates too.
    reason = SkipReason.EXTRA_CELLS if any(cells[width:]) else SkipReason.NO_GEOMETRY
    return SourceFeature(reason, attributes, row_number)
