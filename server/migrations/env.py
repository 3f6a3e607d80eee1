import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum

from hedgerow.core.database import create_database_engine
from hedgerow.core.orm import Base, UtcDateTime
from hedgerow.models import import_models


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render column types as plain SQL types, so that migrations import no application code."""
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set.")

import_models()
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
