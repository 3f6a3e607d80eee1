from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from hedgerow.core.schemas import Schema
from hedgerow.core.text import Normalized, ShortName

UNNAMED_USER = "New member"

# What other users see: an account has no display name until Profile setup is complete.
PublicName = Annotated[str, BeforeValidator(lambda name: name or UNNAMED_USER)]
Bio = Annotated[str, StringConstraints(max_length=200), Normalized]


class UserSummary(Schema):
    id: UUID
    display_name: PublicName
    avatar_media_id: UUID | None


class Account(Schema):
    id: UUID
    email: str
    display_name: str | None
    bio: str
    avatar_media_id: UUID | None
    has_password: bool
    created_at: datetime


class AccountUpdate(Schema):
    """An omitted property keeps its value. A null `avatarMediaId` removes the avatar."""

    display_name: ShortName | None = None
    bio: Bio | None = None
    avatar_media_id: UUID | None = None
