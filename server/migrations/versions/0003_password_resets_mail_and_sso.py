"""Password resets, the mail outbox and single sign-on."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "sso_attempts",
        sa.Column("state_hash", sa.String(length=64), nullable=False),
        sa.Column("app_redirect_uri", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.String(length=43), nullable=False),
        sa.Column("is_reauthentication", sa.Boolean(), nullable=False),
        sa.Column("nonce", sa.String(length=128), nullable=False),
        sa.Column("provider_code_verifier", sa.String(length=128), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=True),
        sa.Column("identity_hash", sa.String(length=64), nullable=True),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.PrimaryKeyConstraint("state_hash"),
        sa.UniqueConstraint("code_hash", name=op.f("uq_sso_attempts_code_hash")),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("recipient_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("subject", sa.String(length=200), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_outgoing_mails_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "sso_identities",
        sa.Column("identity_hash", sa.String(length=64), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sso_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("identity_hash"),
    )


def downgrade() -> None:
    op.drop_table("sso_identities")
    op.drop_table("password_resets")
    op.drop_table("outgoing_mails")
    op.drop_table("sso_attempts")
