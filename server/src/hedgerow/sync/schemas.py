from uuid import UUID

from pydantic import Field

from hedgerow.access.roles import Role
from hedgerow.core.schemas import Schema
from hedgerow.points.schemas import Point
from hedgerow.users.schemas import PublicName


class Owner(Schema):
    id: UUID
    display_name: PublicName
    sync_cursor: str = Field(description="Equals the stored cursor when there is nothing to sync.")


class OwnerList(Schema):
    items: list[Owner]


class SyncPage(Schema):
    points: list[Point]
    removed_ids: list[UUID]
    role: Role | None = Field(description="The role on all of the owner's points, if any.")
    point_roles: dict[UUID, Role] = Field(description="Roles on single points that exceed `role`.")
    sync_cursor: str
    has_more: bool
    is_reset: bool = Field(
        description="The cursor no longer applies, and this is the first page of a full sync."
    )
