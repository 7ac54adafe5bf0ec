"""Rendering of every error as `{code, message, fieldErrors?}`."""

import logging
from collections.abc import Mapping
from typing import Annotated, Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from amical.core.errors import (
    AppError,
    BodyTooLargeError,
    InvalidFieldError,
    NotFoundError,
    RateLimitedError,
    ServiceUnavailableError,
    list_error_codes,
)
from amical.core.schemas import MAX_BODY_BYTES, ResponseModel

logger = logging.getLogger(__name__)

# Pydantic error type -> (field error code, key of the limit in the error's context)
_FIELD_ERROR_CODES = {
    "missing": ("required", None),
    "string_too_short": ("too_short", "min_length"),
    "string_too_long": ("too_long", "max_length"),
    "too_long": ("too_many", "max_length"),
    "greater_than_equal": ("too_small", "ge"),
    "less_than_equal": ("too_large", "le"),
}


def _publish_error_codes(schema: dict[str, Any]) -> None:
    """List the codes in the OpenAPI file, so that the app fails to compile without their texts."""
    field_error_codes = {code for code, _ in _FIELD_ERROR_CODES.values()}
    schema["enum"] = sorted(list_error_codes() | field_error_codes)


ErrorCode = Annotated[str, Field(json_schema_extra=_publish_error_codes)]


class FieldError(ResponseModel):
    field: str
    code: ErrorCode
    message: str
    limit: int | None


class ErrorResponse(ResponseModel, json_schema_serialization_defaults_required=False):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] = Field(default_factory=list)


def convert_validation_error(error: Mapping[str, Any]) -> FieldError:
    code, limit_key = _FIELD_ERROR_CODES.get(error["type"], (InvalidFieldError.code, None))
    source, *path = error["loc"]
    return FieldError(
        field=".".join(map(str, path)) or source,
        code=code,
        message=error["msg"],
        limit=error["ctx"][limit_key] if limit_key else None,
    )


def describe_field_errors(field_errors: list[FieldError]) -> str:
    return "Invalid fields: " + ", ".join(error.field for error in field_errors)


def _render_error(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_unset=True), status_code, headers)


def _render_body_too_large() -> JSONResponse:
    message = f"The request body is limited to {MAX_BODY_BYTES} bytes"
    body = ErrorResponse(code=BodyTooLargeError.code, message=message)
    return _render_error(BodyTooLargeError.status_code, body)


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Rejects an oversized Content-Length itself, since the base class does so in plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_http = scope["type"] == "http"
        if is_http and int(Headers(scope=scope).get("content-length", 0)) > self.max_body_size:
            await _render_body_too_large()(scope, receive, send)
        else:
            await super().__call__(scope, receive, send)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_request: Request, error: AppError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message)
        headers = {}
        if isinstance(error, InvalidFieldError):
            body.field_errors = [FieldError.model_validate(error)]
        if isinstance(error, RateLimitedError):
            headers["Retry-After"] = str(error.retry_after_seconds)
        return _render_error(error.status_code, body, headers)

    # The default handler echoes the input, passwords included.
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = [convert_validation_error(item) for item in error.errors()]
        message = describe_field_errors(field_errors)
        body = ErrorResponse(
            code=InvalidFieldError.code, message=message, field_errors=field_errors
        )
        return _render_error(InvalidFieldError.status_code, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == BodyTooLargeError.status_code:
            return _render_body_too_large()
        is_not_found = error.status_code == NotFoundError.status_code
        code = NotFoundError.code if is_not_found else InvalidFieldError.code
        body = ErrorResponse(code=code, message=error.detail)
        return _render_error(error.status_code, body, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable for %s %s: %s", request.method, request.url.path, error)
        return await handle_app_error(request, ServiceUnavailableError("Database unavailable"))

    # Starlette raises the error again after the response, and uvicorn logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return await handle_app_error(request, AppError("Internal server error"))
