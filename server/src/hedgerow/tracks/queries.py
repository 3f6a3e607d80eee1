from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from hedgerow.core.errors import NotFoundError
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.tracks.models import TrackPointRecord, TrackRecord
from hedgerow.tracks.schemas import Track, TrackPage, TrackPoint, TrackPointPage

POINT_PAGE_SIZE = 5000


def require_track(
    session: Session, user_id: UUID, track_id: UUID, *, is_locked: bool = False
) -> TrackRecord:
    """Tracks are private, so another user's track is 404."""
    statement = select(TrackRecord).filter_by(id=track_id, owner_id=user_id)
    track = session.scalar(statement.with_for_update() if is_locked else statement)
    if track is None:
        raise NotFoundError(f"Track {track_id} does not exist.")
    return track


def list_tracks(session: Session, user_id: UUID, page: PageRequest) -> TrackPage:
    rows, next_cursor = fetch_page(
        session,
        select(TrackRecord).filter_by(owner_id=user_id),
        page,
        [TrackRecord.started_at, TrackRecord.id],
        descending=True,
    )
    items = [Track.model_validate(track) for (track,) in rows]
    return TrackPage(items=items, next_cursor=next_cursor)


def select_points(track_id: UUID) -> Select[TrackPointRecord]:
    return select(TrackPointRecord).filter_by(track_id=track_id)


def list_points(session: Session, track_id: UUID, cursor: str | None) -> TrackPointPage:
    page = PageRequest(cursor, POINT_PAGE_SIZE)
    rows, next_cursor = fetch_page(session, select_points(track_id), page, [TrackPointRecord.seq])
    items = [TrackPoint.model_validate(point) for (point,) in rows]
    return TrackPointPage(items=items, next_cursor=next_cursor)


def list_points_around(
    session: Session, track_id: UUID, first_seq: int, last_seq: int
) -> list[TrackPoint]:
    """Return the points from `first_seq` to `last_seq`, and the nearest one on each side."""
    points, seq = select_points(track_id), TrackPointRecord.seq
    statements = [
        points.where(seq < first_seq).order_by(seq.desc()).limit(1),
        points.where(seq.between(first_seq, last_seq)),
        points.where(seq > last_seq).order_by(seq).limit(1),
    ]
    return [
        TrackPoint.model_validate(point)
        for statement in statements
        for point in session.scalars(statement)
    ]
