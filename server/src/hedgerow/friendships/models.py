from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base, CreatedAt
from hedgerow.friendships.schemas import FriendshipStatus


class FriendshipRecord(Base):
    """At most one row per pair of users, in either direction; `lock_owners` guards that."""

    __tablename__ = "friendships"
    __table_args__ = (UniqueConstraint("requester_id", "addressee_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    addressee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreatedAt]

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.addressee_id if user_id == self.requester_id else self.requester_id
