from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Connection
from sqlalchemy.exc import DBAPIError

from hedgerow.auth.token_families import require_active_family
from hedgerow.auth.tokens import TokenClaims, TokenKind, decode_token
from hedgerow.core.dependencies import AppResources, DatabaseSession
from hedgerow.core.errors import TokenInvalidError
from hedgerow.core.resources import Resources

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(resources: AppResources, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise TokenInvalidError("The Authorization header has no bearer token.")
    return decode_token(resources.settings, TokenKind.ACCESS, credentials.credentials)


# Signature and expiry only. The user id aliases and `open_read_connection` check revocation.
AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


def get_current_user_id(claims: AccessClaims, session: DatabaseSession) -> UUID:
    require_active_family(session.connection(), claims)
    return claims.user_id


@contextmanager
def open_read_connection(resources: Resources, claims: TokenClaims) -> Iterator[Connection]:
    """Check that the token is not revoked, and yield a connection without a transaction.

    The busiest reads use it in place of `DatabaseSession` and `CurrentUserId`, so that the whole
    request takes one turn in the thread pool instead of three.
    """
    with resources.read_engine.connect() as connection:
        try:
            require_active_family(connection, claims)
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
            # MySQL closed the connection while it was in the pool. The next statement reconnects.
            connection.rollback()
            require_active_family(connection, claims)
        yield connection


def get_sessionless_user_id(claims: AccessClaims, resources: AppResources) -> UUID:
    with open_read_connection(resources, claims):
        return claims.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
# For routes that must hold no database connection while they run, such as uploads.
SessionlessUserId = Annotated[UUID, Depends(get_sessionless_user_id)]
