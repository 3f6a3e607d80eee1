from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from hedgerow.auth.token_families import require_active_family
from hedgerow.auth.tokens import TokenClaims, TokenKind, decode_token
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.errors import TokenInvalidError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(resources: AppResources, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise TokenInvalidError("The Authorization header has no bearer token.")
    return decode_token(resources.settings, TokenKind.ACCESS, credentials.credentials)


# Signature and expiry only. Use it beside one of the user id aliases, which check revocation.
AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


def get_current_user_id(claims: AccessClaims, session: DatabaseSession) -> UUID:
    require_active_family(session, claims)
    return claims.user_id


def get_sessionless_user_id(claims: AccessClaims, resources: AppResources) -> UUID:
    with resources.begin_session() as session:
        return get_current_user_id(claims, session)


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
# For routes that must hold no database connection while they run, such as uploads.
SessionlessUserId = Annotated[UUID, Depends(get_sessionless_user_id)]
