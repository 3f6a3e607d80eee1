from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import FileResponse

from hedgerow.core.errors import NotFoundError

FILE_HEADERS = {
    # The bytes of an id never change. `Vary` keeps a cache from serving them to another account.
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


def build_file_response(
    request: Request, path: Path, mime: str, attachment_name: str | None = None
) -> Response:
    """Stream `path` with Range support, or answer 304."""
    headers = {**FILE_HEADERS, "ETag": f'"{path.parent.name}-{path.stem}"'}
    if headers["ETag"] in request.headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if not path.exists():
        raise NotFoundError("The media's file has been deleted.")
    return FileResponse(path, headers=headers, media_type=mime, filename=attachment_name)
