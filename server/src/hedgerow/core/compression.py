from fastapi.concurrency import run_in_threadpool
from isal import igzip
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MIN_COMPRESSED_BYTES = 1024
COMPRESSION_LEVEL = 1


def _is_compressible(start_message: Message) -> bool:
    headers = Headers(raw=start_message["headers"])
    return (
        headers.get("content-type") == "application/json"
        and "content-disposition" not in headers
        and int(headers.get("content-length", 0)) >= MIN_COMPRESSED_BYTES
    )


class JsonGzipMiddleware:
    """Compresses JSON responses with ISA-L, which is several times faster than zlib."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or "gzip" not in Headers(scope=scope).get("accept-encoding", ""):
            await self.app(scope, receive, send)
            return

        start_message: Message | None = None
        chunks: list[bytes] = []

        async def send_message(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start" and _is_compressible(message):
                start_message = message
            elif start_message is None:
                await send(message)
            else:
                chunks.append(message["body"])
                if not message.get("more_body"):
                    await _send_compressed(send, start_message, b"".join(chunks))

        await self.app(scope, receive, send_message)


async def _send_compressed(send: Send, start_message: Message, body: bytes) -> None:
    compressed_body = await run_in_threadpool(igzip.compress, body, COMPRESSION_LEVEL)
    headers = MutableHeaders(scope=start_message)
    headers["Content-Encoding"] = "gzip"
    headers["Content-Length"] = str(len(compressed_body))
    headers.add_vary_header("Accept-Encoding")
    await send(start_message)
    await send({"type": "http.response.body", "body": compressed_body})
