from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import text

from dev.server.database import build_alembic_config


def test_migrations_match_the_models(database_url):
    # Raises, listing the differences, when autogenerate would write a new migration.
    assert command.check(build_alembic_config(database_url)) is None


def test_migrations_form_one_chain(database_url):
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))

    assert len(scripts.get_heads()) == 1


def test_every_table_stores_all_of_unicode(resources):
    with resources.engine.connect() as connection:
        collations = connection.scalars(
            text(
                "SELECT DISTINCT table_collation FROM information_schema.tables "
                "WHERE table_schema = DATABASE() AND table_name != 'alembic_version'"
            )
        )

        assert collations.all() == ["utf8mb4_bin"]
