from uuid import UUID

from fastapi import APIRouter, Response

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.responses import EncodedJsonResponse
from hedgerow.sync import service
from hedgerow.sync.schemas import OwnerList, SyncPage

router = APIRouter(prefix="/owners", tags=["sync"])


@router.get("")
def list_owners(session: DatabaseSession, user_id: CurrentUserId) -> OwnerList:
    """List the caller, then everyone who shares with the caller."""
    return OwnerList(items=service.list_owners(session, user_id))


@router.get("/{owner_id}/points", response_model=SyncPage)
def sync_points(
    session: DatabaseSession, user_id: CurrentUserId, owner_id: UUID, cursor: str | None = None
) -> Response:
    """Return the owner's changes since `cursor`, or every visible point without one."""
    return EncodedJsonResponse(service.read_sync_page(session, user_id, owner_id, cursor))
