from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base, CreatedAt
from hedgerow.media.schemas import MediaKind


class HolderType(StrEnum):
    """What refers to media: a point's field values, a post, or a user's avatar."""

    POINT = "point"
    POST = "post"
    USER = "user"


class MediaRecord(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    storage_key: Mapped[UUID]
    kind: Mapped[MediaKind]
    mime: Mapped[str] = mapped_column(String(100))
    file_name: Mapped[str] = mapped_column(String(255))
    size_bytes: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_sec: Mapped[float | None]
    is_thumbnail_pending: Mapped[bool] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class MediaReferenceRecord(Base):
    __tablename__ = "media_references"

    holder_type: Mapped[HolderType] = mapped_column(primary_key=True)
    holder_id: Mapped[UUID] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), primary_key=True)
    position: Mapped[int]
    # Whoever sees this point can read the media. Null for an avatar, which every user can read.
    point_id: Mapped[UUID | None] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"))


class StorageRemovalRecord(Base):
    """A directory that no media row owns. The row lets a task remove it after a crash."""

    __tablename__ = "storage_removals"

    storage_key: Mapped[UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
