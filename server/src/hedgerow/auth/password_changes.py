"""Changing a known password, and resetting a forgotten one with a mailed code."""

import secrets
from datetime import timedelta

from sqlalchemy.orm import Session

from hedgerow.auth.models import PasswordResetRecord
from hedgerow.auth.passwords import hash_password, verify_password
from hedgerow.auth.schemas import AuthResult, PasswordChange, PasswordResetConfirmation
from hedgerow.auth.service import lock_user_by_email
from hedgerow.auth.token_families import revoke_user_tokens, start_token_family
from hedgerow.auth.tokens import TokenClaims, hash_token
from hedgerow.core.database import commit_transaction
from hedgerow.core.errors import ValidationFailedError
from hedgerow.core.orm import get_current_time
from hedgerow.core.settings import Settings
from hedgerow.mail.service import queue_mail
from hedgerow.users.models import UserRecord

RESET_CODE_LENGTH = 8
RESET_CODE_MINUTES = 30
MAX_RESET_ATTEMPTS = 5

RESET_SUBJECT = "Reset your Hedgerow password"
RESET_BODY = """Your Hedgerow code is {code}

Enter it in the app within {minutes} minutes to choose a new password.
If you did not ask for it, ignore this message: your password stays the same.
"""
NO_PASSWORD_BODY = """Your Hedgerow account has no password. Sign in with {provider_name} instead.

If you did not ask to reset your password, ignore this message.
"""


def change_password(
    session: Session, settings: Settings, claims: TokenClaims, body: PasswordChange
) -> None:
    """Also succeeds when `new_password` is already set, as in a retry after a lost response."""
    user = session.get_one(UserRecord, claims.user_id, with_for_update=True)
    passwords = (body.current_password, body.new_password)
    if not any(verify_password(settings, password, user.password_hash) for password in passwords):
        # Not 401, which the app would take for an expired token.
        raise ValidationFailedError({"currentPassword": "This is not your current password."})
    _set_password(session, settings, user, body.new_password)
    revoke_user_tokens(session, user.id, kept_family_id=claims.family_id)


def request_password_reset(session: Session, settings: Settings, email: str) -> None:
    """Mail a code that replaces any earlier one. The result does not reveal who has an account."""
    user = lock_user_by_email(session, email)
    if user is None:
        return
    if not user.has_password:
        body = NO_PASSWORD_BODY.format(provider_name=settings.oidc_provider_name)
        queue_mail(session, user.id, RESET_SUBJECT, body)
        return

    code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}}"
    session.merge(
        PasswordResetRecord(
            user_id=user.id,
            code_hash=hash_token(code),
            failed_attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=RESET_CODE_MINUTES),
        )
    )
    body = RESET_BODY.format(code=code, minutes=RESET_CODE_MINUTES)
    queue_mail(session, user.id, RESET_SUBJECT, body)


def confirm_password_reset(
    session: Session, settings: Settings, body: PasswordResetConfirmation
) -> AuthResult:
    invalid_code_error = ValidationFailedError({"code": "This code is wrong or has expired."})
    user = lock_user_by_email(session, body.email)
    reset = session.get(PasswordResetRecord, user.id) if user else None
    if user is None or reset is None:
        raise invalid_code_error
    if reset.expires_at < get_current_time() or reset.failed_attempt_count >= MAX_RESET_ATTEMPTS:
        raise invalid_code_error
    if not secrets.compare_digest(reset.code_hash, hash_token(body.code)):
        reset.failed_attempt_count += 1
        commit_transaction(session)  # The error below would roll the count back.
        raise invalid_code_error

    _set_password(session, settings, user, body.new_password)
    revoke_user_tokens(session, user.id)
    return start_token_family(session, settings, user)


def _set_password(session: Session, settings: Settings, user: UserRecord, password: str) -> None:
    user.password_hash = hash_password(settings, password)
    if reset := session.get(PasswordResetRecord, user.id):
        session.delete(reset)
