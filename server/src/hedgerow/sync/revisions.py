"""The write side of delta sync."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.orm import Session

from hedgerow.sync.models import OwnerRevisionRecord, PointDocumentRecord

# Each point's JSON, or None for a tombstone.
Documents = Mapping[UUID, bytes | None]


def lock_owners(session: Session, *owner_ids: UUID) -> None:
    """Serialise changes to these owners' points and sharing. Take this lock before any other."""
    session.execute(
        select(OwnerRevisionRecord.owner_id)
        .where(OwnerRevisionRecord.owner_id.in_(owner_ids))
        .order_by(OwnerRevisionRecord.owner_id)
        .with_for_update()
    )


def increment_revision(session: Session, owner_id: UUID) -> int:
    """Return the next revision. The row lock makes an owner's revisions commit in order."""
    is_owner = OwnerRevisionRecord.owner_id == owner_id
    session.execute(
        update(OwnerRevisionRecord)
        .where(is_owner)
        .values(revision=OwnerRevisionRecord.revision + 1)
    )
    return session.execute(select(OwnerRevisionRecord.revision).where(is_owner)).scalar_one()


def insert_documents(session: Session, owner_id: UUID, revision: int, documents: Documents) -> None:
    rows = [
        {
            "owner_id": owner_id,
            "revision": revision,
            "point_id": point_id,
            "size_bytes": len(document or b""),
            "document": document,
        }
        for point_id, document in documents.items()
    ]
    session.connection().execute(insert(PointDocumentRecord), rows)


def replace_documents(
    session: Session, owner_id: UUID, revision: int, documents: Documents
) -> None:
    session.execute(delete(PointDocumentRecord).where(PointDocumentRecord.point_id.in_(documents)))
    insert_documents(session, owner_id, revision, documents)


def delete_owner_documents(session: Session, owner_id: UUID) -> None:
    session.execute(delete(PointDocumentRecord).where(PointDocumentRecord.owner_id == owner_id))
