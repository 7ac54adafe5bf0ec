"""Everything that the screens of one match show to one of its coaches."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import bundle_schema_columns
from amical.matches.access import build_not_found_error
from amical.matches.models import Goal, Match, MatchState, MatchTeam, Side
from amical.matches.schemas import MatchDetail, MatchGoal, MatchPlayer, MatchSummary
from amical.matches.summaries import OPPONENT_TEAM, OWN_TEAM, SELECT_SUMMARIES, build_match_summary
from amical.teams.models import Player

DUPLICATE_GOAL_WINDOW_MINUTES = 1

# One row per goal: a single statement reads the version, the score and the goals consistently.
_SELECT_MATCH_WITH_GOALS = (
    SELECT_SUMMARIES.add_columns(bundle_schema_columns("coach", Coach, CoachSummary), Goal)
    .outerjoin(
        Coach,
        and_(Coach.id == OPPONENT_TEAM.coach_id, build_visible_coach_filter(bindparam("coach_id"))),
    )
    .outerjoin(Goal, and_(Goal.match_id == Match.id, ~Goal.deleted))
    .where(Match.id == bindparam("match_id"))
    .order_by(Goal.minute, Goal.created_at)
)

_SELECT_PLAYERS = (
    select(
        MatchTeam.side,
        Player.id,
        Player.number,
        case((MatchTeam.coach_id == bindparam("coach_id"), Player.name)).label("name"),
    )
    .join(Player, Player.team_id == MatchTeam.team_id)
    .where(MatchTeam.match_id == bindparam("match_id"))
    .order_by(Player.number)
)

_SELECT_LAST_MEETING = (
    SELECT_SUMMARIES.where(
        OWN_TEAM.team_id == bindparam("team_id"),
        OPPONENT_TEAM.team_id == bindparam("opponent_team_id"),
        OWN_TEAM.kickoff < bindparam("kickoff"),
        Match.state == MatchState.CONFIRMED,
    )
    .order_by(OWN_TEAM.kickoff.desc())
    .limit(1)
)


async def get_match_detail(
    session: AsyncSession, coach_id: UUID, match_id: UUID, now: datetime
) -> MatchDetail:
    parameters = {"coach_id": coach_id, "match_id": match_id}
    rows = (await session.execute(_SELECT_MATCH_WITH_GOALS, parameters)).all()
    if not rows:
        raise build_not_found_error(coach_id, match_id)
    match_row = rows[0]
    match = build_match_summary(match_row, now)
    goals = [row.Goal for row in rows if row.Goal is not None]

    players: dict[Side, list[MatchPlayer]] = {side: [] for side in Side}
    for player_row in await session.execute(_SELECT_PLAYERS, parameters):
        players[player_row.side].append(MatchPlayer.model_validate(player_row))

    meeting_rows = await session.execute(
        _SELECT_LAST_MEETING,
        {
            "coach_id": coach_id,
            "team_id": match_row.own_team.id,
            "opponent_team_id": match_row.opponent_team.id,
            "kickoff": match.kickoff,
        },
    )
    meeting_row = meeting_rows.first()
    return MatchDetail(
        **dict(match),
        opponent_coach=match_row.coach if match_row.coach.id else None,
        goals=[_build_goal(goal, goals, match, players[goal.side]) for goal in goals],
        score_differs_from_goals=_differs_from_goals(match, goals),
        home_players=players[Side.HOME],
        away_players=players[Side.AWAY],
        last_meeting=build_match_summary(meeting_row, now) if meeting_row else None,
    )


def _build_goal(
    goal: Goal, goals: Sequence[Goal], match: MatchSummary, players: Sequence[MatchPlayer]
) -> MatchGoal:
    return MatchGoal(
        id=goal.id,
        client_id=goal.client_id,
        match_id=goal.match_id,
        team_id=match.home_team_id if goal.side is Side.HOME else match.away_team_id,
        side=goal.side,
        minute=goal.minute,
        own_goal=goal.own_goal,
        player_id=goal.player_id,
        player_number=goal.player_number,
        player_name=next((player.name for player in players if player.id == goal.player_id), None),
        possible_duplicate=match.state is not MatchState.CONFIRMED and _has_duplicate(goal, goals),
    )


def _has_duplicate(goal: Goal, goals: Sequence[Goal]) -> bool:
    return any(
        other_goal.side is goal.side
        and other_goal.entered_by_side is not goal.entered_by_side
        and abs(other_goal.minute - goal.minute) <= DUPLICATE_GOAL_WINDOW_MINUTES
        for other_goal in goals
    )


def _differs_from_goals(match: MatchSummary, goals: Sequence[Goal]) -> bool:
    goal_counts = Counter(goal.side for goal in goals)
    return (match.home_score, match.away_score) != (goal_counts[Side.HOME], goal_counts[Side.AWAY])
