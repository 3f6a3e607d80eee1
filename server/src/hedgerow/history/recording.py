from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from hedgerow.history.models import PointChangeRecord
from hedgerow.history.schemas import ChangeKind
from hedgerow.points.field_values import FieldValue
from hedgerow.points.schemas import Point, PointField

INSERT_CHANGES = insert(PointChangeRecord)


def record_creations(session: Session, points: Sequence[Point]) -> None:
    rows = [
        {
            "point_id": point.id,
            "author_id": point.owner_id,
            "version": point.version,
            "changed_at": point.created_at,
            "kind": ChangeKind.CREATED,
            "new_value": point.name,
        }
        for point in points
    ]
    session.connection().execute(INSERT_CHANGES, rows)


def record_update(session: Session, old_point: Point, point: Point, author_id: UUID) -> None:
    for change in _find_changes(old_point, point):
        change.point_id = point.id
        change.author_id = author_id
        change.version = point.version
        change.changed_at = point.updated_at
        session.add(change)


def _find_changes(old_point: Point, point: Point) -> Iterator[PointChangeRecord]:
    if point.name != old_point.name:
        yield PointChangeRecord(
            kind=ChangeKind.RENAMED, old_value=old_point.name, new_value=point.name
        )
    if point.geometry != old_point.geometry:
        yield PointChangeRecord(
            kind=ChangeKind.GEOMETRY_CHANGED,
            old_area_m2=old_point.area_m2,
            new_area_m2=point.area_m2,
            old_geometry_json=old_point.geometry.model_dump_json(),
            new_geometry_json=point.geometry.model_dump_json(),
        )
    yield from _find_field_changes(old_point.fields, point.fields)


def _find_field_changes(
    old_fields: Sequence[PointField], fields: Sequence[PointField]
) -> Iterator[PointChangeRecord]:
    # A field whose type changed counts as deleted and added, so that each value keeps its type.
    unmatched_fields = {(field.id, field.type): field for field in old_fields}
    for field in fields:
        old_field = unmatched_fields.pop((field.id, field.type), None)
        if old_field is None:
            yield _build_field_change(ChangeKind.FIELD_ADDED, field, None, field.value)
            continue
        if field.label != old_field.label:
            yield _build_field_change(ChangeKind.FIELD_RENAMED, field, old_field.label, field.label)
        if field.value != old_field.value:
            yield _build_field_change(ChangeKind.FIELD_CHANGED, field, old_field.value, field.value)
    for field in unmatched_fields.values():
        yield _build_field_change(ChangeKind.FIELD_DELETED, field, field.value, None)


def _build_field_change(
    kind: ChangeKind, field: PointField, old_value: FieldValue, new_value: FieldValue
) -> PointChangeRecord:
    return PointChangeRecord(
        kind=kind,
        label=field.label,
        field_type=field.type,
        old_value=_format_value(old_value),
        new_value=_format_value(new_value),
    )


def _format_value(value: FieldValue) -> str | None:
    """History holds no media reference, so a media value becomes its number of files."""
    return str(len(value)) if isinstance(value, list) else value
