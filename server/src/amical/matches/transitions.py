"""The state machine and the clock of a match, as pure functions.

A transition whose effect already holds returns its argument, so a repeated command is harmless.
"""

from dataclasses import dataclass, fields, replace
from datetime import datetime, timedelta

from amical.core.errors import ConflictError
from amical.matches import errors
from amical.matches.models import (
    AWAITING_CONFIRMATION_STATES,
    IN_PROGRESS_STATES,
    MatchState,
    Outcome,
    Side,
)

START_LEAD_TIME = timedelta(minutes=30)
MAX_MATCH_DURATION = timedelta(hours=4)
MAX_MINUTE = 120

_STATE_ERRORS: dict[MatchState, type[ConflictError]] = {
    MatchState.SCHEDULED: errors.MatchNotStartedError,
    MatchState.LIVE: errors.MatchInProgressError,
    MatchState.PAUSED: errors.MatchInProgressError,
    MatchState.ENDED: errors.MatchEndedError,
    MatchState.DISPUTED: errors.MatchEndedError,
    MatchState.CONFIRMED: errors.MatchConfirmedError,
    MatchState.CANCELLED: errors.MatchCancelledError,
}


@dataclass(frozen=True)
class MatchClock:
    """The columns of `Match` that the live commands read and write."""

    state: MatchState
    kickoff: datetime
    started_at: datetime | None
    paused_at: datetime | None
    paused_ms: int
    ended_at: datetime | None


def read_clock(source: object) -> MatchClock:
    """Return the clock of `source`, a `Match` or a `MatchRow`."""
    return MatchClock(*(getattr(source, field.name) for field in fields(MatchClock)))


def build_state_error(state: MatchState, action: str) -> ConflictError:
    """Return the error for an `action` that `state` forbids. Its code names the state."""
    return _STATE_ERRORS[state](f"Cannot {action}: the match state is {state}")


def start_clock(clock: MatchClock, now: datetime) -> MatchClock:
    if clock.started_at is not None:
        return clock
    if clock.state is not MatchState.SCHEDULED:
        raise build_state_error(clock.state, "start")
    start_allowed_at = clock.kickoff - START_LEAD_TIME
    if now < start_allowed_at:
        raise errors.StartTooEarlyError(f"Cannot start before {start_allowed_at.isoformat()}")
    return replace(clock, state=MatchState.LIVE, started_at=now)


def pause_clock(clock: MatchClock, now: datetime) -> MatchClock:
    paused_at = _resolve_command_time(clock, "pause", now)
    if clock.state is not MatchState.LIVE:
        return clock
    return replace(clock, state=MatchState.PAUSED, paused_at=paused_at)


def resume_clock(clock: MatchClock, now: datetime) -> MatchClock:
    resumed_at = _resolve_command_time(clock, "resume", now)
    if clock.paused_at is None:
        return clock
    # `now` is read before the row lock, so it can precede a concurrent pause.
    pause_ms = max((resumed_at - clock.paused_at) // timedelta(milliseconds=1), 0)
    return replace(
        clock, state=MatchState.LIVE, paused_at=None, paused_ms=clock.paused_ms + pause_ms
    )


def end_clock(clock: MatchClock, now: datetime) -> MatchClock:
    ended_at = _resolve_command_time(clock, "end", now)
    if clock.state not in IN_PROGRESS_STATES:
        return clock
    return replace(resume_clock(clock, ended_at), state=MatchState.ENDED, ended_at=ended_at)


def _resolve_command_time(clock: MatchClock, action: str, now: datetime) -> datetime:
    """Return when `action` takes effect on a started match: at its automatic end at the latest."""
    if clock.started_at is None:
        raise build_state_error(clock.state, action)
    return min(now, clock.started_at + MAX_MATCH_DURATION)


def compute_minute(clock: MatchClock, now: datetime) -> int | None:
    """Return the displayed minute, or None for a match that was never started."""
    if clock.started_at is None:
        return None
    stopped_at = (
        clock.ended_at or clock.paused_at or min(now, clock.started_at + MAX_MATCH_DURATION)
    )
    elapsed = stopped_at - clock.started_at - timedelta(milliseconds=clock.paused_ms)
    return min(max(elapsed // timedelta(minutes=1), 0) + 1, MAX_MINUTE)


def can_report_score(clock: MatchClock, now: datetime) -> bool:
    return clock.state in AWAITING_CONFIRMATION_STATES or needs_score(clock, now)


def needs_score(clock: MatchClock, now: datetime) -> bool:
    """Tell whether kickoff has passed with neither a start nor a score report."""
    return clock.state is MatchState.SCHEDULED and now >= clock.kickoff


def compute_outcome(side: Side, home_score: int, away_score: int) -> Outcome:
    if home_score == away_score:
        return Outcome.DRAWN
    winning_side = Side.HOME if home_score > away_score else Side.AWAY
    return Outcome.WON if side is winning_side else Outcome.LOST
