from collections.abc import Iterable
from functools import partial
from tempfile import TemporaryFile
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.exports import queries
from hedgerow.exports.csv_files import DecimalSeparator, build_history_csv, build_points_csv
from hedgerow.exports.geojson import build_geojson
from hedgerow.exports.kml import build_kml

CHUNK_BYTES = 256 * 1024
MEDIA_TYPES = {
    "geojson": "application/geo+json",
    "kml": "application/vnd.google-earth.kml+xml",
    "csv": "text/csv",
}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}
}

FormatQuery = Annotated[Literal["geojson", "kml", "csv"], Query(alias="format")]
SeparatorQuery = Annotated[
    DecimalSeparator,
    Query(alias="decimalSeparator", description="For CSV. A comma makes `;` the delimiter."),
]

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/points", response_class=StreamingResponse, responses=FILE_RESPONSES)
def export_points(
    session: DatabaseSession,
    user_id: CurrentUserId,
    file_format: FormatQuery = "geojson",
    decimal_separator: SeparatorQuery = ".",
) -> StreamingResponse:
    points = queries.iterate_own_points(session, user_id)
    match file_format:
        case "geojson":
            parts = build_geojson(points)
        case "kml":
            parts = build_kml(points)
        case "csv":
            parts = build_points_csv(points, decimal_separator)
    return _build_file_response(parts, "points", file_format)


@router.get("/history", response_class=StreamingResponse, responses=FILE_RESPONSES)
def export_history(
    session: DatabaseSession, user_id: CurrentUserId, decimal_separator: SeparatorQuery = "."
) -> StreamingResponse:
    changes = queries.iterate_own_changes(session, user_id)
    return _build_file_response(build_history_csv(changes, decimal_separator), "history", "csv")


def _build_file_response(parts: Iterable[str], stem: str, suffix: str) -> StreamingResponse:
    """Spool to disk first: a slow download then holds no database connection, and has a length."""
    file = TemporaryFile()  # noqa: SIM115
    file.writelines(part.encode() for part in parts)
    headers = {
        "Content-Length": str(file.tell()),
        "Content-Disposition": f'attachment; filename="hedgerow-{stem}.{suffix}"',
        "X-Content-Type-Options": "nosniff",
    }
    file.seek(0)
    return StreamingResponse(
        iter(partial(file.read, CHUNK_BYTES), b""),
        media_type=MEDIA_TYPES[suffix],
        headers=headers,
        background=BackgroundTask(file.close),
    )
