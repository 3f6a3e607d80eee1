"""Media, its references and pending removals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "storage_removals",
        sa.Column("storage_key", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("storage_key"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("owner_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("storage_key", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("kind", sa.String(length=20), nullable=False),
        sa.Column("mime", sa.String(length=100), nullable=False),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("is_thumbnail_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_media_is_thumbnail_pending"), "media", ["is_thumbnail_pending"], unique=False
    )
    op.create_table(
        "media_references",
        sa.Column("holder_type", sa.String(length=20), nullable=False),
        sa.Column("holder_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("media_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("point_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_media_references_media_id")
        ),
        sa.ForeignKeyConstraint(
            ["point_id"],
            ["points.id"],
            name=op.f("fk_media_references_point_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("holder_type", "holder_id", "media_id"),
    )


def downgrade() -> None:
    op.drop_table("media_references")
    op.drop_table("media")
    op.drop_table("storage_removals")
