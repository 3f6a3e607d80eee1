from fastapi import APIRouter

from hedgerow.auth import password_changes, rate_limits, service, token_families
from hedgerow.auth.dependencies import AccessClaims, CurrentUserId
from hedgerow.auth.schemas import (
    AuthResult,
    Credentials,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    Registration,
    Tokens,
)
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.rate_limits import ClientAddress, enforce_rate_limit

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201)
def register_user(
    session: DatabaseSession, resources: AppResources, address: ClientAddress, body: Registration
) -> AuthResult:
    enforce_rate_limit(resources, rate_limits.REGISTRATIONS_PER_ADDRESS, address)
    return service.register_user(session, resources.settings, body)


@router.post("/login")
def log_in(
    session: DatabaseSession, resources: AppResources, address: ClientAddress, body: Credentials
) -> AuthResult:
    enforce_rate_limit(resources, rate_limits.LOGINS_PER_ADDRESS, address)
    enforce_rate_limit(resources, rate_limits.LOGINS_PER_ACCOUNT_AND_ADDRESS, body.email, address)
    enforce_rate_limit(resources, rate_limits.LOGINS_PER_ACCOUNT, body.email)
    return service.log_in(session, resources.settings, body)


@router.post("/refresh")
def refresh_tokens(
    session: DatabaseSession, resources: AppResources, body: RefreshRequest
) -> Tokens:
    return token_families.rotate_tokens(session, resources.settings, body.refresh_token)


@router.post("/logout", status_code=204)
def log_out(session: DatabaseSession, resources: AppResources, body: RefreshRequest) -> None:
    service.log_out(session, resources.settings, body.refresh_token)


@router.post("/logout-others", status_code=204)
def log_out_other_devices(
    session: DatabaseSession, user_id: CurrentUserId, claims: AccessClaims
) -> None:
    token_families.revoke_user_tokens(session, user_id, kept_family_id=claims.family_id)


@router.post("/password-change", status_code=204)
def change_password(
    session: DatabaseSession,
    resources: AppResources,
    user_id: CurrentUserId,
    claims: AccessClaims,
    body: PasswordChange,
) -> None:
    """Change the password and sign out every other device."""
    enforce_rate_limit(resources, rate_limits.REAUTHENTICATIONS_PER_ACCOUNT, user_id)
    password_changes.change_password(session, resources.settings, claims, body)


@router.post("/password-reset", status_code=204)
def request_password_reset(
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
    body: PasswordResetRequest,
) -> None:
    """Mail an 8-digit code if the address has an account."""
    enforce_rate_limit(resources, rate_limits.RESETS_PER_ADDRESS, address)
    enforce_rate_limit(resources, rate_limits.RESET_MAILS_PER_ACCOUNT, body.email)
    password_changes.request_password_reset(session, resources.settings, body.email)


@router.post("/password-reset/confirm")
def confirm_password_reset(
    session: DatabaseSession,
    resources: AppResources,
    address: ClientAddress,
    body: PasswordResetConfirmation,
) -> AuthResult:
    """Set a new password, sign out every device, and sign this one in."""
    enforce_rate_limit(resources, rate_limits.RESETS_PER_ADDRESS, address)
    return password_changes.confirm_password_reset(session, resources.settings, body)
