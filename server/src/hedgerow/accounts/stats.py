from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hedgerow.access.visibility import get_audience_ids
from hedgerow.accounts.schemas import AccountStats
from hedgerow.points.models import PointRecord


def compute_account_stats(session: Session, user_id: UUID) -> AccountStats:
    own_point_count = select(func.count()).where(PointRecord.owner_id == user_id)
    return AccountStats(
        point_count=session.execute(own_point_count).scalar_one(),
        shared_with_count=len(get_audience_ids(session, user_id) - {user_id}),
    )
