from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from hedgerow.core.orm import get_current_time
from hedgerow.imports.models import ImportedPointRecord
from hedgerow.imports.schemas import ImportStatus, UndoResult
from hedgerow.imports.service import require_import, require_status
from hedgerow.points.models import PointRecord
from hedgerow.points.storage import delete_points
from hedgerow.posts.models import PostRecord
from hedgerow.sync.revisions import lock_owners

MAX_LISTED_NAMES = 20


def undo_import(session: Session, user_id: UUID, import_id: UUID) -> UndoResult:
    """Delete the imported points that nobody has worked on. A retry deletes nothing more."""
    lock_owners(session, user_id)  # Edits and posts take this lock too.
    record = require_import(session, user_id, import_id, is_locked=True)
    require_status(record, ImportStatus.COMMITTED)
    imported_points = (
        select(PointRecord.id)
        .join(ImportedPointRecord)
        .where(ImportedPointRecord.import_id == import_id)
    )
    if record.undone_at is None:
        has_post = exists().where(PostRecord.point_id == PointRecord.id)
        unused_ids = session.scalars(
            imported_points.where(PointRecord.version == 1, ~has_post)
        ).all()
        delete_points(session, user_id, unused_ids)
        record.undone_at, record.deleted_count = get_current_time(), len(unused_ids)

    kept_points = imported_points.with_only_columns(PointRecord.name).order_by(PointRecord.name)
    kept_names = list(session.scalars(kept_points))
    return UndoResult(
        deleted_count=record.deleted_count,
        kept_count=len(kept_names),
        kept_names=kept_names[:MAX_LISTED_NAMES],
    )
