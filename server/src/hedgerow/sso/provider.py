"""The Authlib client of the operator's OpenID Connect provider."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth
from pydantic import SecretStr

from hedgerow.auth.schemas import normalize_email
from hedgerow.auth.tokens import hash_token
from hedgerow.core.errors import ServiceUnavailableError
from hedgerow.sso.models import SsoAttemptRecord

logger = logging.getLogger(__name__)

CLOCK_SKEW = timedelta(minutes=2)
PROVIDER_TIMEOUT_SECONDS = 10
PROVIDER_ERRORS = (AuthlibBaseError, httpx2.HTTPError, ValueError)


@dataclass(frozen=True)
class AuthorizationRequest:
    url: str
    state: str
    nonce: str
    code_verifier: str


@dataclass(frozen=True)
class Identity:
    identity_hash: str
    verified_email: str | None


class OpenIdProvider:
    def __init__(self, issuer: str, client_id: str, secret: SecretStr | None) -> None:
        self.client = OAuth().register(
            "provider",
            client_id=client_id,
            client_secret=secret.get_secret_value() if secret else None,
            server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
            client_kwargs={
                "scope": "openid email",
                "code_challenge_method": "S256",
                "timeout": PROVIDER_TIMEOUT_SECONDS,
            },
        )

    async def create_authorization_request(
        self, callback_url: str, is_reauthentication: bool
    ) -> AuthorizationRequest:
        options = {"prompt": "login", "max_age": "0"} if is_reauthentication else {}
        try:
            request = await self.client.create_authorization_url(callback_url, **options)
        except PROVIDER_ERRORS as error:
            logger.error("OpenID discovery failed: %r", error)
            raise ServiceUnavailableError("The sign-on provider is unavailable.") from None
        return AuthorizationRequest(
            request["url"], request["state"], request["nonce"], request["code_verifier"]
        )

    async def fetch_identity(
        self, callback_url: str, attempt: SsoAttemptRecord, code: str
    ) -> Identity | None:
        """Exchange the provider's `code`. Returns None unless it yields a valid ID token."""
        try:
            token = await self.client.fetch_access_token(
                callback_url, code=code, code_verifier=attempt.provider_code_verifier
            )
            claims = await self.client.parse_id_token(token, nonce=attempt.nonce)
            if claims is None:
                raise ValueError("The token response has no id_token.")
            earliest_auth_time = (attempt.created_at - CLOCK_SKEW).timestamp()
            if attempt.is_reauthentication and claims.get("auth_time", 0) < earliest_auth_time:
                raise ValueError("auth_time precedes the re-authentication request.")
            has_email = claims.get("email") and claims.get("email_verified", True)
            email = normalize_email(claims["email"]) if has_email else None
        except PROVIDER_ERRORS as error:
            logger.warning("OpenID code exchange failed: %r", error)
            return None
        return Identity(hash_token(f"{claims['iss']} {claims['sub']}"), email)


@cache
def load_provider(issuer: str, client_id: str, secret: SecretStr | None) -> OpenIdProvider:
    """Return the process's one client, which keeps the provider's metadata and keys."""
    return OpenIdProvider(issuer, client_id, secret)
