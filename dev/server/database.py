"""Creates, migrates and drops development and test databases."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"


def build_alembic_config(database_url: str, place_limit: int | None = 0) -> Config:
    attributes = {"database_url": database_url, "place_limit": place_limit}
    return Config(ALEMBIC_CONFIG_PATH, attributes=attributes)


def create_database(database_url: str, place_limit: int | None = 0) -> None:
    """Create the database if it is missing, and migrate it.

    The gazetteer gets its `place_limit` most populous places. None loads all, which takes seconds.
    """
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS")
    command.upgrade(build_alembic_config(database_url, place_limit), "head")


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, "DROP DATABASE IF EXISTS")


def _execute_on_server(database_url: str, statement_prefix: str) -> None:
    url = make_url(database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        connection.exec_driver_sql(f"{statement_prefix} {quoted_name}")
