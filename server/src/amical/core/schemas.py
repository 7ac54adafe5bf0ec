"""Base classes and field types of the API's schemas."""

import unicodedata
from typing import Annotated

from pydantic import AliasGenerator, BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_ADDRESS_LENGTH = 200
MAX_BODY_BYTES = 64 * 1024


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ResponseModel(BaseModel):
    """Validates from a model instance or a result row, and serializes in camelCase."""

    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        # A failed validation is logged, and its input can hold a message text.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_unstorable_text(value: object) -> object:
    """Reject the code points that PostgreSQL and UTF-8 cannot hold."""
    if isinstance(value, str) and any(
        character == "\x00" or "\ud800" <= character <= "\udfff" for character in value
    ):
        raise ValueError("text must not contain a NUL character or a lone surrogate")
    return value


def clean_multiline_text(value: object) -> object:
    """Trim `value` and compose its accents."""
    reject_unstorable_text(value)
    return unicodedata.normalize("NFC", value).strip() if isinstance(value, str) else value


def clean_single_line_text(value: object) -> object:
    """Trim `value`, compose its accents and collapse each run of whitespace to one space."""
    cleaned = clean_multiline_text(value)
    return " ".join(cleaned.split()) if isinstance(cleaned, str) else cleaned


MULTILINE = BeforeValidator(clean_multiline_text)
SINGLE_LINE = BeforeValidator(clean_single_line_text)

Name = Annotated[str, StringConstraints(min_length=1, max_length=80), SINGLE_LINE]
Address = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_ADDRESS_LENGTH), SINGLE_LINE
]
Note = Annotated[str, StringConstraints(max_length=500), MULTILINE]
SearchText = Annotated[str, StringConstraints(max_length=200), SINGLE_LINE]
