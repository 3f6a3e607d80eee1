"""The write side of delta sync."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select, update
from sqlalchemy.orm import Session

from hedgerow.points.errors import PointNotFoundError
from hedgerow.points.models import PointRecord
from hedgerow.sync.models import OwnerRevisionRecord, PointDocumentRecord

POINT_OWNER_ID = select(PointRecord.owner_id).where(PointRecord.id == bindparam("point_id"))
LOCK_POINT_OWNER = (
    select(OwnerRevisionRecord.owner_id)
    .where(OwnerRevisionRecord.owner_id == POINT_OWNER_ID.scalar_subquery())
    .with_for_update()
)
# LAST_INSERT_ID(value) returns the value to the client as `lastrowid`; MySQL has no RETURNING.
INCREMENT_REVISION = (
    update(OwnerRevisionRecord)
    .where(OwnerRevisionRecord.owner_id == bindparam("id"))
    .values(revision=func.last_insert_id(OwnerRevisionRecord.revision + 1))
)
SELECT_DOCUMENT = select(PointDocumentRecord.document).where(
    PointDocumentRecord.point_id == bindparam("point_id")
)
INSERT_DOCUMENTS = insert(PointDocumentRecord)
UPDATE_DOCUMENTS = update(PointDocumentRecord).where(
    PointDocumentRecord.point_id.in_(bindparam("point_ids"))
)


def lock_owners(session: Session, *owner_ids: UUID) -> None:
    """Serialise changes to these owners' points and sharing. Take this lock before any other."""
    session.execute(
        select(OwnerRevisionRecord.owner_id)
        .where(OwnerRevisionRecord.owner_id.in_(owner_ids))
        .order_by(OwnerRevisionRecord.owner_id)
        .with_for_update()
    )


def lock_point_owner(session: Session, point_id: UUID) -> None:
    """Take the lock of `lock_owners` for the point's owner, or raise 404."""
    if session.connection().scalar(LOCK_POINT_OWNER, {"point_id": point_id}) is None:
        raise PointNotFoundError(point_id)


def increment_revision(session: Session, owner_id: UUID) -> int:
    """Return the next revision. The row lock makes an owner's revisions commit in order."""
    return session.connection().execute(INCREMENT_REVISION, {"id": owner_id}).lastrowid


def read_document(session: Session, point_id: UUID) -> bytes:
    document = session.connection().scalar(SELECT_DOCUMENT, {"point_id": point_id})
    if document is None:
        raise PointNotFoundError(point_id)
    return document


def insert_documents(
    session: Session, owner_id: UUID, revision: int, documents: Mapping[UUID, bytes]
) -> None:
    rows = [
        {"owner_id": owner_id, "point_id": point_id, **_build_document_values(revision, document)}
        for point_id, document in documents.items()
    ]
    session.connection().execute(INSERT_DOCUMENTS, rows)


def replace_documents(
    session: Session, revision: int, point_ids: Collection[UUID], document: bytes | None
) -> None:
    """Move the points to `revision`. A `document` of None makes them tombstones."""
    parameters = {"point_ids": list(point_ids), **_build_document_values(revision, document)}
    session.connection().execute(UPDATE_DOCUMENTS, parameters)


def delete_owner_documents(session: Session, owner_id: UUID) -> None:
    session.execute(delete(PointDocumentRecord).where(PointDocumentRecord.owner_id == owner_id))


def _build_document_values(revision: int, document: bytes | None) -> dict[str, object]:
    return {"revision": revision, "size_bytes": len(document or b""), "document": document}
