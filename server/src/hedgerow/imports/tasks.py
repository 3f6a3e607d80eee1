import logging
import time
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from hedgerow.core.database import TRANSIENT_DATABASE_ERRORS
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.core.tasks import enqueue_task
from hedgerow.imports import jobs
from hedgerow.imports.files import get_imports_directory
from hedgerow.imports.models import ImportRecord
from hedgerow.imports.schemas import UNFINISHED_STATUSES, FailureCode, ImportReport, ImportStatus

logger = logging.getLogger(__name__)

# A job that kills its worker is not retried indefinitely.
MAX_ATTEMPT_COUNT = 3
UNCOMMITTED_LIFETIME = timedelta(hours=24)
# A new file exists shortly before its row is committed.
ORPHAN_GRACE_SECONDS = 60


def process_import(resources: Resources, import_id: UUID) -> None:
    job = jobs.lease_job(resources, import_id)
    if job is None:
        return
    failure_report = ImportReport(failure=FailureCode.INTERNAL_ERROR)
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        jobs.save_report(resources, job, failure_report)
        return
    run_job = jobs.create_points if job.is_confirmed else jobs.read_upload
    try:
        run_job(resources, job)
    except TRANSIENT_DATABASE_ERRORS:
        raise  # The job is resumed when its lease expires.
    except Exception:
        logger.exception("Import %s failed.", import_id)
        jobs.save_report(resources, job, failure_report)


def resume_pending_imports(resources: Resources) -> None:
    """Queue the jobs whose message was lost while Redis was down, or whose worker died."""
    with resources.begin_session() as session:
        pending_ids = select(ImportRecord.id).where(jobs.build_pending_condition())
        for import_id in session.scalars(pending_ids):
            enqueue_task(session, process_import, import_id)


def delete_expired_imports(resources: Resources) -> None:
    """Delete abandoned imports, then every file without an unfinished import."""
    with resources.begin_session() as session:
        session.execute(
            delete(ImportRecord).where(
                ImportRecord.status.not_in([ImportStatus.COMMITTED, ImportStatus.PROCESSING]),
                ImportRecord.created_at < get_current_time() - UNCOMMITTED_LIFETIME,
            )
        )
        unfinished = select(ImportRecord.id).where(ImportRecord.status.in_(UNFINISHED_STATUSES))
        unfinished_ids = {str(import_id) for import_id in session.scalars(unfinished)}
    for path in get_imports_directory(resources.settings).glob("*"):
        if path.stem not in unfinished_ids:
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < time.time() - ORPHAN_GRACE_SECONDS:
                    path.unlink()
