"""The converted features, kept as JSON lines between the preview and the commit."""

from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any, NamedTuple
from uuid import uuid4

from pydantic import TypeAdapter

from hedgerow.imports.conversion.fields import MAX_LABEL_LENGTH, ImportedField
from hedgerow.imports.conversion.names import is_name_heading
from hedgerow.points.labels import LabelSet, shorten_text
from hedgerow.points.schemas import MAX_NAME_LENGTH, PointCreate

# Bounds the memory of a commit: the validated form is about 20 times larger.
BATCH_BYTES = 2 * 1024 * 1024


class StagedFeature(NamedTuple):
    number: int
    geometry: dict[str, Any]
    fields: list[ImportedField]
    # The name column suggested for the feature's own layer, which may lack the chosen one.
    layer_name_column: str | None


STAGED_FEATURE_ADAPTER = TypeAdapter(StagedFeature)


def write_features(path: Path, features: Iterable[StagedFeature]) -> None:
    with path.open("wb") as file:
        file.writelines(STAGED_FEATURE_ADAPTER.dump_json(item) + b"\n" for item in features)


def read_feature_batches(path: Path) -> Iterator[list[StagedFeature]]:
    with path.open("rb") as file:
        while lines := file.readlines(BATCH_BYTES):
            yield [STAGED_FEATURE_ADAPTER.validate_json(line) for line in lines]


def get_name(fields: list[ImportedField], name_column: str | None) -> str | None:
    values = (field.value for field in fields if field.column == name_column)
    return next((value for value in values if isinstance(value, str)), None)


def build_point_create(feature: StagedFeature, name_column: str | None) -> PointCreate:
    """Validate the feature as the body of `POST /points`."""
    if name_column and all(field.column != name_column for field in feature.fields):
        name_column = feature.layer_name_column
    kind = "Spot" if feature.geometry["type"] == "Point" else "Area"
    full_name = get_name(feature.fields, name_column) or f"{kind} {feature.number}"
    name = shorten_text(full_name, MAX_NAME_LENGTH)
    # A column such as "Crop code" stays a field too, and so does a name that had to be cut.
    is_redundant = name_column is not None and is_name_heading(name_column) and name == full_name
    labels = LabelSet(MAX_LABEL_LENGTH)
    fields = [
        {"id": uuid4(), "label": labels.add_label(label), "type": field_type, "value": value}
        for column, label, field_type, value in feature.fields
        if not (is_redundant and column == name_column)
    ]
    return PointCreate.model_validate(
        {"id": uuid4(), "name": name, "geometry": feature.geometry, "fields": fields}
    )
