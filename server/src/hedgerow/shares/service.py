from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, or_, select
from sqlalchemy.orm import Session, joinedload

from hedgerow.access.roles import Role, ShareRole
from hedgerow.access.visibility import require_point
from hedgerow.core.errors import NotFoundError, ValidationFailedError
from hedgerow.core.idempotency import claim_id
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.events.publisher import publish_event
from hedgerow.events.schemas import Event, EventType
from hedgerow.friendships.queries import are_friends
from hedgerow.groups.models import GroupRecord
from hedgerow.groups.queries import get_member_ids
from hedgerow.shares.models import ShareRecord
from hedgerow.shares.schemas import Share, ShareCreate, SharePage
from hedgerow.sync.revisions import lock_owners


def list_shares(
    session: Session, user_id: UUID, point_id: UUID | None, page: PageRequest
) -> SharePage:
    statement = _select_shares(user_id)
    if point_id:
        require_point(session, user_id, point_id, Role.OWNER)
        statement = statement.where(
            or_(ShareRecord.point_id.is_(None), ShareRecord.point_id == point_id)
        )
    rows, next_cursor = fetch_page(
        session, statement, page, [ShareRecord.created_at, ShareRecord.id]
    )
    items = [Share.model_validate(share) for (share,) in rows]
    return SharePage(items=items, next_cursor=next_cursor)


def list_direct_shares(session: Session, owner_id: UUID, grantee_id: UUID) -> Sequence[ShareRecord]:
    statement = _select_shares(owner_id).where(ShareRecord.grantee_user_id == grantee_id)
    return session.scalars(statement.order_by(ShareRecord.created_at)).all()


def create_share(session: Session, user_id: UUID, body: ShareCreate) -> ShareRecord:
    lock_owners(session, user_id)
    if not claim_id(session, ShareRecord, body.id, user_id, body.model_dump_json()):
        if body.point_id:
            require_point(session, user_id, body.point_id, Role.OWNER)
        _check_grantee(session, user_id, body)
        scope = {
            "owner_id": user_id,
            "grantee_user_id": body.grantee_user_id,
            "grantee_group_id": body.grantee_group_id,
            "point_id": body.point_id,
        }
        session.execute(delete(ShareRecord).filter_by(**scope))
        share = ShareRecord(id=body.id, role=body.role, **scope)
        session.add(share)
        _publish_change(session, share)
    return _require_share(session, user_id, body.id)


def change_role(session: Session, user_id: UUID, share_id: UUID, role: ShareRole) -> ShareRecord:
    lock_owners(session, user_id)
    share = _require_share(session, user_id, share_id)
    share.role = role
    _publish_change(session, share)
    return share


def delete_share(session: Session, user_id: UUID, share_id: UUID) -> None:
    lock_owners(session, user_id)
    remove_share(session, _require_share(session, user_id, share_id))


def remove_share(session: Session, share: ShareRecord) -> None:
    _publish_change(session, share)
    session.delete(share)


def publish_share_change(session: Session, owner_id: UUID, grantee_ids: set[UUID]) -> None:
    event = Event(type=EventType.SHARES_CHANGED, owner_id=owner_id)
    publish_event(session, {owner_id, *grantee_ids}, event)


def _select_shares(owner_id: UUID) -> Select[ShareRecord]:
    return (
        select(ShareRecord)
        .where(ShareRecord.owner_id == owner_id)
        .options(
            joinedload(ShareRecord.grantee_user),
            joinedload(ShareRecord.grantee_group),
            joinedload(ShareRecord.point),
        )
        .execution_options(populate_existing=True)
    )


def _require_share(session: Session, owner_id: UUID, share_id: UUID) -> ShareRecord:
    share = session.scalar(_select_shares(owner_id).where(ShareRecord.id == share_id))
    if share is None:
        raise NotFoundError(f"Share {share_id} does not exist.")
    return share


def _check_grantee(session: Session, owner_id: UUID, body: ShareCreate) -> None:
    if body.grantee_user_id and not body.grantee_group_id:
        if not are_friends(session, owner_id, body.grantee_user_id):
            raise ValidationFailedError({"granteeUserId": "You can share only with friends."})
    elif body.grantee_group_id and not body.grantee_user_id:
        group = session.get(GroupRecord, body.grantee_group_id)
        if group is None or group.owner_id != owner_id:
            raise ValidationFailedError({"granteeGroupId": "Choose one of your own groups."})
    else:
        raise ValidationFailedError({"granteeUserId": "Choose either a friend or a group."})


def _publish_change(session: Session, share: ShareRecord) -> None:
    grantee_ids = {share.grantee_user_id} if share.grantee_user_id else set()
    if share.grantee_group_id:
        grantee_ids = get_member_ids(session, share.grantee_group_id)
    publish_share_change(session, share.owner_id, grantee_ids)
