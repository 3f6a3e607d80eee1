"""Issuing, rotating and revoking the tokens of a signed-in device."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, delete, select
from sqlalchemy.orm import Session

from hedgerow.auth.models import RefreshTokenRecord, TokenFamilyRecord
from hedgerow.auth.schemas import AuthResult, Tokens
from hedgerow.auth.tokens import (
    ACCESS_TOKEN_LIFETIME,
    REFRESH_TOKEN_LIFETIME,
    TokenClaims,
    TokenKind,
    decode_token,
    encode_token,
    hash_token,
)
from hedgerow.core.database import commit_transaction
from hedgerow.core.errors import AccountDeletedError, TokenInvalidError
from hedgerow.core.orm import get_current_time
from hedgerow.core.settings import Settings
from hedgerow.events.publisher import publish_broadcast
from hedgerow.events.schemas import TokenRevocation
from hedgerow.users.models import UserRecord
from hedgerow.users.schemas import Account

FAMILY_EXISTS = select(1).where(TokenFamilyRecord.id == bindparam("family_id"))


def start_token_family(session: Session, settings: Settings, user: UserRecord) -> AuthResult:
    family = TokenFamilyRecord(
        user_id=user.id, expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME
    )
    session.add(family)
    session.flush()
    tokens = _issue_tokens(session, settings, family)
    return AuthResult(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=Account.model_validate(user),
    )


def rotate_tokens(session: Session, settings: Settings, refresh_token: str) -> Tokens:
    """Issue a successor. The token stays valid, for retries, until one of them is used."""
    claims = decode_token(settings, TokenKind.REFRESH, refresh_token)
    family = session.get(TokenFamilyRecord, claims.family_id, with_for_update=True)
    if family is None:
        if session.get(UserRecord, claims.user_id) is None:
            raise AccountDeletedError(f"User {claims.user_id} is deleted.")
        raise TokenInvalidError("The refresh token is revoked.")

    token = session.get(RefreshTokenRecord, hash_token(refresh_token))
    if token is None:
        revoke_token_families(session, {family.id})
        commit_transaction(session)  # The error below would roll the revocation back.
        raise TokenInvalidError("The refresh token was reused, so its token family is revoked.")

    if not token.is_used:
        token.is_used = True
        session.execute(
            delete(RefreshTokenRecord).where(
                RefreshTokenRecord.family_id == family.id,
                RefreshTokenRecord.token_hash != token.token_hash,
            )
        )
    family.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    return _issue_tokens(session, settings, family)


def require_active_family(connection: Connection, claims: TokenClaims) -> None:
    if not connection.scalar(FAMILY_EXISTS, {"family_id": claims.family_id}):
        raise TokenInvalidError("The access token is revoked.")


def revoke_token_families(session: Session, family_ids: set[UUID]) -> None:
    session.execute(delete(TokenFamilyRecord).where(TokenFamilyRecord.id.in_(family_ids)))
    publish_broadcast(session, TokenRevocation(token_family_ids=family_ids))


def revoke_user_tokens(session: Session, user_id: UUID, kept_family_id: UUID | None = None) -> None:
    family_ids = session.scalars(
        select(TokenFamilyRecord.id).where(
            TokenFamilyRecord.user_id == user_id, TokenFamilyRecord.id != kept_family_id
        )
    )
    revoke_token_families(session, set(family_ids))


def _issue_tokens(session: Session, settings: Settings, family: TokenFamilyRecord) -> Tokens:
    access_claims = TokenClaims(
        family.user_id, family.id, get_current_time() + ACCESS_TOKEN_LIFETIME
    )
    refresh_claims = TokenClaims(family.user_id, family.id, family.expires_at)
    tokens = Tokens(
        access_token=encode_token(settings, TokenKind.ACCESS, access_claims),
        refresh_token=encode_token(settings, TokenKind.REFRESH, refresh_claims),
    )
    session.add(
        RefreshTokenRecord(token_hash=hash_token(tokens.refresh_token), family_id=family.id)
    )
    return tokens
