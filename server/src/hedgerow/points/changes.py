"""Pure functions that turn a create or an update into the resulting `Point`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from hedgerow.core.errors import ValidationFailedError
from hedgerow.core.text import build_caseless_key
from hedgerow.points.geometry import Geometry, compute_area_m2
from hedgerow.points.schemas import (
    MAX_FIELD_COUNT,
    Point,
    PointCreate,
    PointField,
    PointKind,
    PointUpdate,
)


def get_point_kind(geometry: Geometry) -> PointKind:
    return PointKind.SPOT if geometry.type == "Point" else PointKind.AREA


def build_point(owner_id: UUID, body: PointCreate, created_at: datetime) -> Point:
    _check_unique_fields([], body.fields)
    return Point(
        id=body.id,
        owner_id=owner_id,
        kind=get_point_kind(body.geometry),
        name=body.name,
        geometry=body.geometry,
        area_m2=compute_area_m2(body.geometry),
        version=1,
        created_at=created_at,
        updated_at=created_at,
        fields=body.fields,
    )


def apply_update(point: Point, body: PointUpdate, updated_at: datetime) -> Point:
    geometry = body.geometry or point.geometry
    if get_point_kind(geometry) != point.kind:
        raise ValidationFailedError({"geometry": "An area stays an area, and a spot stays a spot."})
    return point.model_copy(
        update={
            "name": body.name or point.name,
            "geometry": geometry,
            "area_m2": compute_area_m2(geometry),
            "version": point.version + 1,
            "updated_at": updated_at,
            "fields": _merge_fields(point.fields, body),
        }
    )


def _merge_fields(stored_fields: Sequence[PointField], body: PointUpdate) -> list[PointField]:
    kept_fields = [field for field in stored_fields if field.id not in body.deleted_field_ids]
    upserted_ids = {field.id for field in body.fields}
    unchanged_fields = [field for field in kept_fields if field.id not in upserted_ids]
    _check_unique_fields(unchanged_fields, body.fields)

    fields_by_id = {field.id: field for field in [*kept_fields, *body.fields]}
    if len(fields_by_id) > MAX_FIELD_COUNT:
        raise ValidationFailedError({"fields": f"Use at most {MAX_FIELD_COUNT} items."})
    ordered_ids = dict.fromkeys([*body.field_order, *fields_by_id])
    return [fields_by_id[field_id] for field_id in ordered_ids if field_id in fields_by_id]


def _check_unique_fields(
    unchanged_fields: Sequence[PointField], sent_fields: Sequence[PointField]
) -> None:
    label_keys = {build_caseless_key(field.label) for field in unchanged_fields}
    field_ids: set[UUID] = set()
    field_errors = {}
    for index, field in enumerate(sent_fields):
        label_key = build_caseless_key(field.label)
        if field.id in field_ids:
            field_errors[f"fields.{index}.id"] = "Another item has this id."
        if label_key in label_keys:
            field_errors[f"fields.{index}.label"] = "Another item has this label."
        field_ids.add(field.id)
        label_keys.add(label_key)
    if field_errors:
        raise ValidationFailedError(field_errors)
