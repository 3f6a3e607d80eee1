"""Finds the columns of a table that hold each row's position, and builds the geometry from them."""

import re
import unicodedata
from collections.abc import Callable

import shapely
from shapely.geometry.base import BaseGeometry

from hedgerow.imports.errors import InputRequiredError, UnreadableFileError
from hedgerow.imports.reading.coordinates import parse_coordinate, split_coordinate_pair
from hedgerow.imports.reading.source import WGS84_CODE, SourceFeature, SourceLayer
from hedgerow.imports.schemas import (
    FailureCode,
    ImportChoice,
    ImportOptions,
    ImportQuestion,
    QuestionKind,
    SkipReason,
)

LATITUDE_WORDS = {"lat", "latitude", "latitud", "latitudine", "breitengrad", "breedtegraad"}
LATITUDE_WORDS |= {"breite", "szerokość", "широта", "緯度", "纬度", "위도"}
LONGITUDE_WORDS = {"lng", "lon", "long", "longitude", "longitud", "longitudine", "längengrad"}
LONGITUDE_WORDS |= {"länge", "lengtegraad", "długość", "долгота", "経度", "经度", "경도"}
# In order of preference: the words for the north axis, and those for the east axis.
AXIS_WORDS = [
    (LATITUDE_WORDS, LONGITUDE_WORDS),
    ({"y", "ycoord", "northing", "hochwert"}, {"x", "xcoord", "easting", "rechtswert"}),
]
WKT_HEADINGS = {"wkt", "wkt_geom", "geom", "geometry", "the_geom"}
WORD_PATTERN = re.compile(r"[^\W\d_]+")
CAMEL_CASE_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])")


def is_coordinate_header(cells: list[str]) -> bool:
    if any(cell.lower() in WKT_HEADINGS for cell in cells):
        return True
    for north_words, east_words in AXIS_WORDS:
        north_cells, east_cells = _match_words(cells, north_words), _match_words(cells, east_words)
        if north_cells and east_cells and len({*north_cells, *east_cells}) > 1:
            return True
    return False


def is_position_row(cells: list[str]) -> bool:
    coordinate_count = sum(parse_coordinate(cell) is not None for cell in cells)
    return coordinate_count >= 2 or any(map(split_coordinate_pair, cells))


def build_layer(
    features: list[SourceFeature], columns: list[str], options: ImportOptions
) -> SourceLayer:
    """Move each row's position from its attributes to its geometry."""
    layer = SourceLayer(features, WGS84_CODE, has_typed_values=False)
    rows = [feature for feature in features if feature.geometry != SkipReason.EXTRA_CELLS]
    for column in columns:
        if column.lower() in WKT_HEADINGS and _is_column_of(rows, column, _parse_wkt):
            for row in rows:
                wkt = str(row.attributes.pop(column))
                row.geometry = _parse_wkt(wkt) or _get_skip_reason(wkt)
            return layer

    columns = [part for column in columns for part in _split_pair_column(rows, column)]
    candidates = [column for column in columns if _is_column_of(rows, column, parse_coordinate)]
    north_column, east_column = _choose_axes(rows, candidates, options)
    if any("," in str(row.attributes[north_column]) for row in rows):
        layer.decimal_separator = ","
    for row in rows:
        cells = str(row.attributes.pop(east_column)), str(row.attributes.pop(north_column))
        x, y = map(parse_coordinate, cells)
        if x is None or y is None:
            row.geometry = _get_skip_reason(*cells)
        elif x or y:  # Loggers write 0, 0 when they have no fix.
            row.geometry = shapely.Point(x, y)
    return layer


def _choose_axes(
    rows: list[SourceFeature], candidates: list[str], options: ImportOptions
) -> tuple[str, str]:
    if len(candidates) < 2:
        raise UnreadableFileError(FailureCode.NO_COORDINATES)
    for north_words, east_words in AXIS_WORDS:
        match _match_words(candidates, north_words), _match_words(candidates, east_words):
            case [north], [east] if north != east and not _is_swapped(rows, north, east):
                return north, east

    if options.latitude_column not in candidates:
        raise _build_column_question(QuestionKind.LATITUDE_COLUMN, rows, candidates)
    others = [column for column in candidates if column != options.latitude_column]
    east_column = others[0] if len(others) == 1 else options.longitude_column
    if east_column not in others:
        raise _build_column_question(QuestionKind.LONGITUDE_COLUMN, rows, others)
    return options.latitude_column, east_column


def _is_swapped(rows: list[SourceFeature], north_column: str, east_column: str) -> bool:
    """Return whether the values are degrees only if the headings are the wrong way round."""
    return _is_column_of(
        rows, north_column, lambda cell: 90 < abs(parse_coordinate(cell) or 0) <= 180 or None
    ) and _is_column_of(
        rows, east_column, lambda cell: abs(parse_coordinate(cell) or 0) <= 90 or None
    )


def _split_pair_column(rows: list[SourceFeature], column: str) -> list[str]:
    """Replace a column of cells such as `52.41, 4.97` with two columns, if it is the position."""
    if is_coordinate_header(list(rows[0].attributes) if rows else []):
        return [column]
    if not _is_column_of(rows, column, split_coordinate_pair):
        return [column]
    parts = [f"{column} (first)", f"{column} (second)"]
    for row in rows:
        cell = str(row.attributes.pop(column))
        row.attributes.update(zip(parts, split_coordinate_pair(cell) or (cell, cell), strict=True))
    return parts


def _build_column_question(
    kind: QuestionKind, rows: list[SourceFeature], columns: list[str]
) -> InputRequiredError:
    choices = [ImportChoice(value=name, example=_list_cells(rows, name)[0]) for name in columns]
    return InputRequiredError(ImportQuestion(kind=kind, choices=choices))


def _is_column_of(rows: list[SourceFeature], column: str, parse: Callable[[str], object]) -> bool:
    """Return whether `parse` accepts at least half of the column's first filled cells."""
    cells = _list_cells(rows, column)[:100]
    return bool(cells) and 2 * sum(parse(cell) is not None for cell in cells) >= len(cells)


def _list_cells(rows: list[SourceFeature], column: str) -> list[str]:
    return [str(row.attributes[column]) for row in rows if row.attributes[column]]


def _match_words(headings: list[str], words: set[str]) -> list[str]:
    return [heading for heading in headings if words.intersection(_split_words(heading))]


def _split_words(heading: str) -> list[str]:
    spaced_heading = CAMEL_CASE_PATTERN.sub(" ", unicodedata.normalize("NFKC", heading))
    return WORD_PATTERN.findall(spaced_heading.lower())


def _parse_wkt(cell: str) -> BaseGeometry | None:
    return shapely.from_wkt(cell, on_invalid="ignore")


def _get_skip_reason(*cells: str) -> SkipReason:
    return SkipReason.INVALID_GEOMETRY if all(cells) else SkipReason.NO_GEOMETRY
