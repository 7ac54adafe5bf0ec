"""The candidates of a search without a query.

Every selection has a sort order that an index provides, and a limit at which the scan stops.
"""

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Subquery,
    bindparam,
    cast,
    exists,
    literal,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import aliased

from amical.coaches.models import Coach
from amical.search.models import SearchTarget
from amical.search.variants import (
    COACH_WITHOUT_TEAM_IDS,
    CURSOR_ID,
    CURSOR_RANK,
    HAS_TEAM,
    IS_LISTED_COACH,
    RANK_STEP,
    ROW_LIMIT,
    Candidates,
    SearchVariant,
    build_chord,
    build_coach_filter,
    build_row_count,
    build_team_filter,
    get_filter_column,
)
from amical.teams.models import Team


def rank_by_distance(variant: SearchVariant) -> Subquery:
    """Rank one page of each section: teams by distance, then the coaches who have no team.

    A viewer without a team gets these sections for their own region, then for the others.
    """
    region_filters: list[tuple[ColumnElement[bool], ColumnElement[bool]]] = [(true(), true())]
    if not variant.viewer_has_team and "region" not in variant.filter_names:
        team_region = get_filter_column(variant, Team, "region")
        own_region = bindparam("viewer_region", type_=Coach.region.type)
        region_filters = [
            (team_region == own_region, Coach.region == own_region),
            (team_region != own_region, Coach.region != own_region),
        ]

    sections: list[CTE] = []
    for team_filter, coach_filter in region_filters:
        teams = _select_nearest_teams(variant, len(sections) * RANK_STEP).where(team_filter)
        sections.append(_build_section(teams, sections))
        if variant.includes_coaches_without_team:
            coaches = _select_next_coaches(variant, len(sections) * RANK_STEP).where(coach_filter)
            sections.append(_build_section(coaches, sections))
    return union_all(*(select(section) for section in sections)).subquery()


def _build_section(candidates: Candidates, earlier_sections: list[CTE]) -> CTE:
    """Skip `candidates` when the cursor is past them or `earlier_sections` fill the page."""
    next_section_rank = (len(earlier_sections) + 1) * RANK_STEP
    row_counts = map(build_row_count, earlier_sections)
    return (
        select(candidates.subquery())
        .where(
            next_section_rank > CURSOR_RANK, *(row_count < ROW_LIMIT for row_count in row_counts)
        )
        .cte()
    )


def _select_nearest_teams(variant: SearchVariant, section_rank: float) -> Candidates:
    chord = build_chord(Team)
    rank = chord + section_rank
    item_id = Team.id if variant.target is SearchTarget.TEAMS else Team.coach_id
    teams = (
        select(Team.coach_id, Team.id.label("team_id"), rank.label("rank"))
        .join_from(Team, Coach)
        .where(build_team_filter(variant, Team), IS_LISTED_COACH)
        .where(tuple_(rank, item_id) > tuple_(CURSOR_RANK, CURSOR_ID))
        .order_by(chord)
        # The teams of one commune are equally distant, and the index cannot sort them by id.
        .fetch(ROW_LIMIT, with_ties=True)
    )
    if variant.target is SearchTarget.TEAMS:
        return teams
    other_team = aliased(Team)
    has_nearer_team = exists().where(
        other_team.coach_id == Team.coach_id,
        build_team_filter(variant, other_team),
        tuple_(build_chord(other_team), other_team.created_at, other_team.id)
        < tuple_(chord, Team.created_at, Team.id),
    )
    return teams.where(~has_nearer_team)


def _select_next_coaches(variant: SearchVariant, section_rank: float) -> Candidates:
    rank = cast(literal(section_rank), Double[float]())
    return (
        select(*COACH_WITHOUT_TEAM_IDS, rank.label("rank"))
        .where(build_coach_filter(variant), IS_LISTED_COACH, ~HAS_TEAM)
        .where(tuple_(rank, Coach.id) > tuple_(CURSOR_RANK, CURSOR_ID))
        .order_by(Coach.id)
        .limit(ROW_LIMIT)
    )
