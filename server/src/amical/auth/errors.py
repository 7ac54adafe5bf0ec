from amical.core.errors import AppError, ForbiddenError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class UnverifiedError(ForbiddenError):
    code = "unverified"


class SuspendedError(ForbiddenError):
    code = "suspended"


class InvalidLinkError(AppError):
    status_code = 400
    code = "invalid_link"
