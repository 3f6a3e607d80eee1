"""Each media row owns one directory, which holds the file and its thumbnails."""

import shutil
from collections.abc import Collection, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from hedgerow.core.database import run_after_commit
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources, get_session_resources
from hedgerow.media.models import StorageRemovalRecord
from hedgerow.media.schemas import ThumbnailSize

# Longer than any conversion.
RESERVATION_LIFETIME = timedelta(hours=1)


def get_original_path(resources: Resources, storage_key: UUID) -> Path:
    return _get_directory(resources, storage_key) / "original"


def get_thumbnail_path(resources: Resources, storage_key: UUID, size: ThumbnailSize) -> Path:
    return _get_directory(resources, storage_key) / f"{size}.jpg"


@contextmanager
def reserve_directory(resources: Resources) -> Iterator[UUID]:
    """Yield the key of a new directory, which is removed unless `keep_directory` is committed."""
    storage_key = uuid4()
    with resources.begin_session() as session:
        due_at = get_current_time() + RESERVATION_LIFETIME
        session.add(StorageRemovalRecord(storage_key=storage_key, due_at=due_at))
    try:
        _get_directory(resources, storage_key).mkdir(parents=True)
        yield storage_key
    finally:
        # The row says whether a commit that raised was applied. If the database is unreachable,
        # the periodic task decides later.
        with suppress(SQLAlchemyError):
            complete_removal(resources, storage_key)


def keep_directory(session: Session, storage_key: UUID) -> None:
    session.delete(session.get_one(StorageRemovalRecord, storage_key, with_for_update=True))


def schedule_removals(session: Session, storage_keys: Collection[UUID]) -> None:
    """Remove the directories once the transaction has committed."""
    resources = get_session_resources(session)
    due_at = get_current_time()
    session.add_all(StorageRemovalRecord(storage_key=key, due_at=due_at) for key in storage_keys)

    def remove_directories() -> None:
        for storage_key in storage_keys:
            _remove_directory(resources, storage_key)

    run_after_commit(session, remove_directories)


def complete_removal(resources: Resources, storage_key: UUID) -> None:
    """Remove the directory if its removal is still recorded."""
    statement = delete(StorageRemovalRecord).where(StorageRemovalRecord.storage_key == storage_key)
    with resources.engine.begin() as connection:
        if connection.execute(statement).rowcount:
            _remove_directory(resources, storage_key)


def _get_directory(resources: Resources, storage_key: UUID) -> Path:
    return resources.settings.media_directory / "media" / storage_key.hex[:2] / storage_key.hex


def _remove_directory(resources: Resources, storage_key: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_directory(resources, storage_key))
