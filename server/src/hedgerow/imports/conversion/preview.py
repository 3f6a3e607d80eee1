"""Converts the layers of a file to staged features, and reports what the commit would create."""

from collections import Counter
from typing import NamedTuple

import orjson
import shapely
from pydantic import ValidationError
from shapely.geometry.base import BaseGeometry

from hedgerow.imports.conversion import names
from hedgerow.imports.conversion.fields import FieldConverter, ImportedField
from hedgerow.imports.conversion.outlines import build_outlines
from hedgerow.imports.conversion.projection import reproject_layer
from hedgerow.imports.conversion.shapes import extract_shapes
from hedgerow.imports.errors import SkippedFeatureError
from hedgerow.imports.reading.source import SourceFeature, SourceLayer, check_feature_count
from hedgerow.imports.schemas import (
    FailureCode,
    ImportNote,
    ImportOptions,
    ImportReport,
    NoteKind,
    SkippedFeature,
    SkipReason,
)
from hedgerow.imports.staging import StagedFeature, build_point_create, get_name
from hedgerow.points.geometry import SQUARE_METRES_PER_HECTARE, compute_area_m2
from hedgerow.points.labels import shorten_text
from hedgerow.points.schemas import MAX_FIELD_COUNT, MAX_NAME_LENGTH

MAX_LISTED_SKIPS = 200


class ConvertedFeature(NamedTuple):
    source: SourceFeature
    fields: list[ImportedField]
    layer_name_column: str | None


class PreviewBuilder:
    def __init__(self, options: ImportOptions) -> None:
        self.features: list[StagedFeature] = []
        self.notes: Counter[NoteKind] = Counter()
        self._options = options
        self._shapes: list[BaseGeometry] = []
        self._report = ImportReport()

    def build_report(self, layers: list[SourceLayer]) -> ImportReport:
        """Fill `features` with the valid features of `layers`, and describe them."""
        report = self._report
        rows = [row for layer in layers for row in self._convert_layer(layer)]
        field_lists = [row.fields for row in rows if row.source.is_importable]
        values = names.collect_values(field_lists)
        report.columns = names.describe_columns(values)
        report.name_column = names.suggest_name_column(values, len(field_lists)) or next(
            (row.layer_name_column for row in rows if row.layer_name_column), None
        )
        for number, row in enumerate(rows, start=1):
            try:
                for shape in extract_shapes(row.source.geometry, self.notes):
                    self._add_shape(shape, row)
            except SkippedFeatureError as error:
                self._skip_feature(row.source.row_number or number, row.fields, error)

        if not self._shapes:
            report.failure = FailureCode.NOTHING_TO_IMPORT if rows else FailureCode.EMPTY
            return report
        west, south, east, north = shapely.total_bounds(self._shapes).tolist()
        report.bbox = west, south, east, north
        report.total_area_ha = round(report.total_area_ha, 6)
        report.outlines = build_outlines(self._shapes)
        report.notes = [ImportNote(kind=kind, count=count) for kind, count in (+self.notes).items()]
        return report

    def _convert_layer(self, layer: SourceLayer) -> list[ConvertedFeature]:
        crs_name = reproject_layer(layer, self._options)
        self._report.coordinate_system_name = self._report.coordinate_system_name or crs_name
        converter = FieldConverter(layer, self._options, self.notes)
        rows = [(item, converter.convert_attributes(item)) for item in layer.features]
        field_lists = [fields for item, fields in rows if item.is_importable]
        name_column = names.suggest_name_column(names.collect_values(field_lists), len(field_lists))
        return [ConvertedFeature(item, fields, name_column) for item, fields in rows]

    def _add_shape(self, shape: BaseGeometry, row: ConvertedFeature) -> None:
        geometry = orjson.loads(shapely.to_geojson(shape))
        feature = StagedFeature(len(self.features) + 1, geometry, row.fields, row.layer_name_column)
        try:
            body = build_point_create(feature, self._report.name_column)
        except ValidationError as error:
            raise SkippedFeatureError(SkipReason.INVALID_POINT, _describe_error(error)) from error
        self.features.append(feature)
        self._shapes.append(shape)
        check_feature_count(len(self.features))
        if (area_m2 := compute_area_m2(body.geometry)) is None:
            self._report.spot_count += 1
        else:
            self._report.area_count += 1
            self._report.total_area_ha += area_m2 / SQUARE_METRES_PER_HECTARE

    def _skip_feature(
        self, number: int, fields: list[ImportedField], error: SkippedFeatureError
    ) -> None:
        self._report.skipped_count += 1
        if self._report.skipped_count <= MAX_LISTED_SKIPS:
            # No name column is suggested when every feature is skipped.
            headings = (field.column for field in fields if names.is_name_heading(field.column))
            full_name = get_name(fields, next(headings, self._report.name_column))
            name = full_name and shorten_text(full_name, MAX_NAME_LENGTH)
            self._report.skipped_features.append(
                SkippedFeature(number=number, name=name, reason=error.reason, detail=error.detail)
            )


def _describe_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    if detail["loc"] == ("fields",):
        return f"A point can have at most {MAX_FIELD_COUNT} items."
    return detail["msg"].removeprefix("Value error, ")
