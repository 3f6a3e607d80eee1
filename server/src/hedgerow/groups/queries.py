from uuid import UUID

from sqlalchemy import Select, and_, select, union
from sqlalchemy.orm import Session, joinedload, selectinload

from hedgerow.core.errors import NotFoundError
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.groups.models import GroupMemberRecord, GroupRecord
from hedgerow.groups.schemas import Group, GroupPage
from hedgerow.shares.models import ShareRecord
from hedgerow.users.schemas import UserSummary


def get_member_ids(session: Session, group_id: UUID) -> set[UUID]:
    statement = select(GroupMemberRecord.user_id).where(GroupMemberRecord.group_id == group_id)
    return set(session.scalars(statement))


def list_groups(session: Session, user_id: UUID, page: PageRequest) -> GroupPage:
    sort_columns = [GroupRecord.created_at, GroupRecord.id]
    rows, next_cursor = fetch_page(session, _select_visible_groups(user_id), page, sort_columns)
    return GroupPage(items=[_build_group(*row) for row in rows], next_cursor=next_cursor)


def get_group(session: Session, user_id: UUID, group_id: UUID) -> Group:
    statement = _select_visible_groups(user_id).where(GroupRecord.id == group_id)
    row = session.execute(statement.execution_options(populate_existing=True)).one_or_none()
    if row is None:
        raise NotFoundError(f"Group {group_id} does not exist.")
    return _build_group(*row)


def _select_visible_groups(user_id: UUID) -> Select[GroupRecord, ShareRecord]:
    """Select the groups that the user owns or belongs to, each with its share of all points."""
    visible_ids = union(
        select(GroupRecord.id).where(GroupRecord.owner_id == user_id),
        select(GroupMemberRecord.group_id).where(GroupMemberRecord.user_id == user_id),
    ).subquery()
    is_group_share = and_(
        ShareRecord.grantee_group_id == GroupRecord.id, ShareRecord.point_id.is_(None)
    )
    return (
        select(GroupRecord, ShareRecord)
        .join_from(GroupRecord, visible_ids, visible_ids.c.id == GroupRecord.id)
        .outerjoin(ShareRecord, is_group_share)
        .options(joinedload(GroupRecord.owner), selectinload(GroupRecord.members))
    )


def _build_group(group: GroupRecord, share: ShareRecord | None) -> Group:
    return Group(
        id=group.id,
        name=group.name,
        owner_id=group.owner_id,
        owner=UserSummary.model_validate(group.owner),
        members=[UserSummary.model_validate(member) for member in group.members],
        role=share.role if share else None,
        share_id=share.id if share else None,
        created_at=group.created_at,
    )
