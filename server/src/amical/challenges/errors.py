from amical.core.errors import ConflictError


class ChallengeClosedError(ConflictError):
    code = "challenge_closed"


class DuplicateChallengeError(ConflictError):
    code = "duplicate_challenge"


class MatchNotReplaceableError(ConflictError):
    code = "match_not_replaceable"
