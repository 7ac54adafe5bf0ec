"""Alembic environment. The database is `DATABASE_URL`, unless the caller passes `database_url`."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import amical.app
import amical.jobs  # noqa: F401 (with amical.app, imports every model)
from amical.core.database import Base, parse_database_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
