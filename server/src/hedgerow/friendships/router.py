from uuid import UUID

from fastapi import APIRouter

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.friendships import service
from hedgerow.friendships.schemas import (
    FriendRemovalImpact,
    Friendship,
    FriendshipCreate,
    FriendshipPage,
    FriendshipUpdate,
)

router = APIRouter(prefix="/friendships", tags=["friendships"])


@router.get("")
def list_friendships(
    session: DatabaseSession, user_id: CurrentUserId, page: PageQuery
) -> FriendshipPage:
    """List friends and pending requests in both directions, by the other person's name."""
    return service.list_friendships(session, user_id, page)


@router.post("", status_code=201)
def request_friendship(
    session: DatabaseSession, user_id: CurrentUserId, body: FriendshipCreate
) -> Friendship:
    return service.request_friendship(session, user_id, body.addressee_id)


@router.patch("/{friendship_id}")
def answer_friend_request(
    session: DatabaseSession, user_id: CurrentUserId, friendship_id: UUID, body: FriendshipUpdate
) -> Friendship:
    return service.answer_request(session, user_id, friendship_id, body.status)


@router.get("/{friendship_id}/removal-impact")
def get_friend_removal_impact(
    session: DatabaseSession, user_id: CurrentUserId, friendship_id: UUID
) -> FriendRemovalImpact:
    return service.get_removal_impact(session, user_id, friendship_id)


@router.delete("/{friendship_id}", status_code=204)
def delete_friendship(
    session: DatabaseSession, user_id: CurrentUserId, friendship_id: UUID
) -> None:
    service.delete_friendship(session, user_id, friendship_id)
