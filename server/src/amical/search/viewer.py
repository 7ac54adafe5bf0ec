"""The bind parameters that describe the viewer, and the result columns that depend on them."""

from functools import cache
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.coaches.schemas import CoachSummary
from amical.core.columns import build_json_object, list_schema_columns, nest_schema_columns
from amical.matches.recent_form import build_recent_form_column
from amical.places.communes import Commune, load_communes
from amical.places.distance import build_distance_expression
from amical.places.regions import Region
from amical.teams.location import locate_coach
from amical.teams.models import Team
from amical.teams.schemas import PublicTeam

VIEWER_ID = bindparam("viewer_id", type_=Uuid())

COACH_COLUMN = nest_schema_columns("coach", Coach, CoachSummary)
_TEAM_PROFILE = build_json_object(
    *list_schema_columns(Team, PublicTeam),
    build_distance_expression(
        bindparam("viewer_lat"), bindparam("viewer_lng"), Team.ground_lat, Team.ground_lng
    ).label("distance_km"),
    build_recent_form_column(Team.id).label("recent_form"),
)
TEAM_COLUMN = case((Team.id.is_not(None), _TEAM_PROFILE)).label("team")


async def load_viewer_parameters(
    session: AsyncSession, viewer_id: UUID, team_id: UUID | None
) -> dict[str, object]:
    """Locate `viewer_id` at the ground of their team `team_id`, or else of their first team.

    Without a team, `viewer_lat` and `viewer_lng` are None, so that no distance is returned, and
    results are sorted from the largest commune of the viewer's region.
    """
    region, lat, lng = await locate_coach(session, viewer_id, team_id)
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
