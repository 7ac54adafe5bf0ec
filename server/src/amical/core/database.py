"""The connection pool and the declarative base of all models."""

import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_SETTINGS = {
    "timezone": "UTC",
    # Lets a name search tolerate a wrong word.
    "pg_trgm.word_similarity_threshold": 0.5,
    # The default of 4 assumes a rotating disk, and scans a table to join a few hundred rows.
    "random_page_cost": 1.1,
    # Compiling takes longer than any statement of a request.
    "jit": "off",
}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]


def build_enum_type(enum_class: type[enum.Enum]) -> Enum:
    """Store `enum_class` by value in a VARCHAR, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: build_enum_type(enum.StrEnum),
    }


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver selected."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Wait for the lock named `key`, and hold it until the transaction of `session` ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))


class Database:
    """One connection pool with two session factories.

    `begin_transaction()` commits when its block exits without an exception. `begin_read()` is in
    autocommit mode, which saves a read the BEGIN and COMMIT round trips.
    """

    def __init__(self, database_url: str) -> None:
        self.engine = create_async_engine(
            parse_database_url(database_url),
            pool_size=POOL_SIZE,
            max_overflow=0,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            # Parameters hold message texts and hashes, which must not reach the logs.
            hide_parameters=True,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                "options": " ".join(
                    f"-c {name}={value}" for name, value in CONNECTION_SETTINGS.items()
                ),
            },
        )
        transactional_engine = self.engine.execution_options(isolation_level="READ COMMITTED")
        self.begin_read = async_sessionmaker(self.engine, autoflush=False)
        self.begin_transaction = async_sessionmaker(
            transactional_engine, expire_on_commit=False
        ).begin
