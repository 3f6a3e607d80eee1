from fastapi import APIRouter

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.users import service
from hedgerow.users.models import UserRecord
from hedgerow.users.schemas import Account, AccountUpdate

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
def get_account(session: DatabaseSession, user_id: CurrentUserId) -> Account:
    return Account.model_validate(session.get_one(UserRecord, user_id))


@router.patch("/me")
def update_account(
    session: DatabaseSession, user_id: CurrentUserId, body: AccountUpdate
) -> Account:
    return Account.model_validate(service.update_account(session, user_id, body))
