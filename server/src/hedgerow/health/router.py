from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.errors import ServiceUnavailableError
from hedgerow.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession, resources: AppResources) -> Health:
    session.execute(select(1))
    try:
        resources.redis.ping()
    except RedisError:
        raise ServiceUnavailableError("Redis is unavailable.") from None
    return Health()
