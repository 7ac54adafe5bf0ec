"""Typed errors. A feature subclasses one per `code` that the app must explain."""

from typing import ClassVar


class AppError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class UnauthorizedError(AppError):
    """The session token is missing, expired or revoked. The app signs out."""

    status_code = 401
    code = "unauthorized"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    """Also raised for another coach's private row, so that an id reveals nothing."""

    status_code = 404
    code = "not_found"


class ConflictError(AppError):
    status_code = 409
    code = "conflict"


class BodyTooLargeError(AppError):
    status_code = 413
    code = "body_too_large"


class InvalidFieldError(AppError):
    """A business rule rejects the request field `field`, named as in the JSON body."""

    status_code = 422
    code = "invalid_request"

    def __init__(self, field: str, message: str, limit: int | None = None) -> None:
        super().__init__(message)
        self.field = field
        self.limit = limit


class RateLimitedError(AppError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(AppError):
    status_code = 503
    code = "service_unavailable"


def list_error_codes(error_class: type[AppError] = AppError) -> set[str]:
    """Return the codes of `error_class` and of all its imported subclasses."""
    return {error_class.code}.union(*map(list_error_codes, error_class.__subclasses__()))
