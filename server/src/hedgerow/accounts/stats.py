from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from hedgerow.access.visibility import get_audience_ids
from hedgerow.accounts.schemas import AccountStats
from hedgerow.friendships.models import FriendshipRecord
from hedgerow.friendships.queries import match_participant
from hedgerow.friendships.schemas import FriendshipStatus
from hedgerow.groups.models import GroupMemberRecord, GroupRecord
from hedgerow.points.models import PointRecord
from hedgerow.points.schemas import PointKind


def compute_account_stats(session: Session, user_id: UUID) -> AccountStats:
    def count_rows(*conditions: ColumnElement[bool]) -> int:
        return session.execute(select(func.count()).where(*conditions)).scalar_one()

    is_own_point = PointRecord.owner_id == user_id
    total_area_m2 = session.scalar(select(func.sum(PointRecord.area_m2)).where(is_own_point))
    owned_group_count = count_rows(GroupRecord.owner_id == user_id)
    return AccountStats(
        area_count=count_rows(is_own_point, PointRecord.kind == PointKind.AREA),
        spot_count=count_rows(is_own_point, PointRecord.kind == PointKind.SPOT),
        total_area_m2=round(total_area_m2 or 0, 2),
        friend_count=count_rows(
            match_participant(user_id), FriendshipRecord.status == FriendshipStatus.ACCEPTED
        ),
        incoming_request_count=count_rows(
            FriendshipRecord.addressee_id == user_id,
            FriendshipRecord.status == FriendshipStatus.PENDING,
        ),
        group_count=owned_group_count + count_rows(GroupMemberRecord.user_id == user_id),
        shared_with_count=len(get_audience_ids(session, user_id) - {user_id}),
    )
