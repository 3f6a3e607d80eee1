from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.core.text import Normalized
from hedgerow.media.schemas import Media
from hedgerow.points.geometry import Latitude, Longitude
from hedgerow.users.schemas import UserSummary

MAX_MEDIA_COUNT = 10

Caption = Annotated[str, StringConstraints(max_length=1000), Normalized]


class Post(Schema):
    id: UUID
    author_id: UUID | None
    author: UserSummary | None = Field(description="Null when that account was deleted.")
    point_id: UUID
    point_name: str
    caption: str
    media_ids: list[UUID]
    media: list[Media]
    created_at: datetime
    like_count: int
    comment_count: int
    is_liked: bool
    can_delete: bool


class PostPage(Page[Post]):
    pass


class PointPostPage(PostPage):
    total_count: int


class PostAudience(Schema):
    users: list[UserSummary] = Field(description="Everyone but the caller, by name.")


class NewSpot(Schema):
    lat: Latitude
    lng: Longitude
    share_with_user_id: UUID | None = Field(
        default=None, description="A friend who becomes a viewer of this spot."
    )


class PostCreate(Schema):
    """Names exactly one of `pointId` and `newSpot`."""

    id: UUID
    caption: Caption = ""
    media_ids: list[UUID] = Field(min_length=1, max_length=MAX_MEDIA_COUNT)
    point_id: UUID | None = None
    new_spot: NewSpot | None = None

    @field_validator("media_ids")
    @classmethod
    def check_unique_ids(cls, media_ids: list[UUID]) -> list[UUID]:
        if len(set(media_ids)) < len(media_ids):
            raise ValueError("Add each photo or video only once.")
        return media_ids
