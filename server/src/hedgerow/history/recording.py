from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from hedgerow.history.models import PointChangeRecord
from hedgerow.history.schemas import ChangeKind
from hedgerow.points.field_values import FieldType, FieldValue
from hedgerow.points.schemas import Point, PointField

INSERT_CHANGES = insert(PointChangeRecord)


@dataclass(frozen=True)
class Change:
    """The columns of `PointChangeRecord` that differ between the changes of one save."""

    kind: ChangeKind
    label: str | None = None
    field_type: FieldType | None = None
    old_value: str | None = None
    new_value: str | None = None
    old_area_m2: float | None = None
    new_area_m2: float | None = None
    old_geometry_json: str | None = None
    new_geometry_json: str | None = None


def record_creations(session: Session, points: Sequence[Point]) -> None:
    rows = [
        _build_row(point, point.owner_id, Change(kind=ChangeKind.CREATED, new_value=point.name))
        for point in points
    ]
    session.connection().execute(INSERT_CHANGES, rows)


def record_update(session: Session, old_point: Point, point: Point, author_id: UUID) -> None:
    if rows := [_build_row(point, author_id, change) for change in _find_changes(old_point, point)]:
        session.connection().execute(INSERT_CHANGES, rows)


def _build_row(point: Point, author_id: UUID, change: Change) -> dict[str, object]:
    return {
        "point_id": point.id,
        "author_id": author_id,
        "version": point.version,
        "changed_at": point.updated_at,
        **vars(change),
    }


def _find_changes(old_point: Point, point: Point) -> Iterator[Change]:
    if point.name != old_point.name:
        yield Change(kind=ChangeKind.RENAMED, old_value=old_point.name, new_value=point.name)
    if point.geometry != old_point.geometry:
        yield Change(
            kind=ChangeKind.GEOMETRY_CHANGED,
            old_area_m2=old_point.area_m2,
            new_area_m2=point.area_m2,
            old_geometry_json=old_point.geometry.model_dump_json(),
            new_geometry_json=point.geometry.model_dump_json(),
        )
    yield from _find_field_changes(old_point.fields, point.fields)


def _find_field_changes(
    old_fields: Sequence[PointField], fields: Sequence[PointField]
) -> Iterator[Change]:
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
) -> Change:
    return Change(
        kind=kind,
        label=field.label,
        field_type=field.type,
        old_value=_format_value(old_value),
        new_value=_format_value(new_value),
    )


def _format_value(value: FieldValue) -> str | None:
    """History holds no media reference, so a media value becomes its number of files."""
    return str(len(value)) if isinstance(value, list) else value
