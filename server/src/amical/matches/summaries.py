"""Lists of matches, from the point of view of one of their coaches."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Interval,
    Row,
    and_,
    bindparam,
    or_,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from amical.core.columns import list_schema_columns
from amical.core.pagination import EARLIEST_INSTANT, LATEST_INSTANT, Page, PageRequest
from amical.matches.models import (
    AWAITING_CONFIRMATION_STATES,
    UPCOMING_STATES,
    Match,
    MatchState,
    MatchTeam,
    Side,
)
from amical.matches.schemas import MatchSummary, MatchView, StoredMatch
from amical.matches.transitions import START_LEAD_TIME, compute_minute, needs_score, read_clock

OWN_TEAM = aliased(MatchTeam, name="own")
OPPONENT_TEAM = aliased(MatchTeam, name="opponent")


def _bundle_team(name: str, team: type[MatchTeam]) -> Bundle[Any]:
    """Select the fields of `MatchTeamSummary` and `ScoreReport` as the row attribute `name`."""
    return Bundle(
        name,
        team.team_id.label("id"),
        team.coach_id,
        team.club,
        team.name,
        team.category,
        team.kit_color,
        team.team_id.is_(None).label("deleted"),
        team.reported_home_score.label("home_score"),
        team.reported_away_score.label("away_score"),
        team.reported_at,
    )


SELECT_SUMMARIES = (
    select(
        *list_schema_columns(Match, StoredMatch),
        OWN_TEAM.side.label("viewer_side"),
        OWN_TEAM.outcome,
        _bundle_team("own_team", OWN_TEAM),
        _bundle_team("opponent_team", OPPONENT_TEAM),
    )
    .join_from(OWN_TEAM, Match, Match.id == OWN_TEAM.match_id)
    .join(
        OPPONENT_TEAM, and_(OPPONENT_TEAM.match_id == Match.id, OPPONENT_TEAM.side != OWN_TEAM.side)
    )
    .where(OWN_TEAM.coach_id == bindparam("coach_id"))
)

_END_OF_MATCH_DATE = Match.kickoff - Match.time.cast(Interval) + timedelta(days=1)

_VIEW_FILTERS = {
    MatchView.UPCOMING: or_(
        Match.state.in_(UPCOMING_STATES),
        and_(Match.state == MatchState.CANCELLED, bindparam("now") < _END_OF_MATCH_DATE),
    ),
    MatchView.AWAITING_CONFIRMATION: Match.state.in_(AWAITING_CONFIRMATION_STATES),
    MatchView.HISTORY: Match.state == MatchState.CONFIRMED,
}


@cache
def _build_page_statement(view: MatchView, by_team: bool, by_opponent: bool) -> Executable:
    statement = SELECT_SUMMARIES.where(_VIEW_FILTERS[view]).limit(bindparam("row_limit"))
    if by_team:
        statement = statement.where(OWN_TEAM.team_id == bindparam("team_id"))
    if by_opponent:
        statement = statement.where(OPPONENT_TEAM.coach_id == bindparam("opponent_coach_id"))
    sort_key = tuple_(OWN_TEAM.kickoff, OWN_TEAM.match_id)
    cursor = tuple_(bindparam("cursor_value"), bindparam("cursor_id"))
    if view is MatchView.HISTORY:
        return statement.where(sort_key < cursor).order_by(
            OWN_TEAM.kickoff.desc(), OWN_TEAM.match_id.desc()
        )
    # The condition on `outcome` skips the coach's history before the join.
    return statement.where(sort_key > cursor, OWN_TEAM.outcome.is_(None)).order_by(
        OWN_TEAM.kickoff, OWN_TEAM.match_id
    )


async def list_matches(
    session: AsyncSession,
    coach_id: UUID,
    view: MatchView,
    *,
    team_id: UUID | None,
    opponent_coach_id: UUID | None,
    paging: PageRequest,
    now: datetime,
) -> Page[MatchSummary]:
    """Return history with the latest kickoff first, and the other views with the earliest first."""
    first_kickoff = LATEST_INSTANT if view is MatchView.HISTORY else EARLIEST_INSTANT
    rows = await session.execute(
        _build_page_statement(view, team_id is not None, opponent_coach_id is not None),
        {
            "coach_id": coach_id,
            "team_id": team_id,
            "opponent_coach_id": opponent_coach_id,
            "now": now,
            **paging.build_parameters(first_kickoff),
        },
    )
    matches = [build_match_summary(row, now) for row in rows]
    return paging.build_page(matches, lambda match: (match.kickoff, match.id))


async def list_match_summaries(
    session: AsyncSession, coach_id: UUID, now: datetime, *conditions: ColumnElement[bool]
) -> list[MatchSummary]:
    """Return all the matches of `coach_id` that meet `conditions`, earliest kickoff first."""
    rows = await session.execute(
        SELECT_SUMMARIES.where(*conditions).order_by(OWN_TEAM.kickoff), {"coach_id": coach_id}
    )
    return [build_match_summary(row, now) for row in rows]


def build_match_summary(row: Row[*tuple[Any, ...]], now: datetime) -> MatchSummary:
    """Convert a row of `SELECT_SUMMARIES`."""
    own, opponent = row.own_team, row.opponent_team
    home, away = (own, opponent) if row.viewer_side is Side.HOME else (opponent, own)
    clock = read_clock(row)
    return MatchSummary.model_validate(
        {
            **row._asdict(),
            "home_team_id": home.id,
            "away_team_id": away.id,
            "home_team": home,
            "away_team": away,
            "own_report": own if own.reported_at else None,
            "opponent_report": opponent if opponent.reported_at else None,
            "needs_score": needs_score(clock, now),
            "minute": compute_minute(clock, now),
            "start_allowed_at": clock.kickoff - START_LEAD_TIME,
            "server_time": now,
        }
    )
