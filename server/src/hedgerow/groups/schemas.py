from datetime import datetime
from uuid import UUID

from pydantic import Field

from hedgerow.access.roles import ShareRole
from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.core.text import ShortName
from hedgerow.users.schemas import UserSummary


class GroupSummary(Schema):
    id: UUID
    name: str


class Group(GroupSummary):
    owner_id: UUID
    owner: UserSummary
    members: list[UserSummary]
    role: ShareRole | None = Field(description="The group's role on all of the owner's points.")
    share_id: UUID | None = Field(description="The share that grants `role`.")
    created_at: datetime


class GroupPage(Page[Group]):
    pass


class GroupCreate(Schema):
    id: UUID
    name: ShortName


class GroupUpdate(Schema):
    name: ShortName
