"""Creates with client-generated ids: a retry finds its resource, and any other reuse is 409."""

import hashlib
from typing import TypeVar
from uuid import UUID

from sqlalchemy import String, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from hedgerow.core.errors import IdConflictError
from hedgerow.core.orm import Base

RecordT = TypeVar("RecordT", bound=Base)


class ClaimedIdRecord(Base):
    """Outlives the resource, so that a late retry cannot recreate what was deleted."""

    __tablename__ = "claimed_ids"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[str] = mapped_column(String(64))


INSERT_CLAIM = insert(ClaimedIdRecord).prefix_with("IGNORE")


def claim_id(
    session: Session, model: type[RecordT], resource_id: UUID, user_id: UUID, content: str
) -> RecordT | None:
    """Return the record that this same request already created, or None if the id is now ours.

    `content` identifies the request: usually `body.model_dump_json()`. A concurrent request with
    the same id waits here until the first one has committed.
    """
    request_hash = hashlib.sha256(f"{model.__tablename__}:{user_id}:{content}".encode()).hexdigest()
    claim = {"id": resource_id, "request_hash": request_hash}
    if session.connection().execute(INSERT_CLAIM, claim).rowcount == 1:
        return None

    record = session.get(model, resource_id)
    claimed_hash = select(ClaimedIdRecord.request_hash).where(ClaimedIdRecord.id == resource_id)
    if record is None or session.scalar(claimed_hash) != request_hash:
        raise IdConflictError(f"id {resource_id} is already used.")
    return record
