from typing import Annotated, Any
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Query, Request, Response

from hedgerow.auth.dependencies import CurrentUserId, SessionlessUserId
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.errors import NotFoundError
from hedgerow.core.uploads import MULTIPART_OVERHEAD_BYTES, UPLOAD_OPENAPI, receive_upload
from hedgerow.media import service
from hedgerow.media.limits import MAX_BYTES, MAX_UPLOAD_BYTES
from hedgerow.media.models import MediaRecord
from hedgerow.media.responses import build_file_response
from hedgerow.media.schemas import Media, MediaKind, MediaList, ThumbnailSize
from hedgerow.media.storage import get_original_path, get_thumbnail_path
from hedgerow.media.thumbnails import write_thumbnails

router = APIRouter(prefix="/media", tags=["media"])

MAX_LISTED_IDS = 100
# Bounds the memory of decoded images, and keeps decoding out of the request threads.
DECODING_LIMITER = CapacityLimiter(3)
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"description": "The bytes.", "content": {"*/*": {}}},
    206: {"description": "The requested range.", "content": {"*/*": {}}},
    304: {"description": "`If-None-Match` is current."},
}


def get_readable_media(
    resources: AppResources, user_id: SessionlessUserId, media_id: UUID
) -> MediaRecord:
    with resources.begin_session() as session:
        return service.require_media(session, user_id, media_id)


ReadableMedia = Annotated[MediaRecord, Depends(get_readable_media)]


@router.post(
    "",
    status_code=201,
    max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=UPLOAD_OPENAPI,
)
async def upload_media(
    request: Request,
    resources: AppResources,
    user_id: SessionlessUserId,
    kind: Annotated[
        MediaKind | None,
        Query(description="Refuses other content, and an oversize body before it is read."),
    ] = None,
) -> Media:
    max_bytes = MAX_BYTES[kind] if kind else MAX_UPLOAD_BYTES
    async with receive_upload(request, resources, max_bytes) as upload:
        media = await to_thread.run_sync(
            service.create_media, resources, user_id, upload, kind, limiter=DECODING_LIMITER
        )
    return Media.model_validate(media)


@router.get("")
def list_media(
    session: DatabaseSession,
    user_id: CurrentUserId,
    media_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_LISTED_IDS)],
) -> MediaList:
    """Describe the given media, in any order. Unknown and unreadable ids are left out."""
    records = service.find_readable_media(session, user_id, media_ids)
    return MediaList(items=[Media.model_validate(record) for record in records])


@router.get("/{media_id}", response_class=Response, responses=FILE_RESPONSES)
def download_media(request: Request, resources: AppResources, media: ReadableMedia) -> Response:
    path = get_original_path(resources, media.storage_key)
    attachment_name = media.file_name if media.kind == MediaKind.FILE else None
    return build_file_response(request, path, media.mime, attachment_name)


@router.get("/{media_id}/thumbnail", response_class=Response, responses=FILE_RESPONSES)
async def download_thumbnail(
    request: Request,
    resources: AppResources,
    media: ReadableMedia,
    size: ThumbnailSize = ThumbnailSize.LARGE,
) -> Response:
    """A JPEG of an image or of a video's first frame, rendered now if the worker is behind."""
    if media.kind == MediaKind.FILE:
        raise NotFoundError(f"Media {media.id} is a file and has no thumbnail.")
    path = get_thumbnail_path(resources, media.storage_key, size)
    if not path.exists() and get_original_path(resources, media.storage_key).exists():
        await to_thread.run_sync(write_thumbnails, resources, media, limiter=DECODING_LIMITER)
    return build_file_response(request, path, "image/jpeg")
