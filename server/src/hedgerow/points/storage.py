"""The only code that writes points. Each write also stores sync JSON and history, and notifies."""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from hedgerow.access.visibility import get_audience_ids
from hedgerow.events.publisher import publish_event
from hedgerow.events.schemas import Event, EventType
from hedgerow.history.recording import record_creations, record_update
from hedgerow.media.references import remove_point_references
from hedgerow.points.geometry import Geometry, compute_bounds
from hedgerow.points.models import PointFieldRecord, PointRecord
from hedgerow.points.schemas import Point, PointField
from hedgerow.sync.revisions import (
    delete_owner_documents,
    increment_revision,
    insert_documents,
    replace_documents,
)

GEOMETRY_ADAPTER: TypeAdapter[Geometry] = TypeAdapter(Geometry)


def load_point(session: Session, record: PointRecord) -> Point:
    field_records = session.scalars(
        select(PointFieldRecord)
        .where(PointFieldRecord.point_id == record.id)
        .order_by(PointFieldRecord.position)
    ).all()
    return Point(
        id=record.id,
        owner_id=record.owner_id,
        kind=record.kind,
        name=record.name,
        geometry=GEOMETRY_ADAPTER.validate_json(record.geometry_json),
        area_m2=record.area_m2,
        version=record.version,
        created_at=record.created_at,
        updated_at=record.updated_at,
        fields=[PointField.model_validate(field_record) for field_record in field_records],
    )


def insert_points(session: Session, owner_id: UUID, points: Sequence[Point]) -> None:
    """Insert any number of `build_point` results in one revision."""
    if not points:
        return
    revision = increment_revision(session, owner_id)
    # Core `executemany` lets the driver split the rows into statements of about 1 MB.
    rows = [_build_point_row(point, owner_id) for point in points]
    session.connection().execute(insert(PointRecord), rows)
    _insert_fields(session, points)
    insert_documents(session, owner_id, revision, _serialize_points(points))
    record_creations(session, points)
    _publish_change(session, owner_id, {point.id for point in points})


def save_point(session: Session, old_point: Point, point: Point, author_id: UUID) -> None:
    revision = increment_revision(session, point.owner_id)
    row = _build_point_row(point, author_id)
    session.execute(update(PointRecord).where(PointRecord.id == point.id).values(row))
    if point.fields != old_point.fields:
        session.execute(delete(PointFieldRecord).where(PointFieldRecord.point_id == point.id))
        _insert_fields(session, [point])
    replace_documents(session, point.owner_id, revision, _serialize_points([point]))
    record_update(session, old_point, point, author_id)
    _publish_change(session, point.owner_id, {point.id})


def delete_points(session: Session, owner_id: UUID, point_ids: Collection[UUID]) -> None:
    """Delete points of `owner_id` in one revision. Rows that refer to them cascade."""
    if not point_ids:
        return
    revision = increment_revision(session, owner_id)
    _publish_change(session, owner_id, set(point_ids))  # While single-point shares still exist.
    replace_documents(session, owner_id, revision, dict.fromkeys(point_ids))
    # After the documents, as in a save: the opposite lock order deadlocks.
    remove_point_references(session, point_ids)
    session.execute(delete(PointRecord).where(PointRecord.id.in_(point_ids)))


def delete_owner_points(session: Session, owner_id: UUID) -> None:
    """Delete the points of an account that is being deleted, which nobody syncs tombstones from."""
    _publish_change(session, owner_id, point_ids=None)
    delete_owner_documents(session, owner_id)
    is_owned = PointRecord.owner_id == owner_id
    remove_point_references(session, select(PointRecord.id).where(is_owned))
    session.execute(delete(PointRecord).where(is_owned))


def _serialize_points(points: Sequence[Point]) -> dict[UUID, bytes | None]:
    return {point.id: point.model_dump_json().encode() for point in points}


def _build_point_row(point: Point, author_id: UUID) -> dict[str, object]:
    west, south, east, north = compute_bounds(point.geometry)
    return {
        **point.model_dump(by_alias=False, exclude={"geometry", "fields"}),
        "geometry_json": point.geometry.model_dump_json(),
        "west": west,
        "south": south,
        "east": east,
        "north": north,
        "updated_by_id": author_id,
    }


def _insert_fields(session: Session, points: Sequence[Point]) -> None:
    rows = [
        {**field.model_dump(), "point_id": point.id, "position": position}
        for point in points
        for position, field in enumerate(point.fields)
    ]
    if rows:
        session.connection().execute(insert(PointFieldRecord), rows)


def _publish_change(session: Session, owner_id: UUID, point_ids: set[UUID] | None) -> None:
    event = Event(type=EventType.POINTS_CHANGED, owner_id=owner_id)
    publish_event(session, get_audience_ids(session, owner_id, point_ids), event)
