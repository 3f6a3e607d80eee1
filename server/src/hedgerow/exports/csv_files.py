"""CSV that Excel opens by double-click: UTF-8 with a BOM, in the locale's separators."""

import csv
import io
from collections.abc import Iterable, Iterator
from itertools import chain
from typing import Literal

from hedgerow.core.spreadsheets import escape_formula
from hedgerow.exports.queries import ChangeRow
from hedgerow.exports.values import describe_value
from hedgerow.history.schemas import ChangeKind
from hedgerow.points.field_values import FieldType
from hedgerow.points.geometry import SQUARE_METRES_PER_HECTARE, build_shape
from hedgerow.points.labels import LabelSet
from hedgerow.points.schemas import Point

DecimalSeparator = Literal[".", ","]

BYTE_ORDER_MARK = "\ufeff"
MAX_HEADING_LENGTH = 50
POINT_HEADINGS = ["Name", "Type", "Size (ha)", "Latitude", "Longitude"]
HISTORY_HEADINGS = ["Point", "Change", "Label", "Old value", "New value", "Author", "Time (UTC)"]
CHANGE_NAMES = {
    ChangeKind.CREATED: "Created",
    ChangeKind.RENAMED: "Renamed",
    ChangeKind.GEOMETRY_CHANGED: "Outline or position changed",
    ChangeKind.FIELD_ADDED: "Item added",
    ChangeKind.FIELD_RENAMED: "Item renamed",
    ChangeKind.FIELD_CHANGED: "Value changed",
    ChangeKind.FIELD_DELETED: "Item deleted",
}


def build_points_csv(points: Iterable[Point], separator: DecimalSeparator) -> Iterator[str]:
    # The header needs every label, so the cells, without the outlines, are held until the end.
    rows = [
        (_build_point_cells(point, separator), _build_field_cells(point, separator))
        for point in points
    ]
    labels = list(dict.fromkeys(label for _, field_cells in rows for label in field_cells))
    headings = LabelSet(MAX_HEADING_LENGTH)
    header = [escape_formula(headings.add_label(label)) for label in POINT_HEADINGS + labels]
    lines = (cells + [fields.get(label, "") for label in labels] for cells, fields in rows)
    return _build_csv(header, lines, separator)


def build_history_csv(changes: Iterable[ChangeRow], separator: DecimalSeparator) -> Iterator[str]:
    rows = (_build_change_cells(row, separator) for row in changes)
    return _build_csv(HISTORY_HEADINGS, rows, separator)


def _build_point_cells(point: Point, separator: DecimalSeparator) -> list[str]:
    if point.geometry.type == "Point":
        longitude, latitude = point.geometry.coordinates
    else:
        centroid = build_shape(point.geometry).centroid
        longitude, latitude = centroid.x, centroid.y
    numbers = [_format_hectares(point.area_m2), f"{latitude:.7f}", f"{longitude:.7f}"]
    return [
        escape_formula(point.name),
        point.kind.capitalize(),
        *(number.replace(".", separator) for number in numbers),
    ]


def _build_field_cells(point: Point, separator: DecimalSeparator) -> dict[str, str]:
    return {
        field.label: _format_cell(describe_value(field.value), field.type, separator)
        for field in point.fields
    }


def _build_change_cells(row: ChangeRow, separator: DecimalSeparator) -> list[str]:
    change, point_name, author_name = row
    label, values = change.label or "", [change.old_value or "", change.new_value or ""]
    # The values of a renamed item are its labels.
    value_type = None if change.kind == ChangeKind.FIELD_RENAMED else change.field_type
    if change.new_area_m2 is not None:
        label, value_type = "Size (ha)", FieldType.NUMBER
        values = [_format_hectares(change.old_area_m2), _format_hectares(change.new_area_m2)]
    elif change.old_position and change.new_position:
        label, value_type = "Position", FieldType.NUMBER
        values = [_format_position(*change.old_position), _format_position(*change.new_position)]
    return [
        escape_formula(point_name),
        CHANGE_NAMES[change.kind],
        escape_formula(label),
        *(_format_cell(value, value_type, separator) for value in values),
        escape_formula(author_name or "") if change.author_id else "Former member",
        f"{change.changed_at:%Y-%m-%d %H:%M:%S}",
    ]


def _format_cell(text: str, field_type: FieldType | None, separator: DecimalSeparator) -> str:
    return text.replace(".", separator) if field_type == FieldType.NUMBER else escape_formula(text)


def _format_hectares(area_m2: float | None) -> str:
    return "" if area_m2 is None else f"{area_m2 / SQUARE_METRES_PER_HECTARE:.4f}"


def _format_position(longitude: float, latitude: float) -> str:
    """Use hemisphere letters, because a spreadsheet reads a leading minus as a formula."""
    return (
        f"{abs(latitude):.7f}°{'S' if latitude < 0 else 'N'} "
        f"{abs(longitude):.7f}°{'W' if longitude < 0 else 'E'}"
    )


def _build_csv(
    header: list[str], rows: Iterable[list[str]], separator: DecimalSeparator
) -> Iterator[str]:
    yield BYTE_ORDER_MARK
    for cells in chain([header], rows):
        line = io.StringIO()
        # Quotes stop a spreadsheet that expects another delimiter from splitting off a formula.
        csv.writer(
            line, delimiter=";" if separator == "," else ",", quoting=csv.QUOTE_ALL
        ).writerow(cells)
        yield line.getvalue()
