"""The totals and the playing time of a team over one season, from confirmed matches."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.core.columns import list_schema_columns
from amical.core.pagination import Page
from amical.matches.access import get_own_match
from amical.matches.models import Goal, Match, MatchState, MatchTeam, Outcome, Side
from amical.matches.recent_form import build_recent_form_column
from amical.places.regions import get_time_zone
from amical.statistics.models import Appearance
from amical.statistics.schemas import PlayerSeason, TeamSeason
from amical.teams.access import get_own_team
from amical.teams.models import Player
from amical.teams.schemas import OwnPlayer

SEASON_START_MONTH = 7
MAX_TOP_SCORERS = 5
MAX_LEAST_USED_PLAYERS = 5

_COUNTS_IN_SEASON = and_(
    Match.state == MatchState.CONFIRMED,
    Match.date >= bindparam("season_start"),
    Match.date < bindparam("next_season_start"),
)
_GOALS_FOR = case((MatchTeam.side == Side.HOME, Match.home_score), else_=Match.away_score)
_GOALS_AGAINST = case((MatchTeam.side == Side.HOME, Match.away_score), else_=Match.home_score)

_SELECT_TOTALS = (
    select(
        func.count().label("match_count"),
        *(func.count().filter(MatchTeam.outcome == outcome).label(outcome) for outcome in Outcome),
        func.coalesce(func.sum(_GOALS_FOR), 0).label("goals_for"),
        func.coalesce(func.sum(_GOALS_AGAINST), 0).label("goals_against"),
        build_recent_form_column(bindparam("team_id")).label("recent_form"),
    )
    .join_from(MatchTeam, Match)
    .where(MatchTeam.team_id == bindparam("team_id"), _COUNTS_IN_SEASON)
)

_SELECT_PLAYER_SEASONS = (
    select(
        *list_schema_columns(Player, OwnPlayer),
        select(func.count())
        .join_from(Appearance, Match)
        .where(Appearance.player_id == Player.id, _COUNTS_IN_SEASON)
        .label("match_count"),
        select(func.count())
        .join_from(Goal, Match)
        .where(Goal.player_id == Player.id, ~Goal.deleted, _COUNTS_IN_SEASON)
        .label("goal_count"),
    )
    .where(Player.team_id == bindparam("team_id"))
    .order_by("match_count", Player.number)
)


async def get_team_season(
    session: AsyncSession, coach_id: UUID, team_id: UUID, start_year: int | None, now: datetime
) -> TeamSeason:
    """Return the season that starts in `start_year`; by default, the current one."""
    team = await get_own_team(session, coach_id, team_id)
    today = now.astimezone(get_time_zone(team.region)).date()
    start_year = start_year or _compute_start_year(today)
    parameters = _build_parameters(team_id, start_year)
    totals = (await session.execute(_SELECT_TOTALS, parameters)).one()
    players = await _list_player_seasons(session, parameters)
    scorers = [player for player in players if player.goal_count > 0]
    scorers.sort(key=lambda player: player.goal_count, reverse=True)
    return TeamSeason(
        **totals._asdict(),
        start_year=start_year,
        top_scorers=scorers[:MAX_TOP_SCORERS],
        players=players,
    )


async def list_least_used_players(
    session: AsyncSession, coach_id: UUID, match_id: UUID
) -> Page[PlayerSeason]:
    """Return the coach's players who are below the squad's average in the season of a match."""
    match = await get_own_match(session, coach_id, match_id)
    team_id = match.get_own_team(coach_id).team_id
    players = await _list_player_seasons(
        session, _build_parameters(team_id, _compute_start_year(match.date))
    )
    appearance_count = sum(player.match_count for player in players)
    below_average = [
        player for player in players if player.match_count < appearance_count / len(players)
    ]
    return Page(items=below_average[:MAX_LEAST_USED_PLAYERS])


async def _list_player_seasons(
    session: AsyncSession, parameters: dict[str, object]
) -> list[PlayerSeason]:
    rows = await session.execute(_SELECT_PLAYER_SEASONS, parameters)
    return [PlayerSeason.model_validate(row) for row in rows]


def _compute_start_year(day: date) -> int:
    return day.year if day.month >= SEASON_START_MONTH else day.year - 1


def _build_parameters(team_id: UUID | None, start_year: int) -> dict[str, object]:
    return {
        "team_id": team_id,
        "season_start": date(start_year, SEASON_START_MONTH, 1),
        "next_season_start": date(start_year + 1, SEASON_START_MONTH, 1),
    }
