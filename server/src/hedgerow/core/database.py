import logging
from collections.abc import Callable

from sqlalchemy import Engine, create_engine, exc
from sqlalchemy.orm import Session

logger = logging.getLogger(__name__)

POOL_SIZE = 16
# Reserved for short transactions outside `DatabaseSession`, such as those of uploads and sockets.
POOL_OVERFLOW = 8
# Shorter than the idle timeouts of MySQL and of common network proxies.
CONNECTION_LIFETIME_SECONDS = 240
MAX_GROUP_CONCAT_BYTES = 16 * 1024 * 1024
AFTER_COMMIT_KEY = "after_commit"
# A lost connection, a deadlock, a lock timeout or an exhausted pool: a later attempt can succeed.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def create_database_engine(database_url: str, isolation_level: str = "READ COMMITTED") -> Engine:
    """With READ COMMITTED, a statement after a row lock sees the previous holder's writes."""
    return create_engine(
        database_url,
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_recycle=CONNECTION_LIFETIME_SECONDS,
        # `open_read_connection` retries instead, which saves the busiest reads a round trip.
        pool_pre_ping=isolation_level != "AUTOCOMMIT",
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": 5,
            "init_command": f"SET group_concat_max_len = {MAX_GROUP_CONCAT_BYTES}",
        },
    )


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Run `callback` once the transaction has committed, and never if it rolls back."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction(session: Session) -> None:
    """Commit, then run the callbacks. A failing callback is logged, since the write is durable."""
    session.commit()
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception as error:
            logger.warning("After-commit callback %r failed: %r", callback, error)
