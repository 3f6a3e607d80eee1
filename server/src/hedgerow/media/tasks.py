from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.core.tasks import enqueue_task
from hedgerow.media.limits import UNREFERENCED_LIFETIME
from hedgerow.media.models import MediaRecord, StorageRemovalRecord
from hedgerow.media.references import IS_REFERENCED, delete_unreferenced_media
from hedgerow.media.storage import complete_removal
from hedgerow.media.thumbnails import write_thumbnails

THUMBNAIL_QUEUE_DELAY = timedelta(minutes=1)


def create_thumbnails(resources: Resources, media_id: UUID) -> None:
    with resources.begin_session() as session:
        media = session.get(MediaRecord, media_id)
    if media is None or not media.is_thumbnail_pending:
        return
    write_thumbnails(resources, media)
    with resources.begin_session() as session:
        session.execute(
            update(MediaRecord).where(MediaRecord.id == media_id).values(is_thumbnail_pending=False)
        )


def enqueue_pending_thumbnails(resources: Resources) -> None:
    """Repeat the messages that were lost while Redis was down."""
    statement = select(MediaRecord.id).where(
        MediaRecord.is_thumbnail_pending,
        MediaRecord.created_at < get_current_time() - THUMBNAIL_QUEUE_DELAY,
    )
    with resources.begin_session() as session:
        for media_id in session.scalars(statement):
            enqueue_task(session, create_thumbnails, media_id)


def delete_expired_media(resources: Resources) -> None:
    """Delete uploads that nothing has referenced in time, and complete interrupted removals."""
    now = get_current_time()
    expired_ids = select(MediaRecord.id).where(
        ~IS_REFERENCED, MediaRecord.created_at < now - UNREFERENCED_LIFETIME
    )
    due_keys = select(StorageRemovalRecord.storage_key).where(StorageRemovalRecord.due_at <= now)
    with resources.begin_session() as session:
        delete_unreferenced_media(session, session.scalars(expired_ids).all())
        storage_keys = session.scalars(due_keys).all()
    for storage_key in storage_keys:
        complete_removal(resources, storage_key)
