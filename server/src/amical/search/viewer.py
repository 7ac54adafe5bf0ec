"""The bind parameters that describe the viewer, and the result columns that depend on them."""

from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.core.columns import bundle_schema_columns, list_schema_columns
from amical.matches.recent_form import build_recent_form_column
from amical.places.communes import Commune, load_communes
from amical.places.distance import build_distance_expression
from amical.places.regions import Region
from amical.teams.models import Team
from amical.teams.schemas import PublicTeam

VIEWER_ID = bindparam("viewer_id", type_=Uuid())

COACH_COLUMNS = bundle_schema_columns("coach", Coach, CoachSummary)
TEAM_COLUMNS = Bundle[object](
    "team",
    *list_schema_columns(Team, PublicTeam),
    build_distance_expression(
        bindparam("viewer_lat"), bindparam("viewer_lng"), Team.ground_lat, Team.ground_lng
    ).label("distance_km"),
    build_recent_form_column(Team.id).label("recent_form"),
)

_SELECT_VIEWER = (
    select(Coach.region, Team.ground_lat, Team.ground_lng)
    .outerjoin_from(Coach, Team, (Team.coach_id == Coach.id) & ~Team.archived)
    .where(Coach.id == VIEWER_ID)
    .order_by(Team.id.is_distinct_from(bindparam("team_id")), Team.created_at, Team.id)
    .limit(1)
)


async def load_viewer_parameters(
    session: AsyncSession, viewer_id: UUID, team_id: UUID | None
) -> dict[str, object]:
    """Locate `viewer_id` at the ground of their team `team_id`, or else of their first team.

    Without a team, `viewer_lat` and `viewer_lng` are None, so that no distance is returned, and
    results are sorted from the largest commune of the viewer's region.
    """
    result = await session.execute(_SELECT_VIEWER, {"viewer_id": viewer_id, "team_id": team_id})
    region, lat, lng = result.one()
    commune = _find_largest_commune(region)
    return {
        "viewer_id": viewer_id,
        "viewer_region": region,
        "viewer_lat": lat,
        "viewer_lng": lng,
        "origin_lat": commune.lat if lat is None else lat,
        "origin_lng": commune.lng if lng is None else lng,
    }


@cache
def _find_largest_commune(region: Region) -> Commune:
    communes = (commune for commune in load_communes() if commune.region is region)
    return max(communes, key=lambda commune: commune.population)
