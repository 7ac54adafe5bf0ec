"""Score reports: two equal ones confirm a match, and two different ones dispute it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amical.events.service import EventType, publish_event
from amical.matches.access import lock_own_match
from amical.matches.models import Match, MatchState, MatchTeam
from amical.matches.notifications import notify_opponent, publish_match_update
from amical.matches.schemas import ScoreReportInput
from amical.matches.transitions import (
    build_state_error,
    can_report_score,
    compute_outcome,
    read_clock,
)
from amical.notifications.models import NotificationKind


async def report_score(
    session: AsyncSession, coach_id: UUID, match_id: UUID, score: ScoreReportInput, now: datetime
) -> None:
    """Create or replace the report of `coach_id`. Repeating a report changes nothing."""
    match = await lock_own_match(session, coach_id, match_id)
    own_team = match.get_own_team(coach_id)
    if _has_reported(own_team, score):
        return
    if not can_report_score(read_clock(match), now):
        raise build_state_error(match.state, "report a score")

    is_first_report = own_team.reported_at is None
    apply_report(match, own_team, score, now)
    await publish_match_update(session, match)
    if match.state is MatchState.CONFIRMED:
        await notify_opponent(session, NotificationKind.RESULT_CONFIRMED, match, own_team, now)
    elif match.state is MatchState.DISPUTED:
        await notify_opponent(session, NotificationKind.RESULT_DISPUTED, match, own_team, now)
    elif is_first_report:
        await _request_confirmation(session, match, own_team, now)


def apply_report(match: Match, team: MatchTeam, score: ScoreReportInput, now: datetime) -> None:
    """Store `score` as the report of `team`, and derive the state of `match` from both reports."""
    team.reported_home_score = score.home_score
    team.reported_away_score = score.away_score
    team.reported_at = now
    opponent = match.get_opponent_team(team)
    if _has_reported(opponent, score):
        _confirm_score(match, score)
    elif opponent.reported_at is not None:
        match.state = MatchState.DISPUTED
    elif match.state is MatchState.SCHEDULED:
        match.state = MatchState.ENDED
        match.ended_at = now
        match.ended_by = team.coach_id


def _has_reported(team: MatchTeam, score: ScoreReportInput) -> bool:
    return (
        team.reported_home_score == score.home_score
        and team.reported_away_score == score.away_score
    )


def _confirm_score(match: Match, score: ScoreReportInput) -> None:
    match.state = MatchState.CONFIRMED
    match.home_score = score.home_score
    match.away_score = score.away_score
    for team in match.teams:
        team.outcome = compute_outcome(team.side, score.home_score, score.away_score)


async def _request_confirmation(
    session: AsyncSession, match: Match, reporter: MatchTeam, now: datetime
) -> None:
    await notify_opponent(session, NotificationKind.RESULT_REQUESTED, match, reporter, now)
    if opponent_coach_id := match.get_opponent_team(reporter).coach_id:
        await publish_event(session, EventType.RESULT_REQUESTED, match.id, [opponent_coach_id])
