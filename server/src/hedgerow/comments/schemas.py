from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.core.text import Normalized
from hedgerow.users.schemas import UserSummary

CommentBody = Annotated[str, StringConstraints(min_length=1, max_length=500), Normalized]


class Comment(Schema):
    id: UUID
    post_id: UUID
    author_id: UUID | None
    author: UserSummary | None = Field(description="Null when that account was deleted.")
    body: str
    created_at: datetime


class CommentPage(Page[Comment]):
    pass


class CommentCreate(Schema):
    id: UUID
    body: CommentBody
