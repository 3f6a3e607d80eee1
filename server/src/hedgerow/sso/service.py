import secrets
from datetime import timedelta
from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import select
from sqlalchemy.orm import Session

from hedgerow.auth.schemas import AuthResult
from hedgerow.auth.token_families import start_token_family
from hedgerow.auth.tokens import hash_token
from hedgerow.core.errors import InvalidCredentialsError, ValidationFailedError
from hedgerow.core.orm import get_current_time
from hedgerow.core.resources import Resources
from hedgerow.core.settings import Settings
from hedgerow.sso.models import SsoAttemptRecord, SsoIdentityRecord
from hedgerow.sso.provider import AuthorizationRequest, Identity
from hedgerow.sso.schemas import SsoProof, SsoStart
from hedgerow.users.models import UserRecord
from hedgerow.users.service import create_user

ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=5)


def save_attempt(resources: Resources, body: SsoStart, request: AuthorizationRequest) -> None:
    with resources.begin_session() as session:
        session.add(
            SsoAttemptRecord(
                state_hash=hash_token(request.state),
                app_redirect_uri=body.redirect_uri,
                app_code_challenge=body.code_challenge,
                is_reauthentication=body.is_reauthentication,
                nonce=request.nonce,
                provider_code_verifier=request.code_verifier,
                expires_at=get_current_time() + ATTEMPT_LIFETIME,
            )
        )


def find_attempt(resources: Resources, state: str) -> SsoAttemptRecord | None:
    with resources.begin_session() as session:
        return session.get(SsoAttemptRecord, hash_token(state))


def is_attempt_pending(attempt: SsoAttemptRecord) -> bool:
    return attempt.code_hash is None and attempt.expires_at > get_current_time()


def issue_code(resources: Resources, attempt: SsoAttemptRecord, identity: Identity) -> str:
    code = secrets.token_urlsafe(32)
    with resources.begin_session() as session:
        session.add(attempt)
        attempt.code_hash = hash_token(code)
        attempt.identity_hash = identity.identity_hash
        attempt.email = identity.verified_email
        attempt.expires_at = get_current_time() + CODE_LIFETIME
    return code


def log_in(session: Session, settings: Settings, proof: SsoProof) -> AuthResult:
    attempt = _redeem_code(session, proof)
    if attempt is None:
        raise InvalidCredentialsError("code is unknown, used or expired, or codeVerifier is wrong.")
    if identity := session.get(SsoIdentityRecord, attempt.identity_hash):
        return start_token_family(session, settings, session.get_one(UserRecord, identity.user_id))

    if attempt.email is None:
        raise ValidationFailedError({"email": "Your provider shared no verified e-mail address."})
    # Raises `email_taken` for an existing account: a matching address is no reason to link it.
    user = create_user(session, attempt.email, password_hash=None)
    session.add(SsoIdentityRecord(identity_hash=attempt.identity_hash, user_id=user.id))
    return start_token_family(session, settings, user)


def verify_reauthentication(session: Session, user_id: UUID, proof: SsoProof) -> bool:
    attempt = _redeem_code(session, proof)
    if attempt is None or not attempt.is_reauthentication:
        return False
    identity = session.get(SsoIdentityRecord, attempt.identity_hash)
    return identity is not None and identity.user_id == user_id


def _redeem_code(session: Session, proof: SsoProof) -> SsoAttemptRecord | None:
    attempt = session.scalar(
        select(SsoAttemptRecord)
        .where(
            SsoAttemptRecord.code_hash == hash_token(proof.code),
            SsoAttemptRecord.app_code_challenge == create_s256_code_challenge(proof.code_verifier),
            SsoAttemptRecord.expires_at > get_current_time(),
        )
        .with_for_update()
    )
    if attempt:
        session.delete(attempt)
    return attempt
