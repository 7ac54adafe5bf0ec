from amical.core.errors import ConflictError


class AnnouncementLimitError(ConflictError):
    code = "announcement_limit_reached"


class AnnouncementClosedError(ConflictError):
    code = "announcement_closed"


class InterestClosedError(ConflictError):
    code = "interest_closed"
