from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, undefer

from hedgerow.core.errors import (
    NotFoundError,
    RateLimitedError,
    StateConflictError,
    ValidationFailedError,
)
from hedgerow.core.idempotency import claim_id
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.core.resources import Resources
from hedgerow.core.tasks import enqueue_task
from hedgerow.core.uploads import Upload
from hedgerow.imports import files
from hedgerow.imports.models import ImportRecord
from hedgerow.imports.schemas import (
    UNFINISHED_STATUSES,
    ImportCommit,
    ImportDetail,
    ImportOptions,
    ImportReport,
    ImportStatus,
    ImportSummary,
    ImportSummaryPage,
)
from hedgerow.imports.tasks import process_import

MAX_UNFINISHED_COUNT = 30


def create_import(resources: Resources, user_id: UUID, upload: Upload) -> ImportDetail:
    """Take over the uploaded file, and queue its reading."""
    content = f"{upload.sha256}:{upload.file_name}"
    with resources.begin_session() as session:
        if claim_id(session, ImportRecord, upload.id, user_id, content) is None:
            _check_unfinished_count(session, user_id)
            files.get_imports_directory(resources.settings).mkdir(exist_ok=True)
            upload.path.replace(files.get_upload_path(resources.settings, upload.id))
            record = ImportRecord(id=upload.id, owner_id=user_id, file_name=upload.file_name)
            session.add(record)
            _queue_job(session, record)
        return get_import(session, user_id, upload.id)


def get_import(session: Session, user_id: UUID, import_id: UUID) -> ImportDetail:
    return _build_detail(require_import(session, user_id, import_id))


def list_imports(session: Session, user_id: UUID, page: PageRequest) -> ImportSummaryPage:
    statement = select(ImportRecord).where(ImportRecord.owner_id == user_id)
    sort_columns = [ImportRecord.created_at, ImportRecord.id]
    rows, next_cursor = fetch_page(session, statement, page, sort_columns, descending=True)
    items = [ImportSummary.model_validate(record) for (record,) in rows]
    return ImportSummaryPage(items=items, next_cursor=next_cursor)


def replace_options(
    session: Session, user_id: UUID, import_id: UUID, options: ImportOptions
) -> ImportDetail:
    record = require_import(session, user_id, import_id, is_locked=True)
    is_retry = record.status == ImportStatus.PROCESSING and options == _load_options(record)
    if not is_retry:
        require_status(record, ImportStatus.NEEDS_INPUT, ImportStatus.READY)
        record.options_json, record.report_json = options.model_dump_json(), "{}"
        _queue_job(session, record)
    return _build_detail(record)


def commit_import(
    session: Session, user_id: UUID, import_id: UUID, body: ImportCommit
) -> ImportDetail:
    # A retry must not wait for the lock, which the running commit holds.
    record = require_import(session, user_id, import_id)
    if not record.is_confirmed:
        record = require_import(session, user_id, import_id, is_locked=True)
    if not record.is_confirmed:
        require_status(record, ImportStatus.READY)
        if "name_column" in body.model_fields_set:
            _set_name_column(record, body.name_column)
        record.is_confirmed = True
        _queue_job(session, record)
    return _build_detail(record)


def discard_import(session: Session, user_id: UUID, import_id: UUID) -> None:
    record = require_import(session, user_id, import_id, is_locked=True)
    if record.is_confirmed:
        require_status(record, ImportStatus.FAILED)
    session.delete(record)
    files.delete_files_after_commit(session, import_id)


def remove_user_import_files(session: Session, user_id: UUID) -> None:
    """Call before deleting the account, whose imports go by cascade."""
    for import_id in session.scalars(_select_unfinished_ids(user_id)):
        files.delete_files_after_commit(session, import_id)


def require_import(
    session: Session, user_id: UUID, import_id: UUID, *, is_locked: bool = False
) -> ImportRecord:
    statement = (
        select(ImportRecord)
        .where(ImportRecord.id == import_id, ImportRecord.owner_id == user_id)
        .options(undefer(ImportRecord.report_json))
        .execution_options(populate_existing=True)
    )
    record = session.scalar(statement.with_for_update() if is_locked else statement)
    if record is None:
        raise NotFoundError(f"Import {import_id} does not exist.")
    return record


def require_status(record: ImportRecord, *statuses: ImportStatus) -> None:
    if record.status not in statuses:
        raise StateConflictError(f"status is {record.status}; expected {' or '.join(statuses)}.")


def _select_unfinished_ids(user_id: UUID) -> Select[UUID]:
    return select(ImportRecord.id).where(
        ImportRecord.owner_id == user_id, ImportRecord.status.in_(UNFINISHED_STATUSES)
    )


def _check_unfinished_count(session: Session, user_id: UUID) -> None:
    if len(session.scalars(_select_unfinished_ids(user_id)).all()) >= MAX_UNFINISHED_COUNT:
        raise RateLimitedError(f"A user can have {MAX_UNFINISHED_COUNT} unfinished imports.")


def _set_name_column(record: ImportRecord, name_column: str | None) -> None:
    report = ImportReport.model_validate_json(record.report_json)
    if name_column not in [None, report.name_column, *(item.label for item in report.columns)]:
        raise ValidationFailedError({"nameColumn": "The file has no such column."})
    report.name_column = name_column
    record.report_json = report.model_dump_json()


def _queue_job(session: Session, record: ImportRecord) -> None:
    record.status, record.leased_at, record.attempt_count = ImportStatus.PROCESSING, None, 0
    enqueue_task(session, process_import, record.id)


def _load_options(record: ImportRecord) -> ImportOptions:
    return ImportOptions.model_validate_json(record.options_json)


def _build_detail(record: ImportRecord) -> ImportDetail:
    report = ImportReport.model_validate_json(record.report_json)
    if record.status != ImportStatus.READY:
        report.outlines = []  # The other statuses are polled.
    summary = ImportSummary.model_validate(record)
    return ImportDetail(**dict(summary), **dict(report), options=_load_options(record))
