from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from hedgerow.friendships.models import FriendshipRecord
from hedgerow.friendships.schemas import FriendshipStatus


def match_participant(user_id: UUID) -> ColumnElement[bool]:
    return or_(FriendshipRecord.requester_id == user_id, FriendshipRecord.addressee_id == user_id)


def match_pair(user_id: UUID, other_id: UUID | InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    return or_(
        and_(FriendshipRecord.requester_id == user_id, FriendshipRecord.addressee_id == other_id),
        and_(FriendshipRecord.requester_id == other_id, FriendshipRecord.addressee_id == user_id),
    )


def find_friendship(session: Session, user_id: UUID, other_id: UUID) -> FriendshipRecord | None:
    return session.scalar(select(FriendshipRecord).where(match_pair(user_id, other_id)))


def are_friends(session: Session, user_id: UUID, other_id: UUID) -> bool:
    friendship = find_friendship(session, user_id, other_id)
    return friendship is not None and friendship.status == FriendshipStatus.ACCEPTED
