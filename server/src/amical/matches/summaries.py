"""Lists of matches, from the point of view of one of their coaches."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import (
    Executable,
    Interval,
    and_,
    bindparam,
    case,
    or_,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, join

from amical.core.columns import (
    NamedColumn,
    build_json_object,
    fetch_items,
    list_schema_columns,
    select_json,
)
from amical.core.pagination import CURSOR, EARLIEST_INSTANT, LATEST_INSTANT, Page, PageRequest
from amical.matches.models import (
    AWAITING_CONFIRMATION_STATES,
    UPCOMING_STATES,
    Match,
    MatchState,
    MatchTeam,
    Outcome,
    Side,
)
from amical.matches.schemas import (
    MatchSummary,
    MatchTeamSummary,
    MatchView,
    ScoreReport,
    StoredMatch,
)
from amical.matches.transitions import START_LEAD_TIME, compute_minute, needs_score, read_clock

OWN_TEAM = aliased(MatchTeam, name="own")
OPPONENT_TEAM = aliased(MatchTeam, name="opponent")
MATCH_WITH_TEAMS = join(OWN_TEAM, Match, Match.id == OWN_TEAM.match_id).join(
    OPPONENT_TEAM, and_(OPPONENT_TEAM.match_id == Match.id, OPPONENT_TEAM.side != OWN_TEAM.side)
)


class MatchRow(StoredMatch):
    """An item of `SELECT_SUMMARIES`."""

    viewer_side: Side
    outcome: Outcome | None
    own_team: MatchTeamSummary
    own_report: ScoreReport | None
    opponent_team: MatchTeamSummary
    opponent_report: ScoreReport | None


def _list_team_columns(prefix: str, team: type[MatchTeam]) -> list[NamedColumn]:
    summary = build_json_object(
        team.team_id.label("id"),
        team.coach_id,
        team.club,
        team.name,
        team.category,
        team.kit_color,
        team.team_id.is_(None).label("deleted"),
    )
    report = build_json_object(
        team.reported_home_score.label("home_score"),
        team.reported_away_score.label("away_score"),
        team.reported_at,
    )
    return [
        summary.label(f"{prefix}_team"),
        case((team.reported_at.is_not(None), report)).label(f"{prefix}_report"),
    ]


SELECT_SUMMARIES = (
    select_json(
        *list_schema_columns(Match, StoredMatch),
        OWN_TEAM.side.label("viewer_side"),
        OWN_TEAM.outcome,
        *_list_team_columns("own", OWN_TEAM),
        *_list_team_columns("opponent", OPPONENT_TEAM),
    )
    .select_from(MATCH_WITH_TEAMS)
    .where(OWN_TEAM.coach_id == bindparam("coach_id"))
)

_END_OF_MATCH_DATE = Match.kickoff - Match.time.cast(Interval) + timedelta(days=1)

_VIEW_FILTERS = {
    MatchView.UPCOMING: or_(
        Match.state.in_(UPCOMING_STATES),
        and_(Match.cancelled_by_side.is_not(None), bindparam("now") < _END_OF_MATCH_DATE),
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
    if view is MatchView.HISTORY:
        return statement.where(sort_key < CURSOR).order_by(
            OWN_TEAM.kickoff.desc(), OWN_TEAM.match_id.desc()
        )
    # The condition on `outcome` skips the coach's history before the join.
    return statement.where(sort_key > CURSOR, OWN_TEAM.outcome.is_(None)).order_by(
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
    rows = await fetch_items(
        session,
        MatchRow,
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


def build_match_summary(row: MatchRow, now: datetime) -> MatchSummary:
    own, opponent = row.own_team, row.opponent_team
    home, away = (own, opponent) if row.viewer_side is Side.HOME else (opponent, own)
    clock = read_clock(row)
    return MatchSummary.model_validate(
        {
            **vars(row),
            "home_team_id": home.id,
            "away_team_id": away.id,
            "home_team": home,
            "away_team": away,
            "needs_score": needs_score(clock, now),
            "minute": compute_minute(clock, now),
            "start_allowed_at": clock.kickoff - START_LEAD_TIME,
            "server_time": now,
        }
    )
