"""Conversion of exceptions to the same statuses and codes as HTTP responses have."""

import logging
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import exc

from amical.core.error_responses import FieldError, convert_validation_error, describe_field_errors
from amical.core.errors import (
    AppError,
    InvalidFieldError,
    RateLimitedError,
    ServiceUnavailableError,
)
from amical.realtime.server_frames import CommandRejectedFrame

logger = logging.getLogger(__name__)


def convert_exception(error: Exception, operation_name: str) -> AppError:
    """Return the error that a client may see for `error`, and log it if it is unexpected."""
    if isinstance(error, AppError):
        return error
    if isinstance(error, exc.OperationalError | exc.TimeoutError):
        logger.error("Database unavailable for %s: %s", operation_name, error)
        return ServiceUnavailableError("Database unavailable")
    logger.error("Unexpected error in %s", operation_name, exc_info=error)
    return AppError("Internal server error")


def build_error_rejection(client_id: UUID | None, error: AppError) -> CommandRejectedFrame:
    rejection = CommandRejectedFrame(
        client_id=client_id,
        status=error.status_code,
        code=error.code,
        message=error.message,
        field_errors=[],
    )
    if isinstance(error, InvalidFieldError):
        rejection.field_errors = [FieldError.model_validate(error)]
    if isinstance(error, RateLimitedError):
        rejection.retry_after_seconds = error.retry_after_seconds
    return rejection


def build_validation_rejection(
    client_id: UUID | None, error: ValidationError
) -> CommandRejectedFrame:
    # A location starts with the frame's type, and is empty when that is missing or unknown.
    field_errors = [
        convert_validation_error({**item, "loc": item["loc"] or ("type",)})
        for item in error.errors()
    ]
    return CommandRejectedFrame(
        client_id=client_id,
        status=InvalidFieldError.status_code,
        code=InvalidFieldError.code,
        message=describe_field_errors(field_errors),
        field_errors=field_errors,
    )
