"""Selection of exactly the columns that a response schema needs."""

from typing import Any

from pydantic import BaseModel
from sqlalchemy.orm import Bundle, InstrumentedAttribute


def list_schema_columns(
    entity: object, schema: type[BaseModel]
) -> list[InstrumentedAttribute[Any]]:
    """Return the columns of `entity`, a model or an alias of one, that `schema` has as fields."""
    return [getattr(entity, field_name) for field_name in schema.model_fields]


def bundle_schema_columns(name: str, entity: object, schema: type[BaseModel]) -> Bundle[Any]:
    """Select the fields of `schema` from `entity` as the nested row attribute `name`."""
    return Bundle(name, *list_schema_columns(entity, schema))
