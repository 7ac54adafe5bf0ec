"""The point from which a coach's distances are measured."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from amical.coaches.models import Coach
from amical.core.columns import fetch_rows
from amical.places.regions import Region
from amical.teams.models import Team

_SELECT_LOCATION = (
    select(Coach.region, Team.ground_lat, Team.ground_lng)
    .outerjoin_from(Coach, Team, (Team.coach_id == Coach.id) & ~Team.archived)
    .where(Coach.id == bindparam("coach_id"))
    .order_by(Team.id.is_distinct_from(bindparam("team_id")), Team.created_at, Team.id)
    .limit(1)
)


async def locate_coach(
    session: AsyncSession, coach_id: UUID, team_id: UUID | None = None
) -> tuple[Region, float | None, float | None]:
    """Return the region of `coach_id` and the ground of `team_id`, else of their first team."""
    [(region, lat, lng)] = await fetch_rows(
        session, _SELECT_LOCATION, {"coach_id": coach_id, "team_id": team_id}
    )
    return region, lat, lng
