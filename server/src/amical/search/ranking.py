"""Selection of the candidates of a search, as rows of `coach_id`, `team_id` and `rank`.

Every selection has a sort order that an index provides, and a limit at which the scan stops.
`rank` packs the sort keys into the one value of a page cursor.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Double,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    exists,
    func,
    literal,
    null,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import aliased

from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.search.models import SearchTarget
from amical.search.viewer import VIEWER_ID
from amical.teams.models import Team

# A short query such as "fc" matches a large share of all teams.
MAX_NAME_MATCHES = 100

# A chord of the unit sphere is at most 2, so a multiple of this step outweighs any distance.
_RANK_STEP = 10.0
_CHORD_WITHOUT_TEAM = 3.0
_SIMILARITY_LEVEL_COUNT = 100

_QUERY = bindparam("query", type_=Text())
CURSOR_RANK = bindparam("cursor_value", type_=Double[float]())
CURSOR_ID = bindparam("cursor_id", type_=Uuid())
ROW_LIMIT = bindparam("row_limit", type_=Integer())

_IS_LISTED_COACH = and_(Coach.id != VIEWER_ID, build_visible_coach_filter(VIEWER_ID))

Candidates = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class SearchVariant:
    """What determines the SQL of a search, apart from the values of its bind parameters."""

    target: SearchTarget
    filter_names: tuple[str, ...]
    has_query: bool
    viewer_has_team: bool

    @property
    def includes_coaches_without_team(self) -> bool:
        return self.target is SearchTarget.COACHES and set(self.filter_names) <= {"region"}


def build_candidates(variant: SearchVariant) -> Subquery:
    return _rank_by_name(variant) if variant.has_query else _rank_by_distance(variant)


def _rank_by_name(variant: SearchVariant) -> Subquery:
    """Rank the `MAX_NAME_MATCHES` most similar names by similarity, then by distance."""
    chord = _build_chord(Team)
    teams = (
        _select_teams(variant, _build_name_rank(Team.search_text) + chord)
        .where(Team.search_text.bool_op("%>")(_QUERY))
        .order_by(_build_name_distance(Team.search_text), chord)
        .limit(MAX_NAME_MATCHES)
    )
    if variant.target is SearchTarget.TEAMS:
        return teams.subquery()

    selections = [teams]
    if variant.includes_coaches_without_team:
        # Limited first: few coaches have no team, so a limit applied last is seldom reached.
        similar_coach_ids = (
            select(Coach.id)
            .where(Coach.search_text.bool_op("%>")(_QUERY), _build_coach_filter(variant))
            .order_by(_build_name_distance(Coach.search_text))
            .limit(MAX_NAME_MATCHES)
        )
        rank = _build_name_rank(Coach.search_text) + _CHORD_WITHOUT_TEAM
        selections.append(
            _select_coaches_without_team(variant, rank).where(Coach.id.in_(similar_coach_ids))
        )
    candidates = union_all(*selections).subquery()
    return (
        select(candidates)
        .ext(distinct_on(candidates.c.coach_id))
        .order_by(candidates.c.coach_id, candidates.c.rank, candidates.c.team_id)
        .subquery()
    )


def _rank_by_distance(variant: SearchVariant) -> Subquery:
    """Rank one page of each section: teams by distance, then the coaches who have no team.

    A viewer without a team gets these sections for their own region, then for the others.
    """
    region_filters: list[tuple[ColumnElement[bool], ColumnElement[bool]]] = [(true(), true())]
    if not variant.viewer_has_team and "region" not in variant.filter_names:
        team_region = _get_filter_column(variant, Team, "region")
        own_region = bindparam("viewer_region", type_=Coach.region.type)
        region_filters = [
            (team_region == own_region, Coach.region == own_region),
            (team_region != own_region, Coach.region != own_region),
        ]

    sections: list[CTE] = []
    for team_filter, coach_filter in region_filters:
        teams = _select_nearest_teams(variant, len(sections) * _RANK_STEP).where(team_filter)
        sections.append(_build_section(teams, sections))
        if variant.includes_coaches_without_team:
            coaches = _select_next_coaches(variant, len(sections) * _RANK_STEP).where(coach_filter)
            sections.append(_build_section(coaches, sections))
    return union_all(*(select(section) for section in sections)).subquery()


def _build_section(candidates: Candidates, earlier_sections: list[CTE]) -> CTE:
    """Skip `candidates` when the cursor is past them or `earlier_sections` fill the page."""
    next_section_rank = (len(earlier_sections) + 1) * _RANK_STEP
    row_counts = (
        select(func.count()).select_from(section).scalar_subquery() for section in earlier_sections
    )
    return (
        select(candidates.subquery())
        .where(
            next_section_rank > CURSOR_RANK, *(row_count < ROW_LIMIT for row_count in row_counts)
        )
        .cte()
    )


def _select_nearest_teams(variant: SearchVariant, section_rank: float) -> Candidates:
    chord = _build_chord(Team)
    rank = chord + section_rank
    item_id = Team.id if variant.target is SearchTarget.TEAMS else Team.coach_id
    teams = (
        _select_teams(variant, rank)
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
        _build_team_filter(variant, other_team),
        tuple_(_build_chord(other_team), other_team.created_at, other_team.id)
        < tuple_(chord, Team.created_at, Team.id),
    )
    return teams.where(~has_nearer_team)


def _select_next_coaches(variant: SearchVariant, section_rank: float) -> Candidates:
    rank = cast(literal(section_rank), Double[float]())
    return (
        _select_coaches_without_team(variant, rank)
        .where(tuple_(rank, Coach.id) > tuple_(CURSOR_RANK, CURSOR_ID))
        .order_by(Coach.id)
        .limit(ROW_LIMIT)
    )


def _select_teams(variant: SearchVariant, rank: ColumnElement[float]) -> Candidates:
    return (
        select(Team.coach_id, Team.id.label("team_id"), rank.label("rank"))
        .join_from(Team, Coach)
        .where(_build_team_filter(variant, Team), _IS_LISTED_COACH)
    )


def _select_coaches_without_team(variant: SearchVariant, rank: ColumnElement[float]) -> Candidates:
    has_team = exists().where(Team.coach_id == Coach.id, ~Team.archived)
    return select(
        Coach.id.label("coach_id"), cast(null(), Uuid).label("team_id"), rank.label("rank")
    ).where(_build_coach_filter(variant), _IS_LISTED_COACH, ~has_team)


def _build_team_filter(variant: SearchVariant, team: type[Team]) -> ColumnElement[bool]:
    return and_(
        ~team.archived,
        *(
            _get_filter_column(variant, team, name) == bindparam(name)
            for name in variant.filter_names
        ),
    )


def _build_coach_filter(variant: SearchVariant) -> ColumnElement[bool]:
    return Coach.region == bindparam("region") if "region" in variant.filter_names else true()


def _get_filter_column(
    variant: SearchVariant, team: type[Team], filter_name: str
) -> SQLColumnExpression[str]:
    region = team.region if variant.target is SearchTarget.TEAMS else team.coach_region
    columns: dict[str, SQLColumnExpression[str]] = {
        "sport": team.sport,
        "category": team.category,
        "level": team.level,
        "region": region,
    }
    return columns[filter_name]


def _build_chord(team: type[Team]) -> ColumnElement[float]:
    ground = func.build_unit_vector(team.ground_lat, team.ground_lng)
    origin = func.build_unit_vector(bindparam("origin_lat"), bindparam("origin_lng"))
    return ground.op("<->", return_type=Double[float]())(origin)


def _build_name_distance(search_text: SQLColumnExpression[str]) -> ColumnElement[float]:
    """Return 0 when `search_text` contains the query, and up to 1 when it differs."""
    return _QUERY.op("<<->", return_type=Double[float]())(search_text)


def _build_name_rank(search_text: SQLColumnExpression[str]) -> ColumnElement[float]:
    level = _build_name_distance(search_text) * _SIMILARITY_LEVEL_COUNT
    return func.round(level, type_=Double[float]()) * _RANK_STEP
