from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hedgerow.core.orm import Base, CreatedAt
from hedgerow.users.models import UserRecord


class PostRecord(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index("ix_posts_owner_feed", "point_owner_id", "created_at", "id"),
        Index("ix_posts_point_feed", "point_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    point_id: Mapped[UUID] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"))
    # A copy of the point's `owner_id`, which never changes, for the feed's index.
    point_owner_id: Mapped[UUID]
    caption: Mapped[str] = mapped_column(String(1000))
    created_at: Mapped[CreatedAt]

    author: Mapped[UserRecord | None] = relationship(lazy="raise", viewonly=True)


class LikeRecord(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
