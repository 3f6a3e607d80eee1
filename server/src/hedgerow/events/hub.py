"""Passes the broadcasts of all processes, from Redis, to this process's sockets."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from pydantic import TypeAdapter
from redis import RedisError
from redis.asyncio import Redis

from hedgerow.auth.tokens import TokenClaims
from hedgerow.core.settings import Settings
from hedgerow.events.publisher import get_channel_name
from hedgerow.events.schemas import Broadcast, EventDelivery

logger = logging.getLogger(__name__)

BROADCAST_ADAPTER: TypeAdapter[Broadcast] = TypeAdapter(Broadcast)
MAX_PENDING_MESSAGES = 1000
RESUBSCRIBE_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15


class CloseCode(IntEnum):
    # Events may have been lost: the app reconnects and syncs.
    TRY_AGAIN = 1013
    # The token is invalid, expired or revoked: the app refreshes it first.
    TOKEN_INVALID = 4401


class Subscriber:
    def __init__(self, claims: TokenClaims) -> None:
        self.claims = claims
        self.messages: asyncio.Queue[str | CloseCode] = asyncio.Queue()

    def deliver_message(self, message: str | CloseCode) -> None:
        if self.messages.qsize() < MAX_PENDING_MESSAGES:
            self.messages.put_nowait(message)
        elif self.messages.qsize() == MAX_PENDING_MESSAGES:
            self.messages.put_nowait(CloseCode.TRY_AGAIN)


class EventHub:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.is_subscribed = asyncio.Event()
        self.subscribers_by_user: dict[UUID, set[Subscriber]] = {}

    @contextmanager
    def add_subscriber(self, claims: TokenClaims) -> Iterator[Subscriber]:
        subscriber = Subscriber(claims)
        self.subscribers_by_user.setdefault(claims.user_id, set()).add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers_by_user[claims.user_id].remove(subscriber)
            if not self.subscribers_by_user[claims.user_id]:
                del self.subscribers_by_user[claims.user_id]

    async def relay_broadcasts(self) -> None:
        """Run until cancelled, and resubscribe whenever the connection to Redis fails."""
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                if self.is_subscribed.is_set():
                    logger.warning("The event subscription was lost: %r", error)
            except Exception:
                logger.exception("Relaying a broadcast failed.")
            self._disconnect_subscribers()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        redis = Redis.from_url(
            self.settings.redis_url,
            socket_connect_timeout=RESUBSCRIBE_DELAY_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self.settings))
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_SECONDS)
                if message and message["type"] == "message":
                    self._dispatch_broadcast(BROADCAST_ADAPTER.validate_json(message["data"]))
                elif message and message["type"] == "subscribe":
                    # The client library also resubscribes by itself, after a gap.
                    self._disconnect_subscribers()
                    self.is_subscribed.set()

    def _dispatch_broadcast(self, broadcast: Broadcast) -> None:
        if isinstance(broadcast, EventDelivery):
            message = broadcast.event.model_dump_json()
            for user_id in broadcast.user_ids:
                for subscriber in self.subscribers_by_user.get(user_id, ()):
                    subscriber.deliver_message(message)
        else:
            for subscriber in self._list_subscribers():
                if subscriber.claims.family_id in broadcast.token_family_ids:
                    subscriber.deliver_message(CloseCode.TOKEN_INVALID)

    def _disconnect_subscribers(self) -> None:
        self.is_subscribed.clear()
        for subscriber in self._list_subscribers():
            subscriber.deliver_message(CloseCode.TRY_AGAIN)

    def _list_subscribers(self) -> list[Subscriber]:
        return [subscriber for group in self.subscribers_by_user.values() for subscriber in group]
