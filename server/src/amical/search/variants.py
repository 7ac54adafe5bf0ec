"""The bind parameters and conditions that all search statements share.

A statement selects candidates as rows of `coach_id`, `team_id` and `rank`. `rank` packs the sort
keys into the one value of a page cursor.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    FromClause,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    cast,
    exists,
    func,
    null,
    select,
    true,
)

from amical.coaches.models import Coach
from amical.coaches.visibility import build_visible_coach_filter
from amical.search.models import SearchTarget
from amical.search.viewer import VIEWER_ID
from amical.teams.models import Team

# A chord of the unit sphere is at most 2, so a multiple of this step outweighs any distance.
RANK_STEP = 10.0

CURSOR_RANK = bindparam("cursor_value", type_=Double[float]())
CURSOR_ID = bindparam("cursor_id", type_=Uuid())
# With a bound limit, PostgreSQL overestimates the prepared plan and plans each execution again.
ROW_LIMIT = bindparam("row_limit", type_=Integer(), literal_execute=True)

IS_LISTED_COACH = and_(Coach.id != VIEWER_ID, build_visible_coach_filter(VIEWER_ID))
HAS_TEAM = exists().where(Team.coach_id == Coach.id, ~Team.archived).correlate(Coach)
COACH_WITHOUT_TEAM_IDS = Coach.id.label("coach_id"), cast(null(), Uuid).label("team_id")

Candidates = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class SearchVariant:
    """What determines the SQL of a search, apart from the values of its bind parameters."""

    target: SearchTarget
    filter_names: tuple[str, ...]
    word_count: int
    viewer_has_team: bool

    @property
    def includes_coaches_without_team(self) -> bool:
        return self.target is SearchTarget.COACHES and set(self.filter_names) <= {"region"}


def build_row_count(rows: FromClause) -> ColumnElement[int]:
    return select(func.count()).select_from(rows).scalar_subquery()


def build_team_filter(variant: SearchVariant, team: type[Team]) -> ColumnElement[bool]:
    return and_(
        ~team.archived,
        *(
            get_filter_column(variant, team, name) == bindparam(name)
            for name in variant.filter_names
        ),
    )


def build_coach_filter(variant: SearchVariant) -> ColumnElement[bool]:
    return Coach.region == bindparam("region") if "region" in variant.filter_names else true()


def get_filter_column(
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


def build_chord(team: type[Team]) -> ColumnElement[float]:
    ground = func.build_unit_vector(team.ground_lat, team.ground_lng)
    origin = func.build_unit_vector(bindparam("origin_lat"), bindparam("origin_lng"))
    return ground.op("<->", return_type=Double[float]())(origin)
