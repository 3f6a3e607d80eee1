"""Signing and verifying JWTs. Revocation is in `token_families`."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from hedgerow.core.errors import TokenInvalidError
from hedgerow.core.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    family_id: UUID
    expires_at: datetime


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, kind: TokenKind, claims: TokenClaims) -> str:
    payload = {
        "aud": kind,
        "sub": str(claims.user_id),
        "sid": str(claims.family_id),
        "exp": claims.expires_at,
        "jti": secrets.token_urlsafe(16),
    }
    return jwt.encode(payload, _load_key(settings.jwt_secret), ALGORITHM)


def decode_token(settings: Settings, kind: TokenKind, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_key(settings.jwt_secret), [ALGORITHM], audience=kind)
    except jwt.InvalidTokenError:
        raise TokenInvalidError(f"The {kind} token is invalid or expired.") from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), expires_at)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
