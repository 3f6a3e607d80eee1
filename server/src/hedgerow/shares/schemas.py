from datetime import datetime
from uuid import UUID

from pydantic import Field

from hedgerow.access.roles import ShareRole
from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.groups.schemas import GroupSummary
from hedgerow.users.schemas import UserSummary


class Share(Schema):
    id: UUID
    owner_id: UUID
    role: ShareRole
    grantee_user_id: UUID | None
    grantee_user: UserSummary | None
    grantee_group_id: UUID | None
    grantee_group: GroupSummary | None
    point_id: UUID | None = Field(description="Null when the share covers all points.")
    point_name: str | None
    created_at: datetime


class SharePage(Page[Share]):
    pass


class ShareCreate(Schema):
    """Names exactly one grantee. It replaces that grantee's share of the same points."""

    id: UUID
    grantee_user_id: UUID | None = None
    grantee_group_id: UUID | None = None
    role: ShareRole = ShareRole.VIEWER
    point_id: UUID | None = None


class ShareUpdate(Schema):
    role: ShareRole
