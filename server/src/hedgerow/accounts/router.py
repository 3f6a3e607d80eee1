"""Operations on a whole account, which reach into every other domain."""

from fastapi import APIRouter

from hedgerow.accounts import deletion
from hedgerow.accounts.schemas import AccountDeletion, AccountStats
from hedgerow.accounts.stats import compute_account_stats
from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.auth.rate_limits import REAUTHENTICATIONS_PER_ACCOUNT
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.rate_limits import enforce_rate_limit

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("/stats")
def get_account_stats(session: DatabaseSession, user_id: CurrentUserId) -> AccountStats:
    return compute_account_stats(session, user_id)


@router.post("/deletion", status_code=204)
def delete_account(
    session: DatabaseSession, resources: AppResources, user_id: CurrentUserId, body: AccountDeletion
) -> None:
    enforce_rate_limit(resources, REAUTHENTICATIONS_PER_ACCOUNT, user_id)
    deletion.delete_account(session, resources.settings, user_id, body)
