from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base, CreatedAt
from hedgerow.imports.schemas import ImportStatus


class ImportRecord(Base):
    __tablename__ = "imports"
    __table_args__ = (Index("ix_imports_owner", "owner_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    file_name: Mapped[str] = mapped_column(String(255))
    status: Mapped[ImportStatus] = mapped_column(index=True)
    options_json: Mapped[str] = mapped_column(Text, default="{}")
    report_json: Mapped[str] = mapped_column(MEDIUMTEXT, default="{}", deferred=True)
    point_count: Mapped[int] = mapped_column(default=0)
    # While `status` is processing, this tells a commit from a read.
    is_confirmed: Mapped[bool] = mapped_column(default=False)
    # When a worker took the pending job, and how many have tried.
    leased_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
    undone_at: Mapped[datetime | None]
    deleted_count: Mapped[int] = mapped_column(default=0)


class ImportedPointRecord(Base):
    __tablename__ = "imported_points"

    point_id: Mapped[UUID] = mapped_column(
        ForeignKey("points.id", ondelete="CASCADE"), primary_key=True
    )
    import_id: Mapped[UUID] = mapped_column(ForeignKey("imports.id", ondelete="CASCADE"))
