from amical.core.errors import ConflictError, InvalidFieldError


class TeamLimitError(ConflictError):
    code = "team_limit_reached"


class DuplicateNumberError(InvalidFieldError):
    code = "duplicate_number"
