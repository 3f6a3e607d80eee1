"""Loads the gazetteer. It has no DDL, so an interrupted load rolls back and can run again."""

from alembic import context, op

from hedgerow.places.gazetteer import read_gazetteer, replace_places

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    replace_places(op.get_bind(), read_gazetteer(context.config.attributes.get("place_limit")))


def downgrade() -> None:
    replace_places(op.get_bind(), [])
