from uuid import UUID

from sqlalchemy import Select, bindparam, select, union_all
from sqlalchemy.orm import Session

from hedgerow.core.errors import NotFoundError
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.tracks.models import TrackPointRecord, TrackRecord
from hedgerow.tracks.schemas import Track, TrackPage, TrackPoint, TrackPointPage

POINT_PAGE_SIZE = 5000

OWN_TRACK = select(TrackRecord).filter_by(id=bindparam("track_id"), owner_id=bindparam("user_id"))
LOCK_OWN_TRACK = OWN_TRACK.with_for_update()

SEQ = TrackPointRecord.seq
TRACK_POINTS = select(TrackPointRecord).filter_by(track_id=bindparam("track_id"))
POINTS_AROUND = union_all(
    TRACK_POINTS.where(bindparam("first_seq") > SEQ).order_by(SEQ.desc()).limit(1),
    TRACK_POINTS.where(SEQ.between(bindparam("first_seq"), bindparam("last_seq"))),
    TRACK_POINTS.where(bindparam("last_seq") < SEQ).order_by(SEQ).limit(1),
)


def require_track(
    session: Session, user_id: UUID, track_id: UUID, *, is_locked: bool = False
) -> TrackRecord:
    """Tracks are private, so another user's track is 404."""
    statement = LOCK_OWN_TRACK if is_locked else OWN_TRACK
    track = session.scalar(statement, {"track_id": track_id, "user_id": user_id})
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
    parameters = {"track_id": track_id, "first_seq": first_seq, "last_seq": last_seq}
    rows = session.connection().execute(POINTS_AROUND, parameters)
    return [TrackPoint.model_validate(row._asdict()) for row in rows]
