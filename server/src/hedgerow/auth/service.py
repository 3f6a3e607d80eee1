from sqlalchemy import select
from sqlalchemy.orm import Session

from hedgerow.auth.passwords import hash_password, verify_password
from hedgerow.auth.schemas import AuthResult, Credentials, Registration
from hedgerow.auth.token_families import revoke_token_families, start_token_family
from hedgerow.auth.tokens import TokenKind, decode_token
from hedgerow.core.errors import InvalidCredentialsError
from hedgerow.core.settings import Settings
from hedgerow.users.models import UserRecord
from hedgerow.users.service import create_user


def register_user(session: Session, settings: Settings, body: Registration) -> AuthResult:
    user = create_user(session, body.email, hash_password(settings, body.password))
    return start_token_family(session, settings, user)


def lock_user_by_email(session: Session, email: str) -> UserRecord | None:
    """The lock keeps a sign-in with the old password from overtaking a password change."""
    return session.scalar(select(UserRecord).where(UserRecord.email == email).with_for_update())


def log_in(session: Session, settings: Settings, body: Credentials) -> AuthResult:
    user = lock_user_by_email(session, body.email)
    is_valid = verify_password(settings, body.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email or password is wrong.")
    return start_token_family(session, settings, user)


def log_out(session: Session, settings: Settings, refresh_token: str) -> None:
    claims = decode_token(settings, TokenKind.REFRESH, refresh_token)
    revoke_token_families(session, {claims.family_id})
