from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool

from hedgerow.auth.dependencies import CurrentUserId, SessionlessUserId
from hedgerow.core.body_limit import MEGABYTE
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.core.uploads import MULTIPART_OVERHEAD_BYTES, UPLOAD_OPENAPI, receive_upload
from hedgerow.imports import coordinate_systems, service, undo
from hedgerow.imports.schemas import (
    CoordinateSystemList,
    ImportCommit,
    ImportDetail,
    ImportOptions,
    ImportSummaryPage,
    UndoResult,
)

MAX_FILE_BYTES = 50 * MEGABYTE

Coordinate = Annotated[float, Query(allow_inf_nan=False)]

router = APIRouter(tags=["imports"])


@router.post(
    "/imports",
    status_code=201,
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra=UPLOAD_OPENAPI,
)
async def create_import(
    request: Request, resources: AppResources, user_id: SessionlessUserId
) -> ImportDetail:
    """The suffix of the file's name selects the format. Poll until `status` changes."""
    async with receive_upload(request, resources, MAX_FILE_BYTES) as upload:
        return await run_in_threadpool(service.create_import, resources, user_id, upload)


@router.get("/imports")
def list_imports(
    session: DatabaseSession, user_id: CurrentUserId, page: PageQuery
) -> ImportSummaryPage:
    return service.list_imports(session, user_id, page)


@router.get("/imports/{import_id}")
def get_import(session: DatabaseSession, user_id: CurrentUserId, import_id: UUID) -> ImportDetail:
    return service.get_import(session, user_id, import_id)


@router.delete("/imports/{import_id}", status_code=204)
def discard_import(session: DatabaseSession, user_id: CurrentUserId, import_id: UUID) -> None:
    service.discard_import(session, user_id, import_id)


@router.put("/imports/{import_id}/options")
def replace_import_options(
    session: DatabaseSession, user_id: CurrentUserId, import_id: UUID, body: ImportOptions
) -> ImportDetail:
    """Read the file again with these answers."""
    return service.replace_options(session, user_id, import_id, body)


@router.post("/imports/{import_id}/commit")
def commit_import(
    session: DatabaseSession, user_id: CurrentUserId, import_id: UUID, body: ImportCommit
) -> ImportDetail:
    return service.commit_import(session, user_id, import_id, body)


@router.post("/imports/{import_id}/undo")
def undo_import(session: DatabaseSession, user_id: CurrentUserId, import_id: UUID) -> UndoResult:
    return undo.undo_import(session, user_id, import_id)


@router.get("/coordinate-systems")
def search_coordinate_systems(
    user_id: SessionlessUserId,
    x: Coordinate,
    y: Coordinate,
    q: Annotated[str, Query(max_length=100)] = "",
) -> CoordinateSystemList:
    """`x` and `y` are the `position` of an import's question."""
    return CoordinateSystemList(items=coordinate_systems.search_coordinate_systems(q, x, y))
