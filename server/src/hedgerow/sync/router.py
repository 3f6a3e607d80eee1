from uuid import UUID

from fastapi import APIRouter, Response

from hedgerow.auth.dependencies import AccessClaims, CurrentUserId, open_read_connection
from hedgerow.core.dependencies import AppResources, DatabaseSession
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
    resources: AppResources, claims: AccessClaims, owner_id: UUID, cursor: str | None = None
) -> Response:
    """Return the owner's changes since `cursor`, or every visible point without one."""
    with open_read_connection(resources, claims) as connection:
        page = service.read_sync_page(connection, claims.user_id, owner_id, cursor)
    return EncodedJsonResponse(page)
