import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from hedgerow.core.body_limit import MAX_JSON_BODY_BYTES, BodyLimitErrorMiddleware
from hedgerow.core.caching import NoStoreMiddleware
from hedgerow.core.compression import JsonGzipMiddleware
from hedgerow.core.error_handlers import add_error_handlers
from hedgerow.core.errors import ErrorBody
from hedgerow.core.request_logging import RequestLoggingMiddleware
from hedgerow.core.resources import Resources
from hedgerow.core.settings import Settings
from hedgerow.events.hub import EventHub
from hedgerow.routers import ROUTERS


def create_app(settings: Settings) -> FastAPI:
    app = build_api()
    app.state.resources = Resources(settings)
    app.state.event_hub = EventHub(settings)
    return app


def build_api() -> FastAPI:
    """Assemble the routes and middleware, which need no settings."""
    app = FastAPI(
        title="Hedgerow",
        version=version("hedgerow"),
        lifespan=_run_lifespan,
        generate_unique_id_function=_get_operation_id,
        responses={
            "4XX": {"model": ErrorBody, "description": "The request was refused."},
            "5XX": {"model": ErrorBody, "description": "The server failed; try again."},
        },
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    # Not `FastAPI(max_body_size=...)`, whose plain-text 413 would bypass the middleware below.
    # A route overrides this limit with its own `max_body_size`.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(JsonGzipMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    return app


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    relay_task = asyncio.create_task(app.state.event_hub.relay_broadcasts())
    yield
    relay_task.cancel()
    await asyncio.wait([relay_task])
    app.state.resources.close()
