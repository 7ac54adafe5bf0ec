from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from amical.core.database import Base
from dev.databases import create_alembic_config, create_temporary_database


def test_migrations_match_models(api):
    with api.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        table_names = inspect(create_engine(database_url, poolclass=NullPool)).get_table_names()

    assert table_names == ["alembic_version"]
