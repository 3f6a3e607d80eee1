from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from hedgerow.core.errors import ValidationFailedError
from hedgerow.core.idempotency import claim_id
from hedgerow.core.orm import get_current_time
from hedgerow.tracks.distance import measure_distance
from hedgerow.tracks.models import TrackPointRecord, TrackRecord, TrackState
from hedgerow.tracks.queries import list_points_around, require_track
from hedgerow.tracks.schemas import TrackCreate, TrackPoint, TrackUpdate

INSERT_TRACK_POINTS = insert(TrackPointRecord)


def create_track(session: Session, user_id: UUID, body: TrackCreate) -> TrackRecord:
    if track := claim_id(session, TrackRecord, body.id, user_id, body.model_dump_json()):
        return track
    track = TrackRecord(id=body.id, owner_id=user_id, name=body.name, started_at=body.started_at)
    session.add(track)
    session.flush()
    return track


def update_track(session: Session, user_id: UUID, track_id: UUID, body: TrackUpdate) -> TrackRecord:
    track = require_track(session, user_id, track_id, is_locked=True)
    if track.state == TrackState.SAVED and body.state not in (None, TrackState.SAVED):
        raise ValidationFailedError({"state": "A saved track cannot record again."})
    if body.ended_at and body.ended_at < track.started_at:
        raise ValidationFailedError({"endedAt": "A track cannot end before it starts."})

    for name, value in body.model_dump(by_alias=False, exclude_none=True).items():
        setattr(track, name, value)
    if track.state == TrackState.SAVED and track.ended_at is None:
        track.ended_at = max(get_current_time(), track.started_at)
    return track


def delete_track(session: Session, user_id: UUID, track_id: UUID) -> None:
    session.delete(require_track(session, user_id, track_id, is_locked=True))


def add_points(
    session: Session, user_id: UUID, track_id: UUID, points: list[TrackPoint]
) -> TrackRecord:
    """Store each `seq` once, in whatever order the batches arrive. The first copy stays.

    The distance changes only between the stored neighbours of the batch, so the cost of a batch
    does not depend on the track's length.
    """
    track = require_track(session, user_id, track_id, is_locked=True)
    if not points:
        return track
    points_by_seq = {point.seq: point for point in reversed(points)}
    stored_points = list_points_around(session, track_id, min(points_by_seq), max(points_by_seq))
    new_seqs = points_by_seq.keys() - {point.seq for point in stored_points}
    new_points = [points_by_seq[seq] for seq in sorted(new_seqs)]
    if new_points:
        rows = [{"track_id": track_id, **point.model_dump(by_alias=False)} for point in new_points]
        session.connection().execute(INSERT_TRACK_POINTS, rows)
        added_m = measure_distance(stored_points + new_points) - measure_distance(stored_points)
        track.distance_m = max(0.0, track.distance_m + added_m)
        track.point_count += len(new_points)
    return track
