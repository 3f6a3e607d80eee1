from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.core.text import Normalized
from hedgerow.tracks.models import TrackState

MAX_BATCH_POINT_COUNT = 1000
MAX_TRACK_POINT_COUNT = 1_000_000
MAX_DURATION_SEC = 2**31 - 1
MIN_YEAR, MAX_YEAR = 1900, 9000


def _convert_to_utc(time: datetime) -> datetime:
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"Use a year from {MIN_YEAR} to {MAX_YEAR}.")
    return time.astimezone(UTC)


Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
TrackName = Annotated[str, StringConstraints(min_length=1, max_length=60), Normalized]
PointIndex = Annotated[int, Field(ge=0, lt=MAX_TRACK_POINT_COUNT)]


class Track(Schema):
    id: UUID
    owner_id: UUID
    name: str
    state: TrackState
    started_at: datetime
    ended_at: datetime | None
    duration_sec: int = Field(description="Without pauses, as reported by the phone.")
    distance_m: float = Field(description="The haversine sum within each segment.")
    point_count: int


class TrackPage(Page[Track]):
    pass


class TrackCreate(Schema):
    id: UUID
    name: TrackName
    started_at: Timestamp


class TrackUpdate(Schema):
    name: TrackName | None = None
    state: TrackState | None = Field(default=None, description="A saved track stays saved.")
    ended_at: Timestamp | None = None
    duration_sec: int | None = Field(default=None, ge=0, le=MAX_DURATION_SEC)


class TrackPoint(Schema):
    seq: PointIndex
    segment_index: PointIndex
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_m: float = Field(ge=0, allow_inf_nan=False)
    t: Timestamp


class TrackPointPage(Page[TrackPoint]):
    pass


class TrackPointBatch(Schema):
    points: list[TrackPoint] = Field(max_length=MAX_BATCH_POINT_COUNT)
