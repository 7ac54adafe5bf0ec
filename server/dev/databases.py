"""Creation, migration and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, event, text
from sqlalchemy.exc import OperationalError

from amical.core.database import CONNECT_TIMEOUT_SECONDS, Database, parse_database_url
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


def build_database_url(database_name: str) -> str:
    """Return the URL of `database_name` on the server of `DATABASE_URL`."""
    url = parse_database_url(DATABASE_URL).set(database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(template_name: str | None = None) -> Iterator[str]:
    """Yield the URL of a new, migrated database: empty, or a copy of `template_name`."""
    database_url = build_database_url(f"amical_test_{uuid4().hex}")
    statement = "CREATE DATABASE {name}"
    if template_name is not None:
        # The default strategy also writes every page to the write-ahead log.
        statement += f" TEMPLATE {template_name} STRATEGY FILE_COPY"
    try:
        _execute_statement(database_url, statement, connect_to="postgres")
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def record_statements(database: Database) -> Iterator[list[str]]:
    """Yield a list that receives the SQL of each statement executed on `database`."""
    statements: list[str] = []

    def append_statement(statement: str, **_arguments: object) -> None:
        statements.append(statement)

    engine = database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)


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
