"""The two jobs of an import: reading the file, and creating its points."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, insert, or_, select
from sqlalchemy.orm import Session, undefer

from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.imports import files
from hedgerow.imports.media_links import drop_unusable_media, link_media
from hedgerow.imports.models import ImportedPointRecord, ImportRecord
from hedgerow.imports.sandbox import run_converter
from hedgerow.imports.schemas import ImportOptions, ImportReport, ImportStatus
from hedgerow.imports.staging import build_point_create, read_feature_batches
from hedgerow.points.changes import build_point
from hedgerow.points.storage import insert_points
from hedgerow.sync.revisions import lock_owners

# Longer than the converter's timeout, so that only a dead worker loses its lease.
LEASE_DURATION = timedelta(minutes=5)


def build_pending_condition() -> ColumnElement[bool]:
    """Match the imports whose job no running worker has taken."""
    expiry = get_current_time() - LEASE_DURATION
    return and_(
        ImportRecord.status == ImportStatus.PROCESSING,
        or_(ImportRecord.leased_at.is_(None), ImportRecord.leased_at < expiry),
    )


def lease_job(resources: Resources, import_id: UUID) -> ImportRecord | None:
    with resources.begin_session() as session:
        record = session.scalar(
            select(ImportRecord)
            .where(ImportRecord.id == import_id, build_pending_condition())
            .options(undefer(ImportRecord.report_json))
            .with_for_update()
        )
        if record:
            record.leased_at = get_current_time()
            record.attempt_count += 1
        return record


def read_upload(resources: Resources, job: ImportRecord) -> None:
    report = run_converter(
        files.get_upload_path(resources.settings, job.id),
        job.file_name,
        ImportOptions.model_validate_json(job.options_json),
        files.get_features_path(resources.settings, job.id),
    )
    save_report(resources, job, report)


def save_report(resources: Resources, job: ImportRecord, report: ImportReport) -> None:
    with resources.begin_session() as session:
        if record := _lock_leased_record(session, job):
            record.report_json = report.model_dump_json()
            record.point_count = report.area_count + report.spot_count
            record.status = ImportStatus.NEEDS_INPUT if report.question else ImportStatus.READY
            if report.failure:
                record.status = ImportStatus.FAILED
                files.delete_files_after_commit(session, job.id)


def create_points(resources: Resources, job: ImportRecord) -> None:
    """Create every staged point in one transaction."""
    report = ImportReport.model_validate_json(job.report_json)
    features_path = files.get_features_path(resources.settings, job.id)
    created_at = get_current_time()
    with resources.begin_session() as session:
        lock_owners(session, job.owner_id)
        record = _lock_leased_record(session, job)
        if record is None:
            return
        for features in read_feature_batches(features_path):
            bodies = [build_point_create(feature, report.name_column) for feature in features]
            points = [build_point(job.owner_id, body, created_at) for body in bodies]
            drop_unusable_media(session, job.owner_id, points)
            insert_points(session, job.owner_id, points)
            link_media(session, job.owner_id, points)
            links = [{"import_id": job.id, "point_id": point.id} for point in points]
            session.connection().execute(insert(ImportedPointRecord), links)
        # Only the preview needs the file's content.
        report.outlines, report.columns = [], []
        record.report_json = report.model_dump_json()
        record.status = ImportStatus.COMMITTED
        files.delete_files_after_commit(session, job.id)


def _lock_leased_record(session: Session, job: ImportRecord) -> ImportRecord | None:
    """Return None when the import was discarded, or another worker has taken it over."""
    return session.scalar(
        select(ImportRecord)
        .where(
            ImportRecord.id == job.id,
            ImportRecord.status == ImportStatus.PROCESSING,
            ImportRecord.leased_at == job.leased_at,
        )
        .with_for_update()
    )
