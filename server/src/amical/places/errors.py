from amical.core.errors import InvalidFieldError


class OutsideFranceError(InvalidFieldError):
    code = "outside_france"
