from amical.core.errors import InvalidFieldError


class UnknownPlayerError(InvalidFieldError):
    code = "unknown_player"
