"""Posts, comments and likes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("point_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("point_owner_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("caption", sa.String(length=1000), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["point_id"], ["points.id"], name=op.f("fk_posts_point_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_posts_owner_feed", "posts", ["point_owner_id", "created_at", "id"], unique=False
    )
    op.create_index("ix_posts_point_feed", "posts", ["point_id", "created_at", "id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("post_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("body", sa.String(length=500), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_comments_thread", "comments", ["post_id", "created_at", "id"], unique=False)
    op.create_table(
        "likes",
        sa.Column("post_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id"),
    )


def downgrade() -> None:
    op.drop_table("likes")
    op.drop_table("comments")
    op.drop_table("posts")
