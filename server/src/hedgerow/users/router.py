from typing import Annotated

from fastapi import APIRouter, Query

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.core.text import ShortName
from hedgerow.friendships import service as friendships
from hedgerow.friendships.schemas import UserSearchPage
from hedgerow.users import service
from hedgerow.users.models import UserRecord
from hedgerow.users.schemas import Account, AccountUpdate

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/search")
def search_users(
    session: DatabaseSession,
    user_id: CurrentUserId,
    page: PageQuery,
    q: Annotated[ShortName, Query()],
) -> UserSearchPage:
    """Find other users whose display name contains `q`, ignoring case and accents."""
    return friendships.search_users(session, user_id, q, page)


@router.get("/me")
def get_account(session: DatabaseSession, user_id: CurrentUserId) -> Account:
    return Account.model_validate(session.get_one(UserRecord, user_id))


@router.patch("/me")
def update_account(
    session: DatabaseSession, user_id: CurrentUserId, body: AccountUpdate
) -> Account:
    friendships.publish_profile_change(session, user_id)
    return Account.model_validate(service.update_account(session, user_id, body))
