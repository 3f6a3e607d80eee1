"""The routes that call the provider are asynchronous, and hold no connection while they wait."""

from typing import Annotated

from authlib.common.urls import add_params_to_uri
from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import HTMLResponse, RedirectResponse, Response

from hedgerow.auth.rate_limits import LOGINS_PER_ADDRESS
from hedgerow.auth.schemas import AuthResult
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.errors import NotFoundError, ValidationFailedError
from hedgerow.core.rate_limits import ClientAddress, enforce_rate_limit
from hedgerow.sso import service
from hedgerow.sso.provider import OpenIdProvider, load_provider
from hedgerow.sso.schemas import AuthProviders, SsoAuthorization, SsoProof, SsoProvider, SsoStart

router = APIRouter(prefix="/auth", tags=["auth"])

# Shown in the phone's browser: without the attempt, the app's redirect URI is unknown.
UNKNOWN_ATTEMPT_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Hedgerow</title>
<body style="margin: 3rem 1.5rem; font: 1rem/1.5 system-ui">
<h1>This sign-in has expired</h1>
<p>Close this page and sign in again from the Hedgerow app.</p>
"""


async def get_provider(resources: AppResources) -> OpenIdProvider:
    settings = resources.settings
    if not settings.oidc_issuer or not settings.oidc_client_id:
        raise NotFoundError("Single sign-on is not configured.")
    return load_provider(settings.oidc_issuer, settings.oidc_client_id, settings.oidc_client_secret)


async def get_callback_url(request: Request) -> str:
    return str(request.url_for("complete_sso"))


Provider = Annotated[OpenIdProvider, Depends(get_provider)]
CallbackUrl = Annotated[str, Depends(get_callback_url)]


@router.get("/providers")
async def get_auth_providers(resources: AppResources) -> AuthProviders:
    settings = resources.settings
    return AuthProviders(
        sso=SsoProvider(name=settings.oidc_provider_name) if settings.oidc_issuer else None
    )


@router.post("/sso/start")
async def start_sso(
    resources: AppResources,
    provider: Provider,
    callback_url: CallbackUrl,
    address: ClientAddress,
    body: SsoStart,
) -> SsoAuthorization:
    """Return the provider's sign-in page, which ends in a redirect to `redirectUri`."""
    await run_in_threadpool(enforce_rate_limit, resources, LOGINS_PER_ADDRESS, address)
    if not resources.settings.oidc_app_redirect_pattern.fullmatch(body.redirect_uri):
        raise ValidationFailedError({"redirectUri": "This server does not redirect to this app."})
    request = await provider.create_authorization_request(callback_url, body.is_reauthentication)
    await run_in_threadpool(service.save_attempt, resources, body, request)
    return SsoAuthorization(authorization_url=request.url)


@router.get(
    "/sso/callback",
    status_code=302,
    response_class=RedirectResponse,
    responses={410: {"description": "`state` is unknown.", "content": {"text/html": {}}}},
)
async def complete_sso(
    resources: AppResources,
    provider: Provider,
    callback_url: CallbackUrl,
    state: str = "",
    code: str | None = None,
    error: str | None = None,
) -> Response:
    """Redirect to the app with a one-time `code`, or `error`: `cancelled`, `expired`, `failed`."""
    attempt = await run_in_threadpool(service.find_attempt, resources, state)
    if attempt is None:
        return HTMLResponse(UNKNOWN_ATTEMPT_PAGE, status_code=410)

    if not service.is_attempt_pending(attempt):
        result = {"error": "expired"}
    elif code and (identity := await provider.fetch_identity(callback_url, attempt, code)):
        result = {"code": await run_in_threadpool(service.issue_code, resources, attempt, identity)}
    else:
        result = {"error": "cancelled" if error == "access_denied" else "failed"}
    return RedirectResponse(add_params_to_uri(attempt.app_redirect_uri, result), status_code=302)


@router.post("/sso/exchange")
def exchange_sso_code(
    session: DatabaseSession, resources: AppResources, body: SsoProof
) -> AuthResult:
    """Sign in with the one-time code. A first sign-in creates the account."""
    return service.log_in(session, resources.settings, body)
