from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.groups.schemas import GroupSummary
from hedgerow.shares.schemas import Share
from hedgerow.users.schemas import UserSummary


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Schema):
    id: UUID
    requester_id: UUID
    addressee_id: UUID
    status: FriendshipStatus
    user: UserSummary = Field(description="The other person.")
    created_at: datetime


class FriendshipPage(Page[Friendship]):
    pass


class UserSearchResult(UserSummary):
    bio: str
    friendship: Friendship | None = Field(description="The pending or accepted one, if any.")


class UserSearchPage(Page[UserSearchResult]):
    pass


class FriendshipCreate(Schema):
    addressee_id: UUID


class FriendshipUpdate(Schema):
    status: Literal[FriendshipStatus.ACCEPTED, FriendshipStatus.DECLINED]


class FriendRemovalImpact(Schema):
    """What removing a friend also removes."""

    given_shares: list[Share] = Field(description="The caller's direct shares to the friend.")
    received_shares: list[Share] = Field(description="The friend's direct shares to the caller.")
    own_groups: list[GroupSummary] = Field(description="The caller's groups that the friend is in.")
    joined_groups: list[GroupSummary] = Field(description="The friend's groups that I am in.")
