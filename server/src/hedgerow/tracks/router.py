from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.tracks import queries, service
from hedgerow.tracks.gpx import GPX_MEDIA_TYPE, generate_gpx
from hedgerow.tracks.schemas import (
    Track,
    TrackCreate,
    TrackPage,
    TrackPointBatch,
    TrackPointPage,
    TrackUpdate,
)

router = APIRouter(prefix="/tracks", tags=["tracks"])


@router.get("")
def list_tracks(session: DatabaseSession, user_id: CurrentUserId, page: PageQuery) -> TrackPage:
    """List the caller's tracks, newest first."""
    return queries.list_tracks(session, user_id, page)


@router.post("", status_code=201)
def create_track(session: DatabaseSession, user_id: CurrentUserId, body: TrackCreate) -> Track:
    return Track.model_validate(service.create_track(session, user_id, body))


@router.get("/{track_id}")
def get_track(session: DatabaseSession, user_id: CurrentUserId, track_id: UUID) -> Track:
    return Track.model_validate(queries.require_track(session, user_id, track_id))


@router.patch("/{track_id}")
def update_track(
    session: DatabaseSession, user_id: CurrentUserId, track_id: UUID, body: TrackUpdate
) -> Track:
    return Track.model_validate(service.update_track(session, user_id, track_id, body))


@router.delete("/{track_id}", status_code=204)
def delete_track(session: DatabaseSession, user_id: CurrentUserId, track_id: UUID) -> None:
    service.delete_track(session, user_id, track_id)


@router.post("/{track_id}/points")
def add_track_points(
    session: DatabaseSession, user_id: CurrentUserId, track_id: UUID, body: TrackPointBatch
) -> Track:
    """Add a batch, in any state of the track. A `seq` that is already stored is ignored."""
    return Track.model_validate(service.add_points(session, user_id, track_id, body.points))


@router.get("/{track_id}/points")
def list_track_points(
    session: DatabaseSession, user_id: CurrentUserId, track_id: UUID, cursor: str | None = None
) -> TrackPointPage:
    """List the points in `seq` order, 5,000 to a page."""
    queries.require_track(session, user_id, track_id)
    return queries.list_points(session, track_id, cursor)


@router.get(
    "/{track_id}/gpx",
    response_class=StreamingResponse,
    responses={200: {"content": {GPX_MEDIA_TYPE: {}}}},
)
def export_track(
    session: DatabaseSession, user_id: CurrentUserId, resources: AppResources, track_id: UUID
) -> StreamingResponse:
    track = queries.require_track(session, user_id, track_id)
    return StreamingResponse(
        generate_gpx(resources, track_id, track.name),
        media_type=GPX_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="track.gpx"'},
    )
