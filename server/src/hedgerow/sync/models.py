from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base


class OwnerRevisionRecord(Base):
    """An owner's change counter, and the lock for changes to that owner's points and sharing.

    It is not a column of `users`, whose rows are share-locked by every foreign key check.
    """

    __tablename__ = "owner_revisions"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class PointDocumentRecord(Base):
    """A point's `Point` JSON in UTF-8, or its tombstone. Rows are clustered in sync order."""

    __tablename__ = "point_documents"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    point_id: Mapped[UUID] = mapped_column(primary_key=True, unique=True)
    size_bytes: Mapped[int]
    document: Mapped[bytes | None] = mapped_column(MEDIUMBLOB)


class DatabaseEpochRecord(Base):
    """A single row. Its value changes after a restore, which invalidates every sync cursor."""

    __tablename__ = "database_epoch"

    epoch: Mapped[UUID] = mapped_column(primary_key=True)
