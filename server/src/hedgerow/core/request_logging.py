import logging
import secrets
import time
from contextvars import ContextVar
from types import TracebackType
from urllib.parse import quote

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hedgerow.core.tracebacks import format_traceback

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(message)s"
REQUEST_ID_HEADER = "X-Request-ID"

logger = logging.getLogger(__name__)
current_request_id: ContextVar[str] = ContextVar("request_id", default="-")


ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class LogFormatter(logging.Formatter):
    """Adds the request id, and leaves exception messages out."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        _, error, _ = exception_info
        return format_traceback(error) if error else ""


def configure_logging(level: int | str = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler])
    logging.getLogger("hedgerow").setLevel(level)
    # Uvicorn logs unhandled exceptions, by default with a handler of its own.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Its access log includes query strings, which hold search text and sign-in codes.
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
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            path = quote(scope["path"])
            logger.info("%s %s %d %.0f ms", scope["method"], path, status_code, duration_ms)
