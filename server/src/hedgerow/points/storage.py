"""The only code that writes points. Each write also stores sync JSON and history, and notifies."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, insert, select, update
from sqlalchemy.orm import Session

from hedgerow.access.visibility import get_audience_ids
from hedgerow.events.publisher import publish_event
from hedgerow.events.schemas import Event, EventType
from hedgerow.history.recording import record_creations, record_update
from hedgerow.media.references import remove_point_references
from hedgerow.points.geometry import compute_bounds
from hedgerow.points.models import PointFieldRecord, PointRecord
from hedgerow.points.schemas import Point
from hedgerow.sync.revisions import (
    delete_owner_documents,
    increment_revision,
    insert_documents,
    read_document,
    replace_documents,
)

# With a longer list of ids MySQL scans the table, and waits for other owners' row locks.
DELETE_BATCH_SIZE = 500

INSERT_POINTS = insert(PointRecord)
UPDATE_POINT = update(PointRecord).where(PointRecord.id == bindparam("point_id"))
DELETE_POINTS = delete(PointRecord).where(PointRecord.id.in_(bindparam("point_ids")))
INSERT_FIELDS = insert(PointFieldRecord)
DELETE_FIELDS = delete(PointFieldRecord).where(PointFieldRecord.point_id == bindparam("point_id"))


def load_point(session: Session, point_id: UUID) -> Point:
    return Point.model_validate_json(read_document(session, point_id))


def insert_points(session: Session, owner_id: UUID, points: Sequence[Point]) -> None:
    """Insert any number of `build_point` results in one revision."""
    if not points:
        return
    revision = increment_revision(session, owner_id)
    # Core `executemany` lets the driver split the rows into statements of about 1 MB.
    rows = [_build_point_row(point, owner_id) for point in points]
    session.connection().execute(INSERT_POINTS, rows)
    _insert_fields(session, points)
    documents = {point.id: _serialize_point(point) for point in points}
    insert_documents(session, owner_id, revision, documents)
    record_creations(session, points)
    _publish_change(session, owner_id, {point.id for point in points})


def save_point(session: Session, old_point: Point, point: Point, author_id: UUID) -> None:
    revision = increment_revision(session, point.owner_id)
    row = _build_point_row(point, author_id)
    session.connection().execute(UPDATE_POINT, {"point_id": point.id, **row})
    if point.fields != old_point.fields:
        session.connection().execute(DELETE_FIELDS, {"point_id": point.id})
        _insert_fields(session, [point])
    replace_documents(session, revision, [point.id], _serialize_point(point))
    record_update(session, old_point, point, author_id)
    _publish_change(session, point.owner_id, {point.id})


def delete_points(session: Session, owner_id: UUID, point_ids: Collection[UUID]) -> None:
    """Delete points of `owner_id` in one revision. Rows that refer to them cascade."""
    if not point_ids:
        return
    revision = increment_revision(session, owner_id)
    _publish_change(session, owner_id, set(point_ids))  # While single-point shares still exist.
    batches = _split_into_batches(point_ids)
    for batch_ids in batches:
        replace_documents(session, revision, batch_ids, document=None)
    # After the documents, as in a save: the opposite lock order deadlocks.
    remove_point_references(session, point_ids)
    for batch_ids in batches:
        session.connection().execute(DELETE_POINTS, {"point_ids": batch_ids})


def delete_owner_points(session: Session, owner_id: UUID) -> None:
    """Delete the points of an account that is being deleted, which nobody syncs tombstones from."""
    _publish_change(session, owner_id, point_ids=None)
    delete_owner_documents(session, owner_id)
    is_owned = PointRecord.owner_id == owner_id
    remove_point_references(session, select(PointRecord.id).where(is_owned))
    point_ids = session.scalars(select(PointRecord.id).where(is_owned)).all()
    for batch_ids in _split_into_batches(point_ids):
        session.connection().execute(DELETE_POINTS, {"point_ids": batch_ids})


def _split_into_batches(point_ids: Collection[UUID]) -> list[list[UUID]]:
    # Key order makes the cascades read their tables in order.
    sorted_ids = sorted(point_ids)
    starts = range(0, len(sorted_ids), DELETE_BATCH_SIZE)
    return [sorted_ids[start : start + DELETE_BATCH_SIZE] for start in starts]


def _serialize_point(point: Point) -> bytes:
    return point.model_dump_json().encode()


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
        session.connection().execute(INSERT_FIELDS, rows)


def _publish_change(session: Session, owner_id: UUID, point_ids: set[UUID] | None) -> None:
    event = Event(type=EventType.POINTS_CHANGED, owner_id=owner_id)
    publish_event(session, get_audience_ids(session, owner_id, point_ids), event)
