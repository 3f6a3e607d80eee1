from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from hedgerow.core.error_handlers import build_error_response
from hedgerow.core.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = 5 * MEGABYTE
GENERIC_DETAIL = b"Content Too Large"


class BodyLimitErrorMiddleware:
    """Replaces the framework's generic 413 with an `ErrorBody` that names the route's limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        rejection_start: Message | None = None

        async def send_message(message: Message) -> None:
            nonlocal rejection_start
            if message["type"] == "http.response.start" and message["status"] == 413:
                rejection_start = message
            elif rejection_start is None:
                await send(message)
            elif GENERIC_DETAIL in message["body"]:
                limit_mb = scope.get(MAX_BODY_SIZE_SCOPE_KEY, MAX_JSON_BODY_BYTES) // MEGABYTE
                error = PayloadTooLargeError(f"The request body exceeds {limit_mb} MB.")
                await build_error_response(error)(scope, receive, send)
            else:
                await send(rejection_start)
                await send(message)

        await self.app(scope, receive, send_message)
