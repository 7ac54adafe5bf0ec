from amical.core.errors import ForbiddenError, InvalidFieldError


class WrongPasswordError(ForbiddenError):
    """Not a 401, which would sign the coach out."""

    code = "wrong_password"


class SportLockedError(InvalidFieldError):
    code = "sport_locked"
