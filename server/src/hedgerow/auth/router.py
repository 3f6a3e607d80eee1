from fastapi import APIRouter

from hedgerow.auth import service, token_families
from hedgerow.auth.schemas import AuthResult, Credentials, RefreshRequest, Registration, Tokens
from hedgerow.core.dependencies import AppResources, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_user(
    session: DatabaseSession, resources: AppResources, body: Registration
) -> AuthResult:
    return service.register_user(session, resources.settings, body)


@router.post("/login")
def log_in(session: DatabaseSession, resources: AppResources, body: Credentials) -> AuthResult:
    return service.log_in(session, resources.settings, body)


@router.post("/refresh")
def refresh_tokens(
    session: DatabaseSession, resources: AppResources, body: RefreshRequest
) -> Tokens:
    return token_families.rotate_tokens(session, resources.settings, body.refresh_token)


@router.post("/logout", status_code=204)
def log_out(session: DatabaseSession, resources: AppResources, body: RefreshRequest) -> None:
    service.log_out(session, resources.settings, body.refresh_token)
