"""A local OpenID Connect provider that signs in any e-mail address, without a password."""

import secrets
import time
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Depends, Form, HTTPException, Query
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials
from joserfc import jwt
from joserfc.jwk import ECKey
from pydantic import BaseModel

PATH_PREFIX = "/dev/openid"
PROVIDER_NAME = "Farm ID"
CLIENT_ID = "hedgerow"
CLIENT_SECRET = "development-client-secret"
SIGN_IN_PAGE = Path(__file__).with_name("sign_in.html")
ID_TOKEN_SECONDS = 300


class AuthorizationQuery(BaseModel):
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str


@dataclass(frozen=True)
class Grant:
    query: AuthorizationQuery
    email: str
    auth_time: int


def build_provider_settings(base_url: str) -> dict[str, str]:
    """Return the environment variables that make an API use the provider at `base_url`."""
    return {
        "OIDC_ISSUER": f"{base_url}{PATH_PREFIX}",
        "OIDC_CLIENT_ID": CLIENT_ID,
        "OIDC_CLIENT_SECRET": CLIENT_SECRET,
        "OIDC_PROVIDER_NAME": PROVIDER_NAME,
    }


def create_provider_router(base_url: str, browser_base_url: str) -> APIRouter:
    router = APIRouter(prefix=PATH_PREFIX, include_in_schema=False)
    issuer = f"{base_url}{PATH_PREFIX}"
    key = ECKey.generate_key("P-256", auto_kid=True)
    grants_by_code: dict[str, Grant] = {}

    @router.get("/.well-known/openid-configuration")
    async def get_metadata() -> dict[str, object]:
        return {
            "issuer": issuer,
            "authorization_endpoint": f"{browser_base_url}{PATH_PREFIX}/authorize",
            "token_endpoint": f"{issuer}/token",
            "jwks_uri": f"{issuer}/keys",
            "id_token_signing_alg_values_supported": ["ES256"],
        }

    @router.get("/keys")
    async def list_keys() -> dict[str, object]:
        return {"keys": [key.as_dict(private=False)]}

    @router.get("/authorize", response_class=HTMLResponse)
    def show_sign_in_page() -> str:
        return SIGN_IN_PAGE.read_text(encoding="utf-8")

    @router.post("/authorize", status_code=303, response_class=RedirectResponse)
    async def submit_sign_in(
        query: Annotated[AuthorizationQuery, Query()],
        email: Annotated[str, Form()] = "",
        action: Annotated[str, Form()] = "continue",
    ) -> str:
        result = {"error": "access_denied"}
        if action == "continue":
            result = {"code": secrets.token_urlsafe()}
            grants_by_code[result["code"]] = Grant(query, email.lower(), int(time.time()))
        return add_params_to_uri(query.redirect_uri, {**result, "state": query.state})

    @router.post("/token")
    async def issue_tokens(
        client: Annotated[HTTPBasicCredentials, Depends(HTTPBasic())],
        code: Annotated[str, Form()],
        code_verifier: Annotated[str, Form()],
        redirect_uri: Annotated[str, Form()],
    ) -> dict[str, str]:
        grant = grants_by_code.pop(code, None)
        if (
            grant is None
            or (client.username, client.password) != (CLIENT_ID, CLIENT_SECRET)
            or grant.query.redirect_uri != redirect_uri
            or grant.query.code_challenge != create_s256_code_challenge(code_verifier)
        ):
            raise HTTPException(400, "invalid_grant")
        id_token = jwt.encode({"alg": "ES256", "kid": key.kid}, build_claims(issuer, grant), key)
        access_token = secrets.token_urlsafe()
        return {"token_type": "Bearer", "access_token": access_token, "id_token": id_token}

    return router


def build_claims(issuer: str, grant: Grant) -> dict[str, object]:
    issued_at = int(time.time())
    return {
        "iss": issuer,
        "aud": CLIENT_ID,
        "sub": grant.email,
        "email": grant.email,
        "email_verified": True,
        "nonce": grant.query.nonce,
        "auth_time": grant.auth_time,
        "iat": issued_at,
        "exp": issued_at + ID_TOKEN_SECONDS,
    }
