"""Creation, migration and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from amical.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from dev.settings import DATABASE_URL

SERVER_DIRECTORY = Path(__file__).parent.parent


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, and migrate it."""
    try:
        _execute_statement(database_url, "SELECT 1")
    except OperationalError:
        _execute_statement(database_url, "CREATE DATABASE {name}", connect_to="postgres")
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    _execute_statement(
        database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)", connect_to="postgres"
    )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `DATABASE_URL`."""
    url = parse_database_url(DATABASE_URL).set(database=f"amical_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def _execute_statement(database_url: str, statement: str, connect_to: str | None = None) -> None:
    """Execute `statement`, in which `{name}` is the quoted database name of `database_url`."""
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database=connect_to or url.database),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    quoted_name = engine.dialect.identifier_preparer.quote(url.database or "")
    with engine.connect() as connection:
        connection.execute(text(statement.format(name=quoted_name)))
