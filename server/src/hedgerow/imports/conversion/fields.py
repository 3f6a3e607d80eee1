"""Turns a layer's attributes into typed, labelled fields."""

from collections import Counter, defaultdict
from contextlib import suppress
from decimal import Decimal
from typing import NamedTuple

from hedgerow.imports.conversion import numbers
from hedgerow.imports.conversion.columns import TypedColumn, format_value, infer_column
from hedgerow.imports.reading.source import SourceFeature, SourceLayer
from hedgerow.imports.schemas import ImportOptions, NoteKind
from hedgerow.points.field_values import FieldType, FieldValue, parse_field_value
from hedgerow.points.interchange import NAME_PROPERTY, FieldDeclaration
from hedgerow.points.labels import LabelSet

MAX_LABEL_LENGTH = 40
UNNAMED_COLUMN_LABEL = "Item"


class ImportedField(NamedTuple):
    # Identifies the field across features, for choosing the name.
    column: str
    label: str
    type: FieldType
    value: FieldValue


class FieldConverter:
    def __init__(self, layer: SourceLayer, options: ImportOptions, notes: Counter[NoteKind]):
        self._notes = notes
        values_by_key: dict[str, list[object]] = defaultdict(list)
        for feature in layer.features:
            # A skipped feature, such as a row of units or totals, must not make a column text.
            for key in _list_undeclared_keys(feature):
                values_by_key[key].append(
                    feature.attributes[key] if feature.is_importable else None
                )
        labels = LabelSet(MAX_LABEL_LENGTH)
        self._labels = {
            key: labels.add_label(" ".join(key.split()) or UNNAMED_COLUMN_LABEL)
            for key in values_by_key
        }
        self._columns = {
            key: infer_column(key, values, layer, options) for key, values in values_by_key.items()
        }
        notes[NoteKind.LABELS_SHORTENED] += sum(len(key) > MAX_LABEL_LENGTH for key in self._labels)

    def convert_attributes(self, feature: SourceFeature) -> list[ImportedField]:
        fields = [
            self._convert_declared(declaration, feature.attributes.get(declaration.key))
            for declaration in feature.declarations or []
        ]
        if feature.declarations is not None:
            name = format_value(feature.attributes.get(NAME_PROPERTY)) or None
            fields.insert(0, ImportedField(NAME_PROPERTY, NAME_PROPERTY, FieldType.TEXT, name))
        return fields + [
            self._convert_inferred(self._labels[key], self._columns[key], feature.attributes[key])
            for key in _list_undeclared_keys(feature)
        ]

    def _convert_inferred(self, label: str, column: TypedColumn, value: object) -> ImportedField:
        text = format_value(value)
        self._notes[NoteKind.ROUNDED] += text in column.rounded_texts
        return ImportedField(label, label, column.type, column.values.get(text, text) or None)

    def _convert_declared(self, declaration: FieldDeclaration, value: object) -> ImportedField:
        """Keep the declared type, unless another program has put a different value there."""
        key, label = declaration.key, declaration.label
        if isinstance(value, float) and numbers.is_storable(number := Decimal(repr(value))):
            self._notes[NoteKind.ROUNDED] += numbers.round_number(number) != number
            value = numbers.format_number(numbers.round_number(number))
        with suppress(ValueError):
            raw_value = value if isinstance(value, list) else format_value(value) or None
            field_value = parse_field_value(declaration.type, raw_value)
            self._notes[NoteKind.MEDIA_NOT_INCLUDED] += isinstance(field_value, list)
            return ImportedField(key, label, declaration.type, field_value)
        return ImportedField(key, label, FieldType.TEXT, format_value(value))


def _list_undeclared_keys(feature: SourceFeature) -> list[str]:
    if feature.declarations is None:
        return list(feature.attributes)
    declared_keys = {NAME_PROPERTY, *(declaration.key for declaration in feature.declarations)}
    return [key for key in feature.attributes if key not in declared_keys]
