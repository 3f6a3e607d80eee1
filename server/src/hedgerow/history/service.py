from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from hedgerow.access.roles import Role
from hedgerow.access.visibility import require_point
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.history.models import PointChangeRecord
from hedgerow.history.schemas import PointChange, PointChangePage


def list_point_changes(
    session: Session, user_id: UUID, point_id: UUID, page: PageRequest
) -> PointChangePage:
    require_point(session, user_id, point_id, Role.EDITOR)
    statement = (
        select(PointChangeRecord)
        .where(PointChangeRecord.point_id == point_id)
        .options(joinedload(PointChangeRecord.author))
    )
    rows, next_cursor = fetch_page(
        session, statement, page, [PointChangeRecord.id], descending=True
    )
    items = [PointChange.model_validate(change) for (change,) in rows]
    return PointChangePage(items=items, next_cursor=next_cursor)
