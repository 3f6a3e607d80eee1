"""An export names media by id. An import links only what the importing user uploaded."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hedgerow.media.field_references import replace_field_references
from hedgerow.media.models import MediaRecord
from hedgerow.points.schemas import Point, PointField


def drop_unusable_media(session: Session, user_id: UUID, points: Sequence[Point]) -> None:
    """Remove from the points' values every id that `POST /points` would refuse."""
    media_fields = [item for point in points for item in _iterate_media_fields(point)]
    if not media_fields:
        return
    file_ids = {UUID(media_id) for _, media_ids in media_fields for media_id in media_ids}
    rows = session.execute(
        select(MediaRecord.id, MediaRecord.kind)
        .where(MediaRecord.id.in_(file_ids), MediaRecord.owner_id == user_id)
        .order_by(MediaRecord.id)
        .with_for_update()
    )
    kinds = {str(media_id): str(kind) for media_id, kind in rows}
    for field, media_ids in media_fields:
        field.value = [item for item in media_ids if kinds.get(item) == field.type] or None


def link_media(session: Session, user_id: UUID, points: Sequence[Point]) -> None:
    for point in points:
        if any(_iterate_media_fields(point)):
            replace_field_references(session, user_id, point, point.fields)


def _iterate_media_fields(point: Point) -> Iterator[tuple[PointField, list[str]]]:
    for field in point.fields:
        if isinstance(field.value, list):
            yield field, field.value
