import logging
import secrets
import time
from contextvars import ContextVar
from urllib.parse import quote

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)
current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int | str = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    logging.basicConfig(
        format="%(asctime)s %(levelname)s [%(request_id)s] %(message)s", handlers=[handler]
    )
    logging.getLogger("hedgerow").setLevel(level)
    # Uvicorn's access log includes query strings, which hold search text and sign-in codes.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLoggingMiddleware:
    """Logs one line per request, without its query string, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_message(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            path = quote(scope["path"])
            logger.info("%s %s %d %.0f ms", scope["method"], path, status_code, duration_ms)
