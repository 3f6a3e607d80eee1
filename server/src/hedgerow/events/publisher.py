from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from hedgerow.core.database import run_after_commit
from hedgerow.core.resources import get_session_resources
from hedgerow.core.settings import Settings
from hedgerow.events.schemas import Broadcast, Event, EventDelivery


def get_channel_name(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}events"


def publish_broadcast(session: Session, broadcast: Broadcast) -> None:
    """Send `broadcast` to every API process after the commit."""
    resources = get_session_resources(session)
    channel_name = get_channel_name(resources.settings)
    message = broadcast.model_dump_json()
    run_after_commit(session, lambda: resources.redis.publish(channel_name, message))


def publish_event(session: Session, user_ids: Iterable[UUID], event: Event) -> None:
    """Send `event` to the open sockets of `user_ids` after the commit."""
    publish_broadcast(session, EventDelivery(user_ids=set(user_ids), event=event))
