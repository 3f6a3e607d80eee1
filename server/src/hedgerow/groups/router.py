from uuid import UUID

from fastapi import APIRouter

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.groups import queries, service
from hedgerow.groups.schemas import Group, GroupCreate, GroupPage, GroupUpdate

router = APIRouter(prefix="/groups", tags=["groups"])


@router.get("")
def list_groups(session: DatabaseSession, user_id: CurrentUserId, page: PageQuery) -> GroupPage:
    """List the groups that the caller owns or belongs to, oldest first."""
    return queries.list_groups(session, user_id, page)


@router.post("", status_code=201)
def create_group(session: DatabaseSession, user_id: CurrentUserId, body: GroupCreate) -> Group:
    service.create_group(session, user_id, body)
    return queries.get_group(session, user_id, body.id)


@router.get("/{group_id}")
def get_group(session: DatabaseSession, user_id: CurrentUserId, group_id: UUID) -> Group:
    return queries.get_group(session, user_id, group_id)


@router.patch("/{group_id}")
def rename_group(
    session: DatabaseSession, user_id: CurrentUserId, group_id: UUID, body: GroupUpdate
) -> Group:
    service.rename_group(session, user_id, group_id, body.name)
    return queries.get_group(session, user_id, group_id)


@router.delete("/{group_id}", status_code=204)
def delete_group(session: DatabaseSession, user_id: CurrentUserId, group_id: UUID) -> None:
    service.delete_group(session, user_id, group_id)


@router.put("/{group_id}/members/{member_id}", status_code=204)
def add_group_member(
    session: DatabaseSession, user_id: CurrentUserId, group_id: UUID, member_id: UUID
) -> None:
    service.add_member(session, user_id, group_id, member_id)


@router.delete("/{group_id}/members/{member_id}", status_code=204)
def remove_group_member(
    session: DatabaseSession, user_id: CurrentUserId, group_id: UUID, member_id: UUID
) -> None:
    """Remove a member, or leave the group when `member_id` is the caller."""
    service.remove_member(session, user_id, group_id, member_id)
