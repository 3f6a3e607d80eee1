from enum import StrEnum
from uuid import UUID

from hedgerow.core.schemas import Schema


class EventType(StrEnum):
    READY = "ready"
    HEARTBEAT = "heartbeat"
    POINTS_CHANGED = "points_changed"
    SHARES_CHANGED = "shares_changed"
    FRIENDSHIPS_CHANGED = "friendships_changed"
    GROUPS_CHANGED = "groups_changed"
    POSTS_CHANGED = "posts_changed"


class Event(Schema):
    """A message of `WS /events`. It names what to fetch again and carries no content."""

    type: EventType
    owner_id: UUID | None = None
    point_id: UUID | None = None
    post_id: UUID | None = None


class SocketAuthentication(Schema):
    """The app's first message on `WS /events`."""

    access_token: str


class EventDelivery(Schema):
    user_ids: set[UUID]
    event: Event


class TokenRevocation(Schema):
    token_family_ids: set[UUID]


Broadcast = EventDelivery | TokenRevocation
