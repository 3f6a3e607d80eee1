from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.shares import service
from hedgerow.shares.schemas import Share, ShareCreate, SharePage, ShareUpdate

router = APIRouter(prefix="/shares", tags=["shares"])


@router.get("")
def list_shares(
    session: DatabaseSession,
    user_id: CurrentUserId,
    page: PageQuery,
    point_id: Annotated[UUID | None, Query(alias="pointId")] = None,
) -> SharePage:
    """List the caller's shares, oldest first; with `pointId`, only those that cover that point."""
    return service.list_shares(session, user_id, point_id, page)


@router.post("", status_code=201)
def create_share(session: DatabaseSession, user_id: CurrentUserId, body: ShareCreate) -> Share:
    return Share.model_validate(service.create_share(session, user_id, body))


@router.patch("/{share_id}")
def change_share_role(
    session: DatabaseSession, user_id: CurrentUserId, share_id: UUID, body: ShareUpdate
) -> Share:
    return Share.model_validate(service.change_role(session, user_id, share_id, body.role))


@router.delete("/{share_id}", status_code=204)
def delete_share(session: DatabaseSession, user_id: CurrentUserId, share_id: UUID) -> None:
    service.delete_share(session, user_id, share_id)
