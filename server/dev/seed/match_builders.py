"""Builders of seeded matches. They only add rows, so that one flush inserts them in batches."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from amical.matches.models import Goal, Match, MatchState, Side, SourceType
from amical.matches.results import apply_report
from amical.matches.schedule import ScheduleInput, resolve_schedule
from amical.matches.schemas import ScoreReportInput
from amical.matches.service import build_match
from amical.places.regions import get_time_zone
from amical.teams.models import Team

MATCH_MINUTES = 60


class SeededGoal(NamedTuple):
    minute: int
    team: Team
    player_number: int


def add_scheduled_match(session: AsyncSession, home: Team, away: Team, kickoff: datetime) -> Match:
    local_kickoff = kickoff.astimezone(get_time_zone(home.region))
    created_at = kickoff - timedelta(days=30)
    schedule_input = ScheduleInput(
        date=local_kickoff.date(),
        time=local_kickoff.time().replace(second=0, microsecond=0),
        place=home.ground_address,
        lat=home.ground_lat,
        lng=home.ground_lng,
    )
    match = build_match(
        home_team=home,
        away_team=away,
        schedule=resolve_schedule(schedule_input, created_at),
        source_type=SourceType.CHALLENGE,
        source_id=uuid4(),
        now=created_at,
    )
    session.add(match)
    return match


def add_live_match(
    session: AsyncSession, home: Team, away: Team, kickoff: datetime, goals: Sequence[SeededGoal]
) -> Match:
    match = add_scheduled_match(session, home, away, kickoff)
    match.state = MatchState.LIVE
    match.started_at = match.kickoff
    match.home_score = sum(goal.team is home for goal in goals)
    match.away_score = len(goals) - match.home_score
    for minute, team, player_number in goals:
        side = Side.HOME if team is home else Side.AWAY
        match.goals.add(
            Goal(
                client_id=uuid4(),
                side=side,
                entered_by_side=side,
                player_id=next(
                    player.id for player in team.players if player.number == player_number
                ),
                player_number=player_number,
                minute=minute,
                created_at=match.kickoff + timedelta(minutes=minute),
            )
        )
    return match


def add_ended_match(
    session: AsyncSession, home: Team, away: Team, kickoff: datetime, goals: Sequence[SeededGoal]
) -> Match:
    """Add a match that the home coach has ended and reported with its live score."""
    match = add_live_match(session, home, away, kickoff, goals)
    match.state = MatchState.ENDED
    match.ended_at = match.kickoff + timedelta(minutes=MATCH_MINUTES)
    match.ended_by = home.coach_id
    add_score_report(match, home, match.home_score, match.away_score)
    return match


def add_score_report(match: Match, team: Team, home_score: int, away_score: int) -> None:
    score = ScoreReportInput(home_score=home_score, away_score=away_score)
    reported_at = match.kickoff + timedelta(minutes=MATCH_MINUTES + 12)
    apply_report(match, match.get_own_team(team.coach_id), score, reported_at)
