from uuid import UUID

from fastapi import APIRouter

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.history import service
from hedgerow.history.schemas import PointChangePage

router = APIRouter(tags=["points"])


@router.get("/points/{point_id}/history")
def list_point_changes(
    session: DatabaseSession, user_id: CurrentUserId, point_id: UUID, page: PageQuery
) -> PointChangePage:
    """List the point's changes, newest first, for its owner and editors."""
    return service.list_point_changes(session, user_id, point_id, page)
