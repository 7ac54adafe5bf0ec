"""Selection of exactly the columns that a response schema needs.

A list selects each item as one JSON text. Pydantic parses it several times faster than the driver
and SQLAlchemy convert the same values column by column.
"""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import (
    JSON,
    ColumnElement,
    Executable,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    func,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, Session

IdExpression = UUID | SQLColumnExpression[UUID]
# A column or a label.
NamedColumn = ColumnElement[Any] | InstrumentedAttribute[Any]

SchemaT = TypeVar("SchemaT", bound=BaseModel)


def list_schema_columns(
    entity: object, schema: type[BaseModel]
) -> list[InstrumentedAttribute[Any]]:
    """Return the columns of `entity`, a model or an alias of one, that `schema` has as fields."""
    return [getattr(entity, field_name) for field_name in schema.model_fields]


def build_json_object(*columns: NamedColumn) -> ColumnElement[Any]:
    """Return a JSON object whose keys are the names of `columns`."""
    arguments = (item for column in columns for item in (literal_column(f"'{column.key}'"), column))
    return func.json_build_object(*arguments, type_=JSON)


def nest_schema_columns(name: str, entity: object, schema: type[BaseModel]) -> NamedColumn:
    """Select the fields of `schema` from `entity` as the JSON object `name`."""
    return build_json_object(*list_schema_columns(entity, schema)).label(name)


def select_json(*columns: NamedColumn) -> Select[str]:
    """Select `columns` as the JSON text `item`."""
    return select(build_json_object(*columns).cast(Text).label("item"))


async def fetch_rows(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Execute `statement`, which selects no entity, without the cost of the ORM's loading."""

    def execute_statement(sync_session: Session) -> Sequence[Row[*tuple[Any, ...]]]:
        sync_session.flush()
        return sync_session.connection().execute(statement, parameters).all()

    return await session.run_sync(execute_statement)


async def fetch_items(
    session: AsyncSession,
    schema: type[SchemaT],
    statement: Executable,
    parameters: Mapping[str, object],
) -> list[SchemaT]:
    """Execute `statement`, built with `select_json`, and validate each row as `schema`."""
    rows = await fetch_rows(session, statement, parameters)
    return [schema.model_validate_json(row.item) for row in rows]
