from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from hedgerow.access.roles import Role
from hedgerow.access.visibility import require_point
from hedgerow.core.errors import IdConflictError, VersionConflictError
from hedgerow.core.idempotency import claim_id
from hedgerow.core.orm import get_current_time
from hedgerow.media.field_references import replace_field_references
from hedgerow.points import storage
from hedgerow.points.changes import apply_update, build_point
from hedgerow.points.models import PointRecord
from hedgerow.points.schemas import PointCreate, PointUpdate
from hedgerow.sync.models import PointDocumentRecord
from hedgerow.sync.revisions import lock_owners


def create_point(session: Session, user_id: UUID, body: PointCreate) -> None:
    point = build_point(user_id, body, get_current_time())
    if claim_id(session, PointRecord, body.id, user_id, body.model_dump_json()):
        return
    # A point with a server-generated id has no claim, but leaves a tombstone.
    if session.scalar(select(exists().where(PointDocumentRecord.point_id == body.id))):
        raise IdConflictError(f"id {body.id} is already used.")
    storage.insert_points(session, user_id, [point])
    replace_field_references(session, user_id, point, body.fields)


def update_point(session: Session, user_id: UUID, point_id: UUID, body: PointUpdate) -> None:
    record = lock_point(session, user_id, point_id, Role.OWNER if body.geometry else Role.EDITOR)
    if body.version != record.version:
        raise VersionConflictError(
            f"version is {body.version}; the stored one is {record.version}."
        )
    old_point = storage.load_point(session, record)
    point = apply_update(old_point, body, get_current_time())
    storage.save_point(session, old_point, point, user_id)
    replace_field_references(session, user_id, point, body.fields)


def delete_point(session: Session, user_id: UUID, point_id: UUID) -> None:
    record = lock_point(session, user_id, point_id, Role.OWNER)
    storage.delete_points(session, record.owner_id, [point_id])


def lock_point(session: Session, user_id: UUID, point_id: UUID, minimum_role: Role) -> PointRecord:
    """Return the point, which nobody else can change, delete or unshare until the commit."""
    record, _ = require_point(session, user_id, point_id, minimum_role)
    lock_owners(session, record.owner_id)
    # The point or the role may have changed while this transaction waited for the lock.
    record, _ = require_point(session, user_id, point_id, minimum_role)
    return record
