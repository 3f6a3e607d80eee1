"""Checks MySQL and Redis at start-up, so that a problem is one line that names its variable."""

from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

from dev.server.database import create_database, drop_database
from dev.server.settings import DevelopmentSettings
from hedgerow.core.settings import Settings


def prepare_database(settings: DevelopmentSettings, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(settings.database_url)
        create_database(settings.database_url, settings.place_limit)
    except (SQLAlchemyError, ImportError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(f"Cannot use the MySQL database at DATABASE_URL: {cause}") from None


def prepare_redis(settings: Settings, should_reset: bool) -> None:
    try:
        with Redis.from_url(settings.redis_url, socket_timeout=5) as redis:
            redis.ping()
            if should_reset:
                delete_redis_keys(redis, settings)
    except (RedisError, ValueError) as error:
        raise SystemExit(f"Cannot use Redis at REDIS_URL: {error}") from None


def delete_redis_keys(redis: Redis, settings: Settings) -> None:
    for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
        redis.delete(key)
