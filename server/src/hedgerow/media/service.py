from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from hedgerow.access.visibility import select_visible_point_ids
from hedgerow.core.errors import NotFoundError
from hedgerow.core.idempotency import claim_id
from hedgerow.core.resources import Resources
from hedgerow.core.tasks import enqueue_task
from hedgerow.core.uploads import Upload
from hedgerow.media import storage
from hedgerow.media.conversion import convert_upload
from hedgerow.media.formats import correct_extension
from hedgerow.media.models import HolderType, MediaRecord, MediaReferenceRecord
from hedgerow.media.references import IS_REFERENCED
from hedgerow.media.schemas import MediaKind
from hedgerow.media.tasks import create_thumbnails
from hedgerow.points.models import PointRecord


def create_media(
    resources: Resources, user_id: UUID, upload: Upload, declared_kind: MediaKind | None
) -> MediaRecord:
    """Convert and store `upload`. No connection is held during the conversion."""
    with storage.reserve_directory(resources) as storage_key:
        path = storage.get_original_path(resources, storage_key)
        kind, content = convert_upload(upload, declared_kind, path)
        with resources.begin_session() as session:
            request_content = f"{kind}:{upload.sha256}"
            if existing := claim_id(session, MediaRecord, upload.id, user_id, request_content):
                return existing
            media = MediaRecord(
                id=upload.id,
                owner_id=user_id,
                storage_key=storage_key,
                kind=kind,
                mime=content.format.mime,
                file_name=correct_extension(upload.file_name, content.format),
                size_bytes=path.stat().st_size,
                width=content.width,
                height=content.height,
                duration_sec=content.duration_sec,
                is_thumbnail_pending=kind != MediaKind.FILE,
            )
            session.add(media)
            storage.keep_directory(session, storage_key)
            if media.is_thumbnail_pending:
                enqueue_task(session, create_thumbnails, media.id)
        return media


def find_readable_media(
    session: Session, user_id: UUID, media_ids: Collection[UUID]
) -> list[MediaRecord]:
    """Return those of `media_ids` that the user uploaded or sees a reference to."""
    is_point_visible = (
        select_visible_point_ids(user_id)
        .where(PointRecord.id == MediaReferenceRecord.point_id)
        .exists()
    )
    has_visible_reference = IS_REFERENCED.where(
        or_(MediaReferenceRecord.holder_type == HolderType.USER, is_point_visible)
    )
    statement = select(MediaRecord).where(
        MediaRecord.id.in_(media_ids), or_(MediaRecord.owner_id == user_id, has_visible_reference)
    )
    return list(session.scalars(statement))


def require_media(session: Session, user_id: UUID, media_id: UUID) -> MediaRecord:
    for media in find_readable_media(session, user_id, [media_id]):
        return media
    raise NotFoundError(f"Media {media_id} does not exist.")
