from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base


class TrackState(StrEnum):
    RECORDING = "recording"
    PAUSED = "paused"
    SAVED = "saved"


class TrackRecord(Base):
    __tablename__ = "tracks"
    __table_args__ = (Index(None, "owner_id", "started_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str] = mapped_column(String(60))
    state: Mapped[TrackState] = mapped_column(default=TrackState.RECORDING)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    duration_sec: Mapped[int] = mapped_column(default=0)
    distance_m: Mapped[float] = mapped_column(default=0.0)
    point_count: Mapped[int] = mapped_column(default=0)


class TrackPointRecord(Base):
    __tablename__ = "track_points"

    track_id: Mapped[UUID] = mapped_column(
        ForeignKey("tracks.id", ondelete="CASCADE"), primary_key=True
    )
    seq: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    segment_index: Mapped[int]
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
    t: Mapped[datetime]
