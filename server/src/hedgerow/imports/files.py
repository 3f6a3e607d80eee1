"""Where an import's files are kept until it is committed, fails, is discarded or expires."""

from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from hedgerow.core.database import run_after_commit
from hedgerow.core.resources import get_session_resources
from hedgerow.core.settings import Settings


def get_imports_directory(settings: Settings) -> Path:
    return settings.media_directory / "imports"


def get_upload_path(settings: Settings, import_id: UUID) -> Path:
    return get_imports_directory(settings) / f"{import_id}.upload"


def get_features_path(settings: Settings, import_id: UUID) -> Path:
    return get_imports_directory(settings) / f"{import_id}.jsonl"


def delete_files_after_commit(session: Session, import_id: UUID) -> None:
    settings = get_session_resources(session).settings
    run_after_commit(session, lambda: _delete_files(settings, import_id))


def _delete_files(settings: Settings, import_id: UUID) -> None:
    get_upload_path(settings, import_id).unlink(missing_ok=True)
    get_features_path(settings, import_id).unlink(missing_ok=True)
