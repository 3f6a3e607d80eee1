from uuid import UUID

from sqlalchemy import bindparam, select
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
from hedgerow.points.schemas import Point, PointCreate, PointUpdate
from hedgerow.sync.models import PointDocumentRecord
from hedgerow.sync.revisions import lock_point_owner

DOCUMENT_EXISTS = select(1).where(PointDocumentRecord.point_id == bindparam("point_id"))


def create_point(session: Session, user_id: UUID, body: PointCreate) -> None:
    point = build_point(user_id, body, get_current_time())
    if claim_id(session, PointRecord, body.id, user_id, body.model_dump_json()):
        return
    # A point with a server-generated id has no claim, but has a document or a tombstone.
    if session.connection().scalar(DOCUMENT_EXISTS, {"point_id": body.id}):
        raise IdConflictError(f"id {body.id} is already used.")
    storage.insert_points(session, user_id, [point])
    if _has_media(point):
        replace_field_references(session, user_id, point, body.fields)


def update_point(session: Session, user_id: UUID, point_id: UUID, body: PointUpdate) -> None:
    lock_point(session, user_id, point_id, Role.OWNER if body.geometry else Role.EDITOR)
    old_point = storage.load_point(session, point_id)
    if body.version != old_point.version:
        raise VersionConflictError(
            f"version is {body.version}; the stored one is {old_point.version}."
        )
    point = apply_update(old_point, body, get_current_time())
    storage.save_point(session, old_point, point, user_id)
    if _has_media(old_point) or _has_media(point):
        replace_field_references(session, user_id, point, body.fields)


def delete_point(session: Session, user_id: UUID, point_id: UUID) -> None:
    owner_id = lock_point(session, user_id, point_id, Role.OWNER)
    storage.delete_points(session, owner_id, [point_id])


def lock_point(session: Session, user_id: UUID, point_id: UUID, minimum_role: Role) -> UUID:
    """Return the owner's id. Nobody else can change, delete or unshare it until the commit."""
    lock_point_owner(session, point_id)
    return require_point(session, user_id, point_id, minimum_role)


def _has_media(point: Point) -> bool:
    return any(isinstance(field.value, list) for field in point.fields)
