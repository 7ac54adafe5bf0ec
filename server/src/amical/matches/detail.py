"""Everything that the screens of one match show to one of its coaches."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.coaches.visibility import build_visible_coach_filter
from amical.core.columns import (
    NamedColumn,
    build_json_object,
    fetch_items,
    fetch_rows,
    nest_schema_columns,
)
from amical.core.schemas import ResponseModel
from amical.matches.access import build_not_found_error
from amical.matches.duplicates import has_duplicate
from amical.matches.models import IN_PROGRESS_STATES, Goal, Match, MatchState, MatchTeam, Side
from amical.matches.schemas import MatchDetail, MatchGoal, MatchPlayer, MatchSummary, StoredGoal
from amical.matches.summaries import (
    OPPONENT_TEAM,
    OWN_TEAM,
    SELECT_SUMMARIES,
    MatchRow,
    build_match_summary,
)
from amical.teams.models import Player


class MatchRelations(ResponseModel):
    """The rows that a `MatchDetail` needs besides its `MatchRow`."""

    opponent_coach: CoachSummary | None
    goals: list[StoredGoal]
    own_players: list[MatchPlayer]
    opponent_players: list[MatchPlayer]


def _build_players_column(team: type[MatchTeam], name: NamedColumn) -> NamedColumn:
    players = (
        select(build_json_object(Player.id, Player.number, name.label("name")))
        .where(Player.team_id == team.team_id)
        .order_by(Player.number)
    )
    return func.array(players.scalar_subquery())


_SELECT_OPPONENT_COACH = select(nest_schema_columns("coach", Coach, CoachSummary)).where(
    Coach.id == OPPONENT_TEAM.coach_id, build_visible_coach_filter(bindparam("coach_id"))
)
_SELECT_GOALS = (
    select(nest_schema_columns("goal", Goal, StoredGoal))
    .where(Goal.match_id == Match.id, ~Goal.deleted)
    .order_by(Goal.minute, Goal.created_at)
)
_RELATIONS = build_json_object(
    _SELECT_OPPONENT_COACH.label("opponent_coach"),
    func.array(_SELECT_GOALS.scalar_subquery()).label("goals"),
    _build_players_column(OWN_TEAM, Player.name).label("own_players"),
    _build_players_column(OPPONENT_TEAM, null()).label("opponent_players"),
)
# A single statement reads the version, the score and the goals consistently.
_SELECT_MATCH = SELECT_SUMMARIES.add_columns(_RELATIONS.label("relations")).where(
    Match.id == bindparam("match_id")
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
    rows = await fetch_rows(session, _SELECT_MATCH, {"coach_id": coach_id, "match_id": match_id})
    if not rows:
        raise build_not_found_error(coach_id, match_id)
    match_row = MatchRow.model_validate_json(rows[0].item)
    match = build_match_summary(match_row, now)
    relations = MatchRelations.model_validate(rows[0].relations)
    goals = relations.goals
    players = {
        side: relations.own_players if side is match.viewer_side else relations.opponent_players
        for side in Side
    }
    return MatchDetail(
        **dict(match),
        opponent_coach=relations.opponent_coach,
        goals=[_build_goal(goal, goals, match, players[goal.side]) for goal in goals],
        score_differs_from_goals=_differs_from_goals(match, goals),
        home_players=players[Side.HOME],
        away_players=players[Side.AWAY],
        last_meeting=await _find_last_meeting(session, match_row, now),
    )


async def _find_last_meeting(
    session: AsyncSession, match: MatchRow, now: datetime
) -> MatchSummary | None:
    # Each goal loads the detail for both coaches, and the live screen shows no last meeting.
    if match.state in IN_PROGRESS_STATES:
        return None
    parameters = {
        "coach_id": match.own_team.coach_id,
        "team_id": match.own_team.id,
        "opponent_team_id": match.opponent_team.id,
        "kickoff": match.kickoff,
    }
    rows = await fetch_items(session, MatchRow, _SELECT_LAST_MEETING, parameters)
    return build_match_summary(rows[0], now) if rows else None


def _build_goal(
    goal: StoredGoal,
    goals: Sequence[StoredGoal],
    match: MatchSummary,
    players: Sequence[MatchPlayer],
) -> MatchGoal:
    return MatchGoal(
        **dict(goal),
        match_id=match.id,
        team_id=match.home_team_id if goal.side is Side.HOME else match.away_team_id,
        player_name=next((player.name for player in players if player.id == goal.player_id), None),
        possible_duplicate=match.state is not MatchState.CONFIRMED and has_duplicate(goal, goals),
    )


def _differs_from_goals(match: MatchSummary, goals: Sequence[StoredGoal]) -> bool:
    goal_counts = Counter(goal.side for goal in goals)
    return (match.home_score, match.away_score) != (goal_counts[Side.HOME], goal_counts[Side.AWAY])
