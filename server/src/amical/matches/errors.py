from amical.core.errors import ConflictError, InvalidFieldError


class KickoffInPastError(InvalidFieldError):
    code = "kickoff_in_past"


class KickoffTooFarError(InvalidFieldError):
    code = "kickoff_too_far"


class NonexistentTimeError(InvalidFieldError):
    code = "nonexistent_time"


class SameCoachError(InvalidFieldError):
    code = "same_coach"


class SportMismatchError(InvalidFieldError):
    code = "sport_mismatch"


class StartTooEarlyError(ConflictError):
    code = "start_too_early"


class MatchNotStartedError(ConflictError):
    code = "match_not_started"


class MatchInProgressError(ConflictError):
    code = "match_in_progress"


class MatchEndedError(ConflictError):
    code = "match_ended"


class MatchConfirmedError(ConflictError):
    code = "match_confirmed"


class MatchCancelledError(ConflictError):
    code = "match_cancelled"


class GoalLimitError(ConflictError):
    code = "goal_limit_reached"
