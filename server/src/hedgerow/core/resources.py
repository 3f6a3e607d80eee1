from collections.abc import Iterator
from contextlib import contextmanager
from typing import cast

from celery import Celery
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis
from sqlalchemy.orm import Session

from hedgerow.core.database import commit_transaction, create_database_engine
from hedgerow.core.settings import Settings

# Short, so that a write still answers promptly while Redis is unresponsive.
REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


class Resources:
    """The settings and connection pools of one API or worker process. Connections open lazily."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        # For reads that need no transaction, and so no round trip to end one.
        self.read_engine = create_database_engine(settings.database_url, "AUTOCOMMIT")
        self.redis = Redis.from_url(settings.redis_url, **REDIS_TIMEOUTS)
        self.rate_limiter = FixedWindowRateLimiter(
            RedisStorage(
                settings.redis_url,
                connection_pool=self.redis.connection_pool,
                key_prefix=f"{settings.redis_key_prefix}limits",
            )
        )
        self.celery = _create_celery_client(settings)

    def create_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False, info={"resources": self})

    @contextmanager
    def begin_session(self) -> Iterator[Session]:
        """Yield a session that commits when the block ends and rolls back when it raises."""
        with self.create_session() as session:
            yield session
            commit_transaction(session)

    def close(self) -> None:
        self.celery.close()
        self.redis.close()
        self.engine.dispose()
        self.read_engine.dispose()


def get_session_resources(session: Session) -> Resources:
    return cast(Resources, session.info["resources"])


def _create_celery_client(settings: Settings) -> Celery:
    celery = Celery("hedgerow", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            **REDIS_TIMEOUTS,
            "max_retries": 0,
            "global_keyprefix": settings.redis_key_prefix,
            # Periodic tasks repeat lost work instead. With the emulation, a Celery 5.7 worker
            # exits if Redis stops while it holds an unacknowledged task.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    return celery
