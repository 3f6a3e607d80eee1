from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base, CreatedAt


class SsoIdentityRecord(Base):
    __tablename__ = "sso_identities"

    # A hash of the ID token's issuer and subject.
    identity_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))


class SsoAttemptRecord(Base):
    """One sign-on attempt, from the app's request until the app redeems its one-time code."""

    __tablename__ = "sso_attempts"

    state_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    app_redirect_uri: Mapped[str] = mapped_column(Text)
    app_code_challenge: Mapped[str] = mapped_column(String(43))
    is_reauthentication: Mapped[bool]
    nonce: Mapped[str] = mapped_column(String(128))
    provider_code_verifier: Mapped[str] = mapped_column(String(128))
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    # Set once the provider has confirmed who signed in.
    code_hash: Mapped[str | None] = mapped_column(String(64), unique=True)
    identity_hash: Mapped[str | None] = mapped_column(String(64))
    email: Mapped[str | None] = mapped_column(String(254))
