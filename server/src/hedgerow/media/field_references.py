from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from hedgerow.media.models import HolderType
from hedgerow.media.references import MediaHolder, MediaSelection, replace_references
from hedgerow.media.schemas import MediaKind
from hedgerow.points.schemas import Point, PointField


def replace_field_references(
    session: Session, user_id: UUID, point: Point, sent_fields: Sequence[PointField]
) -> None:
    """Refer to the media in the saved `point`'s values. Errors name indexes of `sent_fields`."""
    error_paths = {field.id: f"fields.{index}.value" for index, field in enumerate(sent_fields)}
    selections = [
        MediaSelection(
            error_path=error_paths.get(field.id, "fields"),
            media_ids=[UUID(media_id) for media_id in field.value],
            allowed_kinds=[MediaKind(field.type)],
        )
        for field in point.fields
        if isinstance(field.value, list)
    ]
    holder = MediaHolder(HolderType.POINT, point.id, point_id=point.id)
    replace_references(session, user_id, holder, selections)
