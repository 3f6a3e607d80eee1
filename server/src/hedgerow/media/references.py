"""Records what refers to media, and deletes media when its last reference goes.

Callers hold the lock of the holder: `lock_point` for values and posts, the user's row for an
avatar. Media rows are locked after it, so that a new reference and a deletion cannot cross.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, exists, select
from sqlalchemy.orm import Session

from hedgerow.core.errors import ValidationFailedError
from hedgerow.media.models import HolderType, MediaRecord, MediaReferenceRecord
from hedgerow.media.schemas import MediaKind
from hedgerow.media.storage import schedule_removals

IS_REFERENCED = exists().where(MediaReferenceRecord.media_id == MediaRecord.id)
HELD_MEDIA = (
    select(MediaReferenceRecord.holder_id, MediaRecord)
    .join(MediaRecord, MediaRecord.id == MediaReferenceRecord.media_id)
    .where(
        MediaReferenceRecord.holder_type == bindparam("holder_type"),
        MediaReferenceRecord.holder_id.in_(bindparam("holder_ids")),
    )
    .order_by(MediaReferenceRecord.position)
)


@dataclass(frozen=True)
class MediaHolder:
    type: HolderType
    id: UUID
    point_id: UUID | None


@dataclass(frozen=True)
class MediaSelection:
    """The ids in one property of a request. Errors are reported at `error_path`."""

    error_path: str
    media_ids: Sequence[UUID]
    allowed_kinds: Collection[MediaKind]


def replace_references(
    session: Session, user_id: UUID, holder: MediaHolder, selections: Sequence[MediaSelection]
) -> None:
    """Make `holder` refer to exactly the selected media, or raise a 422.

    Each must be an upload of `user_id`, or be referenced from the holder's point already.
    """
    is_held = _match_holders(holder.type, [holder.id])
    old_ids = _get_referenced_ids(session, is_held)
    new_ids = dict.fromkeys(media_id for item in selections for media_id in item.media_ids)
    if not old_ids and not new_ids:
        return
    media_by_id = _lock_media(session, old_ids.union(new_ids))
    usable_ids = {media.id for media in media_by_id.values() if media.owner_id == user_id}
    if holder.point_id and not usable_ids.issuperset(new_ids):
        usable_ids |= _get_referenced_ids(session, MediaReferenceRecord.point_id == holder.point_id)
    _check_selections(selections, media_by_id, usable_ids)

    if old_ids:
        session.execute(delete(MediaReferenceRecord).where(is_held))
    session.add_all(
        MediaReferenceRecord(
            holder_type=holder.type,
            holder_id=holder.id,
            media_id=media_id,
            position=position,
            point_id=holder.point_id,
        )
        for position, media_id in enumerate(new_ids)
    )
    delete_unreferenced_media(session, old_ids.difference(new_ids))


def remove_holder_references(
    session: Session, holder_type: HolderType, holder_ids: Collection[UUID]
) -> None:
    _remove_references(session, _match_holders(holder_type, holder_ids))


def remove_point_references(session: Session, point_ids: Collection[UUID] | Select[UUID]) -> None:
    """Remove the references of the points' values and posts, before the points are deleted."""
    _remove_references(session, MediaReferenceRecord.point_id.in_(point_ids))


def remove_user_media(session: Session, user_id: UUID) -> None:
    """Delete the avatar and unreferenced uploads of an account that is being deleted."""
    remove_holder_references(session, HolderType.USER, [user_id])
    own_media_ids = session.scalars(select(MediaRecord.id).where(MediaRecord.owner_id == user_id))
    delete_unreferenced_media(session, own_media_ids.all())


def load_held_media(
    session: Session, holder_type: HolderType, holder_ids: Collection[UUID]
) -> dict[UUID, list[MediaRecord]]:
    """Return each holder's media in order, with one query. Access is the caller's concern."""
    rows = session.execute(HELD_MEDIA, {"holder_type": holder_type, "holder_ids": list(holder_ids)})
    media_by_holder_id = defaultdict(list)
    for holder_id, media in rows:
        media_by_holder_id[holder_id].append(media)
    return media_by_holder_id


def delete_unreferenced_media(session: Session, media_ids: Collection[UUID]) -> None:
    if not media_ids:
        return
    media_by_id = _lock_media(session, media_ids)
    kept_ids = _get_referenced_ids(session, MediaReferenceRecord.media_id.in_(media_ids))
    deleted_ids = media_by_id.keys() - kept_ids
    schedule_removals(session, [media_by_id[media_id].storage_key for media_id in deleted_ids])
    # Synchronising the session would compare each loaded record with each id.
    statement = delete(MediaRecord).where(MediaRecord.id.in_(deleted_ids))
    session.execute(statement.execution_options(synchronize_session=False))


def _remove_references(session: Session, condition: ColumnElement[bool]) -> None:
    if media_ids := _get_referenced_ids(session, condition):
        _lock_media(session, media_ids)
        session.execute(delete(MediaReferenceRecord).where(condition))
        delete_unreferenced_media(session, media_ids)


def _match_holders(holder_type: HolderType, holder_ids: Collection[UUID]) -> ColumnElement[bool]:
    is_of_type = MediaReferenceRecord.holder_type == holder_type
    return is_of_type & MediaReferenceRecord.holder_id.in_(holder_ids)


def _get_referenced_ids(session: Session, condition: ColumnElement[bool]) -> set[UUID]:
    return set(session.scalars(select(MediaReferenceRecord.media_id).where(condition)))


def _lock_media(session: Session, media_ids: Collection[UUID]) -> dict[UUID, MediaRecord]:
    statement = select(MediaRecord).where(MediaRecord.id.in_(media_ids)).order_by(MediaRecord.id)
    return {media.id: media for media in session.scalars(statement.with_for_update())}


def _check_selections(
    selections: Sequence[MediaSelection],
    media_by_id: dict[UUID, MediaRecord],
    usable_ids: set[UUID],
) -> None:
    field_errors = {}
    for selection in selections:
        if not usable_ids.issuperset(selection.media_ids):
            field_errors[selection.error_path] = "A file is no longer available. Add it again."
        elif any(
            media_by_id[media_id].kind not in selection.allowed_kinds
            for media_id in selection.media_ids
        ):
            field_errors[selection.error_path] = "This kind of file can't be added here."
    if field_errors:
        raise ValidationFailedError(field_errors)
