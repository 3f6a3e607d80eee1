"""Places."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("region", sa.String(length=200), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "place_names",
        sa.Column("tier", sa.SmallInteger(), nullable=False),
        sa.Column("search_key", sa.VARBINARY(length=255), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("tier", "search_key", "place_id"),
    )


def downgrade() -> None:
    op.drop_table("place_names")
    op.drop_table("places")
