import hashlib
import logging
import math
import time
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItemPerMinute
from redis import RedisError

from hedgerow.core.errors import RateLimitedError
from hedgerow.core.resources import Resources

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window_minutes: int


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def enforce_rate_limit(resources: Resources, limit: RateLimit, *key_parts: object) -> None:
    """Count one request for the key, and raise past `limit`. Allows it while Redis is down."""
    request_count = limit.request_count * resources.settings.rate_limit_multiplier
    item = RateLimitItemPerMinute(request_count, limit.window_minutes)
    key = hashlib.sha256(repr((limit.name, key_parts)).encode()).hexdigest()
    try:
        if resources.rate_limiter.hit(item, key):
            return
        reset_time = resources.rate_limiter.get_window_stats(item, key).reset_time
    except RedisError as error:
        logger.warning("Rate limit %r was not checked: %r", limit.name, error)
        return
    raise RateLimitedError(
        f"The limit is {request_count} {limit.name} in {limit.window_minutes} minutes.",
        headers={"Retry-After": str(max(1, math.ceil(reset_time - time.time())))},
    )
