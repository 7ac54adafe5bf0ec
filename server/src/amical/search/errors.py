from amical.core.errors import ConflictError


class AlertLimitError(ConflictError):
    code = "alert_limit_reached"
